import { createMigrate, createTransform } from 'redux-persist';

/** Raise this with a migration below whenever the shape of a persisted slice changes. */
const STATE_VERSION = 1;
const migrations = {};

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
    whitelist: ['owner', 'searchArea', 'session', 'settings'],
    transforms: [sessionTransform],
    migrate: createMigrate(migrations),
    // After a timeout redux-persist would overwrite the stored state with the initial state.
    timeout: 0,
  };
}
