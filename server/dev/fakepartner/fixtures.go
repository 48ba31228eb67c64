package fakepartner

import (
	"time"

	"github.com/google/uuid"

	"temquadra/server/internal/payment"
)

var walletTokens = map[payment.WalletKind]string{
	payment.WalletApplePay: `{"version":"EC_v1","data":"ZGF0YQ==","signature":"c2ln",` +
		`"header":{"ephemeralPublicKey":"a2V5","publicKeyHash":"aGFzaA==","transactionId":"01"}}`,
	payment.WalletGooglePay: `{"protocolVersion":"ECv2","signature":"c2ln","signedMessage":"{}",` +
		`"intermediateSigningKey":{"signedKey":"{}","signatures":["c2ln"]}}`,
}

// NewWalletToken returns a well-formed token, which the fake accepts without decrypting.
func NewWalletToken(kind payment.WalletKind) *payment.WalletToken {
	return &payment.WalletToken{
		Kind:  kind,
		Token: walletTokens[kind],
		BillingAddress: payment.BillingAddress{
			Street: "Rua Harmonia, 820", City: "São Paulo", State: "SP", PostalCode: "05435-001",
		},
	}
}

// AddRecipient adds an active recipient and returns its reference.
func (s *Server) AddRecipient(name string) string {
	id := newID("re")
	s.runTransaction(func() {
		s.setRecipientStatus(recipient{ID: id, Code: id, Name: name}, "verified")
	})
	return id
}

// AddPaidOrder adds an order paid now and sends no webhook. With payment.MethodCard, its charge
// has a saved card that can be charged again.
func (s *Server) AddPaidOrder(
	paymentID uuid.UUID, method payment.Method, amountCents int, recipientRef string,
) (orderRef, chargeRef string) {
	return s.AddPaidOrderAt(paymentID, method, amountCents, recipientRef, s.now())
}

// AddPaidOrderAt is AddPaidOrder with the payment time, which selects the week of its transfer.
func (s *Server) AddPaidOrderAt(
	paymentID uuid.UUID, method payment.Method, amountCents int, recipientRef string, paidAt time.Time,
) (orderRef, chargeRef string) {
	created := s.newOrder(paymentID.String(), amountCents)
	created.CustomerID = newID("cus")
	created.RecipientID = recipientRef
	created.Method = methodPix
	created.Metadata = object{"method": method}
	created.Status = statusPaid
	created.CreatedAt = paidAt
	created.Capture = movement{Cents: amountCents, At: paidAt}
	s.runTransaction(func() {
		if method != payment.MethodPix {
			created.Method = methodCreditCard
			created.CardID = s.addCard(created.CustomerID, approvedCardNumber)
		}
		s.store.save(change{Order: &created})
	})
	return created.ID, created.ChargeID
}
