import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NotificationBell } from '../../../../components/NotificationBell';
import { QueryView } from '../../../../components/QueryView';
import { Screen } from '../../../../components/Screen';
import { Text } from '../../../../components/Text';
import { VenueSelector } from '../../../../components/VenueSelector';
import { useSelectedVenue } from '../../../../hooks/useSelectedVenue';
import { useServerTime } from '../../../../hooks/useServerTime';
import { spacing } from '../../../../theme';
import { DEFAULT_TIME_ZONE, formatLongDate, getVenueDate } from '../../../../utils/datetime';
import { NoVenuesState } from '../../components/NoVenuesState';
import { getOpeningDate } from '../../schedule/openingDate';
import { DashboardSkeleton, VenueDashboard } from '../components/VenueDashboard';

const HEADER_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.4 };

export function DashboardScreen() {
  const { t } = useTranslation('ownerDashboard');
  const { query, venue } = useSelectedVenue();
  const nowMs = useServerTime();
  const today = venue ? getOpeningDate(venue, nowMs) : getVenueDate(nowMs, DEFAULT_TIME_ZONE);

  return (
    <Screen
      header={
        <View style={styles.header}>
          <View style={styles.title}>
            <Text variant="caption" color="textMuted" {...HEADER_TEXT_PROPS}>
              {formatLongDate(today)}
            </Text>
            {venue ? (
              <VenueSelector variant="headline" {...HEADER_TEXT_PROPS} />
            ) : (
              <Text role="heading" variant="headline" {...HEADER_TEXT_PROPS}>
                {t('title')}
              </Text>
            )}
          </View>
          <NotificationBell />
        </View>
      }
    >
      <QueryView
        query={query}
        skeleton={<DashboardSkeleton />}
        isEmpty={() => !venue}
        empty={<NoVenuesState />}
      >
        {() => <VenueDashboard key={venue.id} venue={venue} today={today} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
});
