// Package fakeclock has a clock that tests and the control API can move.
package fakeclock

import (
	"sync"
	"time"

	"temquadra/server/internal/clock"
)

// Clock is another clock plus an adjustable offset.
type Clock struct {
	base   clock.Clock
	mutex  sync.RWMutex
	offset time.Duration
}

type stoppedClock time.Time

func (c stoppedClock) Now() time.Time { return time.Time(c) }

// NewRunning returns a clock that ticks, offset from the machine's.
func NewRunning(offset time.Duration) *Clock {
	return &Clock{base: clock.System{}, offset: offset}
}

// NewStopped returns a clock that stays at now until it is moved.
func NewStopped(now time.Time) *Clock {
	return &Clock{base: stoppedClock(now)}
}

// Now implements clock.Clock.
func (c *Clock) Now() time.Time {
	return c.base.Now().Add(c.Offset()).Truncate(time.Microsecond)
}

// Offset returns how far the clock has been moved.
func (c *Clock) Offset() time.Duration {
	c.mutex.RLock()
	defer c.mutex.RUnlock()
	return c.offset
}

// Set moves the clock to now, forwards or backwards.
func (c *Clock) Set(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.offset = now.Sub(c.base.Now())
}

// Advance moves the clock forwards by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.offset += duration
}
