import { configureStore } from '@reduxjs/toolkit';
import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';

import { networkSlice, setServerClockOffset } from '../state/networkSlice';
import { createHold } from '../testing/bookingFixtures';
import { formatCountdown } from '../utils/datetime';
import { useHoldCountdown } from './useHoldCountdown';

const parseTime = timeOfDay => Date.parse(`2027-03-01T${timeOfDay}-03:00`);

/** Renders the countdown of a hold from 10:00 to 10:15, and returns a reader of its text. */
function renderCountdown({ serverTime, deviceTime = serverTime }) {
  jest.useFakeTimers({ now: parseTime(deviceTime) });
  const store = configureStore({ reducer: { network: networkSlice.reducer } });
  store.dispatch(setServerClockOffset(parseTime(serverTime) - parseTime(deviceTime)));
  const { result } = renderHook(() => useHoldCountdown(createHold()), {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  return () => formatCountdown(result.current.remainingMs);
}

function emitAppState(appState) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  act(() => listener(appState));
}

afterEach(() => jest.useRealTimers());

test('shows 07:30 after a stay in the background from 10:01 to 10:07:30', () => {
  const getCountdown = renderCountdown({ serverTime: '10:00:00' });
  act(() => jest.advanceTimersByTime(60000));
  emitAppState('background');
  expect(getCountdown()).toBe('14:00');

  // Timers do not fire in the background.
  jest.setSystemTime(parseTime('10:07:30'));
  emitAppState('active');

  expect(getCountdown()).toBe('07:30');
});

test("follows the server's clock when the phone's is 10 minutes ahead", () => {
  const getCountdown = renderCountdown({ serverTime: '10:01:00', deviceTime: '10:11:00' });

  expect(getCountdown()).toBe('14:00');
});

test("never exceeds the hold's duration", () => {
  const getCountdown = renderCountdown({ serverTime: '09:59:59' });

  expect(getCountdown()).toBe('15:00');
});
