/** @typedef {import('../api/generated/schema').components['schemas']} Schemas */
import { createDaySlots, createHourRange, createVenue, MONDAY } from './venueFixtures';

/** @returns {Schemas['ScheduleEntry']} An entry of Monday, whose `sourceId` is `<kind>-1`. */
export function createEntry(kind, startHour, endHour, overrides) {
  return {
    kind,
    sourceId: `${kind}-1`,
    ...createHourRange(startHour, endHour, MONDAY),
    ...overrides,
  };
}

/** Bruno Lima's booking from 18:00 to 20:00, with R$ 150 paid and R$ 150 due. */
export function createBookingEntry(overrides) {
  return createEntry('booking', 18, 20, {
    name: 'Bruno Lima',
    bookingId: 'booking-1',
    paidCents: 15000,
    balanceCents: 15000,
    paidOnSiteCents: 0,
    ...overrides,
  });
}

/** @returns {Schemas['Schedule']} The courts of `createVenue()` on Monday, with `entries` on the first. */
export function createSchedule(entries = []) {
  const day = {
    date: MONDAY,
    ...createHourRange(1, 25, MONDAY),
    openSlots: createDaySlots({}, MONDAY),
  };
  return {
    courts: createVenue().courts.map((court, index) => ({
      court,
      days: [{ ...day, entries: index === 0 ? entries : [] }],
    })),
  };
}
