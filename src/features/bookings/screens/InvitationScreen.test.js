import { screen } from '@testing-library/react-native';

import { createBooking } from '../../../testing/bookingFixtures';
import { mockRoute } from '../../../testing/mockApi';
import { renderScreen } from '../../../testing/renderScreen';
import { InvitationScreen } from './InvitationScreen';

async function renderInvitation(booking = createBooking()) {
  mockRoute('GET /bookings/:id', booking);
  const view = await renderScreen(InvitationScreen, { params: { bookingId: booking.id } });
  await screen.findByText('Quantos vão jogar?');
  return view;
}

const getButton = name => screen.getByRole('button', { name });

test('shares the venue, address, time and the amount each, rounded up', async () => {
  const { user, services } = await renderInvitation();

  await user.press(getButton('Menos um jogador'));
  await user.press(getButton('Enviar convite'));

  expect(services.share.shareText.mock.calls[0][0].split('\n')).toEqual([
    'Tem quadra! Bora jogar?',
    '',
    'Arena Vila Madalena · Society 1',
    'Rua Harmonia, 820, São Paulo',
    'Terça-feira, 2 de março, 18:00 – 20:00',
    '',
    'Em 13 jogadores, dá R$\u00a023,08 para cada um.',
  ]);
});

test('two players is the minimum', async () => {
  await renderInvitation(createBooking({ court: { name: 'Squash 1', sports: ['squash'] } }));

  expect(screen.getByText('2 jogadores')).toBeOnTheScreen();
  expect(getButton('Menos um jogador')).toBeDisabled();
});

test('says so when sharing fails', async () => {
  const { user, services } = await renderInvitation();
  services.share.shareText.mockRejectedValue(new Error('the share sheet did not open'));

  await user.press(getButton('Enviar convite'));

  expect(await screen.findByText(/Não foi possível compartilhar/)).toBeOnTheScreen();
});
