// Package payment records payments and refunds and keeps them in step with the payment partner.
package payment

import (
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"temquadra/server/internal/clock"
	"temquadra/server/internal/database"
)

const (
	pixHoldDuration  = 15 * time.Minute
	cardHoldDuration = 10 * time.Minute
	firstPollDelay   = 30 * time.Second
)

// Status is the state of a payment. Money that arrives late moves a failed or expired one to paid.
type Status string

// The payment statuses.
const (
	StatusPending  Status = "pending"
	StatusPaid     Status = "paid"
	StatusFailed   Status = "failed"
	StatusExpired  Status = "expired"
	StatusRefunded Status = "refunded"
)

// SubjectKind names the type of thing that a payment buys.
type SubjectKind string

// Payment is one amount that a player is asked to pay to a venue.
type Payment struct {
	ID           uuid.UUID
	PlayerID     uuid.UUID
	VenueID      uuid.UUID
	SubjectKind  SubjectKind
	SubjectID    uuid.UUID
	Description  string
	RecipientRef string
	AmountCents  int
	Method       Method
	Installments int
	// IsHold marks a payment that keeps something off sale while pending, and so counts towards the hold limits.
	IsHold bool
	// IsVoid marks an unpaid payment whose player or venue owner deleted their account. Late money is refunded.
	IsVoid bool
	Status Status
	// ProviderRef is empty until the partner has accepted the request to charge.
	ProviderRef string
	// ChargeRef is the charge that paid the payment.
	ChargeRef   string
	PixCode     string
	CardPageURL string
	// SavedCard is the card to charge without a hosted page or, once paid, the card that paid.
	SavedCard  *SavedCard `gorm:"serializer:json"`
	ExpiresAt  time.Time
	PaidAt     *time.Time
	NextPollAt *time.Time
	CreatedAt  time.Time
}

// GetStatusAt returns the status at now, whether or not the expiry job has run.
func (p Payment) GetStatusAt(now time.Time) Status {
	if p.Status == StatusPending && !now.Before(p.ExpiresAt) {
		return StatusExpired
	}
	return p.Status
}

// Subject is the owner of the things of one SubjectKind. Its methods run inside the transaction that
// changes the payment.
type Subject interface {
	// LockForPayment takes the locks that precede the payment's own, such as the court's.
	LockForPayment(tx *database.Tx, payment Payment) error
	// ApplyPaid delivers what was bought. If it no longer can, it reports false and the payment is refunded.
	ApplyPaid(tx *database.Tx, payment Payment) (isDelivered bool, err error)
	// ApplyUnpaid gives up what a payment held, now that its status is failed or expired.
	ApplyUnpaid(tx *database.Tx, payment Payment) error
}

// Service records payments and refunds.
type Service struct {
	DB      *gorm.DB
	Clock   clock.Clock
	Gateway Gateway
	Logger  *slog.Logger
}

// Create stores payment as pending, and sets its ID and expiry. StartCharge must follow the commit.
func (s *Service) Create(tx *database.Tx, payment *Payment) error {
	now := s.Clock.Now()
	payment.ID = database.NewID()
	payment.Status = StatusPending
	payment.CreatedAt = now
	payment.NextPollAt = new(now.Add(firstPollDelay))
	payment.ExpiresAt = now.Add(cardHoldDuration)
	if payment.Method == MethodPix {
		payment.ExpiresAt = now.Add(pixHoldDuration)
	}
	return tx.Create(payment).Error
}

// Find returns a payment by ID.
func Find(db *gorm.DB, paymentID uuid.UUID) (Payment, error) {
	var payment Payment
	err := db.Take(&payment, "id = ?", paymentID).Error
	return payment, database.TranslateNotFound(err, "payment")
}

// Abandon stops waiting for a pending payment whose subject was given up. Money that still arrives
// goes to Subject.ApplyPaid.
func Abandon(tx *database.Tx, paymentID uuid.UUID) error {
	return tx.Model(&Payment{ID: paymentID}).Where("status = ?", StatusPending).Update("status", StatusExpired).Error
}

// ListOverdue returns the pending payments whose time has run out.
func ListOverdue(db *gorm.DB, now time.Time) ([]Payment, error) {
	var payments []Payment
	// The literal status lets a prepared statement use the partial index.
	err := db.Where("status = 'pending' AND expires_at <= ?", now).Order("expires_at").Find(&payments).Error
	return payments, err
}
