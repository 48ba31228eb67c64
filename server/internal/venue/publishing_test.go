package venue_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/venue"
)

func newVenueInput() openapi.VenueInput {
	return openapi.VenueInput{
		Name: "Praia Pinheiros", Address: "Rua dos Pinheiros, 1200", District: "Pinheiros", City: "São Paulo", State: "SP",
		Lat: -23.567, Lng: -46.688, ConfirmsPin: true, Amenities: []openapi.Amenity{},
	}
}

// createDraft returns the path of a new venue's listing.
func createDraft(owner apitest.Client) string {
	return "/owner/venues/" + apitest.Decode[openapi.Listing](owner.Post("/owner/venues", newVenueInput())).Venue.ID.String()
}

// createPublishable returns the listing path of a draft with one photo and one court.
func createPublishable(t *testing.T, owner apitest.Client) (path string, court openapi.Court) {
	path = createDraft(owner)
	addPhoto(t, owner, path)
	return path, apitest.Decode[openapi.Court](owner.Post(strings.TrimPrefix(path, "/owner")+"/courts", apitest.NewCourtInput()))
}

func getListing(owner apitest.Client, path string) openapi.Listing {
	return apitest.Decode[openapi.Listing](owner.Get(path))
}

func countNearbyVenues(player apitest.Client) int {
	return apitest.Decode[openapi.VenueSearchPage](player.Get("/venues?lat=-23.56&lng=-46.68")).TotalCount
}

func TestFirstVenueAddsTheOwnerRole(t *testing.T) {
	env := apitest.Start(t)
	player := env.CreatePlayer()

	createDraft(player)

	assert.Contains(t, apitest.Decode[openapi.User](player.Get("/me")).Roles, openapi.RoleOwner)
}

func TestConcurrentCreationStopsAtTwentyVenues(t *testing.T) {
	env := apitest.Start(t)
	owner := env.CreatePlayer()

	responses := apitest.SendConcurrently(23, func(int) apitest.Response { return owner.Post("/owner/venues", newVenueInput()) })

	assert.Equal(t, map[int]int{http.StatusCreated: 20, http.StatusConflict: 3}, apitest.CountStatuses(responses))
}

func TestPinConfirmationLastsWhileTheLocationIsUnchanged(t *testing.T) {
	for name, testCase := range map[string]struct {
		edit       func(*venue.Details)
		isExpected bool
	}{
		"new name":              {func(d *venue.Details) { d.Name = "Outra" }, true},
		"respaced address":      {func(d *venue.Details) { d.Address = " Rua  A, 1 " }, true},
		"new address":           {func(d *venue.Details) { d.Address = "Rua B, 2" }, false},
		"new position":          {func(d *venue.Details) { d.Lat = -23 }, false},
		"confirmed new address": {func(d *venue.Details) { d.Address, d.ConfirmsPin = "Rua B, 2", true }, true},
	} {
		t.Run(name, func(t *testing.T) {
			edited := venue.Venue{Address: "Rua A, 1", City: "Santos", State: "SP", IsPinConfirmed: true}
			details := venue.Details{Name: "Arena", Address: "Rua A, 1", City: "Santos", State: "SP"}
			testCase.edit(&details)

			require.NoError(t, edited.SetDetails(details))

			assert.Equal(t, testCase.isExpected, edited.IsPinConfirmed)
		})
	}
}

func TestPublishingNamesEveryMissingRequirement(t *testing.T) {
	env := apitest.Start(t)
	owner := env.CreatePlayer()
	input := newVenueInput()
	input.ConfirmsPin = false
	draft := apitest.Decode[openapi.Listing](owner.Post("/owner/venues", input))

	problem := owner.Post("/owner/venues/"+draft.Venue.ID.String()+"/publish", nil).RequireProblem(http.StatusConflict, "checklist_incomplete")

	assert.Equal(t, []openapi.ListingRequirement{"pin", "photo", "court", "payout_account"}, *problem.MissingRequirements)
}

func TestVenueIsSearchedOnlyWhileLive(t *testing.T) {
	env := apitest.Start(t)
	owner, player := env.CreateOwner(), env.CreatePlayer()
	path, _ := createPublishable(t, owner)
	resultCounts := []int{countNearbyVenues(player)}

	for _, action := range []string{"/publish", "/pause", "/publish"} {
		owner.Post(path+action, nil).RequireSuccess()
		resultCounts = append(resultCounts, countNearbyVenues(player))
	}

	assert.Equal(t, []int{0, 1, 0, 1}, resultCounts)
}

func TestPausingADraftKeepsItHidden(t *testing.T) {
	env := apitest.Start(t)
	owner := env.CreatePlayer()

	listing := apitest.Decode[openapi.Listing](owner.Post(createDraft(owner)+"/pause", nil))

	assert.Equal(t, openapi.VenueStatusDraft, listing.Venue.Status)
}

func TestLiveVenueCannotDropBelowTheChecklist(t *testing.T) {
	env := apitest.Start(t)
	owner := env.CreateOwner()
	path, court := createPublishable(t, owner)
	listing := apitest.Decode[openapi.Listing](owner.Post(path+"/publish", nil))
	unconfirmedInput := newVenueInput()
	unconfirmedInput.Address, unconfirmedInput.ConfirmsPin = "Rua Nova, 1", false

	for _, response := range []apitest.Response{
		owner.Put(path, unconfirmedInput),
		owner.Delete(path + "/photos/" + listing.Photos[0].ID.String()),
		owner.Delete("/courts/" + court.ID.String()),
	} {
		response.RequireProblem(http.StatusConflict, "live_venue_requirement")
	}
	assert.Equal(t, listing, getListing(owner, path))
}

func TestResumingNeedsTheChecklistAgain(t *testing.T) {
	env := apitest.Start(t)
	owner := env.CreateOwner()
	path, court := createPublishable(t, owner)
	owner.Post(path+"/publish", nil).RequireSuccess()
	owner.Post(path+"/pause", nil).RequireSuccess()
	owner.Delete("/courts/" + court.ID.String()).RequireSuccess()

	owner.Post(path+"/publish", nil).RequireProblem(http.StatusConflict, "checklist_incomplete")
}
