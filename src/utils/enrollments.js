import { i18n } from '../i18n';
import { formatInlineDate, parseVenueTime } from './datetime';

/** @typedef {import('../api/generated/schema').components['schemas']['Enrollment']} Enrollment */

const STATE_TONES = {
  held: 'warning',
  due: 'warning',
  active: 'success',
  cancelling: 'neutral',
  cancelled: 'neutral',
  trial: 'info',
  used: 'neutral',
};

/**
 * Refines the status: an active enrolment is `trial`, or `due` while its renewal awaits payment.
 *
 * @param {Enrollment} enrollment
 * @returns {keyof typeof STATE_TONES}
 */
export function getEnrollmentState({ kind, status, subscription }) {
  if (status !== 'active') {
    return status;
  }
  if (kind === 'trial') {
    return 'trial';
  }
  return subscription?.graceEndsAt ? 'due' : 'active';
}

export function getEnrollmentBadge(enrollment) {
  const state = getEnrollmentState(enrollment);
  return { tone: STATE_TONES[state], label: i18n.t(`classes:states.${state}`) };
}

/** The `Payment` route parameters that resume the payment of a held seat. */
export function getResumePaymentParams(enrollment) {
  return { purchaseKind: 'enrollment', purchaseId: enrollment.id, isResumed: true };
}

/** `paidUntil` is a midnight, so the last paid date is the day before it. */
export function formatLastPaidDate({ paidUntil }) {
  return formatInlineDate(parseVenueTime(paidUntil).subtract(1, 'day').format());
}
