import { useTranslation } from 'react-i18next';

import { useServerTime } from '../hooks/useServerTime';
import {
  formatInlineDate,
  formatRelativeDate,
  formatShortDate,
  formatTime,
  getVenueDate,
} from '../utils/datetime';
import { Notice } from './Notice';

/** `hoje`, `amanhã` or the short date, for the middle of a sentence. */
function formatDeadlineDate(time, today) {
  const relativeDate = formatRelativeDate(time, today);
  return relativeDate === formatShortDate(time)
    ? formatInlineDate(time)
    : relativeDate.toLowerCase();
}

/** States until when cancelling is free, or that it refunds nothing. */
export function CancellationNotice({ deadline, timeZone }) {
  const { t } = useTranslation('checkout');
  const serverTimeMs = useServerTime();

  if (!deadline || Date.parse(deadline) < serverTimeMs) {
    return <Notice tone="warning" message={t('cancellation.noRefund')} />;
  }
  return (
    <Notice
      tone="success"
      icon="shield-check-outline"
      message={t('cancellation.freeUntil', {
        date: formatDeadlineDate(deadline, getVenueDate(serverTimeMs, timeZone)),
        time: formatTime(deadline),
      })}
    />
  );
}
