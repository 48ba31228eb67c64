import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Notice } from '../../../components/Notice';

/** Says what the position is used for, before the system asks for it. */
export function LocationExplanation({ onAccept, onClose }) {
  const { t } = useTranslation('search');
  return (
    <ConfirmSheet
      title={t('location.title')}
      message={t('location.message')}
      confirmVariant="primary"
      confirmLabel={t('location.accept')}
      cancelLabel={t('location.decline')}
      onConfirm={onAccept}
      onClose={onClose}
    >
      <Notice tone="success" icon="shield-check-outline" message={t('location.privacy')} />
    </ConfirmSheet>
  );
}
