package venue_test

import (
	"bytes"
	"mime/multipart"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/venue"
)

func uploadPhoto(t *testing.T, owner apitest.Client, listingPath string, content []byte) apitest.Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("photo", "photo.jpg")
	assert.NoError(t, err)
	_, err = part.Write(content)
	assert.NoError(t, err)
	assert.NoError(t, form.Close())
	return owner.WithHeader("Content-Type", form.FormDataContentType()).Post(listingPath+"/photos", body.Bytes())
}

func addPhoto(t *testing.T, owner apitest.Client, listingPath string) uuid.UUID {
	photos := apitest.Decode[openapi.Listing](uploadPhoto(t, owner, listingPath, newJPEG(t, 64, 32))).Photos
	return photos[len(photos)-1].ID
}

func TestUploadHasItsOwnBodyLimit(t *testing.T) {
	env := apitest.Start(t)
	owner := env.CreatePlayer()
	path := createDraft(owner)
	content := newJPEG(t, 64, 32)

	uploadPhoto(t, owner, path, slices.Concat(content, make([]byte, venue.MaxUploadBytes-len(content)))).RequireSuccess()
	uploadPhoto(t, owner, path, make([]byte, venue.MaxUploadBytes+1)).RequireProblem(http.StatusRequestEntityTooLarge, "photo_too_large")
	uploadPhoto(t, owner, path, make([]byte, venue.MaxUploadBytes+100_000)).RequireProblem(http.StatusRequestEntityTooLarge, "request_too_large")
}

func TestUploadWithoutAPhotoIsRefused(t *testing.T) {
	env := apitest.Start(t)
	owner := env.CreatePlayer()
	path := createDraft(owner)

	uploadPhoto(t, owner, path, []byte("%PDF-1.7")).RequireProblem(http.StatusBadRequest, "invalid_photo")
	owner.Post(path+"/photos", apitest.Object{}).RequireProblem(http.StatusBadRequest, "invalid_request")
}

func TestConcurrentUploadsStopAtTenPhotos(t *testing.T) {
	env := apitest.Start(t)
	owner := env.CreatePlayer()
	path := createDraft(owner)
	content := newJPEG(t, 64, 32)

	responses := apitest.SendConcurrently(14, func(int) apitest.Response { return uploadPhoto(t, owner, path, content) })

	assert.Equal(t, map[int]int{http.StatusCreated: 10, http.StatusConflict: 4}, apitest.CountStatuses(responses))
	assert.Len(t, getListing(owner, path).Photos, 10)
}

func TestOrderingPhotosChangesTheCover(t *testing.T) {
	env := apitest.Start(t)
	owner := env.CreatePlayer()
	path := createDraft(owner)
	firstID, secondID := addPhoto(t, owner, path), addPhoto(t, owner, path)

	listing := apitest.Decode[openapi.Listing](owner.Put(path+"/photo-order", apitest.Object{"photoIds": []uuid.UUID{secondID, firstID}}))

	assert.Contains(t, *listing.Venue.ThumbnailURL, secondID.String())
}

func TestOrderMustListEachPhotoOnce(t *testing.T) {
	env := apitest.Start(t)
	owner := env.CreatePlayer()
	path := createDraft(owner)
	firstID, secondID := addPhoto(t, owner, path), addPhoto(t, owner, path)

	for _, photoIDs := range [][]uuid.UUID{{firstID}, {firstID, firstID}, {firstID, secondID, uuid.New()}} {
		owner.Put(path+"/photo-order", apitest.Object{"photoIds": photoIDs}).RequireProblem(http.StatusConflict, "photos_changed")
	}
}

func TestOnlyTheFilesOfARemovedPhotoAreDeleted(t *testing.T) {
	env := apitest.Start(t)
	owner := env.CreatePlayer()
	path := createDraft(owner)
	removedID, keptID := addPhoto(t, owner, path), addPhoto(t, owner, path)

	listing := apitest.Decode[openapi.Listing](owner.Delete(path + "/photos/" + removedID.String()))
	env.AdvanceAndRunJobs(2 * time.Hour)

	require.Len(t, listing.Photos, 1)
	owner.Get("/photos/"+removedID.String()).RequireProblem(http.StatusNotFound, "not_found")
	owner.Get("/photos/" + keptID.String()).RequireSuccess()
}
