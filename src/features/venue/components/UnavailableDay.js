import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGetNextFreeDateQuery } from '../../../api';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Text } from '../../../components/Text';
import { usePollingOptions } from '../../../hooks/usePollingOptions';
import { spacing } from '../../../theme';
import { formatRelativeDate, parseVenueTime } from '../../../utils/datetime';

/** Returns what to do instead of this day: a `message`, and a `button` when a later day is free. */
function useNextFreeDateOffer({ court, date, today, selectDate }) {
  const { t } = useTranslation('venue');
  const { currentData } = useGetNextFreeDateQuery({ id: court.id, date }, usePollingOptions());
  const nextDate = currentData?.date;
  return {
    message: t(currentData && !nextDate ? 'unavailableDay.noLaterDate' : 'unavailableDay.hint'),
    button: nextDate && (
      <Button
        isCompact
        label={t('unavailableDay.nextFreeDate', { date: formatRelativeDate(nextDate, today) })}
        onPress={() => selectDate(nextDate)}
      />
    ),
  };
}

/** A day without slots: the court is closed, or today's last slot has started. */
export function EmptyDay({ grid }) {
  const { t } = useTranslation('venue');
  const { message, button } = useNextFreeDateOffer(grid);
  const opensOnDate = grid.court.openingHours[parseVenueTime(grid.date).day()]?.length > 0;
  const hasEnded = opensOnDate && grid.date === grid.today;
  return (
    <EmptyState
      icon={hasEnded ? 'weather-night' : 'calendar-remove-outline'}
      title={t(hasEnded ? 'unavailableDay.ended' : 'unavailableDay.closed')}
      message={message}
      style={styles.emptyDay}
    >
      {button}
    </EmptyState>
  );
}

/** Shown above the grid, which stays because a hold may still be released. */
export function FullDayCard({ grid }) {
  const { t } = useTranslation('venue');
  const { message, button } = useNextFreeDateOffer(grid);
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="subheading">
        {t('unavailableDay.full')}
      </Text>
      <Text color="textMuted">{message}</Text>
      {button}
    </Card>
  );
}

const styles = StyleSheet.create({
  emptyDay: { paddingVertical: 0 },
  card: { gap: spacing.sm },
});
