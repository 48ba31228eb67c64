import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../../components/Text';
import { createStyles, spacing } from '../../../../theme';
import { formatDate, formatRelativeDate } from '../../../../utils/datetime';
import { formatPrice } from '../../../../utils/money';

const CHART_HEIGHT = 72;
const MIN_BAR_HEIGHT = 4;
// Early in the month, the coming days fill the chart.
const MIN_BAR_COUNT = 7;
const MAX_WIDE_BAR_COUNT = 16;
const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** One bar a day up to `today`. A tap, or a screen reader's adjustment, shows a day's amount. */
export function RevenueChart({ days, today }) {
  const { t } = useTranslation('ownerDashboard');
  const styles = useStyles();
  const todayIndex = days.findIndex(day => day.date === today);
  const [selectedIndex, setSelectedIndex] = useState(todayIndex);
  const shownDays = days.slice(0, Math.max(todayIndex + 1, MIN_BAR_COUNT));
  const maxCents = Math.max(1, ...shownDays.map(day => day.revenueCents));
  const { date, revenueCents } = shownDays[selectedIndex];
  const caption = `${formatRelativeDate(date, today)} · ${formatPrice(revenueCents)}`;

  function adjustSelection({ nativeEvent }) {
    const index = selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1);
    setSelectedIndex(Math.min(Math.max(index, 0), shownDays.length - 1));
  }

  return (
    <View style={styles.chart}>
      <View
        accessible
        // iOS derives no adjustable trait from `role="slider"`.
        accessibilityRole="adjustable"
        aria-label={t('revenue.chartLabel')}
        aria-valuemin={1}
        aria-valuemax={shownDays.length}
        aria-valuenow={selectedIndex + 1}
        aria-valuetext={caption}
        accessibilityActions={ADJUSTMENT_ACTIONS}
        onAccessibilityAction={adjustSelection}
        style={styles.bars}
      >
        {shownDays.map((day, index) => (
          <View
            key={day.date}
            onStartShouldSetResponder={() => true}
            onResponderRelease={() => setSelectedIndex(index)}
            style={[styles.column, shownDays.length > MAX_WIDE_BAR_COUNT && styles.narrowColumn]}
          >
            <View
              style={[
                styles.bar,
                index > todayIndex && styles.futureBar,
                index === selectedIndex && styles.selectedBar,
                { height: Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * day.revenueCents) / maxCents) },
              ]}
            />
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.axis}>
        <Text variant="caption" color="onStrongMuted">
          {formatDate(days[0].date, 'D MMM')}
        </Text>
        <Text variant="captionStrong" color="onStrong">
          {caption}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chart: { gap: 6 },
  bars: { height: CHART_HEIGHT, flexDirection: 'row', marginHorizontal: -3 },
  column: { flex: 1, justifyContent: 'flex-end', paddingHorizontal: 3 },
  narrowColumn: { paddingHorizontal: 1.5 },
  bar: { borderRadius: 6, backgroundColor: colors.onStrongMuted, opacity: 0.5 },
  futureBar: { opacity: 0.25 },
  selectedBar: { backgroundColor: colors.accent, opacity: 1 },
  axis: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
