import { EnrollmentList } from './components/EnrollmentList';
import { PastBookings } from './components/PastBookings';
import { UpcomingBookings } from './components/UpcomingBookings';
import { BookingDetailScreen } from './screens/BookingDetailScreen';
import { BookingsScreen } from './screens/BookingsScreen';
import { InvitationScreen } from './screens/InvitationScreen';

/** @type {import('./screens/BookingsScreen').Segment[]} */
export const bookingSegments = [
  { name: 'upcoming', titleKey: 'bookings:upcoming.title', component: UpcomingBookings },
  { name: 'past', titleKey: 'bookings:past.title', component: PastBookings },
];

export const enrollmentSegment = {
  name: 'classes',
  titleKey: 'classes:title',
  component: EnrollmentList,
};

/** Other features contribute `segments`, so the navigator passes them in. */
export function createBookingsTab(segments) {
  const BookingsTab = screenProps => <BookingsScreen {...screenProps} segments={segments} />;
  return {
    name: 'Bookings',
    titleKey: 'bookings:title',
    icon: 'calendar-check-outline',
    component: BookingsTab,
  };
}

export const bookingRoutes = {
  BookingDetail: BookingDetailScreen,
  Invitation: InvitationScreen,
};
