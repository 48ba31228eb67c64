import { useSyncExternalStore } from 'react';
import { DEVICE_STATE_KEY } from './storageKeys.mjs';

const DEFAULT_STATE = {
  isOffline: false,
  position: { lat: -23.5614, lng: -46.688 },
  locationPermission: 'undetermined',
  /** `timeout` or `unavailable` makes `getPosition` reject with that code. */
  locationErrorCode: null,
  /** `denied` or `unavailable` makes `pickPhotos` reject with that code. */
  photosErrorCode: null,
  isCalendarDenied: false,
  walletKind: 'apple_pay',
  /** The system's text size. A change applies after a restart. */
  fontScale: 1,
  /** Keeps the splash on screen, by not starting the app. */
  isLaunchPaused: false,
  clipboardText: '',
  clockOffsetMs: 0,
};

const listeners = new Set();
let state = loadState();

function loadState() {
  return { ...DEFAULT_STATE, ...JSON.parse(localStorage.getItem(DEVICE_STATE_KEY)) };
}

function reloadState() {
  state = loadState();
  listeners.forEach(listener => listener(state));
}

// The event reports writes by the other window: the dev panel's or the phone frame's.
window.addEventListener('storage', event => {
  if (event.key === DEVICE_STATE_KEY) {
    reloadState();
  }
});

export function getDeviceState() {
  return state;
}

export function updateDeviceState(changes) {
  localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify({ ...loadState(), ...changes }));
  reloadState();
}

export function subscribeToDeviceState(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useDeviceState() {
  return useSyncExternalStore(subscribeToDeviceState, getDeviceState);
}
