package timerange_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/internal/timerange"
)

func FuzzParsedDateFormatsToTheSameText(f *testing.F) {
	for _, text := range []string{"2027-03-02", "1969-12-31", "0000-01-01", "2027-02-30", "2027-3-2", ""} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		if date, err := timerange.ParseDate(text); err == nil {
			assert.Equal(t, text, date.String())
		}
	})
}

func FuzzParsedTimeOfDayLiesWithinOneDay(f *testing.F) {
	for _, text := range []string{"00:00", "23:59", "24:00", "7:05", "-1:00", ""} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		if timeOfDay, err := timerange.ParseTimeOfDay(text); err == nil {
			assert.True(t, timeOfDay >= 0 && timeOfDay < timerange.MinutesPerDay)
		}
	})
}

func TestNextWeekdayIncludesTheDateItself(t *testing.T) {
	tuesday, err := timerange.ParseDate("2027-03-02")
	require.NoError(t, err)

	assert.Equal(t, tuesday, tuesday.NextWeekday(time.Tuesday))
	assert.Equal(t, "2027-03-08", tuesday.NextWeekday(time.Monday).String())
}

func TestSplitLeavesTheRemainderInTheLastPart(t *testing.T) {
	start := time.Date(2027, time.March, 2, 0, 0, 0, 0, time.UTC)

	parts := timerange.Range{Start: start, End: start.Add(50 * time.Hour)}.Split(24 * time.Hour)

	require.Len(t, parts, 3)
	assert.Equal(t, timerange.Range{Start: start.Add(48 * time.Hour), End: start.Add(50 * time.Hour)}, parts[2])
}
