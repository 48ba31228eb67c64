import NetInfo from '@react-native-community/netinfo';

/** @returns {import('./types').Services['connectivity']} */
export function createConnectivity() {
  // NetInfo's reachability check polls a Google URL, and `isConnected` does not depend on it.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      // `isConnected` is null while unknown, which must not show the app as offline.
      return NetInfo.addEventListener(state => listener(state.isConnected !== false));
    },
  };
}
