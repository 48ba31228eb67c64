import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusedStatusBar } from '../../../components/FocusedStatusBar';
import { IconButton } from '../../../components/IconButton';
import { createStyles, spacing, ThemeProvider } from '../../../theme';
import { PhotoCounter, PhotoPager } from '../components/PhotoPager';
import { ZoomablePhoto } from '../components/ZoomablePhoto';

const renderPhoto = (url, _index, size) => <ZoomablePhoto url={url} size={size} />;

/** @param {{route: {params: {photoUrls: string[], initialIndex: number}}}} props */
export function PhotoViewerScreen({ navigation, route: { params } }) {
  const { photoUrls, initialIndex } = params;
  const { t } = useTranslation('venue');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef(null);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const showPhoto = index => pagerRef.current.scrollToIndex({ index, animated: !isMotionReduced });

  return (
    <ThemeProvider preference="dark">
      <View style={styles.screen}>
        <FocusedStatusBar barStyle="light-content" />
        <PhotoPager
          ref={pagerRef}
          photoUrls={photoUrls}
          initialIndex={initialIndex}
          renderPhoto={renderPhoto}
          onIndexChange={setPageIndex}
        />
        <IconButton
          icon="close"
          label={t('common:actions.close')}
          onPress={() => navigation.goBack()}
          style={[styles.close, { top: insets.top + spacing.sm }]}
        />
        {photoUrls.length > 1 && (
          <View style={[styles.controls, { bottom: insets.bottom + spacing.lg }]}>
            <IconButton
              icon="chevron-left"
              label={t('viewer.previous')}
              isDisabled={pageIndex === 0}
              onPress={() => showPhoto(pageIndex - 1)}
            />
            <PhotoCounter index={pageIndex} total={photoUrls.length} />
            <IconButton
              icon="chevron-right"
              label={t('viewer.next')}
              isDisabled={pageIndex === photoUrls.length - 1}
              onPress={() => showPhoto(pageIndex + 1)}
            />
          </View>
        )}
      </View>
    </ThemeProvider>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.backdrop },
  close: { position: 'absolute', left: spacing.gutter },
  controls: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
  },
}));
