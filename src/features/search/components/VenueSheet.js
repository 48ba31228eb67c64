import BottomSheet from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { SheetBackground, SheetHandle } from '../../../components/Sheet';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useBackButton } from '../../../hooks/useBackButton';
import { sizes, spacing } from '../../../theme';
import { SortButton } from './SortButton';

const SNAP_INDEXES = { collapsed: 0, resting: 1, expanded: 2 };
const COLLAPSED_HEIGHT = 66;
const RESTING_HEIGHT_RATIO = 0.39;
// The height of an empty or error state with one row of buttons.
const MESSAGE_HEIGHT = 340;
// The search header and the tab bar, which a larger message must not cover.
const RESERVED_HEIGHT = 280;
const MAP_ACTION_OFFSET = sizes.touchTarget + spacing.lg;

/** Returns the sheet's height before the user drags it. */
export function useRestingSheetHeight({ isLoading, venues }) {
  const { height, fontScale } = useWindowDimensions();
  const listHeight = Math.round(height * RESTING_HEIGHT_RATIO);
  const messageHeight = Math.min(MESSAGE_HEIGHT * Math.max(fontScale, 1), height - RESERVED_HEIGHT);
  const hasMessage = !isLoading && venues.length === 0;
  return hasMessage ? Math.max(listHeight, messageHeight) : listHeight;
}

/** The results over the map. `mapAction` is a round button that follows the sheet's top edge. */
export function VenueSheet({
  search,
  criteria,
  restingHeight,
  pinnedVenueId,
  mapAction,
  children,
}) {
  const { t } = useTranslation('search');
  const sheetRef = useRef(null);
  const [snapIndex, setSnapIndex] = useState(SNAP_INDEXES.resting);
  const snapPoints = useMemo(() => [COLLAPSED_HEIGHT, restingHeight, '100%'], [restingHeight]);
  const isExpanded = snapIndex === SNAP_INDEXES.expanded;
  const { filters, changeFilters } = criteria;
  const title = t(filters.date && !search.isStale ? 'list.freeTitle' : 'list.title', {
    count: search.totalCount,
  });

  // Near the top, the sheet slides over the button.
  const sheetTop = useSharedValue(0);
  const mapActionStyle = useAnimatedStyle(() => ({
    opacity: sheetTop.get() > MAP_ACTION_OFFSET / 2 ? 1 : 0,
    transform: [{ translateY: Math.max(sheetTop.get() - MAP_ACTION_OFFSET, 0) }],
  }));

  useEffect(() => {
    if (pinnedVenueId) {
      sheetRef.current?.snapToIndex(SNAP_INDEXES.resting);
    }
  }, [pinnedVenueId]);

  // A screen that the navigator hides can measure 0 by 0. The library then loses its position, so
  // the sheet is mounted again, at the last index that it had in focus.
  const isFocused = useIsFocused();
  const [isHidden, setIsHidden] = useState(false);

  function handleSnap(index) {
    if (isFocused) {
      setSnapIndex(index);
    }
  }

  function toggleExpanded() {
    sheetRef.current.snapToIndex(isExpanded ? SNAP_INDEXES.resting : SNAP_INDEXES.expanded);
  }

  useBackButton(toggleExpanded, isExpanded && isFocused);

  return (
    <View
      onLayout={event => setIsHidden(event.nativeEvent.layout.height === 0)}
      style={styles.container}
    >
      <Animated.View style={[styles.mapAction, mapActionStyle]}>{mapAction}</Animated.View>
      {!isHidden && (
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          index={snapIndex}
          snapPoints={snapPoints}
          animateOnMount={false}
          enableDynamicSizing={false}
          animatedPosition={sheetTop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onChange={handleSnap}
        >
          {search.isLoading && (
            <View style={styles.header}>
              <Skeleton width="50%" height={20} />
            </View>
          )}
          {search.totalCount > 0 && (
            <View style={styles.header}>
              <Touchable
                aria-label={`${title}. ${t(isExpanded ? 'list.showMap' : 'list.showList')}`}
                onPress={toggleExpanded}
                style={styles.title}
              >
                <Text variant="subheading" maxFontSizeMultiplier={1.4}>
                  {title}
                </Text>
              </Touchable>
              <SortButton sort={filters.sort} onChange={sort => changeFilters({ sort })} />
            </View>
          )}
          {children}
        </BottomSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'box-none' },
  mapAction: { position: 'absolute', top: 0, right: spacing.gutter },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  title: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
