package fakepartner

import (
	"net/http"
	"time"
)

const (
	maxCodeLength       = 52
	maxNameLength       = 64
	maxDescriptorLength = 13
)

func (s *Server) createOrder(_ *http.Request, body object) apiResponse {
	root := newRootField("order", body)
	item := root.getChild("items").requireSingleElement()
	item.getChild("code").requireText(maxCodeLength)
	item.getChild("description").requireText(maxTextLength)
	amountCents := item.getChild("amount").requirePositiveInteger() * item.getChild("quantity").requirePositiveInteger()

	orderPayment := root.getChild("payments").requireSingleElement()
	created := s.newOrder(root.getChild("code").requireText(maxCodeLength), amountCents)
	created.CustomerID = readCustomerID(root)
	created.RecipientID = readSplit(orderPayment.getChild("split"), amountCents)
	created.Method = orderPayment.getChild("payment_method").requireOneOf(methodPix, methodCreditCard)
	created.Metadata, _ = orderPayment.getChild("metadata").value.(object)
	if created.Method == methodPix {
		expiresInSeconds := orderPayment.getChild("pix.expires_in").requirePositiveInteger()
		created.ExpiresAt = s.now().Add(time.Duration(expiresInSeconds) * time.Second)
	} else {
		readCreditCard(orderPayment.getChild("credit_card"), &created)
	}
	if root.hasErrors() {
		return newValidationResponse(root)
	}
	if response, isRefused := s.checkNewCharge(created.RecipientID); isRefused {
		return response
	}

	if created.Method == methodCreditCard {
		return s.chargeCard(created)
	}
	s.store.save(change{Order: &created})
	return newOKResponse(s.renderOrder(created))
}

func (s *Server) newOrder(code string, amountCents int) order {
	return order{
		ID:           newID("or"),
		ChargeID:     newID("ch"),
		Code:         code,
		Status:       statusPending,
		AmountCents:  amountCents,
		Installments: 1,
		CreatedAt:    s.now(),
	}
}

func (s *Server) checkNewCharge(recipientID string) (response apiResponse, isRefused bool) {
	recipient, ok := s.store.recipients[recipientID]
	switch {
	case s.faults.RefuseCharges:
		return newErrorResponse(http.StatusPreconditionFailed, "The charge could not be created."), true
	case !ok:
		return newErrorResponse(http.StatusNotFound, "Recipient not found."), true
	case recipient.Status == recipientRefused:
		return newErrorResponse(http.StatusPreconditionFailed, "The recipient cannot receive payments."), true
	}
	return apiResponse{}, false
}

// chargeCard settles a saved card or, if created has no CardID, a wallet.
func (s *Server) chargeCard(created order) apiResponse {
	isDeclined := s.faults.DeclineSavedCards
	if created.CardID == "" {
		created.CardID = s.addCard(created.CustomerID, approvedCardNumber)
		isDeclined = s.faults.DeclineWallets
	} else if _, ok := s.findCard(created.CustomerID, created.CardID); !ok {
		return newErrorResponse(http.StatusNotFound, "Card not found.")
	}
	return newOKResponse(s.renderOrder(s.settleCardOrder(created, isDeclined)))
}

// settleCardOrder saves the acquirer's decision and sends its webhook asynchronously.
func (s *Server) settleCardOrder(created order, isDeclined bool) order {
	created.Status = statusFailed
	if !isDeclined {
		created.Status = statusPaid
		created.Capture = movement{Cents: created.AmountCents, At: s.now()}
	}
	s.store.save(change{Order: &created})
	s.webhooks.sendAsync(s.newOrderEvent(created, created.Status), s.faults)
	return created
}

// readCustomerID reads the customer_id or customer child of parent.
func readCustomerID(parent field) string {
	if id := parent.getChild("customer_id"); id.isPresent() {
		return id.requireText(maxTextLength)
	}
	customer := parent.getChild("customer")
	customer.getChild("name").requireText(maxNameLength)
	customer.getChild("type").requireOneOf("individual")
	customer.getChild("document").requireMatch(cpfPattern)
	customer.getChild("phones.mobile_phone.country_code").requireOneOf("55")
	customer.getChild("phones.mobile_phone.area_code").requireMatch(areaCodePattern)
	customer.getChild("phones.mobile_phone.number").requireMatch(phonePattern)
	customer.getChild("email").requireText(maxNameLength)
	return deriveCustomerID(customer.getChild("email").requireMatch(emailPattern))
}

func readSplit(rules field, amountCents int) (recipientID string) {
	rule := rules.requireSingleElement()
	rule.getChild("type").requireOneOf("flat")
	if amount := rule.getChild("amount"); amount.requirePositiveInteger() != amountCents {
		amount.addError("The split must total the payment amount.")
	}
	for _, option := range []string{"liable", "charge_processing_fee", "charge_remainder_fee"} {
		rule.getChild("options." + option).requireTrue()
	}
	return rule.getChild("recipient_id").requireText(maxTextLength)
}

func readCreditCard(creditCard field, created *order) {
	creditCard.getChild("operation_type").requireOneOf("auth_and_capture")
	creditCard.getChild("statement_descriptor").requireText(maxDescriptorLength)
	created.Installments = creditCard.getChild("installments").requirePositiveInteger()

	googlePayload, applePayload := creditCard.getChild("payload"), creditCard.getChild("card.payload")
	switch {
	case googlePayload.isPresent():
		googlePayload.getChild("type").requireOneOf("google_pay")
		token := googlePayload.getChild("google_pay")
		token.getChild("version").requireOneOf("ECv2")
		token.requireChildren("signature", "signed_message", "merchant_identifier", "intermediate_signing_key.signed_key")
	case applePayload.isPresent():
		applePayload.getChild("type").requireOneOf("apple_pay")
		token := applePayload.getChild("apple_pay")
		token.getChild("version").requireOneOf("EC_v1")
		token.requireChildren("data", "signature", "merchant_identifier",
			"header.ephemeral_public_key", "header.public_key_hash", "header.transaction_id")
	default:
		created.CardID = creditCard.getChild("card_id").requireText(maxTextLength)
		return
	}
	address := creditCard.getChild("card.billing_address")
	address.requireChildren("line_1", "city", "state", "country")
	address.getChild("zip_code").requireMatch(zipCodePattern)
}

// listOrders supports only the code filter. One code never has enough orders for a second page.
func (s *Server) listOrders(request *http.Request, _ object) apiResponse {
	data := []object{}
	for _, order := range s.store.listOrders(request.URL.Query().Get("code")) {
		data = append(data, s.renderOrder(order))
	}
	return newOKResponse(object{"data": data, "paging": object{"total": len(data)}})
}
