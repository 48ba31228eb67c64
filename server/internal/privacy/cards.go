package privacy

import (
	"context"

	"github.com/google/uuid"

	"temquadra/server/internal/database"
	"temquadra/server/internal/payment"
)

func queueCardDeletions(tx *database.Tx, userID uuid.UUID) error {
	var payments []payment.Payment
	err := tx.Select("DISTINCT ON (saved_card->>'cardRef') saved_card").
		Find(&payments, "player_id = ? AND saved_card->>'cardRef' <> ''", userID).Error
	if err != nil {
		return err
	}
	for _, cardPayment := range payments {
		if err := payment.QueueCardDeletion(tx, *cardPayment.SavedCard); err != nil {
			return err
		}
	}
	return nil
}

// DeleteSavedCards has the partner delete the queued cards. A failed call is retried with backoff.
func (s *Service) DeleteSavedCards(ctx context.Context) error {
	return database.ProcessDueRows(ctx, s.DB, "next_attempt_at", func(deletion payment.CardDeletion) error {
		if err := s.Gateway.DeleteSavedCard(ctx, deletion.Card); err != nil {
			return err
		}
		return s.DB.WithContext(ctx).Delete(&deletion).Error
	})
}
