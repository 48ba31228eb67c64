import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLiveVenue } from '../../../../api/live';
import { IconButton } from '../../../../components/IconButton';
import { LiveBadge } from '../../../../components/LiveBadge';
import { VenueSelector } from '../../../../components/VenueSelector';
import { useIsOffline } from '../../../../hooks/useIsOffline';
import { useServices } from '../../../../services/ServicesContext';
import { spacing } from '../../../../theme';

/** The venue with its live status, and the buttons that go to any date and find a booking. */
export function ScheduleToolbar({ venueId, date, onPickDate }) {
  const { t } = useTranslation('ownerSchedule');
  const navigation = useNavigation();
  const { DateTimePicker } = useServices();
  const isOffline = useIsOffline();
  const liveStatus = useLiveVenue(venueId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleConfirm(pickedDate) {
    setIsPickerOpen(false);
    onPickDate(pickedDate);
  }

  return (
    <View style={styles.toolbar}>
      <View style={styles.venue}>
        <VenueSelector />
      </View>
      {!isOffline && <LiveBadge status={liveStatus} />}
      <IconButton
        icon="calendar-blank-outline"
        label={t('toolbar.pickDate')}
        onPress={() => setIsPickerOpen(true)}
      />
      <IconButton
        icon="magnify"
        label={t('search.title')}
        onPress={() => navigation.navigate('OwnerBookingSearch', { venueId })}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={t('toolbar.pickDate')}
          value={date}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  venue: { flex: 1 },
});
