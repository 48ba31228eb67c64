import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { VenueSummaryCard } from '../../../components/VenueSummaryCard';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { formatAmount } from '../../../utils/money';

const STATUS_ICONS = {
  expired: 'timer-sand-complete',
  failed: 'alert-outline',
  refunded: 'cash-refund',
  cancelled: 'close',
};

/**
 * The Payment screen once the purchase has ended without a confirmation.
 *
 * @param {object} props
 * @param {import('../purchases').PurchaseFlow} props.flow
 * @param {import('../purchases').Purchase} props.purchase
 * @param {keyof typeof STATUS_ICONS} props.status
 */
export function PaymentOutcome({ flow, purchase, status, onReturn }) {
  const { t } = useTranslation('checkout');
  const title = t(`outcomes.${status}`);
  useAnnouncement(title);

  return (
    <Screen
      header={<ScreenHeader title={t('checkout.title')} onBack={onReturn} />}
      offlineMessage={t('payment.offline')}
      footer={<Button label={t(`purchases.${flow.kind}.returnToSelection`)} onPress={onReturn} />}
    >
      <EmptyState
        icon={STATUS_ICONS[status]}
        title={title}
        message={t(`purchases.${flow.kind}.${status}`)}
      />
      {status === 'expired' && <Notice message={t('outcomes.latePayment')} />}
      {purchase.refundCents > 0 && (
        <Notice
          tone="success"
          icon="cash-refund"
          message={t('outcomes.refund', { amount: formatAmount(purchase.refundCents) })}
        />
      )}
      <VenueSummaryCard {...purchase.summary} />
    </Screen>
  );
}
