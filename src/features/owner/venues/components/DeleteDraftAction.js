import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDeleteVenueMutation } from '../../../../api';
import { Button } from '../../../../components/Button';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { useShowToast } from '../../../../components/Toast';
import { useIsOffline } from '../../../../hooks/useIsOffline';
import { spacing } from '../../../../theme';

export function DeleteDraftAction({ venue }) {
  const { t } = useTranslation('ownerVenues');
  const navigation = useNavigation();
  const showToast = useShowToast();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteVenue, { isLoading, error, reset }] = useDeleteVenueMutation();

  async function confirmDeletion() {
    const result = await deleteVenue({ id: venue.id });
    if (!result.error) {
      showToast({ message: t('deletion.done') });
      navigation.goBack();
    }
  }

  function closeSheet() {
    setIsConfirming(false);
    reset();
  }

  return (
    <>
      <Button
        variant="quiet"
        icon="trash-can-outline"
        label={t('deletion.action')}
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('deletion.title', { name: venue.name })}
          message={t('deletion.message')}
          confirmLabel={t('deletion.confirm')}
          cancelLabel={t('deletion.keep')}
          isBusy={isLoading}
          error={error}
          onConfirm={confirmDeletion}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: -spacing.md },
});
