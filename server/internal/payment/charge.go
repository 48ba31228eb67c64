package payment

import (
	"context"
	"errors"
	"slices"
	"time"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/database"
)

const (
	// An unpaid payment is polled this long after it expires, for money that arrives late.
	unpaidPollWindow = 24 * time.Hour
	// A paid payment is polled once more this long after it expires, for a second charge.
	finalPollDelay = time.Hour
)

// NeedsCharge reports whether the partner has yet to accept the request to charge a live payment.
func (p Payment) NeedsCharge(now time.Time) bool {
	return p.ProviderRef == "" && p.GetStatusAt(now) == StatusPending
}

// StartCharge asks the partner to collect a committed payment, and adds its answer to payment. A refusal
// fails the payment. After any other error it stays pending, and calling again cannot charge twice.
func (s *Service) StartCharge(ctx context.Context, payment *Payment, subject Subject, payer Payer, wallet *WalletToken) error {
	// The result must be stored even if the client disconnects; the gateway has its own timeout.
	ctx = context.WithoutCancel(ctx)
	checkout, err := s.Gateway.CreateCharge(ctx, ChargeRequest{
		PaymentID:    payment.ID,
		Description:  payment.Description,
		AmountCents:  payment.AmountCents,
		Method:       payment.Method,
		Installments: payment.Installments,
		ExpiresIn:    payment.ExpiresAt.Sub(payment.CreatedAt),
		Payer:        payer,
		RecipientRef: payment.RecipientRef,
		Wallet:       wallet,
		SavedCard:    payment.SavedCard,
	})
	if errors.Is(err, ErrRefused) {
		if endErr := s.endPending(ctx, *payment, subject, StatusFailed); endErr != nil {
			return endErr
		}
		return apperror.New(apperror.PaymentRefused, "payment_refused", "the payment partner refused to create the charge").
			WithCause(err)
	}
	if err != nil {
		return apperror.New(apperror.Unavailable, "payment_unavailable",
			"the payment partner did not answer; repeat the request with the same Idempotency-Key").WithCause(err)
	}

	// If a database crash loses this write, the payment needs a charge again, and the retry gets the same answer.
	err = s.DB.WithContext(ctx).Model(payment).Scopes(database.CommitAsynchronously).
		Updates(Payment{ProviderRef: checkout.ProviderRef, PixCode: checkout.PixCode, CardPageURL: checkout.CardPageURL}).Error
	if err != nil {
		return err
	}
	if wallet != nil || payment.SavedCard != nil {
		// These charges are already decided. If the result cannot be read now, the webhook or the poll brings it.
		if err := s.Synchronize(ctx, *payment, subject); err != nil {
			s.Logger.WarnContext(ctx, "reading a new charge failed", "paymentId", payment.ID, "error", err)
		}
	}
	return nil
}

// Expire ends a payment whose time has run out, unless it was settled meanwhile.
func (s *Service) Expire(ctx context.Context, payment Payment, subject Subject) error {
	return s.endPending(ctx, payment, subject, StatusExpired)
}

func (s *Service) endPending(ctx context.Context, payment Payment, subject Subject, status Status) error {
	return s.updateLocked(ctx, payment, subject, func(tx *database.Tx, current Payment) error {
		return markUnpaid(tx, current, subject, status)
	})
}

// Synchronize fetches a payment's charges from the partner and applies them. It is idempotent and
// never moves a state backwards, so events may repeat or arrive in any order.
func (s *Service) Synchronize(ctx context.Context, payment Payment, subject Subject) error {
	charges, err := s.Gateway.ListCharges(ctx, payment.ID)
	if err != nil {
		return err
	}
	return s.updateLocked(ctx, payment, subject, func(tx *database.Tx, current Payment) error {
		for _, charge := range charges {
			if err := s.applyCharge(tx, &current, subject, charge); err != nil {
				return err
			}
		}
		if len(charges) > 0 && !hasChargeStatus(charges, ChargePending) {
			if err := markUnpaid(tx, current, subject, s.selectUnpaidStatus(current, charges)); err != nil {
				return err
			}
		}
		return s.updatePollTime(tx, current)
	})
}

// updateLocked runs update on the current row of payment, under the subject's locks and then its own.
func (s *Service) updateLocked(ctx context.Context, payment Payment, subject Subject, update func(*database.Tx, Payment) error) error {
	return database.Transact(ctx, s.DB, func(tx *database.Tx) error {
		if err := subject.LockForPayment(tx, payment); err != nil {
			return err
		}
		current, err := Find(tx.LockRows(), payment.ID)
		if err != nil {
			return err
		}
		return update(tx, current)
	})
}

// applyCharge accepts the first charge of exactly the right amount, and returns all other money.
func (s *Service) applyCharge(tx *database.Tx, payment *Payment, subject Subject, charge Charge) error {
	if charge.Status != ChargePaid {
		return nil
	}
	if err := discardCardOfDeletedPlayer(tx, *payment, &charge); err != nil {
		return err
	}
	if payment.ChargeRef == "" && charge.PaidCents == payment.AmountCents {
		return s.markPaid(tx, payment, subject, charge)
	}
	surplusCents := charge.PaidCents
	if charge.Ref == payment.ChargeRef {
		surplusCents -= payment.AmountCents
	}
	return s.refundSurplus(tx, *payment, charge.Ref, surplusCents)
}

func (s *Service) markPaid(tx *database.Tx, payment *Payment, subject Subject, charge Charge) error {
	changes := Payment{Status: StatusPaid, ChargeRef: charge.Ref, PaidAt: new(s.Clock.Now()), SavedCard: charge.Card}
	if err := tx.Model(payment).Updates(changes).Error; err != nil {
		return err
	}
	if payment.IsVoid {
		return s.RequestRefund(tx, payment.ID, payment.SubjectID, payment.AmountCents)
	}
	isDelivered, err := subject.ApplyPaid(tx, *payment)
	if err != nil || isDelivered {
		return err
	}
	return s.RequestRefund(tx, payment.ID, payment.SubjectID, payment.AmountCents)
}

// markUnpaid gives a pending payment its final status, and leaves any other unchanged.
func markUnpaid(tx *database.Tx, payment Payment, subject Subject, status Status) error {
	if payment.Status != StatusPending {
		return nil
	}
	if err := tx.Model(&payment).Update("status", status).Error; err != nil {
		return err
	}
	return subject.ApplyUnpaid(tx, payment)
}

// selectUnpaidStatus also checks our clock, because the partner may report an expired PIX code as failed.
func (s *Service) selectUnpaidStatus(payment Payment, charges []Charge) Status {
	if payment.GetStatusAt(s.Clock.Now()) == StatusExpired || hasChargeStatus(charges, ChargeExpired) {
		return StatusExpired
	}
	return StatusFailed
}

func hasChargeStatus(charges []Charge, status ChargeStatus) bool {
	return slices.ContainsFunc(charges, func(charge Charge) bool { return charge.Status == status })
}

// updatePollTime ends or defers polling after a successful fetch. Otherwise the poll job's backoff stands.
func (s *Service) updatePollTime(tx *database.Tx, payment Payment) error {
	isPaid := payment.ChargeRef != ""
	lastPollAt := payment.ExpiresAt.Add(unpaidPollWindow)
	if isPaid {
		lastPollAt = payment.ExpiresAt.Add(finalPollDelay)
	}
	if !s.Clock.Now().Before(lastPollAt) {
		return tx.Model(&payment).Update("next_poll_at", nil).Error
	}
	if isPaid {
		return tx.Model(&payment).Update("next_poll_at", lastPollAt).Error
	}
	return nil
}
