package schedule

import (
	"slices"
	"time"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/timerange"
	"temquadra/server/internal/venue"
)

const maxSlotsPerBooking = 8

// Run is one or more consecutive slots of a court on one date.
type Run struct {
	Date  timerange.Date
	Slots []Slot
}

// Period returns the range that the slots cover.
func (r Run) Period() timerange.Range {
	return timerange.Range{Start: r.Slots[0].Start, End: r.Slots[len(r.Slots)-1].End}
}

// TotalCents returns the sum of the slots' prices.
func (r Run) TotalCents() int {
	totalCents := 0
	for _, slot := range r.Slots {
		totalCents += slot.PriceCents
	}
	return totalCents
}

// IsFree reports whether BuildSlots would leave every slot free among occupancies.
func (r Run) IsFree(occupancies []Occupancy) bool {
	return getSlotState(r.Period(), occupancies) == SlotFree
}

// ListFreeRuns returns every run of slotCount consecutive free slots among the slots of date, in start order.
func ListFreeRuns(date timerange.Date, slots []Slot, slotCount int) []Run {
	isTaken := func(slot Slot) bool { return slot.State != SlotFree }
	runs := make([]Run, 0, len(slots))
	for index := 0; index+slotCount <= len(slots); index++ {
		run := Run{Date: date, Slots: slots[index : index+slotCount]}
		isConsecutive := run.Period().Duration() == time.Duration(slotCount)*time.Hour
		if isConsecutive && !slices.ContainsFunc(run.Slots, isTaken) {
			runs = append(runs, run)
		}
	}
	return runs
}

// PriceRange returns the priced slots that make up period, if a player may book it at now. It does
// not check that they are free.
func PriceRange(court venue.Court, period timerange.Range, now time.Time) (Run, error) {
	slotCount := int(period.Duration() / time.Hour)
	if slotCount < 1 || slotCount > maxSlotsPerBooking {
		return Run{}, apperror.NewInvalidField("end", "invalid_slot_range", "end must be 1 to %d hours after start", maxSlotsPerBooking)
	}
	if !period.Start.After(now) {
		return Run{}, apperror.NewInvalidField("start", "slot_started", "start %s is not in the future", period.Start.Format(time.RFC3339))
	}

	// A slot after midnight belongs to the day before.
	startDate := court.Venue.GetDateAt(period.Start)
	for _, date := range []timerange.Date{startDate, startDate.AddDays(-1)} {
		for _, run := range ListFreeRuns(date, ListOpenSlots(court, date), slotCount) {
			if run.Period().Equal(period) {
				return run, CheckDateBookable(court.Venue, "start", date, now)
			}
		}
	}
	return Run{}, apperror.NewInvalidField("start", "invalid_slot_range",
		"start and end must bound consecutive slots of one day within the court's opening hours")
}

// IsStillOnSale reports whether a range that was held earlier could be sold now, if it were free.
func (s *Service) IsStillOnSale(court venue.Court, period timerange.Range) bool {
	return !court.DeletedAt.Valid && court.Venue.Status == venue.StatusLive && period.Start.After(s.Clock.Now()) &&
		court.OpeningHours.IsOpenThroughout(period.In(court.Venue.Location()))
}
