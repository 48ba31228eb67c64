package fakepartner

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
)

// ErrInvalidStatus is returned by FireEvent and FireRecipientEvent for an unknown status.
var ErrInvalidStatus = errors.New("invalid status")

// orderStatuses maps the statuses of FireEvent to the partner's.
var orderStatuses = map[string]string{"paid": statusPaid, "failed": statusFailed, "expired": statusCanceled}

// Ledger is the money that moved for one payment, over all its orders.
type Ledger struct {
	ChargedCents  int `json:"chargedCents"`
	RefundedCents int `json:"refundedCents"`
}

// FireEvent reports "paid", "failed" or "expired" and returns after the webhook was answered. An
// unsubmitted card page is submitted first. "paid" captures any order that has not captured yet.
// The other two change only a pending order, and are otherwise delivered as stale events.
func (s *Server) FireEvent(ctx context.Context, paymentID uuid.UUID, status string) error {
	orderStatus, ok := orderStatuses[status]
	if !ok {
		return fmt.Errorf("%w %q: expected paid, failed or expired", ErrInvalidStatus, status)
	}
	return s.fireOrderEvent(ctx, paymentID, orderStatus, func(latest order) order {
		if orderStatus == statusPaid {
			return s.captureOrder(latest, latest.AmountCents)
		}
		if latest.Status == statusPending {
			latest.Status = orderStatus
		}
		return latest
	})
}

// PayAmount is FireEvent with "paid", but captures amountCents instead of the order's amount.
func (s *Server) PayAmount(ctx context.Context, paymentID uuid.UUID, amountCents int) error {
	if amountCents <= 0 {
		return fmt.Errorf("amountCents must be positive, got %d", amountCents)
	}
	return s.fireOrderEvent(ctx, paymentID, statusPaid, func(latest order) order {
		return s.captureOrder(latest, amountCents)
	})
}

// PayAgain captures the full amount even if the payment is paid already, as a second order.
func (s *Server) PayAgain(ctx context.Context, paymentID uuid.UUID) error {
	return s.fireOrderEvent(ctx, paymentID, statusPaid, func(latest order) order {
		if latest.Status == statusPaid {
			latest.ID, latest.ChargeID = newID("or"), newID("ch")
			latest.Status, latest.Refunds = statusPending, nil
		}
		return s.captureOrder(latest, latest.AmountCents)
	})
}

func (s *Server) captureOrder(order order, amountCents int) order {
	if order.Status != statusPaid {
		order.Status = statusPaid
		order.Capture = movement{Cents: amountCents, At: s.now()}
	}
	return order
}

// fireOrderEvent saves the result of update on the payment's latest order and reports status.
func (s *Server) fireOrderEvent(ctx context.Context, paymentID uuid.UUID, status string, update func(order) order) error {
	return s.deliverChange(ctx, func() (event, error) {
		var latest order
		if orders := s.store.listOrders(paymentID.String()); len(orders) > 0 {
			latest = orders[len(orders)-1]
		} else if link, ok := s.store.findLinkByOrderCode(paymentID.String()); ok {
			latest = s.submitLink(link, approvedCardNumber)
		} else {
			return event{}, fmt.Errorf("payment %s: %w", paymentID, ErrNotFound)
		}
		updated := update(latest)
		s.store.save(change{Order: &updated})
		return s.newOrderEvent(updated, status), nil
	})
}

// FireRecipientEvent reports "verified", "rejected" or "identity_check" and returns after the
// webhook was answered.
func (s *Server) FireRecipientEvent(ctx context.Context, recipientRef, status string) error {
	if _, ok := recipientStates[status]; !ok {
		return fmt.Errorf("%w %q: expected verified, rejected or identity_check", ErrInvalidStatus, status)
	}
	return s.deliverChange(ctx, func() (event, error) {
		recipient, ok := s.store.recipients[recipientRef]
		if !ok {
			return event{}, fmt.Errorf("recipient %s: %w", recipientRef, ErrNotFound)
		}
		return s.newRecipientEvent(s.setRecipientStatus(recipient, status)), nil
	})
}

// deliverChange runs operation in a transaction, then delivers its event synchronously.
func (s *Server) deliverChange(ctx context.Context, operation func() (event, error)) error {
	var sent event
	var faults Faults
	var err error
	s.runTransaction(func() {
		sent, err = operation()
		faults = s.faults
	})
	if err != nil {
		return err
	}
	return s.webhooks.sendSync(ctx, sent, faults)
}

// GetLedger returns ErrNotFound if no order or payment link was created for paymentID.
func (s *Server) GetLedger(paymentID uuid.UUID) (Ledger, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	orders := s.store.listOrders(paymentID.String())
	if _, hasLink := s.store.findLinkByOrderCode(paymentID.String()); !hasLink && len(orders) == 0 {
		return Ledger{}, fmt.Errorf("payment %s: %w", paymentID, ErrNotFound)
	}
	var ledger Ledger
	for _, order := range orders {
		ledger.ChargedCents += order.Capture.Cents
		ledger.RefundedCents += order.getRefundedCents()
	}
	return ledger, nil
}
