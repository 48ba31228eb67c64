import { useDispatch, useSelector } from 'react-redux';

import { useSearchArea } from '../../hooks/useSearchArea';
import { useVenueToday } from '../../hooks/useServerTime';
import { setSearchRadius } from '../../state/searchAreaSlice';
import { DEFAULT_TIME_ZONE } from '../../utils/datetime';
import { dropPastDate } from './filters';
import { selectFilters, updateFilters } from './searchSlice';

/**
 * The searched area and the filters. `args` are the parameters of `GET /venues` that they make.
 *
 * @typedef {ReturnType<typeof useSearchFilters>} SearchCriteria
 */
export function useSearchFilters() {
  const dispatch = useDispatch();
  const today = useVenueToday(DEFAULT_TIME_ZONE);
  const area = useSearchArea();
  const filters = dropPastDate(useSelector(selectFilters), today);

  return {
    today,
    area,
    filters,
    args: { ...area.center, radiusKm: area.radiusKm, ...filters },
    changeFilters: changes => dispatch(updateFilters({ ...filters, ...changes })),
    changeRadius: radiusKm => dispatch(setSearchRadius(radiusKm)),
  };
}
