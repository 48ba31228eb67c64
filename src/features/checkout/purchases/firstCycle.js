const UNPAID_STATUSES = { expired: 'expired', payment_failed: 'failed' };

function getPurchaseStatus({ status, paidCycleCount, endCause, payment }) {
  if (status === 'held') {
    return 'pending';
  }
  if (paidCycleCount > 0) {
    return 'confirmed';
  }
  if (payment.status === 'paid' || payment.status === 'refunded') {
    return 'refunded';
  }
  return UNPAID_STATUSES[endCause] ?? 'cancelled';
}

/** The fields of a `Purchase` that the subscription of a plan or an enrolment determines. */
export function toFirstCyclePurchase(subscription) {
  const { id, payment } = subscription;
  return {
    id,
    status: getPurchaseStatus(subscription),
    payMode: 'full',
    payment,
    createdAt: payment.createdAt,
    holdExpiresAt: payment.expiresAt,
  };
}
