import { i18n } from '../../i18n';
import { formatWeekday } from '../../utils/datetime';
import { formatPrice } from '../../utils/money';
import { formatSports, formatSurface } from '../../utils/sports';

/** `Society · Grama sintética` */
export function formatCourtKind({ sports, surface }) {
  return [formatSports(sports), formatSurface(surface)].filter(Boolean).join(' · ');
}

/** `R$ 100 a R$ 150/h` */
export function formatPriceRange({ minPriceCents, maxPriceCents }) {
  const minPrice = formatPrice(minPriceCents);
  return minPriceCents === maxPriceCents
    ? i18n.t('venue:prices.single', { price: minPrice })
    : i18n.t('venue:prices.range', { minPrice, maxPrice: formatPrice(maxPriceCents) });
}

/** Formats consecutive `weekdays`: `Seg a Sex`. */
export function formatWeekdays(weekdays) {
  if (weekdays.length === 1) {
    return formatWeekday(weekdays[0], 'dddd');
  }
  if (weekdays.length === 7) {
    return i18n.t('venue:prices.everyDay');
  }
  return i18n.t(weekdays.length === 2 ? 'venue:prices.weekdayPair' : 'venue:prices.weekdayRange', {
    first: formatWeekday(weekdays[0]),
    last: formatWeekday(weekdays.at(-1)),
  });
}
