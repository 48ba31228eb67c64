import { listDates } from '../utils/datetime';

const formatHour = hour => `2027-03-01T${String(hour).padStart(2, '0')}:00:00-03:00`;

/** Returns a schedule entry of 1 March 2027. */
export function createEntry(kind, startHour, endHour, overrides) {
  return {
    kind,
    sourceId: `${kind}-${startHour}`,
    start: formatHour(startHour),
    end: formatHour(endHour),
    ...overrides,
  };
}

/** Returns the schedule of 1 March 2027, with a court that opens 08:00–18:00 for each list of entries. */
export function createDaySchedule(...entriesByCourt) {
  const openSlots = Array.from({ length: 10 }, (_, index) => ({
    start: formatHour(8 + index),
    end: formatHour(9 + index),
  }));
  return {
    courts: entriesByCourt.map((entries, index) => ({
      court: { id: `court-${index + 1}`, name: `Society ${index + 1}` },
      days: [{ date: '2027-03-01', openSlots, entries }],
    })),
  };
}

/** @returns {import('./fixtures').Schemas['Dashboard']} */
export function createDashboard() {
  const revenueCentsByIndex = [135000, 45000];
  return {
    date: '2027-03-01',
    revenueCents: 180000,
    onSiteCents: 7500,
    days: listDates('2027-03-01', 31).map((date, index) => ({
      date,
      revenueCents: revenueCentsByIndex[index] ?? 0,
    })),
    pendingBalanceCents: 37500,
    pendingBalanceCount: 3,
  };
}
