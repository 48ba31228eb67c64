const BOOKING_KINDS = ['booking', 'plan', 'customer'];
const UPCOMING_BOOKING_COUNT = 3;

const sumNumbers = numbers => numbers.reduce((total, number) => total + number, 0);

function calculateOverlapMs(first, second) {
  const startMs = Math.max(Date.parse(first.start), Date.parse(second.start));
  const endMs = Math.min(Date.parse(first.end), Date.parse(second.end));
  return Math.max(0, endMs - startMs);
}

const isConfirmed = entry => !entry.expiresAt;

/** Returns the bookings of a one-day schedule in start order, each with its `court`. */
export function listBookings(schedule) {
  return schedule.courts
    .flatMap(({ court, days: [day] }) => day.entries.map(entry => ({ ...entry, court })))
    .filter(entry => isConfirmed(entry) && BOOKING_KINDS.includes(entry.kind))
    .sort((first, second) => Date.parse(first.start) - Date.parse(second.start));
}

/** Returns every one of `bookings` that is in progress at `nowMs`, and the next few to start. */
export function listNextBookings(bookings, nowMs) {
  const hasStarted = ({ start }) => Date.parse(start) <= nowMs;
  return [
    ...bookings.filter(booking => hasStarted(booking) && Date.parse(booking.end) > nowMs),
    ...bookings.filter(booking => !hasStarted(booking)).slice(0, UPCOMING_BOOKING_COUNT),
  ];
}

/**
 * Returns the percentage of the open, unblocked time of a one-day schedule that bookings and classes
 * take, or undefined when there is no such time.
 */
export function calculateOccupancyPercent(schedule) {
  const days = schedule.courts.map(court => court.days[0]);
  const sumOpenTimeMs = selectPeriods =>
    sumNumbers(
      days.flatMap(day =>
        selectPeriods(day).flatMap(period =>
          day.openSlots.map(slot => calculateOverlapMs(slot, period)),
        ),
      ),
    );

  const openMs = sumOpenTimeMs(day => day.openSlots);
  const blockedMs = sumOpenTimeMs(day => day.entries.filter(({ kind }) => kind === 'block'));
  const soldMs = sumOpenTimeMs(day =>
    day.entries.filter(entry => isConfirmed(entry) && entry.kind !== 'block'),
  );
  return openMs > blockedMs ? Math.round((100 * soldMs) / (openMs - blockedMs)) : undefined;
}
