import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../../components/Badge';
import { Card } from '../../../../components/Card';
import { Text } from '../../../../components/Text';
import { spacing } from '../../../../theme';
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
      <View style={styles.heading}>
        <Text variant="subheading">{formatAmount(amountCents)}</Text>
        <Badge label={t(`payouts.${status}.label`)} {...BADGES[status]} />
      </View>
      <Text variant="caption" color="textMuted">
        {details.filter(Boolean).join(' · ')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  // At large text sizes the badge wraps, which keeps the amount whole.
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
