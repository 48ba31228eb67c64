import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../components/Button';
import { DateTimeField } from '../../../../components/DateTimeField';
import { IconButton } from '../../../../components/IconButton';
import { SwitchRow } from '../../../../components/SwitchRow';
import { Text } from '../../../../components/Text';
import { spacing } from '../../../../theme';
import { addInterval, DEFAULT_INTERVAL } from '../courtForm';

const MAX_INTERVAL_COUNT = 6;

function IntervalRow({ interval, onChange, onRemove }) {
  const { t } = useTranslation('ownerVenues');
  const endsNextDay = interval.close <= interval.open && interval.close !== '00:00';
  return (
    <>
      <View style={styles.interval}>
        {['open', 'close'].map(name => (
          <DateTimeField
            key={name}
            mode="time"
            label={t(`hours.${name}`)}
            value={interval[name]}
            hasIcon={!onRemove}
            onChange={time => onChange({ ...interval, [name]: time })}
            style={styles.time}
          />
        ))}
        {onRemove && (
          <IconButton
            icon="close"
            label={t('hours.removeInterval', interval)}
            onPress={onRemove}
            style={styles.removeButton}
          />
        )}
      </View>
      {endsNextDay && (
        <Text variant="caption" color="textMuted">
          {t('hours.endsNextDay')}
        </Text>
      )}
    </>
  );
}

/** Edits the opening `intervals` of one weekday. A day without any is closed. */
export function DayHours({ intervals, onChange, onCopy }) {
  const { t } = useTranslation('ownerVenues');
  const isOpen = intervals.length > 0;
  const replaceInterval = (index, interval) =>
    onChange(intervals.map((other, otherIndex) => (otherIndex === index ? interval : other)));
  const removeInterval = index =>
    onChange(intervals.filter((_, otherIndex) => otherIndex !== index));

  return (
    <View style={styles.day}>
      <SwitchRow
        title={t('hours.isOpen')}
        isOn={isOpen}
        onChange={isOn => onChange(isOn ? [DEFAULT_INTERVAL] : [])}
      />
      {intervals.map((interval, index) => (
        <IntervalRow
          key={index}
          interval={interval}
          onChange={changedInterval => replaceInterval(index, changedInterval)}
          onRemove={intervals.length > 1 ? () => removeInterval(index) : undefined}
        />
      ))}
      <View style={styles.actions}>
        {isOpen && intervals.length < MAX_INTERVAL_COUNT && (
          <Button
            variant="link"
            icon="plus"
            label={t('hours.addInterval')}
            onPress={() => onChange(addInterval(intervals))}
          />
        )}
        <Button variant="link" icon="content-copy" label={t('hours.copy')} onPress={onCopy} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { gap: spacing.sm, paddingBottom: spacing.xs },
  interval: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  time: { flex: 1 },
  removeButton: { marginBottom: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
