import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { Section } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { WeekdayPicker } from '../../../components/WeekdayPicker';
import { MAX_PLAN_HOUR_COUNT } from '../../../utils/plans';

const HOUR_COUNTS = Array.from({ length: MAX_PLAN_HOUR_COUNT }, (_, index) => index + 1);

/** The court, weekday and length of a plan. `onChange` gets the field that changed. */
export function PlanChoices({ courts, courtId, weekday, hourCount, onChange }) {
  const { t } = useTranslation('plans');
  return (
    <>
      <Section title={t('setup.court')}>
        <ChipRow isWrapping label={t('setup.court')}>
          {courts.map(court => (
            <Chip
              key={court.id}
              tone="inverse"
              label={court.name}
              isSelected={court.id === courtId}
              onPress={() => onChange({ courtId: court.id })}
            />
          ))}
        </ChipRow>
      </Section>
      <Section title={t('setup.weekday')}>
        <WeekdayPicker
          label={t('setup.weekday')}
          value={weekday}
          onChange={value => onChange({ weekday: value })}
        />
      </Section>
      <Section
        title={t('setup.length')}
        action={
          <SegmentedControl
            options={HOUR_COUNTS.map(value => ({
              value,
              label: t('setup.hours', { hourCount: value }),
            }))}
            value={hourCount}
            onChange={value => onChange({ hourCount: value })}
            style={styles.lengths}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  lengths: { width: '55%' },
});
