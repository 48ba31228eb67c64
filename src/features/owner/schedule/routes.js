import { BookingSearchScreen } from './screens/BookingSearchScreen';
import { EntryFormScreen } from './screens/EntryFormScreen';
import { OwnerBookingDetailScreen } from './screens/OwnerBookingDetailScreen';
import { OwnerCancellationScreen } from './screens/OwnerCancellationScreen';

export const ownerScheduleRoutes = {
  ScheduleEntryForm: EntryFormScreen,
  OwnerBookingSearch: BookingSearchScreen,
  OwnerBookingDetail: OwnerBookingDetailScreen,
  OwnerBookingCancellation: OwnerCancellationScreen,
};
