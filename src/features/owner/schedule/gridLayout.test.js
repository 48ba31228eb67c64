import { createEntry, createSchedule } from '../../../testing/scheduleFixtures';
import { createHourRange, createHourTime, MONDAY } from '../../../testing/venueFixtures';
import {
  buildColumns,
  getVisibleRange,
  listClosedRanges,
  listFreeSlots,
  selectFreeRange,
} from './gridLayout';

const NOW_MS = Date.parse(createHourTime(10, MONDAY));

const createColumns = entries => buildColumns(createSchedule(entries), 'America/Sao_Paulo');
const toMinuteRange = (startHour, endHour) => ({
  startMinute: startHour * 60,
  endMinute: endHour * 60,
});

function dragBetweenHours(anchorHour, pointerHour) {
  const [column] = createColumns([createEntry('block', 18, 19)]);
  return selectFreeRange(listFreeSlots(column, NOW_MS), anchorHour * 60, pointerHour * 60);
}

test('the grid covers the opening hours past midnight', () => {
  expect(getVisibleRange(createColumns())).toEqual(toMinuteRange(6, 25));
});

test('a block of several days does not stretch the grid', () => {
  expect(getVisibleRange(createColumns([createEntry('block', 0, 72)]))).toEqual(
    toMinuteRange(6, 25),
  );
});

test('a block outside the opening hours stays reachable', () => {
  expect(getVisibleRange(createColumns([createEntry('block', 3, 4)]))).toEqual(
    toMinuteRange(3, 25),
  );
});

test('the hours before opening are closed', () => {
  expect(listClosedRanges(createColumns()[0], toMinuteRange(3, 25))).toEqual([toMinuteRange(3, 6)]);
});

test('a partly covered slot is not free', () => {
  const [column] = createColumns([
    createEntry('class', 10, 11, { end: `${MONDAY}T11:30:00-03:00` }),
  ]);

  expect(listFreeSlots(column, NOW_MS)[0].start).toBe(createHourTime(12, MONDAY));
});

test.each([
  ['without moving selects one slot', 14.5, 14.5, [14, 15]],
  ['downwards selects up to the slot under the finger', 14.5, 16.1, [14, 17]],
  ['upwards selects from the slot under the finger', 14.5, 12.9, [12, 15]],
  ['stops before a taken slot', 16.5, 21, [16, 18]],
  ['stops at the slots that have ended', 11.5, 7, [10, 12]],
])('a drag %s', (_name, anchorHour, pointerHour, expectedHours) => {
  expect(dragBetweenHours(anchorHour, pointerHour)).toMatchObject(
    createHourRange(...expectedHours, MONDAY),
  );
});

test('a drag from a taken slot selects nothing', () => {
  expect(dragBetweenHours(18.5, 20)).toBeUndefined();
});
