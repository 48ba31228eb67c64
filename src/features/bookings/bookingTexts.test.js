import { createBooking } from '../../testing/bookingFixtures';
import { formatTimeUntilStart, getBookingBadge } from './bookingTexts';

const BEFORE_GAME_MS = Date.parse('2027-03-01T10:00:00-03:00');
const AFTER_GAME_MS = Date.parse('2027-03-02T20:00:00-03:00');

test.each([
  ['2027-02-27T10:00:00-03:00', 'Ter, 2 mar'],
  ['2027-03-01T23:00:00-03:00', 'Amanhã'],
  ['2027-03-02T15:42:00-03:00', 'Hoje · em 2 h'],
  ['2027-03-02T17:20:00-03:00', 'Hoje · em 40 min'],
  ['2027-03-02T18:00:00-03:00', 'Agora'],
])('at %s, a game on Tuesday at 18:00 reads "%s"', (time, expectedText) => {
  expect(formatTimeUntilStart(createBooking(), Date.parse(time))).toBe(expectedText);
});

test.each([
  ['Pago', {}, BEFORE_GAME_MS],
  ['Mensalista', { monthlyPlanId: 'plan-1' }, BEFORE_GAME_MS],
  ['Concluída', {}, AFTER_GAME_MS],
  ['Cancelada', { status: 'cancelled' }, BEFORE_GAME_MS],
  [
    'Reembolso em andamento',
    { status: 'cancelled', refunds: [{ status: 'pending' }] },
    BEFORE_GAME_MS,
  ],
  ['Reembolsada', { status: 'expired', refunds: [{ status: 'completed' }] }, BEFORE_GAME_MS],
])('the badge reads "%s" for %j', (expectedLabel, overrides, serverTimeMs) => {
  const booking = createBooking({ balanceCents: 0, ...overrides });

  expect(getBookingBadge(booking, serverTimeMs).label).toBe(expectedLabel);
});
