// Package venue has venues, their courts, opening hours, prices and photos.
package venue

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/brazil"
	"temquadra/server/internal/database"
	"temquadra/server/internal/objectstore"
	"temquadra/server/internal/realtime"
	"temquadra/server/internal/timerange"
)

const ownerVenuesCondition = "owner_id = ? AND status <> 'deleted'"

// Status says who sees a venue. Only a live venue is searched and takes new bookings.
type Status string

// The venue statuses.
const (
	StatusDraft  Status = "draft"
	StatusLive   Status = "live"
	StatusPaused Status = "paused"
	// StatusDeleted marks a draft that its owner removed. Its row stays for the rows that refer to it.
	StatusDeleted Status = "deleted"
)

// Venue is a place with courts.
type Venue struct {
	ID       uuid.UUID
	OwnerID  uuid.UUID
	Name     string
	Address  string
	District string
	City     string
	State    string
	Lat      float64
	Lng      float64
	TimeZone string
	// IsPinConfirmed is set once the owner has checked Lat and Lng against Address.
	IsPinConfirmed bool
	PhotoIDs       []uuid.UUID `gorm:"column:photo_ids;serializer:json;not null"`
	Amenities      []string    `gorm:"serializer:json;not null"`
	AllowsDeposit  bool
	AllowsMonthly  bool
	Status         Status
	CreatedAt      time.Time
	Courts         []Court
}

// Location returns the venue's time zone.
func (v *Venue) Location() *time.Location {
	return brazil.GetLocation(v.TimeZone)
}

// GetDateAt returns the venue's calendar date at instant.
func (v *Venue) GetDateAt(instant time.Time) timerange.Date {
	return timerange.DateOf(instant.In(v.Location()))
}

// CheckVisibleTo hides a draft from everyone but its owner, and a deleted venue from everyone.
func (v *Venue) CheckVisibleTo(userID uuid.UUID) error {
	if v.Status == StatusDeleted || (v.Status == StatusDraft && v.OwnerID != userID) {
		return apperror.NewNotFound("venue")
	}
	return nil
}

// CheckOwnedBy refuses everyone but the venue's owner.
func (v *Venue) CheckOwnedBy(userID uuid.UUID) error {
	if err := v.CheckVisibleTo(userID); err != nil {
		return err
	}
	if v.OwnerID != userID {
		return apperror.New(apperror.Forbidden, "forbidden", "venue %s belongs to another owner", v.ID)
	}
	return nil
}

// Service reads and edits venues.
type Service struct {
	DB     *gorm.DB
	Photos *objectstore.Store
	Live   *realtime.Publisher
}

// GetVenue returns a venue that viewerID may see, with its courts.
func (s *Service) GetVenue(ctx context.Context, viewerID, venueID uuid.UUID) (Venue, error) {
	venue, err := Find(s.DB.WithContext(ctx).Scopes(PreloadCourts), venueID)
	if err != nil {
		return Venue{}, err
	}
	return venue, venue.CheckVisibleTo(viewerID)
}

// ListOwnerVenues returns an owner's venues with their courts, oldest first.
func (s *Service) ListOwnerVenues(ctx context.Context, ownerID uuid.UUID) ([]Venue, error) {
	var venues []Venue
	err := s.DB.WithContext(ctx).Scopes(PreloadCourts).Order("id").Find(&venues, ownerVenuesCondition, ownerID).Error
	return venues, err
}

// Find returns a venue by ID.
func Find(db *gorm.DB, venueID uuid.UUID) (Venue, error) {
	var venue Venue
	err := db.Take(&venue, "id = ?", venueID).Error
	return venue, database.TranslateNotFound(err, "venue")
}

// FindOwnedVenue returns a venue of ownerID.
func FindOwnedVenue(db *gorm.DB, ownerID, venueID uuid.UUID) (Venue, error) {
	venue, err := Find(db, venueID)
	if err != nil {
		return Venue{}, err
	}
	return venue, venue.CheckOwnedBy(ownerID)
}

// LockOwnedVenue locks and returns a venue of ownerID.
func LockOwnedVenue(tx *database.Tx, ownerID, venueID uuid.UUID) (Venue, error) {
	return FindOwnedVenue(tx.LockRows(), ownerID, venueID)
}

// PreloadCourts is a query scope that fills Venue.Courts, oldest first.
func PreloadCourts(db *gorm.DB) *gorm.DB {
	return db.Preload("Courts", func(courts *gorm.DB) *gorm.DB { return courts.Order("id") })
}

// PublishChange tells the viewers of a venue, after tx commits, that its details or courts changed.
func (s *Service) PublishChange(tx *database.Tx, venueID uuid.UUID) {
	s.Live.PublishToVenue(tx, venueID, "venues", venueID)
}
