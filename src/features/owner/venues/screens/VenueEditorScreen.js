import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';

import { useCreateVenueMutation } from '../../../../api';
import { Button } from '../../../../components/Button';
import { ErrorNotice } from '../../../../components/Notice';
import { Screen } from '../../../../components/Screen';
import { ScreenHeader } from '../../../../components/ScreenHeader';
import { UnsavedChangesGuard } from '../../../../components/UnsavedChangesGuard';
import { useApiForm } from '../../../../hooks/useApiForm';
import { useIsOffline } from '../../../../hooks/useIsOffline';
import { setOwnerMode } from '../../../../state/ownerSlice';
import { useExitAfterSave } from '../../hooks/useExitAfterSave';
import { useIdempotentRequest } from '../../hooks/useIdempotentRequest';
import { ListingView } from '../components/ListingView';
import { PinStep } from '../components/PinStep';
import { VenueFields } from '../components/VenueFields';
import { useUpdateVenueMutation } from '../listingApi';
import { formatPlace, toVenueInput, toVenueValues, venueSchema } from '../venueForm';

function VenueForm({ listing }) {
  const { t } = useTranslation('ownerVenues');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const isOffline = useIsOffline();
  const { isExiting, exitScreen } = useExitAfterSave();
  const [sendCreateRequest] = useCreateVenueMutation();
  const createVenue = useIdempotentRequest(sendCreateRequest);
  const [updateVenue] = useUpdateVenueMutation();
  const [isOnPinStep, setIsOnPinStep] = useState(false);
  const venue = listing?.venue;

  async function saveVenue(values) {
    const venueInput = toVenueInput(values, isOnPinStep);
    const { data, error } = await (venue
      ? updateVenue({ id: venue.id, venueInput })
      : createVenue({ venueInput }));
    // These fields show their own errors, and only the details step has them.
    if (['name', 'address'].includes(error?.field)) {
      setIsOnPinStep(false);
    }
    const isOutsideBrazil = ['lat', 'lng'].includes(error?.field);
    return { data, error: isOutsideBrazil ? { code: 'pin_outside_brazil' } : error };
  }

  function handleSaved(savedListing) {
    if (venue) {
      exitScreen(t('venueEditor.saved'));
    } else {
      dispatch(setOwnerMode(true));
      exitScreen(t('venueEditor.saved'), () =>
        navigation.replace('VenueChecklist', { venueId: savedListing.venue.id }),
      );
    }
  }

  const { form, submit, isSubmitting, requestError } = useApiForm({
    schema: venueSchema,
    defaultValues: toVenueValues(venue),
    sendRequest: saveVenue,
    onSuccess: handleSaved,
  });
  const [address, place, pin] = useWatch({
    control: form.control,
    name: ['address', 'place', 'pin'],
  });
  const isNewPlace = !venue || !place || formatPlace(place) !== formatPlace(venue);
  const needsPin =
    isNewPlace ||
    listing.missingRequirements.includes('pin') ||
    address.trim() !== venue.address ||
    pin.lat !== venue.lat ||
    pin.lng !== venue.lng;

  const openPinStep = form.handleSubmit(() => {
    Keyboard.dismiss();
    setIsOnPinStep(true);
  });
  const detailsTitle = t(venue ? 'venueEditor.editTitle' : 'venueEditor.createTitle');

  return (
    <Screen
      isScrollable={!isOnPinStep}
      header={
        isOnPinStep ? (
          <ScreenHeader title={t('pin.title')} onBack={() => setIsOnPinStep(false)} />
        ) : (
          <ScreenHeader title={detailsTitle} />
        )
      }
      offlineMessage={t('offline')}
      footer={
        <>
          <ErrorNotice error={requestError} />
          {needsPin && !isOnPinStep ? (
            <Button label={t('venueEditor.continue')} onPress={() => openPinStep()} />
          ) : (
            <Button
              label={t(isOnPinStep ? 'pin.confirm' : 'common:actions.save')}
              isBusy={isSubmitting || isExiting}
              isDisabled={isOffline}
              onPress={submit}
            />
          )}
        </>
      }
    >
      {isOnPinStep ? (
        <PinStep form={form} isNewPlace={isNewPlace} />
      ) : (
        <VenueFields form={form} onAdjustPin={needsPin ? undefined : () => openPinStep()} />
      )}
      <UnsavedChangesGuard hasChanges={form.formState.isDirty && !isExiting} />
    </Screen>
  );
}

/** Edits the venue in `route.params.venueId`, or creates one when there is none. */
export function VenueEditorScreen({ route }) {
  const { t } = useTranslation('ownerVenues');
  const venueId = route.params?.venueId;
  if (!venueId) {
    return <VenueForm />;
  }
  return (
    <ListingView
      venueId={venueId}
      title={t('venueEditor.editTitle')}
      skeletonHeights={[72, 72, 72, 200]}
    >
      {listing => <VenueForm listing={listing} />}
    </ListingView>
  );
}
