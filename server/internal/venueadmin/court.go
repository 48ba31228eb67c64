package venueadmin

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/class"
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
		if err := class.CheckCourtKeepsSports(tx, court); err != nil {
			return err
		}
		if err := s.Plans.AnnouncePrices(tx, court); err != nil {
			return err
		}
		return s.Venues.SaveCourt(tx, court)
	})
	return court, err
}

// DeleteCourt deletes a court of ownerID that has no commitments. Its past bookings keep referring to it.
func (s *Service) DeleteCourt(ctx context.Context, ownerID, courtID uuid.UUID) error {
	unlockedCourt, err := venue.FindCourt(s.DB.WithContext(ctx), courtID)
	if err != nil {
		return err
	}
	_, err = s.Venues.EditVenue(ctx, ownerID, unlockedCourt.VenueID, func(tx *database.Tx, lockedVenue *venue.Venue) error {
		court, err := venue.LockOwnedCourt(tx, ownerID, courtID)
		if err != nil {
			return err
		}
		if err := s.checkCommitmentsFit(tx, court, nil); err != nil {
			return err
		}
		if err := tx.Delete(&venue.Court{ID: courtID}).Error; err != nil {
			return err
		}
		var remainingCount int64
		if err := tx.Model(&venue.Court{}).Where("venue_id = ?", court.VenueID).Count(&remainingCount).Error; err != nil {
			return err
		}
		if remainingCount == 0 {
			return lockedVenue.CheckMayDrop(venue.RequirementCourt)
		}
		return nil
	})
	return err
}

// checkCommitmentsFit refuses opening hours that would leave a hold, booking, plan or class outside them.
func (s *Service) checkCommitmentsFit(tx *database.Tx, court venue.Court, hours venue.OpeningHours) error {
	occupancies, err := s.Schedule.ListFutureOccupancies(tx.DB, court)
	if err != nil {
		return err
	}
	conflicts := listCommitmentsOutside(occupancies, hours)
	if len(conflicts) == 0 {
		return nil
	}
	return apperror.New(apperror.Conflict, "court_has_commitments", "%d commitments would fall outside the opening hours", len(conflicts)).
		With("conflicts", conflicts)
}

// listCommitmentsOutside returns the first occurrence of each commitment that hours do not cover.
// Nil hours cover none.
func listCommitmentsOutside(occupancies []schedule.Occupancy, hours venue.OpeningHours) []schedule.Occupancy {
	return schedule.KeepFirstPerSource(slices.DeleteFunc(occupancies, func(occupancy schedule.Occupancy) bool {
		return occupancy.Kind == schedule.KindBlock || hours.IsOpenThroughout(occupancy.Period())
	}))
}
