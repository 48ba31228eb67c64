package venueadmin_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/httpapi/openapi"
)

func requestMove(owner apitest.Client, court openapi.Court, city, state string) apitest.Response {
	return owner.Put("/owner/venues/"+court.VenueID.String(), openapi.VenueInput{
		Name: "Arena Teste", Address: "Rua A, 1", City: city, State: state, Lat: -10, Lng: -50, ConfirmsPin: true, Amenities: []openapi.Amenity{},
	})
}

func TestTimeZoneFollowsTheState(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()

	listing := apitest.Decode[openapi.Listing](requestMove(owner, court, "Manaus", "AM"))

	assert.Equal(t, "America/Manaus", listing.Venue.TimeZone)
}

func TestVenueWithABookingMovesOnlyWithinItsTimeZone(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	env.CreatePlayer().Book(court, apitest.March(2, "19:00"), 1)

	requestMove(owner, court, "Manaus", "AM").RequireProblem(http.StatusConflict, "time_zone_has_commitments")
	requestMove(owner, court, "Niterói", "RJ").RequireSuccess()
}
