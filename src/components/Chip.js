import { View } from 'react-native';

import { createStyles, radii, sizes, spacing, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SELECTED_COLORS = {
  accent: { background: 'accent', foreground: 'onAccent' },
  inverse: { background: 'text', foreground: 'background' },
};

/**
 * @param {object} props
 * @param {'radio' | 'checkbox' | 'button'} [props.role]
 * @param {'accent' | 'inverse'} [props.tone] The fill while selected.
 */
export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  role = 'radio',
  tone = 'accent',
  ...touchableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const foreground = isSelected ? SELECTED_COLORS[tone].foreground : 'text';
  const selectedFill = colors[SELECTED_COLORS[tone].background];

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.touchTarget}
      {...touchableProps}
    >
      <View
        style={[
          styles.chip,
          isSelected && { backgroundColor: selectedFill, borderColor: selectedFill },
        ]}
      >
        {icon && <Icon name={icon} size={17} color={foreground} />}
        <Text
          variant="bodyStrong"
          color={foreground}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={foreground} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  touchTarget: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: 260,
    justifyContent: 'center',
  },
  chip: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg - 1,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1, fontSize: 14 },
}));
