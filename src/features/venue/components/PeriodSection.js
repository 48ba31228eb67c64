import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { SlotTile } from '../../../components/SlotTile';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/datetime';
import { isSelectable } from '../slots';
import { useScrollToView } from './VenueLayout';

const PERIOD_ICONS = {
  earlyMorning: 'weather-sunset-up',
  morning: 'weather-sunny',
  afternoon: 'weather-sunset',
  evening: 'weather-night',
  afterMidnight: 'star-four-points-outline',
};
/** Above this font scale a third of the width cannot hold a state's name. */
const THREE_COLUMN_MAX_FONT_SCALE = 1.2;

const PeriodHeading = memo(function PeriodHeadingView({ name, start, freeCount, isStale }) {
  const { t } = useTranslation('venue');
  return (
    <View style={styles.heading}>
      <Icon name={PERIOD_ICONS[name]} size={20} color="textMuted" />
      <Text
        role="heading"
        variant="bodyStrong"
        color={isStale ? 'textMuted' : 'text'}
        style={styles.title}
      >
        {t(`periods.${name}`, { weekday: formatDate(start, 'ddd') })}
      </Text>
      <Text variant="caption" color="textMuted">
        {t('freeCount', { count: freeCount })}
      </Text>
    </View>
  );
});

/** The tiles of one period of the day. Each new `scrollTarget` scrolls the section into view. */
export function PeriodSection({
  period: { name, slots },
  selectedSlots,
  scrollTarget,
  isReadOnly,
  isStale,
  onPressSlot,
}) {
  const sectionRef = useRef(null);
  const scrollToView = useScrollToView();
  const { fontScale } = useWindowDimensions();
  const cellWidth = fontScale > THREE_COLUMN_MAX_FONT_SCALE ? styles.half : styles.third;

  useEffect(() => {
    if (scrollTarget) {
      scrollToView(sectionRef.current);
    }
  }, [scrollTarget, scrollToView]);

  return (
    <View ref={sectionRef} style={styles.section}>
      <PeriodHeading
        name={name}
        start={slots[0].start}
        freeCount={slots.filter(slot => slot.state === 'free').length}
        isStale={isStale}
      />
      <View style={styles.tiles}>
        {slots.map(slot => (
          <View key={slot.start} style={[styles.cell, cellWidth]}>
            <SlotTile
              start={slot.start}
              end={slot.end}
              priceCents={slot.priceCents}
              state={slot.state}
              isSelected={selectedSlots.some(({ start }) => start === slot.start)}
              isDisabled={isReadOnly || !isSelectable(slot)}
              isStale={isStale}
              onPress={onPressSlot}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  third: { width: '33.33%' },
  half: { width: '50%' },
});
