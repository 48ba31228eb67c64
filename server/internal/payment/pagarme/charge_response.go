package pagarme

import (
	"cmp"
	"encoding/json"
	"strings"
	"time"

	"temquadra/server/internal/payment"
)

// The order and charge statuses that the conversion distinguishes.
const (
	statusPaid        = "paid"
	statusFailed      = "failed"
	statusCanceled    = "canceled"
	statusChargedBack = "chargedback"

	transactionPendingRefund = "pending_refund"
)

type orderPage struct {
	Data   []orderResponse `json:"data"`
	Paging struct {
		Next string `json:"next"`
	} `json:"paging"`
}

type orderResponse struct {
	ID       string           `json:"id"`
	Code     string           `json:"code"`
	Status   string           `json:"status"`
	Customer reference        `json:"customer"`
	Metadata metadata         `json:"metadata"`
	Charges  []chargeResponse `json:"charges"`
}

type reference struct {
	ID string `json:"id"`
}

type metadata struct {
	Method payment.Method `json:"method"`
}

type chargeResponse struct {
	ID              string    `json:"id"`
	Status          string    `json:"status"`
	PaymentMethod   string    `json:"payment_method"`
	Amount          int       `json:"amount"`
	PaidAmount      int       `json:"paid_amount"`
	CanceledAmount  int       `json:"canceled_amount"`
	PaidAt          timestamp `json:"paid_at"`
	UpdatedAt       timestamp `json:"updated_at"`
	Customer        reference `json:"customer"`
	Metadata        metadata  `json:"metadata"`
	LastTransaction struct {
		Status    string    `json:"status"`
		Amount    int       `json:"amount"`
		QRCode    string    `json:"qr_code"`
		ExpiresAt timestamp `json:"expires_at"`
		Card      struct {
			ID             string `json:"id"`
			Brand          string `json:"brand"`
			LastFourDigits string `json:"last_four_digits"`
		} `json:"card"`
	} `json:"last_transaction"`
}

// timestamp accepts RFC 3339 with or without a zone, since the partner sends both. No zone is UTC.
type timestamp struct {
	time.Time
}

func (t *timestamp) UnmarshalJSON(data []byte) error {
	var text string
	if err := json.Unmarshal(data, &text); err != nil || text == "" {
		return err
	}
	parsed, err := time.Parse(time.RFC3339, text)
	if err != nil {
		parsed, err = time.Parse("2006-01-02T15:04:05", text)
	}
	t.Time = parsed
	return err
}

func (o orderResponse) convertCharges() []payment.Charge {
	charges := make([]payment.Charge, len(o.Charges))
	for index, charge := range o.Charges {
		charge.Customer = cmp.Or(charge.Customer, o.Customer)
		charge.Metadata = cmp.Or(charge.Metadata, o.Metadata)
		charges[index] = charge.convert()
	}
	return charges
}

func (c chargeResponse) convert() payment.Charge {
	paidCents := c.getCapturedCents()
	if paidCents == 0 {
		return payment.Charge{Ref: c.ID, Status: c.getUnpaidStatus()}
	}
	return payment.Charge{
		Ref:           c.ID,
		Status:        payment.ChargePaid,
		PaidCents:     paidCents,
		RefundedCents: c.getRefundedCents(paidCents),
		Card:          c.getSavedCard(),
	}
}

// getCapturedCents prefers paid_amount, which differs from amount when a charge is underpaid or
// overpaid and remains after a refund.
func (c chargeResponse) getCapturedCents() int {
	switch {
	case c.Status == statusFailed:
		return 0
	case c.Status == statusPaid || (c.Status == statusCanceled && !c.PaidAt.IsZero()):
		return cmp.Or(c.PaidAmount, c.Amount)
	default:
		return c.PaidAmount
	}
}

func (c chargeResponse) getRefundedCents(paidCents int) int {
	switch {
	// A chargeback has returned the money, so a refund would return it twice.
	case c.Status == statusChargedBack:
		return paidCents
	// canceled_amount excludes a refund that has not settled.
	case c.LastTransaction.Status == transactionPendingRefund:
		return min(c.CanceledAmount+c.LastTransaction.Amount, paidCents)
	default:
		return c.CanceledAmount
	}
}

// getUnpaidStatus infers expiry, for which the partner has no status.
func (c chargeResponse) getUnpaidStatus() payment.ChargeStatus {
	expiresAt := c.LastTransaction.ExpiresAt
	isExpiredPix := strings.EqualFold(c.PaymentMethod, methodPix) &&
		!expiresAt.IsZero() && !c.UpdatedAt.Before(expiresAt.Time)
	switch {
	case c.Status == statusCanceled, c.Status == statusFailed && isExpiredPix:
		return payment.ChargeExpired
	case c.Status == statusFailed:
		return payment.ChargeFailed
	default:
		return payment.ChargePending
	}
}

// getSavedCard excludes wallets, whose tokens authorise a single charge.
func (c chargeResponse) getSavedCard() *payment.SavedCard {
	card := c.LastTransaction.Card
	if card.ID == "" || c.Customer.ID == "" || c.Metadata.Method == payment.MethodWallet {
		return nil
	}
	return &payment.SavedCard{
		CustomerRef:     c.Customer.ID,
		CardRef:         card.ID,
		OriginChargeRef: c.ID,
		Brand:           card.Brand,
		LastFourDigits:  card.LastFourDigits,
	}
}
