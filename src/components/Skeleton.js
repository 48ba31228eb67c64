import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createStyles, radii, spacing } from '../theme';

const PULSE_DURATION_MS = 800;

/** Pulses its `Skeleton` children together and reads as one loading indicator. */
export function SkeletonGroup({ style, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={[styles.group, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function Skeleton({ width, height = 16, radius = radii.tile, style }) {
  const styles = useStyles();
  return <View style={[styles.block, { width, height, borderRadius: radius }, style]} />;
}

/** The skeleton of a column of cards with the given `heights`. */
export function CardSkeletons({ heights }) {
  return (
    <SkeletonGroup>
      {heights.map((height, index) => (
        <Skeleton key={index} height={height} radius={radii.card} />
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { gap: spacing.md },
  block: { backgroundColor: colors.surfaceMuted },
}));
