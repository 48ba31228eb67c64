import moment from 'moment';
import { array, object, string } from 'yup';

import { WEEKDAYS } from '../../../components/WeekdayPicker';
import { i18n } from '../../../i18n';
import { formatWeekday } from '../../../utils/datetime';
import { formatAmountInput, formatPrice, priceSchema } from '../../../utils/money';

export const DEFAULT_INTERVAL = { open: '07:00', close: '23:00' };
export const MAX_COURT_NAME_LENGTH = 60;

const LUNCH_BREAK = { start: '12:00', end: '14:00' };

/** Casts the price fields, which hold typed text, to cents. */
export const pricesSchema = object({
  basePriceCents: priceSchema,
  priceRules: array(
    object({
      weekdays: array().min(1, 'ownerVenues:prices.weekdaysRequired'),
      priceCents: priceSchema,
    }),
  ),
});

/** Casts the form to the API's `CourtInput`. The server checks the opening hours. */
export const courtSchema = pricesSchema.shape({
  name: string().trim().required('ownerVenues:courtEditor.nameRequired'),
  sports: array().min(1, 'ownerVenues:courtEditor.sportsRequired'),
  surface: string().required('ownerVenues:courtEditor.surfaceRequired'),
});

/** The form's values for `court`, or blank ones. `openingHours` is an array, Sunday first. */
export function toCourtValues(court) {
  return {
    name: court?.name ?? '',
    sports: court?.sports ?? [],
    surface: court?.surface ?? '',
    openingHours: WEEKDAYS.map((_, weekday) =>
      court ? (court.openingHours[weekday] ?? []) : [DEFAULT_INTERVAL],
    ),
    basePriceCents: court ? formatAmountInput(court.basePriceCents) : '',
    priceRules: (court?.priceRules ?? []).map(rule => ({
      ...rule,
      priceCents: formatAmountInput(rule.priceCents),
    })),
  };
}

/**
 * The form's values for a court added to `courts`: a duplicate of `sourceCourt`, or blank details
 * with the hours and prices of the newest court.
 */
export function createNewCourtValues(courts, sourceCourt) {
  return sourceCourt
    ? { ...toCourtValues(sourceCourt), name: suggestCourtName(sourceCourt.name, courts) }
    : { ...toCourtValues(courts.at(-1)), name: '', sports: [], surface: '' };
}

/** Formats the lowest and the highest hourly price of a court: `R$ 100 – R$ 150/h`. */
export function formatPriceRange({ minPriceCents, maxPriceCents }) {
  return `${[...new Set([minPriceCents, maxPriceCents])].map(formatPrice).join(' – ')}/h`;
}

/** Converts values that a schema has cast to the API's shape. */
export function toCourtInput(values) {
  return { ...values, openingHours: { ...values.openingHours } };
}

/** Splits the last of `intervals` at lunchtime if it spans that; otherwise appends a later hour. */
export function addInterval(intervals) {
  const { open, close } = intervals.at(-1);
  if (open < LUNCH_BREAK.start && (close > LUNCH_BREAK.end || close <= open)) {
    const halves = [
      { open, close: LUNCH_BREAK.start },
      { open: LUNCH_BREAK.end, close },
    ];
    return [...intervals.slice(0, -1), ...halves];
  }
  const addHours = hourCount => moment.utc(close, 'HH:mm').add(hourCount, 'hours').format('HH:mm');
  return [...intervals, { open: addHours(1), close: addHours(2) }];
}

/** Returns the first numbered name after `name` that none of `courts` has: `Areia 1` gives `Areia 2`. */
export function suggestCourtName(name, courts) {
  const [, stem, digits] = /^(.*?)\s*(\d{0,3})$/.exec(name);
  for (let number = Number(digits || 1) + 1; ; number += 1) {
    const suffix = ` ${number}`;
    const candidate = (stem.slice(0, MAX_COURT_NAME_LENGTH - suffix.length) + suffix).trim();
    if (!courts.some(court => court.name === candidate)) {
      return candidate;
    }
  }
}

/** `Seg a sex`, `Sáb e dom`, `Seg, qua e sex` or `Todos os dias`. */
export function formatWeekdayList(weekdays) {
  const t = i18n.getFixedT(null, 'ownerVenues', 'weekdays');
  const sortedWeekdays = WEEKDAYS.filter(weekday => weekdays.includes(weekday));
  const names = sortedWeekdays.map(weekday => formatWeekday(weekday));
  if (names.length === WEEKDAYS.length) {
    return t('everyDay');
  }
  if (names.length < 2) {
    return names[0] ?? t('none');
  }
  const isRange = names.length > 2 && WEEKDAYS.join().includes(sortedWeekdays.join());
  const text = isRange
    ? t('range', { first: names[0], last: names.at(-1) })
    : t('list', { first: names.slice(0, -1).join(', '), last: names.at(-1) });
  // Portuguese writes weekdays in lower case inside a phrase.
  return i18n.language === 'pt' ? text[0] + text.slice(1).toLowerCase() : text;
}
