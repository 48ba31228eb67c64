import { createSlice } from '@reduxjs/toolkit';

// This slice is persisted outside the keychain, so it keeps no CPF, phone or e-mail address.
function toSessionUser({ id, name, roles, isProfileComplete }) {
  return { id, name, roles, isProfileComplete };
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { isRestored: false, token: null, user: null, hasExpired: false },
  reducers: {
    restoreSession(state, { payload: token }) {
      state.isRestored = true;
      state.token = token;
    },
    startSession(_state, { payload: { token, user } }) {
      return { isRestored: true, token, user: toSessionUser(user), hasExpired: false };
    },
    updateSessionUser(state, { payload: user }) {
      state.user = toSessionUser(user);
    },
    endSession(_state, { payload }) {
      return { isRestored: true, token: null, user: null, hasExpired: payload.hasExpired };
    },
  },
  selectors: {
    selectIsSessionRestored: state => state.isRestored,
    selectToken: state => state.token,
    selectSessionUser: state => (state.token ? state.user : null),
    selectHasSessionExpired: state => state.hasExpired,
  },
});

export const { restoreSession, startSession, updateSessionUser, endSession } = sessionSlice.actions;
export const { selectIsSessionRestored, selectToken, selectSessionUser, selectHasSessionExpired } =
  sessionSlice.selectors;
