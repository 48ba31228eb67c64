package subscription

import (
	"context"
	"time"

	"temquadra/server/internal/account"
	"temquadra/server/internal/apperror"
	"temquadra/server/internal/checkout"
	"temquadra/server/internal/database"
	"temquadra/server/internal/payment"
	"temquadra/server/internal/payout"
)

const gracePeriod = 3 * 24 * time.Hour

// ProcessDueSubscriptions opens the renewals that are due, and ends the subscriptions whose grace
// period or last paid cycle is over. Each step rereads its row under the court's lock, so concurrent
// instances charge once.
func (s *Service) ProcessDueSubscriptions(ctx context.Context) error {
	return database.ProcessDueRows(ctx, s.DB, "next_action_at", func(dueSubscription Subscription) error {
		var cardPayment *payment.Payment
		err := database.Transact(ctx, s.DB, func(tx *database.Tx) error {
			subscription, err := Lock(tx, dueSubscription.ID)
			if err != nil {
				return err
			}
			cardPayment, err = s.advance(tx, subscription)
			return err
		})
		if err != nil || cardPayment == nil {
			return err
		}
		return s.chargeSavedCard(ctx, *cardPayment)
	})
}

// advance takes the step that is due, and returns the payment to charge to the saved card, if any.
func (s *Service) advance(tx *database.Tx, subscription Subscription) (cardPayment *payment.Payment, err error) {
	actionTime := subscription.getNextActionTime()
	switch {
	case actionTime == nil || actionTime.After(s.Clock.Now()):
		return nil, s.save(tx, subscription)
	case subscription.Status == StatusCancelling:
		return nil, s.End(tx, subscription, CausePlayer)
	case subscription.Payment.Status == payment.StatusPending:
		// The grace period waits for the outcome of a payment that started within it.
		return nil, nil
	}

	return s.advanceRenewal(tx, subscription)
}

// advanceRenewal opens a renewal or closes its grace period. The partner refuses every charge to a
// rejected payout account, so the renewal waits for a new account instead of ending unpaid.
func (s *Service) advanceRenewal(tx *database.Tx, subscription Subscription) (cardPayment *payment.Payment, err error) {
	payoutAccount, err := payout.FindAccount(tx.DB, subscription.Court.Venue.OwnerID)
	if err != nil {
		return nil, err
	}
	isAccountRejected := payoutAccount.Status == payment.RecipientRejected
	cycle, err := s.getNextCycle(tx.DB, subscription)
	switch {
	case err != nil:
		return nil, err
	case subscription.GraceEndsAt != nil && isAccountRejected:
		subscription.GraceEndsAt = nil
		return nil, s.save(tx, subscription)
	case subscription.GraceEndsAt != nil && !s.isCycleFree(cycle):
		return nil, s.endUnpaid(tx, subscription)
	case cycle.AmountCents == 0:
		return nil, s.startCycle(tx, subscription, cycle)
	case isAccountRejected:
		// Without a save, the job's backoff sets the next check.
		return nil, nil
	default:
		return s.openRenewal(tx, subscription, cycle)
	}
}

// isCycleFree tells a cycle whose dates were all skipped from one that went by unpaid.
func (s *Service) isCycleFree(cycle Cycle) bool {
	return cycle.AmountCents == 0 && cycle.EndsAt.After(s.Clock.Now())
}

// openRenewal counts the grace period from now, not from RenewsAt, so that downtime does not shorten it.
func (s *Service) openRenewal(tx *database.Tx, subscription Subscription, cycle Cycle) (cardPayment *payment.Payment, err error) {
	subscription.GraceEndsAt = new(s.Clock.Now().Add(gracePeriod))
	if card := subscription.GetSavedCard(); card != nil {
		request := checkout.Request{PlayerID: subscription.PlayerID, Method: payment.MethodCard, Installments: 1}
		subscription, err = s.createCyclePayment(tx, subscription, cycle, request, card)
		return &subscription.Payment, err
	}
	if err := s.save(tx, subscription); err != nil {
		return nil, err
	}
	return nil, s.NotifyPlayer(tx, subscription, newDueMessage(subscription, cycle.AmountCents))
}

// chargeSavedCard leaves a charge with an unknown outcome to the payment poll, which repeats it.
func (s *Service) chargeSavedCard(ctx context.Context, cardPayment payment.Payment) error {
	player, err := account.FindUser(s.DB.WithContext(ctx), cardPayment.PlayerID)
	if err != nil {
		return err
	}
	err = s.Payments.StartCharge(ctx, &cardPayment, s, checkout.NewPayer(player), nil)
	if apperror.HasCode(err, "payment_refused") {
		return nil
	}
	return err
}

func (s *Service) endUnpaid(tx *database.Tx, subscription Subscription) error {
	if err := s.End(tx, subscription, CauseUnpaid); err != nil {
		return err
	}
	if err := s.NotifyPlayer(tx, subscription, unpaidMessage); err != nil {
		return err
	}
	return s.NotifyOwner(tx, subscription, unpaidMessage)
}
