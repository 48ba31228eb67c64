import { useSelector } from 'react-redux';

import { useGetBookingQuery } from '../../api';
import { createPagedEndpoint } from '../../hooks/usePagedList';
import { selectSavedResponse } from '../../state/offlineCacheSlice';

/** Its argument is the scope: `upcoming` or `past`. */
export const bookingPages = createPagedEndpoint('listBookingPages', {
  getRequest: scope => ({ url: '/bookings', params: { scope } }),
  tags: ['bookings'],
});

export const enrollmentPages = createPagedEndpoint('listEnrollmentPages', {
  getRequest: () => ({ url: '/enrollments' }),
  tags: ['classes', 'bookings'],
});

function findBooking(savedList, bookingId) {
  return savedList?.data.pages.flatMap(page => page.items).find(({ id }) => id === bookingId);
}

function selectSavedListWithBooking(state, bookingId) {
  return ['past', 'upcoming']
    .map(scope => selectSavedResponse(state, bookingPages.name, scope))
    .find(savedList => findBooking(savedList, bookingId));
}

/**
 * Queries one booking. A saved list's copy stands in while it is the newer one, so that a booking
 * opens at once, and offline.
 */
export function useBookingQuery(bookingId) {
  const query = useGetBookingQuery({ id: bookingId });
  const savedList = useSelector(state => selectSavedListWithBooking(state, bookingId));
  const isListNewer =
    savedList && (!query.currentData || savedList.savedAtMs > query.fulfilledTimeStamp);
  return isListNewer ? { ...query, currentData: findBooking(savedList, bookingId) } : query;
}

/** Keeps the upcoming bookings saved, so that their codes show offline without an earlier visit. */
export function usePrefetchUpcomingBookings() {
  bookingPages.useInfiniteQuerySubscription('upcoming');
}
