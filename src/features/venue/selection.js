/**
 * The selection rules. `selectedSlots` are consecutive, in start order, and carry the prices that
 * the player last saw. `notice` explains a result that the player did not ask for.
 *
 * @typedef {import('./slots').GridSlot} GridSlot
 * @typedef {{type: 'limit' | 'rangeUnavailable'}
 *   | {type: 'taken' | 'removed', lostSlots: GridSlot[]}
 *   | {type: 'repriced', previousTotalCents: number}} SelectionNotice
 * @typedef {{selectedSlots: GridSlot[], notice: SelectionNotice | null}} Selection
 */
import { isSelectable, isWithinRange } from './slots';

export const MAX_SLOT_COUNT = 8;
/** @type {Selection} */
export const EMPTY_SELECTION = { selectedSlots: [], notice: null };

/** @returns {Selection} */
function createSelection(selectedSlots, notice = null) {
  return { selectedSlots, notice };
}

export function sumPriceCents(slots) {
  return slots.reduce((totalCents, slot) => totalCents + slot.priceCents, 0);
}

/** Returns the range that the non-empty, consecutive `slots` cover. */
export function getRange(slots) {
  return { start: slots[0].start, end: slots.at(-1).end };
}

/** Returns the longest sequence of consecutive `slots`, and the earliest one on a tie. */
function findLongestSequence(slots) {
  let longest = [];
  let current = [];
  for (const slot of slots) {
    current = current.at(-1)?.end === slot.start ? [...current, slot] : [slot];
    longest = current.length > longest.length ? current : longest;
  }
  return longest;
}

/** An adjacent `slot` extends the selection, either end shrinks it, and any other restarts it. */
export function toggleSlot({ selectedSlots }, slot) {
  const firstSlot = selectedSlots[0];
  const lastSlot = selectedSlots.at(-1);

  if (slot.start === firstSlot?.start || slot.start === lastSlot?.start) {
    return createSelection(selectedSlots.filter(({ start }) => start !== slot.start));
  }
  const isBefore = slot.end === firstSlot?.start;
  const isAfter = slot.start === lastSlot?.end;
  if (!isBefore && !isAfter) {
    return createSelection([slot]);
  }
  if (selectedSlots.length === MAX_SLOT_COUNT) {
    return createSelection(selectedSlots, { type: 'limit' });
  }
  return createSelection(isBefore ? [slot, ...selectedSlots] : [...selectedSlots, slot]);
}

/** Selects as much of `range` as `slots` still offer. */
export function selectRange(range, slots) {
  const availableSlots = slots.filter(slot => isSelectable(slot) && isWithinRange(slot, range));
  const selectedSlots = findLongestSequence(availableSlots).slice(0, MAX_SLOT_COUNT);
  const isComplete = selectedSlots.length > 0 && isWithinRange(range, getRange(selectedSlots));
  return createSelection(selectedSlots, isComplete ? null : { type: 'rangeUnavailable' });
}

/** Applies refetched `slots` to `selection`: it loses what is gone and takes the new prices. */
export function reconcileSelection(selection, slots) {
  const previousSlots = selection.selectedSlots;
  if (previousSlots.length === 0) {
    return selection;
  }
  const findCurrentSlot = ({ start }) => slots.find(slot => slot.start === start);
  const isAvailable = slot => slot !== undefined && isSelectable(slot);
  const selectedSlots = findLongestSequence(previousSlots.map(findCurrentSlot).filter(isAvailable));
  const lostSlots = previousSlots.filter(slot => !isAvailable(findCurrentSlot(slot)));

  if (lostSlots.length > 0) {
    // The player's own payment is not news.
    const wasPaid = slot => slot.state === 'ownHold' && findCurrentSlot(slot)?.state === 'booked';
    const type = lostSlots.every(findCurrentSlot) ? 'taken' : 'removed';
    return createSelection(selectedSlots, lostSlots.every(wasPaid) ? null : { type, lostSlots });
  }
  const previousTotalCents = sumPriceCents(previousSlots);
  if (sumPriceCents(selectedSlots) !== previousTotalCents) {
    return createSelection(selectedSlots, { type: 'repriced', previousTotalCents });
  }
  return createSelection(selectedSlots, selection.notice);
}
