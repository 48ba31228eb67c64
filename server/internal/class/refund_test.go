package class_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/httpapi/openapi"
)

func (f fixture) blockSession(marchDay int) {
	start := apitest.March(marchDay, "19:00")
	f.owner.RequestConfirmedBlock(f.court, start, start.Add(time.Hour), f.class.ID).RequireSuccess()
}

func (f fixture) moveToWeekday(weekday time.Weekday) {
	f.requestUpdate(func(input *openapi.ClassInput) { input.Weekday = int(weekday) }).RequireSuccess()
}

func (f fixture) createEnrolledPlayer() (player apitest.Client, enrollmentID uuid.UUID) {
	player = f.CreatePlayer()
	return player, player.Enroll(f.class).ID
}

func TestEndingAClassRefundsAPastDateThatTheOwnerBlocked(t *testing.T) {
	f := startWithClass(t)
	f.createEnrolledPlayer()
	f.blockSession(10)

	f.advanceTo(apitest.March(11, "10:00"))

	const fourOfFiveDatesCents = 19200
	assert.Equal(t, fourOfFiveDatesCents, f.getRoster().EndRefundCents)
}

func TestRefundDeadlineFollowsTheFirstDateThatIsNotBlocked(t *testing.T) {
	f := startWithClass(t)
	player, enrollmentID := f.createEnrolledPlayer()
	f.blockSession(3)

	f.advanceTo(apitest.March(4, "10:00"))

	player.RequestEnrollmentCancellation(enrollmentID, 24000).RequireSuccess()
}

func TestMovingAClassDoesNotRefundADateThatWasHeld(t *testing.T) {
	f := startWithClass(t)
	player, enrollmentID := f.createEnrolledPlayer()
	f.advanceTo(apitest.March(4, "10:00"))

	f.moveToWeekday(time.Sunday)

	const fourOfFiveDatesCents = 19200
	assert.Equal(t, fourOfFiveDatesCents, f.getRoster().EndRefundCents)
	player.RequestEnrollmentCancellation(enrollmentID, 0).RequireSuccess()
}

func TestMovingAClassDoesNotChargeForAnEarlierDateOfItsNewWeekday(t *testing.T) {
	f := startWithClass(t)
	player, enrollmentID := f.createEnrolledPlayer()
	f.advanceTo(apitest.March(2, "10:00"))

	f.moveToWeekday(time.Monday)

	player.RequestEnrollmentCancellation(enrollmentID, 24000).RequireSuccess()
}
