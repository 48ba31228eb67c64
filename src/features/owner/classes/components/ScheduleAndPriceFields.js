import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormDateTimeField } from '../../../../components/DateTimeField';
import { Field } from '../../../../components/Field';
import { ListGroup } from '../../../../components/ListGroup';
import { MoneyField } from '../../../../components/MoneyField';
import { FormTextField } from '../../../../components/TextField';
import { WeekdayPicker } from '../../../../components/WeekdayPicker';
import { spacing } from '../../../../theme';
import { CLASS_LEVELS, formatClassDuration } from '../../../../utils/classes';
import { ChipField } from '../../components/ChipField';
import { SwitchField } from '../../components/SwitchField';
import { DURATIONS_MIN } from '../forms';

export function ScheduleAndPriceFields({ control }) {
  const { t } = useTranslation('ownerClasses');
  const { field: weekday } = useController({ control, name: 'weekday' });

  return (
    <>
      <Field label={t('editor.weekday')}>
        <WeekdayPicker
          label={t('editor.weekday')}
          value={weekday.value}
          onChange={weekday.onChange}
        />
      </Field>
      <FormDateTimeField control={control} name="time" mode="time" label={t('editor.time')} />
      <ChipField
        control={control}
        name="durationMin"
        label={t('editor.duration')}
        options={DURATIONS_MIN.map(value => ({ value, label: formatClassDuration(value) }))}
      />
      <ChipField
        control={control}
        name="level"
        label={t('editor.level')}
        options={CLASS_LEVELS.map(value => ({ value, label: t(`classes:levels.${value}`) }))}
      />
      <View style={styles.row}>
        <FormTextField
          control={control}
          name="capacity"
          label={t('editor.capacity')}
          inputMode="numeric"
          maxLength={2}
          selectTextOnFocus
          style={styles.capacity}
        />
        <MoneyField
          control={control}
          name="monthlyPriceCents"
          label={t('editor.price')}
          style={styles.price}
        />
      </View>
      <ListGroup>
        <SwitchField
          control={control}
          name="trialOffered"
          title={t('classes:trial.badge')}
          subtitle={t('editor.trialHint')}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  capacity: { flex: 2 },
  price: { flex: 3 },
});
