package class_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/venue"
)

func raceForSeat(f fixture, playerCount int) map[int]int {
	players := f.CreatePlayers(playerCount)
	instances := []*apitest.Environment{f.Environment, f.StartInstance()}
	return apitest.CountStatuses(apitest.SendConcurrently(playerCount, func(index int) apitest.Response {
		return players[index].On(instances[index%2]).RequestSeat(f.class, openapi.PaymentMethodPix)
	}))
}

func TestThirtyTwoPlayersRacingForTheLastSeatGetOneSeat(t *testing.T) {
	f := startWithClass(t, withCapacity(2))
	f.CreatePlayer().Enroll(f.class)

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 31}, raceForSeat(f, 32))
	assert.Equal(t, 2, f.getEnrolledCount())
}

func TestEnrollmentCancelledTwiceFreesOneSeatOfAFullClass(t *testing.T) {
	f := startWithClass(t)
	for _, player := range f.CreatePlayers(7) {
		player.Enroll(f.class)
	}
	player := f.CreatePlayer()
	enrollment := player.Enroll(f.class)

	player.RequestEnrollmentCancellation(enrollment.ID, 24000).RequireSuccess()
	player.RequestEnrollmentCancellation(enrollment.ID, 24000).RequireSuccess()
	f.RunJobs()

	assert.Equal(t, 7, f.getEnrolledCount())
	assert.Equal(t, 24000, f.GetLedger(enrollment.Subscription.Payment.ID).RefundedCents)
	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 1}, raceForSeat(f, 2))
}

func TestOwnHoldIsResumedOrReplacedInAFullClass(t *testing.T) {
	f := startWithClass(t, withCapacity(1))
	player := f.CreatePlayer()
	hold := player.HoldSeat(f.class)

	assert.Equal(t, hold.ID, player.HoldSeat(f.class).ID)

	player.RequestSeat(f.class, openapi.PaymentMethodCard).RequireSuccess()
	assert.Equal(t, openapi.EnrollmentStatusCancelled, player.GetEnrollment(hold.ID).Status)
	assert.Equal(t, 1, f.getEnrolledCount())
}

func TestHoldIsListedUntilItExpires(t *testing.T) {
	f := startWithClass(t)
	player := f.CreatePlayer()
	hold := player.HoldSeat(f.class)
	assert.Equal(t, []openapi.Enrollment{hold}, apitest.Decode[[]openapi.Enrollment](player.Get("/enrollment-holds")))

	f.Clock.Advance(15 * time.Minute)

	assert.Empty(t, apitest.Decode[[]openapi.Enrollment](player.Get("/enrollment-holds")))
}

func TestRosterOmitsAPlayerUntilTheHoldIsPaid(t *testing.T) {
	f := startWithClass(t)
	hold := f.CreatePlayer().HoldSeat(f.class)
	assert.Empty(t, f.getRoster().Entries)

	f.FirePaymentEvent(hold.Subscription.Payment.ID, "paid")

	assert.Len(t, f.getRoster().Entries, 1)
}

func TestSeatRequestsAreValidated(t *testing.T) {
	f := startWithClass(t)
	player, otherPlayer := f.CreatePlayer(), f.CreatePlayer()
	enrollment := player.Enroll(f.class)

	player.RequestSeat(f.class, openapi.PaymentMethodPix).RequireProblem(http.StatusConflict, "already_enrolled")
	f.owner.RequestSeat(f.class, openapi.PaymentMethodPix).RequireProblem(http.StatusForbidden, "own_court")
	otherPlayer.Get("/enrollments/"+enrollment.ID.String()).RequireProblem(http.StatusNotFound, "not_found")
	otherPlayer.RequestEnrollmentCancellation(enrollment.ID, 24000).RequireProblem(http.StatusNotFound, "not_found")

	f.requestUpdate(func(input *openapi.ClassInput) { input.MonthlyPriceCents = 26000 }).RequireSuccess()
	otherPlayer.RequestSeat(f.class, openapi.PaymentMethodPix).RequireProblem(http.StatusConflict, "price_changed")

	f.App.DB.Model(&venue.Venue{ID: f.class.VenueID}).Update("status", venue.StatusPaused)
	otherPlayer.RequestSeat(f.class, openapi.PaymentMethodPix).RequireProblem(http.StatusConflict, "venue_unavailable")
}

func TestLatePaymentTakesTheLastSeatAndTheNextIsRefunded(t *testing.T) {
	f := startWithClass(t, withCapacity(1))
	firstPlayer, secondPlayer := f.CreatePlayer(), f.CreatePlayer()
	firstHold := firstPlayer.HoldSeat(f.class)
	f.Clock.Advance(15 * time.Minute)
	secondHold := secondPlayer.HoldSeat(f.class)
	f.AdvanceAndRunJobs(15 * time.Minute)

	f.FirePaymentEvent(firstHold.Subscription.Payment.ID, "paid")
	f.FirePaymentEvent(secondHold.Subscription.Payment.ID, "paid")

	assert.Equal(t, openapi.EnrollmentStatusActive, firstPlayer.GetEnrollment(firstHold.ID).Status)
	assert.Equal(t, 24000, secondPlayer.GetEnrollment(secondHold.ID).RefundedCents)
	assert.Equal(t, 1, f.getEnrolledCount())
}

func TestLateCancellationKeepsTheSeatUntilThePaidMonthEnds(t *testing.T) {
	f := startWithClass(t)
	player := f.CreatePlayer()
	enrollment := player.Enroll(f.class)
	f.advanceTo(apitest.March(2, "19:01"))

	player.RequestEnrollmentCancellation(enrollment.ID, 24000).RequireProblem(http.StatusConflict, "refund_changed")
	cancelled := apitest.Decode[openapi.Enrollment](player.RequestEnrollmentCancellation(enrollment.ID, 0))

	assert.Equal(t, openapi.EnrollmentStatusCancelling, cancelled.Status)
	assert.Equal(t, 1, f.getEnrolledCount())
	f.Clock.Advance(apitest.March(32, "00:00").Sub(f.Clock.Now()))
	assert.Zero(t, f.getEnrolledCount())
}

func TestEnrollmentRenewsOnItsDayAtAnAnnouncedPrice(t *testing.T) {
	f := startWithClass(t)
	player := f.CreatePlayer()
	enrollment := player.Enroll(f.class)
	f.requestUpdate(func(input *openapi.ClassInput) { input.MonthlyPriceCents = 26000 }).RequireSuccess()
	f.advanceTo(apitest.March(32, "09:00"))

	renewal := apitest.Decode[openapi.Renewal](player.Post("/subscriptions/"+enrollment.ID.String()+"/renewals",
		openapi.RenewalInput{Method: openapi.PaymentMethodPix, ExpectedTotalCents: 26000}))
	f.FirePaymentEvent(renewal.Payment.ID, "paid")

	assert.Equal(t, "2027-05-01", player.GetEnrollment(enrollment.ID).Subscription.PaidUntil.Format(time.DateOnly))
}

func TestUnpaidRenewalFreesTheSeatAfterThreeDays(t *testing.T) {
	f := startWithClass(t)
	f.CreatePlayer().Enroll(f.class)
	f.advanceTo(apitest.March(32, "09:00"))

	f.advanceTo(apitest.March(35, "08:00"))
	assert.Equal(t, 1, f.getEnrolledCount())

	f.advanceTo(apitest.March(35, "09:00"))
	assert.Zero(t, f.getEnrolledCount())
}
