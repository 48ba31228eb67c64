import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { DateStrip } from '../../../components/DateStrip';
import { Field } from '../../../components/Field';
import { Section } from '../../../components/Section';
import { useServerTime } from '../../../hooks/useServerTime';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme';
import { DEFAULT_TIME_ZONE, formatTime, toVenueTime } from '../../../utils/datetime';
import { ANY_TIME } from '../filters';

const HOURLY_START_TIMES = Array.from(
  { length: 18 },
  (_, index) => `${String(index + 6).padStart(2, '0')}:00`,
);
const HOUR_COUNTS = [1, 2, 3, 4, 5, 6, 7, 8];
const PICKER_INITIAL_TIME = '19:30';
// Digits differ in width, so the chips need a common one to form columns.
const TIME_CHIP_WIDTH = 76;

function StartTimeChips({ startTime, isToday, onSelect }) {
  const { t } = useTranslation('search');
  const { DateTimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const currentTime = formatTime(toVenueTime(useServerTime(), DEFAULT_TIME_ZONE));
  const offeredTimes = HOURLY_START_TIMES.filter(time => !isToday || time > currentTime);
  const times = [...new Set([...offeredTimes, startTime])].filter(Boolean).sort();

  function confirmTime(time) {
    setIsPickerOpen(false);
    onSelect(time);
  }

  return (
    <Field label={t('filters.startTime')}>
      <ChipRow isWrapping label={t('filters.startTime')}>
        <View style={styles.anyTime}>
          <Chip
            label={t('filters.anyTime')}
            isSelected={!startTime}
            onPress={() => onSelect(null)}
          />
        </View>
        {times.map(time => (
          <View key={time} style={styles.time}>
            <Chip label={time} isSelected={time === startTime} onPress={() => onSelect(time)} />
          </View>
        ))}
        <Chip
          role="button"
          icon="clock-outline"
          label={t('filters.otherTime')}
          onPress={() => setIsPickerOpen(true)}
        />
      </ChipRow>
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={t('filters.startTime')}
          value={startTime ?? PICKER_INITIAL_TIME}
          onConfirm={confirmTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

/** The day to play on and, once there is one, the start time and the duration. */
export function TimeFilter({ criteria: { filters, today, changeFilters } }) {
  const { t } = useTranslation('search');
  const { date, startTime, hourCount } = filters;
  const anyDayChip = (
    <Chip label={t('filters.anyDay')} isSelected={!date} onPress={() => changeFilters(ANY_TIME)} />
  );

  return (
    <Section title={t('filters.when')} action={anyDayChip}>
      <View style={styles.dateStrip}>
        <DateStrip
          today={today}
          selectedDate={date}
          onSelect={value => changeFilters({ date: value })}
        />
      </View>
      {date && (
        <View style={styles.details}>
          <StartTimeChips
            startTime={startTime}
            isToday={date === today}
            onSelect={value => changeFilters({ startTime: value })}
          />
          <Field label={t('filters.duration')}>
            <ChipRow isInsideGutter label={t('filters.duration')}>
              {HOUR_COUNTS.map(count => (
                <Chip
                  key={count}
                  label={t('common:hourCount', { count })}
                  isSelected={count === hourCount}
                  onPress={() => changeFilters({ hourCount: count })}
                />
              ))}
            </ChipRow>
          </Field>
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  dateStrip: { marginHorizontal: -spacing.gutter },
  time: { minWidth: TIME_CHIP_WIDTH },
  anyTime: { minWidth: 2 * TIME_CHIP_WIDTH + spacing.sm },
  details: { gap: spacing.md, marginTop: spacing.xs },
});
