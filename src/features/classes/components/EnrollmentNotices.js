import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { formatInlineDate, formatTime } from '../../../utils/datetime';
import { formatLastPaidDate, getEnrollmentState } from '../../../utils/enrollments';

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

/** What the player must do or know about an enrolment, including a pending refund. */
export function EnrollmentNotices({ enrollment }) {
  const { t } = useTranslation('classes');
  const stateNotice = getStateNotice(enrollment, t);

  return (
    <>
      {stateNotice && <Notice {...stateNotice} />}
      {enrollment.isRefundPending && (
        <Notice tone="success" icon="cash-refund" message={t('notices.refundPending')} />
      )}
    </>
  );
}
