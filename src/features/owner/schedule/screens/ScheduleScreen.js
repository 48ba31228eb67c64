import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../../components/Button';
import { EmptyState } from '../../../../components/EmptyState';
import { QueryView } from '../../../../components/QueryView';
import { Screen } from '../../../../components/Screen';
import { TabHeader } from '../../../../components/ScreenHeader';
import { SegmentedControl } from '../../../../components/SegmentedControl';
import { VenueSelector } from '../../../../components/VenueSelector';
import { useSelectedVenue } from '../../../../hooks/useSelectedVenue';
import { NoVenuesState } from '../../components/NoVenuesState';
import { GridSkeleton } from '../components/GridSkeleton';
import { VenueSchedule } from '../components/VenueSchedule';

const VIEWS = ['day', 'week'];

function NoCourts({ venue, navigation }) {
  const { t } = useTranslation('ownerSchedule');

  return (
    <>
      <VenueSelector />
      <EmptyState
        icon="calendar-clock-outline"
        title={t('noCourts.title')}
        message={t('noCourts.message')}
      >
        <Button
          label={t('noCourts.action')}
          onPress={() => navigation.navigate('CourtEditor', { venueId: venue.id })}
        />
      </EmptyState>
    </>
  );
}

/** Route parameter: the `date` in view, by default the opening day in progress. */
export function ScheduleScreen({ navigation, route }) {
  const { t } = useTranslation('ownerSchedule');
  const { query, venue } = useSelectedVenue();
  const [view, setView] = useState('day');
  const hasCourts = venue?.courts.length > 0;
  const viewControl = hasCourts && (
    <SegmentedControl
      options={VIEWS.map(value => ({ value, label: t(`views.${value}`) }))}
      value={view}
      onChange={setView}
      style={styles.viewControl}
    />
  );

  return (
    <Screen
      header={<TabHeader title={t('title')} action={viewControl} />}
      offlineMessage={t('offlineMessage')}
      isScrollable={!hasCourts}
    >
      <QueryView
        query={query}
        skeleton={<GridSkeleton />}
        isEmpty={() => !hasCourts}
        empty={venue ? <NoCourts venue={venue} navigation={navigation} /> : <NoVenuesState />}
      >
        {() => (
          <VenueSchedule
            key={venue.id}
            venue={venue}
            isWeek={view === 'week'}
            pickedDate={route.params?.date}
            onPickDate={date => navigation.setParams({ date })}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewControl: { width: 152 },
});
