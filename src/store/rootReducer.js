import { combineSlices } from '@reduxjs/toolkit';

import { api } from '../api';
import { searchSlice } from '../features/search/searchSlice';
import { networkSlice } from '../state/networkSlice';
import { offlineCacheSlice } from '../state/offlineCacheSlice';
import { ownerSlice } from '../state/ownerSlice';
import { searchAreaSlice } from '../state/searchAreaSlice';
import { endSession, sessionSlice } from '../state/sessionSlice';
import { settingsSlice } from '../state/settingsSlice';

const combinedReducer = combineSlices(
  api,
  networkSlice,
  offlineCacheSlice,
  ownerSlice,
  searchAreaSlice,
  searchSlice,
  sessionSlice,
  settingsSlice,
);

/** Ending a session drops everything that belongs to the account. */
export function rootReducer(state, action) {
  if (endSession.match(action)) {
    const { network, settings } = state;
    // The API slice clears itself through `resetApiState`, which also stops its timers.
    return combinedReducer({ network, settings, api: state.api }, action);
  }
  return combinedReducer(state, action);
}
