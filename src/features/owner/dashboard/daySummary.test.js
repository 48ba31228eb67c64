import { createDaySchedule, createEntry } from '../../../testing/dashboardFixtures';
import { calculateOccupancyPercent, listBookings, listNextBookings } from './daySummary';

const UNPAID = { expiresAt: '2027-03-01T10:15:00-03:00' };

test('lists the confirmed bookings of every court in start order', () => {
  const schedule = createDaySchedule(
    [
      createEntry('hold', 8, 9, UNPAID),
      createEntry('class', 9, 10),
      createEntry('booking', 15, 16),
    ],
    [
      createEntry('customer', 8, 9),
      createEntry('plan', 11, 12, UNPAID),
      createEntry('plan', 16, 17),
    ],
  );

  expect(listBookings(schedule).map(entry => entry.sourceId)).toEqual([
    'customer-8',
    'booking-15',
    'plan-16',
  ]);
});

test.each([
  ['bookings and classes', [createEntry('booking', 8, 10), createEntry('class', 12, 13)], 30],
  ['no holds', [createEntry('hold', 8, 10, UNPAID)], 0],
  ['only open hours', [createEntry('customer', 17, 20)], 10],
  ['no blocked hours', [createEntry('block', 0, 14), createEntry('plan', 14, 15)], 25],
  ['nothing on a fully blocked day', [createEntry('block', 0, 23)], undefined],
])('occupancy counts %s', (_name, entries, expectedPercent) => {
  expect(calculateOccupancyPercent(createDaySchedule(entries))).toBe(expectedPercent);
});

test('the next bookings are all those in progress and three upcoming ones', () => {
  const ended = createEntry('booking', 8, 10);
  const inProgress = Array(6).fill(createEntry('booking', 10, 11));
  const upcoming = [11, 12, 13, 14].map(hour => createEntry('booking', hour, hour + 1));

  const bookings = listNextBookings([ended, ...inProgress, ...upcoming], Date.parse(ended.end));

  expect(bookings).toEqual([...inProgress, ...upcoming.slice(0, 3)]);
});
