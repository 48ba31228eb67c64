import { useSelector } from 'react-redux';

import { selectIsOffline } from '../state/networkSlice';

/** True when the device has no connection or the server does not answer. */
export function useIsOffline() {
  return useSelector(selectIsOffline);
}
