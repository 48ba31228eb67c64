package fakepartner

import (
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"strings"
	"time"
)

const (
	statusPending  = "pending"
	statusPaid     = "paid"
	statusFailed   = "failed"
	statusCanceled = "canceled"

	methodPix        = "pix"
	methodCreditCard = "credit_card"
)

// order has exactly one charge. Status stays statusPaid after a refund.
type order struct {
	ID           string
	ChargeID     string
	Code         string
	CustomerID   string
	RecipientID  string
	CardID       string `json:",omitzero"`
	Method       string
	Status       string
	AmountCents  int
	Installments int
	Metadata     object `json:",omitzero"`
	CreatedAt    time.Time
	ExpiresAt    time.Time  `json:",omitzero"`
	Capture      movement   `json:",omitzero"`
	Refunds      []movement `json:",omitzero"`
}

// movement is a positive amount captured or refunded at one time.
type movement struct {
	Cents int
	At    time.Time
}

func (o order) getRefundedCents() int {
	total := 0
	for _, refund := range o.Refunds {
		total += refund.Cents
	}
	return total
}

type paymentLink struct {
	ID           string
	OrderCode    string
	Name         string
	CustomerID   string
	RecipientID  string
	AmountCents  int
	Installments int
	ExpiresAt    time.Time
	// OrderID is set once the single attempt is used.
	OrderID string
}

type card struct {
	ID             string
	CustomerID     string
	LastFourDigits string
	IsDeleted      bool
}

// recipient keeps none of the KYC data except the name.
type recipient struct {
	ID        string
	Code      string
	Name      string
	Status    string
	KYCStatus string
	// Revision distinguishes the webhooks of successive status changes.
	Revision int
}

// storedResponse is the first successful response to an idempotency key.
type storedResponse struct {
	Key       string
	Body      json.RawMessage
	CreatedAt time.Time
}

func newID(prefix string) string {
	return prefix + "_" + rand.Text()[:16]
}

// deriveCustomerID reproduces the partner's rule of one customer per e-mail address.
func deriveCustomerID(email string) string {
	digest := sha256.Sum256([]byte(strings.ToLower(email)))
	return "cus_" + hex.EncodeToString(digest[:8])
}
