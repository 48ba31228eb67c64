import { View } from 'react-native';

import { createStyles, radii, spacing } from '../../../theme';

/** A bar filled up to `ratio`, from 0 to 1. */
export function ProgressBar({ ratio, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${100 * ratio}%` }]} />
    </View>
  );
}

/** One bar a step, of which the first `filledCount` are full. */
export function StepBars({ stepCount, filledCount }) {
  const styles = useStyles();
  return (
    <View style={styles.steps}>
      {Array.from({ length: stepCount }, (_, index) => (
        <ProgressBar key={index} ratio={index < filledCount ? 1 : 0} style={styles.step} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: radii.pill, backgroundColor: colors.accent },
  steps: { flexDirection: 'row', gap: spacing.xs, marginVertical: spacing.xs },
  step: { flex: 1 },
}));
