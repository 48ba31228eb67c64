import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { Field } from '../../../components/Field';

/**
 * A form field of wrapping chips. Its value is one of the `options`' values, or an array of them
 * with `isMultiple`.
 *
 * @param {{options: {value: string, label: string, icon?: string}[], isMultiple?: boolean}} props
 */
export function ChipField({ control, name, label, options, isMultiple = false }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const isSelected = value => (isMultiple ? field.value.includes(value) : field.value === value);
  const toggleValue = value =>
    isSelected(value) ? field.value.filter(other => other !== value) : [...field.value, value];

  return (
    <Field label={label} errorMessage={fieldState.error && t(fieldState.error.message)}>
      <ChipRow isWrapping label={label}>
        {options.map(({ value, ...chipProps }) => (
          <Chip
            key={value}
            role={isMultiple ? 'checkbox' : 'radio'}
            isSelected={isSelected(value)}
            onPress={() => field.onChange(isMultiple ? toggleValue(value) : value)}
            {...chipProps}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
