package privacy_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/payment"
)

func TestCardThatPaysAfterTheDeletionIsNotStored(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	player := env.CreatePlayer()
	hold := player.Hold(court, apitest.March(2, "19:00"), 1, apitest.WithCard)
	player.ReleaseHold(hold.ID)
	player.Delete("/me").RequireSuccess()

	env.FirePaymentEvent(hold.PaymentID, "paid")

	latePayment, err := payment.Find(env.App.DB, hold.PaymentID)
	require.NoError(t, err)
	require.Equal(t, payment.StatusPaid, latePayment.Status)
	assert.Nil(t, latePayment.SavedCard)
}
