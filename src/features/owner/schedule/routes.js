import { BookingSearchScreen } from './screens/BookingSearchScreen';
import { EntryFormScreen } from './screens/EntryFormScreen';
import { OwnerBookingDetailScreen } from './screens/OwnerBookingDetailScreen';
import { OwnerCancellationScreen } from './screens/OwnerCancellationScreen';
import { ScheduleScreen } from './screens/ScheduleScreen';

export const scheduleTab = {
  name: 'Schedule',
  titleKey: 'ownerSchedule:title',
  icon: 'calendar-clock-outline',
  component: ScheduleScreen,
};

export const ownerScheduleRoutes = {
  ScheduleEntryForm: EntryFormScreen,
  OwnerBookingSearch: BookingSearchScreen,
  OwnerBookingDetail: OwnerBookingDetailScreen,
  OwnerBookingCancellation: OwnerCancellationScreen,
};
