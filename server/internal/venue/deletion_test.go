package venue_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"temquadra/server/dev/apitest"
)

func TestDeletedDraftIsGoneWithItsCourtsAndPhotos(t *testing.T) {
	env := apitest.Start(t)
	owner := env.CreateOwner()
	path, court := createPublishable(t, owner)
	photoID := addPhoto(t, owner, path)

	owner.Delete(path).RequireSuccess()
	env.RunJobs()

	assert.Zero(t, countOwnerVenues(owner))
	owner.Post(path+"/publish", nil).RequireProblem(http.StatusNotFound, "not_found")
	owner.Get("/venues/"+court.VenueID.String()).RequireProblem(http.StatusNotFound, "not_found")
	owner.RequestCustomerBooking(court, apitest.March(2, "19:00")).RequireProblem(http.StatusNotFound, "not_found")
	owner.Get("/photos/"+photoID.String()).RequireProblem(http.StatusNotFound, "not_found")
}

func TestVenueThatWasPublishedCannotBeDeleted(t *testing.T) {
	env := apitest.Start(t)
	owner := env.CreateOwner()
	path := "/owner/venues/" + env.CreateVenue(owner).ID.String()
	owner.Post(path+"/pause", nil).RequireSuccess()

	owner.Delete(path).RequireProblem(http.StatusConflict, "venue_not_draft")
}

func TestDraftWithACustomerBookingCannotBeDeleted(t *testing.T) {
	env := apitest.Start(t)
	owner := env.CreateOwner()
	path, court := createPublishable(t, owner)
	owner.RequestCustomerBooking(court, apitest.March(2, "19:00")).RequireSuccess()

	owner.Delete(path).RequireProblem(http.StatusConflict, "venue_has_commitments")

	assert.Len(t, getListing(owner, path).Venue.Courts, 1)
}
