package venueadmin_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/httpapi/openapi"
)

func addSecondCourt(owner apitest.Client, court openapi.Court) openapi.Court {
	return apitest.Decode[openapi.Court](owner.Post("/venues/"+court.VenueID.String()+"/courts", apitest.NewCourtInput()))
}

func TestCourtChangesThatExcludeABookingListIt(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	addSecondCourt(owner, court)
	booking := env.CreatePlayer().Book(court, apitest.March(2, "19:00"), 1)
	shorterHours := apitest.NewCourtInput()
	shorterHours.OpeningHours = apitest.NewDailyHours("06:00", "19:00")

	for _, response := range []apitest.Response{
		owner.Put("/courts/"+court.ID.String(), shorterHours),
		owner.Delete("/courts/" + court.ID.String()),
	} {
		conflicts := *response.RequireProblem(http.StatusConflict, "court_has_commitments").Conflicts
		require.Len(t, conflicts, 1)
		assert.Equal(t, booking.ID, conflicts[0].SourceID)
	}
}

func TestDeletedCourtLeavesItsVenueAndKeepsPastBookings(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	keptCourt := addSecondCourt(owner, court)
	player := env.CreatePlayer()
	booking := player.Book(court, apitest.March(1, "11:00"), 1)
	env.AdvanceAndRunJobs(2 * time.Hour)

	owner.Delete("/courts/" + court.ID.String()).RequireSuccess()

	assert.Equal(t, []openapi.Court{keptCourt}, apitest.Decode[openapi.Venue](player.Get("/venues/"+court.VenueID.String())).Courts)
	assert.Equal(t, court.Name, player.GetBooking(booking.ID).Court.Name)
}

func TestConcurrentDeletionsKeepOneCourtOfALiveVenue(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	courts := []openapi.Court{court, addSecondCourt(owner, court)}

	responses := apitest.SendConcurrently(2, func(index int) apitest.Response { return owner.Delete("/courts/" + courts[index].ID.String()) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusConflict: 1}, apitest.CountStatuses(responses))
}
