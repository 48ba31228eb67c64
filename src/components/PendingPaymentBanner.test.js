import { screen } from '@testing-library/react-native';

import { createHold } from '../testing/bookingFixtures';
import { mockRoute } from '../testing/mockApi';
import { renderScreen } from '../testing/renderScreen';
import { PendingPaymentBanner } from './PendingPaymentBanner';

const HOLD_LABEL = 'Falta pagar · Arena Vila Madalena, Ter, 2 mar · 18:00 – 20:00';

test('a press resumes the payment of the hold', async () => {
  mockRoute('GET /holds', [createHold()]);
  const { user, getCurrentRoute } = await renderScreen(PendingPaymentBanner, {
    routeNames: ['Payment'],
  });

  await user.press(await screen.findByRole('button', { name: HOLD_LABEL }));

  expect(getCurrentRoute()).toMatchObject({
    name: 'Payment',
    params: { purchaseKind: 'booking', purchaseId: 'booking-1', isResumed: true },
  });
});

test('omits a hold whose time has run out', async () => {
  const expiredHold = createHold({
    id: 'booking-2',
    createdAt: '2027-03-01T09:40:00-03:00',
    holdExpiresAt: '2027-03-01T09:55:00-03:00',
  });
  mockRoute('GET /holds', [expiredHold, createHold()]);

  await renderScreen(PendingPaymentBanner);

  expect(await screen.findAllByRole('button')).toHaveLength(1);
});
