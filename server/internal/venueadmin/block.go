package venueadmin

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/database"
	"temquadra/server/internal/schedule"
	"temquadra/server/internal/timerange"
	"temquadra/server/internal/venue"
)

const (
	minBlockDuration = time.Minute
	maxBlockDuration = 90 * 24 * time.Hour
)

// CreateBlock takes a free range of a court of ownerID off sale.
func (s *Service) CreateBlock(ctx context.Context, ownerID, courtID uuid.UUID, period timerange.Range, reason string) (block schedule.Block, err error) {
	err = database.Transact(ctx, s.DB, func(tx *database.Tx) error {
		court, err := venue.LockOwnedCourt(tx, ownerID, courtID)
		if err != nil {
			return err
		}
		if err := s.checkBlockRange(period); err != nil {
			return err
		}
		conflicts, err := s.Schedule.ListConflicts(tx, court, period)
		if err != nil {
			return err
		}
		if len(conflicts) > 0 {
			return apperror.New(apperror.Conflict, "block_conflict", "the range overlaps %d reservations", len(conflicts)).
				With("conflicts", conflicts)
		}
		block, err = s.Schedule.CreateBlock(tx, court, period, strings.TrimSpace(reason))
		return err
	})
	return block, err
}

func (s *Service) checkBlockRange(period timerange.Range) error {
	timeUntilEnd := period.End.Sub(s.Clock.Now())
	if period.Duration() < minBlockDuration || period.Duration() > maxBlockDuration ||
		timeUntilEnd <= 0 || timeUntilEnd > schedule.PlanningHorizon {
		return apperror.NewInvalidField("end", "invalid_block_range",
			"end must be 1 minute to 90 days after start, and within the next two years")
	}
	return nil
}

// DeleteBlock puts a block on a court of ownerID back on sale.
func (s *Service) DeleteBlock(ctx context.Context, ownerID, blockID uuid.UUID) error {
	return database.Transact(ctx, s.DB, func(tx *database.Tx) error {
		block, err := schedule.FindBlock(tx.DB, blockID)
		if err != nil {
			return err
		}
		court, err := venue.LockOwnedCourt(tx, ownerID, block.CourtID)
		if err != nil {
			return err
		}
		return s.Schedule.DeleteBlock(tx, court, blockID)
	})
}
