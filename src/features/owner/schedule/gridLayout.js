/**
 * Lays a schedule out in minutes since the midnight of each column's date, so a time after the next
 * midnight exceeds 1440.
 *
 * @typedef {import('../../../api/generated/schema').components['schemas']} Schemas
 * @typedef {{startMinute: number, endMinute: number}} MinuteRange
 * @typedef {Schemas['Period'] & MinuteRange} Slot
 *
 * @typedef {object} Column One court on one date.
 * @property {string} key
 * @property {Schemas['CourtSummary']} court
 * @property {string} date
 * @property {number} midnightMs
 * @property {MinuteRange} dayRange
 * @property {Slot[]} openSlots
 * @property {(MinuteRange & {entry: Schemas['ScheduleEntry']})[]} items Clipped to `dayRange`.
 */
import { weakMapMemoize } from '@reduxjs/toolkit';

import { createVenueTime } from '../../../utils/datetime';

export const MINUTES_PER_HOUR = 60;
const MINUTE_MS = 60000;
const CLOSED_DAY_RANGE = { startMinute: 8 * MINUTES_PER_HOUR, endMinute: 22 * MINUTES_PER_HOUR };

const isOverlapping = (a, b) => a.startMinute < b.endMinute && b.startMinute < a.endMinute;

export function containsMinute({ startMinute, endMinute }, minute) {
  return startMinute <= minute && minute < endMinute;
}

export function clipRange(range, bounds) {
  return {
    startMinute: Math.max(range.startMinute, bounds.startMinute),
    endMinute: Math.min(range.endMinute, bounds.endMinute),
  };
}

export function getMinuteAt({ midnightMs }, timeMs) {
  return (timeMs - midnightMs) / MINUTE_MS;
}

/** @returns {Column} */
function buildColumn(court, day, timeZone) {
  const midnightMs = Date.parse(createVenueTime(day.date, '00:00', timeZone));
  const toMinuteRange = ({ start, end }) => ({
    startMinute: getMinuteAt({ midnightMs }, Date.parse(start)),
    endMinute: getMinuteAt({ midnightMs }, Date.parse(end)),
  });
  const dayRange = toMinuteRange(day);
  return {
    key: `${court.id}:${day.date}`,
    court,
    date: day.date,
    midnightMs,
    dayRange,
    openSlots: day.openSlots.map(slot => ({ ...slot, ...toMinuteRange(slot) })),
    items: day.entries.map(entry => ({ entry, ...clipRange(toMinuteRange(entry), dayRange) })),
  };
}

// A refetch keeps the objects that did not change, so their columns need not render again.
const getColumn = weakMapMemoize(buildColumn);

/** @param {Schemas['Schedule']} schedule */
export function buildColumns(schedule, timeZone) {
  return schedule.courts.flatMap(({ court, days }) =>
    days.map(day => getColumn(court, day, timeZone)),
  );
}

/** Returns the whole hours that show every open slot, and at least a part of every entry. */
export function getVisibleRange(columns) {
  const openSlots = columns.flatMap(column => column.openSlots);
  const openRanges = openSlots.length > 0 ? openSlots : [CLOSED_DAY_RANGE];
  // A block of several days would otherwise stretch the grid over the night.
  const isClippable = item =>
    item.entry.kind === 'block' && openRanges.some(range => isOverlapping(range, item));
  const items = columns.flatMap(column => column.items).filter(item => !isClippable(item));
  const ranges = [...openRanges, ...items];
  const startMinute = Math.min(...ranges.map(range => range.startMinute));
  const endMinute = Math.max(...ranges.map(range => range.endMinute));
  return {
    startMinute: Math.floor(startMinute / MINUTES_PER_HOUR) * MINUTES_PER_HOUR,
    endMinute: Math.ceil(endMinute / MINUTES_PER_HOUR) * MINUTES_PER_HOUR,
  };
}

/** Returns the open slots that no entry touches and that have not ended at `nowMs`. */
export function listFreeSlots(column, nowMs) {
  const nowMinute = getMinuteAt(column, nowMs);
  return column.openSlots.filter(
    slot => slot.endMinute > nowMinute && !column.items.some(item => isOverlapping(item, slot)),
  );
}

/** Returns the parts of `visibleRange` in which the court is closed. */
export function listClosedRanges({ openSlots }, visibleRange) {
  const startMinutes = [visibleRange.startMinute, ...openSlots.map(slot => slot.endMinute)];
  const endMinutes = [...openSlots.map(slot => slot.startMinute), visibleRange.endMinute];
  return startMinutes
    .map((startMinute, index) => ({ startMinute, endMinute: endMinutes[index] }))
    .filter(range => range.endMinute > range.startMinute);
}

/**
 * Returns the consecutive free slots that a drag from `anchorMinute` to `pointerMinute` covers, as
 * one `Slot`, or undefined when the drag began outside a free slot.
 */
export function selectFreeRange(freeSlots, anchorMinute, pointerMinute) {
  const anchorSlot = freeSlots.find(slot => containsMinute(slot, anchorMinute));
  if (!anchorSlot) {
    return undefined;
  }
  let { start, startMinute, end, endMinute } = anchorSlot;
  for (const slot of freeSlots) {
    if (slot.startMinute === endMinute && slot.startMinute < pointerMinute) {
      ({ end, endMinute } = slot);
    }
  }
  for (const slot of [...freeSlots].reverse()) {
    if (slot.endMinute === startMinute && slot.endMinute > pointerMinute) {
      ({ start, startMinute } = slot);
    }
  }
  return { start, startMinute, end, endMinute };
}
