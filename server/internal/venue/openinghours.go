package venue

import (
	"cmp"
	"slices"
	"time"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/timerange"
)

// OpeningInterval is a period in which a court is open. Close <= Open means that it ends on the next day.
type OpeningInterval struct {
	Open  timerange.TimeOfDay `json:"open"`
	Close timerange.TimeOfDay `json:"close"`
}

// OpeningHours holds the intervals that open on each weekday. A missing weekday is closed.
type OpeningHours map[time.Weekday][]OpeningInterval

// minuteRange is [start, end) in minutes since the midnight of the day that opens.
type minuteRange struct {
	start, end int
}

// listDayRanges returns a weekday's intervals in opening order. An end past midnight exceeds 1440.
func (h OpeningHours) listDayRanges(weekday time.Weekday) []minuteRange {
	ranges := make([]minuteRange, len(h[weekday]))
	for index, interval := range h[weekday] {
		ranges[index] = minuteRange{start: int(interval.Open), end: int(interval.Close)}
		if interval.Close <= interval.Open {
			ranges[index].end += timerange.MinutesPerDay
		}
	}
	slices.SortFunc(ranges, func(a, b minuteRange) int { return cmp.Compare(a.start, b.start) })
	return ranges
}

// Validate refuses unknown weekdays and overlapping intervals.
func (h OpeningHours) Validate() error {
	for weekday := range h {
		if weekday < time.Sunday || weekday > time.Saturday {
			return apperror.NewInvalidField("openingHours", "invalid_request", "openingHours key %d is not a weekday from 0 to 6", weekday)
		}
	}

	// Sunday is visited twice, because Saturday's last interval may run into it.
	previousEnd := 0
	for dayIndex := range timerange.DaysPerWeek + 1 {
		weekday := time.Weekday(dayIndex % timerange.DaysPerWeek)
		midnight := dayIndex * timerange.MinutesPerDay
		for _, dayRange := range h.listDayRanges(weekday) {
			if midnight+dayRange.start < previousEnd {
				return apperror.NewInvalidField("openingHours", "opening_hours_overlap",
					"the interval that opens on weekday %d at %s overlaps the one before it",
					weekday, timerange.TimeOfDayAt(dayRange.start)).With("weekday", int(weekday))
			}
			previousEnd = midnight + dayRange.end
		}
	}
	return nil
}

// IsOpenThroughout reports whether the hours cover all of period, which must be in venue time.
func (h OpeningHours) IsOpenThroughout(period timerange.Range) bool {
	coveredUntil := period.Start
	lastDate := timerange.DateOf(period.End)
	for date := timerange.DateOf(period.Start).AddDays(-1); !date.After(lastDate); date = date.AddDays(1) {
		for _, dayRange := range h.listDayRanges(date.Weekday()) {
			opensAt, closesAt := date.At(dayRange.start, period.Start.Location()), date.At(dayRange.end, period.Start.Location())
			if !opensAt.After(coveredUntil) && closesAt.After(coveredUntil) {
				coveredUntil = closesAt
			}
		}
	}
	return !coveredUntil.Before(period.End)
}
