import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../components/Button';
import { FormDateTimeField } from '../../../../components/DateTimeField';
import { Field } from '../../../../components/Field';
import { IconButton } from '../../../../components/IconButton';
import { MoneyField } from '../../../../components/MoneyField';
import { WeekdayPicker } from '../../../../components/WeekdayPicker';
import { spacing, useTheme } from '../../../../theme';
import { formatPrice, parseAmount } from '../../../../utils/money';
import { formatWeekdayList } from '../courtForm';
import { getRuleColor } from '../ruleColors';
import { ExpandableCard } from './ExpandableCard';

/** One price rule, which expands into its fields. `onMoveUp` and `onMoveDown` are absent at the ends. */
export function PriceRuleCard({ control, index, onMoveUp, onMoveDown, onRemove, ...cardProps }) {
  const { t } = useTranslation('ownerVenues');
  const { colors } = useTheme();
  const name = `priceRules.${index}`;
  const { from, to, priceCents: priceText = '' } = useWatch({ control, name }) ?? {};
  const weekdays = useController({ control, name: `${name}.weekdays` });
  const { cents } = parseAmount(priceText);

  return (
    <ExpandableCard
      leading={<View style={[styles.swatch, { backgroundColor: colors[getRuleColor(index)] }]} />}
      title={formatWeekdayList(weekdays.field.value)}
      subtitle={`${from} – ${to}`}
      value={cents > 0 ? formatPrice(cents) : ''}
      valueProps={{ variant: 'subheading', color: 'text' }}
      {...cardProps}
    >
      <View style={styles.fields}>
        <Field
          label={t('prices.weekdays')}
          errorMessage={weekdays.fieldState.error && t(weekdays.fieldState.error.message)}
        >
          <WeekdayPicker
            isMultiple
            label={t('prices.weekdays')}
            value={weekdays.field.value}
            onChange={weekdays.field.onChange}
          />
        </Field>
        <View style={styles.row}>
          {['from', 'to'].map(timeName => (
            <FormDateTimeField
              key={timeName}
              control={control}
              name={`${name}.${timeName}`}
              mode="time"
              label={t(`prices.${timeName}`)}
              style={styles.fill}
            />
          ))}
        </View>
        <MoneyField control={control} name={`${name}.priceCents`} label={t('prices.rulePrice')} />
        <View style={styles.row}>
          {onMoveUp && <IconButton icon="arrow-up" label={t('prices.moveUp')} onPress={onMoveUp} />}
          {onMoveDown && (
            <IconButton icon="arrow-down" label={t('prices.moveDown')} onPress={onMoveDown} />
          )}
          <Button
            isCompact
            variant="danger"
            label={t('prices.remove')}
            onPress={onRemove}
            style={styles.fill}
          />
        </View>
      </View>
    </ExpandableCard>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 12, height: 12, borderRadius: 4 },
  fields: { gap: spacing.md, paddingVertical: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
});
