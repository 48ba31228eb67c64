import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/Button';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { ErrorNotice } from '../../../../components/Notice';
import { Sheet } from '../../../../components/Sheet';
import { useIsOffline } from '../../../../hooks/useIsOffline';
import { useOrderPhotosMutation, useRemovePhotoMutation } from '../listingApi';

/** Moves or removes the photo at `index` of a listing. */
export function PhotoActionsSheet({ listing: { venue, photos }, index, onClose }) {
  const { t } = useTranslation('ownerVenues');
  const isOffline = useIsOffline();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const [orderPhotos, ordering] = useOrderPhotosMutation();
  const [removePhoto, removal] = useRemovePhotoMutation();
  const photoId = photos[index].id;
  const isDisabled = isOffline || ordering.isLoading;
  const moves = [
    { name: 'makeCover', icon: 'star-outline', toIndex: 0, isOffered: index > 0 },
    { name: 'moveEarlier', icon: 'arrow-left', toIndex: index - 1, isOffered: index > 1 },
    {
      name: 'moveLater',
      icon: 'arrow-right',
      toIndex: index + 1,
      isOffered: index < photos.length - 1,
    },
  ].filter(move => move.isOffered);

  async function movePhoto(toIndex) {
    const photoIds = photos.map(({ id }) => id).filter(id => id !== photoId);
    photoIds.splice(toIndex, 0, photoId);
    const { error } = await orderPhotos({ id: venue.id, photoOrderInput: { photoIds } });
    if (!error) {
      onClose();
    }
  }

  if (isConfirmingRemoval) {
    return (
      <ConfirmSheet
        title={t('photos.removeTitle')}
        message={t('photos.removeMessage')}
        confirmLabel={t('photos.removeConfirm')}
        cancelLabel={t('photos.keep')}
        isBusy={removal.isLoading}
        error={removal.error}
        onConfirm={() => removePhoto({ id: venue.id, photoId })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t('photos.label', { number: index + 1 })} onClose={onClose}>
      <ErrorNotice error={ordering.error} />
      {moves.map(({ name, icon, toIndex }) => (
        <Button
          key={name}
          variant="secondary"
          icon={icon}
          label={t(`photos.${name}`)}
          isDisabled={isDisabled}
          onPress={() => movePhoto(toIndex)}
        />
      ))}
      <Button
        variant="danger"
        icon="trash-can-outline"
        label={t('photos.remove')}
        isDisabled={isDisabled}
        onPress={() => setIsConfirmingRemoval(true)}
      />
      <Button variant="quiet" label={t('common:actions.close')} onPress={onClose} />
    </Sheet>
  );
}
