import { useSelector } from 'react-redux';

import { useGetBookingQuery } from '../../api';
import { createPagedEndpoint } from '../../hooks/usePagedList';

/** Its argument is the scope: `upcoming` or `past`. */
export const bookingPages = createPagedEndpoint('listBookingPages', {
  getRequest: scope => ({ url: '/bookings', params: { scope } }),
  tags: ['bookings'],
});

const LIST_SELECTORS = [bookingPages.select('upcoming'), bookingPages.select('past')];

function selectListWithBooking(state, bookingId) {
  return LIST_SELECTORS.map(selectList => selectList(state)).find(list =>
    findBooking(list, bookingId),
  );
}

function findBooking(list, bookingId) {
  return list?.data?.pages.flatMap(page => page.items).find(({ id }) => id === bookingId);
}

/**
 * Queries one booking. A list's copy stands in while it is the newer one, so that a booking opens at
 * once, and offline.
 */
export function useBookingQuery(bookingId) {
  const query = useGetBookingQuery({ id: bookingId });
  const list = useSelector(state => selectListWithBooking(state, bookingId));
  const isListNewer =
    list && (!query.currentData || list.fulfilledTimeStamp > query.fulfilledTimeStamp);
  return isListNewer ? { ...query, currentData: findBooking(list, bookingId) } : query;
}

/** Keeps the upcoming bookings cached, so that their codes show offline without an earlier visit. */
export function usePrefetchUpcomingBookings() {
  bookingPages.useInfiniteQuerySubscription('upcoming');
}
