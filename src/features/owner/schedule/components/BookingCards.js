import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../../components/Badge';
import { Card } from '../../../../components/Card';
import { DetailRow } from '../../../../components/DetailRow';
import { Divider } from '../../../../components/Divider';
import { Text } from '../../../../components/Text';
import { VenueSummary } from '../../../../components/VenueSummaryCard';
import { spacing } from '../../../../theme';
import { formatDateAndTimeRange, formatShortDate, formatTime } from '../../../../utils/datetime';
import { formatAmount } from '../../../../utils/money';

const STATUS_BADGES = {
  held: { tone: 'warning', icon: 'timer-sand' },
  confirmed: { tone: 'success', icon: 'check' },
  completed: { tone: 'neutral', icon: 'flag-checkered' },
  cancelled: { tone: 'danger', icon: 'close' },
  expired: { tone: 'neutral', icon: 'timer-off-outline' },
};

export function GameCard({ booking }) {
  const { t } = useTranslation('ownerSchedule');
  const { venue, court, start, end, code, status } = booking;
  return (
    <Card style={styles.card}>
      <VenueSummary
        venue={venue}
        subtitle={court.name}
        schedule={formatDateAndTimeRange(start, end)}
        photoSize={60}
      />
      <Divider />
      <View style={styles.row}>
        <View accessible accessibilityLabel={`${t('booking.code')}: ${[...code].join(' ')}`}>
          <Text variant="overline" color="textMuted">
            {t('booking.code')}
          </Text>
          <Text variant="headline" style={styles.code}>
            {code}
          </Text>
        </View>
        <Badge label={t(`booking.statuses.${status}`)} {...STATUS_BADGES[status]} />
      </View>
    </Card>
  );
}

export function AmountsCard({ booking }) {
  const { t } = useTranslation('ownerSchedule');
  const { status, balanceCents, paidOnSiteCents, paidOnSiteAt, refundCents } = booking;
  const isUnplayed = status === 'cancelled' || status === 'expired';
  const balanceColor = balanceCents > 0 ? 'warning' : 'success';
  return (
    <Card style={styles.card}>
      <DetailRow label={t('booking.total')} value={formatAmount(booking.totalCents)} />
      <DetailRow
        label={t('booking.paidInApp', { method: t(`checkout:methodNames.${booking.method}`) })}
        value={formatAmount(booking.paidCents)}
      />
      {paidOnSiteAt && (
        <DetailRow
          label={t('booking.paidOnSiteAt', {
            date: formatShortDate(paidOnSiteAt),
            time: formatTime(paidOnSiteAt),
          })}
          value={formatAmount(paidOnSiteCents)}
        />
      )}
      <Divider />
      {isUnplayed ? (
        <DetailRow label={t('booking.refund')} value={formatAmount(refundCents)} />
      ) : (
        <DetailRow
          label={t('booking.balance')}
          value={formatAmount(balanceCents)}
          labelColor={balanceColor}
          valueColor={balanceColor}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  code: { letterSpacing: 3 },
});
