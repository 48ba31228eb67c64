/** The kinds of entry that have a screen of their own. */
export const ENTRY_ROUTES = {
  booking: bookingId => ['OwnerBookingDetail', { bookingId }],
  plan: planId => ['OwnerPlanDetail', { planId }],
  class: classId => ['ClassRoster', { classId }],
};
