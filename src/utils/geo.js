import { i18n } from '../i18n';

/** @typedef {import('../services/types').Coordinates} Coordinates */

const KM_PER_LATITUDE_DEGREE = 111.2;

/** Praça da Sé, the centre of São Paulo. */
export const DEFAULT_CENTER = { lat: -23.5505, lng: -46.6333 };

/**
 * @param {Coordinates} center
 * @returns {import('../services/types').Region} The smallest region that holds `radiusKm`.
 */
export function createRegion({ lat, lng }, radiusKm) {
  const latDelta = (2 * radiusKm) / KM_PER_LATITUDE_DEGREE;
  return { lat, lng, latDelta, lngDelta: latDelta / Math.cos((lat * Math.PI) / 180) };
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
