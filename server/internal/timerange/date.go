package timerange

import (
	"database/sql/driver"
	"fmt"
	"time"
)

const secondsPerDay = 24 * 60 * 60

// Date is a calendar date without a time zone. Dates are comparable with ==.
type Date struct {
	daysSinceEpoch int
}

// DateOf returns the date that instant has in its own location.
func DateOf(instant time.Time) Date {
	year, month, day := instant.Date()
	return Date{int(time.Date(year, month, day, 0, 0, 0, 0, time.UTC).Unix() / secondsPerDay)}
}

// ParseDate reads YYYY-MM-DD.
func ParseDate(text string) (Date, error) {
	midnight, err := time.Parse(time.DateOnly, text)
	if err != nil {
		return Date{}, fmt.Errorf("date %q is not a valid YYYY-MM-DD", text)
	}
	return DateOf(midnight), nil
}

// At returns the instant minuteCount minutes after the date's midnight in location. A minuteCount
// of 1440 or more falls on a later date.
func (d Date) At(minuteCount int, location *time.Location) time.Time {
	return time.Date(1970, time.January, 1+d.daysSinceEpoch, 0, minuteCount, 0, 0, location)
}

// AddDays returns the date dayCount days later.
func (d Date) AddDays(dayCount int) Date {
	return Date{d.daysSinceEpoch + dayCount}
}

// DaysSince returns the number of days from other to d, negative when d is earlier.
func (d Date) DaysSince(other Date) int {
	return d.daysSinceEpoch - other.daysSinceEpoch
}

// Before reports whether d is earlier than other.
func (d Date) Before(other Date) bool {
	return d.daysSinceEpoch < other.daysSinceEpoch
}

// After reports whether d is later than other.
func (d Date) After(other Date) bool {
	return d.daysSinceEpoch > other.daysSinceEpoch
}

// Weekday returns the day of the week.
func (d Date) Weekday() time.Weekday {
	return d.At(0, time.UTC).Weekday()
}

// NextWeekday returns the first date with that weekday, on or after d.
func (d Date) NextWeekday(weekday time.Weekday) Date {
	return d.AddDays(int(weekday-d.Weekday()+DaysPerWeek) % DaysPerWeek)
}

func (d Date) String() string {
	return d.At(0, time.UTC).Format(time.DateOnly)
}

// MarshalText implements encoding.TextMarshaler.
func (d Date) MarshalText() ([]byte, error) {
	return []byte(d.String()), nil
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (d *Date) UnmarshalText(text []byte) error {
	return d.Bind(string(text))
}

// Bind implements the parameter binder of the generated HTTP handlers.
func (d *Date) Bind(text string) (err error) {
	*d, err = ParseDate(text)
	return err
}

// Value implements driver.Valuer.
func (d Date) Value() (driver.Value, error) {
	return d.String(), nil
}

// Scan implements sql.Scanner.
func (d *Date) Scan(value any) error {
	midnight, isTime := value.(time.Time)
	if !isTime {
		return fmt.Errorf("cannot scan %T into a Date", value)
	}
	*d = DateOf(midnight)
	return nil
}
