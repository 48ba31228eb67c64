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
	var courts []venue.Court
	if err := tx.LockRows().Order("id").Find(&courts, "venue_id = ?", lockedVenue.ID).Error; err != nil {
		return err
	}
	for index := range courts {
		courts[index].Venue = &lockedVenue
	}
	occupanciesByCourt, err := s.Schedule.ListOccupanciesByCourt(tx.DB, courts, s.Schedule.GetPlanningWindow())
	if err != nil {
		return err
	}
	for _, occupancies := range occupanciesByCourt {
		if len(listCommitmentsOutside(occupancies, nil)) > 0 {
			return apperror.New(apperror.Conflict, "time_zone_has_commitments",
				"state cannot change the time zone from %s while the venue has commitments", lockedVenue.TimeZone)
		}
	}
	return nil
}
