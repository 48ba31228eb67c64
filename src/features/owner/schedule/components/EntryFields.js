import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormDateTimeField } from '../../../../components/DateTimeField';
import { ListGroup } from '../../../../components/ListGroup';
import { Notice } from '../../../../components/Notice';
import { FormTextField } from '../../../../components/TextField';
import { spacing } from '../../../../theme';
import { formatPhone } from '../../../../utils/identifiers';
import { SwitchField } from '../../components/SwitchField';
import { adjustEnd, MAX_NAME_LENGTH } from '../entryForm';
import { ReasonField } from './ReasonField';

/** One of the dates and times of the entry. Changing it also adjusts the end. */
function PeriodField({ form, name, ...fieldProps }) {
  const { t } = useTranslation('ownerSchedule');
  const { touchedFields } = useFormState({ control: form.control });

  function setField(value) {
    const { endDate, end } = adjustEnd(form.getValues(), { [name]: value }, touchedFields);
    form.setValue(name, value, { shouldTouch: true });
    form.setValue('endDate', endDate);
    form.setValue('end', end);
    form.clearErrors(['start', 'end']);
  }

  return (
    <FormDateTimeField
      control={form.control}
      name={name}
      label={t(`form.${name}`)}
      onChange={setField}
      {...fieldProps}
    />
  );
}

function TimeField(fieldProps) {
  return <PeriodField mode="time" style={styles.timeField} {...fieldProps} />;
}

export function BlockFields({ form, today }) {
  const { t } = useTranslation('ownerSchedule');
  const startDate = useWatch({ control: form.control, name: 'startDate' });
  return (
    <>
      <View style={styles.row}>
        <PeriodField form={form} name="startDate" mode="date"
          minimumDate={today}
          style={styles.dateField}
        />
        <TimeField form={form} name="start" />
      </View>
      <View style={styles.row}>
        <PeriodField form={form} name="endDate" mode="date"
          minimumDate={startDate}
          style={styles.dateField}
        />
        <TimeField form={form} name="end" />
      </View>
      <ReasonField form={form} hint={t('form.reasonHint')} />
    </>
  );
}

export function CustomerFields({ form, today }) {
  const { t } = useTranslation('ownerSchedule');

  return (
    <>
      <PeriodField form={form} name="startDate" mode="date" label={t('form.date')} minimumDate={today} />
      <View style={styles.row}>
        <TimeField form={form} name="start" />
        <TimeField form={form} name="end" />
      </View>
      <FormTextField
        control={form.control}
        name="name"
        label={t('form.name')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormTextField
        control={form.control}
        name="phone"
        label={t('form.phone')}
        placeholder="(00) 00000-0000"
        formatText={formatPhone}
        autoComplete="off"
        inputMode="tel"
        enterKeyHint="done"
      />
      <ListGroup>
        <SwitchField
          control={form.control}
          name="isWeekly"
          icon="calendar-sync-outline"
          title={t('form.weekly')}
          subtitle={t('form.weeklyHint')}
        />
      </ListGroup>
      <Notice message={t('form.customerNotice')} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  dateField: { flex: 3 },
  timeField: { flex: 2 },
});
