package pagarme

import (
	"cmp"
	"context"
	"fmt"
	"net/http"
	"net/url"
	"strconv"

	"temquadra/server/internal/payment"
)

const payoutPageSize = 20

type transferResponse struct {
	ID                   int64     `json:"id"`
	Status               string    `json:"status"`
	Amount               int       `json:"amount"`
	Fee                  int       `json:"fee"`
	DateCreated          timestamp `json:"date_created"`
	FundingDate          timestamp `json:"funding_date"`
	FundingEstimatedDate timestamp `json:"funding_estimated_date"`
}

func (t transferResponse) convert() payment.Payout {
	status := payment.PayoutPending
	switch t.Status {
	case "transferred":
		status = payment.PayoutPaid
	case statusFailed, statusCanceled:
		status = payment.PayoutFailed
	}
	return payment.Payout{
		Ref:         strconv.FormatInt(t.ID, 10),
		Status:      status,
		AmountCents: t.Amount,
		FeeCents:    t.Fee,
		CreatedAt:   t.DateCreated.Time,
		ArrivesAt:   cmp.Or(t.FundingDate, t.FundingEstimatedDate, t.DateCreated).Time,
	}
}

// ListPayouts returns one page of a recipient's transfers.
func (c *Client) ListPayouts(ctx context.Context, recipientRef, cursor string) (payment.PayoutPage, error) {
	// Without the filter, the partner lists the transfers of every recipient.
	if recipientRef == "" {
		return payment.PayoutPage{}, newInvalidRequestError("pagarme: list payouts: recipientRef is empty")
	}
	query := url.Values{"recipient_id": {recipientRef}, "count": {strconv.Itoa(payoutPageSize)}}
	if cursor != "" {
		query.Set("cursor", cursor)
	}
	var transfers []transferResponse
	header, err := c.sendRequest(ctx, apiRequest{
		method: http.MethodGet,
		url:    c.buildURL("transfers") + "?" + query.Encode(),
	}, &transfers)
	if err != nil {
		return payment.PayoutPage{}, fmt.Errorf("pagarme: list payouts of recipient %s: %w", recipientRef, err)
	}

	page := payment.PayoutPage{NextCursor: header.Get("X-Cursor-Nextpage")}
	for _, transfer := range transfers {
		page.Payouts = append(page.Payouts, transfer.convert())
	}
	return page, nil
}
