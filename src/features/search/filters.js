/**
 * The choices that narrow a search, named as the parameters of `GET /venues`.
 *
 * @typedef {{radiusKm: number, sport: string | null}} SearchFilters
 */

export const MAX_RADIUS_KM = 50;

/** @type {SearchFilters} */
export const DEFAULT_FILTERS = { radiusKm: 10, sport: null };
