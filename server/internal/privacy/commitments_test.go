package privacy_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/httpapi/openapi"
)

// requireRefusal requires that client cannot delete the account, and returns "<kind> <link>" for each commitment.
func requireRefusal(client apitest.Client) (descriptions []string) {
	client.Delete("/me").RequireProblem(http.StatusConflict, "account_has_commitments")
	for _, commitment := range apitest.Decode[openapi.AccountCommitmentList](client.Get("/me/commitments")).Items {
		description := []string{string(commitment.Kind)}
		if commitment.Link != nil {
			description = append(description, *commitment.Link)
		}
		descriptions = append(descriptions, strings.Join(description, " "))
	}
	return descriptions
}

func TestUpcomingBookingRefusesBothSidesAndChangesNothing(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	player := env.CreatePlayer()
	bookingID := player.Book(court, apitest.March(3, "19:00"), 1).ID.String()
	otherPlayer := env.CreatePlayer()
	hold := otherPlayer.Hold(court, apitest.March(4, "19:00"), 1)

	assert.Equal(t, []string{"booking bookings/" + bookingID}, requireRefusal(player))
	assert.Equal(t, []string{"booking owner/bookings/" + bookingID, "booking owner/bookings/" + hold.ID.String()}, requireRefusal(owner))

	env.FirePaymentEvent(hold.PaymentID, "paid")
	assert.Equal(t, openapi.BookingStatusConfirmed, otherPlayer.GetBooking(hold.ID).Status)
	assert.Equal(t, openapi.SlotStateFree, player.GetSlotState(court, apitest.March(5, "19:00")))
}

func TestPendingRefundRefusesUntilItCompletes(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	player := env.CreatePlayer()
	link := "bookings/" + player.Book(court, apitest.March(3, "19:00"), 1).ID.String()
	player.Post("/"+link+"/cancel", openapi.CancellationInput{ExpectedRefundCents: 15000}).RequireSuccess()

	assert.Equal(t, []string{"refund " + link}, requireRefusal(player))
	assert.Equal(t, []string{"refund owner/" + link}, requireRefusal(owner))

	env.RunJobs()
	player.Delete("/me").RequireSuccess()
}

func TestCustomersBookingsRefuseTheOwner(t *testing.T) {
	owner, court := apitest.Start(t).CreateCourt()
	owner.RequestCustomerBooking(court, apitest.March(2, "10:00")).RequireSuccess()
	owner.RequestCustomerBooking(court, apitest.March(2, "12:00"), apitest.WithWeeklyRepeat).RequireSuccess()

	assert.Equal(t, []string{"customer", "customer"}, requireRefusal(owner))
}

func TestActivePlanRefusesBothSides(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	player := env.CreatePlayer()
	link := "plans/" + player.BuyPlan(court).ID.String()

	assert.Contains(t, requireRefusal(player), "plan "+link)
	assert.Contains(t, requireRefusal(owner), "plan owner/"+link)
}

func TestEnrollmentAndUpcomingTrialRefuseBothSides(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	class, student, visitor := owner.CreateClass(court), env.CreatePlayer(), env.CreatePlayer()
	enrollment := student.Enroll(class)
	trial := apitest.Decode[openapi.Enrollment](visitor.RequestTrial(class, apitest.MarchDate(3)))

	assert.Equal(t, []string{"enrollment enrollments/" + enrollment.ID.String()}, requireRefusal(student))
	assert.Equal(t, []string{"trial enrollments/" + trial.ID.String()}, requireRefusal(visitor))
	rosterLink := "owner/classes/" + class.ID.String()
	assert.Equal(t, []string{"enrollment " + rosterLink, "trial " + rosterLink}, requireRefusal(owner))
}

func TestCancelledEnrollmentRefusesOnlyTheOwnerUntilItEnds(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	class, student := owner.CreateClass(court), env.CreatePlayer()
	enrollment := student.Enroll(class)
	env.Clock.Set(apitest.March(11, "10:00"))
	student.RequestEnrollmentCancellation(enrollment.ID, 0).RequireSuccess()

	student.Delete("/me").RequireSuccess()
	assert.Equal(t, []string{"enrollment owner/classes/" + class.ID.String()}, requireRefusal(owner))

	env.AdvanceAndRunJobs(31 * 24 * time.Hour)
	owner.Delete("/me").RequireSuccess()
	assert.Empty(t, findTablesContaining(t, env, "Marina Alves"))
}
