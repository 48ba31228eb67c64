import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/Button';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { ErrorNotice } from '../../../../components/Notice';
import { Text } from '../../../../components/Text';
import { useShowToast } from '../../../../components/Toast';
import { useIsOffline } from '../../../../hooks/useIsOffline';
import { usePauseVenueMutation, usePublishVenueMutation } from '../listingApi';

export function PublishAction({ listing: { venue, missingRequirements, payoutStatus } }) {
  const { t } = useTranslation('ownerVenues');
  const showToast = useShowToast();
  const isOffline = useIsOffline();
  const [publishVenue, { isLoading, error }] = usePublishVenueMutation();
  const isIncomplete = missingRequirements.length > 0;
  const isAwaitingPartner = missingRequirements.length === 1 && payoutStatus === 'pending';

  async function handlePublish() {
    const { data } = await publishVenue({ id: venue.id });
    if (data) {
      showToast({ message: t('publish.published') });
    }
  }

  return (
    <>
      <ErrorNotice error={error} />
      {isIncomplete && (
        <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.4}>
          {t(isAwaitingPartner ? 'publish.awaitingPartner' : 'errors:checklist_incomplete')}
        </Text>
      )}
      <Button
        label={t(venue.status === 'paused' ? 'publish.resume' : 'publish.publish')}
        isBusy={isLoading}
        isDisabled={isIncomplete || isOffline}
        onPress={handlePublish}
      />
    </>
  );
}

export function PauseAction({ venueId }) {
  const { t } = useTranslation('ownerVenues');
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const [pauseVenue, { isLoading, error, reset }] = usePauseVenueMutation();

  function closeSheet() {
    setIsConfirming(false);
    reset();
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="pause"
        label={t('publish.pause')}
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('publish.pauseTitle')}
          message={t('publish.pauseMessage')}
          confirmLabel={t('publish.pauseConfirm')}
          cancelLabel={t('publish.pauseCancel')}
          isBusy={isLoading}
          error={error}
          onConfirm={() => pauseVenue({ id: venueId })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
