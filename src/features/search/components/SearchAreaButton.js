import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button } from '../../../components/Button';
import {
  MAX_RADIUS_KM,
  RADIUS_OPTIONS_KM,
  setSearchCenter,
  setSearchRadius,
} from '../../../state/searchAreaSlice';
import { radii, shadows } from '../../../theme';
import { getRegionRadiusKm, measureDistanceKm } from '../../../utils/geo';

// A smaller drag, relative to the visible radius, is a look around the same area.
const MIN_DRAG_RATIO = 0.4;
// More than the rounding of a search's centre.
const MIN_DRAG_KM = 0.15;

/** Offers to search `region`, the visible part of the map, once it differs from `area`. */
export function SearchAreaButton({ region, area }) {
  const { t } = useTranslation('search');
  const dispatch = useDispatch();
  const visibleRadiusKm = getRegionRadiusKm(region);
  const radiusKm = Math.max(
    area.radiusKm,
    RADIUS_OPTIONS_KM.find(option => option >= visibleRadiusKm) ?? MAX_RADIUS_KM,
  );
  const minDragKm = Math.max(MIN_DRAG_KM, visibleRadiusKm * MIN_DRAG_RATIO);

  if (measureDistanceKm(area.center, region) < minDragKm && radiusKm === area.radiusKm) {
    return null;
  }

  function searchRegion() {
    dispatch(setSearchCenter({ center: region, source: 'map' }));
    dispatch(setSearchRadius(radiusKm));
  }

  return (
    <Button
      isCompact
      icon="refresh"
      label={t('map.searchArea')}
      onPress={searchRegion}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    alignSelf: 'center',
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
});
