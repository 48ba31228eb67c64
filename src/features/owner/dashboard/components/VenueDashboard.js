import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetDashboardQuery, useGetScheduleQuery } from '../../../../api';
import { useLiveVenue } from '../../../../api/live';
import { ErrorNotice } from '../../../../components/Notice';
import { QueryView } from '../../../../components/QueryView';
import { Skeleton, SkeletonGroup } from '../../../../components/Skeleton';
import { useIsOffline } from '../../../../hooks/useIsOffline';
import { usePollingOptions } from '../../../../hooks/usePollingOptions';
import { radii, spacing } from '../../../../theme';
import { formatPrice } from '../../../../utils/money';
import { calculateOccupancyPercent, listBookings } from '../daySummary';
import { RevenueCard } from './RevenueCard';
import { Shortcuts } from './Shortcuts';
import { StatCard } from './StatCard';
import { TodayBookings } from './TodayBookings';
import { VenueStatusCard } from './VenueStatusCard';

export function DashboardSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={256} radius={radii.card} />
      <View style={styles.stats}>
        <Skeleton height={92} radius={radii.card} style={styles.statSkeleton} />
        <Skeleton height={92} radius={radii.card} style={styles.statSkeleton} />
      </View>
      <Skeleton width={72} height={24} />
      <Skeleton height={200} radius={radii.card} />
    </SkeletonGroup>
  );
}

/** Returns the venue's figures and its schedule for `today` as one query result. */
function useDashboardQuery(venueId, today) {
  const pollingOptions = usePollingOptions();
  const queries = [
    useGetDashboardQuery({ id: venueId, date: today }, pollingOptions),
    useGetScheduleQuery({ id: venueId, date: today }, pollingOptions),
  ];
  const [dashboard, schedule] = queries.map(query => query.currentData);
  return {
    currentData: dashboard && schedule && { dashboard, schedule },
    error: queries.find(query => query.error)?.error,
    isFetching: queries.some(query => query.isFetching),
    refetch: () => queries.forEach(query => query.refetch()),
  };
}

function Figures({ venueId, dashboard, schedule }) {
  const { t } = useTranslation('ownerDashboard');
  const navigation = useNavigation();
  const { pendingBalanceCents, pendingBalanceCount } = dashboard;
  const bookings = listBookings(schedule);
  const percent = calculateOccupancyPercent(schedule);
  const openSchedule = () => navigation.navigate('Schedule', { date: undefined });

  return (
    <View style={styles.figures}>
      <RevenueCard dashboard={dashboard} />
      <View style={styles.stats}>
        <StatCard
          label={t('today.count')}
          value={bookings.length}
          caption={percent === undefined ? t('today.closed') : t('today.occupancy', { percent })}
          onPress={openSchedule}
        />
        <StatCard
          label={t('balances.title')}
          value={formatPrice(pendingBalanceCents)}
          valueColor={pendingBalanceCents > 0 ? 'warning' : 'text'}
          caption={t('balances.count', { count: pendingBalanceCount })}
          onPress={() => navigation.navigate('OwnerPendingBalances', { venueId })}
        />
      </View>
      <TodayBookings bookings={bookings} onOpenSchedule={openSchedule} />
    </View>
  );
}

export function VenueDashboard({ venue, today }) {
  const isOffline = useIsOffline();
  const query = useDashboardQuery(venue.id, today);
  useLiveVenue(venue.id);

  return (
    <>
      {venue.status !== 'live' && <VenueStatusCard venue={venue} />}
      <QueryView query={query} skeleton={<DashboardSkeleton />}>
        {data => (
          <>
            {!isOffline && <ErrorNotice error={query.error} />}
            <Figures venueId={venue.id} {...data} />
          </>
        )}
      </QueryView>
      <Shortcuts venueId={venue.id} />
    </>
  );
}

const styles = StyleSheet.create({
  figures: { gap: spacing.md },
  stats: { flexDirection: 'row', gap: spacing.sm },
  statSkeleton: { flex: 1 },
});
