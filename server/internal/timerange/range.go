// Package timerange has the value types for ranges of time, calendar dates and times of day.
package timerange

import "time"

// Range is the half-open interval [Start, End).
type Range struct {
	Start time.Time
	End   time.Time
}

// Overlaps reports whether the ranges share an instant. Ranges that only touch do not.
func (r Range) Overlaps(other Range) bool {
	return r.Start.Before(other.End) && other.Start.Before(r.End)
}

// Equal reports whether the ranges have the same instants, in any time zones.
func (r Range) Equal(other Range) bool {
	return r.Start.Equal(other.Start) && r.End.Equal(other.End)
}

// Duration returns the length of the range.
func (r Range) Duration() time.Duration {
	return r.End.Sub(r.Start)
}

// In returns the same range expressed in location.
func (r Range) In(location *time.Location) Range {
	return Range{Start: r.Start.In(location), End: r.End.In(location)}
}

// Split divides the range into consecutive parts of at most maxDuration.
func (r Range) Split(maxDuration time.Duration) []Range {
	var parts []Range
	for start := r.Start; start.Before(r.End); start = start.Add(maxDuration) {
		parts = append(parts, Range{Start: start, End: start.Add(min(maxDuration, r.End.Sub(start)))})
	}
	return parts
}
