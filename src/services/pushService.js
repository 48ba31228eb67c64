/**
 * No push vendor is configured, so the device has no push token and messages arrive on the live
 * connection, only while the app is open.
 *
 * @type {import('./types').Services['createPushService']}
 */
export function createPushService(liveNotifications) {
  return {
    register: async () => null,
    onMessage: listener => liveNotifications.subscribe(listener),
  };
}
