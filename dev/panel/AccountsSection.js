import { control } from '../control';
import { emitDeviceEvent } from '../device/events';
import { clearStateStorage, tokenStorage } from '../services/storage';
import { ActionButton, Section } from './Section';
import { usePolledList } from './usePolledList';

async function signIn(email) {
  const { token } = await control.createSession(email);
  clearStateStorage();
  await tokenStorage.saveToken(token);
  emitDeviceEvent('restart');
}

async function resetDevice() {
  localStorage.clear();
  emitDeviceEvent('restart');
}

export function AccountsSection() {
  const { items: accounts, error } = usePolledList(control.listAccounts);

  return (
    <Section title="Sign in as" error={error}>
      {accounts.map(({ email, roles }) => (
        <ActionButton key={email} onPress={() => signIn(email)}>
          {email} <span className="muted">{roles.join(', ')}</span>
        </ActionButton>
      ))}
      <ActionButton onPress={resetDevice}>Reset to a fresh install</ActionButton>
    </Section>
  );
}
