import { act, screen, waitFor } from '@testing-library/react-native';

import { api } from '../../../../api';
import { createJsonResponse, createProblemResponse, mockRoute } from '../../../../testing/mockApi';
import { renderScreen } from '../../../../testing/renderScreen';
import {
  createBookingEntry,
  createEntry,
  createSchedule,
} from '../../../../testing/scheduleFixtures';
import {
  createHourRange,
  createHourTime,
  createVenue,
  MONDAY,
  TUESDAY,
} from '../../../../testing/venueFixtures';
import * as gridLayout from '../gridLayout';
import { ScheduleScreen } from './ScheduleScreen';

const SCHEDULE_ROUTE = 'GET /venues/:id/schedule';
const PLAN = createEntry('plan', 20, 21, { name: 'Carla Dias' });
const CLASS = createEntry('class', 17, 18, { sport: 'footvolley', enrolledCount: 6, capacity: 8 });
const BLOCK = createEntry('block', 15, 17, { reason: 'Troca da rede' });
const CUSTOMER = createEntry('customer', 12, 13, { name: 'Seu Jorge', isWeekly: true });

const findButton = name => screen.findByRole('button', { name });

async function renderSchedule(response, venues = [createVenue()]) {
  mockRoute('GET /owner/venues', { items: venues });
  const requests = mockRoute(SCHEDULE_ROUTE, response);
  const routeNames = [
    'ScheduleEntryForm',
    'OwnerBookingDetail',
    'OwnerPlanDetail',
    'ClassRoster',
    'CourtEditor',
  ];
  return { requests, ...(await renderScreen(ScheduleScreen, { routeNames })) };
}

test('names each state in text', async () => {
  const hold = createEntry('hold', 21, 22, { expiresAt: `${MONDAY}T10:15:00-03:00` });
  const paidBooking = createBookingEntry({ ...createHourRange(22, 23, MONDAY), balanceCents: 0 });
  await renderSchedule(
    createSchedule([CUSTOMER, BLOCK, CLASS, createBookingEntry(), PLAN, hold, paidBooking]),
  );

  await findButton(/^Livre, Society 1, .*10:00 – 11:00/);
  for (const text of [
    'Fixo por fora',
    'Troca da rede',
    'Aula · 6/8',
    /Falta R\$\s150/,
    'Mensalista',
    'até 10:15',
    'Pago',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test.each([
  [createBookingEntry(), /^Bruno Lima/, 'OwnerBookingDetail', { bookingId: 'booking-1' }],
  [PLAN, /^Carla Dias/, 'OwnerPlanDetail', { planId: 'plan-1' }],
  [CLASS, /^Futevôlei/, 'ClassRoster', { classId: 'class-1' }],
])('entry %# opens its own screen', async (entry, label, name, params) => {
  const { user, getCurrentRoute } = await renderSchedule(createSchedule([entry]));

  await user.press(await findButton(label));

  expect(getCurrentRoute()).toMatchObject({ name, params });
});

test('the add button opens the form on the first free slot', async () => {
  const { user, getCurrentRoute } = await renderSchedule(
    createSchedule([createEntry('block', 9, 11)]),
  );

  await user.press(await findButton('Bloquear ou reservar um horário'));

  expect(getCurrentRoute()).toMatchObject({
    name: 'ScheduleEntryForm',
    params: { venueId: 'venue-1', courtId: 'court-1', ...createHourRange(11, 12, MONDAY) },
  });
});

test('after midnight, the day that opened is selected and named today', async () => {
  const mockLateRoute = (route, body) =>
    mockRoute(route, () => createJsonResponse(body, { serverTime: `${TUESDAY}T00:30:00-03:00` }));
  mockLateRoute('GET /owner/venues', { items: [createVenue()] });
  mockLateRoute(SCHEDULE_ROUTE, createSchedule());

  await renderScreen(ScheduleScreen);

  await findButton(/^Livre, Society 1, .*00:00 – 01:00/);
  expect(screen.queryByRole('button', { name: /23:00 – 00:00/ })).toBeNull();
  expect(screen.getByRole('radio', { name: 'Hoje, Segunda-feira, 1 de março' })).toBeChecked();
});

test('returning to today stores no date, so the grid follows the next day', async () => {
  const { user, getCurrentRoute } = await renderSchedule(createSchedule());
  await user.press(await screen.findByRole('radio', { name: /^Quinta-feira, 4 de março/ }));

  await user.press(screen.getByRole('radio', { name: /^Hoje/ }));

  expect(getCurrentRoute().params).toEqual({ date: undefined });
});

test("an update renders only the changed court's column", async () => {
  const { store } = await renderSchedule(createSchedule());
  await findButton(/^Livre, Areia 1, .*15:00 – 16:00/);
  // A column calls this once in each render.
  const renderSpy = jest.spyOn(gridLayout, 'listClosedRanges');

  await act(() =>
    store.dispatch(
      api.util.upsertQueryData(
        'getSchedule',
        { id: 'venue-1', date: MONDAY },
        createSchedule([BLOCK]),
      ),
    ),
  );

  expect(await screen.findByText('Troca da rede')).toBeOnTheScreen();
  expect(renderSpy.mock.calls.map(([column]) => column.court.name)).toEqual(['Society 1']);
  renderSpy.mockRestore();
});

test('the week view requests seven days of the chosen court from Monday', async () => {
  const { user, requests } = await renderSchedule(createSchedule());
  await user.press(await screen.findByRole('radio', { name: /^Quinta-feira, 4 de março/ }));

  await user.press(screen.getByRole('tab', { name: 'Semana' }));
  await user.press(screen.getByRole('radio', { name: 'Areia 1' }));

  await waitFor(() =>
    expect(requests.at(-1).query).toEqual({ date: MONDAY, dayCount: '7', courtId: 'court-2' }),
  );
});

test.each([
  ['Remover só esta data', false],
  ['Remover esta e as próximas', true],
])('"%s" cancels a weekly customer from that date', async (label, includesLaterDates) => {
  const cancellations = mockRoute('POST /customer-bookings/:id/cancel', {});
  const { user } = await renderSchedule(createSchedule([CUSTOMER]));
  await user.press(await findButton(/^Seu Jorge/));

  await user.press(await findButton(label));

  await screen.findByText('Horário liberado.');
  expect(cancellations[0].body).toEqual({ start: createHourTime(12, MONDAY), includesLaterDates });
});

test('offline keeps the grid and disables every edit', async () => {
  const { user, goOffline } = await renderSchedule(createSchedule([BLOCK]));
  await user.press(await findButton(/^Bloqueio/));

  await goOffline();

  for (const name of [
    'Remover bloqueio',
    'Bloquear ou reservar um horário',
    /^Livre, Society 1, .*10:00 – 11:00/,
  ]) {
    expect(screen.getByRole('button', { name, includeHiddenElements: true })).toBeDisabled();
  }
});

test('a failed load can be retried', async () => {
  const { user } = await renderSchedule(() => createProblemResponse(500, 'internal_error'));
  const retryButton = await findButton('Tentar de novo');
  mockRoute(SCHEDULE_ROUTE, createSchedule([BLOCK]));

  await user.press(retryButton);

  expect(await screen.findByText('Troca da rede')).toBeOnTheScreen();
});

test('a venue without courts leads to the court editor', async () => {
  const { user, getCurrentRoute } = await renderSchedule(createSchedule(), [
    createVenue({ courts: [] }),
  ]);

  await user.press(await findButton('Cadastrar quadra'));

  expect(getCurrentRoute()).toMatchObject({
    name: 'CourtEditor',
    params: { venueId: 'venue-1' },
  });
});

test("choosing another venue loads that venue's schedule", async () => {
  const venues = [createVenue(), createVenue({ id: 'venue-2', name: 'Praia Pinheiros' })];
  const { user, requests } = await renderSchedule(createSchedule(), venues);
  await user.press(await findButton(/^Trocar de arena/));

  await user.press(screen.getByRole('radio', { name: /Praia Pinheiros/ }));

  await waitFor(() => expect(requests.at(-1).params.id).toBe('venue-2'));
});
