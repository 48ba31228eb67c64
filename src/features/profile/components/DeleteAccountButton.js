import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useDeleteAccountMutation } from '../../../api';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useShowToast } from '../../../components/Toast';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { endSession } from '../../../state/sessionSlice';

export function DeleteAccountButton() {
  const { t } = useTranslation('profile');
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const isOffline = useIsOffline();
  const [deleteAccount, { isLoading, error }] = useDeleteAccountMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion() {
    const result = await deleteAccount();
    if (!result.error) {
      dispatch(endSession({ hasExpired: false }));
      showToast({ message: t('deletion.deleted') });
    }
  }

  return (
    <>
      <Button
        variant="danger"
        icon="trash-can-outline"
        label={t('deletion.submit')}
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('deletion.confirmTitle')}
          message={t('deletion.confirmMessage')}
          confirmLabel={t('deletion.confirm')}
          cancelLabel={t('deletion.keep')}
          isBusy={isLoading}
          error={error}
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
