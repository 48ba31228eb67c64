import { WEEKDAYS } from '../../components/WeekdayPicker';

/**
 * Merges consecutive weekdays that have equal bands. The week starts on Monday, which keeps the
 * weekend together.
 *
 * @param {import('./slots').Schemas['WeekdayPrices'][]} weeklyPrices Sunday first.
 */
export function groupWeekdays(weeklyPrices) {
  const groups = [];
  for (const weekday of WEEKDAYS) {
    const { bands } = weeklyPrices[weekday];
    if (JSON.stringify(groups.at(-1)?.bands) !== JSON.stringify(bands)) {
      groups.push({ weekdays: [], bands });
    }
    groups.at(-1).weekdays.push(weekday);
  }
  return groups;
}
