import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHoldCountdown } from '../hooks/useHoldCountdown';
import { usePendingPayments } from '../hooks/usePendingPayments';
import { createStyles, radii, sizes, spacing } from '../theme';
import { formatCountdown } from '../utils/datetime';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// With larger text, the countdown would leave no room for the venue and the time.
const TEXT_PROPS = { color: 'warning', numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

/**
 * One button per unpaid hold, which resumes its payment. Renders nothing without a hold.
 *
 * @param {object} props
 * @param {() => void} [props.onResume] Called before the payment opens.
 * @param {import('react-native').ViewStyle} [props.style] Applied to each button.
 */
export function PendingPaymentBanner({ onResume, style }) {
  const navigation = useNavigation();
  const { holds } = usePendingPayments();

  function resumePayment(hold) {
    onResume?.();
    navigation.navigate('Payment', {
      purchaseKind: hold.purchaseKind,
      purchaseId: hold.id,
      isResumed: true,
    });
  }

  return holds.map(hold => (
    <HoldButton key={hold.id} hold={hold} onPress={() => resumePayment(hold)} style={style} />
  ));
}

function HoldButton({ hold, onPress, style }) {
  const { t } = useTranslation('checkout');
  const styles = useStyles();
  const { remainingMs } = useHoldCountdown(hold);
  const title = t('pending.title', { venueName: hold.venue.name });
  const schedule = hold.formatSchedule();

  if (remainingMs === 0) {
    return null;
  }
  return (
    <Touchable aria-label={`${title}, ${schedule}`} onPress={onPress} style={[styles.hold, style]}>
      <Icon name="timer-sand" size={20} color="warning" />
      <View style={styles.texts}>
        <Text variant="captionStrong" {...TEXT_PROPS}>
          {title}
        </Text>
        <Text variant="caption" {...TEXT_PROPS}>
          {schedule}
        </Text>
      </View>
      <Text variant="subheading" {...TEXT_PROPS} style={styles.countdown}>
        {formatCountdown(remainingMs)}
      </Text>
      <Icon name="chevron-right" size={20} color="warning" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  hold: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.warning,
    backgroundColor: colors.warningSoft,
  },
  texts: { flex: 1 },
  countdown: { fontVariant: ['tabular-nums'] },
}));
