package payment

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"temquadra/server/internal/database"
)

const refundOverdueAge = 24 * time.Hour

// RefundStatus is the state of a refund.
type RefundStatus string

// The refund statuses. A refund is retried until the partner accepts it.
const (
	RefundPending   RefundStatus = "pending"
	RefundCompleted RefundStatus = "completed"
)

// Refund returns money of one charge to the player.
type Refund struct {
	ID        uuid.UUID
	PaymentID uuid.UUID
	VenueID   uuid.UUID
	// SubjectID is what was refunded: the payment's subject, or a part of it such as one date of a plan.
	SubjectID   uuid.UUID
	ChargeRef   string
	AmountCents int
	// IsSurplus marks money that bought nothing: a second charge, or one of the wrong amount.
	IsSurplus     bool
	Status        RefundStatus
	NextAttemptAt *time.Time
	CompletedAt   *time.Time
	CreatedAt     time.Time
}

// RequestRefund records a refund of a paid payment, for SendRefunds to deliver. Zero records nothing.
func (s *Service) RequestRefund(tx *database.Tx, paymentID, subjectID uuid.UUID, amountCents int) error {
	if amountCents == 0 {
		return nil
	}
	payment, err := Find(tx.LockRows(), paymentID)
	if err != nil {
		return err
	}
	refundedCents, err := sumRefundCents(tx.Where("payment_id = ? AND NOT is_surplus", paymentID))
	if err != nil {
		return err
	}
	if payment.ChargeRef == "" || refundedCents+amountCents > payment.AmountCents {
		return fmt.Errorf("refund of %d cents exceeds what payment %s captured, of which %d cents are refunded",
			amountCents, paymentID, refundedCents)
	}
	return s.createRefund(tx, Refund{
		PaymentID: paymentID, VenueID: payment.VenueID, SubjectID: subjectID, ChargeRef: payment.ChargeRef, AmountCents: amountCents,
	})
}

// refundSurplus brings the surplus refunds of a charge up to surplusCents.
func (s *Service) refundSurplus(tx *database.Tx, payment Payment, chargeRef string, surplusCents int) error {
	refundedCents, err := sumRefundCents(tx.Where("payment_id = ? AND charge_ref = ? AND is_surplus", payment.ID, chargeRef))
	if err != nil || refundedCents >= surplusCents {
		return err
	}
	return s.createRefund(tx, Refund{
		PaymentID: payment.ID, VenueID: payment.VenueID, SubjectID: payment.SubjectID, ChargeRef: chargeRef,
		AmountCents: surplusCents - refundedCents, IsSurplus: true,
	})
}

func (s *Service) createRefund(tx *database.Tx, refund Refund) error {
	refund.ID = database.NewID()
	refund.Status = RefundPending
	refund.NextAttemptAt = new(s.Clock.Now())
	return tx.Create(&refund).Error
}

func sumRefundCents(filteredQuery *gorm.DB) (totalCents int, err error) {
	err = filteredQuery.Model(&Refund{}).Select("coalesce(sum(amount_cents), 0)").Scan(&totalCents).Error
	return totalCents, err
}

// SendRefunds delivers the refunds that are due, and calls onCompleted in the transaction that
// completes each one.
func (s *Service) SendRefunds(ctx context.Context, onCompleted func(*database.Tx, Payment, Refund) error) error {
	return database.ProcessDueRows(ctx, s.DB, "next_attempt_at", func(refund Refund) error {
		if s.Clock.Now().Sub(refund.CreatedAt) >= refundOverdueAge {
			s.Logger.ErrorContext(ctx, "refund is pending for over a day", "refundId", refund.ID, "paymentId", refund.PaymentID)
		}
		isAccepted, err := s.sendRefund(ctx, refund)
		if err != nil {
			return fmt.Errorf("send refund %s: %w", refund.ID, err)
		}
		if !isAccepted {
			return nil
		}
		return database.Transact(ctx, s.DB, func(tx *database.Tx) error { return s.completeRefund(tx, refund, onCompleted) })
	})
}

// sendRefund reads the charge first, because the partner's idempotency keys expire and an earlier
// attempt may have succeeded unseen. That comparison needs a charge's refunds to go one at a time.
func (s *Service) sendRefund(ctx context.Context, refund Refund) (isAccepted bool, err error) {
	// IDs follow each instance's clock, so a refund with a greater ID may have completed first.
	var earlierRefunds []Refund
	err = s.DB.WithContext(ctx).
		Find(&earlierRefunds, "payment_id = ? AND charge_ref = ? AND (id < ? OR (id > ? AND status = ?))",
			refund.PaymentID, refund.ChargeRef, refund.ID, refund.ID, RefundCompleted).Error
	if err != nil {
		return false, err
	}
	expectedRefundedCents := refund.AmountCents
	for _, earlierRefund := range earlierRefunds {
		if earlierRefund.Status == RefundPending {
			return false, nil
		}
		expectedRefundedCents += earlierRefund.AmountCents
	}

	charge, err := s.Gateway.GetCharge(ctx, refund.ChargeRef)
	if err != nil {
		return false, err
	}
	if charge.RefundedCents >= expectedRefundedCents {
		return true, nil
	}
	err = s.Gateway.RefundCharge(ctx, RefundRequest{RefundID: refund.ID, ChargeRef: refund.ChargeRef, AmountCents: refund.AmountCents})
	return err == nil, err
}

func (s *Service) completeRefund(tx *database.Tx, refund Refund, onCompleted func(*database.Tx, Payment, Refund) error) error {
	payment, err := Find(tx.LockRows(), refund.PaymentID)
	if err != nil {
		return err
	}
	update := tx.Model(&refund).Where("status = ?", RefundPending).
		Updates(map[string]any{"status": RefundCompleted, "completed_at": s.Clock.Now(), "next_attempt_at": nil})
	if update.Error != nil || update.RowsAffected == 0 {
		return update.Error
	}

	refundedCents, err := sumRefundCents(tx.Where("payment_id = ? AND NOT is_surplus AND status = ?", payment.ID, RefundCompleted))
	if err != nil {
		return err
	}
	if refundedCents == payment.AmountCents {
		if err := tx.Model(&payment).Update("status", StatusRefunded).Error; err != nil {
			return err
		}
	}
	return onCompleted(tx, payment, refund)
}
