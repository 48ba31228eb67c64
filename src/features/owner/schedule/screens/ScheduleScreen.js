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
import { GridSkeleton } from '../components/GridSkeleton';
import { VenueSchedule } from '../components/VenueSchedule';

const VIEWS = ['day', 'week'];

function NoCourts({ venue, navigation }) {
  const { t } = useTranslation('ownerSchedule');
  const keyPrefix = venue ? 'noCourts' : 'noVenues';
  const route = venue ? ['VenueChecklist', { venueId: venue.id }] : ['VenueEditor'];
  return (
    <>
      <VenueSelector variant="bodyStrong" />
      <EmptyState
        icon="calendar-clock-outline"
        title={t(`${keyPrefix}.title`)}
        message={t(`${keyPrefix}.message`)}
      >
        <Button label={t(`${keyPrefix}.action`)} onPress={() => navigation.navigate(...route)} />
      </EmptyState>
    </>
  );
}

export function ScheduleScreen({ navigation }) {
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
        empty={<NoCourts venue={venue} navigation={navigation} />}
      >
        {() => <VenueSchedule key={venue.id} venue={venue} isWeek={view === 'week'} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewControl: { width: 152 },
});
