import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { api } from '..';
import { useServices } from '../../services/ServicesContext';
import { selectIsOffline } from '../../state/networkSlice';
import { selectToken } from '../../state/sessionSlice';
import { createLiveClient } from './liveClient';
import { LiveContext } from './LiveContext';
import { listStaleTags } from './staleTags';

// `inactive` does not count: iOS reports it for as little as a system dialog.
function useIsInBackground() {
  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  return appState === 'background';
}

/** Stays connected while signed in, online and in the foreground, and invalidates what changes. */
export function LiveProvider({ children }) {
  const dispatch = useDispatch();
  const { apiUrl } = useServices().config;
  const token = useSelector(selectToken);
  const isOffline = useSelector(selectIsOffline);
  const isInBackground = useIsInBackground();
  const [client] = useState(createLiveClient);

  useEffect(
    () =>
      client.addMessageListener(message => {
        const staleTags = listStaleTags(message);
        if (staleTags.length > 0) {
          dispatch(api.util.invalidateTags(staleTags));
        }
      }),
    [client, dispatch],
  );

  useEffect(() => {
    if (!token || isOffline || isInBackground) {
      return undefined;
    }
    client.connect({
      url: `${apiUrl.replace(/^http/, 'ws')}/live`,
      token,
      // The base query ends the session if the refetch confirms that the token is revoked.
      onUnauthenticated: () => dispatch(api.util.invalidateTags(['user'])),
    });
    return client.disconnect;
  }, [client, apiUrl, token, isOffline, isInBackground, dispatch]);

  return <LiveContext value={client}>{children}</LiveContext>;
}
