import { subscribeToDeviceEvent } from '../device/events';

/** Delivers the WebSocket's notifications, as the phone does, and the dev panel's messages. */
export function createPushService(liveNotifications) {
  return {
    register: async () => null,
    onMessage(listener) {
      const unsubscribeFromServer = liveNotifications.subscribe(listener);
      const unsubscribeFromPanel = subscribeToDeviceEvent('push', listener);
      return () => {
        unsubscribeFromServer();
        unsubscribeFromPanel();
      };
    },
  };
}
