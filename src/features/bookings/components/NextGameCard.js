import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Photo } from '../../../components/Photo';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useOpenDirections } from '../../../hooks/useOpenDirections';
import { spacing } from '../../../theme';
import {
  formatBookingLabel,
  formatCourtAndTime,
  formatTimeUntilStart,
  getBookingBadge,
} from '../bookingTexts';

export function NextGameCard({ booking, serverTimeMs }) {
  const { t } = useTranslation('bookings');
  const navigation = useNavigation();
  const { id: bookingId, venue, code } = booking;
  const openDirections = useOpenDirections(venue);

  return (
    <Card isFlush>
      <Touchable
        aria-label={`${formatBookingLabel(booking)}, ${t('checkout:ticket.code')} ${code}`}
        onPress={() => navigation.navigate('BookingDetail', { bookingId })}
      >
        <Photo url={venue.photoUrl} style={styles.photo}>
          <Badge
            tone="accent"
            label={formatTimeUntilStart(booking, serverTimeMs)}
            style={styles.startBadge}
          />
        </Photo>
        <View style={styles.summary}>
          <View style={styles.texts}>
            <Text variant="subheading" numberOfLines={2}>
              {venue.name}
            </Text>
            <Text variant="caption" color="textMuted">
              {formatCourtAndTime(booking)}
            </Text>
          </View>
          <Text variant="subheading" maxFontSizeMultiplier={1.3} style={styles.code}>
            {code}
          </Text>
        </View>
      </Touchable>
      <View style={styles.actions}>
        <View style={styles.status}>
          <Badge {...getBookingBadge(booking, serverTimeMs)} />
        </View>
        <IconButton
          icon="navigation-variant-outline"
          label={t('actions.directions')}
          onPress={openDirections}
        />
        <IconButton
          icon="share-variant-outline"
          label={t('actions.invite')}
          onPress={() => navigation.navigate('Invitation', { bookingId })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { height: 140 },
  startBadge: { position: 'absolute', top: spacing.md, left: spacing.md },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingTop: spacing.md,
  },
  texts: { flex: 1 },
  code: { letterSpacing: 2 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 14,
    paddingTop: spacing.sm,
  },
  status: { flex: 1, alignItems: 'flex-start' },
});
