package plan_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/dev/fakepartner"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/timerange"
	"temquadra/server/internal/venue"
)

func TestPaidPlanHasFourBookingsMarkedMonthlyAndKeepsTheFifthWeek(t *testing.T) {
	f := startFixture(t)

	plan := f.player.BuyPlan(f.court)

	require.Equal(t, []string{
		"2027-03-03 paid 15000", "2027-03-10 paid 15000", "2027-03-17 paid 15000", "2027-03-24 paid 15000",
	}, describeGames(plan.Games))
	assert.Equal(t, []int{60000}, f.listChargedCents())
	assert.WithinDuration(t, firstRenewalTime, *plan.NextChargeAt, 0)
	assert.Equal(t, &plan.ID, f.player.GetBooking(*plan.Games[0].BookingID).MonthlyPlanID)
	for _, day := range []int{3, 31} {
		entries := f.owner.GetScheduleDay(f.court, apitest.MarchDate(day)).Entries
		require.Len(t, entries, 1)
		assert.Equal(t, []any{"plan", plan.ID, f.player.User.Name}, []any{string(entries[0].Kind), entries[0].SourceID, entries[0].Name})
	}
	f.setClock(apitest.March(2, "10:00"))
	assert.Equal(t, openapi.SlotStateBooked, f.getSlotState(31))
}

func TestPlanOverABookedDateNamesItAndHoldsNothing(t *testing.T) {
	f := startFixture(t)
	f.CreatePlayer().Book(f.court, apitest.March(17, "19:00"), 1)

	problem := f.player.Post("/monthly-plans", apitest.NewPlanInput(f.court)).RequireProblem(http.StatusConflict, "slot_taken")

	assert.Equal(t, new(apitest.MarchDate(17)), problem.Date)
	assert.Equal(t, new(apitest.MarchDate(17)), f.findOption(time.Wednesday, "19:00").TakenDate)
	assert.Equal(t, openapi.SlotStateFree, f.getSlotState(3))
	assert.Empty(t, f.listChargedCents())
}

func TestPlanIsRefusedByAWeeklyReservationThatStartsAfterItsFirstCycle(t *testing.T) {
	f := startFixture(t)
	f.setClock(apitest.March(2, "10:00"))
	f.CreatePlayer().HoldPlan(f.court, func(input *openapi.MonthlyPlanInput) { input.StartDate = apitest.MarchDate(31) })

	problem := f.player.Post("/monthly-plans", apitest.NewPlanInput(f.court)).RequireProblem(http.StatusConflict, "slot_taken")

	assert.Equal(t, new(apitest.MarchDate(31)), problem.Date)
}

func TestLaterTakenDateIsSkippedAndNotCharged(t *testing.T) {
	f := startFixture(t)
	f.blockGame(38)
	expectedDates := []timerange.Date{apitest.MarchDate(38)}
	require.Equal(t, expectedDates, f.findOption(time.Wednesday, "19:00").SkippedDates)

	plan := f.player.BuyPlan(f.court)

	assert.Equal(t, expectedDates, plan.LaterSkippedDates)
	assert.Equal(t, new(45000), plan.NextChargeCents)
}

func TestOptionsOfTodayStartNextWeekOnceTheirHourHasBegun(t *testing.T) {
	f := startFixture(t)

	assert.Equal(t, apitest.MarchDate(8), f.findOption(time.Monday, "10:00").StartDate)
	assert.Equal(t, apitest.MarchDate(1), f.findOption(time.Monday, "11:00").StartDate)
}

func TestOptionStartsAfterThePlayersOwnBookingsOfThatTime(t *testing.T) {
	f := startFixture(t)
	f.player.Book(f.court, apitest.March(10, "19:00"), 1)

	option := f.findOption(time.Wednesday, "19:00")

	assert.Equal(t, apitest.MarchDate(17), option.StartDate)
	assert.Nil(t, option.TakenDate)
	assert.Equal(t, apitest.MarchDate(3), f.findOption(time.Wednesday, "20:00").StartDate)
}

func TestPlanAfterMidnightBelongsToTheDayThatOpened(t *testing.T) {
	f := startFixture(t)

	plan := f.player.BuyPlan(f.court, func(input *openapi.MonthlyPlanInput) {
		input.StartTime, input.ExpectedTotalCents = apitest.ParseTime("00:00"), 40000
	})

	assert.Equal(t, apitest.MarchDate(3), plan.Games[0].Date)
	assert.WithinDuration(t, apitest.March(4, "00:00"), plan.Games[0].Start, 0)
}

func TestInvalidPlanRequestsAreRefused(t *testing.T) {
	f := startFixture(t)
	_, courtWithoutPlans := f.CreateCourt(func(seller *venue.Venue) { seller.AllowsMonthly = false })
	cases := []struct {
		edit           func(*openapi.MonthlyPlanInput)
		expectedStatus int
		expectedCode   string
	}{
		{func(input *openapi.MonthlyPlanInput) { input.CourtID = courtWithoutPlans.ID }, 409, "plans_not_allowed"},
		{func(input *openapi.MonthlyPlanInput) { input.ExpectedTotalCents = 40000 }, 409, "price_changed"},
		{func(input *openapi.MonthlyPlanInput) { input.HourCount = 4 }, 400, "invalid_request"},
		{func(input *openapi.MonthlyPlanInput) { input.StartTime = apitest.ParseTime("19:30") }, 400, "invalid_slot_range"},
		{func(input *openapi.MonthlyPlanInput) { input.StartDate = apitest.MarchDate(0) }, 400, "slot_started"},
		{func(input *openapi.MonthlyPlanInput) { input.StartDate = apitest.MarchDate(31) }, 400, "date_out_of_range"},
	}

	for _, refusal := range cases {
		f.player.Post("/monthly-plans", apitest.NewPlanInput(f.court, refusal.edit)).RequireProblem(refusal.expectedStatus, refusal.expectedCode)
	}
	f.owner.Post("/monthly-plans", apitest.NewPlanInput(f.court)).RequireProblem(http.StatusForbidden, "own_court")
}

func TestOwnHoldsAreResumedOrReplacedAndNeverTaken(t *testing.T) {
	f := startFixture(t)
	bookingHold := f.player.Hold(f.court, apitest.March(10, "19:00"), 1)

	pixHold := f.player.HoldPlan(f.court)
	assert.Equal(t, openapi.BookingStatusCancelled, f.player.GetBooking(bookingHold.ID).Status)
	assert.Nil(t, f.findOption(time.Wednesday, "19:00").TakenDate)
	assert.Equal(t, pixHold.PaymentID, f.player.HoldPlan(f.court).PaymentID)

	cardHold := f.player.HoldPlan(f.court, apitest.WithPlanCard)
	assert.Equal(t, new(openapi.SubscriptionEndCauseReplaced), f.player.GetPlan(pixHold.ID).Subscription.EndCause)

	f.player.Hold(f.court, apitest.March(17, "19:00"), 1)
	assert.Equal(t, new(openapi.SubscriptionEndCauseReplaced), f.player.GetPlan(cardHold.ID).Subscription.EndCause)
}

func TestPlanCountsAsOneUnpaidHold(t *testing.T) {
	f := startFixture(t)
	f.player.HoldPlan(f.court)
	f.player.Hold(f.court, apitest.March(2, "19:00"), 1)

	response := f.player.Post("/bookings", apitest.NewBookingInput(f.court, apitest.March(4, "19:00"), 1, 15000))

	response.RequireProblem(http.StatusConflict, "hold_limit_reached")
}

func TestLateFirstPaymentRestoresAPlanThatIsStillFree(t *testing.T) {
	f := startFixture(t)
	hold := f.player.HoldPlan(f.court)
	f.AdvanceAndRunJobs(16 * time.Minute)
	require.Equal(t, openapi.SlotStateFree, f.getSlotState(3))

	f.FirePaymentEvent(hold.PaymentID, "paid")

	assert.Equal(t, openapi.SubscriptionStatusActive, f.player.GetPlan(hold.ID).Status)
	assert.Equal(t, openapi.SlotStateBooked, f.getSlotState(24))
}

func TestLateFirstPaymentIsRefundedWhenOneDateWasSold(t *testing.T) {
	f := startFixture(t)
	hold := f.player.HoldPlan(f.court)
	f.Clock.Advance(16 * time.Minute)
	f.CreatePlayer().Book(f.court, apitest.March(24, "19:00"), 1)

	f.FirePaymentEvent(hold.PaymentID, "paid")
	f.RunJobs()

	assert.Equal(t, fakepartner.Ledger{ChargedCents: 60000, RefundedCents: 60000}, f.GetLedger(hold.PaymentID))
	assert.Equal(t, 60000, f.player.GetPlan(hold.ID).RefundCents)
	assert.Equal(t, openapi.SlotStateFree, f.getSlotState(3))
}

func TestPlanRacingASingleBookingHasOneWinner(t *testing.T) {
	f := startFixture(t)
	instances := []*apitest.Environment{f.Environment, f.StartInstance()}

	for _, startTime := range []string{"18:00", "19:00", "20:00", "21:00"} {
		players := f.CreatePlayers(2)
		responses := apitest.SendConcurrently(2, func(index int) apitest.Response {
			client := players[index].On(instances[index])
			if index == 0 {
				return client.Post("/bookings", apitest.NewBookingInput(f.court, apitest.March(17, startTime), 1, 15000))
			}
			return client.Post("/monthly-plans", apitest.NewPlanInput(f.court, func(input *openapi.MonthlyPlanInput) {
				input.StartTime = apitest.ParseTime(startTime)
			}))
		})

		assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 1}, apitest.CountStatuses(responses))
	}
}
