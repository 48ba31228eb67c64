import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { createStyles, radii, spacing } from '../../../theme';
import { formatCountdown } from '../../../utils/datetime';

const URGENCY_THRESHOLD_MS = 60000;
// Above the card page, the countdown does not scroll.
const MAX_FONT_SCALE = 1.4;

export function HoldCountdown({ label, remainingMs, remainingRatio }) {
  const styles = useStyles();
  const isUrgent = remainingMs <= URGENCY_THRESHOLD_MS;

  return (
    <Card accessible role="timer" style={styles.card}>
      <View style={styles.row}>
        <Icon name="timer-sand" size={20} color={isUrgent ? 'danger' : 'warning'} />
        <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.label}>
          {label}
        </Text>
        <Text
          variant="headline"
          color={isUrgent ? 'danger' : 'text'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.time}
        >
          {formatCountdown(remainingMs)}
        </Text>
      </View>
      <View style={styles.track}>
        <View
          style={[styles.bar, isUrgent && styles.urgentBar, { width: `${remainingRatio * 100}%` }]}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.sm, paddingHorizontal: 14, paddingTop: spacing.md, paddingBottom: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
  track: { borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  bar: { height: 6, borderRadius: radii.pill, backgroundColor: colors.accent },
  urgentBar: { backgroundColor: colors.danger },
}));
