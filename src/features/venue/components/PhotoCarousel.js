import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { Fade } from '../../../components/Fade';
import { Photo } from '../../../components/Photo';
import { spacing, ThemeProvider } from '../../../theme';
import { PhotoCounter, PhotoPager } from './PhotoPager';

/** Keeps the light status bar legible over a bright photo. */
function StatusBarScrim() {
  return (
    <ThemeProvider preference="dark">
      <Fade opacities={[0.6, 0]} height={110} style={styles.scrim} />
    </ThemeProvider>
  );
}

/** Pages through `photoUrls`. `bottomInset` is the part of `height` that another view covers. */
export function PhotoCarousel({ photoUrls, height, bottomInset }) {
  const { t } = useTranslation('venue');
  const navigation = useNavigation();
  const [pageIndex, setPageIndex] = useState(0);

  function renderPhoto(url, index, size) {
    return (
      <Pressable
        role="button"
        aria-label={t('viewer.open', { position: index + 1 })}
        onPress={() => navigation.navigate('PhotoViewer', { photoUrls, initialIndex: index })}
      >
        <Photo url={url} style={size} />
      </Pressable>
    );
  }

  return (
    <Photo style={{ height }}>
      <PhotoPager photoUrls={photoUrls} renderPhoto={renderPhoto} onIndexChange={setPageIndex} />
      <StatusBarScrim />
      {photoUrls.length > 1 && (
        <PhotoCounter
          index={pageIndex}
          total={photoUrls.length}
          style={[styles.counter, { bottom: bottomInset + spacing.md }]}
        />
      )}
    </Photo>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0 },
  counter: { position: 'absolute', right: spacing.gutter },
});
