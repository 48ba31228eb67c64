import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { FakeMarker } from './FakeMarker';
import { drawMap } from './drawMap';
import {
  convertScreenToWorld,
  convertWorldToScreen,
  fitRegion,
  getVisibleRegion,
  projectCoordinates,
  transformCamera,
  unprojectPoint,
} from './projection';
import { useMapGestures } from './useMapGestures';
import './map.css';

/** @param {import('../../src/services/types').MapViewProps} props */
export function FakeMapView({ ref, initialRegion, padding, style, ...props }) {
  const [size, setSize] = useState(null);
  const [targetRegion, setTargetRegion] = useState(initialRegion);

  // The copy makes a repeated request for the same region object move the camera again.
  useImperativeHandle(ref, () => ({ animateToRegion: region => setTargetRegion({ ...region }) }));

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that the navigator hides measures 0 by 0, and must keep its camera.
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return (
    <View style={style} onLayout={handleLayout}>
      {size && <MapSurface {...props} {...size} {...padding} targetRegion={targetRegion} />}
    </View>
  );
}

function MapSurface(props) {
  const { width, height, top = 0, bottom = 0, targetRegion, markers, isDark } = props;
  const viewport = { width, height, top, bottom };
  const canvasRef = useRef(null);
  const [camera, setCamera] = useState(() => fitRegion(targetRegion, viewport));
  const [lastMovement, setLastMovement] = useState(null);

  const showRegion = useEffectEvent(region => {
    setCamera(fitRegion(region, viewport));
    setLastMovement({ isGesture: false });
  });
  useEffect(() => showRegion(targetRegion), [targetRegion]);

  const reportRegion = useEffectEvent(movement =>
    props.onRegionChange?.(getVisibleRegion(camera, viewport), movement),
  );
  useEffect(() => {
    if (lastMovement) {
      reportRegion(lastMovement);
    }
  }, [lastMovement]);

  useEffect(() => {
    drawMap(canvasRef.current, { camera, viewport: { width, height, top, bottom }, isDark });
  }, [camera, width, height, top, bottom, isDark]);

  const getCoordinates = point => unprojectPoint(convertScreenToWorld(point, camera, viewport));
  const gestureHandlers = useMapGestures({
    onTransform: transform => setCamera(current => transformCamera(current, viewport, transform)),
    onTransformEnd: () => setLastMovement({ isGesture: true }),
    onTap: point => props.onPress?.(getCoordinates(point)),
  });

  return (
    <div className="map">
      <canvas ref={canvasRef} data-testid="map" {...gestureHandlers} />
      {markers.map(marker => (
        <FakeMarker
          key={marker.id}
          marker={marker}
          point={convertWorldToScreen(projectCoordinates(marker.coordinates), camera, viewport)}
          onDrop={point => marker.onDragEnd(getCoordinates(point))}
        />
      ))}
    </div>
  );
}
