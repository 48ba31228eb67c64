import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../components/Button';
import { Notice } from '../../../../components/Notice';
import { useIsOffline } from '../../../../hooks/useIsOffline';
import { useServices } from '../../../../services/ServicesContext';
import { spacing } from '../../../../theme';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline', variant: 'secondary' },
  { source: 'library', icon: 'image-multiple-outline', variant: 'primary' },
];

/** Picks up to `remainingCount` photos from the camera or the library, and calls `onPick` for each. */
export function PhotoPickerButtons({ remainingCount, onPick }) {
  const { t } = useTranslation('ownerVenues');
  const { photos, device } = useServices();
  const isOffline = useIsOffline();
  const [activeSource, setActiveSource] = useState(null);
  const [failureCode, setFailureCode] = useState(null);
  const isAtLimit = remainingCount <= 0;

  async function pickPhotos(source) {
    setFailureCode(null);
    setActiveSource(source);
    try {
      const pickedPhotos = await photos.pickPhotos({ source, limit: remainingCount });
      pickedPhotos.forEach(photo => onPick(photo));
    } catch (error) {
      setFailureCode(error.code === 'denied' ? 'denied' : 'unavailable');
    }
    setActiveSource(null);
  }

  return (
    <>
      {isAtLimit && <Notice message={t('errors:photo_limit_reached')} />}
      {failureCode && (
        <Notice
          isAlert
          tone="danger"
          icon="alert-circle-outline"
          message={t(`photos.${failureCode}`)}
        />
      )}
      {failureCode === 'denied' && (
        <Button variant="link" label={t('photos.openSettings')} onPress={device.openSettings} />
      )}
      <View style={styles.row}>
        {SOURCES.map(({ source, ...buttonProps }) => (
          <Button
            key={source}
            label={t(`photos.${source}`)}
            isBusy={activeSource === source}
            isDisabled={isAtLimit || isOffline || ![null, source].includes(activeSource)}
            onPress={() => pickPhotos(source)}
            style={styles.button}
            {...buttonProps}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
