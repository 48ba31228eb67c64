package class

import (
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

// listWeeklyStarts returns every instant of period that is the class's weekday and time, skipped or not.
func (d Details) listWeeklyStarts(period timerange.Range, location *time.Location) []time.Time {
	var starts []time.Time
	for date := timerange.DateOf(period.Start.In(location)).NextWeekday(d.Weekday); ; date = date.AddDays(timerange.DaysPerWeek) {
		start := date.At(int(d.StartTime), location)
		if !start.Before(period.End) {
			return starts
		}
		if !start.Before(period.Start) {
			starts = append(starts, start)
		}
	}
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
