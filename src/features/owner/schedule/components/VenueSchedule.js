import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useGetScheduleQuery } from '../../../../api';
import { DateStrip } from '../../../../components/DateStrip';
import { ErrorNotice } from '../../../../components/Notice';
import { ErrorState } from '../../../../components/QueryView';
import { useIsOffline } from '../../../../hooks/useIsOffline';
import { usePollingOptions } from '../../../../hooks/usePollingOptions';
import { useServerTime } from '../../../../hooks/useServerTime';
import { spacing } from '../../../../theme';
import { addDays, BOOKABLE_DAY_COUNT, parseVenueTime } from '../../../../utils/datetime';
import { getOpeningDate } from '../openingDate';
import { CourtPicker } from './CourtPicker';
import { GridSkeleton } from './GridSkeleton';
import { ScheduleBody } from './ScheduleBody';
import { ScheduleToolbar } from './ScheduleToolbar';
import { DAYS_PER_WEEK, WeekPager } from './WeekPager';

const STRIP_DAY_COUNT = DAYS_PER_WEEK + BOOKABLE_DAY_COUNT;

function getMonday(date) {
  return addDays(date, 1 - parseVenueTime(date).isoWeekday());
}

/** The date strip starts a week before today, unless that would leave out `date`. */
function getStripFirstDate(date, today) {
  const firstDate = addDays(today, -DAYS_PER_WEEK);
  const isInStrip = date >= firstDate && date < addDays(firstDate, STRIP_DAY_COUNT);
  return isInStrip ? firstDate : addDays(getMonday(date), -DAYS_PER_WEEK);
}

/** The controls and grid of a venue that has courts. */
export function VenueSchedule({ venue, isWeek, pickedDate, onPickDate }) {
  const today = getOpeningDate(venue, useServerTime());
  const isOffline = useIsOffline();
  const [pickedCourtId, setPickedCourtId] = useState();
  const date = pickedDate ?? today;
  // Today is not stored as a date, so that the grid moves on when the next day opens.
  const pickDate = newDate => onPickDate(newDate === today ? undefined : newDate);
  const court = venue.courts.find(({ id }) => id === pickedCourtId) ?? venue.courts[0];
  const range = isWeek
    ? { date: getMonday(date), dayCount: DAYS_PER_WEEK, courtId: court.id }
    : { date };
  const query = useGetScheduleQuery({ id: venue.id, ...range }, usePollingOptions());
  const { currentData: schedule, error } = query;

  function renderGrid() {
    if (schedule?.courts.length > 0) {
      return (
        <>
          {!isOffline && <ErrorNotice error={error} style={styles.notice} />}
          <ScheduleBody
            key={`${range.date}:${range.courtId}`}
            venue={venue}
            schedule={schedule}
            isWeek={isWeek}
            today={today}
          />
        </>
      );
    }
    return error ? (
      <ScrollView contentContainerStyle={styles.errorState}>
        <ErrorState error={error} onRetry={query.refetch} isRetrying={query.isFetching} />
      </ScrollView>
    ) : (
      <GridSkeleton />
    );
  }

  return (
    <>
      <ScheduleToolbar venueId={venue.id} date={date} onPickDate={pickDate} />
      {isWeek ? (
        <>
          <CourtPicker courts={venue.courts} courtId={court.id} onChange={setPickedCourtId} />
          <WeekPager
            firstDate={range.date}
            onShift={dayCount => pickDate(addDays(date, dayCount))}
          />
        </>
      ) : (
        <DateStrip
          today={today}
          firstDate={getStripFirstDate(date, today)}
          dayCount={STRIP_DAY_COUNT}
          selectedDate={date}
          onSelect={pickDate}
        />
      )}
      {renderGrid()}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginTop: spacing.sm },
  errorState: { flexGrow: 1 },
});
