import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../../components/EmptyState';
import { ListGroup } from '../../../../components/ListGroup';
import { Screen } from '../../../../components/Screen';
import { ScreenHeader } from '../../../../components/ScreenHeader';
import { Text } from '../../../../components/Text';
import { UnsavedChangesGuard } from '../../../../components/UnsavedChangesGuard';
import { MAX_PHOTO_COUNT } from '../checklist';
import { ListingView } from '../components/ListingView';
import { PhotoActionsSheet } from '../components/PhotoActionsSheet';
import { PhotoGrid } from '../components/PhotoGrid';
import { PhotoPickerButtons } from '../components/PhotoPickerButtons';
import { UploadRow } from '../components/UploadRow';
import { usePhotoUploads } from '../hooks/usePhotoUploads';

function PhotoManager({ listing }) {
  const { t } = useTranslation('ownerVenues');
  const { venue, photos } = listing;
  const { uploads, startUpload, discardUpload } = usePhotoUploads(venue.id);
  const [selectedId, setSelectedId] = useState(null);
  const selectedIndex = photos.findIndex(({ id }) => id === selectedId);
  const sendingCount = uploads.filter(upload => !upload.error).length;

  return (
    <Screen
      header={<ScreenHeader title={t('photos.title')} />}
      offlineMessage={t('offline')}
      footer={
        <PhotoPickerButtons
          remainingCount={MAX_PHOTO_COUNT - photos.length - sendingCount}
          onPick={startUpload}
        />
      }
    >
      {uploads.length > 0 && (
        <ListGroup>
          {uploads.map(upload => (
            <UploadRow
              key={upload.photo.uri}
              upload={upload}
              onRetry={() => startUpload(upload.photo, upload.idempotencyKey)}
              onDiscard={() => discardUpload(upload.photo)}
            />
          ))}
        </ListGroup>
      )}
      {photos.length > 0 && (
        <>
          <Text color="textMuted">
            {t('photos.hint', { photoCount: photos.length, maxCount: MAX_PHOTO_COUNT })}
          </Text>
          <PhotoGrid listing={listing} onPress={setSelectedId} />
        </>
      )}
      {photos.length + uploads.length === 0 && (
        <EmptyState
          icon="camera-outline"
          title={t('photos.emptyTitle')}
          message={t('photos.empty', { maxCount: MAX_PHOTO_COUNT })}
        />
      )}
      {selectedIndex >= 0 && (
        <PhotoActionsSheet
          listing={listing}
          index={selectedIndex}
          onClose={() => setSelectedId(null)}
        />
      )}
      <UnsavedChangesGuard hasChanges={uploads.length > 0} />
    </Screen>
  );
}

export function VenuePhotosScreen({ route }) {
  const { t } = useTranslation('ownerVenues');
  return (
    <ListingView
      venueId={route.params.venueId}
      title={t('photos.title')}
      skeletonHeights={[24, 200, 130]}
    >
      {listing => <PhotoManager listing={listing} />}
    </ListingView>
  );
}
