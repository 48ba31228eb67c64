package class_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/database"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/timerange"
	"temquadra/server/internal/venue"
)

const searchPath = "/classes?lat=-23.5545&lng=-46.6903"

func searchClassIDs(client apitest.Client, parameters string) (classIDs []uuid.UUID, nextCursor *string) {
	page := apitest.Decode[openapi.ClassSearchPage](client.Get(searchPath + parameters))
	for _, item := range page.Items {
		classIDs = append(classIDs, item.ID)
	}
	return classIDs, page.NextCursor
}

func createClassNorthward(env *apitest.Environment, latDelta float64, status venue.Status) openapi.ClassGroup {
	owner, court := env.CreateCourt(func(newVenue *venue.Venue) { newVenue.Lat, newVenue.Status = newVenue.Lat+latDelta, status })
	return owner.CreateClass(court)
}

func createClasses(owner apitest.Client, court openapi.Court, classCount int) []openapi.ClassGroup {
	classes := make([]openapi.ClassGroup, classCount)
	for index := range classes {
		classes[index] = owner.CreateClass(court, func(input *openapi.ClassInput) {
			input.Weekday, input.Time = index%7, timerange.TimeOfDayAt((11+index/7)*60)
		})
	}
	return classes
}

func TestSearchListsTheLiveClassesOfASportWithinTheRadius(t *testing.T) {
	env := apitest.Start(t)
	distantClass, nearClass := createClassNorthward(env, 0.15, venue.StatusLive), createClassNorthward(env, 0.01, venue.StatusLive)
	createClassNorthward(env, 0, venue.StatusPaused)
	player := env.CreatePlayer()

	for parameters, expectedIDs := range map[string][]uuid.UUID{
		"":                           {nearClass.ID},
		"&radiusKm=20&sport=society": {nearClass.ID, distantClass.ID},
		"&sport=padel":               nil,
	} {
		classIDs, _ := searchClassIDs(player, parameters)
		assert.Equal(t, expectedIDs, classIDs, parameters)
	}
}

func TestSearchContinuesByDistanceOnTheNextPage(t *testing.T) {
	env := apitest.Start(t)
	distantClass := createClassNorthward(env, 0.01, venue.StatusLive)
	owner, court := env.CreateCourt()
	nearClasses := createClasses(owner, court, database.PageSize+1)

	_, nextCursor := searchClassIDs(owner, "")
	require.NotNil(t, nextCursor)
	classIDs, _ := searchClassIDs(owner, "&cursor="+*nextCursor)

	assert.Equal(t, []uuid.UUID{nearClasses[database.PageSize].ID, distantClass.ID}, classIDs)
}

func TestEnrollmentListPagesCurrentSeatsFirstAndOmitsReleasedHolds(t *testing.T) {
	f := startWithClass(t)
	player := f.CreatePlayer()
	player.Post("/enrollments/"+player.HoldSeat(f.class).ID.String()+"/release", nil).RequireSuccess()
	oldestSeat := player.Enroll(f.class)
	var cancelledTrial openapi.Enrollment
	for _, class := range createClasses(f.owner, f.court, database.PageSize+1) {
		cancelledTrial = apitest.Decode[openapi.Enrollment](player.RequestTrial(class, player.GetClass(class).NextSessions[0].Date))
	}
	player.RequestEnrollmentCancellation(cancelledTrial.ID, 0).RequireSuccess()

	firstPage := apitest.Decode[openapi.EnrollmentPage](player.Get("/enrollments"))
	secondPage := apitest.Decode[openapi.EnrollmentPage](player.Get("/enrollments?cursor=" + *firstPage.NextCursor))

	require.Len(t, secondPage.Items, 2)
	assert.Equal(t, []uuid.UUID{oldestSeat.ID, cancelledTrial.ID}, []uuid.UUID{secondPage.Items[0].ID, secondPage.Items[1].ID})
}
