import { presentEventCreatingDialog } from 'react-native-add-calendar-event';

import { calendar } from './calendar';
import { requestCalendarPermission } from './permissions';

jest.mock('react-native-add-calendar-event', () => ({ presentEventCreatingDialog: jest.fn() }));
jest.mock('./permissions', () => ({ requestCalendarPermission: jest.fn() }));

const details = { title: 'Society', location: 'Arena Pinheiros', notes: 'Quadra 1' };
const event = { ...details, start: '2027-01-12T20:00:00-03:00', end: '2027-01-12T22:00:00-03:00' };

beforeEach(() => {
  requestCalendarPermission.mockResolvedValue(true);
  presentEventCreatingDialog.mockReset().mockResolvedValue({ action: 'SAVED' });
});

test('passes the times in UTC', async () => {
  await calendar.addEvent(event);
  expect(presentEventCreatingDialog).toHaveBeenCalledWith({
    ...details,
    startDate: '2027-01-12T23:00:00.000Z',
    endDate: '2027-01-13T01:00:00.000Z',
  });
});

test.each([
  ['SAVED', 'saved'],
  ['CANCELED', 'cancelled'],
])('resolves action %s to %s', async (action, expected) => {
  presentEventCreatingDialog.mockResolvedValue({ action });
  await expect(calendar.addEvent(event)).resolves.toBe(expected);
});

test('opens no dialog without the permission', async () => {
  requestCalendarPermission.mockResolvedValue(false);
  await expect(calendar.addEvent(event)).resolves.toBe('denied');
  expect(presentEventCreatingDialog).not.toHaveBeenCalled();
});

test('rejects when the device has no calendar app', async () => {
  presentEventCreatingDialog.mockRejectedValue(new Error('No Activity found'));
  await expect(calendar.addEvent(event)).rejects.toThrow('No Activity found');
});
