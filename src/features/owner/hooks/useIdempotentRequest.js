import { useIdempotencyKey } from '../../../hooks/useIdempotencyKey';

/** Wraps the mutation `sendRequest`, so that a retry after a lost response creates nothing twice. */
export function useIdempotentRequest(sendRequest) {
  const { getKey, recordOutcome } = useIdempotencyKey();

  return async request => {
    const result = await sendRequest({ ...request, 'Idempotency-Key': getKey(request) });
    recordOutcome(result.error);
    return result;
  };
}
