import { i18n } from '../../i18n';
import {
  formatLongDate,
  formatRelativeDate,
  formatTimeRange,
  getVenueDate,
} from '../../utils/datetime';
import { formatPrice } from '../../utils/money';
import { getBookingPhase, isActivePhase } from './bookingState';

const MINUTE_MS = 60000;
const HOUR_MINUTE_COUNT = 60;

/** `Agora`, `Hoje · em 40 min`, `Hoje · em 2 h`, `Amanhã` or the short date. */
export function formatTimeUntilStart({ start, venue }, serverTimeMs) {
  const minuteCount = Math.ceil((Date.parse(start) - serverTimeMs) / MINUTE_MS);
  if (minuteCount <= 0) {
    return i18n.t('bookings:upcoming.now');
  }
  const today = getVenueDate(serverTimeMs, venue.timeZone);
  const day = formatRelativeDate(start, today);
  if (minuteCount < HOUR_MINUTE_COUNT) {
    return i18n.t('bookings:upcoming.inMinutes', { day, minuteCount });
  }
  const hourCount = Math.floor(minuteCount / HOUR_MINUTE_COUNT);
  return start.startsWith(today) ? i18n.t('bookings:upcoming.inHours', { day, hourCount }) : day;
}

/** `Society 1 · 18:00 – 20:00` */
export function formatCourtAndTime({ court, start, end }) {
  return `${court.name} · ${formatTimeRange(start, end)}`;
}

/** Names a booking for screen readers. */
export function formatBookingLabel(booking) {
  return [booking.venue.name, formatLongDate(booking.start), formatCourtAndTime(booking)].join(
    ', ',
  );
}

/** Returns the `Badge` props of what matters most about a booking in a list. */
export function getBookingBadge(booking, serverTimeMs) {
  const phase = getBookingPhase(booking, serverTimeMs);
  const createBadge = (name, tone, icon) => ({
    label: i18n.t(`bookings:badges.${name}`, { amount: formatPrice(booking.balanceCents) }),
    tone,
    icon,
  });

  if (booking.balanceCents > 0) {
    return createBadge('balance', 'warning');
  }
  if (isActivePhase(phase)) {
    return booking.monthlyPlanId
      ? createBadge('plan', 'plan', 'repeat')
      : createBadge('paid', 'success', 'check');
  }
  if (phase === 'played') {
    return createBadge('played', 'neutral', 'flag-checkered');
  }
  if (booking.refunds.length === 0) {
    return createBadge('cancelled', 'danger', 'close');
  }
  return booking.refunds.some(refund => refund.status === 'pending')
    ? createBadge('refundPending', 'warning', 'timer-sand')
    : createBadge('refunded', 'info', 'cash-refund');
}
