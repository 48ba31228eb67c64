import { ActivityIndicator } from 'react-native';

import { createStyles, radii, shadows, sizes, useTheme } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A round button. `isFloating` lifts it above a map or a photo; `children` overlay the icon. */
export function IconButton({
  icon,
  label,
  isFloating = false,
  isBusy = false,
  isDisabled = false,
  style,
  children,
  ...touchableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      style={[styles.button, isFloating && styles.floating, style]}
      {...touchableProps}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.text} />
      ) : (
        <Icon name={icon} color={isDisabled ? 'textMuted' : 'text'} />
      )}
      {children}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  floating: { backgroundColor: colors.surface, boxShadow: shadows.floating },
}));
