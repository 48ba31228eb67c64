package checkout

import (
	"time"

	"github.com/google/uuid"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/database"
	"temquadra/server/internal/payment"
)

const (
	maxLiveHoldCount      = 2
	maxAbandonedHoldCount = 5
	abandonedHoldWindow   = time.Hour
)

// checkHoldLimits keeps one player from taking slots off sale without paying. It needs the player's lock.
func (s *Service) checkHoldLimits(tx *database.Tx, playerID uuid.UUID) error {
	now := s.Clock.Now()
	var unpaidHolds []payment.Payment
	err := tx.Select("status", "provider_ref", "expires_at", "created_at").Order("created_at DESC").
		Find(&unpaidHolds, "player_id = ? AND created_at > ? AND is_hold AND paid_at IS NULL", playerID, now.Add(-abandonedHoldWindow)).
		Error
	if err != nil {
		return err
	}

	liveCount, abandonedCount := 0, 0
	for _, hold := range unpaidHolds {
		isRefusedByPartner := hold.Status == payment.StatusFailed && hold.ProviderRef == ""
		if hold.GetStatusAt(now) == payment.StatusPending {
			liveCount++
		} else if !isRefusedByPartner {
			abandonedCount++
		}
		if abandonedCount == maxAbandonedHoldCount {
			return apperror.NewRateLimited("too_many_unpaid_holds", hold.CreatedAt.Add(abandonedHoldWindow).Sub(now),
				"%d holds were left unpaid within an hour", maxAbandonedHoldCount)
		}
	}
	if liveCount >= maxLiveHoldCount {
		return apperror.New(apperror.Conflict, "hold_limit_reached", "a player has at most %d unpaid holds", maxLiveHoldCount)
	}
	return nil
}
