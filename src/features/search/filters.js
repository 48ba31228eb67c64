import { i18n } from '../../i18n';
import { formatRelativeDate } from '../../utils/datetime';
import { formatPrice } from '../../utils/money';

/**
 * The choices that narrow or order a search, named as the parameters of `GET /venues`. Null does
 * not filter.
 *
 * @typedef {object} SearchFilters
 * @property {string | null} sport
 * @property {string | null} date
 * @property {string | null} startTime
 * @property {number} hourCount
 * @property {number | null} minPriceCents
 * @property {number | null} maxPriceCents
 * @property {'distance' | 'price'} sort
 */

export const SORT_OPTIONS = ['distance', 'price'];

export const ANY_TIME = { date: null, startTime: null, hourCount: 1 };
export const NO_FILTERS = { ...ANY_TIME, sport: null, minPriceCents: null, maxPriceCents: null };

/** Drops the day and time of persisted `filters` once that day has passed. */
export function dropPastDate(filters, today) {
  return filters.date !== null && filters.date < today ? { ...filters, ...ANY_TIME } : filters;
}

/** Counts sport, time and price as one filter each. */
export function countFilters({ sport, date, minPriceCents, maxPriceCents }) {
  return [sport, date, minPriceCents ?? maxPriceCents].filter(value => value !== null).length;
}

function formatPriceFilter({ minPriceCents, maxPriceCents }) {
  const [minPrice, maxPrice] = [minPriceCents, maxPriceCents].map(
    cents => cents !== null && formatPrice(cents),
  );
  if (minPrice && maxPrice) {
    return i18n.t('search:summary.priceRange', { minPrice, maxPrice });
  }
  if (minPrice) {
    return i18n.t('search:summary.minPrice', { minPrice });
  }
  return maxPrice && i18n.t('search:summary.maxPrice', { maxPrice });
}

/** `Hoje · 19:00 · 2 h · até 10 km` */
export function formatFilterSummary(filters, radiusKm, today) {
  const { date, startTime, hourCount } = filters;
  return [
    date ? formatRelativeDate(date, today) : i18n.t('search:filters.anyDay'),
    startTime,
    hourCount > 1 && i18n.t('search:summary.hourCount', { hourCount }),
    formatPriceFilter(filters),
    i18n.t('search:summary.radius', { radiusKm }),
  ]
    .filter(Boolean)
    .join(' · ');
}
