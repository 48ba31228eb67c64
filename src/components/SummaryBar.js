import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { createStyles, durations, radii, shadows, spacing } from '../theme';
import { Button } from './Button';
import { Text } from './Text';

/** A dark bar with what is selected (`caption`), its `value` and the action that follows. */
export function SummaryBar({ caption, value, actionLabel, isDisabled = false, onAction }) {
  const styles = useStyles();
  return (
    <Animated.View entering={FadeInDown.duration(durations.short)} style={styles.bar}>
      <View accessible role="status" aria-live="polite" style={styles.summary}>
        <Text variant="caption" color="onStrongMuted">
          {caption}
        </Text>
        <Text variant="headline" color="onStrong">
          {value}
        </Text>
      </View>
      <Button
        label={actionLabel}
        trailingIcon={isDisabled ? undefined : 'arrow-right'}
        isDisabled={isDisabled}
        onPress={onAction}
        style={[styles.action, isDisabled && styles.disabledAction]}
      />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 10,
    paddingLeft: spacing.lg,
    borderRadius: radii.card + spacing.xs,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.strong,
    boxShadow: shadows.raised,
  },
  summary: { flex: 1 },
  action: { maxWidth: '55%', paddingHorizontal: spacing.lg },
  disabledAction: { backgroundColor: colors.strongControl },
}));
