import { act, screen } from '@testing-library/react-native';

import { createBooking } from '../../../testing/bookingFixtures';
import {
  createNetworkError,
  createProblemResponse,
  mockRoute,
  SERVER_TIME,
} from '../../../testing/mockApi';
import { renderScreen } from '../../../testing/renderScreen';
import { bookingPages } from '../bookingsApi';
import { BookingDetailScreen } from './BookingDetailScreen';

const CANCELLED = { status: 'cancelled', cancellationCause: 'player', balanceCents: 0 };
const PENDING_REFUND = {
  id: 'refund-1',
  amountCents: 15000,
  status: 'pending',
  createdAt: SERVER_TIME,
};

function renderDetail(response = createBooking()) {
  mockRoute('GET /bookings/:id', response);
  return renderScreen(BookingDetailScreen, {
    params: { bookingId: 'booking-1' },
    routeNames: ['PlanDetail', 'Venue'],
  });
}

const findButton = name => screen.findByRole('button', { name });
const getConfirmButton = () => screen.getAllByRole('button', { name: 'Cancelar reserva' }).at(-1);

async function openCancellation() {
  const view = await renderDetail();
  await view.user.press(await findButton('Cancelar reserva'));
  return view;
}

test('cancelling sends the refund shown, then shows that refund in progress', async () => {
  const { user } = await openCancellation();
  const cancelledBooking = createBooking({ ...CANCELLED, refunds: [PENDING_REFUND] });
  const requests = mockRoute('POST /bookings/:id/cancel', cancelledBooking);
  mockRoute('GET /bookings/:id', cancelledBooking);

  await user.press(getConfirmButton());

  expect(await screen.findByText('Em andamento')).toBeOnTheScreen();
  expect(requests[0].body).toEqual({ expectedRefundCents: 15000 });
  expect(screen.queryByText('Cancelar esta reserva?')).not.toBeOnTheScreen();
});

test('a changed refund is shown and needs a second confirmation', async () => {
  const { user } = await openCancellation();
  mockRoute('POST /bookings/:id/cancel', () =>
    createProblemResponse(409, 'refund_changed', { refundCents: 0 }),
  );

  await user.press(getConfirmButton());
  expect(await screen.findByText('R$ 0,00')).toBeOnTheScreen();
  expect(screen.getByText(/O valor do reembolso mudou/)).toBeOnTheScreen();

  const cancelledBooking = createBooking({ ...CANCELLED, refundCents: 0 });
  const requests = mockRoute('POST /bookings/:id/cancel', cancelledBooking);
  mockRoute('GET /bookings/:id', cancelledBooking);
  await user.press(getConfirmButton());
  await screen.findByText('Você cancelou esta reserva.');
  expect(requests[0].body).toEqual({ expectedRefundCents: 0 });
});

test('cancelling is disabled offline', async () => {
  const { goOffline } = await openCancellation();

  await goOffline();

  expect(getConfirmButton()).toBeDisabled();
  expect(screen.getByText('Conecte-se para cancelar.')).toBeOnTheScreen();
});

test('a game that has started shows its code and cannot be cancelled', async () => {
  await renderDetail(createBooking({ start: '2027-03-01T09:30:00-03:00' }));

  expect(await screen.findByText('K7M2QD')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancelar reserva' })).not.toBeOnTheScreen();
});

test("an owner's cancellation shows its reason and who returns the money paid on site", async () => {
  await renderDetail(
    createBooking({
      ...CANCELLED,
      cancellationCause: 'owner',
      cancellationReason: 'Chuva forte',
      paidOnSiteCents: 15000,
    }),
  );

  expect(
    await screen.findByText('A arena cancelou esta reserva. Motivo: Chuva forte'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText(/A arena devolve diretamente a você o valor de R\$ 150,00/),
  ).toBeOnTheScreen();
  expect(screen.queryByText('K7M2QD')).not.toBeOnTheScreen();
});

test('a balance paid at the court leaves nothing due', async () => {
  await renderDetail(createBooking({ balanceCents: 0, paidOnSiteCents: 15000 }));

  expect(await screen.findByText('Pago na quadra')).toBeOnTheScreen();
  expect(screen.getByText('Nada a pagar na quadra')).toBeOnTheScreen();
});

test('booking again opens the court on the next date of the same weekday', async () => {
  const { user, getCurrentRoute } = await renderDetail(
    createBooking({ status: 'completed', date: '2027-02-11' }),
  );

  await user.press(await findButton('Reservar de novo'));

  expect(getCurrentRoute()).toMatchObject({
    name: 'Venue',
    params: { venueId: 'venue-1', courtId: 'court-1', date: '2027-03-04' },
  });
});

test('an upcoming date of a monthly plan does not offer to book the next week', async () => {
  await renderDetail(createBooking({ monthlyPlanId: 'plan-1' }));
  await findButton('Cancelar reserva');

  expect(screen.queryByRole('button', { name: 'Reservar de novo' })).not.toBeOnTheScreen();
});

test('a date of a monthly plan links to the plan', async () => {
  const { user, getCurrentRoute } = await renderDetail(createBooking({ monthlyPlanId: 'plan-1' }));

  await user.press(await findButton(/Mensalista/));

  expect(getCurrentRoute()).toMatchObject({ name: 'PlanDetail', params: { planId: 'plan-1' } });
});

test('directions lead to the venue', async () => {
  const { user, services } = await renderDetail();

  await user.press(await findButton(/Como chegar/));

  expect(services.device.openDirections).toHaveBeenCalledWith({
    label: 'Arena Vila Madalena',
    lat: -23.5535,
    lng: -46.6889,
  });
});

test("the list's copy shows when the booking cannot be fetched", async () => {
  mockRoute('GET /bookings', { items: [createBooking()] });
  const { store } = await renderDetail(createNetworkError);

  await act(() => store.dispatch(bookingPages.initiate('upcoming')));

  expect(await screen.findByText('K7M2QD')).toBeOnTheScreen();
});
