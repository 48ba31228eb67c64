package plan_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/httpapi/openapi"
)

func requestResume(player apitest.Client, subscriptionID uuid.UUID) apitest.Response {
	return player.Post("/subscriptions/"+subscriptionID.String()+"/resume", nil)
}

// startCancellingPlan returns on 12 March, when the second cycle's first two dates are on sale.
func startCancellingPlan(t *testing.T) (fixture, openapi.MonthlyPlan) {
	f := startFixture(t)
	plan := f.player.BuyPlan(f.court, apitest.WithPlanCard)
	f.setClock(apitest.March(12, "10:00"))
	return f, f.cancelPlan(plan)
}

func TestResumedPlanKeepsItsTimeAndRenews(t *testing.T) {
	f, plan := startCancellingPlan(t)

	requestResume(f.player, plan.ID).RequireSuccess()

	assert.Equal(t, openapi.SlotStateBooked, f.getSlotState(31))
	f.runJobsAt(firstRenewalTime)
	assert.Equal(t, []int{60000, 60000}, f.listChargedCents())
}

func TestResumedPlanSkipsADateThatWasSoldMeanwhile(t *testing.T) {
	f, plan := startCancellingPlan(t)
	f.CreatePlayer().Book(f.court, apitest.March(31, "19:00"), 1)

	requestResume(f.player, plan.ID).RequireSuccess()

	f.runJobsAt(firstRenewalTime)
	assert.Equal(t, []int{60000, 45000}, f.listChargedCents())
}

func TestResumedPlanIsToldThePriceThatChangedMeanwhile(t *testing.T) {
	f, plan := startCancellingPlan(t)
	f.setPeakPrice(18000)

	requestResume(f.player, plan.ID).RequireSuccess()

	assert.Equal(t, new(72000), f.player.GetPlan(plan.ID).NextChargeCents)
	assert.Contains(t, f.listPlayerTitles(), "Monthly plan: new price")
}

func TestResumeIsRefusedByAnotherPlanOnTheSameTime(t *testing.T) {
	f, plan := startCancellingPlan(t)
	f.CreatePlayer().BuyPlan(f.court, func(input *openapi.MonthlyPlanInput) { input.StartDate = apitest.MarchDate(31) })

	requestResume(f.player, plan.ID).RequireProblem(http.StatusConflict, "slot_taken")

	assert.Equal(t, openapi.SubscriptionStatusCancelling, f.player.GetPlan(plan.ID).Status)
}

func TestResumeLeavesAPlanWhosePaidCycleIsOverEnded(t *testing.T) {
	f, plan := startCancellingPlan(t)
	f.setClock(apitest.March(25, "10:00"))

	requestResume(f.player, plan.ID).RequireSuccess()

	assert.Equal(t, openapi.SubscriptionStatusEnded, f.player.GetPlan(plan.ID).Status)
	assert.Equal(t, openapi.SlotStateFree, f.getSlotState(31))
}

func TestOnlyItsPlayerResumesAPlan(t *testing.T) {
	f, plan := startCancellingPlan(t)

	requestResume(f.owner, plan.ID).RequireProblem(http.StatusNotFound, "not_found")
}

func TestResumedEnrollmentIsActive(t *testing.T) {
	f := startFixture(t)
	enrollment := f.player.Enroll(f.owner.CreateClass(f.court))
	f.setClock(apitest.March(12, "10:00"))
	f.player.RequestEnrollmentCancellation(enrollment.ID, 0).RequireSuccess()

	requestResume(f.player, enrollment.ID).RequireSuccess()

	assert.Equal(t, openapi.EnrollmentStatusActive, f.player.GetEnrollment(enrollment.ID).Status)
}
