import { useMemo } from 'react';

import { useListHoldsQuery, useListPlanHoldsQuery } from '../api';
import { formatDateAndTimeRange } from '../utils/datetime';
import { formatWeeklyTime } from '../utils/plans';

const describeBooking = hold => ({
  ...hold,
  purchaseKind: 'booking',
  formatSchedule: () => formatDateAndTimeRange(hold.start, hold.end),
});

const describePlan = hold => ({
  ...hold,
  purchaseKind: 'plan',
  createdAt: hold.subscription.payment.createdAt,
  holdExpiresAt: hold.subscription.payment.expiresAt,
  formatSchedule: () => formatWeeklyTime(hold),
});

/**
 * Lists the player's unpaid holds of every kind.
 *
 * @returns {{holds: {id: string, purchaseKind: string, venue: object, createdAt: string,
 *   holdExpiresAt: string, formatSchedule: () => string}[], refetch: () => void}}
 */
export function usePendingPayments() {
  const { data: bookings, refetch: refetchBookings } = useListHoldsQuery();
  const { data: plans, refetch: refetchPlans } = useListPlanHoldsQuery();
  const holds = useMemo(
    () => [...(bookings ?? []).map(describeBooking), ...(plans ?? []).map(describePlan)],
    [bookings, plans],
  );

  function refetch() {
    refetchBookings();
    refetchPlans();
  }

  return { holds, refetch };
}
