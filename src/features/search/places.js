import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useGetNearestPlaceQuery } from '../../api';
import { selectSearchArea, setSearchLabel } from '../../state/searchAreaSlice';

/** `Pinheiros, São Paulo` or `Campinas, SP` */
export function formatPlace({ district, city, state }) {
  return district ? `${district}, ${city}` : `${city}, ${state}`;
}

/** Names a searched area that came from the device or the map after the nearest place. */
export function useAreaLabelLookup() {
  const dispatch = useDispatch();
  const { center, label } = useSelector(selectSearchArea);
  const { currentData: place } = useGetNearestPlaceQuery(center, { skip: label !== null });

  useEffect(() => {
    if (place) {
      dispatch(setSearchLabel(formatPlace(place)));
    }
  }, [place, dispatch]);
}
