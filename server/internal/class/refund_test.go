package class_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/httpapi/openapi"
)

// dateShareCents is the worth of each of the five dates of the first month.
const dateShareCents = 4800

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

func (f fixture) getRefundedCents(player apitest.Client, enrollmentID uuid.UUID) int {
	f.RunJobs()
	return f.GetLedger(player.GetEnrollment(enrollmentID).Subscription.Payment.ID).RefundedCents
}

func TestBlockedDateRefundsItsShareOfThePaidMonth(t *testing.T) {
	f := startWithClass(t)
	player, enrollmentID := f.createEnrolledPlayer()

	f.blockSession(10)

	assert.Regexp(t, `There is no class on 10/03 19:00. Refund: R\$.48,00.`, f.getLastNotificationBody(player))
	assert.Equal(t, dateShareCents, f.getRefundedCents(player, enrollmentID))
}

func TestBlockOverEveryDateRefundsExactlyThePayment(t *testing.T) {
	const indivisiblePriceCents = 12999
	f := startWithClass(t, func(input *openapi.ClassInput) { input.MonthlyPriceCents = indivisiblePriceCents })
	player, enrollmentID := f.createEnrolledPlayer()

	f.owner.RequestConfirmedBlock(f.court, apitest.March(2, "00:00"), apitest.March(40, "00:00"), f.class.ID).RequireSuccess()

	assert.Equal(t, indivisiblePriceCents, player.GetEnrollment(enrollmentID).RefundedCents)
}

func TestDateBlockedBeforeTheEnrollmentIsRefundedOnPayment(t *testing.T) {
	f := startWithClass(t)
	f.blockSession(10)

	player, enrollmentID := f.createEnrolledPlayer()

	assert.Contains(t, string(player.Get("/notifications").Body), "48,00")
	assert.Equal(t, dateShareCents, f.getRefundedCents(player, enrollmentID))
}

func TestBlockedDateOfALaterMonthIsRefundedOnItsRenewal(t *testing.T) {
	f := startWithClass(t)
	player, enrollmentID := f.createEnrolledPlayer()
	f.blockSession(38)
	assert.Contains(t, f.getLastNotificationBody(player), "once its month is paid")
	assert.Zero(t, f.getRefundedCents(player, enrollmentID))
	f.advanceTo(apitest.March(32, "09:00"))

	renewal := apitest.Decode[openapi.Renewal](player.RequestRenewal(enrollmentID, openapi.PaymentMethodPix, 24000))
	f.FirePaymentEvent(renewal.Payment.ID, "paid")

	const oneOfFourDatesCents = 6000
	assert.Equal(t, oneOfFourDatesCents, f.getRefundedCents(player, enrollmentID))
}

func TestCancellingPlayerIsNotToldOfADateAfterTheirMonth(t *testing.T) {
	f := startWithClass(t)
	player, enrollmentID := f.createEnrolledPlayer()
	f.advanceTo(apitest.March(4, "10:00"))
	player.RequestEnrollmentCancellation(enrollmentID, 0).RequireSuccess()

	f.blockSession(38)

	assert.NotContains(t, f.getLastNotificationBody(player), "There is no class")
}

func TestEndingAClassDoesNotRefundABlockedDateTwice(t *testing.T) {
	f := startWithClass(t)
	f.createEnrolledPlayer()
	f.blockSession(10)

	f.advanceTo(apitest.March(11, "10:00"))

	assert.Equal(t, 3*dateShareCents, f.getRoster().EndRefundCents)
}

func TestRefundDeadlineFollowsTheFirstDateThatIsNotBlocked(t *testing.T) {
	f := startWithClass(t)
	player, enrollmentID := f.createEnrolledPlayer()
	f.blockSession(3)
	f.advanceTo(apitest.March(4, "10:00"))

	player.RequestEnrollmentCancellation(enrollmentID, 4*dateShareCents).RequireSuccess()

	assert.Equal(t, 24000, player.GetEnrollment(enrollmentID).RefundedCents)
}

func TestMovedClassKeepsItsSkippedWeekWithoutASecondRefund(t *testing.T) {
	f := startWithClass(t)
	player, enrollmentID := f.createEnrolledPlayer()
	f.blockSession(10)

	f.moveToWeekday(time.Tuesday)

	assert.Equal(t, apitest.MarchDate(16), player.GetClass(f.class).NextSessions[1].Date)
	assert.Equal(t, dateShareCents, f.getRefundedCents(player, enrollmentID))
}

func TestBlockOverASkippedDateDoesNotRefuseALongerClass(t *testing.T) {
	f := startWithClass(t)
	f.blockSession(10)

	f.requestUpdate(func(input *openapi.ClassInput) { input.DurationMin = 90 }).RequireSuccess()
}

func TestMovedClassStillCountsAPastSkippedDate(t *testing.T) {
	f := startWithClass(t)
	f.createEnrolledPlayer()
	f.blockSession(10)
	f.advanceTo(apitest.March(11, "10:00"))

	f.moveToWeekday(time.Monday)
	f.moveToWeekday(time.Tuesday)

	assert.Equal(t, 3*dateShareCents, f.getRoster().EndRefundCents)
}

func TestSkippedDateThatMovesIntoThePaidMonthIsRefunded(t *testing.T) {
	f := startWithClass(t, func(input *openapi.ClassInput) { input.Weekday = int(time.Thursday) })
	player, enrollmentID := f.createEnrolledPlayer()
	f.blockSession(32)

	f.moveToWeekday(time.Wednesday)

	assert.Equal(t, dateShareCents, f.getRefundedCents(player, enrollmentID))
}

func TestMovingAClassDoesNotRefundADateThatWasHeld(t *testing.T) {
	f := startWithClass(t)
	player, enrollmentID := f.createEnrolledPlayer()
	f.advanceTo(apitest.March(4, "10:00"))

	f.moveToWeekday(time.Sunday)

	assert.Equal(t, 4*dateShareCents, f.getRoster().EndRefundCents)
	player.RequestEnrollmentCancellation(enrollmentID, 0).RequireSuccess()
}

func TestMovingAClassDoesNotChargeForAnEarlierDateOfItsNewWeekday(t *testing.T) {
	f := startWithClass(t)
	player, enrollmentID := f.createEnrolledPlayer()
	f.advanceTo(apitest.March(2, "10:00"))

	f.moveToWeekday(time.Monday)

	player.RequestEnrollmentCancellation(enrollmentID, 24000).RequireSuccess()
}
