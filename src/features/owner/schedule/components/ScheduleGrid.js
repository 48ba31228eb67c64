import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { createStyles, radii, spacing } from '../../../../theme';
import { formatDate } from '../../../../utils/datetime';
import { containsMinute, getMinuteAt, getVisibleRange, MINUTES_PER_HOUR } from '../gridLayout';
import { useGridMetrics } from '../useGridMetrics';
import { GridColumn } from './GridColumn';
import { GridText } from './GridText';

/** Leaves the last hour clear of the floating button. */
const BOTTOM_PADDING = 88;
const HOURS_PER_DAY = 24;

function listHourMinutes({ startMinute, endMinute }) {
  const length = (endMinute - startMinute) / MINUTES_PER_HOUR + 1;
  return Array.from({ length }, (_, index) => startMinute + index * MINUTES_PER_HOUR);
}

function formatHour(minute) {
  return `${String((minute / MINUTES_PER_HOUR) % HOURS_PER_DAY).padStart(2, '0')}:00`;
}

/** Returns the minute to show first: an hour before now or, on another day, before the first entry. */
function getInitialMinute(columns, nowMs) {
  const currentColumn = columns.find(column =>
    containsMinute(column.dayRange, getMinuteAt(column, nowMs)),
  );
  const entryMinutes = columns.flatMap(column => column.items.map(item => item.startMinute));
  const firstEntryMinute = entryMinutes.length > 0 ? Math.min(...entryMinutes) : 0;
  const minute = currentColumn ? getMinuteAt(currentColumn, nowMs) : firstEntryMinute;
  return (Math.floor(minute / MINUTES_PER_HOUR) - 1) * MINUTES_PER_HOUR;
}

function DayHeading({ date, isToday }) {
  const styles = useStyles();
  return (
    <View style={[styles.dayHeading, isToday && styles.todayHeading]}>
      <GridText color={isToday ? 'onAccent' : 'textMuted'}>{formatDate(date, 'ddd')}</GridText>
      <GridText isStrong variant="bodyStrong" color={isToday ? 'onAccent' : 'text'}>
        {formatDate(date, 'D')}
      </GridText>
    </View>
  );
}

/**
 * Columns of hours: the courts of a day, or with `isWeek` the days of a court. The column headings
 * and the time axis stay in view while the rest scrolls.
 */
export function ScheduleGrid({ columns, isWeek, today, nowMs, ...columnProps }) {
  const styles = useStyles();
  const metrics = useGridMetrics(getVisibleRange(columns), columns.length, isWeek);
  const { axisWidth, columnWidth, getOffset } = metrics;
  const verticalScrollRef = useRef(null);
  const hasScrolledRef = useRef(false);
  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => scrollX.set(event.contentOffset.x));
  const headingsStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));

  function scrollToInitialMinute() {
    if (!hasScrolledRef.current) {
      hasScrolledRef.current = true;
      const y = Math.max(0, getOffset(getInitialMinute(columns, nowMs)));
      verticalScrollRef.current.scrollTo({ y, animated: false });
    }
  }

  return (
    <View style={styles.grid}>
      <View style={[styles.headingsClip, { marginLeft: axisWidth }]}>
        <Animated.View style={[styles.row, headingsStyle]}>
          {columns.map(({ key, court, date }) => (
            <View key={key} style={[styles.heading, { width: columnWidth }]}>
              {isWeek ? (
                <DayHeading date={date} isToday={date === today} />
              ) : (
                <GridText variant="captionStrong" isStrong align="center" numberOfLines={3}>
                  {court.name}
                </GridText>
              )}
            </View>
          ))}
        </Animated.View>
      </View>
      <ScrollView
        ref={verticalScrollRef}
        onContentSizeChange={scrollToInitialMinute}
        contentContainerStyle={styles.content}
      >
        <View style={{ paddingLeft: axisWidth }}>
          {listHourMinutes(metrics.visibleRange).map(minute => (
            <View key={minute} aria-hidden style={[styles.hour, { top: getOffset(minute) }]}>
              <GridText color="textMuted" align="center" style={{ width: axisWidth }}>
                {formatHour(minute)}
              </GridText>
              <View style={styles.hourLine} />
            </View>
          ))}
          <Animated.FlatList
            horizontal
            nestedScrollEnabled
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={16}
            onScroll={handleScroll}
            contentContainerStyle={styles.columns}
            data={columns}
            getItemLayout={(_columns, index) => ({
              index,
              length: columnWidth,
              offset: columnWidth * index,
            })}
            initialNumToRender={Math.ceil(metrics.visibleCount)}
            maxToRenderPerBatch={2}
            windowSize={5}
            renderItem={({ item }) => (
              <GridColumn
                column={item}
                metrics={metrics}
                nowMs={nowMs}
                isCompact={isWeek}
                {...columnProps}
              />
            )}
          />
        </View>
      </ScrollView>
    </View>
  );
}

const HOUR_LABEL_HEIGHT = spacing.xxl;

const useStyles = createStyles(({ colors }) => ({
  grid: { flex: 1 },
  headingsClip: { overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center' },
  heading: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  dayHeading: { alignItems: 'center', paddingVertical: 2, borderRadius: radii.tile - 4 },
  todayHeading: { backgroundColor: colors.accent },
  content: { paddingTop: spacing.sm, paddingBottom: BOTTOM_PADDING },
  columns: { paddingRight: spacing.sm },
  hour: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: HOUR_LABEL_HEIGHT,
    marginTop: -HOUR_LABEL_HEIGHT / 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  hourLine: { flex: 1, height: 1, backgroundColor: colors.border },
}));
