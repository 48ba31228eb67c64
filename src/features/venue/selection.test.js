import { createDaySlots, createHourRange, createSlot } from '../../testing/venueFixtures';
import { reconcileSelection, selectRange, toggleSlot } from './selection';

const createSlots = hours => hours.map(hour => createSlot(hour));
const selectHours = (hours, notice = null) => ({ selectedSlots: createSlots(hours), notice });

describe('toggleSlot', () => {
  test.each([
    ['starts a selection', [], 18, [18]],
    ['extends forwards', [18], 19, [18, 19]],
    ['extends backwards', [18], 17, [17, 18]],
    ['extends past midnight', [23], 24, [23, 24]],
    ['shrinks from the start', [18, 19, 20], 18, [19, 20]],
    ['shrinks from the end', [18, 19, 20], 20, [18, 19]],
    ['clears a single slot', [18], 18, []],
    ['restarts in the middle', [18, 19, 20], 19, [19]],
    ['restarts across a gap', [18, 19], 21, [21]],
    ['accepts an eighth slot', [6, 7, 8, 9, 10, 11, 12], 13, [6, 7, 8, 9, 10, 11, 12, 13]],
  ])('%s', (_name, hours, pressedHour, expectedHours) => {
    expect(toggleSlot(selectHours(hours), createSlot(pressedHour))).toEqual(
      selectHours(expectedHours),
    );
  });

  test('refuses a ninth slot with a notice', () => {
    const hours = [6, 7, 8, 9, 10, 11, 12, 13];

    expect(toggleSlot(selectHours(hours), createSlot(14))).toEqual(
      selectHours(hours, { type: 'limit' }),
    );
  });
});

describe('selectRange', () => {
  test('selects a free range given in any UTC offset', () => {
    const range = { start: '2027-03-02T21:00:00Z', end: '2027-03-02T23:00:00Z' };

    expect(selectRange(range, createDaySlots())).toEqual(selectHours([18, 19]));
  });

  test.each([
    ['partly', 20, [19]],
    ['fully', 19, []],
  ])('reports a range that is %s taken', (_name, endHour, expectedHours) => {
    const slots = createDaySlots({ 18: { state: 'booked' } });

    expect(selectRange(createHourRange(18, endHour), slots)).toEqual(
      selectHours(expectedHours, { type: 'rangeUnavailable' }),
    );
  });
});

describe('reconcileSelection', () => {
  test('keeps the selection and its notice when other slots change', () => {
    const selection = selectHours([18, 19], { type: 'limit' });

    expect(reconcileSelection(selection, createDaySlots({ 20: { state: 'held' } }))).toEqual(
      selection,
    );
  });

  test.each([
    ['the rest when an end is taken', [18, 19], 19, [18]],
    ['the longer side when the middle is taken', [17, 18, 19, 20], 18, [19, 20]],
    ['the earlier side on a tie', [17, 18, 19], 18, [17]],
    ['nothing when the only slot is taken', [18], 18, []],
  ])('keeps %s', (_name, hours, takenHour, expectedHours) => {
    const slots = createDaySlots({ [takenHour]: { state: 'held' } });

    expect(reconcileSelection(selectHours(hours), slots)).toEqual(
      selectHours(expectedHours, { type: 'taken', lostSlots: createSlots([takenHour]) }),
    );
  });

  test('drops a slot that has started', () => {
    expect(reconcileSelection(selectHours([6, 7]), createDaySlots().slice(1))).toEqual(
      selectHours([7], { type: 'removed', lostSlots: createSlots([6]) }),
    );
  });

  test('takes a new price and reports the previous total', () => {
    const slots = createDaySlots({ 18: { priceCents: 18000 } });

    expect(reconcileSelection(selectHours([18]), slots)).toEqual({
      selectedSlots: [createSlot(18, { priceCents: 18000 })],
      notice: { type: 'repriced', previousTotalCents: 15000 },
    });
  });

  test('keeps a slot that the player now holds', () => {
    const slots = createDaySlots({ 18: { state: 'ownHold' } });

    expect(reconcileSelection(selectHours([18]), slots)).toEqual({
      selectedSlots: [createSlot(18, { state: 'ownHold' })],
      notice: null,
    });
  });

  test('drops a hold that the player paid without a notice', () => {
    const selection = { selectedSlots: [createSlot(18, { state: 'ownHold' })], notice: null };

    expect(reconcileSelection(selection, createDaySlots({ 18: { state: 'booked' } }))).toEqual(
      selectHours([]),
    );
  });
});
