import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useEffectEvent } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { object } from 'yup';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { formatAmountInput, priceSchema } from '../../utils/money';

const optionalPriceSchema = priceSchema
  .min(0)
  .nullable()
  .transform((cents, text) => (text.trim() === '' ? null : cents));

const schema = object({
  minPriceCents: optionalPriceSchema,
  maxPriceCents: optionalPriceSchema.test(
    'notBelowMinimum',
    'search:filters.maxBelowMin',
    (cents, { parent }) => cents === null || !(cents < parent.minPriceCents),
  ),
});

const toText = cents => (cents === null ? '' : formatAmountInput(cents));

/** The form of the price range. A valid range applies when the user stops typing. */
export function usePriceFilterForm({ filters, changeFilters }) {
  const form = useForm({
    resolver: yupResolver(schema),
    mode: 'onTouched',
    defaultValues: {
      minPriceCents: toText(filters.minPriceCents),
      maxPriceCents: toText(filters.maxPriceCents),
    },
  });
  const texts = useDebouncedValue(useWatch({ control: form.control }));

  const applyTexts = useEffectEvent(() => {
    if (schema.isValidSync(texts)) {
      changeFilters(schema.cast(texts));
    }
  });
  useEffect(() => applyTexts(), [texts]);

  return form;
}
