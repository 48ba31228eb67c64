import { screen } from '@testing-library/react-native';

import { createProblemResponse, mockRoute } from '../../../testing/mockApi';
import { createPlanQuote } from '../../../testing/planFixtures';
import { renderScreen } from '../../../testing/renderScreen';
import { CheckoutScreen } from './CheckoutScreen';

function renderCheckout() {
  mockRoute('GET /courts/:id/plan-quote', createPlanQuote());
  return renderScreen(CheckoutScreen, {
    params: {
      purchaseKind: 'plan',
      courtId: 'court-1',
      startDate: '2027-03-03',
      startTime: '19:00',
      hourCount: 1,
      expectedTotalCents: 60000,
    },
  });
}

test('choosing the card says that it will be charged again', async () => {
  const { user } = await renderCheckout();

  await user.press(await screen.findByRole('radio', { name: /Cartão de crédito/ }));

  expect(screen.getByText(/fica salvo e é cobrado a cada renovação/)).toBeOnTheScreen();
});

test('a refused plan names the date that is taken', async () => {
  mockRoute('POST /monthly-plans', () =>
    createProblemResponse(409, 'slot_taken', { date: '2027-03-17' }),
  );
  const { user } = await renderCheckout();

  await user.press(await screen.findByRole('button', { name: /^Pagar R\$/ }));

  expect(await screen.findByText(/ocupada em qua, 17 mar/)).toBeOnTheScreen();
});
