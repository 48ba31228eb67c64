import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useGetCurrentUserQuery, useListSlotsQuery } from '..';
import { Text } from '../../components/Text';
import { setDeviceConnected } from '../../state/networkSlice';
import { endSession, selectToken } from '../../state/sessionSlice';
import { createUser } from '../../testing/fixtures';
import { createProblemResponse, mockRoute } from '../../testing/mockApi';
import { renderScreen } from '../../testing/renderScreen';
import { LiveProvider, useLiveChanges, useLiveVenue } from '.';
import { installFakeWebSocket } from '../../testing/fakeWebSocket';

function CourtProbe({ id }) {
  const { data } = useListSlotsQuery({ id, date: '2027-03-02' });
  return <Text>{`${id} request ${data?.requestCount}`}</Text>;
}

function LiveProbe({ onBookingChange }) {
  useGetCurrentUserQuery();
  useLiveChanges('bookings', onBookingChange);
  return <Text>{useLiveVenue('venue-1')}</Text>;
}

async function renderProvider(options) {
  const sockets = installFakeWebSocket();
  const onBookingChange = jest.fn();
  const requestCounts = { 'court-1': 0, 'court-2': 0 };
  mockRoute('GET /me', createUser());
  mockRoute('GET /courts/:id/slots', ({ params }) => ({
    requestCount: ++requestCounts[params.id],
  }));
  AppState.addEventListener.mockClear();

  const view = await renderScreen(
    () => (
      <LiveProvider>
        <LiveProbe onBookingChange={onBookingChange} />
        <CourtProbe id="court-1" />
        <CourtProbe id="court-2" />
      </LiveProvider>
    ),
    options,
  );
  await screen.findByText('court-1 request 1');
  await screen.findByText('court-2 request 1');
  return { ...view, sockets, onBookingChange, requestCounts };
}

function changeAppState(appState) {
  return act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)),
  );
}

test("connects with the session's token and subscribes to the mounted venue", async () => {
  const { sockets } = await renderProvider();

  await act(async () => sockets[0].completeHandshake());

  expect(sockets.map(socket => socket.url)).toEqual(['ws://127.0.0.1:1/live']);
  expect(sockets[0].sentMessages).toEqual([
    { type: 'authenticate', token: 'test-token' },
    { type: 'subscribe', venueId: 'venue-1' },
  ]);
  expect(screen.getByText('live')).toBeOnTheScreen();
});

test('opens no socket while signed out', async () => {
  const { sockets } = await renderProvider({ sessionUser: null });

  expect(sockets).toEqual([]);
});

test('a change refetches only the court that it names', async () => {
  const { sockets, requestCounts } = await renderProvider();

  act(() => sockets[0].emitMessage({ type: 'changed', resource: 'slots', id: 'court-2' }));

  await screen.findByText('court-2 request 2');
  expect(requestCounts['court-1']).toBe(1);
});

test.each([
  [{ type: 'ready' }],
  [{ type: 'subscribed', id: 'venue-1' }],
  [{ type: 'changed', resource: 'slots' }],
])('%j refetches every court', async message => {
  const { sockets } = await renderProvider();

  act(() => sockets[0].emitMessage(message));

  expect(await screen.findByText('court-1 request 2')).toBeOnTheScreen();
  expect(await screen.findByText('court-2 request 2')).toBeOnTheScreen();
});

test('a listener receives only the changes of its resource', async () => {
  const { sockets, onBookingChange } = await renderProvider();

  act(() => sockets[0].emitMessage({ type: 'changed', resource: 'search' }));
  act(() => sockets[0].emitMessage({ type: 'changed', resource: 'bookings' }));

  expect(onBookingChange.mock.calls).toEqual([[{ type: 'changed', resource: 'bookings' }]]);
});

test('closes in the background and reconnects in the foreground', async () => {
  const { sockets } = await renderProvider();

  await changeAppState('background');
  expect(sockets.map(socket => socket.isClosed)).toEqual([true]);

  await changeAppState('active');
  expect(sockets.map(socket => socket.isClosed)).toEqual([true, false]);
});

test('closes while offline and reconnects without delay once online', async () => {
  mockRoute('GET /health', { status: 'ok' });
  const { sockets, store, goOffline } = await renderProvider();

  await goOffline();
  expect(screen.getByText('disconnected')).toBeOnTheScreen();

  await act(async () => store.dispatch(setDeviceConnected(true)));
  expect(sockets.map(socket => socket.isClosed)).toEqual([true, false]);
});

test('closes on sign-out', async () => {
  const { sockets, store } = await renderProvider();

  await act(async () => store.dispatch(endSession({ hasExpired: false })));

  expect(sockets.map(socket => socket.isClosed)).toEqual([true]);
});

test('a revoked token ends the session', async () => {
  const { sockets, store } = await renderProvider();
  mockRoute('GET /me', () => createProblemResponse(401, 'unauthenticated'));

  act(() => sockets[0].close(4401));

  await waitFor(() => expect(selectToken(store.getState())).toBeNull());
});
