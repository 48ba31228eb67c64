import { APP_STATE_KEY_PREFIX, TOKEN_KEY } from '../device/storageKeys.mjs';

export const tokenStorage = {
  loadToken: async () => localStorage.getItem(TOKEN_KEY),
  saveToken: async token => localStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};

export const stateStorage = {
  getItem: async key => localStorage.getItem(APP_STATE_KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(APP_STATE_KEY_PREFIX + key, value),
  removeItem: async key => localStorage.removeItem(APP_STATE_KEY_PREFIX + key),
};

export function clearStateStorage() {
  Object.keys(localStorage)
    .filter(key => key.startsWith(APP_STATE_KEY_PREFIX))
    .forEach(key => localStorage.removeItem(key));
}
