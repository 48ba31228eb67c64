package pagarme_test

import (
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/fakepartner"
	"temquadra/server/internal/payment"
	"temquadra/server/internal/payment/pagarme"
)

func TestPixChargeReturnsACodeAndIsPending(t *testing.T) {
	f := newFixture(t)
	request := f.newRequest(payment.MethodPix)

	checkout := f.createCharge(request)

	assert.Equal(t, fakepartner.PixCode, checkout.PixCode)
	assert.Equal(t, payment.ChargePending, f.getOnlyCharge(request.PaymentID).Status)
}

func TestPixOrderGivesTheWholeAmountToTheRecipientAndExpiresInSeconds(t *testing.T) {
	bodies := make(chan []byte, 1)
	client := pagarme.NewClient(startServer(t, func(w http.ResponseWriter, r *http.Request) {
		body, _ := io.ReadAll(r.Body)
		bodies <- body
		_, _ = io.WriteString(w, `{"id":"or_1","charges":[{"last_transaction":{"qr_code":"000201"}}]}`)
	}))

	_, err := client.CreateCharge(t.Context(), newChargeRequest(payment.MethodPix, "re_1"))

	require.NoError(t, err)
	var order struct{ Payments json.RawMessage }
	require.NoError(t, json.Unmarshal(<-bodies, &order))
	assert.JSONEq(t, `[{
		"payment_method": "pix", "pix": {"expires_in": 900}, "metadata": {"method": "pix"},
		"split": [{"recipient_id": "re_1", "type": "flat", "amount": 15000,
			"options": {"liable": true, "charge_processing_fee": true, "charge_remainder_fee": true}}]
	}]`, string(order.Payments))
}

func TestPixOrderThatFailsOnCreationIsRefused(t *testing.T) {
	client := newStubClient(t, http.StatusOK, `{"id":"or_1","status":"failed","charges":[{"status":"failed"}]}`)

	_, err := client.CreateCharge(t.Context(), newChargeRequest(payment.MethodPix, "re_1"))

	assert.ErrorIs(t, err, payment.ErrRefused)
}

func TestRetryAfterALostResponseCreatesOneCharge(t *testing.T) {
	f := newFixture(t)
	request := f.newRequest(payment.MethodWallet)
	request.Wallet = fakepartner.NewWalletToken(payment.WalletGooglePay)
	f.partner.SetFaults(fakepartner.Faults{LoseResponses: true})
	_, err := f.client.CreateCharge(t.Context(), request)
	require.Error(t, err)
	require.NotErrorIs(t, err, payment.ErrRefused)
	original := f.getOnlyCharge(request.PaymentID)

	f.partner.SetFaults(fakepartner.Faults{})
	f.createCharge(request)

	assert.Equal(t, original, f.getOnlyCharge(request.PaymentID))
}

func TestHostedCardPageHasNoChargeBeforeSubmission(t *testing.T) {
	f := newFixture(t)
	request := f.newRequest(payment.MethodCard)

	checkout := f.createCharge(request)

	assert.NotEmpty(t, checkout.CardPageURL)
	assert.Empty(t, f.listCharges(request.PaymentID))
}

func TestLongNamesAreTruncatedToThePartnersLimits(t *testing.T) {
	f := newFixture(t)
	for _, method := range []payment.Method{payment.MethodPix, payment.MethodCard} {
		request := f.newRequest(method)
		request.Payer.Name = strings.Repeat("ã", 100)
		request.Description = strings.Repeat("ç", 300)

		assert.NotEmpty(t, f.createCharge(request).ProviderRef)
	}
}

func TestWalletIsChargedAtOnceAndSavesNoCard(t *testing.T) {
	f := newFixture(t)
	for _, kind := range []payment.WalletKind{payment.WalletApplePay, payment.WalletGooglePay} {
		request := f.newRequest(payment.MethodWallet)
		request.Wallet = fakepartner.NewWalletToken(kind)

		f.createCharge(request)

		charge := f.getOnlyCharge(request.PaymentID)
		assert.Equal(t, payment.Charge{Ref: charge.Ref, Status: payment.ChargePaid, PaidCents: amountCents}, charge)
	}
}

func TestMalformedWalletTokenIsRefusedWithoutQuotingIt(t *testing.T) {
	f := newFixture(t)
	for _, wallet := range []*payment.WalletToken{
		nil,
		{Kind: payment.WalletApplePay, Token: "secret"},
		{Kind: payment.WalletGooglePay, Token: `{"signature":"secret"}`},
	} {
		request := f.newRequest(payment.MethodWallet)
		request.Wallet = wallet

		_, err := f.client.CreateCharge(t.Context(), request)

		require.ErrorIs(t, err, payment.ErrRefused)
		assert.NotContains(t, err.Error(), "secret")
	}
}

func TestCardFromTheHostedPageCanBeChargedAgain(t *testing.T) {
	f := newFixture(t)
	request := f.newRequest(payment.MethodCard)
	request.SavedCard = f.createPaidCharge(payment.MethodCard).Card

	checkout := f.createCharge(request)

	assert.Empty(t, checkout.CardPageURL)
	assert.Equal(t, amountCents, f.getOnlyCharge(request.PaymentID).PaidCents)
}

func TestDeclinedSavedCardIsAFailedChargeAndNotAnError(t *testing.T) {
	f := newFixture(t)
	request := f.newRequest(payment.MethodCard)
	request.SavedCard = f.createPaidCharge(payment.MethodCard).Card
	f.partner.SetFaults(fakepartner.Faults{DeclineSavedCards: true})

	f.createCharge(request)

	assert.Equal(t, payment.ChargeFailed, f.getOnlyCharge(request.PaymentID).Status)
}

func TestDeleteSavedCardIsIdempotentAndPreventsFurtherCharges(t *testing.T) {
	f := newFixture(t)
	request := f.newRequest(payment.MethodCard)
	request.SavedCard = f.createPaidCharge(payment.MethodCard).Card

	require.NoError(t, f.client.DeleteSavedCard(t.Context(), *request.SavedCard))
	require.NoError(t, f.client.DeleteSavedCard(t.Context(), *request.SavedCard))

	_, err := f.client.CreateCharge(t.Context(), request)
	assert.ErrorIs(t, err, payment.ErrRefused)
}
