package class_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/httpapi/openapi"
)

func TestUsedTrialFreesItsSeatAndRefusesASecondTrial(t *testing.T) {
	f := startWithClass(t)
	player := f.CreatePlayer()
	trial := f.createTrial(player, 3)

	f.advanceTo(apitest.March(3, "19:00"))

	assert.Equal(t, openapi.EnrollmentStatusUsed, player.GetEnrollment(trial.ID).Status)
	assert.Zero(t, f.getEnrolledCount())
	player.RequestEnrollmentCancellation(trial.ID, 0).RequireProblem(http.StatusConflict, "enrollment_not_cancellable")
	player.RequestTrial(f.class, apitest.MarchDate(10)).RequireProblem(http.StatusConflict, "trial_already_used")
}

func TestCancellingATrialBeforeItStartsRestoresIt(t *testing.T) {
	f := startWithClass(t)
	player := f.CreatePlayer()
	trial := f.createTrial(player, 3)
	f.advanceTo(apitest.March(3, "18:59"))

	player.RequestEnrollmentCancellation(trial.ID, 0).RequireSuccess()

	assert.Equal(t, openapi.EnrollmentStatusActive, f.createTrial(player, 10).Status)
}

func TestTrialRequestsAreValidated(t *testing.T) {
	f := startWithClass(t, withCapacity(1))
	player := f.CreatePlayer()

	for _, marchDay := range []int{4, 31, -4} {
		player.RequestTrial(f.class, apitest.MarchDate(marchDay)).RequireProblem(http.StatusBadRequest, "invalid_trial_date")
	}
	f.owner.RequestTrial(f.class, firstDate).RequireProblem(http.StatusForbidden, "own_court")

	assert.Equal(t, f.createTrial(player, 24).ID, f.createTrial(player, 24).ID, "a repeated request returns the same trial")
	f.CreatePlayer().RequestTrial(f.class, firstDate).RequireProblem(http.StatusConflict, "class_full")

	f.requestUpdate(func(input *openapi.ClassInput) { input.TrialOffered = false }).RequireSuccess()
	f.CreatePlayer().RequestTrial(f.class, firstDate).RequireProblem(http.StatusConflict, "trial_not_offered")
}

func TestConvertingATrialCountsOnce(t *testing.T) {
	f := startWithClass(t, withCapacity(1))
	player := f.CreatePlayer()
	f.createTrial(player, 10)

	hold := player.HoldSeat(f.class)
	assert.Equal(t, 1, f.getEnrolledCount())
	assert.Len(t, f.getRoster().Entries, 1)

	f.FirePaymentEvent(hold.Subscription.Payment.ID, "paid")
	assert.Equal(t, 1, f.getEnrolledCount())
	assert.Equal(t, openapi.EnrollmentKindPaid, f.getRoster().Entries[0].Kind)
}
