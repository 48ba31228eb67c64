import { createContext, useCallback, useContext, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastInset } from '../../../components/Toast';
import { createStyles, getBottomPadding, spacing } from '../../../theme';
import { CollapsingHeader, HEADER_HEIGHT } from './CollapsingHeader';
import { CARD_TOP, VenueOverview } from './VenueOverview';

const STICKY_INDICES = [1];
/** Kept free for the summary bar, so that its arrival does not change the scroll range. */
const MIN_FOOTER_HEIGHT = 120;

const ScrollContext = createContext(null);

/** Returns a function that scrolls a view among the layout's `children` to below the sticky content. */
export function useScrollToView() {
  return useContext(ScrollContext);
}

function useMeasuredHeight() {
  const [height, setHeight] = useState(0);
  return [height, event => setHeight(event.nativeEvent.layout.height)];
}

/**
 * The frame of Venue detail. The photos, the card and `tabs` scroll away under a compact header,
 * `stickyContent` stops below that header, and `footer` floats over `children`.
 */
export function VenueLayout({ venue, distanceKm, tabs, stickyContent, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const overviewRef = useRef(null);
  const bodyRef = useRef(null);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [viewportHeight, handleViewportLayout] = useMeasuredHeight();
  const [stickyHeight, handleStickyLayout] = useMeasuredHeight();
  const [footerHeight, handleFooterLayout] = useMeasuredHeight();
  const headerHeight = insets.top + HEADER_HEIGHT;
  useToastInset(footerHeight);

  const scrollToView = useCallback(
    view =>
      view.measureLayout(bodyRef.current, (_left, top) =>
        overviewRef.current?.measure((_x, _y, _width, overviewHeight) =>
          scrollRef.current?.scrollTo({
            y: overviewHeight - headerHeight + top,
            animated: !isMotionReduced,
          }),
        ),
      ),
    [headerHeight, isMotionReduced],
  );

  function handleScroll(event) {
    setIsCollapsed(event.nativeEvent.contentOffset.y >= CARD_TOP - headerHeight);
  }

  return (
    <View onLayout={handleViewportLayout} style={styles.screen}>
      <CollapsingHeader venue={venue} isCollapsed={isCollapsed} />
      <ScrollView
        ref={scrollRef}
        testID="venue-scroll-view"
        stickyHeaderIndices={STICKY_INDICES}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={handleScroll}
      >
        {/* A sticky view stops at the top of the screen, so it is padded by `headerHeight`. The
            overview covers that padding until the header does. */}
        <View ref={overviewRef} style={[styles.overview, { marginBottom: -headerHeight }]}>
          <VenueOverview venue={venue} distanceKm={distanceKm} />
          {tabs && <View style={styles.tabs}>{tabs}</View>}
        </View>
        <View style={[styles.sticky, { paddingTop: headerHeight }]}>
          <View onLayout={handleStickyLayout}>{stickyContent}</View>
        </View>
        <View
          ref={bodyRef}
          style={[
            styles.body,
            {
              // A short day must not pull the sticky content from under the player's finger.
              minHeight: Math.max(0, viewportHeight - headerHeight - stickyHeight),
              paddingBottom: Math.max(footerHeight, MIN_FOOTER_HEIGHT) + spacing.md,
            },
          ]}
        >
          <View style={styles.content}>
            <ScrollContext value={scrollToView}>{children}</ScrollContext>
          </View>
        </View>
      </ScrollView>
      <View
        onLayout={handleFooterLayout}
        style={[styles.footer, { paddingBottom: getBottomPadding(insets.bottom) }]}
      >
        {footer}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  // ScrollView gives its sticky children a `zIndex` of 10.
  overview: { zIndex: 11 },
  tabs: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
    backgroundColor: colors.background,
  },
  sticky: { backgroundColor: colors.background },
  body: { paddingHorizontal: spacing.gutter },
  // An empty state centred in the whole body would start below the visible area.
  content: { gap: spacing.md },
  footer: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: 0,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
}));
