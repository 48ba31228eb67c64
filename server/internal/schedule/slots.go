package schedule

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/timerange"
	"temquadra/server/internal/venue"
)

// BookableDayCount is the number of dates on sale, starting with today in venue time.
const BookableDayCount = 30

// SlotState is what players are told about a slot.
type SlotState string

// The slot states.
const (
	SlotFree    SlotState = "free"
	SlotHeld    SlotState = "held"
	SlotBooked  SlotState = "booked"
	SlotBlocked SlotState = "blocked"
)

// Slot is one hour of a court, in venue time.
type Slot struct {
	timerange.Range
	PriceCents int
	State      SlotState
}

// ListOpenSlots returns every slot that opens on date, as if the court were empty.
func ListOpenSlots(court venue.Court, date timerange.Date) []Slot {
	hours := court.ListOpenHours(date.Weekday())
	slots := make([]Slot, len(hours))
	for index, hour := range hours {
		start := date.At(hour.StartMinute, court.Venue.Location())
		slots[index] = Slot{
			Range:      timerange.Range{Start: start, End: start.Add(time.Hour)},
			PriceCents: hour.PriceCents,
			State:      SlotFree,
		}
	}
	return slots
}

// BuildSlots returns the slots of date that start after now, with their states. It is the one
// definition of a free slot. occupancies must cover GetDatesWindow of that date.
func BuildSlots(court venue.Court, date timerange.Date, occupancies []Occupancy, now time.Time) []Slot {
	slots := slices.DeleteFunc(ListOpenSlots(court, date), func(slot Slot) bool { return !slot.Start.After(now) })
	for index, slot := range slots {
		slots[index].State = getSlotState(slot.Range, occupancies)
		if slots[index].State == SlotFree && court.Venue.Status == venue.StatusPaused {
			slots[index].State = SlotBlocked
		}
	}
	return slots
}

// getSlotState counts a partly covered slot as taken. It is held only if nothing permanent covers it.
func getSlotState(period timerange.Range, occupancies []Occupancy) SlotState {
	state := SlotFree
	for _, occupancy := range occupancies {
		switch {
		case !occupancy.Period().Overlaps(period):
		case occupancy.ExpiresAt != nil:
			state = SlotHeld
		case occupancy.Kind == KindBlock || occupancy.Kind == KindClass:
			return SlotBlocked
		default:
			return SlotBooked
		}
	}
	return state
}

// GetDatesWindow returns a range that contains every slot of the dates from firstDate to lastDate.
func GetDatesWindow(firstDate, lastDate timerange.Date, location *time.Location) timerange.Range {
	return timerange.Range{Start: firstDate.At(0, location), End: lastDate.AddDays(2).At(0, location)}
}

// GetLastBookableDate returns the last date that a venue has on sale at now.
func GetLastBookableDate(courtVenue *venue.Venue, now time.Time) timerange.Date {
	return courtVenue.GetDateAt(now).AddDays(BookableDayCount - 1)
}

// CheckDateBookable refuses a date, given in field, that is not yet on sale.
func CheckDateBookable(courtVenue *venue.Venue, field string, date timerange.Date, now time.Time) error {
	if lastDate := GetLastBookableDate(courtVenue, now); date.After(lastDate) {
		return apperror.NewInvalidField(field, "date_out_of_range", "%s is on %s, after the last bookable date %s", field, date, lastDate)
	}
	return nil
}

// ListSlots returns the slots of a court on date that have not started.
func (s *Service) ListSlots(ctx context.Context, viewerID, courtID uuid.UUID, date timerange.Date) ([]Slot, error) {
	now := s.Clock.Now()
	court, found, err := findCourtDay(s.DB.WithContext(ctx), courtID, date, now)
	if err != nil {
		return nil, err
	}
	if err := court.Venue.CheckVisibleTo(viewerID); err != nil {
		return nil, err
	}
	if err := CheckDateBookable(court.Venue, "date", date, now); err != nil {
		return nil, err
	}
	occupanciesByCourt := found.groupOccupancies([]venue.Court{court}, GetDatesWindow(date, date, court.Venue.Location()))
	return BuildSlots(court, date, occupanciesByCourt[courtID], now), nil
}

// FindNextFreeDate returns the first bookable date after afterDate with a free slot, or nil.
func (s *Service) FindNextFreeDate(ctx context.Context, viewerID, courtID uuid.UUID, afterDate timerange.Date) (*timerange.Date, error) {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	court, err := venue.FindVisibleCourt(db, viewerID, courtID)
	if err != nil {
		return nil, err
	}
	today, lastDate := court.Venue.GetDateAt(now), GetLastBookableDate(court.Venue, now)
	occupancies, err := s.ListOccupancies(db, court, GetDatesWindow(today, lastDate, court.Venue.Location()))
	if err != nil {
		return nil, err
	}
	isFree := func(slot Slot) bool { return slot.State == SlotFree }
	for date := today; !date.After(lastDate); date = date.AddDays(1) {
		if date.After(afterDate) && slices.ContainsFunc(BuildSlots(court, date, occupancies, now), isFree) {
			return &date, nil
		}
	}
	return nil, nil
}
