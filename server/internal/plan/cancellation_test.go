package plan_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/dev/fakepartner"
	"temquadra/server/internal/httpapi/openapi"
)

func TestCancellingOneDateRefundsItsShareAndPutsItOnSale(t *testing.T) {
	f := startFixture(t)
	plan := f.player.BuyPlan(f.court)

	f.player.Post("/bookings/"+plan.Games[1].BookingID.String()+"/cancel", openapi.CancellationInput{ExpectedRefundCents: 15000}).RequireSuccess()
	f.RunJobs()

	assert.Equal(t, fakepartner.Ledger{ChargedCents: 60000, RefundedCents: 15000}, f.GetLedger(plan.PaymentID))
	assert.Equal(t, openapi.BookingStatusConfirmed, f.CreatePlayer().Book(f.court, apitest.March(10, "19:00"), 1).Status)
	assert.Equal(t, []string{
		"2027-03-03 paid 15000", "2027-03-10 cancelled 15000", "2027-03-17 paid 15000", "2027-03-24 paid 15000",
	}, describeGames(f.player.GetPlan(plan.ID).Games))
}

func TestCancelledPlanKeepsOnlyItsPaidDatesAndIsNotChargedAgain(t *testing.T) {
	f := startFixture(t)
	plan := f.player.BuyPlan(f.court, apitest.WithPlanCard)
	f.setClock(apitest.March(12, "10:00"))

	cancellingPlan := f.cancelPlan(plan)

	assert.Equal(t, openapi.SubscriptionStatusCancelling, cancellingPlan.Status)
	assert.Equal(t, []string{"2027-03-17 paid 15000", "2027-03-24 paid 15000"}, describeGames(cancellingPlan.Games))
	assert.Equal(t, openapi.SlotStateFree, f.getSlotState(31))
	f.runJobsAt(firstGraceEnd)
	assert.Equal(t, openapi.SubscriptionStatusEnded, f.player.GetPlan(plan.ID).Status)
	assert.Equal(t, []int{60000}, f.listChargedCents())
}

func TestOwnerEndsAPlanAndRefundsItsFutureDatesOnce(t *testing.T) {
	f := startFixture(t)
	plan := f.player.BuyPlan(f.court)
	f.setClock(apitest.March(10, "12:00"))
	path := "/owner/monthly-plans/" + plan.ID.String() + "/end"
	problem := f.owner.Post(path, openapi.PlanEndInput{Reason: "Reforma", ExpectedRefundCents: 60000}).RequireProblem(http.StatusConflict, "refund_changed")
	require.Equal(t, new(45000), problem.RefundCents)

	for range 2 {
		f.owner.Post(path, openapi.PlanEndInput{Reason: "Reforma", ExpectedRefundCents: 45000}).RequireSuccess()
	}
	f.RunJobs()

	assert.Equal(t, fakepartner.Ledger{ChargedCents: 60000, RefundedCents: 45000}, f.GetLedger(plan.PaymentID))
	assert.Equal(t, openapi.SlotStateFree, f.getSlotState(10))
	assert.Equal(t, openapi.SlotStateFree, f.getSlotState(31))
	assert.Contains(t, f.listPlayerTitles(), "Monthly plan: ended by the venue")
}

func TestPlanIsHiddenFromOtherUsersAndItsCardFromTheOwner(t *testing.T) {
	f := startFixture(t)
	plan := f.player.BuyPlan(f.court, apitest.WithPlanCard)
	otherOwner, path := f.CreateOwner(), "/monthly-plans/"+plan.ID.String()
	f.runJobsAt(apitest.March(2, "10:00"))

	otherOwner.Get(path).RequireProblem(http.StatusNotFound, "not_found")
	otherOwner.Post(path+"/cancel", nil).RequireProblem(http.StatusNotFound, "not_found")
	otherOwner.RequestRenewal(plan.ID, openapi.PaymentMethodPix, 60000).RequireProblem(http.StatusNotFound, "not_found")
	otherOwner.Get("/owner"+path).RequireProblem(http.StatusForbidden, "forbidden")
	otherOwner.Post("/owner"+path+"/end", openapi.PlanEndInput{Reason: "Reforma"}).RequireProblem(http.StatusForbidden, "forbidden")
	assert.NotNil(t, plan.Subscription.SavedCard)
	assert.Nil(t, apitest.Decode[openapi.OwnerPlan](f.owner.Get("/owner"+path)).Plan.Subscription.SavedCard)
}

func TestListHasPaidPlansWithTheEndedOnesLast(t *testing.T) {
	f := startFixture(t)
	startAt := func(startTime string) func(*openapi.MonthlyPlanInput) {
		return func(input *openapi.MonthlyPlanInput) { input.StartTime = apitest.ParseTime(startTime) }
	}
	activePlan, endedPlan := f.player.BuyPlan(f.court), f.player.BuyPlan(f.court, startAt("20:00"))
	f.owner.Post("/owner/monthly-plans/"+endedPlan.ID.String()+"/end", openapi.PlanEndInput{Reason: "Reforma", ExpectedRefundCents: 60000}).RequireSuccess()
	f.player.HoldPlan(f.court, startAt("21:00"))

	firstPage := apitest.Decode[openapi.MonthlyPlanPage](f.player.Get("/monthly-plans"))
	laterPage := apitest.Decode[openapi.MonthlyPlanPage](f.player.Get("/monthly-plans?cursor=" + activePlan.ID.String()))

	require.Len(t, firstPage.Items, 2)
	assert.Equal(t, activePlan.ID, firstPage.Items[0].ID)
	assert.Equal(t, firstPage.Items[1:], laterPage.Items)
}

func TestOwnersReasonIsOnTheCancelledDatesAndInNoNotification(t *testing.T) {
	f := startFixture(t)
	plan := f.player.BuyPlan(f.court)
	input := openapi.PlanEndInput{Reason: "Fale com Roberto", ExpectedRefundCents: 60000}

	f.owner.Post("/owner/monthly-plans/"+plan.ID.String()+"/end", input).RequireSuccess()

	assert.Equal(t, &input.Reason, f.player.GetBooking(*plan.Games[0].BookingID).CancellationReason)
	notifications := f.player.Get("/notifications")
	notifications.RequireSuccess()
	assert.NotContains(t, string(notifications.Body), "Roberto")
}

func TestOwnersReasonIsOnAPlanWithNoFuturePaidDate(t *testing.T) {
	f := startFixture(t)
	plan := f.player.BuyPlan(f.court)
	f.setClock(apitest.March(25, "10:00"))

	f.owner.Post("/owner/monthly-plans/"+plan.ID.String()+"/end", openapi.PlanEndInput{Reason: " Reforma "}).RequireSuccess()

	assert.Equal(t, new("Reforma"), f.player.GetPlan(plan.ID).EndReason)
}

func TestEnrollmentRouteDoesNotReleaseAPlan(t *testing.T) {
	f := startFixture(t)
	hold := f.player.HoldPlan(f.court)

	f.player.Post("/enrollments/"+hold.ID.String()+"/release", nil).RequireProblem(http.StatusNotFound, "not_found")

	assert.Equal(t, openapi.SubscriptionStatusHeld, f.player.GetPlan(hold.ID).Status)
}

func TestBlockOverAPaidDateRefundsOnlyThatDate(t *testing.T) {
	f := startFixture(t)
	plan := f.player.BuyPlan(f.court)

	f.owner.Post("/courts/"+f.court.ID.String()+"/blocks", apitest.Object{
		"start": apitest.March(10, "18:00"), "end": apitest.March(10, "22:00"), "reason": "Troca da rede",
		"confirmedSourceIds": []string{plan.Games[1].BookingID.String()},
	}).RequireSuccess()
	f.RunJobs()

	assert.Equal(t, fakepartner.Ledger{ChargedCents: 60000, RefundedCents: 15000}, f.GetLedger(plan.PaymentID))
	assert.Equal(t, openapi.SubscriptionStatusActive, f.player.GetPlan(plan.ID).Status)
}
