package fakepartner

import (
	"net/http"
	"time"
)

func (s *Server) createPaymentLink(_ *http.Request, body object) apiResponse {
	root := newRootField("payment_link", body)
	root.getChild("type").requireOneOf("order")
	root.getChild("name").requireText(maxNameLength)
	if sessionCount := root.getChild("max_sessions"); sessionCount.requirePositiveInteger() != 1 {
		sessionCount.addError("The fake supports one attempt per link.")
	}

	item := root.getChild("cart_settings.items").requireSingleElement()
	amountCents := item.getChild("amount").requirePositiveInteger() *
		item.getChild("default_quantity").requirePositiveInteger()

	settings := root.getChild("payment_settings")
	settings.getChild("accepted_payment_methods").requireSingleElement().requireOneOf(methodCreditCard)
	settings.getChild("credit_card_settings.operation_type").requireOneOf("auth_and_capture")
	installments := settings.getChild("credit_card_settings.installments").requireSingleElement()
	if total := installments.getChild("total"); total.requirePositiveInteger() != amountCents {
		total.addError("The fake supports no interest.")
	}

	link := paymentLink{
		ID:           newID("pl"),
		OrderCode:    root.getChild("order_code").requireText(maxCodeLength),
		Name:         item.getChild("name").requireText(maxTextLength),
		CustomerID:   readCustomerID(root.getChild("customer_settings")),
		RecipientID:  readSplit(root.getChild("split_settings.rules"), amountCents),
		AmountCents:  amountCents,
		Installments: installments.getChild("number").requirePositiveInteger(),
		ExpiresAt:    s.now().Add(time.Duration(root.getChild("expires_in").requirePositiveInteger()) * time.Minute),
	}
	if root.hasErrors() {
		return newValidationResponse(root)
	}
	if response, isRefused := s.checkNewCharge(link.RecipientID); isRefused {
		return response
	}
	s.store.save(change{Link: &link})
	return newOKResponse(object{"id": link.ID, "url": s.baseURL + "/checkout/" + link.ID, "status": "active"})
}

// submitLink uses the link's single attempt and returns its pending order, which the caller saves.
func (s *Server) submitLink(link paymentLink, cardNumber string) order {
	created := s.newOrder(link.OrderCode, link.AmountCents)
	created.Method = methodCreditCard
	created.CustomerID = link.CustomerID
	created.RecipientID = link.RecipientID
	created.Installments = link.Installments
	created.CardID = s.addCard(link.CustomerID, cardNumber)
	link.OrderID = created.ID
	s.store.save(change{Link: &link})
	return created
}
