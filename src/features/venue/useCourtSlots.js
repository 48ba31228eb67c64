import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo } from 'react';

import { useListHoldsQuery, useListPlanHoldsQuery, useListSlotsQuery } from '../../api';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useOfflineFallback } from '../../hooks/useOfflineFallback';
import { usePollingOptions } from '../../hooks/usePollingOptions';
import { markOwnHolds } from './slots';

const NO_HOLDS = [];

const listHeldRanges = ({ courtId, games }) => games.map(game => ({ ...game, courtId }));

/**
 * Loads the slots of `courtId` on `date` with the player's holds marked, and refetches both on a
 * timer and on focus. The API layer adds live messages, foreground and reconnection.
 */
export function useCourtSlots(courtId, date) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const pollingOptions = usePollingOptions();
  const args = { id: courtId, date };
  const slotsQuery = useOfflineFallback(useListSlotsQuery(args, pollingOptions), 'listSlots', args);
  const holdsQuery = useListHoldsQuery(undefined, pollingOptions);
  const { data: planHolds = NO_HOLDS, isFetching: isFetchingPlanHolds } = useListPlanHoldsQuery();
  const { currentData: apiSlots, refetch: refetchSlots } = slotsQuery;
  const { refetch: refetchHolds } = holdsQuery;

  const refetch = useCallback(() => {
    refetchSlots();
    refetchHolds();
  }, [refetchSlots, refetchHolds]);
  useEffect(() => navigation.addListener('focus', refetch), [navigation, refetch]);

  // Without `holds` the player's own hold would read as taken. A failure must not hide the grid.
  const isSaved = slotsQuery.savedArgs !== undefined;
  const holds = holdsQuery.currentData ?? (holdsQuery.error || isSaved ? NO_HOLDS : undefined);
  const slots = useMemo(
    () =>
      apiSlots && holds && markOwnHolds(apiSlots, [...holds, ...planHolds.flatMap(listHeldRanges)]),
    [apiSlots, holds, planHolds],
  );

  return {
    query: { ...slotsQuery, currentData: slots, refetch },
    /** False while one response may be newer than the other. */
    isSettled:
      slots !== undefined &&
      !slotsQuery.isFetching &&
      !holdsQuery.isFetching &&
      !isFetchingPlanHolds,
    isStale: slots !== undefined && (isOffline || isSaved || slotsQuery.error !== undefined),
  };
}
