import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { createStyles, radii, sizes, spacing } from '../theme';
import { Text } from './Text';

/** Returns the style of the box around a form control's value. */
export function useFieldBoxStyle({ isInvalid, isFocused }) {
  const styles = useStyles();
  return [styles.box, isFocused && styles.focused, isInvalid && styles.invalid];
}

/** The label above a form control, and its hint or error below. */
export function Field({ label, hint, errorMessage, style, children }) {
  const styles = useStyles();
  useAnnouncement(errorMessage);
  return (
    <View style={[styles.field, style]}>
      <Text variant="captionStrong" color="textMuted">
        {label}
      </Text>
      {children}
      {errorMessage ? (
        <Text role="alert" variant="captionStrong" color="danger">
          {errorMessage}
        </Text>
      ) : null}
      {hint ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: spacing.xs + 2 },
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.danger },
}));
