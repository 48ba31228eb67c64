import { useMemo } from 'react';

import { useListEnrollmentHoldsQuery, useListHoldsQuery, useListPlanHoldsQuery } from '../api';
import { formatClassTime } from '../utils/classes';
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

const describeEnrollment = ({ id, classGroup, subscription: { payment } }) => ({
  id,
  purchaseKind: 'enrollment',
  venue: classGroup.venue,
  createdAt: payment.createdAt,
  holdExpiresAt: payment.expiresAt,
  formatSchedule: () => formatClassTime(classGroup),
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
  const { data: enrollments, refetch: refetchEnrollments } = useListEnrollmentHoldsQuery();
  const holds = useMemo(
    () => [
      ...(bookings ?? []).map(describeBooking),
      ...(plans ?? []).map(describePlan),
      ...(enrollments ?? []).map(describeEnrollment),
    ],
    [bookings, plans, enrollments],
  );

  function refetch() {
    refetchBookings();
    refetchPlans();
    refetchEnrollments();
  }

  return { holds, refetch };
}
