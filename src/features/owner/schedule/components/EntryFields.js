import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FormDateTimeField } from '../../../../components/DateTimeField';
import { ListGroup } from '../../../../components/ListGroup';
import { Notice } from '../../../../components/Notice';
import { FormTextField } from '../../../../components/TextField';
import { spacing } from '../../../../theme';
import { formatPhone } from '../../../../utils/identifiers';
import { SwitchField } from '../../components/SwitchField';
import { adjustEnd, MAX_NAME_LENGTH } from '../entryForm';
import { ReasonField } from './ReasonField';

/** The share of its row that a field takes. Large text puts a date and a time on separate rows. */
const FIELD_WIDTHS_BY_MODE = { date: 126, time: 84 };

/** One of the dates and times of the entry. Changing it also adjusts the end. */
function PeriodField({ form, name, mode, ...fieldProps }) {
  const { t } = useTranslation('ownerSchedule');
  const width = FIELD_WIDTHS_BY_MODE[mode] * useWindowDimensions().fontScale;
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
      mode={mode}
      onChange={setField}
      style={{ flexBasis: width, flexGrow: width }}
      {...fieldProps}
    />
  );
}

export function BlockFields({ form, today }) {
  const { t } = useTranslation('ownerSchedule');
  const startDate = useWatch({ control: form.control, name: 'startDate' });
  return (
    <>
      <View style={styles.row}>
        <PeriodField form={form} name="startDate" mode="date" minimumDate={today} />
        <PeriodField form={form} name="start" mode="time" />
      </View>
      <View style={styles.row}>
        <PeriodField form={form} name="endDate" mode="date" minimumDate={startDate} />
        <PeriodField form={form} name="end" mode="time" />
      </View>
      <ReasonField form={form} hint={t('form.reasonHint')} />
    </>
  );
}

export function CustomerFields({ form, today }) {
  const { t } = useTranslation('ownerSchedule');

  return (
    <>
      <View style={styles.row}>
        <PeriodField
          form={form}
          name="startDate"
          mode="date"
          label={t('form.date')}
          minimumDate={today}
        />
      </View>
      <View style={styles.row}>
        <PeriodField form={form} name="start" mode="time" />
        <PeriodField form={form} name="end" mode="time" />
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
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
