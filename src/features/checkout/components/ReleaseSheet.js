import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components/ConfirmSheet';

/** Asks before giving up the hold, then releases it. */
export function ReleaseSheet({ flow, purchaseId, onReleased, onClose }) {
  const { t } = useTranslation('checkout');
  const [releaseHold, { isLoading, error }] = flow.useReleaseMutation();

  async function handleConfirm() {
    const { data: record } = await releaseHold({ id: purchaseId });
    if (!record) {
      return;
    }
    onClose();
    // A payment that arrived first stands, and the Payment screen shows its outcome.
    if (flow.toPurchase(record).status === 'cancelled') {
      onReleased();
    }
  }

  return (
    <ConfirmSheet
      title={t(`purchases.${flow.kind}.releaseTitle`)}
      message={t(`purchases.${flow.kind}.releaseMessage`)}
      confirmLabel={t(`purchases.${flow.kind}.releaseConfirm`)}
      cancelLabel={t('payment.keepPaying')}
      isBusy={isLoading}
      error={error}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
