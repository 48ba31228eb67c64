package venueadmin

import (
	"context"

	"github.com/google/uuid"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/database"
	"temquadra/server/internal/venue"
)

// UpdateVenue replaces the details of a venue of ownerID.
func (s *Service) UpdateVenue(ctx context.Context, ownerID, venueID uuid.UUID, details venue.Details) (venue.Listing, error) {
	return s.Venues.EditVenue(ctx, ownerID, venueID, func(tx *database.Tx, edited *venue.Venue) error {
		previous := *edited
		if err := edited.SetDetails(details); err != nil {
			return err
		}
		if !edited.IsPinConfirmed {
			if err := edited.CheckMayDrop(venue.RequirementPin); err != nil {
				return err
			}
		}
		if edited.TimeZone != previous.TimeZone {
			return s.checkTimeZoneMayChange(tx, previous)
		}
		return nil
	})
}

// checkTimeZoneMayChange refuses while a commitment exists, because its local time or its instant would move.
func (s *Service) checkTimeZoneMayChange(tx *database.Tx, lockedVenue venue.Venue) error {
	commitmentCount, err := s.countCommitments(tx, lockedVenue)
	if err != nil || commitmentCount == 0 {
		return err
	}
	return apperror.New(apperror.Conflict, "time_zone_has_commitments",
		"state cannot change the time zone from %s while the venue has commitments", lockedVenue.TimeZone)
}

// DeleteVenue deletes a draft of ownerID that has no customer booking or class, with its courts and photos.
func (s *Service) DeleteVenue(ctx context.Context, ownerID, venueID uuid.UUID) error {
	return database.Transact(ctx, s.DB, func(tx *database.Tx) error {
		draft, err := venue.LockOwnedVenue(tx, ownerID, venueID)
		if err != nil {
			return err
		}
		if draft.Status != venue.StatusDraft {
			return apperror.New(apperror.Conflict, "venue_not_draft", "venue %s is %s; only a draft can be deleted", venueID, draft.Status)
		}
		commitmentCount, err := s.countCommitments(tx, draft)
		if err != nil {
			return err
		}
		if commitmentCount > 0 {
			return apperror.New(apperror.Conflict, "venue_has_commitments", "venue %s has %d commitments", venueID, commitmentCount)
		}
		return s.Venues.DeleteDraft(tx, draft)
	})
}

// countCommitments locks every court of a locked venue, so that the count holds until tx ends.
func (s *Service) countCommitments(tx *database.Tx, lockedVenue venue.Venue) (commitmentCount int, err error) {
	var courts []venue.Court
	if err := tx.LockRows().Order("id").Find(&courts, "venue_id = ?", lockedVenue.ID).Error; err != nil {
		return 0, err
	}
	for index := range courts {
		courts[index].Venue = &lockedVenue
	}
	occupanciesByCourt, err := s.Schedule.ListOccupanciesByCourt(tx.DB, courts, s.Schedule.GetPlanningWindow())
	for _, occupancies := range occupanciesByCourt {
		commitmentCount += len(listCommitmentsOutside(occupancies, nil))
	}
	return commitmentCount, err
}
