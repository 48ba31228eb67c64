import { useTranslation } from 'react-i18next';

import { useCancelEnrollmentMutation } from '../../../api';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Notice } from '../../../components/Notice';
import { useExpectedRefund } from '../../../hooks/useExpectedRefund';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { formatClassName, formatClassTime } from '../../../utils/classes';
import { formatLastPaidDate } from '../../../utils/enrollments';
import { formatAmount } from '../../../utils/money';

function getConsequence({ kind, subscription }, refundCents, t) {
  if (kind === 'trial') {
    return { message: t('cancellation.trial.consequence') };
  }
  if (refundCents > 0) {
    return {
      tone: 'success',
      icon: 'cash-refund',
      message: t('cancellation.paid.refund', { amount: formatAmount(refundCents) }),
    };
  }
  if (subscription.graceEndsAt) {
    return { tone: 'warning', message: t('cancellation.paid.now') };
  }
  return {
    tone: 'warning',
    message: t('cancellation.paid.fromNextMonth', { date: formatLastPaidDate(subscription) }),
  };
}

export function CancelEnrollmentSheet({ enrollment, onClose }) {
  const { t } = useTranslation('classes');
  const isOffline = useIsOffline();
  const { id, kind, classGroup } = enrollment;
  const [cancelEnrollment, { isLoading, error }] = useCancelEnrollmentMutation();
  const { refundCents, confirm } = useExpectedRefund(
    enrollment.cancellationRefundCents,
    cancellationInput => cancelEnrollment({ id, cancellationInput }),
    onClose,
  );

  return (
    <ConfirmSheet
      title={t(`cancellation.${kind}.title`)}
      message={`${formatClassName(classGroup)} · ${formatClassTime(classGroup)}`}
      confirmLabel={t(`cancellation.${kind}.action`)}
      cancelLabel={t('cancellation.keep')}
      isBusy={isLoading}
      isDisabled={isOffline}
      error={error}
      onConfirm={confirm}
      onClose={onClose}
    >
      <Notice {...getConsequence(enrollment, refundCents, t)} />
      {isOffline && !error && <Notice icon="wifi-off" message={t('errors:offline')} />}
    </ConfirmSheet>
  );
}
