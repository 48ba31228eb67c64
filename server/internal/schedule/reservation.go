package schedule

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/database"
	"temquadra/server/internal/timerange"
	"temquadra/server/internal/venue"
)

const (
	// PlanningHorizon bounds how far ahead a dated reservation may end, so that a check up to it is complete.
	PlanningHorizon = 2 * 365 * 24 * time.Hour
	// A longer range is stored as several rows.
	maxReservationDuration = 24 * time.Hour
)

// Reservation is a row of dated occupancy. An exclusion constraint keeps a court's rows from overlapping.
type Reservation struct {
	SourceID  uuid.UUID
	CourtID   uuid.UUID
	Kind      Kind
	StartsAt  time.Time
	EndsAt    time.Time
	ExpiresAt *time.Time
}

// TableName implements gorm's schema.Tabler.
func (Reservation) TableName() string { return "court_reservations" }

func (r Reservation) toOccupancy(location *time.Location) Occupancy {
	return Occupancy{
		Kind:      r.Kind,
		SourceID:  r.SourceID,
		Start:     r.StartsAt.In(location),
		End:       r.EndsAt.In(location),
		ExpiresAt: ConvertOptionalTime(r.ExpiresAt, location),
	}
}

// NewSlotTakenError returns the refusal of a range that is not free.
func NewSlotTakenError(period timerange.Range) *apperror.Error {
	return apperror.New(apperror.Conflict, "slot_taken", "the court is taken between %s and %s",
		period.Start.Format(time.RFC3339), period.End.Format(time.RFC3339))
}

// ListConflicts returns what takes a court during period, other than the sources in ignoredSourceIDs.
func (s *Service) ListConflicts(tx *database.Tx, court venue.Court, period timerange.Range, ignoredSourceIDs ...uuid.UUID) ([]Occupancy, error) {
	occupancies, err := s.ListOccupancies(tx.DB, court, period)
	return slices.DeleteFunc(occupancies, func(occupancy Occupancy) bool {
		return slices.Contains(ignoredSourceIDs, occupancy.SourceID)
	}), err
}

// Reserve takes a dated range of a locked court, or fails with slot_taken and leaves tx usable.
// ignoredSourceIDs are weekly reservations that the range may overlap, such as a booking's own plan.
func (s *Service) Reserve(tx *database.Tx, court venue.Court, occupancy Occupancy, ignoredSourceIDs ...uuid.UUID) error {
	conflicts, err := s.ListConflicts(tx, court, occupancy.Period(), ignoredSourceIDs...)
	if err != nil {
		return err
	}
	if len(conflicts) > 0 {
		return NewSlotTakenError(occupancy.Period())
	}
	return s.ReserveFreeRange(tx, court, occupancy)
}

// ReserveFreeRange is Reserve for a range in which ListConflicts found nothing under the same lock.
func (s *Service) ReserveFreeRange(tx *database.Tx, court venue.Court, occupancy Occupancy) error {
	s.Venues.PublishSlotsChange(tx, court)
	now := s.Clock.Now()
	for _, part := range occupancy.Period().Split(maxReservationDuration) {
		// Selecting from the deleted rows makes the deletion finish before the insert is checked.
		err := tx.Exec(withExpiredDeleted+`
			INSERT INTO court_reservations (source_id, court_id, kind, starts_at, ends_at, expires_at)
			SELECT ?, ?, ?, ?, ?, ? FROM (SELECT count(*) FROM expired_dated) AS deletion`,
			court.ID, now, court.ID, now, occupancy.SourceID, court.ID, occupancy.Kind, part.Start, part.End, occupancy.ExpiresAt).Error
		if database.IsExclusionViolation(err) {
			return NewSlotTakenError(occupancy.Period())
		}
		if err != nil {
			return err
		}
	}
	return nil
}

// withExpiredDeleted precedes every insert: the exclusion constraint cannot read the clock, and an
// instance whose clock lags must not confirm a hold that another has sold over.
const withExpiredDeleted = `
	WITH expired_weekly AS (DELETE FROM weekly_reservations WHERE court_id = ? AND expires_at <= ?),
	     expired_dated AS (DELETE FROM court_reservations WHERE court_id = ? AND expires_at <= ? RETURNING 1)`

func (s *Service) deleteExpiredReservations(tx *database.Tx, court venue.Court) error {
	now := s.Clock.Now()
	return tx.Exec(withExpiredDeleted+" SELECT", court.ID, now, court.ID, now).Error
}

// ConfirmHold turns the unexpired hold of sourceID into a booking, and reports whether there was one.
func (s *Service) ConfirmHold(tx *database.Tx, court venue.Court, sourceID uuid.UUID) (isConfirmed bool, err error) {
	s.Venues.PublishSlotsChange(tx, court)
	update := tx.Model(&Reservation{}).Where("source_id = ? AND expires_at > ?", sourceID, s.Clock.Now()).
		Updates(map[string]any{"kind": KindBooking, "expires_at": nil})
	return update.RowsAffected > 0, update.Error
}

// Release frees the dated ranges of sourceID.
func (s *Service) Release(tx *database.Tx, court venue.Court, sourceID uuid.UUID) error {
	s.Venues.PublishSlotsChange(tx, court)
	return tx.Delete(&Reservation{}, "source_id = ?", sourceID).Error
}
