import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../../components/IconButton';
import { Photo } from '../../../../components/Photo';
import { Text } from '../../../../components/Text';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { spacing } from '../../../../theme';
import { getErrorMessage } from '../../../../utils/errors';
import { ProgressBar } from '../../components/ProgressBar';

/** A photo that is being uploaded, or whose upload failed with `error`. */
export function UploadRow({ upload: { photo, progress, error }, onRetry, onDiscard }) {
  const { t } = useTranslation('ownerVenues');
  const percent = Math.round(progress * 100);
  const errorMessage = error && getErrorMessage(error);
  // The server refuses the file itself with these statuses, so a retry would fail again.
  const isRetryable = ![400, 413].includes(error?.status);
  useAnnouncement(errorMessage);

  return (
    <View style={styles.row}>
      <Photo url={photo.uri} size={56} />
      {error ? (
        <>
          <Text role="alert" variant="captionStrong" color="danger" style={styles.status}>
            {errorMessage}
          </Text>
          {isRetryable && <IconButton icon="refresh" label={t('photos.retry')} onPress={onRetry} />}
          <IconButton icon="close" label={t('photos.discard')} onPress={onDiscard} />
        </>
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label={t('photos.uploading')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.status}
        >
          <Text variant="captionStrong">
            {t('photos.uploading')} · {percent}%
          </Text>
          <ProgressBar ratio={progress} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  status: { flex: 1, gap: spacing.sm, marginLeft: spacing.xs },
});
