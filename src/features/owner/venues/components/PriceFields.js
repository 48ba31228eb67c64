import { useEffect, useEffectEvent, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/Button';
import { MoneyField } from '../../../../components/MoneyField';
import { Section } from '../../../../components/Section';
import { Text } from '../../../../components/Text';
import { PriceRuleCard } from './PriceRuleCard';
import { WeeklyPreview } from './WeeklyPreview';

const MAX_RULE_COUNT = 20;
// New rules alternate between the two that venues set most.
const RULE_TEMPLATES = [
  { weekdays: [1, 2, 3, 4, 5], from: '18:00', to: '22:00' },
  { weekdays: [6, 0], from: '08:00', to: '14:00' },
];

/** The base price of a court, its ordered price rules and their weekly preview. */
export function PriceFields({ form: { control, formState, getValues } }) {
  const { t } = useTranslation('ownerVenues');
  const { fields, append, remove, swap } = useFieldArray({ control, name: 'priceRules' });
  const { errors, submitCount } = formState;
  const [expandedIndex, setExpandedIndex] = useState(null);

  const expandInvalidRule = useEffectEvent(() => {
    const invalidIndex = fields.findIndex((_, index) => errors.priceRules?.[index]);
    if (invalidIndex >= 0) {
      setExpandedIndex(invalidIndex);
    }
  });
  useEffect(() => expandInvalidRule(), [submitCount]);

  function addRule() {
    const template = RULE_TEMPLATES[fields.length % RULE_TEMPLATES.length];
    append({ ...template, priceCents: getValues('basePriceCents') }, { shouldFocus: false });
    setExpandedIndex(fields.length);
  }

  function moveRule(index, toIndex) {
    swap(index, toIndex);
    setExpandedIndex(toIndex);
  }

  function removeRule(index) {
    remove(index);
    setExpandedIndex(null);
  }

  return (
    <>
      <MoneyField control={control} name="basePriceCents" label={t('prices.basePrice')} />
      <Section
        title={t('prices.rules')}
        action={
          fields.length < MAX_RULE_COUNT && (
            <Button variant="link" icon="plus" label={t('prices.add')} onPress={addRule} />
          )
        }
      >
        {fields.map(({ id }, index) => (
          <PriceRuleCard
            key={id}
            control={control}
            index={index}
            isInvalid={Boolean(errors.priceRules?.[index])}
            isExpanded={index === expandedIndex}
            onToggle={() => setExpandedIndex(index === expandedIndex ? null : index)}
            onMoveUp={index > 0 ? () => moveRule(index, index - 1) : undefined}
            onMoveDown={index < fields.length - 1 ? () => moveRule(index, index + 1) : undefined}
            onRemove={() => removeRule(index)}
          />
        ))}
        <Text variant="caption" color="textMuted">
          {t(fields.length === 0 ? 'prices.noRules' : 'prices.orderHint')}
        </Text>
      </Section>
      <WeeklyPreview control={control} />
    </>
  );
}
