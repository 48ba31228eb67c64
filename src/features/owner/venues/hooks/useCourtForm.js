import { useEffect, useEffectEvent, useState } from 'react';

import { useApiForm } from '../../../../hooks/useApiForm';
import { useIdempotentRequest } from '../../hooks/useIdempotentRequest';
import { courtSchema, createNewCourtValues, toCourtInput, toCourtValues } from '../courtForm';
import { useCreateCourtMutation, useUpdateCourtMutation } from '../listingApi';

const FIELD_NAMES_BY_TAB = {
  details: ['name', 'sports', 'surface'],
  hours: ['openingHours'],
  prices: ['basePriceCents', 'priceRules'],
};

export const COURT_TABS = Object.keys(FIELD_NAMES_BY_TAB);

/**
 * The court editor's form, and its current tab, which follows a failed save to the first error.
 * It updates `court`, or adds a court to `venue`, as a duplicate if `sourceCourt` is given.
 */
export function useCourtForm({ venue, court, sourceCourt, onSaved }) {
  const [tab, setTab] = useState(COURT_TABS[0]);
  const [sendCreateRequest, creation] = useCreateCourtMutation();
  const createCourt = useIdempotentRequest(sendCreateRequest);
  const [updateCourt, update] = useUpdateCourtMutation();
  const { error: saveError, reset: clearSaveError } = court ? update : creation;
  const tabIndex = COURT_TABS.indexOf(tab);

  const { form, submit, isSubmitting, requestError } = useApiForm({
    schema: courtSchema,
    defaultValues: court ? toCourtValues(court) : createNewCourtValues(venue.courts, sourceCourt),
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
      setTab(COURT_TABS[tabIndex + 1]);
    }
  }

  function copyTabFromCourt(source) {
    const sourceValues = toCourtValues(source);
    const entries = FIELD_NAMES_BY_TAB[tab].map(name => [name, sourceValues[name]]);
    form.reset(
      { ...form.getValues(), ...Object.fromEntries(entries) },
      { keepDefaultValues: true },
    );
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
    showPreviousTab: () => setTab(COURT_TABS[tabIndex - 1]),
    copyTabFromCourt,
  };
}
