import { i18n } from '../i18n';

/** @typedef {import('../services/types').Coordinates} Coordinates */

const KM_PER_LATITUDE_DEGREE = 111.2;

/** Praça da Sé, the centre of São Paulo. */
export const DEFAULT_CENTER = { lat: -23.5505, lng: -46.6333 };

/** The length of a degree of longitude at `lat`, relative to a degree of latitude. */
const getLngScale = lat => Math.cos((lat * Math.PI) / 180);

/**
 * @param {Coordinates} center
 * @returns {import('../services/types').Region} The smallest region that holds `radiusKm`.
 */
export function createRegion({ lat, lng }, radiusKm) {
  const latDelta = (2 * radiusKm) / KM_PER_LATITUDE_DEGREE;
  return { lat, lng, latDelta, lngDelta: latDelta / getLngScale(lat) };
}

/** Returns the radius of the largest circle inside `region`. */
export function getRegionRadiusKm({ lat, latDelta, lngDelta }) {
  return (Math.min(latDelta, lngDelta * getLngScale(lat)) / 2) * KM_PER_LATITUDE_DEGREE;
}

/** Treats the Earth as flat, which is exact enough within one view of the map. */
export function measureDistanceKm(from, to) {
  const lngDelta = (to.lng - from.lng) * getLngScale(from.lat);
  return Math.hypot(to.lat - from.lat, lngDelta) * KM_PER_LATITUDE_DEGREE;
}

/** Rounds to about 100 m, so that GPS drift gives the same coordinates. */
export function roundCoordinates({ lat, lng }) {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}

/** `0,8 km`, `12 km` */
export function formatDistance(distanceKm) {
  const maximumFractionDigits = distanceKm < 10 ? 1 : 0;
  return `${Math.max(distanceKm, 0.1).toLocaleString(i18n.language, { maximumFractionDigits })} km`;
}
