import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { formatInlineDate, formatTime } from '../../../utils/datetime';
import { formatLastPaidDate, getEnrollmentState } from '../../../utils/enrollments';
import { formatAmount } from '../../../utils/money';

const EXPLAINED_END_CAUSES = ['player', 'owner', 'unpaid', 'converted'];

function getStateNotice(enrollment, t) {
  const { classGroup, kind, subscription, trialEndCause } = enrollment;
  const endCause = trialEndCause ?? subscription?.endCause;

  switch (getEnrollmentState(enrollment)) {
    case 'held':
      return {
        tone: 'warning',
        icon: 'timer-sand',
        message: t('notices.held', { time: formatTime(subscription.payment.expiresAt) }),
      };
    case 'due':
      return {
        tone: 'warning',
        icon: 'alert-outline',
        message: t('notices.due', {
          date: formatInlineDate(subscription.graceEndsAt),
          time: formatTime(subscription.graceEndsAt),
        }),
      };
    case 'cancelling':
      return { message: t('notices.cancelling', { date: formatLastPaidDate(subscription) }) };
    case 'cancelled':
      if (kind === 'trial' && classGroup.isEnded) {
        return { message: t('errors:class_ended') };
      }
      return {
        message: t(
          EXPLAINED_END_CAUSES.includes(endCause)
            ? `notices.${kind}.${endCause}`
            : 'notices.neverPaid',
        ),
      };
    default:
      return null;
  }
}

/** What the player must do or know about an enrolment, and the status of its refund. */
export function EnrollmentNotices({ enrollment }) {
  const { t } = useTranslation('classes');
  const { refundedCents, isRefundPending } = enrollment;
  const stateNotice = getStateNotice(enrollment, t);
  const refundKey = isRefundPending ? 'checkout:outcomes.refund' : 'notices.refunded';

  return (
    <>
      {stateNotice && <Notice {...stateNotice} />}
      {refundedCents > 0 && (
        <Notice
          tone="success"
          icon="cash-refund"
          message={t(refundKey, { amount: formatAmount(refundedCents) })}
        />
      )}
    </>
  );
}
