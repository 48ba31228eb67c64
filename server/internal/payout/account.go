// Package payout links owners to their accounts at the payment partner.
package payout

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"temquadra/server/internal/database"
	"temquadra/server/internal/payment"
)

const firstPollDelay = time.Minute

// Account is where an owner's money goes. The partner keeps the bank and identity details.
type Account struct {
	ID           uuid.UUID
	OwnerID      uuid.UUID
	RecipientRef string
	// RequestID identifies the request that created the recipient, so that its retry is recognised.
	RequestID uuid.UUID
	Status    payment.RecipientStatus
	// NextPollAt is nil once the partner's review has ended.
	NextPollAt *time.Time
	CreatedAt  time.Time
}

// TableName implements gorm's schema.Tabler.
func (Account) TableName() string { return "payout_accounts" }

// SetStatus changes the status, and has the account polled for as long as its review lasts.
func (a *Account) SetStatus(status payment.RecipientStatus, now time.Time) {
	a.Status = status
	a.NextPollAt = nil
	if status == payment.RecipientPending || status == payment.RecipientIdentityCheck {
		a.NextPollAt = new(now.Add(firstPollDelay))
	}
}

// FindAccount returns an owner's payout account.
func FindAccount(db *gorm.DB, ownerID uuid.UUID) (Account, error) {
	var account Account
	err := db.Take(&account, "owner_id = ?", ownerID).Error
	return account, database.TranslateNotFound(err, "payout account")
}

// FindAccountByRecipient returns the payout account of one of the partner's recipients.
func FindAccountByRecipient(db *gorm.DB, recipientRef string) (Account, error) {
	var account Account
	err := db.Take(&account, "recipient_ref = ?", recipientRef).Error
	return account, database.TranslateNotFound(err, "payout account")
}
