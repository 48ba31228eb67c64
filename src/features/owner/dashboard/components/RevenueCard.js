import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DetailRow } from '../../../../components/DetailRow';
import { Text } from '../../../../components/Text';
import { createStyles, radii, spacing } from '../../../../theme';
import { parseVenueTime } from '../../../../utils/datetime';
import { formatPrice } from '../../../../utils/money';
import { RevenueChart } from './RevenueChart';

export function RevenueCard({ dashboard }) {
  const { t } = useTranslation('ownerDashboard');
  const styles = useStyles();
  const { date, days, revenueCents, onSiteCents } = dashboard;
  const upcomingCents = days
    .filter(day => day.date > date)
    .reduce((totalCents, day) => totalCents + day.revenueCents, 0);
  const details = [
    { name: 'toDate', cents: revenueCents - upcomingCents, isShown: upcomingCents > 0 },
    { name: 'upcoming', cents: upcomingCents, isShown: upcomingCents > 0 },
    { name: 'onSite', cents: onSiteCents, isShown: onSiteCents > 0 },
  ].filter(detail => detail.isShown);

  return (
    <View style={styles.card}>
      <View accessible>
        <Text variant="caption" color="onStrongMuted">
          {t('revenue.title', { month: parseVenueTime(date).format('MMMM') })}
        </Text>
        <Text
          variant="display"
          color="onStrong"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
        >
          {formatPrice(revenueCents)}
        </Text>
      </View>
      <RevenueChart key={date} days={days} today={date} />
      {details.length > 0 && (
        <View style={styles.details}>
          {details.map(({ name, cents }) => (
            <DetailRow
              key={name}
              label={t(`revenue.${name}`)}
              value={formatPrice(cents)}
              labelColor="onStrongMuted"
              valueColor="onStrong"
            />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg + 2,
    borderRadius: radii.card + 4,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.strong,
  },
  details: {
    gap: spacing.xs,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.strongControl,
  },
}));
