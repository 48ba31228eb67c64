package booking_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"temquadra/server/dev/apitest"
	"temquadra/server/dev/fakepartner"
	"temquadra/server/internal/httpapi/openapi"
)

func TestRetryWithTheSameKeyReturnsTheSameHoldAndChargesOnce(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	player := env.CreatePlayer().WithHeader("Idempotency-Key", "attempt-1")
	hold := player.Hold(court, tuesdayEvening, 1)

	retry := player.Hold(court, tuesdayEvening, 1)
	env.FirePaymentEvent(retry.PaymentID, "paid")

	assert.Equal(t, hold, retry)
	assert.Equal(t, fakepartner.Ledger{ChargedCents: 15000}, env.GetLedger(hold.PaymentID))
}

func TestKeyReusedForAnotherRequestIsRefused(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	player := env.CreatePlayer().WithHeader("Idempotency-Key", "attempt-1")
	player.Hold(court, tuesdayEvening, 1)

	player.Post("/bookings", apitest.NewBookingInput(court, apitest.March(2, "20:00"), 1, 15000)).
		RequireProblem(http.StatusConflict, "idempotency_key_reused")
}

func TestIdenticalRequestWithANewKeyResumesTheHold(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	player := env.CreatePlayer()
	hold := player.Hold(court, tuesdayEvening, 1)
	env.Clock.Advance(5 * time.Minute)

	assert.Equal(t, hold, player.Hold(court, tuesdayEvening, 1))
}

func TestOverlappingRequestReplacesThePlayersOwnHold(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	player := env.CreatePlayer()
	firstHold := player.Hold(court, apitest.March(2, "18:00"), 2)

	player.Hold(court, tuesdayEvening, 2)

	assert.Equal(t, new(openapi.CancellationCauseReplaced), player.GetBooking(firstHold.ID).CancellationCause)
	assert.Equal(t, openapi.SlotStateFree, player.GetSlotState(court, apitest.March(2, "18:00")))
}

func TestFailedReplacementKeepsThePlayersHold(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	player := env.CreatePlayer()
	hold := player.Hold(court, tuesdayEvening, 1)
	env.CreatePlayer().Hold(court, apitest.March(2, "20:00"), 1)

	player.Post("/bookings", apitest.NewBookingInput(court, tuesdayEvening, 2, 30000)).RequireProblem(http.StatusConflict, "slot_taken")

	assert.Equal(t, hold, player.GetBooking(hold.ID))
}

func TestRefusedChargeCancelsTheBookingAndFreesTheSlot(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	player := env.CreatePlayer().WithHeader("Idempotency-Key", "attempt-1")
	env.Partner.SetFaults(fakepartner.Faults{RefuseCharges: true})

	player.Post("/bookings", apitest.NewBookingInput(court, tuesdayEvening, 1, 15000)).
		RequireProblem(http.StatusPaymentRequired, "payment_refused")

	assert.Equal(t, openapi.SlotStateFree, player.GetSlotState(court, tuesdayEvening))
	assert.Equal(t, openapi.BookingStatusCancelled, player.Hold(court, tuesdayEvening, 1).Status)
}

func TestRetryAfterALostPartnerResponseGetsThePixCode(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	player := env.CreatePlayer().WithHeader("Idempotency-Key", "attempt-1")
	env.Partner.SetFaults(fakepartner.Faults{LoseResponses: true})
	player.Post("/bookings", apitest.NewBookingInput(court, tuesdayEvening, 1, 15000)).
		RequireProblem(http.StatusServiceUnavailable, "payment_unavailable")
	env.Partner.SetFaults(fakepartner.Faults{})

	retry := player.Hold(court, tuesdayEvening, 1)

	assert.Equal(t, new(fakepartner.PixCode), retry.Payment.PixCode)
}

func TestThirdUnpaidHoldIsRefused(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	player := env.CreatePlayer()
	player.Hold(court, apitest.March(2, "08:00"), 1)
	player.Hold(court, apitest.March(2, "09:00"), 1)

	player.Post("/bookings", apitest.NewBookingInput(court, tuesdayEvening, 1, 15000)).RequireProblem(http.StatusConflict, "hold_limit_reached")
}

func TestFiveAbandonedHoldsBlockNewOnesUntilTheOldestIsAnHourOld(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	player := env.CreatePlayer()
	for range 5 {
		player.ReleaseHold(player.Hold(court, tuesdayEvening, 1).ID)
		env.Clock.Advance(time.Minute)
	}

	problem := player.Post("/bookings", apitest.NewBookingInput(court, tuesdayEvening, 1, 15000)).
		RequireProblem(http.StatusTooManyRequests, "too_many_unpaid_holds")
	env.Clock.Advance(55 * time.Minute)

	assert.Equal(t, new(55*60), problem.RetryAfterSeconds)
	assert.Equal(t, openapi.BookingStatusHeld, player.Hold(court, tuesdayEvening, 1).Status)
}

func TestPaidHoldsDoNotCountTowardsTheLimits(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	player := env.CreatePlayer()
	for day := 2; day <= 7; day++ {
		player.Book(court, apitest.March(day, "08:00"), 1)
	}

	assert.Equal(t, openapi.BookingStatusHeld, player.Hold(court, tuesdayEvening, 1).Status)
}
