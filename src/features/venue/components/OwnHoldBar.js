import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles, radii, shadows, sizes, spacing } from '../../../theme';
import { formatDateAndTimeRange, formatTime } from '../../../utils/datetime';

/** The player's unpaid `hold`, which opens its payment. */
export const OwnHoldBar = memo(function OwnHoldBarView({ hold }) {
  const { t } = useTranslation('venue');
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('Payment', { purchaseKind: 'booking', purchaseId: hold.id })
      }
      style={styles.bar}
    >
      <Icon name="timer-sand" size={20} color="accentText" />
      <View style={styles.texts}>
        <Text variant="captionStrong" color="accentText">
          {t('ownHold.title', { time: formatTime(hold.holdExpiresAt) })}
        </Text>
        <Text variant="caption" color="accentText">
          {hold.court.name} · {formatDateAndTimeRange(hold.start, hold.end)}
        </Text>
      </View>
      <Text variant="bodyStrong" color="accentText" style={styles.action}>
        {t('ownHold.resume')}
      </Text>
    </Touchable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.accentSoft,
    boxShadow: shadows.floating,
  },
  texts: { flex: 1 },
  action: { textDecorationLine: 'underline' },
}));
