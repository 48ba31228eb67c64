package pagarme

import (
	"context"
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"strconv"

	"github.com/google/uuid"

	"temquadra/server/internal/payment"
)

const (
	orderPageSize = 30
	// maxOrderPageCount stops the listing if the partner ignores the code filter.
	maxOrderPageCount = 5
)

var failedRefundStatuses = []string{"error_on_refunding", "with_error", statusFailed}

// ListCharges returns the charges of every order whose code is paymentID.
func (c *Client) ListCharges(ctx context.Context, paymentID uuid.UUID) ([]payment.Charge, error) {
	var charges []payment.Charge
	for pageNumber := 1; pageNumber <= maxOrderPageCount; pageNumber++ {
		page, err := c.listOrders(ctx, paymentID, pageNumber)
		if err != nil {
			return nil, fmt.Errorf("pagarme: list charges of payment %s: %w", paymentID, err)
		}
		for _, order := range page.Data {
			if order.Code == paymentID.String() {
				charges = append(charges, order.convertCharges()...)
			}
		}
		if page.Paging.Next == "" {
			return charges, nil
		}
	}
	return nil, fmt.Errorf("pagarme: payment %s has more than %d pages of orders", paymentID, maxOrderPageCount)
}

func (c *Client) listOrders(ctx context.Context, paymentID uuid.UUID, pageNumber int) (orderPage, error) {
	query := url.Values{
		"code": {paymentID.String()},
		"page": {strconv.Itoa(pageNumber)},
		"size": {strconv.Itoa(orderPageSize)},
	}
	var page orderPage
	_, err := c.sendRequest(ctx, apiRequest{
		method:  http.MethodGet,
		url:     c.buildURL("orders") + "?" + query.Encode(),
		limiter: c.orderLimiter,
	}, &page)
	return page, err
}

// GetCharge returns the current state of one charge.
func (c *Client) GetCharge(ctx context.Context, chargeRef string) (payment.Charge, error) {
	var charge chargeResponse
	_, err := c.sendRequest(ctx, apiRequest{
		method:  http.MethodGet,
		url:     c.buildURL("charges", chargeRef),
		limiter: c.chargeLimiter,
	}, &charge)
	if err != nil {
		return payment.Charge{}, fmt.Errorf("pagarme: get charge %s: %w", chargeRef, err)
	}
	if charge.ID == "" {
		return payment.Charge{}, fmt.Errorf("pagarme: get charge %s: response has no id", chargeRef)
	}
	return charge.convert(), nil
}

// RefundCharge succeeds once the partner accepts the refund. A PIX refund can settle later.
func (c *Client) RefundCharge(ctx context.Context, request payment.RefundRequest) error {
	if err := c.cancelCharge(ctx, request); err != nil {
		return fmt.Errorf("pagarme: refund %d cents of charge %s: %w", request.AmountCents, request.ChargeRef, err)
	}
	return nil
}

func (c *Client) cancelCharge(ctx context.Context, request payment.RefundRequest) error {
	// The partner refunds the whole charge when it receives no amount.
	if request.AmountCents <= 0 {
		return newInvalidRequestError("request.AmountCents must be positive")
	}
	var charge chargeResponse
	_, err := c.sendRequest(ctx, apiRequest{
		method:         http.MethodDelete,
		url:            c.buildURL("charges", request.ChargeRef),
		idempotencyKey: request.RefundID.String(),
		body:           object{"amount": request.AmountCents},
	}, &charge)
	if err != nil {
		return err
	}
	status := charge.LastTransaction.Status
	if slices.Contains(failedRefundStatuses, status) {
		return fmt.Errorf("transaction status %q: %w", status, payment.ErrRefused)
	}
	if charge.convert().RefundedCents < request.AmountCents {
		return fmt.Errorf("response does not include the refund: transaction status %q", status)
	}
	return nil
}

// DeleteSavedCard succeeds if the card is already deleted.
func (c *Client) DeleteSavedCard(ctx context.Context, card payment.SavedCard) error {
	_, err := c.sendRequest(ctx, apiRequest{
		method: http.MethodDelete,
		url:    c.buildURL("customers", card.CustomerRef, "cards", card.CardRef),
	}, nil)
	if err != nil && matchAPIError(err, http.StatusNotFound) == nil {
		return fmt.Errorf("pagarme: delete saved card: %w", err)
	}
	return nil
}
