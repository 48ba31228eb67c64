import { emitDeviceEvent } from '../device/events';
import { Section } from './Section';

function emitPush(formData) {
  emitDeviceEvent('push', { id: crypto.randomUUID(), ...Object.fromEntries(formData) });
}

export function PushSection() {
  return (
    <Section title="Push notification" isInitiallyOpen={false}>
      <form className="section-content" action={emitPush}>
        <label>
          Title
          <input name="title" defaultValue="Seu jogo é hoje" required />
        </label>
        <label>
          Body
          <input name="body" defaultValue="Arena Vila Madalena, às 19:00" required />
        </label>
        <label>
          Link
          <input name="link" defaultValue="temquadra://bookings" required />
        </label>
        <button>Emit push</button>
      </form>
    </Section>
  );
}
