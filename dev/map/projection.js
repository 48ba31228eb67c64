/**
 * Web Mercator projection. World points span 0 to 1 on both axes.
 *
 * @typedef {{x: number, y: number}} Point
 * @typedef {Point & {scale: number}} Camera The world point at the centre of the padded area, and
 *   the width of the world in pixels.
 * @typedef {{width: number, height: number, top: number, bottom: number}} Viewport The view's size
 *   and its padding.
 */

const MIN_SCALE = 256 * 2 ** 3;
const MAX_SCALE = 256 * 2 ** 20;
const RADIANS_PER_DEGREE = Math.PI / 180;

const clampScale = scale => Math.min(MAX_SCALE, Math.max(MIN_SCALE, scale));
const getPaddedHeight = ({ height, top, bottom }) => Math.max(1, height - top - bottom);

export function projectCoordinates({ lat, lng }) {
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

export function unprojectPoint({ x, y }) {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: (x - 0.5) * 360,
  };
}

export function convertWorldToScreen(point, camera, viewport) {
  return {
    x: (point.x - camera.x) * camera.scale + viewport.width / 2,
    y: (point.y - camera.y) * camera.scale + viewport.top + getPaddedHeight(viewport) / 2,
  };
}

export function convertScreenToWorld(point, camera, viewport) {
  const center = convertWorldToScreen(camera, camera, viewport);
  return {
    x: camera.x + (point.x - center.x) / camera.scale,
    y: camera.y + (point.y - center.y) / camera.scale,
  };
}

/** Returns the closest camera that shows all of `region` inside the padding. */
export function fitRegion({ lat, lng, latDelta, lngDelta }, viewport) {
  const northWest = projectCoordinates({ lat: lat + latDelta / 2, lng: lng - lngDelta / 2 });
  const southEast = projectCoordinates({ lat: lat - latDelta / 2, lng: lng + lngDelta / 2 });
  const scale = Math.min(
    viewport.width / (southEast.x - northWest.x),
    getPaddedHeight(viewport) / (southEast.y - northWest.y),
  );
  return { ...projectCoordinates({ lat, lng }), scale: clampScale(scale) };
}

/** Returns the region visible inside the padding. */
export function getVisibleRegion(camera, viewport) {
  const halfHeight = getPaddedHeight(viewport) / 2 / camera.scale;
  const north = unprojectPoint({ x: camera.x, y: camera.y - halfHeight });
  const south = unprojectPoint({ x: camera.x, y: camera.y + halfHeight });
  return {
    ...unprojectPoint(camera),
    latDelta: north.lat - south.lat,
    lngDelta: (viewport.width / camera.scale) * 360,
  };
}

/** Zooms by `factor` and moves the world point under screen point `from` to screen point `to`. */
export function transformCamera(camera, viewport, { from, to = from, factor = 1 }) {
  const anchor = convertScreenToWorld(from, camera, viewport);
  const zoomedCamera = { ...camera, scale: clampScale(camera.scale * factor) };
  const target = convertScreenToWorld(to, zoomedCamera, viewport);
  return { ...zoomedCamera, x: camera.x + anchor.x - target.x, y: camera.y + anchor.y - target.y };
}
