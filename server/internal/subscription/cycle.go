package subscription

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"temquadra/server/internal/checkout"
	"temquadra/server/internal/database"
	"temquadra/server/internal/payment"
)

// CyclePayment is one attempt to pay for a cycle. At most one per cycle is delivered.
type CyclePayment struct {
	PaymentID      uuid.UUID `gorm:"primaryKey"`
	SubscriptionID uuid.UUID
	CycleIndex     int
	StartsAt       time.Time
	EndsAt         time.Time
	IsDelivered    bool

	Payment payment.Payment
}

func findCyclePayment(db *gorm.DB, paymentID uuid.UUID) (CyclePayment, error) {
	var cyclePayment CyclePayment
	err := db.InnerJoins("Payment").Take(&cyclePayment, "payment_id = ?", paymentID).Error
	return cyclePayment, database.TranslateNotFound(err, "payment")
}

// getNextCycle never charges for a cycle that went by while no server was running.
func (s *Service) getNextCycle(db *gorm.DB, subscription Subscription) (Cycle, error) {
	cycle, err := s.Products[subscription.Kind].GetNextCycle(db, subscription)
	if !cycle.EndsAt.After(s.Clock.Now()) {
		cycle.AmountCents = 0
	}
	return cycle, err
}

// createCyclePayment stores a pending payment of the next cycle, and the subscription with it.
func (s *Service) createCyclePayment(tx *database.Tx, subscription Subscription, cycle Cycle, request checkout.Request, card *payment.SavedCard) (Subscription, error) {
	court, isHold := subscription.Court, subscription.Status == StatusHeld
	pendingPayment, err := s.Checkout.CreatePayment(tx, request, checkout.Order{
		Venue:       court.Venue,
		SubjectKind: subscription.Kind,
		SubjectID:   subscription.ID,
		Description: fmt.Sprintf("%s · %s · %s–%s", court.Venue.Name, court.Name,
			subscription.formatDate(cycle.StartsAt), subscription.formatDate(cycle.EndsAt)),
		TotalCents:  cycle.AmountCents,
		DueNowCents: cycle.AmountCents,
		IsHold:      isHold,
		SavedCard:   card,
	})
	if err != nil {
		return Subscription{}, err
	}
	subscription.PaymentID, subscription.Payment = pendingPayment.ID, pendingPayment
	if isHold {
		subscription.HoldExpiresAt = pendingPayment.ExpiresAt
	}
	if err := s.save(tx, subscription); err != nil {
		return Subscription{}, err
	}
	return subscription, tx.Omit(clause.Associations).Create(&CyclePayment{
		PaymentID: pendingPayment.ID, SubscriptionID: subscription.ID, CycleIndex: subscription.PaidCycleCount,
		StartsAt: cycle.StartsAt, EndsAt: cycle.EndsAt,
	}).Error
}

// startCycle makes cycle, the next one, the subscription's paid cycle.
func (s *Service) startCycle(tx *database.Tx, subscription Subscription, cycle Cycle) error {
	subscription.Status, subscription.EndCause, subscription.GraceEndsAt = StatusActive, nil, nil
	subscription.PaidCycleCount++
	subscription.PaidUntil, subscription.RenewsAt = cycle.EndsAt, cycle.RenewsAt
	if subscription.LaterPriceCents != nil {
		subscription.PriceCents, subscription.LaterPriceCents = *subscription.LaterPriceCents, nil
	}
	return s.save(tx, subscription)
}
