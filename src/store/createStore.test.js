import { waitFor } from '@testing-library/react-native';

import { api } from '../api';
import { endSession, selectSessionUser, selectToken } from '../state/sessionSlice';
import { selectTheme, setTheme } from '../state/settingsSlice';
import { createTestServices } from '../testing/createTestServices';
import { createUser } from '../testing/fixtures';
import { mockRoute } from '../testing/mockApi';
import { createTestStore } from '../testing/renderScreen';

const USER = createUser();

const readPersistedState = services => services.stateStorage.getItem('persist:temquadra');

/** Signs in, caches the full user, and waits until that state has been written. */
async function createSignedInStore() {
  mockRoute('GET /me', USER);
  const services = createTestServices();
  const store = await createTestStore(services, USER);
  await store.dispatch(api.endpoints.getCurrentUser.initiate());
  store.dispatch(setTheme('dark'));
  await waitFor(async () => expect(await readPersistedState(services)).toContain('dark'));
  return { services, store };
}

test('the token is saved in the keychain', async () => {
  const { services } = await createSignedInStore();

  expect(services.tokenStorage.saveToken).toHaveBeenCalledWith('test-token');
});

test('the persisted state holds no token, CPF, phone or e-mail address', async () => {
  const { services } = await createSignedInStore();

  const persistedState = await readPersistedState(services);

  expect(persistedState).toContain(USER.id);
  for (const privateValue of ['test-token', USER.cpf, USER.phone, USER.email]) {
    expect(persistedState).not.toContain(privateValue);
  }
});

test('a restart restores the session from the keychain and the persisted state', async () => {
  const { services } = await createSignedInStore();
  services.tokenStorage.loadToken.mockResolvedValue('test-token');

  const restartedStore = await createTestStore(services, null);

  expect(selectToken(restartedStore.getState())).toBe('test-token');
  expect(selectSessionUser(restartedStore.getState())).toMatchObject({ id: USER.id });
});

test('a restart with an unreadable keychain is signed out', async () => {
  const { services } = await createSignedInStore();
  services.tokenStorage.loadToken.mockRejectedValue(new Error('The keychain is locked.'));

  const restartedStore = await createTestStore(services, null);

  expect(selectSessionUser(restartedStore.getState())).toBeNull();
});

test('sign-out removes the account from memory, storage and the keychain', async () => {
  const { services, store } = await createSignedInStore();

  store.dispatch(endSession({ hasExpired: false }));

  await waitFor(async () => expect(await readPersistedState(services)).not.toContain(USER.id));
  expect(JSON.stringify(store.getState())).not.toContain(USER.id);
  expect(services.tokenStorage.clearToken).toHaveBeenCalled();
});

test("sign-out keeps the device's settings", async () => {
  const { store } = await createSignedInStore();

  store.dispatch(endSession({ hasExpired: false }));

  expect(selectTheme(store.getState())).toBe('dark');
});
