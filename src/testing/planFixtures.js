/**
 * Wednesdays 19:00–20:00 from 3 March 2027, at R$ 150 a game.
 *
 * @typedef {import('../api/generated/schema').components['schemas']} Schemas
 */
import { createHold, createPaymentOption } from './bookingFixtures';

const DATES = ['2027-03-03', '2027-03-10', '2027-03-17', '2027-03-24'];
const { venue, court, payment: pendingPayment } = createHold({ payment: { amountCents: 60000 } });
const WEEKLY_TIME = {
  venue,
  court,
  weekday: 3,
  startDate: DATES[0],
  startTime: '19:00',
  endTime: '20:00',
  hourCount: 1,
};

/** @returns {Schemas['PlanGame'][]} One game for each of `statuses`. */
export function createGames(statuses = Array(4).fill('reserved'), startHour = 19) {
  const formatHour = (date, hour) => `${date}T${String(hour).padStart(2, '0')}:00:00-03:00`;
  return statuses.map((status, index) => ({
    date: DATES[index],
    start: formatHour(DATES[index], startHour),
    end: formatHour(DATES[index], startHour + 1),
    priceCents: 15000,
    status,
    bookingId: status === 'paid' || status === 'cancelled' ? `booking-${index + 1}` : undefined,
  }));
}

/** @returns {Schemas['PlanOption']} */
export function createPlanOption(startHour, overrides) {
  const games = createGames(undefined, startHour);
  return {
    startDate: DATES[0],
    startTime: games[0].start.slice(11, 16),
    games,
    totalCents: 60000,
    skippedDates: [],
    ...overrides,
  };
}

/** @returns {Schemas['PlanQuote']} */
export function createPlanQuote() {
  return {
    ...WEEKLY_TIME,
    games: createGames(),
    totalCents: 60000,
    paymentOptions: [createPaymentOption({ dueNowCents: 60000 })],
  };
}

/** @returns {Schemas['MonthlyPlan']} An active plan paid by PIX. `subscription` is merged. */
export function createPlan({ status = 'active', subscription, ...overrides } = {}) {
  const willRenew = status === 'active' || status === 'held';
  const nextChargeAt = willRenew ? '2027-03-27T19:00:00-03:00' : undefined;
  return {
    ...WEEKLY_TIME,
    id: 'plan-1',
    courtId: court.id,
    playerId: 'user-1',
    priceCentsPerMonth: 60000,
    status,
    nextChargeAt,
    nextChargeCents: willRenew ? 60000 : undefined,
    paymentId: pendingPayment.id,
    refundCents: 0,
    games: createGames(Array(4).fill('paid')),
    laterSkippedDates: [],
    subscription: {
      id: 'plan-1',
      kind: 'plan',
      status,
      priceCents: 60000,
      paidCycleCount: 1,
      paidUntil: '2027-03-24T20:00:00-03:00',
      nextChargeAt,
      payment: { ...pendingPayment, status: 'paid' },
      ...subscription,
    },
    ...overrides,
  };
}

/** @returns {Schemas['MonthlyPlan']} A plan that awaits its first payment. */
export function createPlanHold() {
  return createPlan({
    status: 'held',
    games: createGames(),
    subscription: { paidCycleCount: 0, payment: pendingPayment },
  });
}

/** @returns {Schemas['Renewal']} A pending renewal. `payment` is merged. */
export function createRenewal({ payment, ...overrides } = {}) {
  return {
    id: pendingPayment.id,
    subscriptionId: 'plan-1',
    kind: 'plan',
    venue,
    court,
    cycleStart: '2027-03-31T19:00:00-03:00',
    cycleEnd: '2027-04-21T20:00:00-03:00',
    isDelivered: false,
    isReleased: false,
    payment: { ...pendingPayment, ...payment },
    ...overrides,
  };
}
