package plan_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/payment"
)

func TestRefundIsSentAfterOneFromAnInstanceWhoseClockIsAhead(t *testing.T) {
	f := startFixture(t)
	plan := f.player.BuyPlan(f.court)
	cancelGame := func(game openapi.PlanGame) {
		f.player.Post("/bookings/"+game.BookingID.String()+"/cancel", openapi.CancellationInput{ExpectedRefundCents: 15000}).RequireSuccess()
		f.RunJobs()
	}
	cancelGame(plan.Games[1])
	require.NoError(t, f.App.DB.Model(&payment.Refund{}).Where("payment_id = ?", plan.PaymentID).Update("id", uuid.Max).Error)

	cancelGame(plan.Games[2])

	assert.Equal(t, 30000, f.GetLedger(plan.PaymentID).RefundedCents)
}
