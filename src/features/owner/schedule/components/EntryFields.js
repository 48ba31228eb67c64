import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateTimeField, FormDateTimeField } from '../../../../components/DateTimeField';
import { ListGroup } from '../../../../components/ListGroup';
import { Notice } from '../../../../components/Notice';
import { FormTextField } from '../../../../components/TextField';
import { spacing } from '../../../../theme';
import { formatPhone } from '../../../../utils/identifiers';
import { SwitchField } from '../../components/SwitchField';
import { MAX_NAME_LENGTH, shiftEndDate } from '../entryForm';
import { ReasonField } from './ReasonField';

function StartDateField({ form, ...fieldProps }) {
  const startDate = useWatch({ control: form.control, name: 'startDate' });

  function setStartDate(date) {
    form.setValue('endDate', shiftEndDate(form.getValues(), date));
    form.setValue('startDate', date, { shouldDirty: true });
  }

  return <DateTimeField mode="date" value={startDate} onChange={setStartDate} {...fieldProps} />;
}

function TimeField({ form, name }) {
  const { t } = useTranslation('ownerSchedule');
  return (
    <FormDateTimeField
      control={form.control}
      name={name}
      mode="time"
      label={t(`form.${name}`)}
      style={styles.timeField}
    />
  );
}

export function BlockFields({ form, today }) {
  const { t } = useTranslation('ownerSchedule');
  const startDate = useWatch({ control: form.control, name: 'startDate' });
  return (
    <>
      <View style={styles.row}>
        <StartDateField
          form={form}
          label={t('form.startDate')}
          minimumDate={today}
          style={styles.dateField}
        />
        <TimeField form={form} name="start" />
      </View>
      <View style={styles.row}>
        <FormDateTimeField
          control={form.control}
          name="endDate"
          mode="date"
          label={t('form.endDate')}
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
      <StartDateField form={form} label={t('form.date')} minimumDate={today} />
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
