package privacy_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/dev/fakeoidc"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/venue"
)

func TestDeletionLeavesNoPersonalDataInAnyTable(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	user, _ := createUserWithHistory(env, court)
	for _, value := range personalValues {
		require.NotEmpty(t, findTablesContaining(t, env, value), value)
	}

	user.Delete("/me").RequireSuccess()

	for _, value := range personalValues {
		assert.Empty(t, findTablesContaining(t, env, value), value)
	}
}

func TestDeletedUserIsReferencedOnlyByFinancialRecords(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	user, booking := createUserWithHistory(env, court)

	user.Delete("/me").RequireSuccess()

	user.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
	assert.ElementsMatch(t, []string{"users", "bookings", "payments"}, findTablesContaining(t, env, booking.PlayerID.String()))
}

func TestSameAddressSignsUpAfreshAfterDeletion(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	user, booking := createUserWithHistory(env, court)
	user.Delete("/me").RequireSuccess()

	newUser := env.SignInWithProvider(env.Apple, fakeoidc.Login{Email: userEmail}).Session.User

	assert.NotEqual(t, booking.PlayerID, newUser.ID)
	assert.False(t, newUser.IsProfileComplete)
}

func TestOwnerKeepsTheBookingOfADeletedPlayer(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	user, booking := createUserWithHistory(env, court)

	user.Delete("/me").RequireSuccess()

	keptBooking := owner.GetBooking(booking.ID)
	assert.Equal(t, 15000, keptBooking.PaidCents)
	assert.Equal(t, &openapi.PlayerContact{}, keptBooking.Player)
}

func TestOwnersTotalsAreUnchangedByAPlayersDeletion(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	user, _ := createUserWithHistory(env, court)
	dashboardPath := "/venues/" + court.VenueID.String() + "/dashboard"
	expectedDashboard := apitest.Decode[openapi.Dashboard](owner.Get(dashboardPath))
	require.Equal(t, 15000, expectedDashboard.RevenueCents)

	user.Delete("/me").RequireSuccess()

	assert.Equal(t, expectedDashboard, apitest.Decode[openapi.Dashboard](owner.Get(dashboardPath)))
}

func TestAppleTokenIsRevokedAfterAnOutage(t *testing.T) {
	env := apitest.Start(t)
	user := env.NewClient(env.SignInWithProvider(env.Apple, fakeoidc.Login{Email: userEmail}).Session.Token)
	env.Apple.SetDown(true)
	user.Delete("/me").RequireSuccess()
	require.Error(t, env.App.RunDueJobs(t.Context()))

	env.Apple.SetDown(false)
	env.AdvanceAndRunJobs(time.Minute)
	env.AdvanceAndRunJobs(time.Hour)

	assert.Equal(t, []string{userEmail}, env.Apple.ListRevokedEmails())
}

func TestLatePaymentOfADeletedPlayerIsRefundedWithoutANotification(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	player := env.CreatePlayer()
	hold := player.Hold(court, apitest.March(2, "19:00"), 1)
	env.AdvanceAndRunJobs(16 * time.Minute)
	player.Delete("/me").RequireSuccess()

	env.FirePaymentEvent(hold.PaymentID, "paid")
	env.RunJobs()

	assert.Equal(t, 15000, env.GetLedger(hold.PaymentID).RefundedCents)
	assert.Equal(t, openapi.SlotStateFree, owner.GetSlotState(court, hold.Start))
	assert.Empty(t, env.Mail.ListMessages(""))
}

func TestDeletingAnOwnerClosesTheVenueAndKeepsPlayersHistory(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	owner.RequestCustomerBooking(court, apitest.March(2, "10:00")).RequireSuccess()
	player, booking := createUserWithHistory(env, court)

	owner.Delete("/me").RequireSuccess()

	player.Get("/venues/"+court.VenueID.String()).RequireProblem(http.StatusNotFound, "not_found")
	assert.Equal(t, "Arena Teste", player.GetBooking(booking.ID).Venue.Name)
	assert.Empty(t, findTablesContaining(t, env, "Seu Jorge"))
}

func TestDeletingAnOwnerErasesTheReasonForEndingAPlan(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	plan := env.CreatePlayer().BuyPlan(court)
	input := openapi.PlanEndInput{Reason: "Reforma do Seu Jorge", ExpectedRefundCents: 60000}
	owner.Post("/owner/monthly-plans/"+plan.ID.String()+"/end", input).RequireSuccess()
	env.RunJobs()

	owner.Delete("/me").RequireSuccess()

	assert.Empty(t, findTablesContaining(t, env, input.Reason))
}

func TestDeletingAnOwnerDeletesTheVenuesPhotos(t *testing.T) {
	env := apitest.Start(t)
	photoID, err := env.App.Services.Venues.StorePhoto(t.Context(), venue.PhotoRenditions{venue.PhotoFull: []byte("jpeg")})
	require.NoError(t, err)
	owner, _ := env.CreateCourt(func(newVenue *venue.Venue) { newVenue.PhotoIDs = []uuid.UUID{photoID} })

	owner.Delete("/me").RequireSuccess()
	env.RunJobs()

	env.NewClient("").Get("/photos/"+photoID.String()).RequireProblem(http.StatusNotFound, "not_found")
}

func TestDeletionAndAHoldAtTheVenueNeverBothSucceed(t *testing.T) {
	env := apitest.Start(t)
	for range 5 {
		owner, court := env.CreateCourt()
		player := env.CreatePlayer()

		responses := apitest.SendConcurrently(2, func(index int) apitest.Response {
			if index == 0 {
				return owner.Delete("/me")
			}
			return player.Post("/bookings", apitest.NewBookingInput(court, apitest.March(2, "19:00"), 1, 15000))
		})

		assert.Contains(t, []map[int]int{
			{http.StatusNoContent: 1, http.StatusNotFound: 1},
			{http.StatusConflict: 1, http.StatusCreated: 1},
		}, apitest.CountStatuses(responses))
	}
}
