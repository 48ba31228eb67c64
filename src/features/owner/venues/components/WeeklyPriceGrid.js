import { StyleSheet, View } from 'react-native';

import { Text } from '../../../../components/Text';
import { WEEKDAYS } from '../../../../components/WeekdayPicker';
import { i18n } from '../../../../i18n';
import { spacing, useTheme } from '../../../../theme';
import { formatWeekday } from '../../../../utils/datetime';
import { formatPrice } from '../../../../utils/money';
import { getRuleColor } from '../ruleColors';

const MINUTES_PER_HOUR = 60;
const AXIS_LABEL_INTERVAL_HOURS = 6;
const AXIS_LABEL_MIN_GAP_HOURS = 3;

export function formatBands(bands) {
  const texts = bands.map(band => `${band.from} – ${band.to} · ${formatPrice(band.priceCents)}`);
  return texts.join('\n') || i18n.t('ownerVenues:hours.closed');
}

/**
 * Draws each open hour in the colour of the rule that prices it.
 *
 * @param {{days: import('../../../../api/generated/schema').components['schemas']['WeekdayPreview'][]}} props
 */
export function WeeklyPriceGrid({ days }) {
  const { colors } = useTheme();
  const startHours = days.flatMap(day =>
    day.hours.map(hour => hour.startMinute / MINUTES_PER_HOUR),
  );
  const firstHour = Math.floor(Math.min(...startHours));
  const hourCount = Math.ceil(Math.max(...startHours)) + 1 - firstHour;
  const toPercent = hours => `${(100 * hours) / hourCount}%`;
  const axisHours = Array.from({ length: hourCount }, (_, index) => firstHour + index).filter(
    hour =>
      hour === firstHour ||
      (hour % AXIS_LABEL_INTERVAL_HOURS === 0 && hour - firstHour >= AXIS_LABEL_MIN_GAP_HOURS),
  );
  const labelProps = { variant: 'caption', color: 'textMuted', maxFontSizeMultiplier: 1.2 };

  return (
    <View style={styles.grid}>
      {WEEKDAYS.map(weekday => (
        <View
          key={weekday}
          accessible
          role="img"
          aria-label={`${formatWeekday(weekday, 'dddd')}: ${formatBands(days[weekday].bands)}`}
          style={styles.row}
        >
          <Text {...labelProps} style={styles.weekday}>
            {formatWeekday(weekday)}
          </Text>
          <View style={styles.track}>
            {days[weekday].hours.map(({ startMinute, ruleIndex }) => {
              const left = toPercent(startMinute / MINUTES_PER_HOUR - firstHour);
              const backgroundColor = colors[getRuleColor(ruleIndex)];
              return (
                <View key={startMinute} style={[styles.cell, { left, width: toPercent(1) }]}>
                  <View style={[styles.fill, { backgroundColor }]} />
                </View>
              );
            })}
          </View>
        </View>
      ))}
      <View aria-hidden style={styles.row}>
        <View style={styles.weekday} />
        <View style={styles.track}>
          {axisHours.map(hour => (
            <Text
              key={hour}
              {...labelProps}
              numberOfLines={1}
              style={[styles.axisLabel, { left: toPercent(hour - firstHour) }]}
            >
              {hour % 24}h
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  weekday: { width: 36 },
  track: { flex: 1, height: 18 },
  cell: { position: 'absolute', height: '100%', paddingHorizontal: 1 },
  fill: { flex: 1, borderRadius: 4 },
  axisLabel: { position: 'absolute', width: 32 },
});
