import { useTranslation } from 'react-i18next';

import { useGetVenueQuery } from '../../../../api';
import { ScreenHeader } from '../../../../components/ScreenHeader';
import { PendingScreen } from '../../components/PendingScreen';
import { EntryForm } from '../components/EntryForm';

/** Route parameters: `venueId`, and the `courtId`, `start` and `end` that the form starts with. */
export function EntryFormScreen({ route }) {
  const { t } = useTranslation('ownerSchedule');
  const { venueId, ...range } = route.params;
  const query = useGetVenueQuery({ id: venueId });
  const header = <ScreenHeader title={t('form.title')} />;

  if (!query.currentData) {
    return <PendingScreen query={query} header={header} skeletonHeights={[44, 72, 72, 72]} />;
  }
  return <EntryForm venue={query.currentData} range={range} header={header} />;
}
