import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge } from '../../../../components/Badge';
import { Button } from '../../../../components/Button';
import { ListGroup } from '../../../../components/ListGroup';
import { ListRow } from '../../../../components/ListRow';
import { Section } from '../../../../components/Section';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { useServerTime } from '../../../../hooks/useServerTime';
import { spacing } from '../../../../theme';
import { formatTime, parseVenueTime } from '../../../../utils/datetime';
import { ENTRY_ROUTES } from '../../entryRoutes';
import { EntrySheet } from '../../schedule/components/EntrySheet';
import { describeEntry } from '../../schedule/entryTexts';
import { listNextBookings } from '../daySummary';

const TIME_WIDTH = 52;
/** The badge moves below the texts when it would leave them less than this width. */
const MIN_TEXTS_WIDTH = 112;

function BookingRow({ booking, onPress }) {
  const { t } = useTranslation('ownerDashboard');
  const { fontScale } = useWindowDimensions();
  const { title, status, icon, tone } = describeEntry(booking);
  const { court, start, end } = booking;
  const hourCount = parseVenueTime(end).diff(start, 'hours', true);

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Text variant="subheading" style={{ minWidth: TIME_WIDTH * fontScale }}>
        {formatTime(start)}
      </Text>
      <View style={styles.summary}>
        <View style={[styles.texts, { flexBasis: MIN_TEXTS_WIDTH * fontScale }]}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text
            variant="caption"
            color="textMuted"
            numberOfLines={2}
          >{`${court.name} · ${t('today.duration', { hourCount })}`}</Text>
        </View>
        <Badge label={status} icon={icon} tone={tone} />
      </View>
    </Touchable>
  );
}

/** Today's `bookings` in progress and the next few, and on request all of them. */
export function TodayBookings({ bookings, onOpenSchedule }) {
  const { t } = useTranslation('ownerDashboard');
  const navigation = useNavigation();
  const nowMs = useServerTime();
  const [isExpanded, setIsExpanded] = useState(false);
  const [sheetEntry, setSheetEntry] = useState();
  const nextBookings = listNextBookings(bookings, nowMs);
  const shownBookings = isExpanded ? bookings : nextBookings;

  function openBooking(booking) {
    // A paid date of a plan is also a booking.
    const route = booking.bookingId
      ? ENTRY_ROUTES.booking(booking.bookingId)
      : ENTRY_ROUTES[booking.kind]?.(booking.sourceId);
    if (route) {
      navigation.navigate(...route);
    } else {
      setSheetEntry(booking);
    }
  }

  return (
    <Section
      title={t('common:dates.today')}
      action={<Button variant="link" label={t('today.openSchedule')} onPress={onOpenSchedule} />}
    >
      <ListGroup>
        {shownBookings.length === 0 && (
          <ListRow
            icon="calendar-blank-outline"
            color="textMuted"
            title={t(bookings.length === 0 ? 'today.empty' : 'today.ended')}
          />
        )}
        {shownBookings.map(booking => (
          <BookingRow
            key={`${booking.sourceId}:${booking.start}`}
            booking={booking}
            onPress={() => openBooking(booking)}
          />
        ))}
        {nextBookings.length < bookings.length && (
          <Button
            variant="quiet"
            label={
              isExpanded ? t('today.showNext') : t('today.showAll', { total: bookings.length })
            }
            trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </ListGroup>
      {sheetEntry && (
        <EntrySheet
          entry={sheetEntry}
          court={sheetEntry.court}
          onClose={() => setSheetEntry(undefined)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});
