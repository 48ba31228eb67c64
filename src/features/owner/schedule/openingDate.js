import { addDays, createVenueTime, getVenueDate, parseVenueTime } from '../../../utils/datetime';

/** Returns the date whose opening hours are in progress: yesterday's until its last court closes. */
export function getOpeningDate({ courts, timeZone }, nowMs) {
  const today = getVenueDate(nowMs, timeZone);
  const yesterday = addDays(today, -1);
  const isYesterdayOpen = courts
    .flatMap(court => court.openingHours[parseVenueTime(yesterday).day()] ?? [])
    .some(
      ({ open, close }) =>
        close <= open && nowMs < Date.parse(createVenueTime(today, close, timeZone)),
    );
  return isYesterdayOpen ? yesterday : today;
}
