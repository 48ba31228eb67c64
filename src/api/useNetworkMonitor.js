import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '../services/ServicesContext';
import { selectIsOffline, setDeviceConnected } from '../state/networkSlice';
import { api, useGetHealthQuery } from '.';

const HEALTH_POLL_INTERVAL_MS = 4000;

/** Tracks connectivity, and has RTK Query refetch on return to the foreground or the network. */
export function useNetworkMonitor() {
  const dispatch = useDispatch();
  const { connectivity } = useServices();
  const isOffline = useSelector(selectIsOffline);
  const wasOffline = useRef(isOffline);

  // Any response marks the server reachable again.
  useGetHealthQuery(undefined, { skip: !isOffline, pollingInterval: HEALTH_POLL_INTERVAL_MS });

  useEffect(
    () => connectivity.subscribe(isConnected => dispatch(setDeviceConnected(isConnected))),
    [connectivity, dispatch],
  );

  useEffect(() => {
    if (wasOffline.current && !isOffline) {
      dispatch(api.internalActions.onOnline());
    }
    wasOffline.current = isOffline;
  }, [isOffline, dispatch]);

  useEffect(() => {
    const { onFocus, onFocusLost } = api.internalActions;
    const subscription = AppState.addEventListener('change', appState =>
      dispatch(appState === 'active' ? onFocus() : onFocusLost()),
    );
    return () => subscription.remove();
  }, [dispatch]);
}
