import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { useServices } from '../services/ServicesContext';
import { fonts } from '../theme';
import { formatShortDate } from '../utils/datetime';
import { Field, useFieldBoxStyle } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MODE_ICONS = { date: 'calendar-blank-outline', time: 'clock-outline' };

/**
 * A box that shows `value` and opens the system picker. Its accessible name is `label: value`.
 *
 * @param {object} props
 * @param {'date' | 'time'} props.mode
 * @param {string} props.value `YYYY-MM-DD` or `HH:mm`, never empty.
 * @param {string} [props.minimumDate]
 * @param {string} [props.maximumDate]
 */
function DateTimeInput({
  mode,
  label,
  value,
  hasIcon = true,
  isInvalid,
  onChange,
  style,
  ...dateLimits
}) {
  const boxStyle = useFieldBoxStyle({ isInvalid });
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const valueText = mode === 'date' ? formatShortDate(value) : value;

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleConfirm(pickedValue) {
    setIsOpen(false);
    onChange(pickedValue);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        onPress={openPicker}
        style={[boxStyle, style]}
      >
        {hasIcon && <Icon name={MODE_ICONS[mode]} size={20} color="textMuted" />}
        <Text variant="subheading" style={styles.value}>
          {valueText}
        </Text>
      </Touchable>
      {isOpen && (
        <DateTimePicker
          {...dateLimits}
          mode={mode}
          title={label}
          value={value}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** A `DateTimeInput` with its label above, and its hint or error below. */
export function DateTimeField({ label, hint, errorMessage, style, ...inputProps }) {
  return (
    <Field label={label} hint={hint} errorMessage={errorMessage} style={style}>
      <DateTimeInput label={label} isInvalid={Boolean(errorMessage)} {...inputProps} />
    </Field>
  );
}

/** A `DateTimeField` bound to a react-hook-form field whose error messages are translation keys. */
export function FormDateTimeField({ control, name, ...fieldProps }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeField
      value={field.value}
      onChange={field.onChange}
      errorMessage={fieldState.error && t(fieldState.error.message)}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1, fontFamily: fonts.medium },
});
