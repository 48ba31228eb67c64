package payment

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
)

// ErrRefused marks a request that the partner definitively did not carry out. After any other
// Gateway error the outcome is unknown, and the caller retries with the same idempotency key.
var ErrRefused = errors.New("payment partner refused the request")

// Gateway is the payment partner.
type Gateway interface {
	// CreateCharge is idempotent on request.PaymentID.
	CreateCharge(ctx context.Context, request ChargeRequest) (Checkout, error)
	// ListCharges returns every charge made for paymentID. A hosted card page has none until the
	// player submits it.
	ListCharges(ctx context.Context, paymentID uuid.UUID) ([]Charge, error)
	// GetCharge returns the current state of one charge.
	GetCharge(ctx context.Context, chargeRef string) (Charge, error)
	// RefundCharge is idempotent on request.RefundID.
	RefundCharge(ctx context.Context, request RefundRequest) error
	// DeleteSavedCard succeeds if the card is already deleted.
	DeleteSavedCard(ctx context.Context, card SavedCard) error
	// ParseEvent decodes a webhook body. The result says only what to fetch.
	ParseEvent(body []byte) (Event, error)
}

// Method is the way a payment is made.
type Method string

// The payment methods.
const (
	MethodPix    Method = "pix"
	MethodCard   Method = "card"
	MethodWallet Method = "wallet"
)

// Payer identifies the player to the partner. CPF and Phone are 11 digits each.
type Payer struct {
	ID    uuid.UUID
	Name  string
	Email string
	CPF   string
	Phone string
}

// WalletKind names a device wallet.
type WalletKind string

// The device wallets.
const (
	WalletApplePay  WalletKind = "apple_pay"
	WalletGooglePay WalletKind = "google_pay"
)

// WalletToken is the result of a native wallet sheet. It is never stored or logged.
type WalletToken struct {
	Kind WalletKind
	// Token is the wallet's JSON, unmodified: Apple's paymentData or Google's tokenizationData.token.
	Token          string
	BillingAddress BillingAddress
}

// BillingAddress is the address that a wallet sheet returns.
type BillingAddress struct {
	Street     string
	City       string
	State      string
	PostalCode string
}

// SavedCard refers to a card that the partner keeps. It holds no card number.
type SavedCard struct {
	CustomerRef     string `json:"customerRef"`
	CardRef         string `json:"cardRef"`
	OriginChargeRef string `json:"originChargeRef"`
	Brand           string `json:"brand"`
	LastFourDigits  string `json:"lastFourDigits"`
}

// ChargeRequest asks for AmountCents, all of which goes to RecipientRef.
type ChargeRequest struct {
	PaymentID    uuid.UUID
	Description  string
	AmountCents  int
	Method       Method
	Installments int
	ExpiresIn    time.Duration
	Payer        Payer
	RecipientRef string
	// Wallet is required with MethodWallet.
	Wallet *WalletToken
	// SavedCard, with MethodCard, charges that card instead of opening a hosted page.
	SavedCard *SavedCard
}

// Checkout is what the player needs to pay. Wallets and saved cards are charged at once, so they
// have neither PixCode nor CardPageURL.
type Checkout struct {
	ProviderRef string
	PixCode     string
	CardPageURL string
}

// ChargeStatus is the partner's view of a charge.
type ChargeStatus string

// The charge statuses. A charge that captured any money stays ChargePaid after a refund.
const (
	ChargePending ChargeStatus = "pending"
	ChargePaid    ChargeStatus = "paid"
	ChargeFailed  ChargeStatus = "failed"
	// ChargeExpired is a PIX code or order that ended without a payment attempt.
	ChargeExpired ChargeStatus = "expired"
)

// Charge is one attempt to collect a payment.
type Charge struct {
	Ref       string
	Status    ChargeStatus
	PaidCents int
	// RefundedCents includes refunds that the partner accepted and has not yet settled.
	RefundedCents int
	// Card is set when a typed or saved card paid.
	Card *SavedCard
}

// RefundRequest returns part or all of a charge.
type RefundRequest struct {
	RefundID    uuid.UUID
	ChargeRef   string
	AmountCents int
}

// Event is a webhook delivery. PaymentID and RecipientRef are both zero for an event that concerns
// neither a payment of ours nor a recipient.
type Event struct {
	ID           string
	PaymentID    uuid.UUID
	RecipientRef string
}
