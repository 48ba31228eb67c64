package booking_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/httpapi/openapi"
)

// listBookingIDs follows the cursors of scope to its last page.
func listBookingIDs(player apitest.Client, scope string) []uuid.UUID {
	var bookingIDs []uuid.UUID
	for cursorQuery := ""; ; {
		page := apitest.Decode[openapi.BookingPage](player.Get("/bookings?scope=" + scope + cursorQuery))
		for _, item := range page.Items {
			bookingIDs = append(bookingIDs, item.ID)
		}
		if page.NextCursor == nil {
			return bookingIDs
		}
		cursorQuery = "&cursor=" + *page.NextCursor
	}
}

func TestUpcomingListsOwnConfirmedBookingsSoonestFirst(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	player := env.CreatePlayer()
	later := player.Book(court, apitest.March(4, "19:00"), 1)
	sooner := player.Book(court, apitest.March(2, "19:00"), 1)
	player.Hold(court, apitest.March(3, "19:00"), 1)
	env.CreatePlayer().Book(court, apitest.March(5, "19:00"), 1)

	assert.Equal(t, []uuid.UUID{sooner.ID, later.ID}, listBookingIDs(player, "upcoming"))
	assert.Empty(t, listBookingIDs(player, "past"))
}

func TestBookingMovesToPastWhenItEnds(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	player := env.CreatePlayer()
	expectedIDs := []uuid.UUID{player.Book(court, apitest.March(1, "11:00"), 1).ID}

	env.Clock.Advance(2*time.Hour - time.Second)
	assert.Equal(t, expectedIDs, listBookingIDs(player, "upcoming"))

	env.Clock.Advance(time.Second)
	assert.Empty(t, listBookingIDs(player, "upcoming"))
	assert.Equal(t, expectedIDs, listBookingIDs(player, "past"))
}

func TestPastListsAnAbandonedHoldOnlyIfMoneyMoved(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	player := env.CreatePlayer()
	player.ReleaseHold(player.Hold(court, apitest.March(2, "19:00"), 1).ID)
	paidLate := player.ReleaseHold(player.Hold(court, apitest.March(3, "19:00"), 1).ID)
	env.FirePaymentEvent(paidLate.PaymentID, "paid")
	player.Hold(court, apitest.March(4, "19:00"), 1)
	env.AdvanceAndRunJobs(16 * time.Minute)

	assert.Equal(t, []uuid.UUID{paidLate.ID}, listBookingIDs(player, "past"))
	assert.Empty(t, listBookingIDs(env.CreatePlayer(), "past"))
}

func TestPagesCoverEveryBookingOnceWhenStartsAreEqual(t *testing.T) {
	const copyCount = 249
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	player := env.CreatePlayer()
	player.Book(court, apitest.March(1, "11:00"), 1)
	player.Book(court, apitest.March(9, "11:00"), 1)
	require.NoError(t, env.App.DB.Exec(`
		INSERT INTO bookings
		SELECT (jsonb_populate_record(bookings, jsonb_build_object('id', gen_random_uuid(), 'code', code || copy_index))).*
		FROM bookings, generate_series(1, ?) AS copy_index`, copyCount).Error)
	env.Clock.Advance(3 * time.Hour)

	for _, scope := range []string{"upcoming", "past"} {
		bookingIDs := listBookingIDs(player, scope)
		distinctIDs := map[uuid.UUID]bool{}
		for _, bookingID := range bookingIDs {
			distinctIDs[bookingID] = true
		}
		assert.Len(t, bookingIDs, copyCount+1, scope)
		assert.Len(t, distinctIDs, copyCount+1, scope)
	}
}

func TestListRefusesAMalformedCursor(t *testing.T) {
	player := apitest.Start(t).CreatePlayer()

	problem := player.Get("/bookings?scope=past&cursor=20").RequireProblem(http.StatusBadRequest, "invalid_request")

	assert.Equal(t, "cursor", *problem.Field)
}

func TestBookingShowsItsRefundPendingThenCompleted(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	player := env.CreatePlayer()
	confirmed := player.Book(court, apitest.March(3, "19:00"), 1)

	cancelled := apitest.Decode[openapi.Booking](
		player.Post("/bookings/"+confirmed.ID.String()+"/cancel", openapi.CancellationInput{ExpectedRefundCents: 15000}))
	require.Len(t, cancelled.Refunds, 1)
	assert.Equal(t, 15000, cancelled.Refunds[0].AmountCents)
	assert.Equal(t, openapi.RefundStatusPending, cancelled.Refunds[0].Status)

	env.RunJobs()
	assert.Equal(t, openapi.RefundStatusCompleted, player.GetBooking(confirmed.ID).Refunds[0].Status)
}
