import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { tokenStorage } from './tokenStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const service = 'br.com.temquadra.app.session';

test('loads the stored token', async () => {
  getGenericPassword.mockResolvedValue({ username: 'session', password: 'token-1' });
  await expect(tokenStorage.loadToken()).resolves.toBe('token-1');
});

test('loads null from an empty keychain', async () => {
  getGenericPassword.mockResolvedValue(false);
  await expect(tokenStorage.loadToken()).resolves.toBeNull();
});

test('saves the token for this device only', async () => {
  await tokenStorage.saveToken('token-1');
  expect(setGenericPassword).toHaveBeenCalledWith('session', 'token-1', {
    service,
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('rejects when the keychain cannot save', async () => {
  setGenericPassword.mockRejectedValueOnce(new Error('Keystore failure'));
  await expect(tokenStorage.saveToken('token-1')).rejects.toThrow('Keystore failure');
});

test('clears the token', async () => {
  await tokenStorage.clearToken();
  expect(resetGenericPassword).toHaveBeenCalledWith({ service });
});
