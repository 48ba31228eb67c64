import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { FocusedStatusBar } from '../../../components/FocusedStatusBar';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { createStyles, durations, radii, spacing } from '../../../theme';
import { useIsShortWindow } from '../hooks/useIsShortWindow';

const TICKET_OVERLAP = 112;
const BACKDROP_HEIGHT = 200;

/** The `Screen` header that extends `ConfirmationHero` under the status bar and the overscroll. */
export function ConfirmationBackdrop() {
  const styles = useStyles();
  return (
    <View style={styles.backdrop}>
      <FocusedStatusBar barStyle="dark-content" />
    </View>
  );
}

/** The yellow top of a confirmation screen. `children` overlap its lower edge. */
export function ConfirmationHero({ title, message, children }) {
  const styles = useStyles();
  const isCompact = useIsShortWindow();
  useAnnouncement(`${title} ${message}`);

  return (
    <View>
      <View style={styles.hero}>
        <View style={[styles.heading, isCompact && styles.compactHeading]}>
          <CheckMark size={isCompact ? 34 : 68} />
          <Text
            role="heading"
            variant="title"
            color="onAccent"
            align="center"
            maxFontSizeMultiplier={1.4}
            style={styles.title}
          >
            {title}
          </Text>
        </View>
        <Text color="onAccent" align="center">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

function CheckMark({ size }) {
  const styles = useStyles();
  const scale = useSharedValue(0);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withTiming(1, { duration: durations.long, easing: Easing.out(Easing.back(2)) }));
  }, [scale]);

  return (
    <Animated.View style={[styles.checkMark, { width: size, height: size }, scaleStyle]}>
      <Icon name="check-bold" size={size / 2 + 2} color="accent" />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: BACKDROP_HEIGHT,
    backgroundColor: colors.accent,
  },
  hero: {
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: -spacing.gutter,
    marginBottom: -TICKET_OVERLAP,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: TICKET_OVERLAP + spacing.lg,
    backgroundColor: colors.accent,
  },
  heading: { maxWidth: '100%', alignItems: 'center', gap: spacing.md },
  compactHeading: { flexDirection: 'row', gap: spacing.sm },
  title: { flexShrink: 1 },
  checkMark: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.onAccent,
  },
}));
