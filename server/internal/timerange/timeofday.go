package timerange

import (
	"fmt"
	"time"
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

// ParseTimeOfDay reads HH:mm.
func ParseTimeOfDay(text string) (TimeOfDay, error) {
	parsed, err := time.Parse("15:04", text)
	if err != nil {
		return 0, fmt.Errorf("time of day %q is not a valid HH:mm", text)
	}
	return TimeOfDay(parsed.Hour()*MinutesPerHour + parsed.Minute()), nil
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
