package venue_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/httpapi/openapi"
)

func countOwnerVenues(owner apitest.Client) int {
	return len(apitest.Decode[struct{ Items []openapi.Venue }](owner.Get("/owner/venues")).Items)
}

func TestRetriesWithOneKeyCreateOneVenueCourtAndPhoto(t *testing.T) {
	env := apitest.Start(t)
	owner := env.CreatePlayer().WithHeader("Idempotency-Key", "key")
	content := newJPEG(t, 64, 32)
	sendThreeTimes := func(send func(int) apitest.Response) {
		assert.Equal(t, map[int]int{http.StatusCreated: 3}, apitest.CountStatuses(apitest.SendConcurrently(3, send)))
	}

	sendThreeTimes(func(int) apitest.Response { return owner.Post("/owner/venues", newVenueInput()) })
	path := createDraft(owner)
	sendThreeTimes(func(int) apitest.Response {
		return owner.Post(strings.TrimPrefix(path, "/owner")+"/courts", apitest.NewCourtInput())
	})
	sendThreeTimes(func(int) apitest.Response { return uploadPhoto(t, owner, path, content) })

	assert.Equal(t, 1, countOwnerVenues(owner))
	assert.Len(t, getListing(owner, path).Venue.Courts, 1)
	assert.Len(t, getListing(owner, path).Photos, 1)
}

func TestRetryOfTheTenthPhotoSucceeds(t *testing.T) {
	env := apitest.Start(t)
	owner := env.CreatePlayer()
	path := createDraft(owner)
	for range 9 {
		addPhoto(t, owner, path)
	}
	retryingOwner := owner.WithHeader("Idempotency-Key", "key")

	firstID, secondID := addPhoto(t, retryingOwner, path), addPhoto(t, retryingOwner, path)

	assert.Equal(t, firstID, secondID)
}

func TestTwoOwnersMayUseTheSameKey(t *testing.T) {
	env := apitest.Start(t)

	firstPath := createDraft(env.CreatePlayer().WithHeader("Idempotency-Key", "key"))
	secondPath := createDraft(env.CreatePlayer().WithHeader("Idempotency-Key", "key"))

	assert.NotEqual(t, firstPath, secondPath)
}
