import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '../../../services/ServicesContext';
import { useTheme } from '../../../theme';
import { createRegion } from '../../../utils/geo';
import { formatPrice } from '../../../utils/money';
import { PositionDot } from './PositionDot';
import { PricePin } from './PricePin';

// Framing every result would pile the nearest pins on top of each other.
const FRAMED_VENUE_COUNT = 4;
const FRAME_MARGIN_RATIO = 1.15;
const MIN_FRAME_RADIUS_KM = 1.5;

function getFrameRadiusKm(venues) {
  const distancesKm = venues.slice(0, FRAMED_VENUE_COUNT).map(venue => venue.distanceKm);
  return Math.max(MIN_FRAME_RADIUS_KM, ...distancesKm) * FRAME_MARGIN_RATIO;
}

/**
 * The map with a price pin per venue. It frames the first results around `center`.
 *
 * @param {object} props
 * @param {string | null} props.sport The filtered sport, which every pin then shows.
 * @param {boolean} props.isLoading Keeps the camera still until the results arrive.
 * @param {(venueId: string | null) => void} props.onSelectVenue
 */
export function VenueMap({
  center,
  userPosition,
  venues,
  sport,
  isLoading,
  selectedVenueId,
  padding,
  onSelectVenue,
}) {
  const { t } = useTranslation('search');
  const { MapView } = useServices();
  const { isDark } = useTheme();
  const mapRef = useRef(null);
  const frameRadiusKm = getFrameRadiusKm(venues);

  useEffect(() => {
    if (!isLoading) {
      mapRef.current.animateToRegion(createRegion(center, frameRadiusKm));
    }
  }, [center, frameRadiusKm, isLoading]);

  function createVenueMarker(venue, index) {
    const isSelected = venue.id === selectedVenueId;
    const price = formatPrice(venue.minPriceCents);
    const pinSport = sport ?? venue.sports[0];
    return {
      id: venue.id,
      coordinates: { lat: venue.lat, lng: venue.lng },
      content: <PricePin sport={pinSport} price={price} isSelected={isSelected} />,
      contentKey: [pinSport, price, isSelected, isDark].join(),
      accessibilityLabel: t('map.pin', { name: venue.name, price }),
      // Where pins overlap, the selected one is on top, then the earlier result.
      zIndex: isSelected ? venues.length + 1 : venues.length - index,
      onPress: () => onSelectVenue(venue.id),
    };
  }

  const markers = venues.map(createVenueMarker);
  if (userPosition) {
    markers.push({
      id: 'userPosition',
      coordinates: userPosition,
      content: <PositionDot />,
      contentKey: 'userPosition',
      accessibilityLabel: t('map.userPosition'),
      zIndex: 0,
    });
  }

  return (
    <MapView
      ref={mapRef}
      initialRegion={createRegion(center, frameRadiusKm)}
      markers={markers}
      isDark={isDark}
      padding={padding}
      onPress={() => onSelectVenue(null)}
      style={StyleSheet.absoluteFill}
    />
  );
}
