package pagarme_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/fakepartner"
	"temquadra/server/internal/payment"
	"temquadra/server/internal/payment/pagarme"
)

const amountCents = 15000

// fixture is a client connected to the fake partner.
type fixture struct {
	t            *testing.T
	client       *pagarme.Client
	partner      *fakepartner.Server
	recipientRef string
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	partner, err := fakepartner.Start(fakepartner.Options{})
	require.NoError(t, err)
	t.Cleanup(partner.Close)
	return fixture{t, pagarme.NewClient(partner.Config()), partner, partner.AddRecipient("Arena")}
}

func newChargeRequest(method payment.Method, recipientRef string) payment.ChargeRequest {
	return payment.ChargeRequest{
		PaymentID:    uuid.New(),
		Description:  "Arena Pinheiros, Quadra 1",
		AmountCents:  amountCents,
		Method:       method,
		Installments: 1,
		ExpiresIn:    15 * time.Minute,
		Payer: payment.Payer{
			ID: uuid.New(), Name: "Ana Souza", Email: "ana@example.com", CPF: "52998224725", Phone: "11987654321",
		},
		RecipientRef: recipientRef,
	}
}

func (f fixture) newRequest(method payment.Method) payment.ChargeRequest {
	return newChargeRequest(method, f.recipientRef)
}

func (f fixture) createCharge(request payment.ChargeRequest) payment.Checkout {
	f.t.Helper()
	checkout, err := f.client.CreateCharge(f.t.Context(), request)
	require.NoError(f.t, err)
	return checkout
}

func (f fixture) listCharges(paymentID uuid.UUID) []payment.Charge {
	f.t.Helper()
	charges, err := f.client.ListCharges(f.t.Context(), paymentID)
	require.NoError(f.t, err)
	return charges
}

func (f fixture) getOnlyCharge(paymentID uuid.UUID) payment.Charge {
	f.t.Helper()
	charges := f.listCharges(paymentID)
	require.Len(f.t, charges, 1)
	return charges[0]
}

func (f fixture) createPaidCharge(method payment.Method) payment.Charge {
	f.t.Helper()
	request := f.newRequest(method)
	f.createCharge(request)
	require.NoError(f.t, f.partner.FireEvent(f.t.Context(), request.PaymentID, "paid"))
	return f.getOnlyCharge(request.PaymentID)
}

func startServer(t *testing.T, handler http.HandlerFunc) pagarme.Config {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return pagarme.Config{BaseURL: server.URL, SecretKey: "sk_test_key"}
}

// newStubClient returns a client whose every request receives the same response.
func newStubClient(t *testing.T, statusCode int, body string) *pagarme.Client {
	t.Helper()
	return pagarme.NewClient(startServer(t, func(w http.ResponseWriter, _ *http.Request) {
		w.WriteHeader(statusCode)
		_, _ = io.WriteString(w, body)
	}))
}
