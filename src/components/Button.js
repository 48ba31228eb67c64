import { ActivityIndicator, StyleSheet } from 'react-native';

import { radii, sizes, spacing, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// With larger text, one word would not fit a button that shares its row.
const MAX_FONT_SCALE = 1.5;

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surfaceMuted', foreground: 'text' },
  danger: { background: 'dangerSoft', foreground: 'danger' },
  white: { background: 'onStrong', foreground: 'onAccent' },
  quiet: { background: 'transparent', foreground: 'textMuted', isTextOnly: true },
  link: { background: 'transparent', foreground: 'accentText', isTextOnly: true },
};

/**
 * @param {object} props
 * @param {string} props.label
 * @param {keyof typeof VARIANTS} [props.variant]
 * @param {boolean} [props.isBusy] Shows a spinner and ignores presses.
 * @param {boolean} [props.isCompact] Uses the minimum touch target as its height.
 */
export function Button({
  label,
  variant = 'primary',
  icon,
  trailingIcon,
  isBusy = false,
  isDisabled = false,
  isCompact = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const appearance = VARIANTS[variant];
  const foreground = isDisabled ? 'textMuted' : appearance.foreground;
  const background = isDisabled && !appearance.isTextOnly ? 'surfaceMuted' : appearance.background;
  const isSmall = isCompact || appearance.isTextOnly;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      style={[
        styles.button,
        isSmall && styles.small,
        appearance.isTextOnly && styles.textOnly,
        { backgroundColor: colors[background] },
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={foreground} />}
      <Text
        variant={isSmall ? 'bodyStrong' : 'subheading'}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={20} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg, borderRadius: radii.tile },
  textOnly: { minWidth: sizes.touchTarget, paddingHorizontal: 0, gap: spacing.xs },
  label: { flexShrink: 1 },
});
