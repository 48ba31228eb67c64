package fakepartner_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/fakepartner"
	"temquadra/server/internal/payment"
)

func TestFireEventNeverUndoesACapture(t *testing.T) {
	h := startHarness(t, "")
	for _, test := range []struct {
		statuses []string
		expected payment.ChargeStatus
	}{
		{[]string{"failed"}, payment.ChargeFailed},
		{[]string{"expired"}, payment.ChargeExpired},
		{[]string{"expired", "paid"}, payment.ChargePaid},
		{[]string{"paid", "failed", "expired"}, payment.ChargePaid},
	} {
		for _, method := range []payment.Method{payment.MethodPix, payment.MethodCard} {
			paymentID, _ := h.createCharge(method)

			h.fireEvents(paymentID, test.statuses...)

			assert.Equal(t, []payment.ChargeStatus{test.expected}, h.listStatuses(paymentID), "%s %v", method, test.statuses)
		}
	}
}

func TestRepeatedEventIsRedeliveredAndCapturesOnce(t *testing.T) {
	h := startHarness(t, "")
	paymentID, _ := h.createCharge(payment.MethodPix)

	h.fireEvents(paymentID, "paid", "paid")

	events := h.listEvents()
	require.Len(t, events, 2)
	assert.Equal(t, payment.Event{ID: events[0].ID, PaymentID: paymentID}, events[1])
	assert.Equal(t, fakepartner.Ledger{ChargedCents: amountCents}, h.getLedger(paymentID))
}

func TestFireEventRejectsAnUnknownPaymentOrStatus(t *testing.T) {
	h := startHarness(t, "")

	require.ErrorIs(t, h.partner.FireEvent(t.Context(), uuid.New(), "paid"), fakepartner.ErrNotFound)
	require.ErrorIs(t, h.partner.FireEvent(t.Context(), uuid.New(), "pending"), fakepartner.ErrInvalidStatus)
}

func TestFireEventReportsAFailedDelivery(t *testing.T) {
	h := startHarness(t, "")
	paymentID, _ := h.createCharge(payment.MethodPix)
	h.partner.SetFaults(fakepartner.Faults{Down: true})

	assert.ErrorContains(t, h.partner.FireEvent(t.Context(), paymentID, "paid"), "status 503")
}

func TestPayAmountCapturesTheWrongAmount(t *testing.T) {
	h := startHarness(t, "")
	paymentID, _ := h.createCharge(payment.MethodPix)

	require.NoError(t, h.partner.PayAmount(t.Context(), paymentID, 100))

	charges, err := h.client.ListCharges(t.Context(), paymentID)
	require.NoError(t, err)
	assert.Equal(t, 100, charges[0].PaidCents)
}

func TestPayAgainAddsASecondPaidCharge(t *testing.T) {
	h := startHarness(t, "")
	paymentID, _ := h.createCharge(payment.MethodPix)
	h.fireEvents(paymentID, "paid")

	require.NoError(t, h.partner.PayAgain(t.Context(), paymentID))

	assert.Equal(t, []payment.ChargeStatus{payment.ChargePaid, payment.ChargePaid}, h.listStatuses(paymentID))
	assert.Equal(t, 2*amountCents, h.getLedger(paymentID).ChargedCents)
}

func TestWebhookFaultsChangeTheDeliveryCount(t *testing.T) {
	for faults, expectedCount := range map[fakepartner.Faults]int{{DropWebhooks: true}: 0, {DuplicateWebhooks: true}: 2} {
		h := startHarness(t, "")
		paymentID, _ := h.createCharge(payment.MethodPix)
		h.partner.SetFaults(faults)

		h.fireEvents(paymentID, "paid")

		assert.Len(t, h.listEvents(), expectedCount)
	}
}

func TestHeldWebhooksAreFlushedInReverseOrder(t *testing.T) {
	h := startHarness(t, "")
	firstID, _ := h.createCharge(payment.MethodPix)
	secondID, _ := h.createCharge(payment.MethodPix)
	h.partner.SetFaults(fakepartner.Faults{HoldWebhooks: true})
	h.fireEvents(firstID, "failed")
	h.fireEvents(secondID, "paid")
	require.Empty(t, h.listEvents())

	require.NoError(t, h.partner.FlushWebhooks(t.Context()))

	events := h.listEvents()
	require.Len(t, events, 2)
	assert.Equal(t, []uuid.UUID{secondID, firstID}, []uuid.UUID{events[0].PaymentID, events[1].PaymentID})
}

func TestWalletOrderSendsItsWebhook(t *testing.T) {
	h := startHarness(t, "")
	request := h.newRequest(payment.MethodWallet)
	request.Wallet = fakepartner.NewWalletToken(payment.WalletApplePay)

	_, err := h.client.CreateCharge(t.Context(), request)
	h.partner.WaitForWebhooks()

	require.NoError(t, err)
	require.Len(t, h.listEvents(), 1)
	assert.Equal(t, request.PaymentID, h.listEvents()[0].PaymentID)
}

func TestRefusalFaultsMoveNoMoney(t *testing.T) {
	h := startHarness(t, "")
	paymentID := uuid.New()
	_, chargeRef := h.partner.AddPaidOrder(paymentID, payment.MethodPix, amountCents, h.recipientRef)
	h.partner.SetFaults(fakepartner.Faults{RefuseCharges: true, RefuseRefunds: true})
	request := h.newRequest(payment.MethodPix)

	_, err := h.client.CreateCharge(t.Context(), request)

	require.ErrorIs(t, err, payment.ErrRefused)
	require.ErrorIs(t, h.refundCharge(chargeRef, 1), payment.ErrRefused)
	assert.Empty(t, h.listStatuses(request.PaymentID))
	assert.Zero(t, h.getLedger(paymentID).RefundedCents)
}

func TestInvalidOrderIsRefused(t *testing.T) {
	h := startHarness(t, "")
	for expected, invalidate := range map[string]func(*payment.ChargeRequest){
		"order.customer.document":          func(request *payment.ChargeRequest) { request.Payer.CPF = "" },
		"order.items[0].amount":            func(request *payment.ChargeRequest) { request.AmountCents = 0 },
		"order.payments[0].pix.expires_in": func(request *payment.ChargeRequest) { request.ExpiresIn = 0 },
		"status 404":                       func(request *payment.ChargeRequest) { request.RecipientRef = "re_unknown" },
	} {
		request := h.newRequest(payment.MethodPix)
		invalidate(&request)

		_, err := h.client.CreateCharge(t.Context(), request)

		require.ErrorIs(t, err, payment.ErrRefused)
		assert.ErrorContains(t, err, expected)
	}
}
