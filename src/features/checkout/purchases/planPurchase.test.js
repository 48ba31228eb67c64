import { createPlan, createRenewal } from '../../../testing/planFixtures';
import { planPurchase } from './planPurchase';
import { renewalPurchase } from './renewalPurchase';

test.each([
  ['pending', 'held', undefined, 'pending'],
  ['expired', 'ended', 'expired', 'expired'],
  ['failed', 'ended', 'payment_failed', 'failed'],
  ['cancelled', 'ended', 'released', 'expired'],
  ['refunded', 'ended', 'expired', 'paid'],
])(
  'an unstarted plan is %s when %s (%s, payment %s)',
  (expected, status, endCause, paymentStatus) => {
    const subscription = { paidCycleCount: 0, endCause, payment: { status: paymentStatus } };

    expect(planPurchase.toPurchase(createPlan({ status, subscription })).status).toBe(expected);
  },
);

test.each([
  ['pending', {}],
  ['confirmed', { isDelivered: true, payment: { status: 'paid' } }],
  ['refunded', { payment: { status: 'paid' } }],
  ['cancelled', { isReleased: true, payment: { status: 'expired' } }],
  ['expired', { payment: { status: 'expired' } }],
])('a renewal is %s with %j', (expectedStatus, overrides) => {
  expect(renewalPurchase.toPurchase(createRenewal(overrides)).status).toBe(expectedStatus);
});

test("an enrolment's renewal leads back to the enrolment", () => {
  const renewal = createRenewal({ kind: 'enrollment', subscriptionId: 'enrollment-1' });

  expect(renewalPurchase.getSuccessRoute(renewal)).toEqual({
    name: 'EnrollmentDetail',
    params: { enrollmentId: 'enrollment-1' },
  });
});
