import { screen } from '@testing-library/react-native';

import { createBooking } from '../../../../testing/bookingFixtures';
import { createProblemResponse, mockRoute } from '../../../../testing/mockApi';
import { renderScreen } from '../../../../testing/renderScreen';
import { OwnerBookingDetailScreen } from './OwnerBookingDetailScreen';

const findButton = name => screen.findByRole('button', { name });

async function renderDetail(overrides) {
  const player = { name: 'Bruno Lima', phone: '11987654321' };
  mockRoute('GET /bookings/:id', createBooking({ player, ...overrides }));
  const rendered = await renderScreen(OwnerBookingDetailScreen, {
    params: { bookingId: 'booking-1' },
  });
  await screen.findByText('Bruno Lima');
  return rendered;
}

test("calls the player's phone", async () => {
  const { user, services } = await renderDetail();

  await user.press(await findButton('Ligar'));

  expect(services.device.openUrl).toHaveBeenCalledWith('tel:+5511987654321');
});

test('a failed balance payment shows its cause and can be repeated', async () => {
  mockRoute('POST /bookings/:id/balance-payment', () =>
    createProblemResponse(409, 'no_balance_due'),
  );
  const { user } = await renderDetail();
  await user.press(await findButton('Marcar saldo como pago'));

  await user.press(await findButton('Sim, recebi'));

  expect(await screen.findByText('Esta reserva não tem saldo a receber.')).toBeOnTheScreen();
  expect(await findButton('Sim, recebi')).toBeEnabled();
});

test('a completed booking takes its balance but cannot be cancelled', async () => {
  await renderDetail({ status: 'completed' });

  expect(await findButton('Marcar saldo como pago')).toBeEnabled();
  expect(screen.queryByRole('button', { name: 'Cancelar reserva' })).toBeNull();
});

test('a cancelled booking shows the reason and the amount collected on site', async () => {
  await renderDetail({
    status: 'cancelled',
    cancellationCause: 'owner',
    cancellationReason: 'Chuva',
    balanceCents: 0,
    paidOnSiteCents: 15000,
  });

  expect(screen.getByText('Você cancelou esta reserva. Motivo: Chuva')).toBeOnTheScreen();
  expect(screen.getByText(/Você recebeu R\$\s150,00 na quadra/)).toBeOnTheScreen();
});

test('offline disables the balance and the cancellation', async () => {
  const { goOffline } = await renderDetail();

  await goOffline();

  expect(await findButton('Marcar saldo como pago')).toBeDisabled();
  expect(await findButton('Cancelar reserva')).toBeDisabled();
});
