import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetVenueQuery } from '../../../api';
import { useLiveVenue } from '../../../api/live';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useOfflineFallback } from '../../../hooks/useOfflineFallback';
import { PlanBanner } from '../components/PlanBanner';
import { TimesControls } from '../components/TimesControls';
import { TimesFooter } from '../components/TimesFooter';
import { TimesPanel } from '../components/TimesPanel';
import { VenueLayout } from '../components/VenueLayout';
import { VenueSkeleton } from '../components/VenueSkeleton';
import { VenueTabBar } from '../components/VenueTabBar';
import { useSlotGrid } from '../useSlotGrid';
import { TIMES_TAB, VENUE_TABS } from '../venueTabs';

/**
 * @typedef {object} VenueParams
 * @property {string} venueId
 * @property {number} [distanceKm]
 * @property {string} [sport] Opens the first court of this sport, unless `courtId` is given.
 * @property {string} [tab] The name of the tab that opens first.
 * @property {string} [courtId]
 * @property {string} [date]
 * @property {string} [start] With `end`, the hours to select and scroll to.
 * @property {string} [end]
 *
 * @param {{route: {params: VenueParams}}} props
 */
export function VenueScreen({ route: { params } }) {
  return <VenueLoader key={params.venueId} params={params} />;
}

function VenueLoader({ params }) {
  const { t } = useTranslation('venue');
  const args = { id: params.venueId };
  const venueQuery = useOfflineFallback(useGetVenueQuery(args), 'getVenue', args);
  const liveStatus = useLiveVenue(params.venueId);
  // Checkout returns with parameters that have no distance.
  const [distanceKm] = useState(params.distanceKm);
  const venue = venueQuery.currentData;

  // A link with a malformed ID is refused as an invalid request.
  if (['not_found', 'invalid_request'].includes(venueQuery.error?.code)) {
    return <MissingVenue />;
  }
  if (!venue) {
    return (
      <Screen header={<ScreenHeader />}>
        <QueryView query={venueQuery} skeleton={<VenueSkeleton />} />
      </Screen>
    );
  }
  if (venue.courts.length === 0) {
    return (
      <VenueLayout venue={venue} distanceKm={distanceKm}>
        <EmptyState
          icon="calendar-blank-outline"
          title={t('noCourts.title')}
          message={t('noCourts.message')}
        />
      </VenueLayout>
    );
  }
  return (
    <VenueDetail venue={venue} distanceKm={distanceKm} params={params} liveStatus={liveStatus} />
  );
}

function MissingVenue() {
  const { t } = useTranslation('venue');
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader />}>
      <EmptyState icon="map-marker-off-outline" title={t('gone.title')} message={t('gone.message')}>
        <Button label={t('gone.action')} onPress={() => navigation.popTo('Home')} />
      </EmptyState>
    </Screen>
  );
}

function VenueDetail({ venue, distanceKm, params, liveStatus }) {
  const { t } = useTranslation();
  const grid = useSlotGrid(venue, params);
  const [tabName, setTabName] = useState(params.tab ?? TIMES_TAB);
  const Panel = VENUE_TABS.find(tab => tab.name === tabName)?.Panel;
  const tabs = <VenueTabBar tabName={tabName} onChange={setTabName} />;

  if (Panel) {
    return (
      <VenueLayout venue={venue} distanceKm={distanceKm} tabs={tabs}>
        <OfflineBanner message={t('offline.savedData')} />
        <Panel venue={venue} />
      </VenueLayout>
    );
  }
  return (
    <VenueLayout
      venue={venue}
      distanceKm={distanceKm}
      tabs={tabs}
      stickyContent={<TimesControls venue={venue} grid={grid} />}
      footer={<TimesFooter grid={grid} />}
    >
      <TimesPanel grid={grid} liveStatus={liveStatus} />
      <PlanBanner venue={venue} grid={grid} />
    </VenueLayout>
  );
}
