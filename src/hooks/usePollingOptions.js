import { useIsFocused } from '@react-navigation/native';

const POLL_INTERVAL_MS = 15000;

/** Returns the query options that poll while the screen is visible, covering a lost live message. */
export function usePollingOptions() {
  return { pollingInterval: useIsFocused() ? POLL_INTERVAL_MS : 0, skipPollingIfUnfocused: true };
}
