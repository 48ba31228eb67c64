import { control } from '../control';
import { syncDeviceClock } from '../device/clock';
import { useDeviceTime } from '../device/useDeviceTime';
import { ActionButton, Section } from './Section';

const SECONDS_BY_LABEL = {
  '+5 min': 5 * 60,
  '+1 h': 60 * 60,
  '+1 day': 24 * 60 * 60,
  '+1 week': 7 * 24 * 60 * 60,
};

async function advanceClock(seconds) {
  await control.advanceClock(seconds);
  await syncDeviceClock();
}

export function ClockSection() {
  const time = useDeviceTime();

  return (
    <Section title="Clock">
      <p>{time.toLocaleString('en-GB', { timeZone: 'America/Sao_Paulo' })} in São Paulo</p>
      <div className="row">
        {Object.entries(SECONDS_BY_LABEL).map(([label, seconds]) => (
          <ActionButton key={label} onPress={() => advanceClock(seconds)}>
            {label}
          </ActionButton>
        ))}
      </div>
    </Section>
  );
}
