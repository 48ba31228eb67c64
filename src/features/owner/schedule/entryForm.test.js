import { MONDAY, TUESDAY } from '../../../testing/venueFixtures';
import { adjustEnd } from './entryForm';

const LAST_HOUR = { startDate: MONDAY, start: '23:00', endDate: TUESDAY, end: '00:00' };

test.each([
  ['a new start keeps the duration', { start: '20:30' }, {}, [MONDAY, '21:30']],
  ['a new start keeps a picked end', { start: '20:30' }, { end: true }, [TUESDAY, '00:00']],
  ['a new start date keeps the duration', { startDate: TUESDAY }, {}, ['2027-03-03', '00:00']],
  ['an end after the start is on the same day', { end: '23:30' }, {}, [MONDAY, '23:30']],
  ['an end before the start is on the next day', { end: '01:00' }, {}, [TUESDAY, '01:00']],
  ['a new end keeps a picked end date', { end: '23:30' }, { endDate: true }, [TUESDAY, '23:30']],
  ['a new end date keeps the end', { endDate: '2027-03-05' }, {}, ['2027-03-05', '00:00']],
])('%s', (_name, change, touchedFields, [endDate, end]) => {
  expect(adjustEnd(LAST_HOUR, change, touchedFields)).toEqual({ endDate, end });
});
