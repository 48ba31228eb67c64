import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Field } from '../../../components/Field';
import { Text } from '../../../components/Text';
import { createStyles, radii, spacing, useTheme } from '../../../theme';
import { extractDigits } from '../../../utils/identifiers';

export const CODE_LENGTH = 6;

/** Draws one box per digit under a single invisible input, so that paste and autofill work. */
export function CodeInput({ label, value, errorMessage, onChange, ...inputProps }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;

  return (
    <Field label={label} errorMessage={errorMessage}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                errorMessage && value === '' && styles.invalid,
                index === activeIndex && styles.active,
              ]}
            >
              <Text variant="title" maxFontSizeMultiplier={1.4}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        {/* `maxLength` would cut a pasted "123 456" before its space is removed. */}
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={text => onChange(extractDigits(text).slice(0, CODE_LENGTH))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          selectionColor={colors.transparent}
          style={[StyleSheet.absoluteFill, styles.input]}
          {...inputProps}
        />
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  invalid: { borderColor: colors.danger },
  active: { borderColor: colors.text, backgroundColor: colors.surface },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, color: colors.transparent },
}));
