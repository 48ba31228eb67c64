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
	return c.listStartsWithin(period, c.EarlierSessionStarts, c.Reservation.ListDates(period, c.Court.Venue.Location()))
}

// listSkippedStarts is listSessionStarts for the meetings that the owner has cancelled.
func (c Class) listSkippedStarts(period timerange.Range) []time.Time {
	return c.listStartsWithin(period, c.EarlierSkippedStarts, c.Reservation.SkippedDates)
}

func (c Class) listStartsWithin(period timerange.Range, earlierStarts []time.Time, dates []timerange.Date) []time.Time {
	starts := slices.Clone(earlierStarts)
	for _, date := range dates {
		starts = append(starts, c.GetSession(date).Start)
	}
	return slices.DeleteFunc(starts, func(start time.Time) bool { return start.Before(period.Start) || !start.Before(period.End) })
}

// findMovedDate returns the date on the class's weekday that is nearest to previousDate.
func (c Class) findMovedDate(previousDate timerange.Date) timerange.Date {
	return previousDate.AddDays(-maxMoveBackDayCount).NextWeekday(c.Weekday)
}

// findMovedSession returns the coming meeting of a rescheduled class that is nearest to previousDate.
func (c Class) findMovedSession(previousDate timerange.Date, now time.Time) Session {
	earliestStart := c.GetSession(c.findMovedDate(previousDate)).Start.Add(-time.Minute)
	if earliestStart.Before(now) {
		earliestStart = now
	}
	return c.ListNextSessions(earliestStart)[0]
}

// moveSessions gives a class with new details its Reservation and the history of previous. A coming
// week that was skipped stays skipped, because its players were told and refunded.
func (c *Class) moveSessions(previous Class, now time.Time) {
	lastCycle := timerange.Range{Start: now.Add(-maxCycleDuration), End: now}
	c.Reservation = c.newReservation(now)
	c.EarlierSessionStarts = previous.listSessionStarts(lastCycle)
	c.EarlierSkippedStarts = slices.DeleteFunc(slices.Clone(previous.EarlierSkippedStarts), lastCycle.Start.After)
	for _, date := range previous.Reservation.SkippedDates {
		start, movedDate := previous.GetSession(date).Start, c.findMovedDate(date)
		if start.After(now) && !movedDate.Before(c.Reservation.FirstDate) {
			c.Reservation.SkippedDates = append(c.Reservation.SkippedDates, movedDate)
		} else {
			c.EarlierSkippedStarts = append(c.EarlierSkippedStarts, start)
		}
	}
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
