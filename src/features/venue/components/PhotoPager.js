import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/Badge';

/** Fills its parent with one page per photo. `renderPhoto` receives the URL, index and page size. */
export function PhotoPager({ ref, photoUrls, initialIndex = 0, renderPhoto, onIndexChange }) {
  const { t } = useTranslation('venue');
  const [size, setSize] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that the navigator hides can measure 0 by 0, and must keep its page.
    if (layout.width > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  function handleScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
    const index = Math.round(contentOffset.x / layoutMeasurement.width);
    onIndexChange(Math.max(0, Math.min(index, photoUrls.length - 1)));
  }

  return (
    <View
      role="group"
      aria-label={t('photos')}
      onLayout={handleLayout}
      style={StyleSheet.absoluteFill}
    >
      {size && (
        <FlatList
          ref={ref}
          testID="photo-pager"
          horizontal
          pagingEnabled
          data={photoUrls}
          keyExtractor={url => url}
          renderItem={({ item, index }) => renderPhoto(item, index, size)}
          getItemLayout={(_data, index) => ({
            index,
            length: size.width,
            offset: size.width * index,
          })}
          initialScrollIndex={initialIndex}
          initialNumToRender={1}
          windowSize={3}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={handleScroll}
        />
      )}
    </View>
  );
}

export function PhotoCounter({ index, total, style }) {
  const { t } = useTranslation('venue');
  const position = Math.min(index + 1, total);
  return (
    <View accessible role="img" aria-label={t('photoPosition', { position, total })} style={style}>
      <Badge tone="photo" label={`${position} / ${total}`} />
    </View>
  );
}
