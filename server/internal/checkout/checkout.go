// Package checkout has the steps that every purchase shares: idempotency, the hold limits, the
// pending payment and the call to the payment partner.
package checkout

import (
	"bytes"
	"context"
	"crypto/sha256"
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"temquadra/server/internal/account"
	"temquadra/server/internal/apperror"
	"temquadra/server/internal/clock"
	"temquadra/server/internal/database"
	"temquadra/server/internal/payment"
)

const idempotencyKeyLifetime = 7 * 24 * time.Hour

// Request is who pays and how. A purchase's own request embeds it.
type Request struct {
	PlayerID       uuid.UUID
	IdempotencyKey string
	Method         payment.Method
	Installments   int
	// Wallet is left out of the request's hash, because a retry may carry a new token.
	Wallet *payment.WalletToken `json:"-"`
}

// IsSamePayment reports whether the request asks to pay in the way that existing does.
func (r Request) IsSamePayment(existing payment.Payment) bool {
	return r.Method == existing.Method && r.Installments == existing.Installments
}

type idempotencyKey struct {
	PlayerID    uuid.UUID
	Key         string
	RequestHash []byte
	PaymentID   uuid.UUID
	CreatedAt   time.Time
}

// Service runs purchases.
type Service struct {
	DB       *gorm.DB
	Clock    clock.Clock
	Payments *payment.Service
}

// Purchase is one attempt to buy something.
type Purchase struct {
	Request Request
	// Details is the rest of the request. The same key with other details is refused.
	Details any
	Subject payment.Subject
	// Hold reserves what is bought and returns its pending payment, which is new (see CreatePayment)
	// or resumed. It runs under the player's lock, and at most once per idempotency key.
	Hold func(tx *database.Tx) (payment.Payment, error)
}

// Run commits the purchase's hold, then starts its charge, and returns its payment. A wallet's charge
// may have changed the stored status since.
func (s *Service) Run(ctx context.Context, purchase Purchase) (heldPayment payment.Payment, err error) {
	request := purchase.Request
	if (request.Method == payment.MethodWallet) != (request.Wallet != nil) {
		return payment.Payment{}, apperror.NewInvalidField("wallet", "invalid_request", "wallet must be given exactly when method is wallet")
	}

	var player account.User
	err = database.Transact(ctx, s.DB, func(tx *database.Tx) error {
		if player, err = LockPlayer(tx, request.PlayerID); err != nil {
			return err
		}
		heldPayment, err = holdOnce(tx, purchase)
		return err
	})
	if err != nil {
		return payment.Payment{}, err
	}

	if heldPayment.NeedsCharge(s.Clock.Now()) {
		err = s.Payments.StartCharge(ctx, &heldPayment, purchase.Subject, NewPayer(player), request.Wallet)
	}
	return heldPayment, err
}

// LockPlayer locks and returns a user whose profile is complete.
func LockPlayer(tx *database.Tx, playerID uuid.UUID) (account.User, error) {
	player, err := account.FindUser(tx.LockRows(), playerID)
	if err == nil && !player.IsProfileComplete() {
		return account.User{}, apperror.New(apperror.Forbidden, "profile_incomplete", "the profile needs a name, phone and cpf")
	}
	return player, err
}

// NewPayer returns the details of player that the partner needs.
func NewPayer(player account.User) payment.Payer {
	return payment.Payer{ID: player.ID, Name: player.Name, Email: player.Email, CPF: player.CPF, Phone: player.Phone}
}

// holdOnce returns the payment recorded for the request's key, or holds and records a new one.
func holdOnce(tx *database.Tx, purchase Purchase) (payment.Payment, error) {
	encodedRequest, err := json.Marshal([]any{purchase.Request, purchase.Details})
	if err != nil {
		return payment.Payment{}, err
	}
	requestHash := sha256.Sum256(encodedRequest)
	playerID, key := purchase.Request.PlayerID, purchase.Request.IdempotencyKey

	var record idempotencyKey
	lookup := tx.Find(&record, "player_id = ? AND key = ?", playerID, key)
	if lookup.Error != nil {
		return payment.Payment{}, lookup.Error
	}
	if lookup.RowsAffected > 0 {
		if !bytes.Equal(record.RequestHash, requestHash[:]) {
			return payment.Payment{}, apperror.New(apperror.Conflict, "idempotency_key_reused",
				"Idempotency-Key was already used with a different request")
		}
		return payment.Find(tx.DB, record.PaymentID)
	}

	heldPayment, err := purchase.Hold(tx)
	if err != nil {
		return payment.Payment{}, err
	}
	record = idempotencyKey{PlayerID: playerID, Key: key, RequestHash: requestHash[:], PaymentID: heldPayment.ID}
	return heldPayment, tx.Create(&record).Error
}

// DeleteExpiredKeys removes the idempotency keys that are too old to be retried.
func (s *Service) DeleteExpiredKeys(ctx context.Context) error {
	return s.DB.WithContext(ctx).Delete(&idempotencyKey{}, "created_at <= ?", s.Clock.Now().Add(-idempotencyKeyLifetime)).Error
}
