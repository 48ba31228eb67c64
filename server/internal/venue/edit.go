package venue

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"temquadra/server/internal/account"
	"temquadra/server/internal/apperror"
	"temquadra/server/internal/database"
)

const maxVenuesPerOwner = 20

// CreateVenue stores a draft venue, and gives userID the owner role.
func (s *Service) CreateVenue(ctx context.Context, userID uuid.UUID, details Details) (Listing, error) {
	venue := Venue{ID: database.NewID(), OwnerID: userID, Status: StatusDraft, PhotoIDs: []uuid.UUID{}}
	if err := venue.SetDetails(details); err != nil {
		return Listing{}, err
	}
	err := database.Transact(ctx, s.DB, func(tx *database.Tx) error {
		// The update also locks the user's row, which serialises the count.
		if err := tx.Model(&account.User{ID: userID}).Update("is_owner", true).Error; err != nil {
			return err
		}
		var venueCount int64
		if err := tx.Model(&Venue{}).Where("owner_id = ?", userID).Count(&venueCount).Error; err != nil {
			return err
		}
		if venueCount >= maxVenuesPerOwner {
			return apperror.New(apperror.Conflict, "venue_limit_reached", "an owner has at most %d venues", maxVenuesPerOwner)
		}
		s.Live.PublishToUser(tx, userID, "user")
		s.Live.PublishToUser(tx, userID, "venues")
		return tx.Create(&venue).Error
	})
	if err != nil {
		return Listing{}, err
	}
	return s.GetListing(ctx, userID, venue.ID)
}

// EditVenue locks a venue of ownerID, has edit change it, and stores it in the same transaction.
func (s *Service) EditVenue(ctx context.Context, ownerID, venueID uuid.UUID, edit func(tx *database.Tx, venue *Venue) error) (Listing, error) {
	err := database.Transact(ctx, s.DB, func(tx *database.Tx) error {
		venue, err := LockOwnedVenue(tx, ownerID, venueID)
		if err != nil {
			return err
		}
		if err := edit(tx, &venue); err != nil {
			return err
		}
		return s.saveVenue(tx, venue)
	})
	if err != nil {
		return Listing{}, err
	}
	return s.GetListing(ctx, ownerID, venueID)
}

func (s *Service) saveVenue(tx *database.Tx, venue Venue) error {
	s.PublishChange(tx, venue.ID)
	s.Live.PublishToUser(tx, venue.OwnerID, "venues")
	return tx.Omit(clause.Associations).Save(&venue).Error
}
