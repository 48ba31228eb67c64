import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useCreateBlockMutation, useCreateCustomerBookingMutation } from '../../../../api';
import { Button } from '../../../../components/Button';
import { Field } from '../../../../components/Field';
import { ErrorNotice } from '../../../../components/Notice';
import { Screen } from '../../../../components/Screen';
import { SegmentedControl } from '../../../../components/SegmentedControl';
import { UnsavedChangesGuard } from '../../../../components/UnsavedChangesGuard';
import { useApiForm } from '../../../../hooks/useApiForm';
import { useIsOffline } from '../../../../hooks/useIsOffline';
import { useVenueToday } from '../../../../hooks/useServerTime';
import { useExitAfterSave } from '../../hooks/useExitAfterSave';
import {
  createDefaultValues,
  entrySchema,
  toBlockInput,
  toCustomerBookingInput,
} from '../entryForm';
import { ConflictSheet } from './ConflictSheet';
import { CourtPicker } from './CourtPicker';
import { BlockFields, CustomerFields } from './EntryFields';

const FIELDS_BY_KIND = { block: BlockFields, customer: CustomerFields };

/** Creates a block or a customer's booking at `venue`, starting from `range` and its `courtId`. */
export function EntryForm({ venue, range, header }) {
  const { t } = useTranslation('ownerSchedule');
  const isOffline = useIsOffline();
  const today = useVenueToday(venue.timeZone);
  const { isExiting, exitScreen } = useExitAfterSave();
  const [createBlock] = useCreateBlockMutation();
  const [createCustomerBooking] = useCreateCustomerBookingMutation();
  const [conflictProblem, setConflictProblem] = useState();

  function createEntry(values) {
    // While there are conflicts on screen, only their sheet can submit.
    const confirmedSourceIds = conflictProblem?.conflicts.map(
      entry => entry.bookingId ?? entry.sourceId,
    );
    if (values.kind === 'block') {
      const blockInput = { ...toBlockInput(values, venue.timeZone), confirmedSourceIds };
      return createBlock({ id: values.courtId, blockInput });
    }
    const customerBookingInput = {
      ...toCustomerBookingInput(values, venue.timeZone),
      confirmedSourceIds,
    };
    return createCustomerBooking({ id: values.courtId, customerBookingInput });
  }

  async function sendRequest(values) {
    Keyboard.dismiss();
    const result = await createEntry(values);
    setConflictProblem(result.error?.conflicts && result.error);
    return result;
  }

  const { form, submit, isSubmitting, requestError } = useApiForm({
    schema: entrySchema,
    defaultValues: createDefaultValues(range),
    sendRequest,
    onSuccess: (_entry, values) => exitScreen(t(`form.${values.kind}.saved`)),
  });
  const [kind, courtId] = useWatch({ control: form.control, name: ['kind', 'courtId'] });
  const { dirtyFields } = form.formState;
  const hasTypedText = ['reason', 'name', 'phone'].some(field => dirtyFields[field]);
  const Fields = FIELDS_BY_KIND[kind];

  function setKind(newKind) {
    form.clearErrors();
    form.setValue('kind', newKind);
  }

  return (
    <Screen
      header={header}
      offlineMessage={t('offlineMessage')}
      footer={
        <>
          {!requestError?.conflicts && <ErrorNotice error={requestError} />}
          <Button
            label={t(`form.${kind}.submit`)}
            isBusy={isSubmitting}
            isDisabled={isOffline || isExiting || conflictProblem !== undefined}
            onPress={submit}
          />
        </>
      }
    >
      <SegmentedControl
        options={Object.keys(FIELDS_BY_KIND).map(value => ({
          value,
          label: t(`form.${value}.tab`),
        }))}
        value={kind}
        onChange={setKind}
      />
      <Field label={t('court')}>
        <CourtPicker
          isWrapping
          courts={venue.courts}
          courtId={courtId}
          onChange={id => form.setValue('courtId', id)}
        />
      </Field>
      <Fields form={form} today={today} />
      {conflictProblem && (
        <ConflictSheet
          problem={conflictProblem}
          isBusy={isSubmitting}
          isDisabled={isOffline}
          onConfirm={submit}
          onClose={() => setConflictProblem(undefined)}
        />
      )}
      <UnsavedChangesGuard hasChanges={hasTypedText && !isExiting} />
    </Screen>
  );
}
