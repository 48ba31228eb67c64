package fakepartner

import (
	"net/http"
	"slices"
)

func (s *Server) getCharge(request *http.Request, _ object) apiResponse {
	order, ok := s.store.findOrderByChargeID(request.PathValue("id"))
	if !ok {
		return newErrorResponse(http.StatusNotFound, "Charge not found.")
	}
	return newOKResponse(s.renderChargeWithOrder(order))
}

func (s *Server) refundCharge(request *http.Request, body object) apiResponse {
	order, ok := s.store.findOrderByChargeID(request.PathValue("id"))
	if !ok {
		return newErrorResponse(http.StatusNotFound, "Charge not found.")
	}
	refundableCents := order.Capture.Cents - order.getRefundedCents()
	amountCents := refundableCents
	root := newRootField("request", body)
	if amount := root.getChild("amount"); amount.isPresent() {
		amountCents = amount.requirePositiveInteger()
	}
	if root.hasErrors() {
		return newValidationResponse(root)
	}
	if s.faults.RefuseRefunds || refundableCents == 0 || amountCents > refundableCents {
		return newErrorResponse(http.StatusPreconditionFailed, "This charge can not be canceled.")
	}

	order.Refunds = append(slices.Clone(order.Refunds), movement{Cents: amountCents, At: s.now()})
	s.store.save(change{Order: &order})
	s.webhooks.sendAsync(s.newRefundEvent(order), s.faults)
	return newOKResponse(s.renderChargeWithOrder(order))
}

func (s *Server) addCard(customerID, number string) (cardID string) {
	created := card{ID: newID("card"), CustomerID: customerID, LastFourDigits: number[len(number)-4:]}
	s.store.save(change{Card: &created})
	return created.ID
}

func (s *Server) findCard(customerID, cardID string) (card, bool) {
	card, ok := s.store.cards[cardID]
	return card, ok && card.CustomerID == customerID && !card.IsDeleted
}

func (s *Server) deleteCard(request *http.Request, _ object) apiResponse {
	card, ok := s.findCard(request.PathValue("customerID"), request.PathValue("id"))
	if !ok {
		return newErrorResponse(http.StatusNotFound, "Card not found.")
	}
	card.IsDeleted = true
	s.store.save(change{Card: &card})
	return newOKResponse(object{"id": card.ID, "status": "deleted"})
}
