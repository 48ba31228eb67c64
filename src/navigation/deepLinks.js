import {
  createNavigationContainerRef,
  getActionFromState,
  getStateFromPath,
} from '@react-navigation/native';
import { Linking } from 'react-native';

import { selectSessionUser } from '../state/sessionSlice';
import { linking } from './linking';

/**
 * Returns the navigation container's props for deep links. A link that arrives before its screen
 * exists, during sign-in or the first profile, opens above Home afterwards.
 */
export function createDeepLinkProps(store) {
  const ref = createNavigationContainerRef();
  let pendingAction = null;
  let isInitialUrlRead = false;

  // The error boundary mounts the container again, which must not reopen the screen that failed.
  function getInitialURL() {
    const url = isInitialUrlRead ? null : Linking.getInitialURL();
    isInitialUrlRead = true;
    return url;
  }

  function getStateOrDefer(path, config) {
    const state = getStateFromPath(path, config);
    if (!state || selectSessionUser(store.getState())?.isProfileComplete) {
      return state;
    }
    pendingAction = getActionFromState(state, config);
    return undefined;
  }

  function openPendingLink({ routeNames }) {
    if (pendingAction && routeNames.includes('Home')) {
      ref.dispatch(pendingAction);
      pendingAction = null;
    }
  }

  return {
    ref,
    linking: { ...linking, getInitialURL, getStateFromPath: getStateOrDefer },
    onStateChange: openPendingLink,
  };
}
