import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { api } from '../../../api';
import { LiveProvider } from '../../../api/live';
import { installFakeWebSocket } from '../../../testing/fakeWebSocket';
import { setDeviceConnected } from '../../../state/networkSlice';
import { createProblemResponse, mockRoute } from '../../../testing/mockApi';
import { createDaySlots, TUESDAY } from '../../../testing/venueFixtures';
import { findSlot, mockSlots, renderVenue } from '../../../testing/renderVenue';

const BOOKED_SLOTS = createDaySlots({ 20: { state: 'booked' } });

afterEach(() => jest.useRealTimers());

describe('refetches', () => {
  test('on a live message', async () => {
    const sockets = installFakeWebSocket();
    await renderVenue({ Wrapper: LiveProvider });
    await findSlot('20:00');
    mockSlots(BOOKED_SLOTS);

    act(() => sockets[0].emitMessage({ type: 'changed', resource: 'slots', id: 'court-1' }));

    expect(await findSlot('20:00, Reservado')).toBeOnTheScreen();
  });

  test('every 15 seconds', async () => {
    const { store } = await renderVenue();
    await findSlot('20:00');
    const queryArgs = { id: 'court-1', date: TUESDAY };
    const getQueryStatus = () => api.endpoints.listSlots.select(queryArgs)(store.getState()).status;
    // The poll that follows this response is scheduled on the fake clock.
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    await act(() =>
      store.dispatch(
        api.endpoints.listSlots.initiate(queryArgs, { forceRefetch: true, subscribe: false }),
      ),
    );
    mockSlots(() => new Promise(() => {}));

    await act(async () => jest.advanceTimersByTime(14999));
    expect(getQueryStatus()).toBe('fulfilled');

    await act(async () => jest.advanceTimersByTime(1));
    expect(getQueryStatus()).toBe('pending');
  });

  test('on focus', async () => {
    const { user, pressSlots, goBack } = await renderVenue();
    await pressSlots('18:00');
    await user.press(screen.getByRole('button', { name: 'Continuar' }));
    mockSlots(BOOKED_SLOTS);

    await goBack();

    expect(await findSlot('20:00, Reservado')).toBeOnTheScreen();
  });

  test('on return to the foreground', async () => {
    AppState.addEventListener.mockClear();
    await renderVenue();
    await findSlot('20:00');
    mockSlots(BOOKED_SLOTS);

    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

    expect(await findSlot('20:00, Reservado')).toBeOnTheScreen();
  });

  test('when the network returns', async () => {
    mockRoute('GET /health', { status: 'ok' });
    const { store, goOffline } = await renderVenue();
    await findSlot('20:00');
    await goOffline();
    mockSlots(BOOKED_SLOTS);

    await act(async () => store.dispatch(setDeviceConnected(true)));

    expect(await findSlot('20:00, Reservado')).toBeOnTheScreen();
  });
});

test('the live badge follows the connection', async () => {
  const sockets = installFakeWebSocket();
  await renderVenue({ Wrapper: LiveProvider });
  await screen.findByText('Conectando…');

  await act(async () => sockets.at(-1).completeHandshake());
  expect(screen.getByText('Ao vivo')).toBeOnTheScreen();

  act(() => sockets.at(-1).close(1006));
  expect(screen.getByText('Conectando…')).toBeOnTheScreen();
});

test('offline, the last grid stays with its age and cannot be booked', async () => {
  const { pressSlots, goOffline } = await renderVenue();
  await pressSlots('18:00');

  await goOffline();

  expect(screen.getByText(/^Offline\. Horários de (09:59|10:00)\.$/)).toBeOnTheScreen();
  expect(await findSlot('19:00')).toBeDisabled();
  expect(screen.getByRole('status')).toHaveTextContent('Conecte-se para reservarR$ 150');
  expect(screen.getByRole('button', { name: 'Continuar' })).toBeDisabled();
});

test('a failed refetch disables the last grid until a retry succeeds', async () => {
  const { user, invalidateTags } = await renderVenue();
  await findSlot('18:00');
  mockSlots(() => createProblemResponse(503, 'service_unavailable'));

  await invalidateTags(['slots']);
  await screen.findByText(/^Sem atualização\. Horários de/);
  expect(await findSlot('18:00')).toBeDisabled();

  mockSlots(createDaySlots());
  await user.press(screen.getByRole('button', { name: 'Tentar de novo' }));
  await waitFor(async () => expect(await findSlot('18:00')).toBeEnabled());
});

test('a slow reply for one date never shows under another', async () => {
  const { user, store } = await renderVenue();
  await findSlot('18:00');
  const slowDate = '2027-03-03';
  let resolveSlowReply;
  const slowReply = new Promise(resolve => (resolveSlowReply = resolve));
  mockSlots(({ query }) => (query.date === slowDate ? slowReply : createDaySlots({}, query.date)));

  await user.press(screen.getByRole('radio', { name: 'Quarta-feira, 3 de março' }));
  expect(screen.queryAllByRole('checkbox')).toEqual([]);

  await user.press(screen.getByRole('radio', { name: 'Quinta-feira, 4 de março' }));
  await findSlot('18:00');
  resolveSlowReply(createDaySlots({ 18: { state: 'booked' } }, slowDate));
  await act(() =>
    store.dispatch(api.util.getRunningQueryThunk('listSlots', { id: 'court-1', date: slowDate })),
  );
  expect(await findSlot('18:00')).toBeEnabled();
});
