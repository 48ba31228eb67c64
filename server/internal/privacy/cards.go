package privacy

import (
	"context"
	"time"

	"github.com/google/uuid"

	"temquadra/server/internal/database"
	"temquadra/server/internal/payment"
)

// cardDeletion is a saved card of a deleted account, until the partner has deleted it too.
type cardDeletion struct {
	ID            uuid.UUID
	Card          payment.SavedCard `gorm:"serializer:json"`
	NextAttemptAt time.Time
	CreatedAt     time.Time
}

func queueCardDeletions(tx *database.Tx, userID uuid.UUID) error {
	var payments []payment.Payment
	err := tx.Select("DISTINCT ON (saved_card->>'cardRef') saved_card").
		Find(&payments, "player_id = ? AND saved_card->>'cardRef' <> ''", userID).Error
	if err != nil || len(payments) == 0 {
		return err
	}
	deletions := make([]cardDeletion, len(payments))
	for index, cardPayment := range payments {
		card := payment.SavedCard{CustomerRef: cardPayment.SavedCard.CustomerRef, CardRef: cardPayment.SavedCard.CardRef}
		deletions[index] = cardDeletion{ID: database.NewID(), Card: card, NextAttemptAt: tx.NowFunc()}
	}
	return tx.Create(&deletions).Error
}

// DeleteSavedCards has the partner delete the queued cards. A failed call is retried with backoff.
func (s *Service) DeleteSavedCards(ctx context.Context) error {
	return database.ProcessDueRows(ctx, s.DB, "next_attempt_at", func(deletion cardDeletion) error {
		if err := s.Gateway.DeleteSavedCard(ctx, deletion.Card); err != nil {
			return err
		}
		return s.DB.WithContext(ctx).Delete(&deletion).Error
	})
}
