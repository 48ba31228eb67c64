import { useSelector } from 'react-redux';

import { useListOwnerVenuesQuery } from '../api';
import { selectSelectedVenueId } from '../state/ownerSlice';

/** Returns the owner's venues, their query, and the one chosen: by default the first live one. */
export function useSelectedVenue() {
  const query = useListOwnerVenuesQuery();
  const selectedVenueId = useSelector(selectSelectedVenueId);
  const venues = query.currentData?.items ?? [];
  const venue =
    venues.find(({ id }) => id === selectedVenueId) ??
    venues.find(({ status }) => status === 'live') ??
    venues[0];
  return { query, venues, venue };
}
