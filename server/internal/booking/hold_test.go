package booking_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/dev/fakepartner"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/venue"
)

var tuesdayEvening = apitest.March(2, "19:00")

func setPeakPrice(owner apitest.Client, court openapi.Court, priceCents int) {
	input := apitest.NewCourtInput()
	input.PriceRules[0].PriceCents = priceCents
	owner.Put("/courts/"+court.ID.String(), input).RequireSuccess()
}

func TestHoldTakesItsSlotsAndIssuesAPixCode(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	player := env.CreatePlayer()

	hold := apitest.Decode[openapi.Booking](player.Post("/bookings", apitest.NewBookingInput(court, apitest.March(2, "18:00"), 2, 30000)))

	assert.Equal(t, openapi.BookingStatusHeld, hold.Status)
	assert.Equal(t, new(fakepartner.PixCode), hold.Payment.PixCode)
	assert.Equal(t, openapi.SlotStateHeld, player.GetSlotState(court, tuesdayEvening))
}

func TestPixHoldLastsFifteenMinutes(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()

	hold := env.CreatePlayer().Hold(court, tuesdayEvening, 1)

	assert.WithinDuration(t, apitest.March(1, "10:15"), hold.HoldExpiresAt, 0)
}

func TestCardHoldLastsTenMinutes(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()

	hold := env.CreatePlayer().Hold(court, tuesdayEvening, 1, apitest.WithCard)

	assert.WithinDuration(t, apitest.March(1, "10:10"), hold.HoldExpiresAt, 0)
}

func TestHoldOccupiesItsSlotUntilTheLastMicrosecond(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	player := env.CreatePlayer()
	player.Hold(court, tuesdayEvening, 1)

	env.AdvanceAndRunJobs(15*time.Minute - time.Microsecond)

	assert.Equal(t, openapi.SlotStateHeld, player.GetSlotState(court, tuesdayEvening))
}

func TestExpiredHoldIsSoldAgainBeforeTheJobRuns(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	player := env.CreatePlayer()
	expiredHold := player.Hold(court, tuesdayEvening, 1)

	env.Clock.Advance(15 * time.Minute)

	assert.Equal(t, openapi.BookingStatusExpired, player.GetBooking(expiredHold.ID).Status)
	assert.Equal(t, openapi.SlotStateFree, player.GetSlotState(court, tuesdayEvening))
	assert.Equal(t, openapi.BookingStatusHeld, env.CreatePlayer().Hold(court, tuesdayEvening, 1).Status)
}

func TestExpiryJobLeavesTheNextPlayersHold(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	env.CreatePlayer().Hold(court, tuesdayEvening, 1)
	env.Clock.Advance(15 * time.Minute)
	nextPlayer := env.CreatePlayer()
	nextPlayer.Hold(court, tuesdayEvening, 1)

	env.RunJobs()

	assert.Equal(t, openapi.SlotStateHeld, nextPlayer.GetSlotState(court, tuesdayEvening))
}

func TestOverlappingRequestOfAnotherPlayerHoldsNothing(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	env.CreatePlayer().Hold(court, apitest.March(2, "18:00"), 2)
	secondPlayer := env.CreatePlayer()

	secondPlayer.Post("/bookings", apitest.NewBookingInput(court, tuesdayEvening, 2, 30000)).RequireProblem(http.StatusConflict, "slot_taken")

	assert.Equal(t, openapi.SlotStateFree, secondPlayer.GetSlotState(court, apitest.March(2, "20:00")))
}

func TestSlotTakenOffersAnotherCourtOfTheSportThenTheClosestHours(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	for name, sport := range map[string]openapi.Sport{"Society 2": openapi.SportSociety, "Areia": openapi.SportFootvolley} {
		input := apitest.NewCourtInput()
		input.Name, input.Sports = name, []openapi.Sport{sport}
		owner.Post("/venues/"+court.VenueID.String()+"/courts", input).RequireSuccess()
	}
	env.CreatePlayer().Hold(court, apitest.March(2, "18:00"), 3)

	problem := env.CreatePlayer().Post("/bookings", apitest.NewBookingInput(court, apitest.March(2, "18:00"), 2, 30000)).
		RequireProblem(http.StatusConflict, "slot_taken")

	var offers [][]any
	for _, alternative := range *problem.Alternatives {
		offers = append(offers, []any{alternative.CourtName, alternative.Start.Format("15:04"), alternative.TotalCents})
	}
	assert.Equal(t, [][]any{{"Society 2", "18:00", 30000}, {"Society 1", "16:00", 20000}, {"Society 1", "15:00", 20000}}, offers)
}

func TestChangedPriceIsRefusedWithTheNewTotal(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	setPeakPrice(owner, court, 18000)

	problem := env.CreatePlayer().Post("/bookings", apitest.NewBookingInput(court, tuesdayEvening, 1, 15000)).
		RequireProblem(http.StatusConflict, "price_changed")

	assert.Equal(t, new(18000), problem.TotalCents)
}

func TestHoldKeepsItsPriceAfterAPriceEdit(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	player := env.CreatePlayer()
	hold := player.Hold(court, tuesdayEvening, 1)

	setPeakPrice(owner, court, 18000)
	env.FirePaymentEvent(hold.PaymentID, "paid")

	confirmed := player.GetBooking(hold.ID)
	assert.Equal(t, []int{15000, 15000, 0}, []int{confirmed.TotalCents, confirmed.PaidCents, confirmed.BalanceCents})
}

func TestDepositOfAnOddTotalRoundsUp(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	setPeakPrice(owner, court, 12995)

	confirmed := env.CreatePlayer().Book(court, tuesdayEvening, 1, apitest.WithDeposit)

	assert.Equal(t, []int{6498, 6497}, []int{confirmed.PaidCents, confirmed.BalanceCents})
}

func TestDepositIsRefusedWhereTheVenueDoesNotAllowIt(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt(func(v *venue.Venue) { v.AllowsDeposit = false })
	input := apitest.NewBookingInput(court, tuesdayEvening, 1, 15000)
	apitest.WithDeposit(&input)

	env.CreatePlayer().Post("/bookings", input).RequireProblem(http.StatusBadRequest, "deposit_not_allowed")
}

func TestOwnerCannotBookOwnCourt(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()

	owner.Post("/bookings", apitest.NewBookingInput(court, tuesdayEvening, 1, 15000)).RequireProblem(http.StatusForbidden, "own_court")
}

func TestPausedVenueTakesNoHold(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt(func(v *venue.Venue) { v.Status = venue.StatusPaused })
	player := env.CreatePlayer()

	player.Post("/bookings", apitest.NewBookingInput(court, tuesdayEvening, 1, 15000)).RequireProblem(http.StatusConflict, "venue_unavailable")

	assert.Equal(t, openapi.SlotStateBlocked, player.GetSlotState(court, tuesdayEvening))
}

func TestRangeThatIsNotOnSaleIsRefused(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	player := env.CreatePlayer()

	for _, testCase := range []struct {
		start        time.Time
		hourCount    int
		expectedCode string
	}{
		{apitest.March(1, "10:00"), 1, "slot_started"},
		{apitest.March(2, "18:30"), 1, "invalid_slot_range"},
		{apitest.March(2, "05:00"), 2, "invalid_slot_range"},
		{apitest.March(3, "00:00"), 2, "invalid_slot_range"},
		{apitest.March(2, "06:00"), 9, "invalid_slot_range"},
		{apitest.March(2, "06:00"), 0, "invalid_slot_range"},
		{apitest.March(31, "06:00"), 1, "date_out_of_range"},
	} {
		player.Post("/bookings", apitest.NewBookingInput(court, testCase.start, testCase.hourCount, 10000)).
			RequireProblem(http.StatusBadRequest, testCase.expectedCode)
	}
}

func TestSlotAfterMidnightOfTheLastBookableDateCanBeHeld(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()

	hold := env.CreatePlayer().Hold(court, apitest.March(31, "00:00"), 1)

	assert.Equal(t, apitest.MarchDate(30), hold.Date)
}

func TestReleasedHoldFreesItsSlot(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	player := env.CreatePlayer()

	released := player.ReleaseHold(player.Hold(court, tuesdayEvening, 1).ID)

	assert.Equal(t, openapi.BookingStatusCancelled, released.Status)
	assert.Equal(t, openapi.SlotStateFree, player.GetSlotState(court, tuesdayEvening))
}

func TestReleaseLeavesABookingThatWasJustPaid(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	player := env.CreatePlayer()

	result := player.ReleaseHold(player.Book(court, tuesdayEvening, 1).ID)

	assert.Equal(t, openapi.BookingStatusConfirmed, result.Status)
}

func TestHoldsListHasOnlyTheCallersLiveHolds(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	player := env.CreatePlayer()
	player.Book(court, apitest.March(2, "08:00"), 1)
	env.CreatePlayer().Hold(court, apitest.March(2, "09:00"), 1)
	hold := player.Hold(court, tuesdayEvening, 1)

	holds := apitest.Decode[[]openapi.Booking](player.Get("/holds"))

	require.Len(t, holds, 1)
	assert.Equal(t, hold, holds[0])
}
