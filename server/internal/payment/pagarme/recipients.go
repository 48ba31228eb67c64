package pagarme

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"strings"

	"temquadra/server/internal/payment"
)

var rejectedRecipientStatuses = []string{"refused", "suspended", "blocked", "inactive"}

type recipientResponse struct {
	ID         string `json:"id"`
	Status     string `json:"status"`
	KYCDetails struct {
		Status string `json:"status"`
	} `json:"kyc_details"`
}

func (r recipientResponse) getStatus() payment.RecipientStatus {
	switch {
	case r.Status == "active":
		return payment.RecipientVerified
	case r.KYCDetails.Status == "denied" || slices.Contains(rejectedRecipientStatuses, r.Status):
		return payment.RecipientRejected
	case r.KYCDetails.Status == "partially_denied":
		return payment.RecipientIdentityCheck
	default:
		return payment.RecipientPending
	}
}

// CreateRecipient registers a recipient that is paid out weekly.
func (c *Client) CreateRecipient(ctx context.Context, request payment.RecipientRequest) (payment.Recipient, error) {
	if (request.Individual == nil) == (request.Corporation == nil) {
		return payment.Recipient{}, newInvalidRequestError(
			"pagarme: exactly one of request.Individual and request.Corporation must be set")
	}
	recipient, err := c.sendRecipientRequest(ctx, apiRequest{
		method:         http.MethodPost,
		url:            c.buildURL("recipients"),
		idempotencyKey: request.AccountID.String(),
		body:           encodeRecipient(request),
	})
	refusal := matchAPIError(err, http.StatusBadRequest, http.StatusPreconditionFailed, http.StatusUnprocessableEntity)
	if refusal != nil {
		err = convertRecipientRefusal(request, refusal.fieldPaths)
	}
	if err != nil {
		return payment.Recipient{}, fmt.Errorf("pagarme: create recipient for account %s: %w", request.AccountID, err)
	}
	return recipient, nil
}

// GetRecipient returns the current state of a recipient.
func (c *Client) GetRecipient(ctx context.Context, recipientRef string) (payment.Recipient, error) {
	recipient, err := c.sendRecipientRequest(ctx, apiRequest{
		method:  http.MethodGet,
		url:     c.buildURL("recipients", recipientRef),
		limiter: c.recipientLimiter,
	})
	if err != nil {
		return payment.Recipient{}, fmt.Errorf("pagarme: get recipient %s: %w", recipientRef, err)
	}
	return recipient, nil
}

func (c *Client) sendRecipientRequest(ctx context.Context, request apiRequest) (payment.Recipient, error) {
	var recipient recipientResponse
	if _, err := c.sendRequest(ctx, request, &recipient); err != nil {
		return payment.Recipient{}, err
	}
	if recipient.ID == "" {
		return payment.Recipient{}, errors.New("recipient response has no id")
	}
	return payment.Recipient{Ref: recipient.ID, Status: recipient.getStatus()}, nil
}

// CreateIdentityCheckLink returns payment.ErrRefused unless the partner waits for the check.
func (c *Client) CreateIdentityCheckLink(ctx context.Context, recipientRef string) (payment.IdentityCheckLink, error) {
	var link struct {
		URL       string    `json:"url"`
		ExpiresAt timestamp `json:"expires_at"`
	}
	_, err := c.sendRequest(ctx, apiRequest{
		method: http.MethodPost,
		url:    c.buildURL("recipients", recipientRef, "kyc_link"),
	}, &link)
	if err == nil && link.URL == "" {
		err = errors.New("response has no url")
	}
	if err != nil {
		return payment.IdentityCheckLink{}, fmt.Errorf("pagarme: create identity check link for %s: %w", recipientRef, err)
	}
	// The partner's documented response has no scheme.
	if !strings.HasPrefix(link.URL, "https://") && !strings.HasPrefix(link.URL, "http://") {
		link.URL = "https://" + link.URL
	}
	return payment.IdentityCheckLink{URL: link.URL, ExpiresAt: link.ExpiresAt.Time}, nil
}
