import { createStyles, radii, shadows, sizes } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A round button. `isFloating` lifts it above a map or a photo; `children` overlay the icon. */
export function IconButton({
  icon,
  label,
  isFloating = false,
  style,
  children,
  ...touchableProps
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isFloating && styles.floating, style]}
      {...touchableProps}
    >
      <Icon name={icon} color={touchableProps.isDisabled ? 'textMuted' : 'text'} />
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
