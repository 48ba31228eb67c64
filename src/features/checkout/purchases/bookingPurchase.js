import {
  useCreateBookingMutation,
  useGetBookingQuery,
  useGetQuoteQuery,
  useReleaseHoldMutation,
} from '../../../api';
import { i18n } from '../../../i18n';
import { formatDateAndTimeRange } from '../../../utils/datetime';
import { formatPrice } from '../../../utils/money';
import { formatSurface } from '../../../utils/sports';

function useQuoteQuery({ courtId, start, end }) {
  return useGetQuoteQuery({ id: courtId, start, end });
}

function getSummary({ venue, court, start, end }) {
  return {
    venue,
    subtitle: [court.name, formatSurface(court.surface)].filter(Boolean).join(' · '),
    schedule: formatDateAndTimeRange(start, end),
  };
}

/** `2 horas × R$ 150`, or `2 horas` when the hours differ in price. */
function formatPriceBreakdown({ slotPricesCents }) {
  const duration = i18n.t('hourCount', { count: slotPricesCents.length });
  const hasSinglePrice = new Set(slotPricesCents).size === 1;
  return hasSinglePrice ? `${duration} × ${formatPrice(slotPricesCents[0])}` : duration;
}

function getPurchaseStatus({ status, cancellationCause, refundCents }) {
  if (status === 'held') {
    return 'pending';
  }
  if (status === 'confirmed' || status === 'completed') {
    return 'confirmed';
  }
  // These causes follow a confirmation, so their refund is not that of a late payment.
  if (cancellationCause === 'player' || cancellationCause === 'owner') {
    return 'cancelled';
  }
  if (refundCents > 0) {
    return 'refunded';
  }
  if (status === 'expired') {
    return 'expired';
  }
  return cancellationCause === 'payment_failed' ? 'failed' : 'cancelled';
}

/**
 * Consecutive slots of one court. Its Checkout parameters are `courtId`, `start` and `end`.
 *
 * @type {import('.').PurchaseFlow}
 */
export const bookingPurchase = {
  kind: 'booking',
  useQuoteQuery,
  getSummary,
  formatPriceBreakdown,
  useCreateMutation: useCreateBookingMutation,
  buildCreateRequest: ({ court, start, end }, payment) => ({
    bookingInput: { courtId: court.id, start, end, ...payment },
  }),
  useRecordQuery: useGetBookingQuery,
  toPurchase: booking => ({
    ...booking,
    status: getPurchaseStatus(booking),
    summary: getSummary(booking),
  }),
  cacheTags: ['bookings', 'slots'],
  useReleaseMutation: useReleaseHoldMutation,
  getSuccessRoute: booking => ({ name: 'BookingConfirmed', params: { bookingId: booking.id } }),
  getSelectionRoute: ({ venue, court, date, start, end }) => ({
    name: 'Venue',
    params: { venueId: venue.id, courtId: court.id, date, start, end },
  }),
};
