import { screen } from '@testing-library/react-native';

import { createProblemResponse, mockRoute } from '../../../testing/mockApi';
import { renderScreen } from '../../../testing/renderScreen';
import { HelpScreen } from './HelpScreen';

async function sendMessage(message) {
  const { user } = await renderScreen(HelpScreen);
  await user.paste(screen.getByLabelText('Sua mensagem'), message);
  await user.press(screen.getByRole('button', { name: 'Enviar mensagem' }));
}

test('sends the message with the device details', async () => {
  const requests = mockRoute('POST /support-requests', {});

  await sendMessage('Meu PIX não confirmou.');

  expect(await screen.findByText('Mensagem enviada')).toBeOnTheScreen();
  expect(requests[0].body).toEqual({
    message: 'Meu PIX não confirmou.',
    appVersion: '1.0.0 (1)',
    system: 'iOS 19.0',
    model: 'iPhone 16',
  });
});

test('refuses a blank message', async () => {
  await sendMessage('  ');

  expect(await screen.findByText('Conte o que aconteceu.')).toBeOnTheScreen();
});

test('keeps the message when the rate limit refuses it', async () => {
  mockRoute('POST /support-requests', () =>
    createProblemResponse(429, 'rate_limited', { retryAfterSeconds: 600 }),
  );

  await sendMessage('De novo.');

  expect(await screen.findByRole('alert', { name: /10 min/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Sua mensagem')).toHaveDisplayValue('De novo.');
});
