import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { createStyles, fonts, spacing, useTheme } from '../theme';
import { Field, useFieldBoxStyle } from './Field';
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
  const boxStyle = useFieldBoxStyle({ isFocused, isInvalid: Boolean(errorMessage) });

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field label={label} hint={hint} errorMessage={errorMessage} style={style}>
      <View style={boxStyle}>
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
