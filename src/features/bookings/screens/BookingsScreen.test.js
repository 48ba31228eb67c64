import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList, RefreshControl } from 'react-native';

import { createBooking, createHold } from '../../../testing/bookingFixtures';
import { createEnrollment, createTrial } from '../../../testing/classFixtures';
import { createProblemResponse, mockRoute } from '../../../testing/mockApi';
import { createGames, createPlan } from '../../../testing/planFixtures';
import { renderScreen } from '../../../testing/renderScreen';
import { bookingSegments, createBookingsTab } from '../routes';

const SATURDAY_GAME = createBooking({
  id: 'booking-2',
  court: { id: 'court-2', name: 'Areia 2', sports: ['beach_tennis'] },
  start: '2027-03-06T09:00:00-03:00',
  end: '2027-03-06T11:00:00-03:00',
});

function renderBookings(
  response,
  { holds = [], plans = [], enrollments = { items: [] }, unreadCount = 0 } = {},
) {
  mockRoute('GET /bookings', response);
  mockRoute('GET /holds', holds);
  mockRoute('GET /monthly-plans', { items: plans });
  mockRoute('GET /enrollments', enrollments);
  mockRoute('GET /notifications/unread', { count: unreadCount });
  return renderScreen(createBookingsTab(bookingSegments).component, {
    routeNames: [
      'BookingDetail',
      'EnrollmentDetail',
      'Map',
      'Notifications',
      'Payment',
      'PlanDetail',
    ],
  });
}

const findButton = name => screen.findByRole('button', { name });

test('shows the next game with its code and balance, and later games without a code', async () => {
  await renderBookings({
    items: [createBooking(), { ...SATURDAY_GAME, code: 'ZZZZZZ', balanceCents: 0 }],
  });

  expect(await screen.findByText('K7M2QD')).toBeOnTheScreen();
  expect(screen.getByText('R$ 150 a pagar na quadra')).toBeOnTheScreen();
  expect(screen.getByText('Areia 2 · 09:00 – 11:00')).toBeOnTheScreen();
  expect(screen.queryByText('ZZZZZZ')).not.toBeOnTheScreen();
});

test('a booking opens its detail', async () => {
  const { user, getCurrentRoute } = await renderBookings({
    items: [createBooking(), SATURDAY_GAME],
  });

  await user.press(await findButton(/Areia 2/));

  expect(getCurrentRoute()).toMatchObject({
    name: 'BookingDetail',
    params: { bookingId: 'booking-2' },
  });
});

test('a game that has ended is not upcoming', async () => {
  const endedGame = createBooking({
    start: '2027-03-01T09:00:00-03:00',
    end: '2027-03-01T09:59:00-03:00',
  });
  await renderBookings({ items: [endedGame] });

  expect(await screen.findByText('Nenhum jogo marcado')).toBeOnTheScreen();
});

test('a pending payment resumes, and replaces the empty state', async () => {
  const { user, getCurrentRoute } = await renderBookings({ items: [] }, { holds: [createHold()] });

  const resumeButton = await findButton(/^Falta pagar/);
  expect(screen.queryByText('Nenhum jogo marcado')).not.toBeOnTheScreen();
  await user.press(resumeButton);

  expect(getCurrentRoute()).toMatchObject({ name: 'Payment', params: { purchaseId: 'booking-1' } });
});

test('a trial is upcoming, and opens its detail', async () => {
  const enrollments = { items: [createTrial()] };
  const { user, getCurrentRoute } = await renderBookings({ items: [] }, { enrollments });

  const trialRow = await findButton(/10 de março.*Aula experimental$/);
  expect(screen.queryByText('Nenhum jogo marcado')).not.toBeOnTheScreen();
  await user.press(trialRow);

  expect(getCurrentRoute().params).toEqual({ enrollmentId: 'trial-1' });
});

test('class sessions and games are in date order, without an unpaid enrolment', async () => {
  const items = [createEnrollment(), createEnrollment({ id: 'enrollment-2', status: 'held' })];
  await renderBookings({ items: [SATURDAY_GAME] }, { enrollments: { items } });
  await screen.findAllByText('Aula de Society');

  const rows = await screen.findAllByRole('button', { name: /de março/ });

  const days = rows.map(row => /(\d+) de março/.exec(row.props.accessibilityLabel)[1]);
  expect(days).toEqual(['3', '6', '10', '17', '24']);
});

test("a plan's unpaid date shows its due renewal, and opens the plan", async () => {
  const plan = createPlan({
    games: createGames(['paid', 'skipped', 'reserved']),
    subscription: { graceEndsAt: '2027-03-16T19:00:00-03:00' },
  });
  const { user, getCurrentRoute } = await renderBookings({ items: [] }, { plans: [plan] });

  await user.press(await findButton(/Renovação pendente$/));

  expect(getCurrentRoute().params).toEqual({ planId: 'plan-1' });
});

test('a failed load of the enrolments shows a retry instead of the empty state', async () => {
  const enrollments = () => createProblemResponse(500, 'internal_error');
  await renderBookings({ items: [] }, { enrollments });

  expect(await findButton('Tentar de novo')).toBeOnTheScreen();
  expect(screen.queryByText('Nenhum jogo marcado')).not.toBeOnTheScreen();
});

test('the empty state leads to the map', async () => {
  const { user, getCurrentRoute } = await renderBookings({ items: [] });

  await user.press(await findButton('Encontrar uma quadra'));

  expect(getCurrentRoute().name).toBe('Map');
});

test('Past lists its own scope under the month', async () => {
  const { user } = await renderBookings(({ query }) => ({
    items: query.scope === 'past' ? [SATURDAY_GAME] : [],
  }));

  await user.press(screen.getByRole('tab', { name: 'Anteriores' }));

  expect(await screen.findByRole('heading', { name: 'Março de 2027' })).toBeOnTheScreen();
});

test('the end of the list loads the next page by its cursor', async () => {
  await renderBookings(({ query }) =>
    query.cursor === 'booking-1'
      ? { items: [SATURDAY_GAME] }
      : { items: [createBooking()], nextCursor: 'booking-1' },
  );
  await screen.findByText('K7M2QD');

  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

  expect(await findButton(/Areia 2/)).toBeOnTheScreen();
});

test('pulling down refetches the list', async () => {
  await renderBookings({ items: [] });
  await screen.findByText('Nenhum jogo marcado');
  mockRoute('GET /bookings', { items: [createBooking()] });

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText('K7M2QD')).toBeOnTheScreen();
});

test('a failed load offers a retry', async () => {
  const { user } = await renderBookings(() => createProblemResponse(500, 'internal_error'));
  const retryButton = await findButton('Tentar de novo');
  mockRoute('GET /bookings', { items: [createBooking()] });

  await user.press(retryButton);

  expect(await screen.findByText('K7M2QD')).toBeOnTheScreen();
});

test('the bell counts the unread notifications and opens them', async () => {
  const { user, getCurrentRoute } = await renderBookings({ items: [] }, { unreadCount: 3 });

  await user.press(await findButton('Notificações, 3 não lidas'));

  expect(getCurrentRoute().name).toBe('Notifications');
});
