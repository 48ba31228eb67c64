/**
 * The `temquadra://` deep links, whose paths are also the links of notifications. Any other path,
 * such as the sign-in callback, opens nothing.
 *
 * @type {import('@react-navigation/native').LinkingOptions<object>}
 */
export const linking = {
  prefixes: ['temquadra://'],
  config: {
    // Puts Home under the linked screen, so that Back has somewhere to go.
    initialRouteName: 'Home',
    screens: {
      Home: { screens: { Bookings: 'bookings' } },
      Notifications: 'notifications',

      Venue: 'venues/:venueId',
      BookingDetail: 'bookings/:bookingId',
      PlanDetail: 'plans/:planId',
      ClassDetail: 'classes/:classId',
      EnrollmentDetail: 'enrollments/:enrollmentId',

      OwnerBookingDetail: 'owner/bookings/:bookingId',
      OwnerPlanDetail: 'owner/plans/:planId',
      ClassRoster: 'owner/classes/:classId',
      VenueChecklist: 'owner/venues/:venueId',
      PayoutAccount: 'owner/payout-account',
    },
  },
};
