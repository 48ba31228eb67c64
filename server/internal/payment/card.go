package payment

import (
	"time"

	"github.com/google/uuid"

	"temquadra/server/internal/database"
)

// CardDeletion is a saved card of a deleted account, until the partner has deleted it too.
type CardDeletion struct {
	ID            uuid.UUID
	Card          SavedCard `gorm:"serializer:json"`
	NextAttemptAt time.Time
	CreatedAt     time.Time
}

// QueueCardDeletion stores only the partner's references to card.
func QueueCardDeletion(tx *database.Tx, card SavedCard) error {
	references := SavedCard{CustomerRef: card.CustomerRef, CardRef: card.CardRef}
	return tx.Create(&CardDeletion{ID: database.NewID(), Card: references, NextAttemptAt: tx.NowFunc()}).Error
}

// discardCardOfDeletedPlayer moves the card of charge to the deletion queue if the player of payment
// is a deleted account. A later event about the charge that paid, such as its refund, queues nothing.
func discardCardOfDeletedPlayer(tx *database.Tx, payment Payment, charge *Charge) error {
	if charge.Card == nil || charge.Ref == payment.ChargeRef {
		return nil
	}
	var isDeleted bool
	err := tx.Raw("SELECT deleted_at IS NOT NULL FROM users WHERE id = ?", payment.PlayerID).Scan(&isDeleted).Error
	if err != nil || !isDeleted {
		return err
	}
	card := *charge.Card
	charge.Card = nil
	return QueueCardDeletion(tx, card)
}
