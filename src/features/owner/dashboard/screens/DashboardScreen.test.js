import { fireEvent, screen } from '@testing-library/react-native';

import {
  createDashboard,
  createDaySchedule,
  createEntry,
} from '../../../../testing/dashboardFixtures';
import { createJsonResponse, createProblemResponse, mockRoute } from '../../../../testing/mockApi';
import { renderScreen } from '../../../../testing/renderScreen';
import { createHourRange, createVenue, MONDAY, TUESDAY } from '../../../../testing/venueFixtures';
import { DashboardScreen } from './DashboardScreen';

const SCHEDULE = createDaySchedule([
  createEntry('customer', 8, 9, { name: 'Seu Jorge' }),
  createEntry('booking', 14, 16, {
    name: 'Bruno Lima',
    bookingId: 'booking-1',
    balanceCents: 15000,
  }),
]);

function renderDashboard({ status = 'live', dashboardResponse = createDashboard() } = {}) {
  mockRoute('GET /owner/venues', { items: [createVenue({ id: 'venue-1', status })] });
  mockRoute('GET /notifications/unread', { count: 0, items: [] });
  mockRoute('GET /venues/:id/dashboard', dashboardResponse);
  mockRoute('GET /venues/:id/schedule', SCHEDULE);
  return renderScreen(DashboardScreen, {
    routeNames: [
      'OwnerBookingDetail',
      'OwnerPendingBalances',
      'OwnerTransactions',
      'OwnerClasses',
      'VenueChecklist',
      'Schedule',
    ],
  });
}

test("shows the month's revenue with on-site money apart, and today's occupancy", async () => {
  await renderDashboard();

  expect(await screen.findByText('R$ 1.800')).toBeOnTheScreen();
  expect(screen.getByText('R$ 75')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Reservas hoje: 2, 30% de ocupação' }),
  ).toBeOnTheScreen();
});

test('lets a screen reader step through the days of the chart', async () => {
  await renderDashboard();
  const chart = await screen.findByRole('adjustable', { name: 'Receita por dia' });
  expect(chart).toHaveAccessibilityValue({ text: /Hoje · R\$\s1\.350/ });

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(chart).toHaveAccessibilityValue({ text: /Amanhã · R\$\s450/ });
});

test('shows bookings that have ended only with the whole day', async () => {
  const { user } = await renderDashboard();
  await screen.findByText('Bruno Lima');
  expect(screen.queryByText('Seu Jorge')).toBeNull();

  await user.press(screen.getByRole('button', { name: 'Ver o dia todo (2)' }));

  expect(screen.getByText('Seu Jorge')).toBeOnTheScreen();
});

test('after midnight, today is the day that opened and lists the game in progress', async () => {
  const lateGame = createEntry('customer', 0, 1, {
    name: 'Turma da Madrugada',
    ...createHourRange(23, 25, MONDAY),
  });
  const mockLateRoute = (route, body) =>
    mockRoute(route, () => createJsonResponse(body, { serverTime: `${TUESDAY}T00:30:00-03:00` }));
  mockLateRoute('GET /owner/venues', { items: [createVenue()] });
  mockLateRoute('GET /notifications/unread', { count: 0, items: [] });
  const dashboardRequests = mockLateRoute('GET /venues/:id/dashboard', createDashboard());
  const scheduleRequests = mockLateRoute('GET /venues/:id/schedule', createDaySchedule([lateGame]));

  await renderScreen(DashboardScreen);

  expect(await screen.findByText('Turma da Madrugada')).toBeOnTheScreen();
  expect(screen.getByText('Segunda-feira, 1 de março')).toBeOnTheScreen();
  expect(dashboardRequests.at(-1).query).toEqual({ date: MONDAY });
  expect(scheduleRequests.at(-1).query).toEqual({ date: MONDAY });
});

test("opens a customer's booking in its sheet", async () => {
  const { user } = await renderDashboard();
  await user.press(await screen.findByRole('button', { name: 'Ver o dia todo (2)' }));

  await user.press(screen.getByRole('button', { name: /Seu Jorge/ }));

  expect(screen.getByRole('button', { name: 'Remover reserva' })).toBeOnTheScreen();
});

test.each([
  ['OwnerBookingDetail', /Bruno Lima/, { bookingId: 'booking-1' }],
  ['OwnerPendingBalances', /A receber na quadra/, { venueId: 'venue-1' }],
  ['OwnerTransactions', 'Pagamentos', { venueId: 'venue-1' }],
  ['Schedule', 'Ver agenda', { date: undefined }],
  ['OwnerClasses', 'Aulas', { venueId: 'venue-1' }],
])('opens %s', async (expectedName, buttonName, expectedParams) => {
  const { user, getCurrentRoute } = await renderDashboard();
  await screen.findByText('Bruno Lima');

  await user.press(screen.getByRole('button', { name: buttonName }));

  expect(getCurrentRoute()).toMatchObject({ name: expectedName, params: expectedParams });
});

test("leads from a draft to the venue's checklist", async () => {
  const { user, getCurrentRoute } = await renderDashboard({ status: 'draft' });

  await user.press(await screen.findByRole('button', { name: /Falta pouco/ }));

  expect(getCurrentRoute()).toMatchObject({
    name: 'VenueChecklist',
    params: { venueId: 'venue-1' },
  });
});

test('loads the figures on a retry after an error', async () => {
  const { user } = await renderDashboard({
    dashboardResponse: () => createProblemResponse(503, 'service_unavailable'),
  });
  const retryButton = await screen.findByRole('button', { name: 'Tentar de novo' });
  mockRoute('GET /venues/:id/dashboard', createDashboard());

  await user.press(retryButton);

  expect(await screen.findByText('R$ 1.800')).toBeOnTheScreen();
});
