/** @typedef {import('../../api/generated/schema').components['schemas']['Booking']} Booking */

import { addDays, getVenueDate } from '../../utils/datetime';

const WEEK_DAY_COUNT = 7;

/**
 * Returns the booking's state at `serverTimeMs`, which a cached `status` can lag behind.
 *
 * @param {Booking} booking
 * @returns {'held' | 'upcoming' | 'playing' | 'played' | 'cancelled' | 'expired'}
 */
export function getBookingPhase({ status, start, end, holdExpiresAt }, serverTimeMs) {
  if (status === 'held') {
    return serverTimeMs < Date.parse(holdExpiresAt) ? 'held' : 'expired';
  }
  if (status === 'cancelled' || status === 'expired') {
    return status;
  }
  if (status === 'completed' || serverTimeMs >= Date.parse(end)) {
    return 'played';
  }
  return serverTimeMs < Date.parse(start) ? 'upcoming' : 'playing';
}

export function isActivePhase(phase) {
  return phase === 'upcoming' || phase === 'playing';
}

/**
 * Returns the `Venue` route parameters that open the booking's court on the next date of its
 * weekday.
 *
 * @param {Booking} booking
 */
export function getBookAgainParams({ venue, court, date: bookedDate }, serverTimeMs) {
  const today = getVenueDate(serverTimeMs, venue.timeZone);
  let date = addDays(bookedDate, WEEK_DAY_COUNT);
  while (date < today) {
    date = addDays(date, WEEK_DAY_COUNT);
  }
  return { venueId: venue.id, courtId: court.id, date };
}
