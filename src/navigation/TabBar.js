import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { useToastInset } from '../components/Toast';
import { Touchable } from '../components/Touchable';
import { createStyles, durations, getBottomPadding, radii, sizes, spacing } from '../theme';

const SPRING = { duration: durations.long, dampingRatio: 0.7 };
// In a narrower window, enlarged labels would touch each other.
const MIN_SCALING_WIDTH = 360;

function Tab({ title, icon, isSelected, onPress }) {
  const styles = useStyles();
  const maxFontScale = useWindowDimensions().width < MIN_SCALING_WIDTH ? 1 : 1.2;
  const pillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: withSpring(isSelected ? 1 : 0.5, SPRING) }],
    opacity: isSelected ? 1 : 0,
  }));

  return (
    <Touchable
      role="tab"
      aria-label={title}
      aria-selected={isSelected}
      // The label barely scales, so iOS enlarges it on a long press.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={styles.iconArea}>
        <Animated.View style={[styles.pill, pillStyle]} />
        <View>
          <Icon name={icon} color={isSelected ? 'onAccent' : 'textMuted'} />
        </View>
      </View>
      <Text
        variant="label"
        color={isSelected ? 'text' : 'textMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale}
      >
        {title}
      </Text>
    </Touchable>
  );
}

/** Draws the tabs of a bottom tab navigator from each screen's `title` and `icon` options. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  const [height, setHeight] = useState(0);
  useToastInset(height);

  return (
    <View
      role="tablist"
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: getBottomPadding(insets.bottom) - spacing.sm }]}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          title={descriptors[route.key].options.title}
          icon={descriptors[route.key].options.icon}
          isSelected={state.index === index}
          onPress={() => navigation.navigate(route.name, route.params)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  // A label wider than its pill widens its tab, so that five tabs fit in 320 points.
  tab: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, alignItems: 'center', gap: 3 },
  iconArea: { width: 52, height: 30, alignItems: 'center', justifyContent: 'center' },
  pill: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
