package pagarme_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/internal/payment"
	"temquadra/server/internal/payment/pagarme"
)

func TestParseEventIdentifiesWhatToFetch(t *testing.T) {
	paymentID := uuid.New()
	for eventType, test := range map[string]struct {
		data     string
		expected payment.Event
	}{
		"order.paid": {fmt.Sprintf(`{"id":"or_1","code":%q}`, paymentID), payment.Event{PaymentID: paymentID}},
		"charge.refunded": {
			fmt.Sprintf(`{"id":"ch_1","code":"98ZZ","order":{"code":%q}}`, paymentID), payment.Event{PaymentID: paymentID},
		},
		"recipient.updated": {fmt.Sprintf(`{"id":"re_1","code":%q}`, uuid.New()), payment.Event{RecipientRef: "re_1"}},
		"order.canceled":    {`{"id":"or_1","code":"NOT-OURS"}`, payment.Event{}},
		"transfer.created":  {`{"id":123}`, payment.Event{}},
	} {
		body := fmt.Appendf(nil, `{"id":"hook_1","type":%q,"created_at":"2027-03-02T13:00:00","data":%s}`, eventType, test.data)

		event, err := pagarme.NewClient(pagarme.Config{}).ParseEvent(body)

		require.NoError(t, err)
		test.expected.ID = "hook_1"
		assert.Equal(t, test.expected, event, eventType)
	}
}

func TestParseEventRejectsAMalformedBody(t *testing.T) {
	for _, body := range []string{"", "[]", `{"type":"order.paid"}`, `{"id":"hook_1","type":"order.paid","data":7}`} {
		_, err := pagarme.NewClient(pagarme.Config{}).ParseEvent([]byte(body))

		assert.Error(t, err, body)
	}
}
