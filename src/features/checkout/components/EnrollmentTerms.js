import { useTranslation } from 'react-i18next';

import { CancellationNotice } from '../../../components/CancellationNotice';
import { Notice } from '../../../components/Notice';
import { formatInlineDate } from '../../../utils/datetime';
import { RenewalTerms } from './PlanTerms';

/** When an enrolment begins and renews, how `method` pays the renewals, and until when it is refunded. */
export function EnrollmentTerms({ quote, method }) {
  const { t } = useTranslation('classes');
  const dates = {
    firstSession: formatInlineDate(quote.firstSession.start),
    renewalDate: formatInlineDate(quote.renewalDate),
  };

  return (
    <>
      <Notice tone="info" icon="calendar-blank-outline" message={t('checkout.terms', dates)} />
      <RenewalTerms method={method} />
      <CancellationNotice deadline={quote.freeCancellationUntil} timeZone={quote.venue.timeZone} />
    </>
  );
}
