import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../../components/IconButton';
import { Screen } from '../../../../components/Screen';
import { ScreenHeader } from '../../../../components/ScreenHeader';
import { Checklist } from '../components/Checklist';
import { DeleteDraftAction } from '../components/DeleteDraftAction';
import { ListingView } from '../components/ListingView';
import { OwnerVenueCard } from '../components/OwnerVenueCard';
import { PauseAction, PublishAction } from '../components/PublishActions';

export function VenueChecklistScreen({ navigation, route }) {
  const { t } = useTranslation('ownerVenues');
  const { venueId } = route.params;
  const title = t('checklist.title');
  const previewButton = (
    <IconButton
      icon="eye-outline"
      label={t('checklist.preview')}
      onPress={() => navigation.navigate('Venue', { venueId })}
    />
  );

  return (
    <ListingView venueId={venueId} title={title} skeletonHeights={[240, 40, 270]}>
      {listing => (
        <Screen
          header={
            <ScreenHeader title={title} action={listing.venue.courts.length > 0 && previewButton} />
          }
          offlineMessage={t('offline')}
          footer={
            listing.venue.status === 'live' ? (
              <PauseAction venueId={venueId} />
            ) : (
              <PublishAction listing={listing} />
            )
          }
        >
          <OwnerVenueCard venue={listing.venue} />
          <Checklist listing={listing} />
          {listing.venue.status === 'draft' && <DeleteDraftAction venue={listing.venue} />}
        </Screen>
      )}
    </ListingView>
  );
}
