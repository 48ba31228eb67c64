import { useTranslation } from 'react-i18next';

import { useListOwnerVenuesQuery } from '../../../../api';
import { QueryView } from '../../../../components/QueryView';
import { Screen } from '../../../../components/Screen';
import { TabHeader } from '../../../../components/ScreenHeader';
import { CardSkeletons } from '../../../../components/Skeleton';
import { OwnerVenueCard } from '../components/OwnerVenueCard';

export function OwnerVenuesScreen() {
  const { t } = useTranslation('ownerVenues');
  const query = useListOwnerVenuesQuery();
  return (
    <Screen header={<TabHeader title={t('list.title')} />}>
      <QueryView query={query} skeleton={<CardSkeletons heights={[260, 260]} />}>
        {({ items }) => items.map(venue => <OwnerVenueCard key={venue.id} venue={venue} />)}
      </QueryView>
    </Screen>
  );
}
