import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useServices } from '../../../services/ServicesContext';
import { useTheme } from '../../../theme';
import { createRegion, getRegionRadiusKm, measureDistanceKm } from '../../../utils/geo';
import { formatPrice } from '../../../utils/money';
import { clusterPins } from '../clusters';
import { ClusterPin } from './ClusterPin';
import { PositionDot } from './PositionDot';
import { PricePin } from './PricePin';

// Framing every result would merge the nearest pins into one cluster.
const FRAMED_VENUE_COUNT = 4;
const FRAME_MARGIN_RATIO = 1.15;
const MIN_FRAME_RADIUS_KM = 1.5;
const CLUSTER_MARGIN_RATIO = 2;
// Zooming further does not separate venues that share an address.
const MIN_CLUSTER_RADIUS_KM = 0.02;
// A pin further from the centre than this part of the region is hidden or cut by an edge.
const VISIBLE_SPAN_RATIO = 0.4;
const Z_INDEXES = { userPosition: 0, venue: 1, selectedVenue: 2 };

function getFrameRadiusKm(venues) {
  const distancesKm = venues.slice(0, FRAMED_VENUE_COUNT).map(venue => venue.distanceKm);
  return Math.max(MIN_FRAME_RADIUS_KM, ...distancesKm) * FRAME_MARGIN_RATIO;
}

/**
 * The map with a price pin per venue, clustered where they would overlap.
 *
 * @param {object} props
 * @param {ReturnType<typeof import('../useVenueSearch').useVenueSearch>} props.search
 * @param {boolean} props.isFramed Moves the camera to the first results of each search.
 * @param {(venueId: string | null) => void} props.onSelectPin
 * @param {(region: object | null) => void} props.onDraggedRegionChange Null when the app, not the
 *   user, moved the camera.
 */
export function VenueMap({
  search: { center, venues, pins, isLoading },
  isFramed,
  userPosition,
  selectedVenueId,
  padding,
  onSelectPin,
  onDraggedRegionChange,
}) {
  const { t } = useTranslation('search');
  const { MapView } = useServices();
  const { isDark } = useTheme();
  const { width } = useWindowDimensions();
  const mapRef = useRef(null);
  const frameRadiusKm = getFrameRadiusKm(venues);
  const [initialRegion] = useState(() => createRegion(center, frameRadiusKm));
  const [region, setRegion] = useState(initialRegion);
  const selectedPin = pins.find(pin => pin.id === selectedVenueId);

  useEffect(() => {
    if (isFramed && !isLoading) {
      mapRef.current.animateToRegion(createRegion(center, frameRadiusKm));
    }
  }, [center, frameRadiusKm, isFramed, isLoading]);

  const revealSelectedPin = useEffectEvent(() => {
    const { lat, lng } = selectedPin ?? region;
    const isOutside =
      Math.abs(lat - region.lat) > region.latDelta * VISIBLE_SPAN_RATIO ||
      Math.abs(lng - region.lng) > region.lngDelta * VISIBLE_SPAN_RATIO;
    if (isOutside) {
      mapRef.current.animateToRegion(createRegion({ lat, lng }, getRegionRadiusKm(region)));
    }
  });
  useEffect(() => revealSelectedPin(), [selectedVenueId]);

  const groups = useMemo(
    () =>
      clusterPins(
        pins.filter(pin => pin !== selectedPin),
        region.lngDelta,
        width,
      ),
    [pins, selectedPin, region.lngDelta, width],
  );

  function handleRegionChange(nextRegion, { isGesture }) {
    setRegion(nextRegion);
    onDraggedRegionChange(isGesture ? nextRegion : null);
  }

  function expandCluster(cluster) {
    const radiusKm = Math.max(...cluster.pins.map(pin => measureDistanceKm(cluster, pin)));
    if (radiusKm < MIN_CLUSTER_RADIUS_KM) {
      onSelectPin(cluster.pins[0].id);
    } else {
      mapRef.current.animateToRegion(createRegion(cluster, radiusKm * CLUSTER_MARGIN_RATIO));
    }
  }

  function createClusterMarker(cluster) {
    const venueCount = cluster.pins.length;
    return {
      id: `cluster-${cluster.pins[0].id}`,
      coordinates: { lat: cluster.lat, lng: cluster.lng },
      content: <ClusterPin venueCount={venueCount} />,
      contentKey: [venueCount, isDark].join(),
      accessibilityLabel: t('map.cluster', { venueCount }),
      zIndex: Z_INDEXES.venue,
      onPress: () => expandCluster(cluster),
    };
  }

  function createVenueMarker(pin) {
    const isSelected = pin === selectedPin;
    const price = formatPrice(pin.minPriceCents);
    return {
      id: pin.id,
      coordinates: { lat: pin.lat, lng: pin.lng },
      content: <PricePin sport={pin.sport} price={price} isSelected={isSelected} />,
      contentKey: [pin.sport, price, isSelected, isDark].join(),
      accessibilityLabel: t('map.pin', { name: pin.name, price }),
      zIndex: isSelected ? Z_INDEXES.selectedVenue : Z_INDEXES.venue,
      onPress: () => onSelectPin(pin.id),
    };
  }

  const markers = groups.map(group =>
    group.pins.length > 1 ? createClusterMarker(group) : createVenueMarker(group.pins[0]),
  );
  if (selectedPin) {
    markers.push(createVenueMarker(selectedPin));
  }
  if (userPosition) {
    markers.push({
      id: 'userPosition',
      coordinates: userPosition,
      content: <PositionDot />,
      contentKey: 'userPosition',
      accessibilityLabel: t('map.userPosition'),
      zIndex: Z_INDEXES.userPosition,
    });
  }

  return (
    <MapView
      ref={mapRef}
      initialRegion={initialRegion}
      markers={markers}
      isDark={isDark}
      padding={padding}
      onRegionChange={handleRegionChange}
      onPress={() => onSelectPin(null)}
      style={StyleSheet.absoluteFill}
    />
  );
}
