import { nanoid } from '@reduxjs/toolkit';
import { useRef } from 'react';

// After these errors the server may have applied the request.
const INDETERMINATE_ERROR_CODES = [
  'offline',
  'timeout',
  'service_unavailable',
  'internal_error',
  'payment_unavailable',
];

/** Gives retries of one request the same `Idempotency-Key` until its outcome is definitive. */
export function useIdempotencyKey() {
  const attemptRef = useRef(null);

  function getKey(request) {
    const fingerprint = JSON.stringify(request);
    if (attemptRef.current?.fingerprint !== fingerprint) {
      attemptRef.current = { fingerprint, key: nanoid() };
    }
    return attemptRef.current.key;
  }

  /** @param {import('../api/baseQuery').ApiError} [error] Undefined after a success. */
  function recordOutcome(error) {
    if (!INDETERMINATE_ERROR_CODES.includes(error?.code)) {
      attemptRef.current = null;
    }
  }

  return { getKey, recordOutcome };
}
