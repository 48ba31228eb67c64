package timerange

import (
	"fmt"
	"strconv"
	"strings"
)

// Calendar constants.
const (
	MinutesPerHour = 60
	MinutesPerDay  = 24 * MinutesPerHour
	DaysPerWeek    = 7
)

// TimeOfDay is a number of minutes since midnight, written HH:mm.
type TimeOfDay int

// TimeOfDayAt returns the time on the clock minuteCount minutes after any midnight.
func TimeOfDayAt(minuteCount int) TimeOfDay {
	return TimeOfDay(minuteCount % MinutesPerDay)
}

// ParseTimeOfDay reads HH:mm. A search parses thousands, for which time.Parse is too slow.
func ParseTimeOfDay(text string) (TimeOfDay, error) {
	hourText, minuteText, _ := strings.Cut(text, ":")
	hour, hourErr := strconv.ParseUint(hourText, 10, 8)
	minute, minuteErr := strconv.ParseUint(minuteText, 10, 8)
	if hourErr != nil || minuteErr != nil || hour > 23 || minute > 59 || len(minuteText) != 2 {
		return 0, fmt.Errorf("time of day %q is not a valid HH:mm", text)
	}
	return TimeOfDay(hour*MinutesPerHour + minute), nil
}

func (t TimeOfDay) String() string {
	return fmt.Sprintf("%02d:%02d", t/MinutesPerHour, t%MinutesPerHour)
}

// MarshalText implements encoding.TextMarshaler.
func (t TimeOfDay) MarshalText() ([]byte, error) {
	return []byte(t.String()), nil
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (t *TimeOfDay) UnmarshalText(text []byte) error {
	return t.Bind(string(text))
}

// Bind implements the parameter binder of the generated HTTP handlers.
func (t *TimeOfDay) Bind(text string) (err error) {
	*t, err = ParseTimeOfDay(text)
	return err
}
