import { StyleSheet } from 'react-native';

import { PagedList } from '../../../components/PagedList';
import { PendingPaymentBanner } from '../../../components/PendingPaymentBanner';
import { CardSkeletons } from '../../../components/Skeleton';
import { usePagedList } from '../../../hooks/usePagedList';
import { usePendingPayments } from '../../../hooks/usePendingPayments';
import { useServerTime } from '../../../hooks/useServerTime';
import { spacing } from '../../../theme';
import { bookingPages } from '../bookingsApi';
import { getBookingPhase, isActivePhase } from '../bookingState';
import { BookingRow } from './BookingRow';
import { NextGameCard } from './NextGameCard';
import { NoBookings } from './NoBookings';

export function UpcomingBookings() {
  const list = usePagedList(bookingPages, 'upcoming');
  const pendingPayments = usePendingPayments();
  const serverTimeMs = useServerTime();
  const hasHolds = pendingPayments.holds.length > 0;
  // A cached list still holds the games that have ended since it was fetched.
  const items = list.items.filter(booking => isActivePhase(getBookingPhase(booking, serverTimeMs)));

  function refreshListAndHolds() {
    pendingPayments.refetch();
    return list.refresh();
  }

  return (
    <PagedList
      list={{ ...list, items, refresh: refreshListAndHolds }}
      header={hasHolds ? <PendingPaymentBanner /> : null}
      ListHeaderComponentStyle={styles.holds}
      skeleton={<CardSkeletons heights={[260, 90, 90]} />}
      empty={hasHolds ? null : <NoBookings scope="upcoming" icon="calendar-blank-outline" />}
      renderItem={({ item: booking, index }) => {
        const Item = index === 0 ? NextGameCard : BookingRow;
        return (
          <Item booking={booking} previousBooking={items[index - 1]} serverTimeMs={serverTimeMs} />
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  holds: { gap: spacing.sm },
});
