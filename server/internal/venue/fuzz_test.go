package venue_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"temquadra/server/internal/timerange"
	"temquadra/server/internal/venue"
)

func FuzzAcceptedOpeningHoursNeverSellAnHourTwice(f *testing.F) {
	f.Add(`{"2":[{"open":"06:00","close":"01:00"}],"3":[{"open":"01:00","close":"01:00"}]}`)
	f.Add(`{"6":[{"open":"22:30","close":"02:00"}],"0":[{"open":"01:00","close":"03:00"}]}`)
	f.Add(`{"1":[{"open":"14:00","close":"18:00"},{"open":"08:00","close":"14:30"}],"9":[]}`)
	f.Fuzz(func(t *testing.T, hoursJSON string) {
		var details venue.CourtDetails
		if json.Unmarshal([]byte(hoursJSON), &details.OpeningHours) != nil || details.OpeningHours.Validate() != nil {
			return
		}
		previousEnd := 0
		for dayIndex := range 2 * timerange.DaysPerWeek {
			for _, hour := range details.ListOpenHours(time.Weekday(dayIndex % timerange.DaysPerWeek)) {
				start := dayIndex*timerange.MinutesPerDay + hour.StartMinute
				require.GreaterOrEqual(t, start, previousEnd)
				previousEnd = start + timerange.MinutesPerHour
			}
		}
	})
}
