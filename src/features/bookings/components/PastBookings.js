import { PagedList } from '../../../components/PagedList';
import { CardSkeletons } from '../../../components/Skeleton';
import { usePagedList } from '../../../hooks/usePagedList';
import { useServerTime } from '../../../hooks/useServerTime';
import { bookingPages } from '../bookingsApi';
import { createBookingEntry } from '../dateEntries';
import { DateRow, MonthSection } from './DateRow';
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
        <MonthSection start={booking.start} previousStart={list.items[index - 1]?.start}>
          <DateRow entry={createBookingEntry(booking, serverTimeMs)} />
        </MonthSection>
      )}
    />
  );
}
