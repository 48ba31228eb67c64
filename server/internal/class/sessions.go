package class

import (
	"slices"
	"time"

	"temquadra/server/internal/schedule"
	"temquadra/server/internal/timerange"
)

// NextSessionCount is the number of coming dates that a class shows and offers for a trial.
const NextSessionCount = 4

// A date that moves to a weekday up to this many days earlier stays in its week.
const maxMoveBackDayCount = 3

// Session is one meeting of a class, in venue time.
type Session struct {
	Date timerange.Date
	timerange.Range
}

// GetSession returns the class's meeting on date.
func (c Class) GetSession(date timerange.Date) Session {
	return Session{Date: date, Range: c.Reservation.GetPeriod(date, c.Court.Venue.Location())}
}

// ListNextSessions returns the first meetings that start after now. An ended class has none.
func (c Class) ListNextSessions(now time.Time) []Session {
	weekCount := NextSessionCount + len(c.Reservation.SkippedDates) + 1
	window := timerange.Range{Start: now, End: now.AddDate(0, 0, weekCount*timerange.DaysPerWeek)}
	var sessions []Session
	for _, date := range c.Reservation.ListDates(window, c.Court.Venue.Location()) {
		if session := c.GetSession(date); session.Start.After(now) && len(sessions) < NextSessionCount {
			sessions = append(sessions, session)
		}
	}
	return sessions
}

// listSessionStarts returns, in order, the start of each meeting within period, under the current
// schedule or an earlier one. A skipped date has no meeting.
func (c Class) listSessionStarts(period timerange.Range) []time.Time {
	starts := slices.Clone(c.EarlierSessionStarts)
	for _, date := range c.Reservation.ListDates(period, c.Court.Venue.Location()) {
		starts = append(starts, c.GetSession(date).Start)
	}
	return slices.DeleteFunc(starts, func(start time.Time) bool { return start.Before(period.Start) || !start.Before(period.End) })
}

// countSkippedDates returns how many meetings within period the owner has cancelled.
func (c Class) countSkippedDates(period timerange.Range) int {
	unskipped := c
	unskipped.Reservation.SkippedDates = nil
	return len(unskipped.listSessionStarts(period)) - len(c.listSessionStarts(period))
}

// findMovedSession returns the coming meeting of a rescheduled class that is nearest to previousDate.
func (c Class) findMovedSession(previousDate timerange.Date, now time.Time) Session {
	earliestStart := previousDate.AddDays(-maxMoveBackDayCount).At(0, c.Court.Venue.Location())
	if earliestStart.Before(now) {
		earliestStart = now
	}
	return c.ListNextSessions(earliestStart)[0]
}

// newReservation returns the weekly reservation of the class's details, from their first start after now.
func (c Class) newReservation(now time.Time) schedule.WeeklyReservation {
	firstDate := c.Court.Venue.GetDateAt(now).NextWeekday(c.Weekday)
	if !firstDate.At(int(c.StartTime), c.Court.Venue.Location()).After(now) {
		firstDate = firstDate.AddDays(timerange.DaysPerWeek)
	}
	return schedule.WeeklyReservation{
		SourceID: c.ID, CourtID: c.CourtID, Kind: schedule.KindClass,
		FirstDate: firstDate, StartMinute: int(c.StartTime), DurationMinutes: c.DurationMinutes,
	}
}
