package settlement_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/dev/fakepartner"
	"temquadra/server/internal/httpapi/openapi"
)

func startWithBooking(t *testing.T, edits ...func(*openapi.BookingInput)) holdScenario {
	t.Helper()
	s := startWithHold(t, edits...)
	s.FirePaymentEvent(s.hold.PaymentID, "paid")
	return s
}

func (s holdScenario) cancelAs(client apitest.Client, expectedRefundCents int) apitest.Response {
	return client.Post("/bookings/"+s.hold.ID.String()+"/cancel", openapi.CancellationInput{ExpectedRefundCents: expectedRefundCents})
}

func TestEarlyCancellationRefundsOnceEvenIfRepeated(t *testing.T) {
	s := startWithBooking(t)

	s.cancelAs(s.player, 15000).RequireSuccess()
	s.cancelAs(s.player, 15000).RequireSuccess()
	s.RunJobs()

	assert.Equal(t, fullyRefunded, s.GetLedger(s.hold.PaymentID))
	assert.Equal(t, openapi.PaymentStatusRefunded, s.player.GetBooking(s.hold.ID).Payment.Status)
}

func TestLateCancellationRefundsNothingZeroesTheBalanceAndFreesTheSlot(t *testing.T) {
	s := startWithBooking(t, apitest.WithDeposit)
	s.Clock.Set(gameStart.Add(-12 * time.Hour))

	cancelled := apitest.Decode[openapi.Booking](s.cancelAs(s.player, 0))
	s.RunJobs()

	assert.Equal(t, []any{openapi.BookingStatusCancelled, 0, 0}, []any{cancelled.Status, cancelled.RefundCents, cancelled.BalanceCents})
	assert.Equal(t, fakepartner.Ledger{ChargedCents: 7500}, s.GetLedger(s.hold.PaymentID))
	assert.Equal(t, openapi.SlotStateFree, s.player.GetSlotState(s.court, gameStart))
}

func TestCancellationIsRefusedWhenTheRefundChanged(t *testing.T) {
	s := startWithBooking(t)
	s.Clock.Set(gameStart.Add(-24*time.Hour + time.Second))

	problem := s.cancelAs(s.player, 15000).RequireProblem(http.StatusConflict, "refund_changed")

	assert.Equal(t, new(0), problem.RefundCents)
	assert.Equal(t, openapi.BookingStatusConfirmed, s.getStatus())
}

func TestBookingThatHasStartedCannotBeCancelled(t *testing.T) {
	s := startWithBooking(t)
	s.Clock.Set(gameStart)

	s.cancelAs(s.player, 0).RequireProblem(http.StatusConflict, "booking_not_cancellable")
}

func TestAnotherPlayerCanNeitherReadNorEndABooking(t *testing.T) {
	s := startWithBooking(t)
	otherPlayer, path := s.CreatePlayer(), "/bookings/"+s.hold.ID.String()

	otherPlayer.Get(path).RequireProblem(http.StatusNotFound, "not_found")
	otherPlayer.Post(path+"/release", nil).RequireProblem(http.StatusNotFound, "not_found")
	s.cancelAs(otherPlayer, 15000).RequireProblem(http.StatusNotFound, "not_found")

	assert.Equal(t, openapi.BookingStatusConfirmed, s.getStatus())
}

func TestRefundWhoseResponseWasLostIsNotSentAgainAfterTheKeyExpires(t *testing.T) {
	s := startWithBooking(t)
	s.cancelAs(s.player, 15000).RequireSuccess()
	s.Partner.SetFaults(fakepartner.Faults{LoseResponses: true})
	require.Error(t, s.App.RunDueJobs(t.Context()))
	s.Partner.SetFaults(fakepartner.Faults{})

	s.AdvanceAndRunJobs(25 * time.Hour)

	assert.Equal(t, fullyRefunded, s.GetLedger(s.hold.PaymentID))
	assert.Equal(t, openapi.PaymentStatusRefunded, s.player.GetBooking(s.hold.ID).Payment.Status)
}

func TestRefundPendingForADayIsLoggedAsAnErrorAndStillRetried(t *testing.T) {
	s := startWithBooking(t)
	s.cancelAs(s.player, 15000).RequireSuccess()
	s.Partner.SetFaults(fakepartner.Faults{RefuseRefunds: true})
	require.Error(t, s.App.RunDueJobs(t.Context()))
	s.Partner.SetFaults(fakepartner.Faults{})

	s.AdvanceAndRunJobs(24 * time.Hour)

	assert.Contains(t, s.GetLog(), `"level":"ERROR","msg":"refund is pending for over a day"`)
	assert.Equal(t, fullyRefunded, s.GetLedger(s.hold.PaymentID))
}
