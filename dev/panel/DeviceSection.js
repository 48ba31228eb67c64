import { updateDeviceState, useDeviceState } from '../device/state';
import { Section } from './Section';

const SETTINGS = [
  { key: 'isOffline', label: 'Network', options: { online: false, offline: true } },
  {
    key: 'locationPermission',
    label: 'Location permission',
    options: {
      undetermined: 'undetermined',
      granted: 'granted',
      approximate: 'approximate',
      denied: 'denied',
      blocked: 'blocked',
    },
  },
  {
    key: 'locationErrorCode',
    label: 'GPS',
    options: { available: null, timeout: 'timeout', unavailable: 'unavailable' },
  },
  {
    key: 'photosErrorCode',
    label: 'Photos',
    options: { allowed: null, denied: 'denied', unavailable: 'unavailable' },
  },
  { key: 'isCalendarDenied', label: 'Calendar', options: { allowed: false, denied: true } },
  {
    key: 'walletKind',
    label: 'Wallet',
    options: { 'Apple Pay': 'apple_pay', 'Google Pay': 'google_pay', none: null },
  },
];

function savePosition(formData) {
  const position = { lat: Number(formData.get('lat')), lng: Number(formData.get('lng')) };
  updateDeviceState({ position });
}

export function DeviceSection() {
  const state = useDeviceState();
  const { lat, lng } = state.position;

  return (
    <Section title="Device">
      <div className="columns">
        {SETTINGS.map(({ key, label, options }) => (
          <label key={key}>
            {label}
            <select
              value={Object.keys(options).find(name => options[name] === state[key])}
              onChange={event => updateDeviceState({ [key]: options[event.target.value] })}
            >
              {Object.keys(options).map(name => (
                <option key={name}>{name}</option>
              ))}
            </select>
          </label>
        ))}
      </div>
      <form className="columns" action={savePosition}>
        <label>
          Latitude
          <input
            name="lat"
            type="number"
            step="any"
            min={-85}
            max={85}
            defaultValue={lat}
            required
          />
        </label>
        <label>
          Longitude
          <input
            name="lng"
            type="number"
            step="any"
            min={-180}
            max={180}
            defaultValue={lng}
            required
          />
        </label>
        <button>Set position</button>
      </form>
      {state.clipboardText && <p className="muted">Clipboard: {state.clipboardText}</p>}
    </Section>
  );
}
