import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetVenueQuery } from '../../../api';
import { useLiveVenue } from '../../../api/live';
import { EmptyState } from '../../../components/EmptyState';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { TimesControls } from '../components/TimesControls';
import { TimesFooter } from '../components/TimesFooter';
import { TimesPanel } from '../components/TimesPanel';
import { VenueLayout } from '../components/VenueLayout';
import { VenueSkeleton } from '../components/VenueSkeleton';
import { useSlotGrid } from '../useSlotGrid';

/**
 * @typedef {object} VenueParams
 * @property {string} venueId
 * @property {number} [distanceKm]
 * @property {string} [sport] Opens the first court of this sport, unless `courtId` is given.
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
  const venueQuery = useGetVenueQuery({ id: params.venueId });
  const liveStatus = useLiveVenue(params.venueId);
  // Checkout returns with parameters that have no distance.
  const [distanceKm] = useState(params.distanceKm);
  const venue = venueQuery.currentData;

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
        <EmptyState icon="plus" title={t('noCourts.title')} message={t('noCourts.message')} />
      </VenueLayout>
    );
  }
  return (
    <VenueDetail venue={venue} distanceKm={distanceKm} params={params} liveStatus={liveStatus} />
  );
}

function VenueDetail({ venue, distanceKm, params, liveStatus }) {
  const grid = useSlotGrid(venue, params);
  return (
    <VenueLayout
      venue={venue}
      distanceKm={distanceKm}
      stickyContent={<TimesControls venue={venue} grid={grid} />}
      footer={<TimesFooter grid={grid} />}
    >
      <TimesPanel grid={grid} liveStatus={liveStatus} />
    </VenueLayout>
  );
}
