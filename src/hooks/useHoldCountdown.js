import { useServerTime } from './useServerTime';

const TICK_INTERVAL_MS = 1000;

/**
 * Returns the time left on a hold by the server's clock, from its full duration down to 0.
 *
 * @param {{createdAt: string, holdExpiresAt: string}} hold
 * @returns {{remainingMs: number, remainingRatio: number}}
 */
export function useHoldCountdown({ createdAt, holdExpiresAt }) {
  const serverTimeMs = useServerTime(TICK_INTERVAL_MS);
  const expiryTimeMs = Date.parse(holdExpiresAt);
  const durationMs = expiryTimeMs - Date.parse(createdAt);
  // The estimate of the server's clock can lag, which would show 15:01 on a 15-minute hold.
  const remainingMs = Math.min(Math.max(expiryTimeMs - serverTimeMs, 0), durationMs);
  return { remainingMs, remainingRatio: remainingMs / durationMs };
}
