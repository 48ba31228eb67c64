package subscription

import (
	"temquadra/server/internal/database"
	"temquadra/server/internal/payment"
)

// LockForPayment implements payment.Subject.
func (s *Service) LockForPayment(tx *database.Tx, cyclePayment payment.Payment) error {
	_, err := Lock(tx, cyclePayment.SubjectID)
	return err
}

// ApplyPaid implements payment.Subject. The first money for the next cycle buys it, whichever attempt
// it belongs to.
func (s *Service) ApplyPaid(tx *database.Tx, paidPayment payment.Payment) (isDelivered bool, err error) {
	subscription, err := Lock(tx, paidPayment.SubjectID)
	if err != nil {
		return false, err
	}
	cyclePayment, err := findCyclePayment(tx.DB, paidPayment.ID)
	if err != nil {
		return false, err
	}
	cycle, err := s.getNextCycle(tx.DB, subscription)
	if err != nil {
		return false, err
	}

	isAmountSufficient := cycle.AmountCents > 0 && cycle.AmountCents <= paidPayment.AmountCents
	if cyclePayment.CycleIndex == subscription.PaidCycleCount && subscription.acceptsPayment() && isAmountSufficient {
		if isDelivered, err = s.Products[subscription.Kind].Deliver(tx, subscription, paidPayment); err != nil {
			return false, err
		}
	}
	if !isDelivered {
		return false, s.refuseLatePayment(tx, subscription, paidPayment)
	}
	return true, s.acceptPayment(tx, subscription, cycle, paidPayment)
}

func (s Subscription) acceptsPayment() bool {
	return s.EndCause == nil || *s.EndCause == CauseExpired || *s.EndCause == CauseUnpaid
}

func (s *Service) acceptPayment(tx *database.Tx, subscription Subscription, cycle Cycle, paidPayment payment.Payment) error {
	if err := tx.Model(&CyclePayment{PaymentID: paidPayment.ID}).Update("is_delivered", true).Error; err != nil {
		return err
	}
	// Another attempt for the same cycle may still be pending.
	if err := payment.Abandon(tx, subscription.PaymentID); err != nil {
		return err
	}
	// A date may have been skipped since the payment was created.
	if err := s.Payments.RequestRefund(tx, paidPayment.ID, subscription.ID, paidPayment.AmountCents-cycle.AmountCents); err != nil {
		return err
	}
	subscription.PaymentID, subscription.PaidPaymentID = paidPayment.ID, &paidPayment.ID
	if err := s.startCycle(tx, subscription, cycle); err != nil {
		return err
	}
	message := newPaidMessage(subscription, cycle)
	if err := s.NotifyPlayer(tx, subscription, message); err != nil {
		return err
	}
	return s.NotifyOwner(tx, subscription, message)
}

func (s *Service) refuseLatePayment(tx *database.Tx, subscription Subscription, paidPayment payment.Payment) error {
	if subscription.Status == StatusHeld {
		if err := s.End(tx, subscription, CauseExpired); err != nil {
			return err
		}
	}
	s.PublishChange(tx, subscription)
	return s.NotifyPlayer(tx, subscription, newLatePaymentMessage(paidPayment.AmountCents))
}

// ApplyUnpaid implements payment.Subject. It ends a hold, and leaves a renewal open.
func (s *Service) ApplyUnpaid(tx *database.Tx, unpaidPayment payment.Payment) error {
	subscription, err := Lock(tx, unpaidPayment.SubjectID)
	if err != nil {
		return err
	}
	if subscription.Status == StatusHeld {
		if unpaidPayment.Status == payment.StatusFailed {
			return s.End(tx, subscription, CausePaymentFailed)
		}
		return s.End(tx, subscription, CauseExpired)
	}
	if subscription.GraceEndsAt == nil || unpaidPayment.SavedCard == nil {
		// Saving makes a grace period that waited for this payment due again.
		return s.save(tx, subscription)
	}

	// The player first hears of this renewal now, so the grace period starts now.
	subscription.GraceEndsAt = new(s.Clock.Now().Add(gracePeriod))
	if err := s.save(tx, subscription); err != nil {
		return err
	}
	return s.NotifyPlayer(tx, subscription, newDeclinedMessage(subscription, unpaidPayment.AmountCents))
}
