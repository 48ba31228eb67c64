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

func TestTwoOverlappingRequestsRacingGiveOneWholeHold(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	players := env.CreatePlayers(2)
	starts := []time.Time{apitest.March(2, "18:00"), apitest.March(2, "19:00")}

	responses := apitest.SendConcurrently(2, func(index int) apitest.Response {
		return players[index].Post("/bookings", apitest.NewBookingInput(court, starts[index], 2, 30000))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 1}, apitest.CountStatuses(responses))
	assert.Len(t, listHeldStarts(players[0], court), 2)
}

func TestSixtyFourClientsOnTwoInstancesNeverShareAnHour(t *testing.T) {
	const clientCount = 64
	env := apitest.Start(t)
	instances := []*apitest.Environment{env, env.StartInstance()}
	_, court := env.CreateCourt()
	players := env.CreatePlayers(clientCount)

	responses := apitest.SendConcurrently(clientCount, func(index int) apitest.Response {
		start, hourCount := apitest.March(2, "08:00").Add(time.Duration(index%7)*time.Hour), 1+index%3
		return players[index].On(instances[index%2]).Post("/bookings", apitest.NewBookingInput(court, start, hourCount, hourCount*10000))
	})

	var soldStarts []string
	for _, response := range responses {
		if response.Status != http.StatusCreated {
			response.RequireProblem(http.StatusConflict, "slot_taken")
			continue
		}
		hold := apitest.Decode[openapi.Booking](response)
		for start := hold.Start; start.Before(hold.End); start = start.Add(time.Hour) {
			soldStarts = append(soldStarts, start.Format("15:04"))
		}
	}
	require.NotEmpty(t, soldStarts)
	assert.ElementsMatch(t, listHeldStarts(players[0], court), soldStarts)
}

func TestSimultaneousRetriesOfOneRequestCreateOneBooking(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	player := env.CreatePlayer().WithHeader("Idempotency-Key", "attempt-1")

	responses := apitest.SendConcurrently(8, func(int) apitest.Response {
		return player.Post("/bookings", apitest.NewBookingInput(court, tuesdayEvening, 1, 15000))
	})

	bookingIDs := map[uuid.UUID]bool{}
	for _, response := range responses {
		bookingIDs[apitest.Decode[openapi.Booking](response).ID] = true
	}
	assert.Len(t, bookingIDs, 1)
}

func TestSimultaneousHoldsOfOnePlayerStayWithinTheLimit(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	player := env.CreatePlayer()

	responses := apitest.SendConcurrently(8, func(index int) apitest.Response {
		return player.Post("/bookings", apitest.NewBookingInput(court, apitest.March(2+index, "08:00"), 1, 10000))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 2, http.StatusConflict: 6}, apitest.CountStatuses(responses))
}

func listHeldStarts(viewer apitest.Client, court openapi.Court) []string {
	var starts []string
	for _, slot := range viewer.ListSlots(court, apitest.MarchDate(2)) {
		if slot.State == openapi.SlotStateHeld {
			starts = append(starts, slot.Start.Format("15:04"))
		}
	}
	return starts
}
