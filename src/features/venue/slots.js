import { parseVenueTime } from '../../utils/datetime';

/**
 * @typedef {import('../../api/generated/schema').components['schemas']} Schemas
 * @typedef {Omit<Schemas['Slot'], 'state'> & {state: Schemas['SlotState'] | 'ownHold'}} GridSlot
 */

const PERIOD_END_HOURS = { earlyMorning: 5, morning: 12, afternoon: 18, evening: 24 };

export function isSelectable(slot) {
  return slot.state === 'free' || slot.state === 'ownHold';
}

/** Compares instants, because `range` may use another UTC offset than `slot`. */
export function isWithinRange(slot, range) {
  return (
    Date.parse(slot.start) >= Date.parse(range.start) &&
    Date.parse(slot.end) <= Date.parse(range.end)
  );
}

/**
 * The API does not say whose hold occupies a slot, so the player's `holds` are matched here.
 *
 * @returns {GridSlot[]}
 */
export function markOwnHolds(slots, holds) {
  const isOwnHold = slot =>
    slot.state === 'held' &&
    holds.some(hold => hold.courtId === slot.courtId && isWithinRange(slot, hold));
  return slots.map(slot => (isOwnHold(slot) ? { ...slot, state: 'ownHold' } : slot));
}

function getPeriodName(slot, date) {
  if (!slot.start.startsWith(date)) {
    return 'afterMidnight';
  }
  const hour = parseVenueTime(slot.start).hour();
  return Object.keys(PERIOD_END_HOURS).find(name => hour < PERIOD_END_HOURS[name]);
}

/** Splits the `slots` that open on `date` into the periods of the day that have any. */
export function groupByPeriod(slots, date) {
  const periods = [];
  for (const slot of slots) {
    const name = getPeriodName(slot, date);
    if (periods.at(-1)?.name !== name) {
      periods.push({ name, slots: [] });
    }
    periods.at(-1).slots.push(slot);
  }
  return periods;
}
