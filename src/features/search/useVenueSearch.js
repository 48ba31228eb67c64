import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { useListVenuePinsQuery, useSearchVenuesQuery } from '../../api';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useOfflineFallback } from '../../hooks/useOfflineFallback';
import { usePagedList } from '../../hooks/usePagedList';
import { venuePagesEndpoint } from './searchApi';
import { selectFilters } from './searchSlice';

const POLL_INTERVAL_MS = 60000;

function toPin({ id, name, lat, lng, sports, minPriceCents }) {
  return { id, name, lat, lng, sport: sports[0], minPriceCents };
}

/** Pins for the loaded venues and, when there are more pages, for the venues on those. */
function usePins(args, venues, hasSeveralPages) {
  const { currentData: allPins } = useListVenuePinsQuery(
    { ...args, sort: undefined },
    { skip: !hasSeveralPages },
  );
  return useMemo(() => {
    const otherPins = allPins?.filter(pin => !venues.some(venue => venue.id === pin.id)) ?? [];
    return [...venues.map(toPin), ...otherPins];
  }, [venues, allPins]);
}

/**
 * Runs the search of `criteria`. `venues` joins the pages loaded so far. Without an answer, it is
 * the saved result; `isStale` then forbids showing free hours.
 *
 * @param {import('./useSearchFilters').SearchCriteria} criteria
 * @param {{isPostponed: boolean}} options
 */
export function useVenueSearch({ args, area }, { isPostponed }) {
  const isOffline = useIsOffline();
  const list = usePagedList(venuePagesEndpoint, args, {
    skip: isPostponed,
    pollingInterval: useIsFocused() ? POLL_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });

  // Polling pauses while another screen is open.
  const navigation = useNavigation();
  const { refetch, isUninitialized } = list.query;
  useEffect(
    () => (isUninitialized ? undefined : navigation.addListener('focus', refetch)),
    [navigation, refetch, isUninitialized],
  );

  // After a cold start the device is rarely where it last searched. The last result still applies
  // until the player asks for something else.
  const filters = useSelector(selectFilters);
  const [initial] = useState({ filters, radiusKm: area.radiusKm });
  const acceptsLatest =
    area.source === 'device' && filters === initial.filters && area.radiusKm === initial.radiusKm;
  const query = useOfflineFallback(list.query, venuePagesEndpoint.name, args, { acceptsLatest });

  const pages = query.currentData?.pages;
  const venues = useMemo(() => pages?.flatMap(page => page.items) ?? [], [pages]);
  const { savedArgs } = query;
  const center = useMemo(
    () => (savedArgs ? { lat: savedArgs.lat, lng: savedArgs.lng } : area.center),
    [savedArgs, area.center],
  );

  return {
    query,
    center,
    venues,
    pins: usePins(args, venues, !savedArgs && Boolean(pages?.[0].nextCursor)),
    isLoading: !pages && !query.error,
    isStale:
      isOffline ||
      savedArgs !== undefined ||
      (query.error !== undefined && !query.isFetchNextPageError),
    totalCount: savedArgs ? venues.length : pages?.[0].totalCount,
    loadNextPage: list.loadNextPage,
  };
}

/**
 * Returns `venues` with the venue of the pressed pin first, because the sheet's list does not
 * scroll until the sheet is fully open. A venue on a later page is fetched alone.
 */
export function usePinnedVenueFirst(venues, pinnedVenueId, args) {
  const loadedVenue = venues.find(venue => venue.id === pinnedVenueId);
  const { currentData: page } = useSearchVenuesQuery(
    { ...args, venueId: pinnedVenueId },
    { skip: !pinnedVenueId || loadedVenue !== undefined },
  );
  const pinnedVenue = loadedVenue ?? page?.items[0];
  return useMemo(
    () => (pinnedVenue ? [pinnedVenue, ...venues.filter(venue => venue !== pinnedVenue)] : venues),
    [venues, pinnedVenue],
  );
}
