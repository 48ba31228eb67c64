// A BroadcastChannel reaches both the dev panel's window and the phone frame's iframe.

/** @param {'hideSplash' | 'push' | 'restart'} name */
export function emitDeviceEvent(name, payload) {
  const channel = new BroadcastChannel(name);
  channel.postMessage(payload);
  channel.close();
}

export function subscribeToDeviceEvent(name, listener) {
  const channel = new BroadcastChannel(name);
  channel.onmessage = event => listener(event.data);
  return () => channel.close();
}
