import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { useSelector } from 'react-redux';

import { AppProviders } from '../AppProviders';
import { endSession, selectSessionUser, startSession } from '../state/sessionSlice';
import { createTestServices } from '../testing/createTestServices';
import { createUser } from '../testing/fixtures';
import { createTestStore } from '../testing/renderScreen';
import { createDeepLinkProps } from './deepLinks';
import { NavigationProvider } from './NavigationProvider';

const BOOKING_URL = 'temquadra://bookings/booking-1';
const BOOKING_ROUTES = [
  { name: 'Home' },
  { name: 'BookingDetail', params: { bookingId: 'booking-1' } },
];

const Stack = createNativeStackNavigator();
const BlankScreen = () => null;

function TestNavigator() {
  const user = useSelector(selectSessionUser);
  const entryName = user ? 'FirstProfile' : 'Welcome';
  const names = user?.isProfileComplete ? ['Home', 'BookingDetail'] : [entryName];
  return (
    <Stack.Navigator>
      {names.map(name => (
        <Stack.Screen key={name} name={name} component={BlankScreen} />
      ))}
    </Stack.Navigator>
  );
}

async function launchApp({ user = null, initialUrl = null }) {
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  const services = createTestServices();
  const store = await createTestStore(services, user);
  const deepLinkProps = createDeepLinkProps(store);
  const createApp = key => (
    <AppProviders services={services} store={store}>
      <NavigationProvider key={key} {...deepLinkProps}>
        <TestNavigator />
      </NavigationProvider>
    </AppProviders>
  );
  const { rerender } = render(createApp('first'));
  await act(async () => {});

  return {
    getRoutes: () => deepLinkProps.ref.getRootState().routes,
    remount: () => act(async () => rerender(createApp('second'))),
    signIn: fields =>
      act(async () => store.dispatch(startSession({ token: 'token', user: createUser(fields) }))),
    signOut: () => act(async () => store.dispatch(endSession({ hasExpired: false }))),
  };
}

test('the launch link opens above Home', async () => {
  const app = await launchApp({ user: createUser(), initialUrl: BOOKING_URL });

  expect(app.getRoutes()).toMatchObject(BOOKING_ROUTES);
});

test('the launch link opens after sign-in and the first profile', async () => {
  const app = await launchApp({ initialUrl: BOOKING_URL });

  await app.signIn({ isProfileComplete: false });
  await app.signIn();

  expect(app.getRoutes()).toMatchObject(BOOKING_ROUTES);
});

test('a link received on the sign-in screen opens above Home after sign-in', async () => {
  const app = await launchApp({});
  const [, emitUrl] = Linking.addEventListener.mock.lastCall;
  act(() => emitUrl({ url: BOOKING_URL }));
  act(() => emitUrl({ url: 'temquadra://auth/callback?code=CODE' }));

  await app.signIn();

  expect(app.getRoutes()).toMatchObject(BOOKING_ROUTES);
});

test('a deferred link does not open in the next session', async () => {
  const app = await launchApp({ initialUrl: BOOKING_URL });
  await app.signIn();

  await app.signOut();
  await app.signIn();

  expect(app.getRoutes()).toMatchObject([{ name: 'Home' }]);
});

test('the launch link does not reopen when the container mounts again', async () => {
  const app = await launchApp({ user: createUser(), initialUrl: BOOKING_URL });

  await app.remount();

  expect(app.getRoutes()).toMatchObject([{ name: 'Home' }]);
});
