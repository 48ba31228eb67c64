import { screen, waitFor } from '@testing-library/react-native';

import { selectIsOwnerMode, setOwnerMode } from '../../../state/ownerSlice';
import { createUser } from '../../../testing/fixtures';
import { createJsonResponse, createNetworkError, mockRoute } from '../../../testing/mockApi';
import { renderScreen } from '../../../testing/renderScreen';
import { ProfileScreen } from './ProfileScreen';

const owner = createUser({ roles: ['player', 'owner'] });

beforeEach(() => {
  mockRoute('GET /me/notification-preferences', { player: true, owner: false, reminder: true });
});

async function renderProfile({ sessionUser = createUser(), ...options } = {}) {
  mockRoute('GET /me', sessionUser);
  const result = await renderScreen(ProfileScreen, { sessionUser, ...options });
  await screen.findByText('(11) 98765-4321');
  return result;
}

test('masks the CPF', async () => {
  await renderProfile();

  expect(screen.getByText('CPF ***.982.247-**')).toBeOnTheScreen();
});

test('shows the stored name when the server is unreachable', async () => {
  mockRoute('GET /me', createNetworkError);
  mockRoute('GET /me/notification-preferences', createNetworkError);
  await renderScreen(ProfileScreen);

  expect(await screen.findByText(/Offline/)).toBeOnTheScreen();
  expect(screen.getByText('Ana Souza')).toBeOnTheScreen();
});

test('the owner card opens the venue editor for a player', async () => {
  const { user, getCurrentRoute } = await renderProfile({ routeNames: ['VenueEditor'] });

  await user.press(screen.getByRole('button', { name: /Tem uma quadra/ }));

  expect(getCurrentRoute().name).toBe('VenueEditor');
});

test.each([
  [false, /modo dono/],
  [true, /modo jogador/],
])('the owner card toggles isOwnerMode from %s', async (isOwnerMode, name) => {
  const { user, store } = await renderProfile({
    sessionUser: owner,
    actions: [setOwnerMode(isOwnerMode)],
  });

  await user.press(screen.getByRole('button', { name }));

  expect(selectIsOwnerMode(store.getState())).toBe(!isOwnerMode);
});

test.each([
  [createUser(), 'Ativadas'],
  [owner, 'Algumas'],
])(
  'the notification summary counts only the categories of the roles',
  async (sessionUser, expectedText) => {
    await renderProfile({ sessionUser });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('the selected theme also applies to the system views', async () => {
  const { user, services } = await renderProfile();

  await user.press(screen.getByRole('tab', { name: 'Escuro' }));

  expect(services.device.setTheme).toHaveBeenLastCalledWith('dark');
});

test('signing out revokes the token and clears the keychain', async () => {
  const requests = mockRoute('DELETE /auth/sessions/current', () => createJsonResponse({}));
  const { user, services } = await renderProfile();

  await user.press(screen.getByRole('button', { name: 'Sair' }));
  await user.press(await screen.findByRole('button', { name: 'Sair da conta' }));

  await waitFor(() => expect(services.tokenStorage.clearToken).toHaveBeenCalled());
  expect(requests).toHaveLength(1);
});
