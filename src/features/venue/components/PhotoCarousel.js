import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Fade } from '../../../components/Fade';
import { Photo } from '../../../components/Photo';
import { spacing, ThemeProvider } from '../../../theme';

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
  const [width, setWidth] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);
  const total = photoUrls.length;
  const position = Math.max(1, Math.min(pageIndex + 1, total));

  function handleScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
    setPageIndex(Math.round(contentOffset.x / layoutMeasurement.width));
  }

  return (
    <Photo style={{ height }}>
      <FlatList
        horizontal
        pagingEnabled
        role="group"
        aria-label={t('photos')}
        data={photoUrls}
        keyExtractor={url => url}
        renderItem={({ item: url }) => <Photo url={url} style={{ width, height }} />}
        getItemLayout={(_data, index) => ({ index, length: width, offset: width * index })}
        initialNumToRender={1}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onScroll={handleScroll}
        style={StyleSheet.absoluteFill}
      />
      <StatusBarScrim />
      {total > 1 && (
        <View
          accessible
          role="img"
          aria-label={t('photoPosition', { position, total })}
          style={[styles.counter, { bottom: bottomInset + spacing.md }]}
        >
          <Badge tone="photo" label={`${position} / ${total}`} />
        </View>
      )}
    </Photo>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0 },
  counter: { position: 'absolute', right: spacing.gutter },
});
