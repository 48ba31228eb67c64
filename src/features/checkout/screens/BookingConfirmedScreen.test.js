import { screen } from '@testing-library/react-native';

import { createBooking } from '../../../testing/bookingFixtures';
import { mockRoute } from '../../../testing/mockApi';
import { renderScreen } from '../../../testing/renderScreen';
import { BookingConfirmedScreen } from './BookingConfirmedScreen';

async function renderConfirmation(booking = createBooking()) {
  mockRoute('GET /bookings/:id', booking);
  const view = await renderScreen(BookingConfirmedScreen, { params: { bookingId: booking.id } });
  await screen.findByRole('heading', { name: 'Tem quadra!' });
  return view;
}

test('shows the code, spelled out for screen readers', async () => {
  await renderConfirmation();

  expect(screen.getByLabelText('Código da reserva: K 7 M 2 Q D')).toHaveTextContent(/K7M2QD/);
});

test('shows the amount paid and the balance of a deposit', async () => {
  await renderConfirmation(createBooking({ paidCents: 6498, balanceCents: 6497 }));

  expect(screen.getByText('R$ 64,98')).toBeOnTheScreen();
  expect(screen.getByText('R$ 64,97')).toBeOnTheScreen();
});

test('says that nothing is due after a full payment', async () => {
  await renderConfirmation(createBooking({ paidCents: 30000, balanceCents: 0 }));

  expect(screen.getByText('Nada a pagar na quadra')).toBeOnTheScreen();
});

test('names the instalments of a card payment', async () => {
  await renderConfirmation(createBooking({ method: 'card', installments: 3 }));

  expect(screen.getByText('Pago com cartão em 3x')).toBeOnTheScreen();
});

test('its button leads home', async () => {
  const { user, getCurrentRoute } = await renderConfirmation();

  await user.press(screen.getByRole('button', { name: 'Voltar ao início' }));

  expect(getCurrentRoute().name).toBe('Home');
});
