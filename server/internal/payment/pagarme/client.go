// Package pagarme implements the payment gateways on the Pagar.me core v5 API (PSP contract).
package pagarme

import (
	"bytes"
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"

	"golang.org/x/time/rate"

	"temquadra/server/internal/payment"
)

const (
	defaultBaseURL = "https://api.pagar.me/core/v5"
	defaultTimeout = 10 * time.Second

	maxIdleConnectionCount = 32
	maxResponseBytes       = 4 << 20
)

// The partner's documented GET limits, per minute.
const (
	orderReadLimit     = 200
	chargeReadLimit    = 200
	recipientReadLimit = 150
)

// Config holds the account's settings.
type Config struct {
	// BaseURL defaults to the production API.
	BaseURL string
	// PaymentLinkBaseURL defaults to BaseURL. It differs in the partner's test mode.
	PaymentLinkBaseURL  string
	SecretKey           string
	GooglePayMerchantID string
	ApplePayMerchantID  string
	// Timeout bounds one request, including its wait for the rate limiter. The default is 10 s.
	Timeout time.Duration
	// ReadsPerMinute, if positive, replaces the documented GET limit of each resource.
	ReadsPerMinute int
}

// Client calls the partner. It is safe for concurrent use, and leaves retries to its callers.
type Client struct {
	config           Config
	httpClient       *http.Client
	orderLimiter     *rate.Limiter
	chargeLimiter    *rate.Limiter
	recipientLimiter *rate.Limiter
}

var (
	_ payment.Gateway          = (*Client)(nil)
	_ payment.RecipientGateway = (*Client)(nil)
)

// NewClient returns a Client without connecting.
func NewClient(config Config) *Client {
	config.BaseURL = strings.TrimSuffix(cmp.Or(config.BaseURL, defaultBaseURL), "/")
	config.PaymentLinkBaseURL = strings.TrimSuffix(cmp.Or(config.PaymentLinkBaseURL, config.BaseURL), "/")
	config.Timeout = cmp.Or(config.Timeout, defaultTimeout)

	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.MaxIdleConnsPerHost = maxIdleConnectionCount
	return &Client{
		config: config,
		httpClient: &http.Client{
			Transport: transport,
			// Following a redirect would turn a POST into a GET and report its result as ours.
			CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
		},
		orderLimiter:     newLimiter(cmp.Or(config.ReadsPerMinute, orderReadLimit)),
		chargeLimiter:    newLimiter(cmp.Or(config.ReadsPerMinute, chargeReadLimit)),
		recipientLimiter: newLimiter(cmp.Or(config.ReadsPerMinute, recipientReadLimit)),
	}
}

// newLimiter divides requestsPerMinute between burst and refill, so that no 60 s window exceeds it.
func newLimiter(requestsPerMinute int) *rate.Limiter {
	burst := max(requestsPerMinute/4, 1)
	return rate.NewLimiter(rate.Limit(float64(requestsPerMinute-burst)/time.Minute.Seconds()), burst)
}

// apiRequest is one HTTP request. Only method and url are required.
type apiRequest struct {
	method         string
	url            string
	idempotencyKey string
	limiter        *rate.Limiter
	body           any
}

func (c *Client) buildURL(segments ...string) string {
	result := c.config.BaseURL
	for _, segment := range segments {
		result += "/" + url.PathEscape(segment)
	}
	return result
}

// sendRequest decodes a successful response into result, unless it is nil, and returns the response
// headers. Any other status is an *apiError.
func (c *Client) sendRequest(ctx context.Context, request apiRequest, result any) (http.Header, error) {
	ctx, cancel := context.WithTimeout(ctx, c.config.Timeout)
	defer cancel()
	if request.limiter != nil {
		if err := request.limiter.Wait(ctx); err != nil {
			return nil, fmt.Errorf("wait for the rate limiter: %w", err)
		}
	}

	httpRequest, err := c.newHTTPRequest(ctx, request)
	if err != nil {
		return nil, err
	}
	response, err := c.httpClient.Do(httpRequest)
	if err != nil {
		return nil, err
	}
	defer func() { _ = response.Body.Close() }()
	body, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	if err != nil {
		return nil, fmt.Errorf("read response: %w", err)
	}

	if response.StatusCode < http.StatusOK || response.StatusCode >= http.StatusMultipleChoices {
		return nil, parseAPIError(response.StatusCode, body)
	}
	if result != nil {
		if err := json.Unmarshal(body, result); err != nil {
			return nil, fmt.Errorf("decode response: %w", err)
		}
	}
	return response.Header, nil
}

func (c *Client) newHTTPRequest(ctx context.Context, request apiRequest) (*http.Request, error) {
	var body bytes.Buffer
	if request.body != nil {
		if err := json.NewEncoder(&body).Encode(request.body); err != nil {
			return nil, fmt.Errorf("encode request: %w", err)
		}
	}
	httpRequest, err := http.NewRequestWithContext(ctx, request.method, request.url, &body)
	if err != nil {
		return nil, err
	}
	httpRequest.SetBasicAuth(c.config.SecretKey, "")
	httpRequest.Header.Set("Accept", "application/json")
	httpRequest.Header.Set("Content-Type", "application/json")
	if request.idempotencyKey != "" {
		httpRequest.Header.Set("Idempotency-Key", request.idempotencyKey)
	}
	return httpRequest, nil
}
