import { useEffect, useEffectEvent, useState } from 'react';

import { useCreateCourtMutation, useUpdateCourtMutation } from '../../../../api';
import { useApiForm } from '../../../../hooks/useApiForm';
import { useIdempotentRequest } from '../../hooks/useIdempotentRequest';
import { courtSchema, suggestCourtName, toCourtInput, toCourtValues } from '../courtForm';

const FIELD_NAMES_BY_TAB = {
  details: ['name', 'sports', 'surface'],
  hours: ['openingHours'],
  prices: ['basePriceCents', 'priceRules'],
};

export const COURT_TABS = Object.keys(FIELD_NAMES_BY_TAB);

/**
 * The court editor's form, and its current tab, which follows a failed save to the first error.
 * It updates `court`, or adds to `venue` a court that starts as `sourceCourt` or blank.
 */
export function useCourtForm({ venue, court, sourceCourt, onSaved }) {
  const [tab, setTab] = useState(COURT_TABS[0]);
  const [sendCreateRequest, creation] = useCreateCourtMutation();
  const createCourt = useIdempotentRequest(sendCreateRequest);
  const [updateCourt, update] = useUpdateCourtMutation();
  const { error: saveError, reset: clearSaveError } = court ? update : creation;
  const copyCourt = (source, name) =>
    toCourtValues({ ...source, name: name || suggestCourtName(source.name, venue.courts) });

  const { form, submit, isSubmitting, requestError } = useApiForm({
    schema: courtSchema,
    defaultValues: sourceCourt ? copyCourt(sourceCourt) : toCourtValues(court),
    sendRequest: values =>
      court
        ? updateCourt({ id: court.id, courtInput: toCourtInput(values) })
        : createCourt({ id: venue.id, courtInput: toCourtInput(values) }),
    onSuccess: onSaved,
  });

  const { errors, submitCount } = form.formState;
  const showFirstError = useEffectEvent(() => {
    const hasError = tabName => FIELD_NAMES_BY_TAB[tabName].some(name => errors[name]);
    setTab(COURT_TABS.find(hasError) ?? tab);
  });
  useEffect(() => showFirstError(), [submitCount]);

  async function advanceTab() {
    const names = FIELD_NAMES_BY_TAB[tab];
    // Before the first save, only a touched field is validated again when it changes.
    names.forEach(name => form.setValue(name, form.getValues(name), { shouldTouch: true }));
    if (await form.trigger(names, { shouldFocus: true })) {
      setTab(COURT_TABS[COURT_TABS.indexOf(tab) + 1]);
    }
  }

  function copyFromCourt(source) {
    form.reset(copyCourt(source, form.getValues('name').trim()), { keepDefaultValues: true });
  }

  return {
    form,
    submit,
    isSubmitting,
    requestError,
    saveError,
    clearSaveError,
    tab,
    setTab,
    advanceTab,
    copyFromCourt,
  };
}
