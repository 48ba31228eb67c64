package pagarme_test

import (
	"context"
	"errors"
	"io"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/fakepartner"
	"temquadra/server/internal/payment"
	"temquadra/server/internal/payment/pagarme"
)

func TestOnlyDefinitiveStatusesAreRefusals(t *testing.T) {
	for statusCode, isRefusal := range map[int]bool{
		400: true, 401: true, 403: true, 404: true, 412: true, 422: true,
		200: false, 302: false, 408: false, 409: false, 429: false, 500: false, 504: false,
	} {
		client := newStubClient(t, statusCode, "<html></html>")

		_, err := client.CreateCharge(t.Context(), newChargeRequest(payment.MethodPix, "re_1"))

		require.Error(t, err)
		assert.Equal(t, isRefusal, errors.Is(err, payment.ErrRefused), "status %d", statusCode)
	}
}

func TestErrorNamesTheFieldAndOmitsPersonalData(t *testing.T) {
	client := newStubClient(t, http.StatusUnprocessableEntity, `{
		"message": "Ana Souza is invalid.",
		"errors": {"order.customer.document": ["52998224725 is invalid."], "ana@example.com": ["Invalid."]},
		"request": {"customer": {"name": "Ana Souza"}}
	}`)

	_, err := client.GetCharge(t.Context(), "ch_1")

	assert.EqualError(t, err, "pagarme: get charge ch_1: status 422, invalid fields [order.customer.document]")
}

func TestTimeoutIsNotARefusal(t *testing.T) {
	f := newFixture(t)
	f.partner.SetFaults(fakepartner.Faults{ResponseDelay: time.Hour})
	config := f.partner.Config()
	config.Timeout = 20 * time.Millisecond

	_, err := pagarme.NewClient(config).CreateCharge(t.Context(), f.newRequest(payment.MethodPix))

	require.ErrorIs(t, err, context.DeadlineExceeded)
	assert.NotErrorIs(t, err, payment.ErrRefused)
}

func TestReadBeyondTheRateLimitIsNotSent(t *testing.T) {
	var requestCount atomic.Int32
	config := startServer(t, func(w http.ResponseWriter, _ *http.Request) {
		requestCount.Add(1)
		_, _ = io.WriteString(w, `{"data":[]}`)
	})
	config.ReadsPerMinute = 2
	client := pagarme.NewClient(config)
	_, err := client.ListCharges(t.Context(), uuid.New())
	require.NoError(t, err)

	_, err = client.ListCharges(t.Context(), uuid.New())

	require.ErrorContains(t, err, "rate limiter")
	assert.NotErrorIs(t, err, payment.ErrRefused)
	assert.EqualValues(t, 1, requestCount.Load())
}

func TestConnectionIsReusedAfterAnErrorResponse(t *testing.T) {
	remoteAddresses := make(chan string, 2)
	client := pagarme.NewClient(startServer(t, func(w http.ResponseWriter, r *http.Request) {
		remoteAddresses <- r.RemoteAddr
		http.Error(w, `{"message":"Charge not found."}`, http.StatusNotFound)
	}))

	for range 2 {
		_, err := client.GetCharge(t.Context(), "ch_1")
		require.Error(t, err)
	}

	firstAddress, secondAddress := <-remoteAddresses, <-remoteAddresses
	assert.Equal(t, firstAddress, secondAddress)
}
