import { createSlice } from '@reduxjs/toolkit';

export const networkSlice = createSlice({
  name: 'network',
  initialState: { isDeviceConnected: true, isServerReachable: true, serverClockOffsetMs: 0 },
  reducers: {
    setDeviceConnected(state, { payload: isConnected }) {
      state.isDeviceConnected = isConnected;
    },
    setServerReachable(state, { payload: isReachable }) {
      state.isServerReachable = isReachable;
    },
    setServerClockOffset(state, { payload: offsetMs }) {
      state.serverClockOffsetMs = offsetMs;
    },
  },
  selectors: {
    selectIsOffline: state => !state.isDeviceConnected || !state.isServerReachable,
    selectIsServerReachable: state => state.isServerReachable,
    selectServerClockOffset: state => state.serverClockOffsetMs,
  },
});

export const { setDeviceConnected, setServerReachable, setServerClockOffset } =
  networkSlice.actions;
export const { selectIsOffline, selectIsServerReachable, selectServerClockOffset } =
  networkSlice.selectors;
