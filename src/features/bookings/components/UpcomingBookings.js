import { StyleSheet } from 'react-native';

import { PagedList } from '../../../components/PagedList';
import { PendingPaymentBanner } from '../../../components/PendingPaymentBanner';
import { CardSkeletons } from '../../../components/Skeleton';
import { usePagedList } from '../../../hooks/usePagedList';
import { usePendingPayments } from '../../../hooks/usePendingPayments';
import { usePlanList } from '../../../hooks/usePlanList';
import { useServerTime } from '../../../hooks/useServerTime';
import { spacing } from '../../../theme';
import { bookingPages, enrollmentPages } from '../bookingsApi';
import { createBookingEntry, listClassEntries, listPlanEntries } from '../dateEntries';
import { DateRow, MonthSection } from './DateRow';
import { NextGameCard } from './NextGameCard';
import { NoBookings } from './NoBookings';

/** Bookings, the unpaid dates of plans and class sessions, in date order. */
export function UpcomingBookings() {
  const bookingList = usePagedList(bookingPages, 'upcoming');
  const planList = usePlanList();
  const enrollmentList = usePagedList(enrollmentPages);
  const pendingPayments = usePendingPayments();
  const serverTimeMs = useServerTime();
  const hasHolds = pendingPayments.holds.length > 0;
  const entries = [
    ...bookingList.items.map(booking => createBookingEntry(booking, serverTimeMs)),
    ...planList.items.flatMap(listPlanEntries),
    ...enrollmentList.items.flatMap(listClassEntries),
  ]
    // A cached list still holds the dates that have ended since it was fetched.
    .filter(({ end }) => Date.parse(end) > serverTimeMs)
    .sort((first, second) => Date.parse(first.start) - Date.parse(second.start));
  const nextGame = entries.find(entry => entry.booking);
  // Without the bookings, the other dates would pass for the whole list.
  const items = bookingList.query.currentData ? entries : [];
  // The empty state needs all three responses, so until then the list shows a missing one's state.
  const { query } =
    (items.length === 0 &&
      [bookingList, planList, enrollmentList].find(list => !list.query.currentData)) ||
    bookingList;

  function refreshAll() {
    pendingPayments.refetch();
    planList.query.refetch();
    enrollmentList.query.refetch();
    return bookingList.refresh();
  }

  function renderEntry({ item: entry, index }) {
    if (entry !== nextGame) {
      return (
        <MonthSection start={entry.start} previousStart={items[index - 1]?.start}>
          <DateRow entry={entry} />
        </MonthSection>
      );
    }
    // The card states its own date, so it has no heading at the top of the list.
    return (
      <MonthSection start={entry.start} previousStart={(items[index - 1] ?? entry).start}>
        <NextGameCard booking={entry.booking} serverTimeMs={serverTimeMs} />
      </MonthSection>
    );
  }

  return (
    <PagedList
      list={{ ...bookingList, query, items, refresh: refreshAll }}
      header={hasHolds ? <PendingPaymentBanner /> : null}
      ListHeaderComponentStyle={styles.holds}
      skeleton={<CardSkeletons heights={[260, 90, 90]} />}
      empty={hasHolds ? null : <NoBookings scope="upcoming" icon="calendar-blank-outline" />}
      renderItem={renderEntry}
    />
  );
}

const styles = StyleSheet.create({
  holds: { gap: spacing.sm },
});
