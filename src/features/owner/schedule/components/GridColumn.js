import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Touchable } from '../../../../components/Touchable';
import { createStyles, spacing } from '../../../../theme';
import { formatDateAndTimeRange, formatTime, formatTimeRange } from '../../../../utils/datetime';
import {
  clipRange,
  containsMinute,
  getMinuteAt,
  listClosedRanges,
  listFreeSlots,
} from '../gridLayout';
import { useRangeSelection } from '../useRangeSelection';
import { EntryTile, TILE_RADIUS } from './EntryTile';
import { GridText } from './GridText';

/** A longer press belongs to the drag gesture, and must not also end as a tap on its first slot. */
const MAX_TAP_DURATION_MS = 250;
const ignoreLongPress = () => {};

function SelectionTile({ selection, frame, isCompact }) {
  const { t } = useTranslation('ownerSchedule');
  const styles = useStyles();
  const { start, end } = selection;
  return (
    <View style={[frame, styles.selection, isCompact && styles.compactSelection]}>
      <GridText isStrong color="accentText" numberOfLines={2}>
        {isCompact ? `${formatTime(start)}\n${formatTime(end)}` : formatTimeRange(start, end)}
      </GridText>
      {!isCompact && (
        <GridText color="accentText" numberOfLines={3}>
          {t('grid.releaseHint')}
        </GridText>
      )}
    </View>
  );
}

/** @param {{column: import('../gridLayout').Column}} props */
export const GridColumn = memo(function GridColumnView({
  column,
  metrics,
  nowMs,
  isCompact,
  isEditable,
  onSelectRange,
  onOpenEntry,
}) {
  const { t } = useTranslation('ownerSchedule');
  const styles = useStyles();
  const { court, dayRange } = column;
  const { visibleRange, getFrame } = metrics;
  const freeSlots = listFreeSlots(column, nowMs);
  const selectRange = ({ start, end }) => onSelectRange({ courtId: court.id, start, end });
  const { gesture, selection } = useRangeSelection({
    freeSlots,
    getMinute: metrics.getMinute,
    isEnabled: isEditable,
    onSelect: selectRange,
  });
  const nowMinute = getMinuteAt(column, nowMs);
  const isNowShown = containsMinute(clipRange(dayRange, visibleRange), nowMinute);

  function renderFreeSlot(slot) {
    const period = formatDateAndTimeRange(slot.start, slot.end);
    return (
      <Touchable
        key={slot.start}
        aria-label={[t('grid.free'), court.name, period].join(', ')}
        isDisabled={!isEditable}
        onPress={() => selectRange(slot)}
        delayLongPress={MAX_TAP_DURATION_MS}
        onLongPress={ignoreLongPress}
        style={[getFrame(slot), styles.centered]}
      >
        {!isCompact && <GridText color="textMuted">{t('grid.free')}</GridText>}
      </Touchable>
    );
  }

  function renderItem(item) {
    return (
      <EntryTile
        key={`${item.entry.sourceId}:${item.entry.start}`}
        entry={item.entry}
        courtName={court.name}
        frame={getFrame(clipRange(item, visibleRange))}
        isCompact={isCompact}
        onPress={() => onOpenEntry(item.entry, court)}
      />
    );
  }

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View
        collapsable={false}
        style={[{ width: metrics.columnWidth, height: metrics.height }, isCompact && styles.ruled]}
      >
        {listClosedRanges(column, visibleRange).map(range => (
          <View key={range.startMinute} style={[getFrame(range), styles.centered, styles.closed]}>
            {!isCompact && <GridText color="textMuted">{t('grid.closed')}</GridText>}
          </View>
        ))}
        {/* Screen readers follow this order. */}
        {[...freeSlots, ...column.items]
          .sort((a, b) => a.startMinute - b.startMinute)
          .map(cell => (cell.entry ? renderItem(cell) : renderFreeSlot(cell)))}
        {selection && (
          <SelectionTile selection={selection} frame={getFrame(selection)} isCompact={isCompact} />
        )}
        {isNowShown && <View style={[styles.nowLine, { top: metrics.getOffset(nowMinute) - 1 }]} />}
      </View>
    </GestureDetector>
  );
});

const useStyles = createStyles(({ colors }) => ({
  centered: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  ruled: { borderLeftWidth: 1, borderLeftColor: colors.border },
  closed: { backgroundColor: colors.surfaceMuted },
  selection: {
    overflow: 'hidden',
    pointerEvents: 'none',
    paddingHorizontal: 7,
    paddingTop: spacing.xs,
    borderRadius: TILE_RADIUS,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentSoft,
  },
  compactSelection: { paddingHorizontal: 0, alignItems: 'center' },
  nowLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    pointerEvents: 'none',
    backgroundColor: colors.danger,
  },
}));
