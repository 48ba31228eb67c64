package venue

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/database"
)

const (
	maxPhotosPerVenue = 10
	// unattachedPhotoLifetime is far longer than any upload request.
	unattachedPhotoLifetime = time.Hour
)

// photoDeletion queues the stored files of a photo that no venue lists.
type photoDeletion struct {
	ID        uuid.UUID
	DueAt     time.Time
	CreatedAt time.Time
}

// AddPhoto appends an uploaded JPEG to the photos of a venue of ownerID. A retry with the same
// idempotencyKey, which may be empty, appends nothing.
func (s *Service) AddPhoto(ctx context.Context, ownerID, venueID uuid.UUID, idempotencyKey string, content []byte) (Listing, error) {
	// These checks spare the decoding. The transaction repeats them under the venue's lock.
	listing, err := s.GetListing(ctx, ownerID, venueID)
	if err != nil {
		return Listing{}, err
	}
	key := creationKey{ParentID: venueID, Kind: "photo", Key: idempotencyKey}
	isRetry, err := key.load(s.DB.WithContext(ctx))
	if err != nil {
		return Listing{}, err
	}
	if isRetry {
		return s.GetListing(ctx, ownerID, venueID)
	}
	if err := listing.Venue.checkPhotoLimit(); err != nil {
		return Listing{}, err
	}
	renditions, err := RenderUpload(ctx, content)
	if err != nil {
		return Listing{}, err
	}

	// The deletion is queued first, so that files of a refused or interrupted upload do not stay.
	photoID := newPhotoID()
	if err := queuePhotoDeletion(s.DB.WithContext(ctx), photoID, unattachedPhotoLifetime); err != nil {
		return Listing{}, err
	}
	if err := s.putRenditions(ctx, photoID, renditions); err != nil {
		return Listing{}, err
	}
	return s.EditVenue(ctx, ownerID, venueID, func(tx *database.Tx, venue *Venue) error {
		if isRetry, err := key.claim(tx, &photoID); err != nil || isRetry {
			return err
		}
		if err := venue.checkPhotoLimit(); err != nil {
			return err
		}
		venue.PhotoIDs = append(venue.PhotoIDs, photoID)
		return tx.Delete(&photoDeletion{ID: photoID}).Error
	})
}

// OrderPhotos replaces the order of the photos of a venue of ownerID. photoIDs must list each once.
func (s *Service) OrderPhotos(ctx context.Context, ownerID, venueID uuid.UUID, photoIDs []uuid.UUID) (Listing, error) {
	return s.EditVenue(ctx, ownerID, venueID, func(_ *database.Tx, venue *Venue) error {
		isOmitted := func(photoID uuid.UUID) bool { return !slices.Contains(photoIDs, photoID) }
		if len(photoIDs) != len(venue.PhotoIDs) || slices.ContainsFunc(venue.PhotoIDs, isOmitted) {
			return apperror.New(apperror.Conflict, "photos_changed", "photoIds must list each of the venue's %d photos once", len(venue.PhotoIDs))
		}
		venue.PhotoIDs = photoIDs
		return nil
	})
}

// RemovePhoto takes a photo from a venue of ownerID, and queues the deletion of its files.
func (s *Service) RemovePhoto(ctx context.Context, ownerID, venueID, photoID uuid.UUID) (Listing, error) {
	return s.EditVenue(ctx, ownerID, venueID, func(tx *database.Tx, venue *Venue) error {
		index := slices.Index(venue.PhotoIDs, photoID)
		if index < 0 {
			return apperror.NewNotFound("photo")
		}
		if len(venue.PhotoIDs) == 1 {
			if err := venue.CheckMayDrop(RequirementPhoto); err != nil {
				return err
			}
		}
		venue.PhotoIDs = slices.Delete(venue.PhotoIDs, index, index+1)
		return queuePhotoDeletion(tx.DB, photoID, 0)
	})
}

// DeleteUnlistedPhotos deletes the stored files of the photos whose deletion is due.
func (s *Service) DeleteUnlistedPhotos(ctx context.Context) error {
	return database.ProcessDueRows(ctx, s.DB, "due_at", func(deletion photoDeletion) error {
		for size := range maxPixelsBySize {
			if err := s.Photos.Delete(ctx, getPhotoKey(deletion.ID, size)); err != nil {
				return err
			}
		}
		return s.DB.WithContext(ctx).Delete(&deletion).Error
	})
}

func queuePhotoDeletion(db *gorm.DB, photoID uuid.UUID, delay time.Duration) error {
	return db.Create(&photoDeletion{ID: photoID, DueAt: db.NowFunc().Add(delay)}).Error
}

func (v *Venue) checkPhotoLimit() error {
	if len(v.PhotoIDs) >= maxPhotosPerVenue {
		return apperror.New(apperror.Conflict, "photo_limit_reached", "a venue has at most %d photos", maxPhotosPerVenue)
	}
	return nil
}
