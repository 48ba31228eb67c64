import { useWindowDimensions, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { createStyles, durations, radii, shadows, spacing, ThemeProvider } from '../theme';
import { Button } from './Button';
import { Text } from './Text';

/** On a narrower screen the arrow would make a date and time range wrap. */
const ARROW_MIN_SCREEN_WIDTH = 360;
/** The bar covers the content, so it must stay low. */
const MAX_FONT_SCALE = 1.4;

/** A dark bar with what is selected (`caption`), its `value` and the action that follows. */
export function SummaryBar({ caption, value, actionLabel, isDisabled = false, onAction }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const hasArrow = width / fontScale >= ARROW_MIN_SCREEN_WIDTH && !isDisabled;
  return (
    <Animated.View entering={FadeInDown.duration(durations.short)} style={styles.bar}>
      <View accessible role="status" aria-live="polite" style={styles.summary}>
        <Text variant="caption" color="onStrongMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {caption}
        </Text>
        <Text variant="headline" color="onStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {value}
        </Text>
      </View>
      {/* The bar is dark in both themes. */}
      <ThemeProvider preference="dark">
        <Button
          label={actionLabel}
          trailingIcon={hasArrow ? 'arrow-right' : undefined}
          isDisabled={isDisabled}
          onPress={onAction}
          style={[styles.action, isDisabled && styles.disabledAction]}
        />
      </ThemeProvider>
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
