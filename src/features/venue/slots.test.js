import { createHold } from '../../testing/bookingFixtures';
import { createSlot, TUESDAY } from '../../testing/venueFixtures';
import { groupByPeriod, markOwnHolds } from './slots';

test.each([
  [4, 'earlyMorning'],
  [5, 'morning'],
  [11, 'morning'],
  [12, 'afternoon'],
  [17, 'afternoon'],
  [18, 'evening'],
  [23, 'evening'],
  [24, 'afterMidnight'],
  [30, 'afterMidnight'],
])('hour %i of the opening day belongs to %s', (hour, expectedName) => {
  const slots = [createSlot(hour)];

  expect(groupByPeriod(slots, TUESDAY)).toEqual([{ name: expectedName, slots }]);
});

test.each([
  ['inside the hold', 19, { state: 'held' }, 'ownHold'],
  ['before the hold', 17, { state: 'held' }, 'held'],
  ['after the hold', 20, { state: 'held' }, 'held'],
  ['of another court', 19, { state: 'held', courtId: 'court-2' }, 'held'],
  ['that was already paid', 19, { state: 'booked' }, 'booked'],
])('markOwnHolds gives a slot %s its expected state', (_name, hour, overrides, expectedState) => {
  const [slot] = markOwnHolds([createSlot(hour, overrides)], [createHold()]);

  expect(slot.state).toBe(expectedState);
});
