package fakepartner_test

import (
	"io"
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/internal/payment"
)

const approvedNumber = "4000 0000 0000 0010"

func requestPage(t *testing.T, method, pageURL string, form url.Values) string {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, pageURL, strings.NewReader(form.Encode()))
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer func() { _ = response.Body.Close() }()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return string(body)
}

func submitCard(t *testing.T, checkout payment.Checkout, number, cvv string) string {
	t.Helper()
	form := url.Values{"number": {number}, "holder_name": {"BIA MELO"}, "expiry": {"12/30"}, "cvv": {cvv}}
	return requestPage(t, http.MethodPost, checkout.CardPageURL, form)
}

func TestCardPageShowsTheAmountAndEscapesTheDescription(t *testing.T) {
	_, checkout := startHarness(t, "").createCharge(payment.MethodCard)

	page := requestPage(t, http.MethodGet, checkout.CardPageURL, nil)

	assert.Contains(t, page, "Pagar R$\u00a01.200,50")
	assert.Contains(t, page, "3x de R$\u00a0400,17")
	assert.Contains(t, page, "Arena &lt;b&gt;Sul&lt;/b&gt;")
}

func TestApprovedCardPaysAndSendsTheWebhook(t *testing.T) {
	h := startHarness(t, "")
	paymentID, checkout := h.createCharge(payment.MethodCard)

	page := submitCard(t, checkout, approvedNumber, "123")
	h.partner.WaitForWebhooks()

	assert.Contains(t, page, "Pagamento aprovado")
	assert.Equal(t, amountCents, h.getLedger(paymentID).ChargedCents)
	assert.Len(t, h.listEvents(), 1)
}

func TestDeclinedCardUsesTheOnlyAttempt(t *testing.T) {
	h := startHarness(t, "")
	for number, cvv := range map[string]string{approvedNumber: "612", "4000000000000028": "123"} {
		paymentID, checkout := h.createCharge(payment.MethodCard)
		submitCard(t, checkout, number, cvv)

		page := submitCard(t, checkout, approvedNumber, "123")

		assert.Contains(t, page, "Pagamento recusado")
		assert.Equal(t, []payment.ChargeStatus{payment.ChargeFailed}, h.listStatuses(paymentID))
	}
}

func TestInvalidCardFormKeepsItsValuesAndTheAttempt(t *testing.T) {
	h := startHarness(t, "")
	paymentID, checkout := h.createCharge(payment.MethodCard)

	page := submitCard(t, checkout, approvedNumber, "1")

	assert.Contains(t, page, "Digite 3 ou 4 dígitos.")
	assert.Contains(t, page, `value="BIA MELO"`)
	assert.Empty(t, h.listStatuses(paymentID))
}

func TestExpiredCardPageCreatesNoOrder(t *testing.T) {
	h := startHarness(t, "")
	paymentID, checkout := h.createCharge(payment.MethodCard)
	h.advanceClock(10 * time.Minute)

	page := submitCard(t, checkout, approvedNumber, "123")

	assert.Contains(t, page, "O prazo para pagar terminou")
	assert.Empty(t, h.listStatuses(paymentID))
}

func TestIdentityPageVerifiesTheRecipient(t *testing.T) {
	h := startHarness(t, "")
	require.NoError(t, h.partner.FireRecipientEvent(t.Context(), h.recipientRef, "identity_check"))
	link, err := h.client.CreateIdentityCheckLink(t.Context(), h.recipientRef)
	require.NoError(t, err)
	require.Contains(t, requestPage(t, http.MethodGet, link.URL, nil), "Confirme sua identidade")

	requestPage(t, http.MethodPost, link.URL, nil)
	h.partner.WaitForWebhooks()

	recipient, err := h.client.GetRecipient(t.Context(), h.recipientRef)
	require.NoError(t, err)
	assert.Equal(t, payment.RecipientVerified, recipient.Status)
	events := h.listEvents()
	require.Len(t, events, 2)
	assert.Equal(t, h.recipientRef, events[1].RecipientRef)
	assert.NotEqual(t, events[0].ID, events[1].ID)
}
