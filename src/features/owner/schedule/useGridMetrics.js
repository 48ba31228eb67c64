import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { sizes, spacing } from '../../../theme';
import { MINUTES_PER_HOUR } from './gridLayout';

/** The grid grows with the text size up to this factor. */
export const MAX_GRID_FONT_SCALE = 1.5;

const DAY_HOUR_HEIGHT = 60;
const WEEK_HOUR_HEIGHT = 46;
const TIME_AXIS_WIDTH = 44;
const MIN_COURT_WIDTH = 100;
const MIN_DAY_WIDTH = 44;
/** The share of a column that stays in view to show that the grid scrolls sideways. */
const PARTIAL_COLUMN_RATIO = 0.35;

/** Returns the grid's dimensions, and conversions between minutes and vertical offsets. */
export function useGridMetrics({ startMinute, endMinute }, columnCount, isWeek) {
  const { width, fontScale } = useWindowDimensions();

  return useMemo(() => {
    const scale = Math.min(Math.max(fontScale, 1), MAX_GRID_FONT_SCALE);
    const minuteHeight = ((isWeek ? WEEK_HOUR_HEIGHT : DAY_HOUR_HEIGHT) * scale) / MINUTES_PER_HOUR;
    const axisWidth = TIME_AXIS_WIDTH * scale;
    const bodyWidth = width - axisWidth - spacing.sm;
    const fittingCount = Math.floor(
      bodyWidth / ((isWeek ? MIN_DAY_WIDTH : MIN_COURT_WIDTH) * scale),
    );
    // The partial column must not narrow the others below a touch target.
    const maxWholeCount = Math.floor(bodyWidth / sizes.touchTarget - PARTIAL_COLUMN_RATIO);
    const visibleCount =
      columnCount <= fittingCount
        ? columnCount
        : Math.min(fittingCount, maxWholeCount) + PARTIAL_COLUMN_RATIO;
    const getOffset = minute => (minute - startMinute) * minuteHeight;
    return {
      visibleRange: { startMinute, endMinute },
      axisWidth,
      visibleCount,
      columnWidth: bodyWidth / visibleCount,
      height: getOffset(endMinute),
      getOffset,
      getMinute: offset => startMinute + offset / minuteHeight,
      getFrame: range => ({
        position: 'absolute',
        left: 0,
        right: 0,
        top: getOffset(range.startMinute),
        height: (range.endMinute - range.startMinute) * minuteHeight,
      }),
    };
  }, [startMinute, endMinute, columnCount, isWeek, width, fontScale]);
}
