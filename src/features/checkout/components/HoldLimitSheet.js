import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { PendingPaymentBanner } from '../../../components/PendingPaymentBanner';
import { Sheet } from '../../../components/Sheet';
import { getErrorMessage } from '../../../utils/errors';

/** Explains a refused hold, and leads to the payments that are still pending. */
export function HoldLimitSheet({ error, onClose }) {
  const { t } = useTranslation('checkout');
  return (
    <Sheet title={t('holdLimit.title')} message={getErrorMessage(error)} onClose={onClose}>
      <PendingPaymentBanner onResume={onClose} />
      <Button variant="secondary" label={t('common:actions.close')} onPress={onClose} />
    </Sheet>
  );
}
