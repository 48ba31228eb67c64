package venueadmin

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/database"
	"temquadra/server/internal/schedule"
	"temquadra/server/internal/venue"
)

// UpdateCourt replaces the details of a court of ownerID. Holds and bookings keep their price.
func (s *Service) UpdateCourt(ctx context.Context, ownerID, courtID uuid.UUID, details venue.CourtDetails) (court venue.Court, err error) {
	err = database.Transact(ctx, s.DB, func(tx *database.Tx) error {
		if court, err = venue.LockOwnedCourt(tx, ownerID, courtID); err != nil {
			return err
		}
		if err := court.SetDetails(details); err != nil {
			return err
		}
		if err := s.checkCommitmentsFit(tx, court, court.OpeningHours); err != nil {
			return err
		}
		return s.Venues.SaveCourt(tx, court)
	})
	return court, err
}

// checkCommitmentsFit refuses opening hours that would leave a hold, booking, plan or class outside them.
func (s *Service) checkCommitmentsFit(tx *database.Tx, court venue.Court, hours venue.OpeningHours) error {
	occupancies, err := s.Schedule.ListFutureOccupancies(tx.DB, court)
	if err != nil {
		return err
	}
	conflicts := schedule.KeepFirstPerSource(slices.DeleteFunc(occupancies, func(occupancy schedule.Occupancy) bool {
		return occupancy.Kind == schedule.KindBlock || hours.IsOpenThroughout(occupancy.Period())
	}))
	if len(conflicts) == 0 {
		return nil
	}
	return apperror.New(apperror.Conflict, "court_has_commitments", "%d commitments would fall outside the opening hours", len(conflicts)).
		With("conflicts", conflicts)
}
