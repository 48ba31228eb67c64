package schedule

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"temquadra/server/internal/database"
	"temquadra/server/internal/timerange"
	"temquadra/server/internal/venue"
)

// Block is a range that the owner took off sale. Only the owner reads its reason.
type Block struct {
	ID        uuid.UUID
	CourtID   uuid.UUID
	StartsAt  time.Time
	EndsAt    time.Time
	Reason    string
	CreatedAt time.Time
}

// CreateBlock blocks a free range of a locked court, and returns the block in venue time.
func (s *Service) CreateBlock(tx *database.Tx, court venue.Court, period timerange.Range, reason string) (Block, error) {
	period = period.In(court.Venue.Location())
	block := Block{ID: database.NewID(), CourtID: court.ID, StartsAt: period.Start, EndsAt: period.End, Reason: reason}
	if err := s.Reserve(tx, court, Occupancy{Kind: KindBlock, SourceID: block.ID, Start: period.Start, End: period.End}); err != nil {
		return Block{}, err
	}
	return block, tx.Create(&block).Error
}

// FindBlock returns a block by ID.
func FindBlock(db *gorm.DB, blockID uuid.UUID) (Block, error) {
	var block Block
	err := db.Take(&block, "id = ?", blockID).Error
	return block, database.TranslateNotFound(err, "block")
}

// DeleteBlock puts a block's range on its locked court back on sale.
func (s *Service) DeleteBlock(tx *database.Tx, court venue.Court, blockID uuid.UUID) error {
	if err := s.Release(tx, court, blockID); err != nil {
		return err
	}
	return tx.Delete(&Block{ID: blockID}).Error
}
