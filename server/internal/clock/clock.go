// Package clock supplies the current time to everything else, SQL included.
package clock

import "time"

// Clock tells the time, at the microsecond precision of PostgreSQL.
type Clock interface {
	Now() time.Time
}

// System is the machine's clock.
type System struct{}

// Now implements Clock.
func (System) Now() time.Time {
	return time.Now().Truncate(time.Microsecond)
}
