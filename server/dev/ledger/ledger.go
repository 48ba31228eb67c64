// Package ledger compares the server's records of single bookings with the fake partner's.
package ledger

import (
	"errors"
	"fmt"

	"gorm.io/gorm"

	"temquadra/server/dev/fakepartner"
	"temquadra/server/internal/booking"
	"temquadra/server/internal/payment"
)

// Report is the result of a reconciliation.
type Report struct {
	ConfirmedCount int
	RefundedCents  int
	// Mismatches describes each booking whose money is not accounted for.
	Mismatches []string
}

// Reconcile requires that every cent that the partner charged paid for a confirmed booking or was
// refunded. It assumes that no booking was cancelled too late for a refund.
func Reconcile(db *gorm.DB, partner *fakepartner.Server) (report Report, err error) {
	var bookings []booking.Booking
	if err := db.Scopes(booking.PreloadDetails).Find(&bookings).Error; err != nil {
		return Report{}, err
	}
	for _, sale := range bookings {
		partnerLedger, err := partner.GetLedger(sale.PaymentID)
		if err != nil && !errors.Is(err, fakepartner.ErrNotFound) {
			return Report{}, err
		}
		ownLedger := getOwnLedger(sale)
		if ownLedger != partnerLedger {
			report.Mismatches = append(report.Mismatches,
				fmt.Sprintf("booking %s is %s with %+v, but the partner has %+v", sale.ID, sale.Status, ownLedger, partnerLedger))
		}
		if isSold(sale) {
			report.ConfirmedCount++
		}
		report.RefundedCents += ownLedger.RefundedCents
	}
	return report, nil
}

func getOwnLedger(sale booking.Booking) (ledger fakepartner.Ledger) {
	for _, refund := range sale.Refunds {
		if refund.Status == payment.RefundCompleted {
			ledger.RefundedCents += refund.AmountCents
		}
	}
	ledger.ChargedCents = ledger.RefundedCents
	if isSold(sale) {
		ledger.ChargedCents += sale.PaidCents
	}
	return ledger
}

func isSold(sale booking.Booking) bool {
	return sale.Status == booking.StatusConfirmed || sale.Status == booking.StatusCompleted
}
