import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Banner } from '../../../components/Banner';
import { DateStrip } from '../../../components/DateStrip';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { selectServerClockOffset } from '../../../state/networkSlice';
import { spacing } from '../../../theme';
import { formatInlineDate, formatTime, toVenueTime } from '../../../utils/datetime';
import { CourtChips } from './CourtChips';

/** Says when the slots on display were loaded, and offers a retry. */
function StaleBanner({ query, today, timeZone }) {
  const { t } = useTranslation('venue');
  const isOffline = useIsOffline();
  const clockOffsetMs = useSelector(selectServerClockOffset);
  const loadTime = toVenueTime(query.fulfilledTimeStamp + clockOffsetMs, timeZone);
  const message = t(loadTime.startsWith(today) ? 'stale.today' : 'stale.earlier', {
    date: formatInlineDate(loadTime),
    time: formatTime(loadTime),
  });

  if (isOffline) {
    return <OfflineBanner message={message} style={styles.banner} />;
  }
  return (
    <Banner
      icon="sync-alert"
      title={t('stale.title')}
      message={message}
      actionLabel={t('common:actions.retry')}
      onAction={query.refetch}
      style={styles.banner}
    />
  );
}

/**
 * The date strip and the court chips, which stay in reach while the grid scrolls.
 *
 * @param {{venue: object, grid: import('../useSlotGrid').SlotGrid}} props
 */
export function TimesControls({ venue, grid }) {
  return (
    <View style={styles.controls}>
      {grid.isStale && (
        <StaleBanner query={grid.query} today={grid.today} timeZone={venue.timeZone} />
      )}
      <DateStrip today={grid.today} selectedDate={grid.date} onSelect={grid.selectDate} />
      <CourtChips
        courts={venue.courts}
        selectedCourtId={grid.court.id}
        onSelect={grid.selectCourt}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingVertical: spacing.xs },
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.xs },
});
