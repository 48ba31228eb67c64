package subscription

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/checkout"
	"temquadra/server/internal/database"
	"temquadra/server/internal/payment"
)

// RenewalQuote is the cycle that an open renewal buys.
type RenewalQuote struct {
	Subscription Subscription
	Cycle        Cycle
}

// RenewalRequest asks to pay an open renewal.
type RenewalRequest struct {
	checkout.Request
	SubscriptionID     uuid.UUID
	ExpectedTotalCents int
}

// Renewal is one attempt to pay a renewal. Its ID is that of its payment.
type Renewal struct {
	CyclePayment
	Subscription Subscription
}

// GetRenewalQuote prices the open renewal of a subscription of playerID.
func (s *Service) GetRenewalQuote(ctx context.Context, playerID, subscriptionID uuid.UUID) (RenewalQuote, error) {
	db := s.DB.WithContext(ctx)
	subscription, err := Find(db.Where("subscriptions.player_id = ?", playerID), subscriptionID)
	if err != nil {
		return RenewalQuote{}, err
	}
	cycle, err := s.getDueCycle(db, subscription)
	return RenewalQuote{Subscription: subscription, Cycle: cycle}, err
}

func (s *Service) getDueCycle(db *gorm.DB, subscription Subscription) (Cycle, error) {
	cycle, err := s.getNextCycle(db, subscription)
	if err == nil && (!subscription.IsRenewalDueAt(s.Clock.Now()) || cycle.AmountCents == 0) {
		return Cycle{}, apperror.New(apperror.Conflict, "renewal_not_due", "subscription %s has no open renewal", subscription.ID)
	}
	return cycle, err
}

// PayRenewal starts the payment of an open renewal. An identical request resumes the pending payment,
// and another replaces it.
func (s *Service) PayRenewal(ctx context.Context, request RenewalRequest) (Renewal, error) {
	_, err := s.Checkout.Run(ctx, checkout.Purchase{
		Request: request.Request,
		Details: request,
		Subject: s,
		Hold:    func(tx *database.Tx) (payment.Payment, error) { return s.createRenewalPayment(tx, request) },
	})
	if err != nil {
		return Renewal{}, err
	}
	subscription, err := Find(s.DB.WithContext(ctx), request.SubscriptionID)
	if err != nil {
		return Renewal{}, err
	}
	return s.GetRenewal(ctx, request.PlayerID, subscription.PaymentID)
}

func (s *Service) createRenewalPayment(tx *database.Tx, request RenewalRequest) (payment.Payment, error) {
	subscription, err := lockOwn(tx, request.PlayerID, request.SubscriptionID)
	if err != nil {
		return payment.Payment{}, err
	}
	cycle, err := s.getDueCycle(tx.DB, subscription)
	if err != nil {
		return payment.Payment{}, err
	}
	if err := checkout.CheckExpectedTotal(cycle.AmountCents, request.ExpectedTotalCents); err != nil {
		return payment.Payment{}, err
	}

	if subscription.IsChargingSavedCard() {
		return payment.Payment{}, apperror.New(apperror.Conflict, "renewal_in_progress",
			"the saved card of subscription %s is being charged", subscription.ID)
	}
	latestPayment := subscription.Payment
	isLive := latestPayment.GetStatusAt(s.Clock.Now()) == payment.StatusPending
	if isLive && request.IsSamePayment(latestPayment) && latestPayment.AmountCents == cycle.AmountCents {
		return latestPayment, nil
	}
	if err := payment.Abandon(tx, latestPayment.ID); err != nil {
		return payment.Payment{}, err
	}
	subscription, err = s.createCyclePayment(tx, subscription, cycle, request.Request, nil)
	return subscription.Payment, err
}

// GetRenewal returns a renewal of playerID.
func (s *Service) GetRenewal(ctx context.Context, playerID, paymentID uuid.UUID) (Renewal, error) {
	db := s.DB.WithContext(ctx)
	cyclePayment, err := findCyclePayment(db.Where("player_id = ? AND cycle_index > 0", playerID), paymentID)
	if err != nil {
		return Renewal{}, err
	}
	subscription, err := Find(db, cyclePayment.SubscriptionID)
	return Renewal{CyclePayment: cyclePayment, Subscription: subscription}, err
}

// ReleaseRenewal gives up a pending payment of playerID. The renewal stays open.
func (s *Service) ReleaseRenewal(ctx context.Context, playerID, paymentID uuid.UUID) (Renewal, error) {
	renewal, err := s.GetRenewal(ctx, playerID, paymentID)
	if err != nil || renewal.Payment.SavedCard != nil {
		return renewal, err
	}
	err = database.Transact(ctx, s.DB, func(tx *database.Tx) error {
		subscription, err := Lock(tx, renewal.SubscriptionID)
		if err != nil {
			return err
		}
		if err := payment.Abandon(tx, paymentID); err != nil {
			return err
		}
		// Saving makes a grace period that waited for this payment due again.
		return s.save(tx, subscription)
	})
	if err != nil {
		return Renewal{}, err
	}
	return s.GetRenewal(ctx, playerID, paymentID)
}
