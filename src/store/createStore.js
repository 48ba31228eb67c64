import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { PERSIST, persistReducer, persistStore, REHYDRATE } from 'redux-persist';

import { api } from '../api';
import { createHttpClient } from '../api/baseQuery';
import { restoreSession } from '../state/sessionSlice';
import { createPersistConfig, startOfflineCacheListener } from './persistence';
import { rootReducer } from './rootReducer';
import { startSessionListeners } from './sessionListeners';

/**
 * Creates the store and starts restoring the persisted state and the session token.
 *
 * @param {import('../services/types').Services} services
 * @param {{autoBatch?: boolean}} [enhancerOptions]
 */
export function createStore(services, enhancerOptions) {
  const listeners = createListenerMiddleware();
  startSessionListeners(listeners.startListening, services);
  startOfflineCacheListener(listeners.startListening);

  const store = configureStore({
    reducer: persistReducer(createPersistConfig(services.stateStorage), rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { httpClient: createHttpClient(services.config.apiUrl) } },
        immutableCheck: false,
        serializableCheck: { ignoredActions: [PERSIST, REHYDRATE], ignoreState: true },
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
    enhancers: getDefaultEnhancers => getDefaultEnhancers(enhancerOptions),
  });

  persistStore(store, null, async () => {
    // An unreadable keychain entry is treated as signed out.
    const token = await services.tokenStorage.loadToken().catch(() => null);
    store.dispatch(restoreSession(token));
  });
  return store;
}
