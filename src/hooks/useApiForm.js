import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

/**
 * A react-hook-form form that submits to the API. A refusal that names one of its fields shows
 * beside that field; any other failure is `requestError`. The typed values stay in both cases.
 *
 * @param {object} options
 * @param {import('yup').ObjectSchema} options.schema Its messages are translation keys.
 * @param {object} options.defaultValues Has a key for every field.
 * @param {(values: object) => Promise<{data?: any, error?: object}>} options.sendRequest Calls a
 *   mutation with the values that `schema` cast.
 * @param {(data: any, values: object) => void} [options.onSuccess]
 */
export function useApiForm({ schema, defaultValues, sendRequest, onSuccess }) {
  const form = useForm({ resolver: yupResolver(schema), defaultValues, mode: 'onTouched' });
  const [requestError, setRequestError] = useState();
  const { isSubmitting } = form.formState;

  async function submitValues(values) {
    const { data, error } = await sendRequest(values);
    if (!error) {
      onSuccess?.(data, values);
    } else if (error.field in defaultValues) {
      form.setError(error.field, { message: `errors:${error.code}` }, { shouldFocus: true });
    } else {
      setRequestError(error);
    }
  }

  function submit() {
    // The keyboard's return key stays active while the submit button is busy.
    if (!isSubmitting) {
      setRequestError(undefined);
      form.handleSubmit(submitValues)();
    }
  }

  return { form, submit, isSubmitting, requestError };
}
