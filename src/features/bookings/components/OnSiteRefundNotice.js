import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { formatAmount } from '../../../utils/money';

/** The app refunds only what it collected. Renders nothing unless money was paid at the court. */
export function OnSiteRefundNotice({ booking: { paidOnSiteCents } }) {
  const { t } = useTranslation('bookings');
  if (paidOnSiteCents === 0) {
    return null;
  }
  const amount = formatAmount(paidOnSiteCents);
  return <Notice icon="cash" message={t('detail.paidOnSiteNotice', { amount })} />;
}
