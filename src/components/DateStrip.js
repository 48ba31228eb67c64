import { memo, useCallback, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createStyles, radii, spacing } from '../theme';
import {
  BOOKABLE_DAY_COUNT,
  formatDate,
  formatLongDate,
  listDates,
  parseVenueTime,
} from '../utils/datetime';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TILE_WIDTH = 56;
const TILE_GAP = spacing.sm;
/** How many earlier days stay visible beside the selected one. */
const LEADING_TILE_COUNT = 2;
// Larger text would not fit `TILE_WIDTH`.
const MAX_FONT_SCALE = 1.4;

const DateTile = memo(function DateTileView({ date, isToday, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const longDate = formatLongDate(date);
  const captionProps = {
    variant: 'label',
    color: isSelected ? 'onAccent' : 'textMuted',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  };

  return (
    <Touchable
      role="radio"
      aria-label={isToday ? `${t('dates.today')}, ${longDate}` : longDate}
      aria-checked={isSelected}
      onPress={() => !isSelected && onPress(date)}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <Text {...captionProps}>{isToday ? t('dates.today') : formatDate(date, 'ddd')}</Text>
      <Text
        variant="headline"
        color={isSelected ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.day}
      >
        {formatDate(date, 'D')}
      </Text>
      <Text {...captionProps}>{parseVenueTime(date).format('MMM')}</Text>
    </Touchable>
  );
});

/** A row of `dayCount` days from `firstDate`, which scrolls to keep `selectedDate` in view. */
export const DateStrip = memo(function DateStripView({
  today,
  firstDate = today,
  dayCount = BOOKABLE_DAY_COUNT,
  selectedDate,
  onSelect,
}) {
  const { t } = useTranslation('slots');
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const dates = useMemo(() => listDates(firstDate, dayCount), [firstDate, dayCount]);
  const offset =
    Math.max(0, dates.indexOf(selectedDate) - LEADING_TILE_COUNT) * (TILE_WIDTH + TILE_GAP);

  const scrollToSelection = useCallback(
    animated => scrollRef.current.scrollTo({ x: offset, animated }),
    [offset],
  );
  useEffect(() => {
    scrollToSelection(!isMotionReduced);
  }, [scrollToSelection, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={t('dateStrip')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scrollToSelection(false)}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {dates.map(date => (
        <DateTile
          key={date}
          date={date}
          isToday={date === today}
          isSelected={date === selectedDate}
          onPress={onSelect}
        />
      ))}
    </ScrollView>
  );
});

const useStyles = createStyles(({ colors }) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { gap: TILE_GAP, paddingHorizontal: spacing.gutter },
  tile: {
    width: TILE_WIDTH,
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.accent },
  day: { fontSize: 20, lineHeight: 24 },
}));
