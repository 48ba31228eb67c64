import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';

import { selectServerClockOffset } from '../state/networkSlice';
import { getVenueDate } from '../utils/datetime';

const MINUTE_MS = 60000;

/** Returns the server's time in epoch milliseconds, updated every `intervalMs` and on foreground. */
export function useServerTime(intervalMs = MINUTE_MS) {
  const offsetMs = useSelector(selectServerClockOffset);
  const [deviceTimeMs, setDeviceTimeMs] = useState(Date.now);

  useEffect(() => {
    const updateTime = () => setDeviceTimeMs(Date.now());
    updateTime();
    const timer = setInterval(updateTime, intervalMs);
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs, offsetMs]);

  return deviceTimeMs + offsetMs;
}

/** Returns today's date in `timeZone` by the server's clock. */
export function useVenueToday(timeZone) {
  return getVenueDate(useServerTime(), timeZone);
}
