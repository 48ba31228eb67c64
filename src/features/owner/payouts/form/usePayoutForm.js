import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useCreatePayoutAccountMutation } from '../../../../api';
import { useApiForm } from '../../../../hooks/useApiForm';
import { useVenueToday } from '../../../../hooks/useServerTime';
import { DEFAULT_TIME_ZONE } from '../../../../utils/datetime';
import { useIdempotentRequest } from '../../hooks/useIdempotentRequest';
import { createPayoutAccountInput, getFieldName } from './request';
import { createPayoutSchema } from './schema';
import { createDefaultValues, listSteps } from './steps';

/** The payout account form in steps. A refusal returns to the first step with a refused field. */
export function usePayoutForm({ user, onCreated }) {
  const today = useVenueToday(DEFAULT_TIME_ZONE);
  const [sendCreateRequest] = useCreatePayoutAccountMutation();
  const createPayoutAccount = useIdempotentRequest(sendCreateRequest);
  const [stepIndex, setStepIndex] = useState(0);
  const { form, submit, isSubmitting, requestError } = useApiForm({
    schema: createPayoutSchema(today),
    defaultValues: createDefaultValues(user),
    sendRequest,
    onSuccess: onCreated,
  });
  const [holderKind, isHomeAddressSame, destination] = useWatch({
    control: form.control,
    name: ['holderKind', 'isHomeAddressSame', 'destination'],
  });
  const steps = listSteps({ holderKind, isHomeAddressSame, destination });
  const isLastStep = stepIndex === steps.length - 1;

  function showRefusal({ code, fields = [] }, values) {
    if (code === 'bank_account_required') {
      form.setValue('destination', 'both');
    }
    const fieldNames = fields
      .map(path => getFieldName(path, values))
      .filter(name => steps.some(step => step.fields.includes(name)));
    fieldNames.forEach(name => form.setError(name, { message: 'ownerPayouts:errors.refused' }));
    if (fieldNames.length > 0) {
      setStepIndex(steps.findIndex(step => step.fields.some(name => fieldNames.includes(name))));
    }
  }

  async function sendRequest(values) {
    const result = await createPayoutAccount({
      payoutAccountInput: createPayoutAccountInput(values),
    });
    if (result.error) {
      showRefusal(result.error, values);
    }
    return result;
  }

  async function submitStep() {
    if (isLastStep) {
      submit();
      return;
    }
    const { fields } = steps[stepIndex];
    // A touched field is validated on each edit, so its error clears as soon as it is corrected.
    fields.forEach(name => form.setValue(name, form.getValues(name), { shouldTouch: true }));
    if (fields.length === 0 || (await form.trigger(fields, { shouldFocus: true }))) {
      setStepIndex(stepIndex + 1);
    }
  }

  return {
    form,
    steps,
    stepIndex,
    isLastStep,
    isSubmitting,
    requestError,
    submitStep,
    showPreviousStep: () => setStepIndex(stepIndex - 1),
  };
}
