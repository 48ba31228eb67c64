package venue

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/database"
	"temquadra/server/internal/payment"
	"temquadra/server/internal/payout"
)

// Requirement is one item of the checklist that a live venue meets.
type Requirement string

// The requirements.
const (
	RequirementPin           Requirement = "pin"
	RequirementPhoto         Requirement = "photo"
	RequirementCourt         Requirement = "court"
	RequirementPayoutAccount Requirement = "payout_account"
)

// Listing is a venue, with its courts, as its owner manages it.
type Listing struct {
	Venue Venue
	// PayoutStatus is empty while the owner has no payout account.
	PayoutStatus payment.RecipientStatus
}

// ListMissingRequirements returns what keeps the venue from being published, in checklist order.
func (l Listing) ListMissingRequirements() []Requirement {
	var missing []Requirement
	if !l.Venue.IsPinConfirmed {
		missing = append(missing, RequirementPin)
	}
	if len(l.Venue.PhotoIDs) == 0 {
		missing = append(missing, RequirementPhoto)
	}
	if len(l.Venue.Courts) == 0 {
		missing = append(missing, RequirementCourt)
	}
	if l.PayoutStatus != payment.RecipientVerified {
		missing = append(missing, RequirementPayoutAccount)
	}
	return missing
}

// CheckMayDrop refuses a change that would leave a live venue without requirement.
func (v *Venue) CheckMayDrop(requirement Requirement) error {
	if v.Status != StatusLive {
		return nil
	}
	return apperror.New(apperror.Conflict, "live_venue_requirement", "a live venue must keep its %s; pause it first", requirement).
		With("missingRequirements", []Requirement{requirement})
}

// GetListing returns a venue of ownerID.
func (s *Service) GetListing(ctx context.Context, ownerID, venueID uuid.UUID) (Listing, error) {
	db := s.DB.WithContext(ctx)
	venue, err := FindOwnedVenue(db.Scopes(PreloadCourts), ownerID, venueID)
	if err != nil {
		return Listing{}, err
	}
	payoutStatus, err := findPayoutStatus(db, ownerID)
	return Listing{Venue: venue, PayoutStatus: payoutStatus}, err
}

// PublishVenue makes a draft or paused venue of ownerID live, if it meets every requirement.
func (s *Service) PublishVenue(ctx context.Context, ownerID, venueID uuid.UUID) (listing Listing, err error) {
	err = database.Transact(ctx, s.DB, func(tx *database.Tx) error {
		// A rejection changes the account and then pauses the live venues, so it must wait for this commit.
		if listing.PayoutStatus, err = findPayoutStatus(tx.LockRows(), ownerID); err != nil {
			return err
		}
		if listing.Venue, err = LockOwnedVenue(tx, ownerID, venueID); err != nil {
			return err
		}
		if err := tx.Order("id").Find(&listing.Venue.Courts, "venue_id = ?", venueID).Error; err != nil {
			return err
		}
		if missing := listing.ListMissingRequirements(); len(missing) > 0 {
			return apperror.New(apperror.Conflict, "checklist_incomplete", "the venue lacks %v", missing).
				With("missingRequirements", missing)
		}
		listing.Venue.Status = StatusLive
		return s.saveVenue(tx, listing.Venue)
	})
	return listing, err
}

// PauseVenue takes a live venue of ownerID out of search; its commitments stand. Any other venue keeps its status.
func (s *Service) PauseVenue(ctx context.Context, ownerID, venueID uuid.UUID) (Listing, error) {
	return s.EditVenue(ctx, ownerID, venueID, func(_ *database.Tx, venue *Venue) error {
		if venue.Status == StatusLive {
			venue.Status = StatusPaused
		}
		return nil
	})
}

func findPayoutStatus(db *gorm.DB, ownerID uuid.UUID) (payment.RecipientStatus, error) {
	payoutAccount, err := payout.FindAccount(db, ownerID)
	if apperror.HasCode(err, "not_found") {
		return "", nil
	}
	return payoutAccount.Status, err
}
