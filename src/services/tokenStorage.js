import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'br.com.temquadra.app.session';

/** @type {import('./types').Services['tokenStorage']} */
export const tokenStorage = {
  async loadToken() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },

  async saveToken(token) {
    // THIS_DEVICE_ONLY keeps the token out of backups that are restored on another device.
    await setGenericPassword('session', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },

  async clearToken() {
    await resetGenericPassword({ service });
  },
};
