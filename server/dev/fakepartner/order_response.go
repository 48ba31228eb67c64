package fakepartner

import "time"

// PixCode is the copy-and-paste code of every PIX order. It is well formed, and unpayable because
// its location is on example.com.
const PixCode = "00020101021226480014br.gov.bcb.pix2526pix.example.com/qr/v2/test" +
	"5204000053039865406150.005802BR5905TESTE6009SAO PAULO62070503***630484CC"

func formatTime(instant time.Time) string {
	return instant.UTC().Format(time.RFC3339)
}

func (o order) isFullyRefunded() bool {
	return o.Status == statusPaid && o.getRefundedCents() == o.Capture.Cents
}

func (o order) getOrderStatus() string {
	if o.isFullyRefunded() {
		return statusCanceled
	}
	return o.Status
}

func (o order) getChargeStatus() string {
	status := o.getOrderStatus()
	switch {
	case status == statusPaid && o.Capture.Cents < o.AmountCents:
		return "underpaid"
	case status == statusPaid && o.Capture.Cents > o.AmountCents:
		return "overpaid"
	}
	return status
}

func (o order) getTransactionStatus() string {
	switch {
	case o.isFullyRefunded():
		return "refunded"
	case len(o.Refunds) > 0:
		return "partial_refunded"
	case o.Status == statusPending:
		return "waiting_payment"
	case o.Method == methodPix && o.Status == statusPaid:
		return statusPaid
	case o.Method == methodPix:
		return statusFailed
	case o.Status == statusPaid:
		return "captured"
	case o.Status == statusCanceled:
		return "voided"
	}
	return "not_authorized"
}

func (s *Server) renderOrder(order order) object {
	return object{
		"id":         order.ID,
		"code":       order.Code,
		"amount":     order.AmountCents,
		"currency":   "BRL",
		"status":     order.getOrderStatus(),
		"created_at": formatTime(order.CreatedAt),
		"customer":   object{"id": order.CustomerID},
		"charges":    []object{s.renderCharge(order)},
	}
}

func (s *Server) renderCharge(order order) object {
	charge := object{
		"id":               order.ChargeID,
		"code":             order.Code,
		"amount":           order.AmountCents,
		"status":           order.getChargeStatus(),
		"payment_method":   order.Method,
		"created_at":       formatTime(order.CreatedAt),
		"customer":         object{"id": order.CustomerID},
		"metadata":         order.Metadata,
		"last_transaction": s.renderTransaction(order),
	}
	if order.Status == statusPaid {
		charge["paid_amount"] = order.Capture.Cents
		charge["paid_at"] = formatTime(order.Capture.At)
	}
	if len(order.Refunds) > 0 {
		charge["canceled_amount"] = order.getRefundedCents()
	}
	return charge
}

func (s *Server) renderChargeWithOrder(order order) object {
	charge := s.renderCharge(order)
	charge["order"] = object{"id": order.ID, "code": order.Code, "status": order.getOrderStatus()}
	return charge
}

func (s *Server) renderTransaction(order order) object {
	transaction := object{
		"transaction_type": order.Method,
		"amount":           order.AmountCents,
		"status":           order.getTransactionStatus(),
		"success":          order.Status == statusPending || order.Status == statusPaid,
	}
	if order.Method == methodPix {
		transaction["qr_code"] = PixCode
		transaction["expires_at"] = formatTime(order.ExpiresAt)
		return transaction
	}
	transaction["installments"] = order.Installments
	transaction["card"] = object{
		"id":               order.CardID,
		"brand":            "Visa",
		"last_four_digits": s.store.cards[order.CardID].LastFourDigits,
	}
	return transaction
}
