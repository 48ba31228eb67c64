import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { createStyles, radii, shadows, spacing } from '../../../theme';
import { SPORT_ICONS } from '../../../utils/sports';

export function PricePin({ sport, price, isSelected }) {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <View style={styles.touchTarget}>
      <View style={[styles.pin, isSelected && styles.selected]}>
        <Icon name={SPORT_ICONS[sport]} size={15} color={color} />
        <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.3}>
          {price}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // A marker is clipped to its bounds, so the padding also leaves room for the shadow.
  touchTarget: { padding: spacing.sm },
  pin: {
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  selected: { minHeight: 34, borderColor: colors.onAccent, backgroundColor: colors.accent },
}));
