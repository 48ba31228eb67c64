/**
 * The API sends each time with its venue's UTC offset, and these functions keep that offset, so
 * the phone's time zone never changes what is shown. A `date` is `YYYY-MM-DD` in venue time.
 */
import 'moment/locale/pt-br';
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

import { i18n } from '../i18n';

export const DEFAULT_TIME_ZONE = 'America/Sao_Paulo';
export const BOOKABLE_DAY_COUNT = 30;

const DATE_FORMAT = 'YYYY-MM-DD';
const MOMENT_LOCALES = { pt: 'pt-br', en: 'en' };

/** @param {string} value An RFC 3339 time or a date. */
export function parseVenueTime(value) {
  return moment.parseZone(value).locale(MOMENT_LOCALES[i18n.language]);
}

/** Returns the instant `timeMs` as an RFC 3339 time in `timeZone`. */
export function toVenueTime(timeMs, timeZone) {
  return moment.tz(timeMs, timeZone).format();
}

/** Returns the RFC 3339 time of `date` at `timeOfDay` (`HH:mm`) in `timeZone`. */
export function createVenueTime(date, timeOfDay, timeZone) {
  return moment.tz(`${date} ${timeOfDay}`, timeZone).format();
}

export function getVenueDate(timeMs, timeZone) {
  return moment.tz(timeMs, timeZone).format(DATE_FORMAT);
}

export function addDays(date, dayCount) {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

export function listDates(firstDate, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}

/** Formats `value` with a moment `pattern`, starting with a capital letter. */
export function formatDate(value, pattern) {
  const text = parseVenueTime(value).format(pattern);
  return text[0].toUpperCase() + text.slice(1);
}

/** `Ter, 12 jan` */
export function formatShortDate(value) {
  return formatDate(value, i18n.t('dates.shortFormat'));
}

/** `ter, 12 jan` or `Tue, 12 Jan`, for the middle of a sentence. */
export function formatInlineDate(value) {
  return parseVenueTime(value).format(i18n.t('dates.shortFormat'));
}

/** `Terça-feira, 12 de janeiro` */
export function formatLongDate(value) {
  return formatDate(value, i18n.t('dates.longFormat'));
}

/** `Hoje`, `Amanhã` or the short date. */
export function formatRelativeDate(value, today) {
  const date = parseVenueTime(value).format(DATE_FORMAT);
  if (date === today) {
    return i18n.t('dates.today');
  }
  return date === addDays(today, 1) ? i18n.t('dates.tomorrow') : formatShortDate(value);
}

/** Formats `weekday` (0 is Sunday) as `Ter` with pattern `ddd`, or `Terça-feira` with `dddd`. */
export function formatWeekday(weekday, pattern = 'ddd') {
  return formatDate(moment.utc().day(weekday).format(DATE_FORMAT), pattern);
}

/** `18:00` */
export function formatTime(time) {
  return parseVenueTime(time).format('HH:mm');
}

/** `18:00 – 20:00` */
export function formatTimeRange(start, end) {
  return `${formatTime(start)} – ${formatTime(end)}`;
}

/** `Ter, 12 jan · 18:00 – 20:00` */
export function formatDateAndTimeRange(start, end) {
  return `${formatShortDate(start)} · ${formatTimeRange(start, end)}`;
}

/** `14:12` */
export function formatCountdown(remainingMs) {
  return moment.utc(Math.max(0, Math.ceil(remainingMs / 1000)) * 1000).format('mm:ss');
}
