import { createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, userEvent, waitFor } from '@testing-library/react-native';

import { api } from '../api';
import { AppProviders } from '../AppProviders';
import { NavigationProvider } from '../navigation/NavigationProvider';
import { setDeviceConnected, setServerClockOffset } from '../state/networkSlice';
import { selectIsSessionRestored, startSession } from '../state/sessionSlice';
import { createStore } from '../store/createStore';
import { createTestServices } from './createTestServices';
import { createUser } from './fixtures';
import { SERVER_TIME } from './mockApi';

const Stack = createNativeStackNavigator();
const activeStores = [];

const BlankScreen = () => null;

afterEach(() => {
  activeStores.splice(0).forEach(store => store.dispatch(api.util.resetApiState()));
});

/** Creates a restored store, signed in as `user` unless that is null. */
export async function createTestStore(services, user = createUser()) {
  const store = createStore(services, { autoBatch: false });
  activeStores.push(store);
  await waitFor(() => expect(selectIsSessionRestored(store.getState())).toBe(true), {
    interval: 1,
  });
  store.dispatch(setServerClockOffset(Date.parse(SERVER_TIME) - Date.now()));
  if (user) {
    store.dispatch(startSession({ token: 'test-token', user }));
  }
  return store;
}

/**
 * Renders `ScreenComponent` above a `Home` route, inside the app's real providers and store.
 *
 * @param {object} [options]
 * @param {object} [options.params] Its route parameters.
 * @param {string[]} [options.routeNames] The other routes that it navigates to.
 * @param {object | null} [options.sessionUser] Null renders it signed out.
 * @param {object} [options.services] Replacements for whole services.
 * @param {object} [options.linking] The deep links that it opens.
 * @param {object[]} [options.actions] Dispatched before the first render.
 */
export async function renderScreen(ScreenComponent, options = {}) {
  const { params, routeNames = [], sessionUser, actions = [] } = options;
  const services = createTestServices(options.services);
  const store = await createTestStore(services, sessionUser);
  const navigationRef = createNavigationContainerRef();
  actions.forEach(store.dispatch);

  render(
    <AppProviders services={services} store={store}>
      <NavigationProvider
        ref={navigationRef}
        linking={options.linking}
        initialState={{ routes: [{ name: 'Home' }, { name: 'ScreenUnderTest', params }] }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="ScreenUnderTest" component={ScreenComponent} />
          {['Home', ...routeNames].map(name => (
            <Stack.Screen key={name} name={name} component={BlankScreen} />
          ))}
        </Stack.Navigator>
      </NavigationProvider>
    </AppProviders>,
  );
  await act(async () => {});

  return {
    user: userEvent.setup(),
    services,
    store,
    getCurrentRoute: () => navigationRef.getCurrentRoute(),
    goOffline: () => act(async () => store.dispatch(setDeviceConnected(false))),
  };
}
