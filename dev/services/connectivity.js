import { getDeviceState, subscribeToDeviceState } from '../device/state';

export const connectivity = {
  subscribe(listener) {
    let wasOffline = getDeviceState().isOffline;
    listener(!wasOffline);
    return subscribeToDeviceState(({ isOffline }) => {
      if (isOffline !== wasOffline) {
        wasOffline = isOffline;
        listener(!isOffline);
      }
    });
  },
};
