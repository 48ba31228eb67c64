import { useState } from 'react';

import { LiveProvider } from './api/live';
import { AppProviders } from './AppProviders';
import { SheetUnderlay } from './components/SheetUnderlay';
import { createDeepLinkProps } from './navigation/deepLinks';
import { NavigationProvider } from './navigation/NavigationProvider';
import { RootNavigator } from './navigation/RootNavigator';
import { createStore } from './store/createStore';

/** @param {{services: import('./services/types').Services}} props */
export function App({ services }) {
  const [store] = useState(() => createStore(services));
  const [deepLinkProps] = useState(() => createDeepLinkProps(store));
  return (
    <AppProviders services={services} store={store}>
      <LiveProvider>
        <NavigationProvider {...deepLinkProps}>
          <SheetUnderlay>
            <RootNavigator />
          </SheetUnderlay>
        </NavigationProvider>
      </LiveProvider>
    </AppProviders>
  );
}
