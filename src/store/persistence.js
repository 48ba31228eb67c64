import { isFulfilled, isRejectedWithValue } from '@reduxjs/toolkit';
import { createMigrate, createTransform } from 'redux-persist';

import { removeResponse, saveResponse } from '../state/offlineCacheSlice';
import { selectToken } from '../state/sessionSlice';

/** Raise this with a migration below whenever the shape of a persisted slice changes. */
const STATE_VERSION = 1;
const migrations = {};

/** How many responses each endpoint keeps for `useOfflineFallback`. */
const OFFLINE_ENDPOINT_LIMITS = {
  searchVenuePages: 3,
  getVenue: 20,
  listSlots: 20,
  listBookingPages: 2,
  listMonthlyPlanPages: 1,
  listEnrollmentPages: 1,
  listClassPages: 3,
  getClass: 10,
  getEnrollment: 10,
};
const OFFLINE_PAGE_LIMIT = 3;
/** Raise this whenever a response above changes shape; it discards what was saved. */
const OFFLINE_CACHE_VERSION = 1;

const offlineCacheTransform = createTransform(
  responses => ({ version: OFFLINE_CACHE_VERSION, responses }),
  ({ version, responses }) => (version === OFFLINE_CACHE_VERSION ? responses : {}),
  { whitelist: ['offlineCache'] },
);

// The token lives only in the keychain.
const sessionTransform = createTransform(
  ({ user }) => ({ user }),
  ({ user }) => ({ isRestored: false, token: null, user, hasExpired: false }),
  { whitelist: ['session'] },
);

export function createPersistConfig(storage) {
  return {
    key: 'temquadra',
    version: STATE_VERSION,
    storage,
    whitelist: ['offlineCache', 'owner', 'search', 'searchArea', 'session', 'settings'],
    transforms: [offlineCacheTransform, sessionTransform],
    migrate: createMigrate(migrations),
    // After a timeout redux-persist would overwrite the stored state with the initial state.
    timeout: 0,
  };
}

function limitPages(data) {
  return data.pages ? { pages: data.pages.slice(0, OFFLINE_PAGE_LIMIT) } : data;
}

/** Copies the responses of the offline endpoints into the persisted cache. */
export function startOfflineCacheListener(startListening) {
  startListening({
    predicate: (action, state) =>
      action.meta?.arg?.endpointName in OFFLINE_ENDPOINT_LIMITS && Boolean(selectToken(state)),
    effect: (action, { dispatch }) => {
      const { endpointName, originalArgs: args } = action.meta.arg;
      if (isFulfilled(action)) {
        const limit = OFFLINE_ENDPOINT_LIMITS[endpointName];
        const data = limitPages(action.payload);
        dispatch(saveResponse({ endpointName, args, data, savedAtMs: Date.now(), limit }));
      } else if (isRejectedWithValue(action) && action.payload.code === 'not_found') {
        dispatch(removeResponse({ endpointName, args }));
      }
    },
  });
}
