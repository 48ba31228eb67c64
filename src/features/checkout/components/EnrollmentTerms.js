import { useTranslation } from 'react-i18next';

import { CancellationNotice } from '../../../components/CancellationNotice';
import { Notice } from '../../../components/Notice';
import { formatShortDate } from '../../../utils/datetime';

/** When an enrolment begins and renews, how `method` pays the renewals, and until when it is refunded. */
export function EnrollmentTerms({ quote, method }) {
  const { t } = useTranslation('classes');
  const dates = {
    firstSession: formatShortDate(quote.firstSession.start),
    renewalDate: formatShortDate(quote.renewalDate),
  };
  const renewalKey = method === 'card' ? 'plans:terms.savedCard' : 'plans:terms.reminder';

  return (
    <>
      <Notice
        tone="info"
        icon="repeat"
        message={`${t('checkout.terms', dates)} ${t(renewalKey)}`}
      />
      <CancellationNotice deadline={quote.freeCancellationUntil} timeZone={quote.venue.timeZone} />
    </>
  );
}
