import { memo, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Chip } from '../../../components/Chip';
import { spacing } from '../../../theme';

/** How much of the row stays visible before the selected chip. */
const LEADING_WIDTH = 120;

/** One chip per court, in a row that scrolls to keep the selected one in view. */
export const CourtChips = memo(function CourtChipsView({ courts, selectedCourtId, onSelect }) {
  const { t } = useTranslation('venue');
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const [offsetsById, setOffsetsById] = useState({});
  const offset = Math.max(0, (offsetsById[selectedCourtId] ?? 0) - LEADING_WIDTH);

  useEffect(() => {
    scrollRef.current.scrollTo({ x: offset, animated: !isMotionReduced });
  }, [offset, isMotionReduced]);

  function recordOffset(courtId, { nativeEvent: { layout } }) {
    setOffsetsById(offsets => ({ ...offsets, [courtId]: layout.x }));
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={t('courts')}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {courts.map(court => (
        <Chip
          key={court.id}
          tone="inverse"
          label={court.name}
          isSelected={court.id === selectedCourtId}
          onLayout={event => recordOffset(court.id, event)}
          onPress={() => court.id !== selectedCourtId && onSelect(court.id)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
