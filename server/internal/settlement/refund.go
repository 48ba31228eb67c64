package settlement

import (
	"context"
	"fmt"

	"temquadra/server/internal/booking"
	"temquadra/server/internal/brazil"
	"temquadra/server/internal/database"
	"temquadra/server/internal/notification"
	"temquadra/server/internal/payment"
	"temquadra/server/internal/subscription"
)

// linkPrefixes, followed by a payment's SubjectID, is the deep link to what the payment bought.
var linkPrefixes = map[payment.SubjectKind]string{
	booking.SubjectKind:         "bookings/",
	subscription.KindPlan:       "plans/",
	subscription.KindEnrollment: "enrollments/",
}

// SendRefunds delivers the refunds that are due, and tells each player when theirs completes.
func (s *Service) SendRefunds(ctx context.Context) error {
	return s.Payments.SendRefunds(ctx, func(tx *database.Tx, refundedPayment payment.Payment, refund payment.Refund) error {
		s.Live.PublishToUser(tx, refundedPayment.PlayerID, "bookings")
		return s.Notifications.Notify(tx, refundedPayment.PlayerID, newRefundCompletedMessage(refundedPayment, refund))
	})
}

func newRefundCompletedMessage(refundedPayment payment.Payment, refund payment.Refund) notification.Message {
	amount := brazil.FormatAmount(refund.AmountCents)
	return notification.Message{
		Category: notification.CategoryPlayer,
		Link:     linkPrefixes[refundedPayment.SubjectKind] + refundedPayment.SubjectID.String(),
		Portuguese: notification.Text{
			Title: "Reembolso concluído",
			Body:  fmt.Sprintf("%s. Devolvemos %s pelo mesmo meio de pagamento.", refundedPayment.Description, amount),
		},
		English: notification.Text{
			Title: "Refund completed",
			Body:  fmt.Sprintf("%s. We returned %s to the same payment method.", refundedPayment.Description, amount),
		},
	}
}
