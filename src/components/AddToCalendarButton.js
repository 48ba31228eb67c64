import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../services/ServicesContext';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { useShowToast } from './Toast';

export function AddToCalendarButton({ booking: { venue, court, code, start, end } }) {
  const { t } = useTranslation('bookings');
  const title = t('calendar.eventTitle', { venueName: venue.name });
  const notes = t('calendar.eventNotes', { courtName: court.name, code });
  return <CalendarEventButton venue={venue} event={{ title, notes, start, end }} />;
}

/** Opens the system's event editor for `event` at `venue`, and explains a denied permission. */
export function CalendarEventButton({ venue, event }) {
  const { t } = useTranslation('bookings');
  const { calendar, device } = useServices();
  const showToast = useShowToast();
  const [status, setStatus] = useState('idle');

  async function addEvent() {
    setStatus('adding');
    const outcome = await calendar
      .addEvent({ ...event, location: `${venue.address}, ${venue.city}` })
      .catch(() => 'failed');
    setStatus(outcome);
    if (outcome === 'saved') {
      showToast({ message: t('calendar.saved') });
    } else if (outcome === 'failed') {
      showToast({ icon: 'alert-circle-outline', message: t('calendar.error') });
    }
  }

  function openSettings() {
    setStatus('idle');
    device.openSettings();
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="calendar-plus"
        label={t('calendar.add')}
        isBusy={status === 'adding'}
        onPress={addEvent}
      />
      {status === 'denied' && (
        <ConfirmSheet
          title={t('calendar.deniedTitle')}
          message={t('calendar.deniedMessage')}
          confirmLabel={t('calendar.openSettings')}
          confirmVariant="primary"
          cancelLabel={t('common:actions.close')}
          onConfirm={openSettings}
          onClose={() => setStatus('idle')}
        />
      )}
    </>
  );
}
