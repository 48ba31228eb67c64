import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ListRow } from '../../../components/ListRow';
import { useSignOut } from '../../../hooks/useSignOut';

export function SignOutRow() {
  const { t } = useTranslation('profile');
  const { signOut, isSigningOut } = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow icon="logout" title={t('signOut.label')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={t('signOut.title')}
          message={t('signOut.message')}
          confirmLabel={t('signOut.confirm')}
          cancelLabel={t('common:actions.cancel')}
          isBusy={isSigningOut}
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
