import { useSelector } from 'react-redux';

import { selectLatestResponse, selectSavedResponse } from '../state/offlineCacheSlice';
import { useIsOffline } from './useIsOffline';

/**
 * Returns `query` with the saved response for `args` as its `currentData`, when it has no data and
 * the app is offline. `savedArgs` is then set. The endpoint must be in `OFFLINE_ENDPOINT_LIMITS`.
 *
 * @param {{acceptsLatest?: boolean}} [options] Also accepts the latest response for other `args`.
 */
export function useOfflineFallback(query, endpointName, args, { acceptsLatest = false } = {}) {
  const isUnreachable = useIsOffline() || ['offline', 'timeout'].includes(query.error?.code);
  const response = useSelector(state => {
    if (query.currentData !== undefined || !isUnreachable) {
      return undefined;
    }
    const latestResponse = acceptsLatest ? selectLatestResponse(state, endpointName) : undefined;
    return selectSavedResponse(state, endpointName, args) ?? latestResponse;
  });

  if (!response) {
    return query;
  }
  return {
    ...query,
    currentData: response.data,
    fulfilledTimeStamp: response.savedAtMs,
    savedArgs: response.args,
  };
}
