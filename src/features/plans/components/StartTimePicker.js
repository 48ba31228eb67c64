import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SegmentedControl } from '../../../components/SegmentedControl';
import { SlotTile } from '../../../components/SlotTile';
import { spacing } from '../../../theme';
import { formatDate, parseVenueTime } from '../../../utils/datetime';

const PERIOD_END_HOURS = { morning: 12, afternoon: 18, evening: 24 };
/** Below this width per unit of font scale, a third of the screen cannot hold a taken date. */
const THREE_COLUMN_MIN_WIDTH = 310;

/** A time after midnight closes the evening of the day that opened. */
function getPeriodName({ games: [{ date, start }] }) {
  const hour = parseVenueTime(start).hour();
  return start.startsWith(date)
    ? Object.keys(PERIOD_END_HOURS).find(name => hour < PERIOD_END_HOURS[name])
    : 'evening';
}

/**
 * The start times of one period of the day. It opens on the period of `startTime`, or on the last.
 *
 * @param {{options: import('../../../utils/plans').Schemas['PlanOption'][]}} props At least one.
 */
export function StartTimePicker({ options, startTime, isStale, onChange }) {
  const { t } = useTranslation('plans');
  const { width, fontScale } = useWindowDimensions();
  const [chosenPeriod, setChosenPeriod] = useState();
  const periods = [...new Set(options.map(getPeriodName))];
  const period = periods.includes(chosenPeriod)
    ? chosenPeriod
    : getPeriodName(options.find(option => option.startTime === startTime) ?? options.at(-1));
  const cellWidth = width / fontScale < THREE_COLUMN_MIN_WIDTH ? styles.half : styles.third;

  return (
    <>
      {periods.length > 1 && (
        <SegmentedControl
          options={periods.map(name => ({ value: name, label: t(`setup.periods.${name}`) }))}
          value={period}
          onChange={setChosenPeriod}
        />
      )}
      <View style={styles.tiles}>
        {options
          .filter(option => getPeriodName(option) === period)
          .map(({ startTime: optionTime, takenDate, games: [firstGame] }) => (
            <View key={optionTime} style={[styles.cell, cellWidth]}>
              <SlotTile
                start={firstGame.start}
                end={firstGame.end}
                priceCents={firstGame.priceCents}
                state={takenDate ? 'booked' : 'free'}
                stateLabel={
                  takenDate &&
                  t('setup.takenOn', { date: formatDate(takenDate, t('formats.numericDate')) })
                }
                isSelected={optionTime === startTime && !takenDate}
                isDisabled={Boolean(takenDate)}
                isStale={isStale}
                onPress={() => onChange(optionTime)}
              />
            </View>
          ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  third: { width: '33.33%' },
  half: { width: '50%' },
});
