import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import NativeMapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { darkMapStyle, lightMapStyle } from '../theme/mapStyle';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const CAMERA_ANIMATION_MS = 250;
// The SDK draws a marker from a snapshot of its content and reports no event once it has one.
const MARKER_TRACKING_MS = 500;

function toNativeCoordinates({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

function fromNativeCoordinates({ latitude, longitude }) {
  return { lat: latitude, lng: longitude };
}

function toNativeRegion({ latDelta, lngDelta, ...center }) {
  return { ...toNativeCoordinates(center), latitudeDelta: latDelta, longitudeDelta: lngDelta };
}

function fromNativeRegion({ latitudeDelta, longitudeDelta, ...center }) {
  return { ...fromNativeCoordinates(center), latDelta: latitudeDelta, lngDelta: longitudeDelta };
}

/** @param {{marker: import('./types').MapMarker}} props */
function MapMarker({ marker }) {
  const { coordinates, content, contentKey, accessibilityLabel, zIndex, onPress, onDragEnd } =
    marker;
  const markerRef = useRef(null);
  const [isTracking, setIsTracking] = useState(true);

  // Tracking takes a snapshot on every frame, so it runs only briefly after the content changes.
  useEffect(() => {
    setIsTracking(true);
    // On Android, tracking misses a change that leaves the layout the same.
    markerRef.current.redraw();
    const timer = setTimeout(() => setIsTracking(false), MARKER_TRACKING_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);

  return (
    <Marker
      ref={markerRef}
      coordinate={toNativeCoordinates(coordinates)}
      anchor={CENTER_ANCHOR}
      accessibilityLabel={accessibilityLabel}
      zIndex={zIndex}
      tracksViewChanges={isTracking}
      draggable={Boolean(onDragEnd)}
      onPress={() => onPress?.()}
      onDragEnd={event => onDragEnd(fromNativeCoordinates(event.nativeEvent.coordinate))}
    >
      <View collapsable={false}>{content}</View>
    </Marker>
  );
}

/** @param {import('./types').MapViewProps} props */
export function MapView({
  ref,
  initialRegion,
  markers,
  isDark,
  padding,
  onRegionChange,
  onPress,
  style,
}) {
  const mapRef = useRef(null);
  const animationMs = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;

  useImperativeHandle(
    ref,
    () => ({
      animateToRegion: region =>
        mapRef.current.animateToRegion(toNativeRegion(region), animationMs),
    }),
    [animationMs],
  );

  function handlePress({ nativeEvent }) {
    // A press on a marker also reaches the map.
    if (nativeEvent.action !== 'marker-press') {
      onPress?.(fromNativeCoordinates(nativeEvent.coordinate));
    }
  }

  return (
    <NativeMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={style}
      initialRegion={toNativeRegion(initialRegion)}
      mapPadding={{ top: 0, bottom: 0, left: 0, right: 0, ...padding }}
      // The SDK's own dark scheme follows the system, and Android cannot change it after mounting.
      userInterfaceStyle="light"
      customMapStyle={isDark ? darkMapStyle : lightMapStyle}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      showsIndoors={false}
      toolbarEnabled={false}
      onPress={handlePress}
      onRegionChangeComplete={(region, { isGesture }) =>
        onRegionChange?.(fromNativeRegion(region), { isGesture: Boolean(isGesture) })
      }
    >
      {markers.map(marker => (
        <MapMarker key={marker.id} marker={marker} />
      ))}
    </NativeMapView>
  );
}
