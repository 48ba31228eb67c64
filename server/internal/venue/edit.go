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

// CreateVenue stores a draft venue, and gives userID the owner role. A retry with the same
// idempotencyKey, which may be empty, returns the same venue.
func (s *Service) CreateVenue(ctx context.Context, userID uuid.UUID, idempotencyKey string, details Details) (Listing, error) {
	venue := Venue{ID: database.NewID(), OwnerID: userID, Status: StatusDraft, PhotoIDs: []uuid.UUID{}}
	if err := venue.SetDetails(details); err != nil {
		return Listing{}, err
	}
	err := database.Transact(ctx, s.DB, func(tx *database.Tx) error {
		// The update also locks the user's row, which serialises the count.
		if err := tx.Model(&account.User{ID: userID}).Update("is_owner", true).Error; err != nil {
			return err
		}
		key := creationKey{ParentID: userID, Kind: "venue", Key: idempotencyKey}
		if isRetry, err := key.claim(tx, &venue.ID); err != nil || isRetry {
			return err
		}
		var venueCount int64
		if err := tx.Model(&Venue{}).Where(ownerVenuesCondition, userID).Count(&venueCount).Error; err != nil {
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

// DeleteDraft deletes a locked draft with its courts, and queues the deletion of its photos.
func (s *Service) DeleteDraft(tx *database.Tx, draft Venue) error {
	if err := tx.Delete(&Court{}, "venue_id = ?", draft.ID).Error; err != nil {
		return err
	}
	for _, photoID := range draft.PhotoIDs {
		if err := queuePhotoDeletion(tx.DB, photoID, 0); err != nil {
			return err
		}
	}
	draft.Status, draft.PhotoIDs = StatusDeleted, []uuid.UUID{}
	return s.saveVenue(tx, draft)
}

func (s *Service) saveVenue(tx *database.Tx, venue Venue) error {
	s.PublishChange(tx, venue.ID)
	s.Live.PublishToUser(tx, venue.OwnerID, "venues")
	return tx.Omit(clause.Associations).Save(&venue).Error
}
