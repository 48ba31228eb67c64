// Package payout links owners to their accounts at the payment partner.
package payout

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"temquadra/server/internal/database"
	"temquadra/server/internal/payment"
)

// Account is where an owner's money goes. The partner keeps the bank and identity details.
type Account struct {
	ID           uuid.UUID
	OwnerID      uuid.UUID
	RecipientRef string
	Status       payment.RecipientStatus
	CreatedAt    time.Time
}

// TableName implements gorm's schema.Tabler.
func (Account) TableName() string { return "payout_accounts" }

// FindAccount returns an owner's payout account.
func FindAccount(db *gorm.DB, ownerID uuid.UUID) (Account, error) {
	var account Account
	err := db.Take(&account, "owner_id = ?", ownerID).Error
	return account, database.TranslateNotFound(err, "payout account")
}
