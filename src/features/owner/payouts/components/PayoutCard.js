import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../../../components/Badge';
import { Card } from '../../../../components/Card';
import { ListRow } from '../../../../components/ListRow';
import { formatDate } from '../../../../utils/datetime';
import { formatAmount } from '../../../../utils/money';

const BADGES = {
  pending: { tone: 'warning', icon: 'clock-outline' },
  paid: { tone: 'success', icon: 'check' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
};

export function PayoutCard({ payout }) {
  const { t } = useTranslation('ownerPayouts');
  const { status, amountCents, feeCents, arrivesAt } = payout;
  const details = [
    t(`payouts.${status}.date`, { date: formatDate(arrivesAt, t('payouts.dateFormat')) }),
    feeCents > 0 && t('payouts.fee', { amount: formatAmount(feeCents) }),
  ];
  return (
    <Card accessible style={styles.card}>
      <ListRow
        title={formatAmount(amountCents)}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={<Badge label={t(`payouts.${status}.label`)} {...BADGES[status]} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
