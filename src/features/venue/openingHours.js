import { groupWeekdays } from './weeklyPrices';

function groupOpeningHours(openingHours) {
  const days = Array.from({ length: 7 }, (_, weekday) => ({
    bands: (openingHours[weekday] ?? []).map(({ open, close }) => `${open} – ${close}`).sort(),
  }));
  return groupWeekdays(days).map(({ weekdays, bands }) => ({ weekdays, intervals: bands }));
}

/**
 * Lists each distinct weekly timetable of `courts`, with the names of the courts that follow it.
 *
 * @returns {{courtNames: string[], dayGroups: {weekdays: number[], intervals: string[]}[]}[]}
 */
export function listTimetables(courts) {
  const timetablesByKey = new Map();
  for (const court of courts) {
    const dayGroups = groupOpeningHours(court.openingHours);
    const key = JSON.stringify(dayGroups);
    const courtNames = [...(timetablesByKey.get(key)?.courtNames ?? []), court.name];
    timetablesByKey.set(key, { courtNames, dayGroups });
  }
  return [...timetablesByKey.values()];
}
