package venue

import (
	"slices"
	"time"

	"temquadra/server/internal/timerange"
)

// PriceRule prices the hours that start in [From, To) on its weekdays. To <= From wraps past midnight.
type PriceRule struct {
	Weekdays   []time.Weekday      `json:"weekdays"`
	From       timerange.TimeOfDay `json:"from"`
	To         timerange.TimeOfDay `json:"to"`
	PriceCents int                 `json:"priceCents"`
}

func (r PriceRule) matches(weekday time.Weekday, startTime timerange.TimeOfDay) bool {
	if !slices.Contains(r.Weekdays, weekday) {
		return false
	}
	if r.To <= r.From {
		return startTime >= r.From || startTime < r.To
	}
	return startTime >= r.From && startTime < r.To
}

// OpenHour is one hour that a court sells every week.
type OpenHour struct {
	// StartMinute counts from the midnight of the day that opened, so it reaches 1440 after midnight.
	StartMinute int
	PriceCents  int
}

// ListOpenHours returns the hours that open on weekday, in order. They step from each interval's
// opening time, and a trailing partial hour is dropped.
func (d CourtDetails) ListOpenHours(weekday time.Weekday) []OpenHour {
	hours := make([]OpenHour, 0, timerange.MinutesPerDay/timerange.MinutesPerHour)
	for _, dayRange := range d.OpeningHours.listDayRanges(weekday) {
		for start := dayRange.start; start+timerange.MinutesPerHour <= dayRange.end; start += timerange.MinutesPerHour {
			hours = append(hours, OpenHour{StartMinute: start, PriceCents: d.getPriceCents(weekday, timerange.TimeOfDayAt(start))})
		}
	}
	return hours
}

func (d CourtDetails) getPriceCents(weekday time.Weekday, startTime timerange.TimeOfDay) int {
	if ruleIndex := d.FindRuleIndex(weekday, startTime); ruleIndex >= 0 {
		return d.PriceRules[ruleIndex].PriceCents
	}
	return d.BasePriceCents
}

// FindRuleIndex returns the index of the first rule that matches an hour, or -1 if none does.
func (d CourtDetails) FindRuleIndex(weekday time.Weekday, startTime timerange.TimeOfDay) int {
	return slices.IndexFunc(d.PriceRules, func(rule PriceRule) bool { return rule.matches(weekday, startTime) })
}

// PriceBand is a run of consecutive open hours with one hourly price.
type PriceBand struct {
	From       timerange.TimeOfDay
	To         timerange.TimeOfDay
	PriceCents int
}

// ListPriceBands merges the open hours of weekday into bands.
func (d CourtDetails) ListPriceBands(weekday time.Weekday) []PriceBand {
	var bands []PriceBand
	for _, hour := range d.ListOpenHours(weekday) {
		from, to := timerange.TimeOfDayAt(hour.StartMinute), timerange.TimeOfDayAt(hour.StartMinute+timerange.MinutesPerHour)
		if lastIndex := len(bands) - 1; lastIndex >= 0 && bands[lastIndex].To == from && bands[lastIndex].PriceCents == hour.PriceCents {
			bands[lastIndex].To = to
		} else {
			bands = append(bands, PriceBand{From: from, To: to, PriceCents: hour.PriceCents})
		}
	}
	return bands
}
