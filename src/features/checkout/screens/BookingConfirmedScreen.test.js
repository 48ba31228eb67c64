import { screen } from '@testing-library/react-native';

import { createBooking } from '../../../testing/bookingFixtures';
import { mockRoute } from '../../../testing/mockApi';
import { renderScreen } from '../../../testing/renderScreen';
import { BookingConfirmedScreen } from './BookingConfirmedScreen';

async function renderConfirmation(booking = createBooking()) {
  mockRoute('GET /bookings/:id', booking);
  const view = await renderScreen(BookingConfirmedScreen, {
    params: { bookingId: booking.id },
    routeNames: ['Invitation'],
  });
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

test('leads to the upcoming bookings', async () => {
  const { user, getCurrentRoute } = await renderConfirmation();

  await user.press(screen.getByRole('button', { name: 'Ver minhas reservas' }));

  expect(getCurrentRoute()).toMatchObject({
    name: 'Home',
    params: { screen: 'Bookings', params: { segment: 'upcoming' } },
  });
});

test('leads to the invitation', async () => {
  const { user, getCurrentRoute } = await renderConfirmation();

  await user.press(screen.getByRole('button', { name: 'Chamar a turma' }));

  expect(getCurrentRoute()).toMatchObject({
    name: 'Invitation',
    params: { bookingId: 'booking-1' },
  });
});

test('adds the game to the calendar with its address and code', async () => {
  const { user, services } = await renderConfirmation();

  await user.press(screen.getByRole('button', { name: 'Adicionar ao calendário' }));

  expect(await screen.findByText('Adicionado ao calendário.')).toBeOnTheScreen();
  expect(services.calendar.addEvent).toHaveBeenCalledWith({
    title: 'Jogo · Arena Vila Madalena',
    location: 'Rua Harmonia, 820, São Paulo',
    notes: 'Society 1. Código da reserva: K7M2QD',
    start: '2027-03-02T18:00:00-03:00',
    end: '2027-03-02T20:00:00-03:00',
  });
});

test('offers the settings when calendar access is denied', async () => {
  const { user, services } = await renderConfirmation();
  services.calendar.addEvent.mockResolvedValue('denied');

  await user.press(screen.getByRole('button', { name: 'Adicionar ao calendário' }));
  await user.press(await screen.findByRole('button', { name: 'Abrir ajustes' }));

  expect(services.device.openSettings).toHaveBeenCalled();
});

test('says so when the calendar fails to open', async () => {
  const { user, services } = await renderConfirmation();
  services.calendar.addEvent.mockRejectedValue(new Error('no calendar app is installed'));

  await user.press(screen.getByRole('button', { name: 'Adicionar ao calendário' }));

  expect(await screen.findByText('Não foi possível abrir o calendário.')).toBeOnTheScreen();
});
