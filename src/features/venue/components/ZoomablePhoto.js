import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, ScrollView, StyleSheet, View } from 'react-native';

import { ErrorState } from '../../../components/QueryView';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useTheme } from '../../../theme';

// ScrollView zooms only on iOS.
const MAX_ZOOM_SCALE = 3;

/** One page of the photo viewer, with its loading and error states. */
export function ZoomablePhoto({ url, size }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const [status, setStatus] = useState('loading');

  if (status === 'failed') {
    return (
      <View style={size}>
        <ErrorState
          error={{ code: isOffline ? 'offline' : 'internal_error' }}
          onRetry={() => setStatus('loading')}
        />
      </View>
    );
  }
  return (
    <ScrollView maximumZoomScale={MAX_ZOOM_SCALE} showsVerticalScrollIndicator={false} style={size}>
      {status === 'loading' && (
        <ActivityIndicator
          accessible
          accessibilityLabel={t('states.loading')}
          color={colors.textMuted}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Image
        aria-hidden
        testID="zoomable-photo"
        source={{ uri: url }}
        resizeMode="contain"
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
        style={size}
      />
    </ScrollView>
  );
}
