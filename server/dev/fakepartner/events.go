package fakepartner

import "fmt"

var orderEventTypes = map[string]string{
	statusPaid:     "order.paid",
	statusFailed:   "order.payment_failed",
	statusCanceled: "order.canceled",
}

// event is a webhook body. Its ID derives from the change that it reports, so that a repeat has the
// same ID, as a redelivery by the partner does.
type event struct {
	ID        string `json:"id"`
	Type      string `json:"type"`
	CreatedAt string `json:"created_at"`
	Account   object `json:"account"`
	Data      object `json:"data"`
}

func (s *Server) newEvent(changeID, eventType string, data object) event {
	return event{
		ID:        "hook_" + changeID,
		Type:      eventType,
		CreatedAt: s.now().UTC().Format("2006-01-02T15:04:05"),
		Account:   object{"id": "acc_fakepartner", "name": "Temquadra"},
		Data:      data,
	}
}

// newOrderEvent reports status even if the order has moved on, as a stale webhook does.
func (s *Server) newOrderEvent(order order, status string) event {
	data := s.renderOrder(order)
	data["status"] = status
	return s.newEvent(order.ID+"_"+status, orderEventTypes[status], data)
}

func (s *Server) newRefundEvent(order order) event {
	eventType := "charge.partial_canceled"
	if order.isFullyRefunded() {
		eventType = "charge.refunded"
	}
	return s.newEvent(fmt.Sprintf("%s_%d", order.ChargeID, len(order.Refunds)), eventType, s.renderChargeWithOrder(order))
}

func (s *Server) newRecipientEvent(recipient recipient) event {
	changeID := fmt.Sprintf("%s_%d", recipient.ID, recipient.Revision)
	return s.newEvent(changeID, "recipient.updated", renderRecipient(recipient))
}
