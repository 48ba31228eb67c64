import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteCourtMutation } from '../../../../api';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { IconButton } from '../../../../components/IconButton';
import { useIsOffline } from '../../../../hooks/useIsOffline';
import { CommitmentsSheet } from '../../components/CommitmentsSheet';

export function DeleteCourtAction({ court, onDeleted }) {
  const { t } = useTranslation('ownerVenues');
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteCourt, { isLoading, error, reset }] = useDeleteCourtMutation();

  async function handleConfirm() {
    const result = await deleteCourt({ id: court.id });
    if (!result.error) {
      onDeleted();
    }
  }

  function closeSheet() {
    setIsConfirming(false);
    reset();
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t('courtEditor.delete')}
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      {error?.conflicts && (
        <CommitmentsSheet
          title={t('commitments.deleteTitle')}
          conflicts={error.conflicts}
          onClose={closeSheet}
        />
      )}
      {isConfirming && !error?.conflicts && (
        <ConfirmSheet
          title={t('courtEditor.deleteTitle', { name: court.name })}
          message={t('courtEditor.deleteMessage')}
          confirmLabel={t('courtEditor.deleteConfirm')}
          cancelLabel={t('courtEditor.keep')}
          isBusy={isLoading}
          error={error}
          onConfirm={handleConfirm}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
