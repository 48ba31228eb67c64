package realtime_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/httpapi/openapi"
)

var wednesdayEvening = apitest.March(3, "19:00")

func readCloseCode(t *testing.T, connection apitest.LiveConnection) int {
	t.Helper()
	for {
		if _, _, err := connection.Socket.ReadMessage(); err != nil {
			var closeError *websocket.CloseError
			require.ErrorAs(t, err, &closeError)
			return closeError.Code
		}
	}
}

func TestEveryChangeOfACourtReachesAViewerOnAnotherInstance(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	player := env.CreatePlayer()
	viewer := env.CreatePlayer().On(env.StartInstance()).ConnectLive(court.VenueID)
	var hold openapi.Booking

	// Each change sends one message, so a missing one makes the last wait time out.
	for _, change := range []func(){
		func() { player.Hold(court, wednesdayEvening, 1) },
		func() { env.AdvanceAndRunJobs(15 * time.Minute) },
		func() { hold = player.Hold(court, wednesdayEvening, 1) },
		func() { env.FirePaymentEvent(hold.PaymentID, "paid") },
		func() {
			player.Post("/bookings/"+hold.ID.String()+"/cancel", openapi.CancellationInput{ExpectedRefundCents: 15000}).RequireSuccess()
		},
		func() { owner.RequestBlock(court, wednesdayEvening, wednesdayEvening.Add(time.Hour)).RequireSuccess() },
		func() { owner.Put("/courts/"+court.ID.String(), apitest.NewCourtInput()).RequireSuccess() },
	} {
		change()

		assert.Equal(t, &court.ID, viewer.WaitForChange("slots").ID)
	}
}

func TestPaymentReachesThePlayersOwnConnection(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	player := env.CreatePlayer()
	connection := player.ConnectLive()
	hold := player.Hold(court, wednesdayEvening, 1)
	connection.WaitForChange("bookings")

	env.FirePaymentEvent(hold.PaymentID, "paid")

	assert.Equal(t, new("bookings"), connection.WaitForType("changed").Resource)
}

func TestViewerHearsNothingOfOtherVenuesOrUsers(t *testing.T) {
	env := apitest.Start(t)
	_, otherCourt := env.CreateCourt()
	player := env.CreatePlayer()
	_, court := env.CreateCourt()
	viewer := env.CreatePlayer().ConnectLive(court.VenueID, player.User.ID)

	player.Hold(otherCourt, wednesdayEvening, 1)
	player.Hold(court, wednesdayEvening, 1)

	// The creation of the court may still be on its way.
	message := viewer.WaitForType("changed")
	if *message.Resource == "venues" {
		message = viewer.WaitForType("changed")
	}
	assert.Equal(t, &court.ID, message.ID)
}

func TestRevokedTokenIsRefused(t *testing.T) {
	env := apitest.Start(t)
	player := env.CreatePlayer()
	player.Delete("/auth/sessions/current").RequireSuccess()

	assert.Equal(t, 4401, readCloseCode(t, player.DialLive()))
}

func TestTwentyFirstSubscriptionClosesTheConnection(t *testing.T) {
	env := apitest.Start(t)
	connection := env.CreatePlayer().ConnectLive()

	for range 21 {
		require.NoError(t, connection.Socket.WriteJSON(apitest.Object{"type": "subscribe", "venueId": uuid.New()}))
	}

	assert.Equal(t, websocket.ClosePolicyViolation, readCloseCode(t, connection))
}

func TestEleventhConnectionOfAUserIsRefused(t *testing.T) {
	env := apitest.Start(t)
	player := env.CreatePlayer()
	for range 10 {
		player.ConnectLive()
	}

	assert.Equal(t, websocket.CloseTryAgainLater, readCloseCode(t, player.DialLive()))
}

func TestUpdatesResumeAfterTheListenerLosesItsDatabaseConnection(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	viewer := env.CreatePlayer().ConnectLive(court.VenueID)

	require.NoError(t, env.App.DB.Exec(
		"SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'listen %'").Error)
	viewer.WaitForType("ready")
	env.CreatePlayer().Hold(court, wednesdayEvening, 1)

	assert.Equal(t, &court.ID, viewer.WaitForChange("slots").ID)
}
