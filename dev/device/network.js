import { getDeviceState, subscribeToDeviceState } from './state';

// A request for an unregistered blob fails with a network error without leaving the browser.
const UNREACHABLE_URL = 'blob:offline';

/** Makes requests and WebSockets to `apiUrl` fail while the device state has `isOffline`. */
export function installOfflineMode(apiUrl) {
  const apiHost = new URL(apiUrl).host;
  const isBlocked = url =>
    getDeviceState().isOffline && new URL(url, window.location.href).host === apiHost;

  window.XMLHttpRequest = class extends XMLHttpRequest {
    open(method, url, ...options) {
      super.open(method, isBlocked(url) ? UNREACHABLE_URL : url, ...options);
    }
  };

  window.WebSocket = class extends WebSocket {
    constructor(url, protocols) {
      super(url, protocols);
      const closeIfBlocked = () => isBlocked(url) && this.close();
      this.addEventListener('close', subscribeToDeviceState(closeIfBlocked));
      closeIfBlocked();
    }
  };
}
