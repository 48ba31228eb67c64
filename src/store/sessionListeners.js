import { isAnyOf } from '@reduxjs/toolkit';

import { api } from '../api';
import { endSession, selectToken, startSession, updateSessionUser } from '../state/sessionSlice';

/** Keeps the keychain, the query cache and the session's user in step with the session. */
export function startSessionListeners(startListening, { tokenStorage }) {
  startListening({
    actionCreator: startSession,
    effect: ({ payload }) => tokenStorage.saveToken(payload.token),
  });

  startListening({
    actionCreator: endSession,
    effect: async (_action, { dispatch }) => {
      dispatch(api.util.resetApiState());
      await tokenStorage.clearToken();
    },
  });

  startListening({
    matcher: isAnyOf(
      api.endpoints.getCurrentUser.matchFulfilled,
      api.endpoints.updateProfile.matchFulfilled,
    ),
    effect: ({ payload: user }, { dispatch, getState }) => {
      if (selectToken(getState())) {
        dispatch(updateSessionUser(user));
      }
    },
  });
}
