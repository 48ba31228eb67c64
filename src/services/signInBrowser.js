import { InAppBrowser } from 'react-native-inappbrowser-reborn';

const BROWSER_OPTIONS = {
  // iOS: shares Safari's cookies, so a user who is signed in there types no password.
  ephemeralWebSession: false,
  // Android: keeps the tab open while the user switches apps for two-step verification.
  showInRecents: true,
  forceCloseOnRedirection: false,
};

/** @type {import('./types').Services['signInBrowser']} */
export const signInBrowser = {
  async openSession(url, redirectUrl) {
    const result = await InAppBrowser.openAuth(url, redirectUrl, BROWSER_OPTIONS);
    return result.type === 'success' ? result.url : null;
  },
};
