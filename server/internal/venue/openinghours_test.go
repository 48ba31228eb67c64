package venue_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/apperror"
	"temquadra/server/internal/timerange"
	"temquadra/server/internal/venue"
)

// newIntervals pairs times as open, close, open, close.
func newIntervals(times ...string) []venue.OpeningInterval {
	var intervals []venue.OpeningInterval
	for index := 0; index < len(times); index += 2 {
		intervals = append(intervals, venue.OpeningInterval{Open: apitest.ParseTime(times[index]), Close: apitest.ParseTime(times[index+1])})
	}
	return intervals
}

func TestOpenHoursStepFromEachOpeningTime(t *testing.T) {
	for name, testCase := range map[string]struct {
		intervals         []venue.OpeningInterval
		expectedCount     int
		expectedLastStart string
	}{
		"closing at midnight":               {newIntervals("06:00", "00:00"), 18, "23:00"},
		"closing after midnight":            {newIntervals("06:00", "01:00"), 19, "00:00"},
		"equal times are 24 hours":          {newIntervals("00:00", "00:00"), 24, "23:00"},
		"a trailing partial hour is unsold": {newIntervals("06:30", "09:00"), 2, "07:30"},
		"unsorted intervals":                {newIntervals("14:15", "16:15", "08:00", "12:00"), 6, "15:15"},
	} {
		t.Run(name, func(t *testing.T) {
			details := venue.CourtDetails{OpeningHours: venue.OpeningHours{time.Tuesday: testCase.intervals}}

			hours := details.ListOpenHours(time.Tuesday)

			assert.Len(t, hours, testCase.expectedCount)
			assert.Equal(t, testCase.expectedLastStart, timerange.TimeOfDayAt(hours[len(hours)-1].StartMinute).String())
		})
	}
}

func TestOverlappingIntervalsAreRefused(t *testing.T) {
	for name, hours := range map[string]venue.OpeningHours{
		"on one day":           {time.Monday: newIntervals("08:00", "12:00", "11:59", "18:00")},
		"across midnight":      {time.Monday: newIntervals("18:00", "02:00"), time.Tuesday: newIntervals("01:00", "10:00")},
		"from Saturday onward": {time.Saturday: newIntervals("18:00", "02:00"), time.Sunday: newIntervals("01:00", "10:00")},
	} {
		t.Run(name, func(t *testing.T) {
			assert.True(t, apperror.HasCode(hours.Validate(), "opening_hours_overlap"))
		})
	}
}

func TestAdjacentIntervalsAreAccepted(t *testing.T) {
	assert.NoError(t, apitest.NewDailyHours("00:00", "00:00").Validate())
	assert.NoError(t, venue.OpeningHours{time.Monday: newIntervals("08:00", "12:00", "12:00", "18:00")}.Validate())
}

func TestCourtWithoutAWholeOpenHourIsRefused(t *testing.T) {
	err := new(venue.Court).SetDetails(venue.CourtDetails{Name: "Areia 1", OpeningHours: apitest.NewDailyHours("08:00", "08:59")})

	assert.True(t, apperror.HasCode(err, "opening_hours_empty"))
}

func TestIsOpenThroughout(t *testing.T) {
	hours := venue.OpeningHours{time.Tuesday: newIntervals("08:00", "12:00", "12:00", "14:00", "18:00", "01:00")}
	for name, testCase := range map[string]struct {
		start, end time.Time
		isExpected bool
	}{
		"across adjacent intervals": {apitest.March(2, "11:00"), apitest.March(2, "13:00"), true},
		"after midnight":            {apitest.March(3, "00:00"), apitest.March(3, "01:00"), true},
		"across a gap":              {apitest.March(2, "13:00"), apitest.March(2, "19:00"), false},
		"past closing time":         {apitest.March(3, "00:00"), apitest.March(3, "01:01"), false},
		"on a closed day":           {apitest.March(4, "09:00"), apitest.March(4, "10:00"), false},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.isExpected, hours.IsOpenThroughout(timerange.Range{Start: testCase.start, End: testCase.end}))
		})
	}
}
