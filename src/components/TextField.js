import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { createStyles, fonts, radii, sizes, spacing, useTheme } from '../theme';
import { Field } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';

export function TextField({
  label,
  hint,
  errorMessage,
  icon,
  prefix,
  onBlur,
  style,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field label={label} hint={hint} errorMessage={errorMessage} style={style}>
      <View style={[styles.box, isFocused && styles.focused, errorMessage && styles.invalid]}>
        {icon && <Icon name={icon} size={20} color="textMuted" />}
        {prefix && <Text color="textMuted">{prefix}</Text>}
        <TextInput
          aria-label={label}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textMuted}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
      </View>
    </Field>
  );
}

/**
 * A `TextField` bound to a react-hook-form field whose error messages are translation keys.
 * `formatText` applies a mask to each edit.
 */
export function FormTextField({ control, name, formatText = text => text, ...fieldProps }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={text => field.onChange(formatText(text))}
      onBlur={field.onBlur}
      errorMessage={fieldState.error && t(fieldState.error.message)}
      {...fieldProps}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.tile,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fonts.medium,
    fontSize: 17,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
}));
