import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { WeekdayPicker, WEEKDAYS } from '../../../../components/WeekdayPicker';
import { spacing } from '../../../../theme';
import { formatWeekday } from '../../../../utils/datetime';
import { DayHours } from './DayHours';
import { ExpandableCard } from './ExpandableCard';

function CopyHoursSheet({ sourceWeekday, summary, onCopy, onClose }) {
  const { t } = useTranslation('ownerVenues');
  const [weekdays, setWeekdays] = useState(WEEKDAYS.filter(other => other !== sourceWeekday));
  return (
    <ConfirmSheet
      title={t('hours.copy')}
      message={`${formatWeekday(sourceWeekday, 'dddd')}: ${summary}`}
      confirmVariant="primary"
      confirmLabel={t('hours.copyConfirm')}
      cancelLabel={t('common:actions.cancel')}
      isDisabled={weekdays.length === 0}
      onConfirm={() => onCopy(weekdays)}
      onClose={onClose}
    >
      <WeekdayPicker
        isMultiple
        label={t('hours.copy')}
        value={weekdays}
        disabledWeekdays={[sourceWeekday]}
        onChange={setWeekdays}
      />
    </ConfirmSheet>
  );
}

/** The opening hours of a court. `refusedWeekday` is the day on which the server found an overlap. */
export function HoursFields({ control, refusedWeekday }) {
  const { t } = useTranslation('ownerVenues');
  const { field, fieldState } = useController({ control, name: 'openingHours' });
  const [expandedWeekday, setExpandedWeekday] = useState(refusedWeekday ?? WEEKDAYS[0]);
  const [isCopying, setIsCopying] = useState(false);
  const hours = field.value;

  const formatDay = (weekday, separator) =>
    hours[weekday].map(({ open, close }) => `${open} – ${close}`).join(separator) ||
    t('hours.closed');

  function setIntervals(weekdays, intervals) {
    field.onChange(hours.map((other, weekday) => (weekdays.includes(weekday) ? intervals : other)));
  }

  function copyExpandedDay(weekdays) {
    setIntervals(weekdays, hours[expandedWeekday]);
    setIsCopying(false);
  }

  return (
    <View style={styles.days}>
      {WEEKDAYS.map(weekday => (
        <ExpandableCard
          key={weekday}
          title={formatWeekday(weekday, 'dddd')}
          value={formatDay(weekday, '\n')}
          isExpanded={weekday === expandedWeekday}
          isInvalid={fieldState.invalid && weekday === refusedWeekday}
          onToggle={() => setExpandedWeekday(weekday === expandedWeekday ? null : weekday)}
        >
          <DayHours
            intervals={hours[weekday]}
            onChange={intervals => setIntervals([weekday], intervals)}
            onCopy={() => setIsCopying(true)}
          />
        </ExpandableCard>
      ))}
      {isCopying && (
        <CopyHoursSheet
          sourceWeekday={expandedWeekday}
          summary={formatDay(expandedWeekday, ', ')}
          onCopy={copyExpandedDay}
          onClose={() => setIsCopying(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  days: { gap: spacing.sm },
});
