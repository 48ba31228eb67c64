package fakepartner_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/fakepartner"
	"temquadra/server/internal/payment"
	"temquadra/server/internal/payment/pagarme"
)

const amountCents = 120050

// startTime is a Tuesday.
var startTime = time.Date(2027, time.March, 2, 13, 0, 0, 0, time.UTC)

// harness is a fake with a client, a manual clock and a webhook receiver.
type harness struct {
	t            *testing.T
	partner      *fakepartner.Server
	client       *pagarme.Client
	recipientRef string

	mutex   sync.Mutex
	elapsed time.Duration
	events  []payment.Event
}

func startHarness(t *testing.T, stateDirectory string) *harness {
	t.Helper()
	h := &harness{t: t}
	partner, err := fakepartner.Start(fakepartner.Options{StateDirectory: stateDirectory, Now: h.getTime})
	require.NoError(t, err)
	h.partner, h.client, h.recipientRef = partner, pagarme.NewClient(partner.Config()), partner.AddRecipient("Arena")
	receiver := httptest.NewServer(http.HandlerFunc(h.receiveWebhook))
	t.Cleanup(receiver.Close)
	t.Cleanup(partner.Close)
	partner.SetWebhook(receiver.URL, "user", "password")
	return h
}

// receiveWebhook calls the API before it answers, as the server does.
func (h *harness) receiveWebhook(w http.ResponseWriter, r *http.Request) {
	body, _ := io.ReadAll(r.Body)
	event, err := h.client.ParseEvent(body)
	if username, password, _ := r.BasicAuth(); err != nil || username != "user" || password != "password" {
		w.WriteHeader(http.StatusBadRequest)
		return
	}
	if _, err := h.client.ListCharges(r.Context(), event.PaymentID); err != nil {
		w.WriteHeader(http.StatusServiceUnavailable)
		return
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.events = append(h.events, event)
}

func (h *harness) listEvents() []payment.Event {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return slices.Clone(h.events)
}

func (h *harness) getTime() time.Time {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return startTime.Add(h.elapsed)
}

func (h *harness) advanceClock(duration time.Duration) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.elapsed += duration
}

func (h *harness) newRequest(method payment.Method) payment.ChargeRequest {
	return payment.ChargeRequest{
		PaymentID: uuid.New(), Description: "Arena <b>Sul</b>", AmountCents: amountCents, Method: method,
		Installments: 3, ExpiresIn: 10 * time.Minute, RecipientRef: h.recipientRef,
		Payer: payment.Payer{Name: "Bia Melo", Email: "bia@example.com", CPF: "01234567890", Phone: "21998765432"},
	}
}

func (h *harness) createCharge(method payment.Method) (uuid.UUID, payment.Checkout) {
	h.t.Helper()
	request := h.newRequest(method)
	checkout, err := h.client.CreateCharge(h.t.Context(), request)
	require.NoError(h.t, err)
	return request.PaymentID, checkout
}

func (h *harness) fireEvents(paymentID uuid.UUID, statuses ...string) {
	h.t.Helper()
	for _, status := range statuses {
		require.NoError(h.t, h.partner.FireEvent(h.t.Context(), paymentID, status))
	}
}

func (h *harness) listStatuses(paymentID uuid.UUID) []payment.ChargeStatus {
	h.t.Helper()
	charges, err := h.client.ListCharges(h.t.Context(), paymentID)
	require.NoError(h.t, err)
	var statuses []payment.ChargeStatus
	for _, charge := range charges {
		statuses = append(statuses, charge.Status)
	}
	return statuses
}

func (h *harness) getLedger(paymentID uuid.UUID) fakepartner.Ledger {
	h.t.Helper()
	ledger, err := h.partner.GetLedger(paymentID)
	require.NoError(h.t, err)
	return ledger
}

func (h *harness) refundCharge(chargeRef string, refundCents int) error {
	return h.client.RefundCharge(h.t.Context(),
		payment.RefundRequest{RefundID: uuid.New(), ChargeRef: chargeRef, AmountCents: refundCents})
}
