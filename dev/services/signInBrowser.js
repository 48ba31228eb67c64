import { showSystemSheet } from '../device/systemSheet';
import { serverUrls } from '../serverUrls';

export const signInBrowser = {
  /**
   * An iframe cannot follow a redirect to a custom scheme. For requests from an iframe, the dev
   * server replaces that redirect with a page that posts `{deepLink}` to the parent window.
   */
  async openSession(url, redirectUrl) {
    const controller = new AbortController();
    let deepLink = null;

    function handleMessage({ origin, data }) {
      if (origin === new URL(serverUrls.apiUrl).origin && data?.deepLink?.startsWith(redirectUrl)) {
        deepLink = data.deepLink;
        controller.abort();
      }
    }

    window.addEventListener('message', handleMessage);
    await showSystemSheet({
      title: 'Browser',
      signal: controller.signal,
      renderContent: () => <iframe title="Sign-in page" src={url} />,
    });
    window.removeEventListener('message', handleMessage);
    return deepLink;
  },
};
