import { useTranslation } from 'react-i18next';

import { useEndClassMutation } from '../../../../api';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { Notice } from '../../../../components/Notice';
import { useExpectedRefund } from '../../../../hooks/useExpectedRefund';
import { formatAmount } from '../../../../utils/money';

export function EndClassSheet({ roster: { classGroup, endRefundCents }, onClose }) {
  const { t } = useTranslation('ownerClasses');
  const [endClass, { isLoading, error }] = useEndClassMutation();
  const { refundCents, confirm } = useExpectedRefund(
    endRefundCents,
    cancellationInput => endClass({ id: classGroup.id, cancellationInput }),
    onClose,
  );

  return (
    <ConfirmSheet
      title={t('end.title')}
      message={t('end.message')}
      confirmLabel={t('end.action')}
      cancelLabel={t('end.keep')}
      isBusy={isLoading}
      error={error}
      onConfirm={confirm}
      onClose={onClose}
    >
      {classGroup.enrolledCount > 0 && (
        <Notice
          icon="bell-outline"
          message={t('end.players', { count: classGroup.enrolledCount })}
        />
      )}
      {refundCents > 0 && (
        <Notice
          tone="warning"
          icon="cash-refund"
          message={t('end.refund', { amount: formatAmount(refundCents) })}
        />
      )}
    </ConfirmSheet>
  );
}
