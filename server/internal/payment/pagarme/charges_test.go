package pagarme_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/internal/payment"
	"temquadra/server/internal/payment/pagarme"
)

func TestGetChargeConvertsThePartnersStatuses(t *testing.T) {
	const expiringPix = `"payment_method":"Pix","last_transaction":{"expires_at":"2027-03-02T13:15:00Z"}`
	newPaid := func(paidCents, refundedCents int) payment.Charge {
		return payment.Charge{Status: payment.ChargePaid, PaidCents: paidCents, RefundedCents: refundedCents}
	}
	for name, test := range map[string]struct {
		fields   string
		expected payment.Charge
	}{
		"processing":         {`"status":"processing"`, payment.Charge{Status: payment.ChargePending}},
		"paid":               {`"status":"paid"`, newPaid(1490, 0)},
		"underpaid":          {`"status":"underpaid","paid_amount":1000`, newPaid(1000, 0)},
		"overpaid":           {`"status":"overpaid","paid_amount":2000`, newPaid(2000, 0)},
		"partially refunded": {`"status":"paid","paid_amount":1490,"canceled_amount":490`, newPaid(1490, 490)},
		"refunded":           {`"status":"canceled","paid_amount":1490,"canceled_amount":1490`, newPaid(1490, 1490)},
		"charged back":       {`"status":"chargedback","paid_amount":1490`, newPaid(1490, 1490)},
		"refund pending": {
			`"status":"processing","paid_amount":1490,"last_transaction":{"status":"pending_refund","amount":490}`,
			newPaid(1490, 490),
		},
		"canceled unpaid": {`"status":"canceled","canceled_amount":1490`, payment.Charge{Status: payment.ChargeExpired}},
		"PIX failed before its expiry": {
			`"status":"failed","updated_at":"2027-03-02T13:01:00",` + expiringPix, payment.Charge{Status: payment.ChargeFailed},
		},
		"PIX failed at its expiry": {
			`"status":"failed","updated_at":"2027-03-02T13:15:00.5",` + expiringPix, payment.Charge{Status: payment.ChargeExpired},
		},
	} {
		t.Run(name, func(t *testing.T) {
			client := newStubClient(t, http.StatusOK, `{"id":"ch_1","amount":1490,`+test.fields+`}`)

			charge, err := client.GetCharge(t.Context(), "ch_1")

			require.NoError(t, err)
			test.expected.Ref = "ch_1"
			assert.Equal(t, test.expected, charge)
		})
	}
}

func TestGetChargeReturnsTheCardThatPaid(t *testing.T) {
	client := newStubClient(t, http.StatusOK, `{
		"id": "ch_1", "amount": 1490, "paid_amount": 1490, "status": "paid", "payment_method": "credit_card",
		"customer": {"id": "cus_1", "phones": {}}, "metadata": {"code": "123"},
		"last_transaction": {"status": "captured", "gateway_response": {"code": "200", "errors": []},
			"card": {"id": "card_1", "first_six_digits": "400000", "last_four_digits": "0010", "brand": "Visa"}}
	}`)

	charge, err := client.GetCharge(t.Context(), "ch_1")

	require.NoError(t, err)
	assert.Equal(t, &payment.SavedCard{
		CustomerRef: "cus_1", CardRef: "card_1", OriginChargeRef: "ch_1", Brand: "Visa", LastFourDigits: "0010",
	}, charge.Card)
}

func TestListChargesReadsEveryPageAndSkipsOtherCodes(t *testing.T) {
	paymentID := uuid.New()
	client := pagarme.NewClient(startServer(t, func(w http.ResponseWriter, r *http.Request) {
		if r.URL.Query().Get("page") == "1" {
			_, _ = fmt.Fprint(w, `{"data":[{"code":"other","charges":[{"id":"ch_1"}]}],"paging":{"next":"page=2"}}`)
			return
		}
		_, _ = fmt.Fprintf(w, `{"data":[{"code":%q,"charges":[{"id":"ch_2"}]}],"paging":{"total":2}}`, paymentID)
	}))

	charges, err := client.ListCharges(t.Context(), paymentID)

	require.NoError(t, err)
	assert.Equal(t, []payment.Charge{{Ref: "ch_2", Status: payment.ChargePending}}, charges)
}

func TestRefundIsIdempotentOnItsID(t *testing.T) {
	f := newFixture(t)
	request := payment.RefundRequest{RefundID: uuid.New(), ChargeRef: f.createPaidCharge(payment.MethodPix).Ref, AmountCents: 5000}

	require.NoError(t, f.client.RefundCharge(t.Context(), request))
	require.NoError(t, f.client.RefundCharge(t.Context(), request))

	charge, err := f.client.GetCharge(t.Context(), request.ChargeRef)
	require.NoError(t, err)
	assert.Equal(t, 5000, charge.RefundedCents)
}

func TestFullyRefundedChargeStaysPaid(t *testing.T) {
	f := newFixture(t)
	expected := f.createPaidCharge(payment.MethodCard)
	for _, refundCents := range []int{5000, amountCents - 5000} {
		request := payment.RefundRequest{RefundID: uuid.New(), ChargeRef: expected.Ref, AmountCents: refundCents}
		require.NoError(t, f.client.RefundCharge(t.Context(), request))
	}

	charge, err := f.client.GetCharge(t.Context(), expected.Ref)

	require.NoError(t, err)
	expected.RefundedCents = amountCents
	assert.Equal(t, expected, charge)
}

func TestRefundOfZeroOrMoreThanWasCapturedIsRefused(t *testing.T) {
	f := newFixture(t)
	chargeRef := f.createPaidCharge(payment.MethodPix).Ref
	for _, refundCents := range []int{0, amountCents + 1} {
		request := payment.RefundRequest{RefundID: uuid.New(), ChargeRef: chargeRef, AmountCents: refundCents}

		assert.ErrorIs(t, f.client.RefundCharge(t.Context(), request), payment.ErrRefused)
	}
}

func TestRefundThatFailsWithStatus200IsRefused(t *testing.T) {
	client := newStubClient(t, http.StatusOK,
		`{"id":"ch_1","status":"paid","paid_amount":1490,"last_transaction":{"status":"error_on_refunding"}}`)

	err := client.RefundCharge(t.Context(), payment.RefundRequest{RefundID: uuid.New(), ChargeRef: "ch_1", AmountCents: 1490})

	assert.ErrorIs(t, err, payment.ErrRefused)
}
