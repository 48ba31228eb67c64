import { screen, waitFor } from '@testing-library/react-native';

import { createProblemResponse, mockRoute } from '../../../../testing/mockApi';
import { renderScreen } from '../../../../testing/renderScreen';
import { PayoutsScreen } from './PayoutsScreen';

function renderPayouts(status, payoutsResponse = { items: [] }) {
  mockRoute('GET /owner/payout-account', { status });
  mockRoute('GET /owner/payouts', payoutsResponse);
  return renderScreen(PayoutsScreen, { routeNames: ['PayoutAccount'] });
}

test.each([
  ['none', 'Cadastrar conta', undefined],
  ['rejected', 'Enviar novos dados', { isReplacing: true }],
])('opens the form from status %s', async (status, buttonName, expectedParams) => {
  const { user, getCurrentRoute } = await renderPayouts(status);

  await user.press(await screen.findByRole('button', { name: buttonName }));

  expect(getCurrentRoute().name).toBe('PayoutAccount');
  expect(getCurrentRoute().params).toEqual(expectedParams);
});

test("opens the partner's identity check in the browser", async () => {
  mockRoute('POST /owner/payout-account/identity-check-links', { url: 'https://example.com/kyc' });
  const { user, services } = await renderPayouts('identity_check');

  await user.press(await screen.findByRole('button', { name: 'Fazer verificação' }));

  await waitFor(() =>
    expect(services.device.openUrl).toHaveBeenCalledWith('https://example.com/kyc'),
  );
});

test('lists payouts with their amount, date and fee', async () => {
  await renderPayouts('verified', {
    items: [
      {
        id: '1',
        status: 'paid',
        amountCents: 123450,
        feeCents: 367,
        arrivesAt: '2027-02-22T12:00:00-03:00',
      },
    ],
  });

  expect(await screen.findByText('R$ 1.234,50')).toBeOnTheScreen();
  expect(screen.getByText('Depositado em 22 fev 2027 · Tarifa de R$ 3,67')).toBeOnTheScreen();
});

test('keeps the status in view when the payouts fail to load', async () => {
  await renderPayouts('verified', () => createProblemResponse(503, 'service_unavailable'));

  expect(await screen.findByRole('button', { name: 'Tentar de novo' })).toBeOnTheScreen();
  expect(screen.getByText('Conta aprovada')).toBeOnTheScreen();
});
