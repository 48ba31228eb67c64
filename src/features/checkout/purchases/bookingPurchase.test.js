import { createHold, createQuote } from '../../../testing/bookingFixtures';
import { bookingPurchase } from './bookingPurchase';

test.each([
  [{ status: 'held' }, 'pending'],
  [{ status: 'confirmed', refundCents: 15000 }, 'confirmed'],
  [{ status: 'completed' }, 'confirmed'],
  [{ status: 'expired' }, 'expired'],
  [{ status: 'expired', refundCents: 15000 }, 'refunded'],
  [{ status: 'cancelled', cancellationCause: 'payment_failed' }, 'failed'],
  [{ status: 'cancelled', cancellationCause: 'replaced' }, 'cancelled'],
  [{ status: 'cancelled', cancellationCause: 'released', refundCents: 15000 }, 'refunded'],
  [{ status: 'cancelled', cancellationCause: 'owner', refundCents: 15000 }, 'cancelled'],
])('a booking with %j has the purchase status %s', (fields, expectedStatus) => {
  expect(bookingPurchase.toPurchase(createHold(fields)).status).toBe(expectedStatus);
});

test('the price breakdown omits the hourly price when the hours differ in price', () => {
  const quote = createQuote({ slotPricesCents: [10000, 15000] });

  expect(bookingPurchase.formatPriceBreakdown(quote)).toBe('2 horas');
});
