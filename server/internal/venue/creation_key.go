package venue

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"temquadra/server/internal/database"
)

const creationKeyLifetime = 7 * 24 * time.Hour

// creationKey records what a request with an Idempotency-Key created. An empty Key is never recorded.
type creationKey struct {
	// ParentID is the owner of a venue, or the venue of a court or photo.
	ParentID  uuid.UUID
	Kind      string
	Key       string
	CreatedID uuid.UUID
	CreatedAt time.Time
}

// load fills the key from its record, and reports whether there is one.
func (k *creationKey) load(db *gorm.DB) (isFound bool, err error) {
	lookup := db.Find(k, "parent_id = ? AND kind = ? AND key = ?", k.ParentID, k.Kind, k.Key)
	return lookup.RowsAffected > 0, lookup.Error
}

// claim records createdID under the key or, on a retry, sets it to the recorded ID. It needs the parent's lock.
func (k *creationKey) claim(tx *database.Tx, createdID *uuid.UUID) (isRetry bool, err error) {
	if k.Key == "" {
		return false, nil
	}
	if isRetry, err = k.load(tx.DB); err != nil || isRetry {
		*createdID = k.CreatedID
		return isRetry, err
	}
	k.CreatedID = *createdID
	return false, tx.Create(k).Error
}

// ClaimCreationKey is claim for a row of another package, which kind names, under a locked venue.
func ClaimCreationKey(tx *database.Tx, venueID uuid.UUID, kind, idempotencyKey string, createdID *uuid.UUID) (isRetry bool, err error) {
	key := creationKey{ParentID: venueID, Kind: kind, Key: idempotencyKey}
	return key.claim(tx, createdID)
}

// DeleteExpiredCreationKeys removes the keys that are too old to be retried.
func (s *Service) DeleteExpiredCreationKeys(ctx context.Context) error {
	return s.DB.WithContext(ctx).Delete(&creationKey{}, "created_at <= ?", s.DB.NowFunc().Add(-creationKeyLifetime)).Error
}
