import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createStyles, durations, radii, sizes, spacing } from '../theme';

const SPRING = { duration: durations.long, dampingRatio: 0.7 };

function Tab({ title, icon, isSelected, onPress }) {
  const styles = useStyles();
  const pillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: withSpring(isSelected ? 1 : 0.5, SPRING) }],
    opacity: isSelected ? 1 : 0,
  }));

  return (
    <Touchable
      role="tab"
      aria-label={title}
      aria-selected={isSelected}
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
        maxFontSizeMultiplier={1.2}
      >
        {title}
      </Text>
    </Touchable>
  );
}

/** Draws the tabs of a bottom tab navigator from each screen's `title` and `icon` options. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom - 8, 6) }]}>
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
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center', gap: 3 },
  iconArea: { width: 56, height: 30, alignItems: 'center', justifyContent: 'center' },
  pill: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
