import { presentEventCreatingDialog } from 'react-native-add-calendar-event';

import { requestCalendarPermission } from './permissions';

/** @type {import('./types').Services['calendar']} */
export const calendar = {
  async addEvent({ title, location, notes, start, end }) {
    if (!(await requestCalendarPermission())) {
      return 'denied';
    }
    const { action } = await presentEventCreatingDialog({
      title,
      location,
      notes,
      // The library parses only UTC timestamps with milliseconds.
      startDate: new Date(start).toISOString(),
      endDate: new Date(end).toISOString(),
    });
    return action === 'SAVED' ? 'saved' : 'cancelled';
  },
};
