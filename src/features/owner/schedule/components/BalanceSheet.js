import { useTranslation } from 'react-i18next';

import { useMarkBalancePaidMutation } from '../../../../api';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { useShowToast } from '../../../../components/Toast';
import { useIsOffline } from '../../../../hooks/useIsOffline';
import { formatAmount } from '../../../../utils/money';

/** Asks before recording the balance of `booking` as paid, which cannot be undone. */
export function BalanceSheet({ booking, onClose }) {
  const { t } = useTranslation('ownerSchedule');
  const showToast = useShowToast();
  const isOffline = useIsOffline();
  const [markBalancePaid, request] = useMarkBalancePaidMutation();

  async function confirmPayment() {
    const { error } = await markBalancePaid({ id: booking.id });
    if (!error) {
      showToast({ message: t('balance.saved') });
      onClose();
    }
  }

  return (
    <ConfirmSheet
      title={t('balance.title', { amount: formatAmount(booking.totalCents - booking.paidCents) })}
      message={t('balance.message')}
      confirmLabel={t('balance.confirm')}
      confirmVariant="primary"
      cancelLabel={t('balance.dismiss')}
      isBusy={request.isLoading}
      isDisabled={isOffline}
      error={request.error}
      onConfirm={confirmPayment}
      onClose={onClose}
    />
  );
}
