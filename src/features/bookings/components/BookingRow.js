import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { createStyles, radii, spacing } from '../../../theme';
import { formatDate } from '../../../utils/datetime';
import { formatBookingLabel, formatCourtAndTime, getBookingBadge } from '../bookingTexts';

/** The date tile has no month, so a heading names it unless `previousBooking` shares it. */
export function BookingRow({ booking, previousBooking, serverTimeMs }) {
  const { t } = useTranslation('bookings');
  const styles = useStyles();
  const navigation = useNavigation();
  const badge = getBookingBadge(booking, serverTimeMs);
  const formatMonth = ({ start }) => formatDate(start, t('monthFormat'));
  const isNewMonth = !previousBooking || formatMonth(previousBooking) !== formatMonth(booking);

  return (
    <View style={styles.item}>
      {isNewMonth && (
        <Text role="heading" variant="overline" color="textMuted">
          {formatMonth(booking)}
        </Text>
      )}
      <Card
        aria-label={`${formatBookingLabel(booking)}, ${badge.label}`}
        onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
        style={styles.card}
      >
        <View style={styles.dateTile}>
          <Text variant="label" color="textMuted">
            {formatDate(booking.start, 'ddd')}
          </Text>
          <Text variant="headline">{formatDate(booking.start, 'D')}</Text>
        </View>
        <View style={styles.texts}>
          <Text variant="subheading" numberOfLines={2}>
            {booking.venue.name}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatCourtAndTime(booking)}
          </Text>
          <Badge {...badge} style={styles.badge} />
        </View>
        <Icon name="chevron-right" color="textMuted" />
      </Card>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  item: { gap: spacing.sm },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  dateTile: {
    minWidth: 56,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
  texts: { flex: 1 },
  badge: { alignSelf: 'flex-start', marginTop: spacing.xs },
}));
