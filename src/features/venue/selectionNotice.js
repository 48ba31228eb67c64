import { i18n } from '../../i18n';
import { formatTime, formatTimeRange } from '../../utils/datetime';
import { formatPrice } from '../../utils/money';
import { getRange, MAX_SLOT_COUNT, sumPriceCents } from './selection';

function formatRemainder(selectedSlots) {
  if (selectedSlots.length === 0) {
    return i18n.t('venue:notices.noneRemaining');
  }
  const { start, end } = getRange(selectedSlots);
  return i18n.t('venue:notices.remaining', {
    range: formatTimeRange(start, end),
    total: formatPrice(sumPriceCents(selectedSlots)),
  });
}

/** @param {import('./selection').Selection} selection A selection that has a `notice`. */
export function formatSelectionNotice({ selectedSlots, notice }) {
  const key = `venue:notices.${notice.type}`;
  switch (notice.type) {
    case 'limit':
      return i18n.t(key, { count: MAX_SLOT_COUNT });
    case 'repriced':
      return i18n.t(key, {
        previousTotal: formatPrice(notice.previousTotalCents),
        total: formatPrice(sumPriceCents(selectedSlots)),
      });
    case 'rangeUnavailable':
      return `${i18n.t(key)} ${formatRemainder(selectedSlots)}`;
    default: {
      const times = notice.lostSlots.map(slot => formatTime(slot.start));
      const cause = i18n.t(key, { count: times.length, times: times.join(', ') });
      return `${cause} ${formatRemainder(selectedSlots)}`;
    }
  }
}
