package schedule

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"temquadra/server/internal/database"
	"temquadra/server/internal/timerange"
	"temquadra/server/internal/venue"
)

// An occurrence starts up to two days after its date's midnight and lasts up to one day, and a
// window's own date may be a day off the venue's.
const weeklyLookbackDayCount = 4

// WeeklyReservation takes a court every week, from FirstDate to LastDate, except on SkippedDates.
// Its dates are those on which the court opened, also for an occurrence after midnight.
type WeeklyReservation struct {
	SourceID  uuid.UUID `gorm:"primaryKey"`
	CourtID   uuid.UUID
	Kind      Kind
	FirstDate timerange.Date
	// LastDate is nil while the reservation has no end.
	LastDate *timerange.Date
	// StartMinute is as in venue.OpenHour.
	StartMinute     int
	DurationMinutes int
	SkippedDates    []timerange.Date `gorm:"serializer:json;not null"`
	// ExpiresAt is set while the source awaits its first payment.
	ExpiresAt *time.Time
}

// GetPeriod returns the occurrence on date.
func (r WeeklyReservation) GetPeriod(date timerange.Date, location *time.Location) timerange.Range {
	return timerange.Range{Start: date.At(r.StartMinute, location), End: date.At(r.StartMinute+r.DurationMinutes, location)}
}

// ListDates returns the dates whose occurrences overlap window.
func (r WeeklyReservation) ListDates(window timerange.Range, location *time.Location) []timerange.Date {
	date := timerange.DateOf(window.Start).AddDays(-weeklyLookbackDayCount).NextWeekday(r.FirstDate.Weekday())
	if date.Before(r.FirstDate) {
		date = r.FirstDate
	}
	var dates []timerange.Date
	for ; r.LastDate == nil || !date.After(*r.LastDate); date = date.AddDays(timerange.DaysPerWeek) {
		period := r.GetPeriod(date, location)
		if !period.Start.Before(window.End) {
			break
		}
		if period.Overlaps(window) && !slices.Contains(r.SkippedDates, date) {
			dates = append(dates, date)
		}
	}
	return dates
}

func (r WeeklyReservation) listOccupancies(window timerange.Range, location *time.Location) []Occupancy {
	var occupancies []Occupancy
	for _, date := range r.ListDates(window, location) {
		period := r.GetPeriod(date, location)
		occupancies = append(occupancies, Occupancy{
			Kind: r.Kind, SourceID: r.SourceID, Start: period.Start, End: period.End,
			ExpiresAt: ConvertOptionalTime(r.ExpiresAt, location),
		})
	}
	return occupancies
}

// WeeklyConflict is something that takes the court on one date of a weekly reservation.
type WeeklyConflict struct {
	Date      timerange.Date
	Occupancy Occupancy
}

// ListWeeklyConflicts returns, in date order, what overlaps the future occurrences of reservation,
// other than its own source and those in ignoredSourceIDs.
func (s *Service) ListWeeklyConflicts(db *gorm.DB, court venue.Court, reservation WeeklyReservation, ignoredSourceIDs ...uuid.UUID) ([]WeeklyConflict, error) {
	occupancies, err := s.ListFutureOccupancies(db, court)
	if err != nil {
		return nil, err
	}
	occupancies = slices.DeleteFunc(occupancies, func(occupancy Occupancy) bool {
		return occupancy.SourceID == reservation.SourceID || slices.Contains(ignoredSourceIDs, occupancy.SourceID)
	})
	return reservation.ListConflicts(occupancies, court.Venue.Location()), nil
}

// ListConflicts pairs each of occupancies with the dates of the reservation that it overlaps.
func (r WeeklyReservation) ListConflicts(occupancies []Occupancy, location *time.Location) []WeeklyConflict {
	var conflicts []WeeklyConflict
	for _, occupancy := range occupancies {
		for _, date := range r.ListDates(occupancy.Period(), location) {
			conflicts = append(conflicts, WeeklyConflict{Date: date, Occupancy: occupancy})
		}
	}
	return conflicts
}

// ReserveWeekly creates or replaces the weekly reservation of its source on a locked court. It fails
// with slot_taken, naming the first date in conflict, and leaves tx usable.
func (s *Service) ReserveWeekly(tx *database.Tx, court venue.Court, reservation WeeklyReservation, ignoredSourceIDs ...uuid.UUID) error {
	conflicts, err := s.ListWeeklyConflicts(tx.DB, court, reservation, ignoredSourceIDs...)
	if err != nil {
		return err
	}
	if len(conflicts) > 0 {
		date := conflicts[0].Date
		return NewSlotTakenError(reservation.GetPeriod(date, court.Venue.Location())).With("date", date)
	}
	if err := s.deleteExpiredReservations(tx, court); err != nil {
		return err
	}
	reservation.CourtID = court.ID
	reservation.SkippedDates = append([]timerange.Date{}, reservation.SkippedDates...)
	s.Venues.PublishSlotsChange(tx, court)
	return tx.Save(&reservation).Error
}

// FindWeekly returns the weekly reservation of sourceID.
func FindWeekly(db *gorm.DB, sourceID uuid.UUID) (WeeklyReservation, error) {
	var reservation WeeklyReservation
	err := db.Take(&reservation, "source_id = ?", sourceID).Error
	return reservation, database.TranslateNotFound(err, "weekly reservation")
}

// SkipWeeklyDate frees one date of the weekly reservation of sourceID.
func (s *Service) SkipWeeklyDate(tx *database.Tx, court venue.Court, sourceID uuid.UUID, date timerange.Date) error {
	s.Venues.PublishSlotsChange(tx, court)
	return tx.Model(&WeeklyReservation{SourceID: sourceID}).
		Update("skipped_dates", gorm.Expr("skipped_dates || to_jsonb(?::text)", date.String())).Error
}

// EndWeekly frees every date after lastDate of the weekly reservation of sourceID. It never extends one.
func (s *Service) EndWeekly(tx *database.Tx, court venue.Court, sourceID uuid.UUID, lastDate timerange.Date) error {
	s.Venues.PublishSlotsChange(tx, court)
	return tx.Model(&WeeklyReservation{SourceID: sourceID}).
		Update("last_date", gorm.Expr("least(last_date, ?::date)", lastDate)).Error
}
