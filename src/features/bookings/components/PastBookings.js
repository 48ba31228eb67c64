import { PagedList } from '../../../components/PagedList';
import { CardSkeletons } from '../../../components/Skeleton';
import { usePagedList } from '../../../hooks/usePagedList';
import { useServerTime } from '../../../hooks/useServerTime';
import { bookingPages } from '../bookingsApi';
import { BookingRow } from './BookingRow';
import { NoBookings } from './NoBookings';

export function PastBookings() {
  const list = usePagedList(bookingPages, 'past');
  const serverTimeMs = useServerTime();
  return (
    <PagedList
      list={list}
      skeleton={<CardSkeletons heights={[90, 90, 90, 90]} />}
      empty={<NoBookings scope="past" icon="history" />}
      renderItem={({ item: booking, index }) => (
        <BookingRow
          booking={booking}
          previousBooking={list.items[index - 1]}
          serverTimeMs={serverTimeMs}
        />
      )}
    />
  );
}
