package venue

import (
	"context"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/database"
)

const maxCourtsPerVenue = 50

// CourtDetails is the part of a court that its owner edits.
type CourtDetails struct {
	Name           string
	Sports         []string `gorm:"serializer:json;not null"`
	Surface        string
	OpeningHours   OpeningHours `gorm:"serializer:json;not null"`
	BasePriceCents int
	PriceRules     []PriceRule `gorm:"serializer:json;not null"`
}

// Court is a bookable court. A deleted court keeps its row for the bookings that refer to it.
type Court struct {
	ID      uuid.UUID
	VenueID uuid.UUID
	Venue   *Venue
	CourtDetails
	// MinPriceCents and MaxPriceCents cover the open hours. They are stored so that search can filter on them.
	MinPriceCents int
	MaxPriceCents int
	CreatedAt     time.Time
	DeletedAt     gorm.DeletedAt
}

// SetDetails validates details and applies them to the court.
func (c *Court) SetDetails(details CourtDetails) error {
	details.Name = strings.TrimSpace(details.Name)
	details.Surface = strings.TrimSpace(details.Surface)
	details.PriceRules = append([]PriceRule{}, details.PriceRules...)
	if details.Name == "" {
		return apperror.NewInvalidField("name", "invalid_request", "name must not be blank")
	}
	if err := details.OpeningHours.Validate(); err != nil {
		return err
	}

	var pricesCents []int
	for weekday := time.Sunday; weekday <= time.Saturday; weekday++ {
		for _, hour := range details.ListOpenHours(weekday) {
			pricesCents = append(pricesCents, hour.PriceCents)
		}
	}
	if len(pricesCents) == 0 {
		return apperror.NewInvalidField("openingHours", "opening_hours_empty", "openingHours has no whole hour")
	}
	c.CourtDetails = details
	c.MinPriceCents, c.MaxPriceCents = slices.Min(pricesCents), slices.Max(pricesCents)
	return nil
}

// FindCourt returns a court with its Venue.
func FindCourt(db *gorm.DB, courtID uuid.UUID) (Court, error) {
	var court Court
	err := db.InnerJoins("Venue").Take(&court, "courts.id = ?", courtID).Error
	return court, database.TranslateNotFound(err, "court")
}

// FindVisibleCourt returns a court, with its Venue, that viewerID may see.
func FindVisibleCourt(db *gorm.DB, viewerID, courtID uuid.UUID) (Court, error) {
	court, err := FindCourt(db, courtID)
	if err != nil {
		return Court{}, err
	}
	return court, court.Venue.CheckVisibleTo(viewerID)
}

// LockCourt locks and returns a court, deleted or not. Every transaction that changes a court's
// occupancy holds this lock: the exclusion constraint alone deadlocks under contention, and does
// not cover weekly reservations.
func LockCourt(tx *database.Tx, courtID uuid.UUID) (Court, error) {
	return FindCourt(tx.LockRows().Unscoped(), courtID)
}

// LockVisibleCourt is LockCourt for a court that exists and that viewerID may see.
func LockVisibleCourt(tx *database.Tx, viewerID, courtID uuid.UUID) (Court, error) {
	return FindVisibleCourt(tx.LockRows(), viewerID, courtID)
}

// LockOwnedCourt is LockCourt for a court that exists and belongs to ownerID.
func LockOwnedCourt(tx *database.Tx, ownerID, courtID uuid.UUID) (Court, error) {
	court, err := FindCourt(tx.LockRows(), courtID)
	if err != nil {
		return Court{}, err
	}
	return court, court.Venue.CheckOwnedBy(ownerID)
}

// GetCourt returns a court that viewerID may see.
func (s *Service) GetCourt(ctx context.Context, viewerID, courtID uuid.UUID) (Court, error) {
	return FindVisibleCourt(s.DB.WithContext(ctx), viewerID, courtID)
}

// CreateCourt adds a court to a venue of ownerID. A retry with the same idempotencyKey, which may
// be empty, returns the same court.
func (s *Service) CreateCourt(ctx context.Context, ownerID, venueID uuid.UUID, idempotencyKey string, details CourtDetails) (Court, error) {
	court := Court{ID: database.NewID(), VenueID: venueID}
	err := database.Transact(ctx, s.DB, func(tx *database.Tx) error {
		venue, err := LockOwnedVenue(tx, ownerID, venueID)
		if err != nil {
			return err
		}
		court.Venue = &venue
		if err := court.SetDetails(details); err != nil {
			return err
		}
		key := creationKey{ParentID: venueID, Kind: "court", Key: idempotencyKey}
		isRetry, err := key.claim(tx, &court.ID)
		if err != nil {
			return err
		}
		if isRetry {
			court, err = FindCourt(tx.DB, court.ID)
			return err
		}
		var courtCount int64
		if err := tx.Model(&Court{}).Where("venue_id = ?", venueID).Count(&courtCount).Error; err != nil {
			return err
		}
		if courtCount >= maxCourtsPerVenue {
			return apperror.New(apperror.Conflict, "court_limit_reached", "a venue has at most %d courts", maxCourtsPerVenue)
		}
		s.PublishChange(tx, venueID)
		return tx.Omit(clause.Associations).Create(&court).Error
	})
	return court, err
}

// SaveCourt stores the details of a locked court.
func (s *Service) SaveCourt(tx *database.Tx, court Court) error {
	s.PublishChange(tx, court.VenueID)
	s.PublishSlotsChange(tx, court)
	return tx.Omit(clause.Associations).Save(&court).Error
}

// PublishSlotsChange tells the viewers of a court, after tx commits, that its slots changed.
func (s *Service) PublishSlotsChange(tx *database.Tx, court Court) {
	s.Live.PublishToVenue(tx, court.VenueID, "slots", court.ID)
}
