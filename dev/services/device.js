import { version } from '../../package.json';
import { emitDeviceEvent } from '../device/events';
import { updateDeviceState } from '../device/state';
import { showExternalApp } from '../device/systemSheet';

export const device = {
  getLanguage: () => (navigator.language.startsWith('pt') ? 'pt' : 'en'),
  getDetails: () => ({ appVersion: version, system: 'Browser preview', model: 'Fake device' }),
  openSettings: () => showExternalApp('Settings', 'Change permissions in the dev panel.'),
  openDirections: ({ label, lat, lng }) =>
    showExternalApp('Directions', `${label}\n${lat}, ${lng}`),
  openUrl: url => showExternalApp('Open link', url),
  copyText(clipboardText) {
    updateDeviceState({ clipboardText });
    navigator.clipboard.writeText(clipboardText).catch(console.warn);
  },
  // The preview's system sheets follow the browser's theme.
  setTheme: () => {},
  hideSplash: async () => emitDeviceEvent('hideSplash'),
};
