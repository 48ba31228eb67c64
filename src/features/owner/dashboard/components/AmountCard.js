import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../../components/Card';
import { Text } from '../../../../components/Text';
import { spacing } from '../../../../theme';
import { ToneIcon } from '../../components/ToneIcon';

/** A player's amount, with `details` on a line each. It opens the booking of `bookingId`, if any. */
export function AmountCard({ icon, tone, playerName, amount, details, bookingId }) {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const openBooking = () => navigation.navigate('OwnerBookingDetail', { bookingId });
  return (
    <Card accessible onPress={bookingId ? openBooking : undefined} style={styles.card}>
      <ToneIcon icon={icon} tone={tone} />
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {playerName || t('deletedAccount')}
          </Text>
          <Text variant="bodyStrong" color={tone}>
            {amount}
          </Text>
        </View>
        <Text variant="caption" color="textMuted">
          {details.join('\n')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
