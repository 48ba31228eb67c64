import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState } from 'react';

import { roundCoordinates } from '../../utils/geo';
import { DEFAULT_FILTERS } from './filters';
import { useSearchVenuePagesInfiniteQuery } from './searchApi';

/**
 * Holds the filters and searches around `center`. `venues` joins the pages loaded so far.
 *
 * @param {import('../../services/types').Coordinates | null} center Null postpones the search.
 */
export function useVenueSearch(center) {
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const query = useSearchVenuePagesInfiniteQuery(
    center ? { ...roundCoordinates(center), ...filters } : skipToken,
  );
  const pages = query.currentData?.pages;
  const venues = useMemo(() => pages?.flatMap(page => page.items) ?? [], [pages]);

  return {
    query,
    venues,
    isLoading: !pages && !query.error,
    totalCount: pages?.[0].totalCount,
    filters,
    updateFilters: changes => setFilters(current => ({ ...current, ...changes })),
  };
}
