import { FormTextField } from './TextField';

/**
 * A form field for an amount in reais. Its value is the typed text: start it with
 * `formatAmountInput`, and cast it to cents with `priceSchema`.
 */
export function MoneyField(fieldProps) {
  return (
    <FormTextField
      prefix="R$"
      placeholder="0,00"
      inputMode="decimal"
      autoComplete="off"
      maxLength={20}
      selectTextOnFocus
      {...fieldProps}
    />
  );
}
