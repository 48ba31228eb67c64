import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectLatestResponse, selectSavedResponse } from '../state/offlineCacheSlice';
import { useIsOffline } from './useIsOffline';

const STALL_THRESHOLD_MS = 2500;

function useIsStalled(pendingRequestId) {
  const [stalledRequestId, setStalledRequestId] = useState(null);

  useEffect(() => {
    if (!pendingRequestId) {
      return undefined;
    }
    const timer = setTimeout(() => setStalledRequestId(pendingRequestId), STALL_THRESHOLD_MS);
    return () => clearTimeout(timer);
  }, [pendingRequestId]);

  return pendingRequestId === stalledRequestId;
}

/**
 * Returns `query` with the saved response for `args` as its `currentData`, when it has no data and
 * the app is offline or the request has stalled. `savedArgs` is then set. The
 * endpoint must be in `OFFLINE_ENDPOINT_LIMITS`.
 *
 * @param {{acceptsLatest?: boolean}} [options] Also accepts the latest response for other `args`.
 */
export function useOfflineFallback(query, endpointName, args, { acceptsLatest = false } = {}) {
  const isUnreachable = useIsOffline() || ['offline', 'timeout'].includes(query.error?.code);
  const response = useSelector(state => {
    if (query.currentData !== undefined) {
      return undefined;
    }
    const latestResponse = acceptsLatest ? selectLatestResponse(state, endpointName) : undefined;
    return selectSavedResponse(state, endpointName, args) ?? latestResponse;
  });
  const isStalled = useIsStalled(response && query.isFetching ? query.requestId : undefined);

  if (!response || !(isUnreachable || isStalled)) {
    return query;
  }
  return {
    ...query,
    currentData: response.data,
    fulfilledTimeStamp: response.savedAtMs,
    savedArgs: response.args,
  };
}
