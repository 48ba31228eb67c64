import { getDeviceState } from '../device/state';
import { showConfirmation } from '../device/systemSheet';

export const calendar = {
  async addEvent({ title, location, notes, start, end }) {
    if (getDeviceState().isCalendarDenied) {
      return 'denied';
    }
    const isSaved = await showConfirmation({
      title: 'Calendar',
      text: [title, location, `Start: ${start}`, `End: ${end}`, notes].join('\n'),
      confirmLabel: 'Save',
    });
    return isSaved ? 'saved' : 'cancelled';
  },
};
