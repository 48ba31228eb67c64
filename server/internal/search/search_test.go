package search_test

import (
	"fmt"
	"net/http"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/geocode"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/search"
	"temquadra/server/internal/venue"
)

const kmPerLatitudeDegree = 111.195

var center = geocode.Point{Lat: -23.55, Lng: -46.69}

// fixture is a server with one owner and one player.
type fixture struct {
	*apitest.Environment
	owner, player apitest.Client
}

func startFixture(t *testing.T) fixture {
	env := apitest.Start(t)
	return fixture{Environment: env, owner: env.CreateOwner(), player: env.CreatePlayer()}
}

// addVenue creates a venue distanceKm north of center, with one court per input.
func (f fixture) addVenue(name string, distanceKm float64, inputs ...openapi.CourtInput) []openapi.Court {
	newVenue := f.CreateVenue(f.owner, func(edited *venue.Venue) {
		edited.Name, edited.Lat, edited.Lng = name, center.Lat+distanceKm/kmPerLatitudeDegree, center.Lng
	})
	courts := make([]openapi.Court, len(inputs))
	for index, input := range inputs {
		courts[index] = apitest.Decode[openapi.Court](f.owner.Post("/venues/"+newVenue.ID.String()+"/courts", input))
	}
	return courts
}

func formatPath(route, parameters string) string {
	return fmt.Sprintf("%s?lat=%f&lng=%f&%s", route, center.Lat, center.Lng, parameters)
}

func (f fixture) searchVenues(parameters string) openapi.VenueSearchPage {
	f.T.Helper()
	return apitest.Decode[openapi.VenueSearchPage](f.player.Get(formatPath("/venues", parameters)))
}

func newCourtInput(sport openapi.Sport, basePriceCents int) openapi.CourtInput {
	input := apitest.NewCourtInput()
	input.Sports, input.BasePriceCents, input.PriceRules = []openapi.Sport{sport}, basePriceCents, nil
	return input
}

func listNames(page openapi.VenueSearchPage) []string {
	names := []string{}
	for _, item := range page.Items {
		names = append(names, item.Name)
	}
	return names
}

func listStartTimes(result openapi.VenueSearchResult) []string {
	startTimes := []string{}
	for _, hours := range result.NextFreeHours {
		startTimes = append(startTimes, hours.Start.Format("02 15:04"))
	}
	return startTimes
}

func TestSearchListsLiveVenuesWithinTenKmNearestFirst(t *testing.T) {
	f := startFixture(t)
	f.addVenue("Far", 9.9, apitest.NewCourtInput())
	f.addVenue("Near", 1, apitest.NewCourtInput())
	f.addVenue("Outside", 10.1, apitest.NewCourtInput())
	f.addVenue("No courts", 1)
	f.CreateCourt(func(edited *venue.Venue) { edited.Status = venue.StatusPaused })
	f.CreateCourt(func(edited *venue.Venue) { edited.Status = venue.StatusDraft })
	deletedCourt := f.addVenue("Deleted court", 1, apitest.NewCourtInput())[0]
	require.NoError(t, f.App.DB.Delete(&venue.Court{ID: deletedCourt.ID}).Error)

	page := f.searchVenues("")

	require.Equal(t, []string{"Near", "Far"}, listNames(page))
	assert.InDelta(t, 9.9, page.Items[1].DistanceKm, 0.002)
}

func TestLowestPriceIsThatOfTheFilteredSport(t *testing.T) {
	f := startFixture(t)
	f.addVenue("Arena", 1, newCourtInput("society", 8000), newCourtInput("padel", 14000))

	result := f.searchVenues("sport=padel").Items[0]

	assert.Equal(t, 14000, result.MinPriceCents)
	assert.Equal(t, []openapi.Sport{"padel", "society"}, result.Sports)
}

func TestSearchByTimeListsOnlyFreeVenuesAtThatTimesPrice(t *testing.T) {
	f := startFixture(t)
	takenCourt := f.addVenue("Taken", 1, apitest.NewCourtInput())[0]
	freeCourt := f.addVenue("Free", 2, apitest.NewCourtInput())[0]
	f.player.Hold(takenCourt, apitest.March(3, "21:00"), 1)

	page := f.searchVenues("sport=society&date=2027-03-03&startTime=20:00&hourCount=2")

	require.Equal(t, []string{"Free"}, listNames(page))
	assert.Equal(t, 15000, page.Items[0].MinPriceCents)
	assert.Equal(t, []string{"03 20:00", "03 21:00", "03 22:00"}, listStartTimes(page.Items[0]))
	assert.Equal(t, freeCourt.ID, page.Items[0].NextFreeHours[0].CourtID)
	assert.Equal(t, 30000, page.Items[0].NextFreeHours[0].TotalCents)
}

func TestNextFreeHoursContinueIntoTomorrow(t *testing.T) {
	f := startFixture(t)
	court := f.addVenue("Arena", 1, apitest.NewCourtInput())[0]
	f.owner.RequestBlock(court, apitest.March(1, "12:00"), apitest.March(2, "07:00")).RequireSuccess()

	assert.Equal(t, []string{"01 11:00", "02 07:00", "02 08:00"}, listStartTimes(f.searchVenues("").Items[0]))
}

func TestCursorSurvivesANewVenueBetweenPages(t *testing.T) {
	for _, parameters := range []string{"sort=distance", "sort=price", "sort=price&date=2027-03-02"} {
		t.Run(parameters, func(t *testing.T) {
			f := startFixture(t)
			var expectedNames []string
			for index := range 23 {
				expectedNames = append(expectedNames, fmt.Sprint("Arena ", index))
				f.addVenue(expectedNames[index], 2, apitest.NewCourtInput())
			}
			firstPage := f.searchVenues(parameters)
			f.addVenue("Nearer", 1, apitest.NewCourtInput())

			secondPage := f.searchVenues(parameters + "&cursor=" + *firstPage.NextCursor)

			assert.Equal(t, expectedNames, append(listNames(firstPage), listNames(secondPage)...))
			assert.Equal(t, 23, firstPage.TotalCount)
			assert.Nil(t, secondPage.NextCursor)
		})
	}
}

func TestPinBeyondTheFirstPageLeadsToItsResult(t *testing.T) {
	f := startFixture(t)
	for index := range 21 {
		f.addVenue(fmt.Sprint("Arena ", index), float64(index)/10, apitest.NewCourtInput())
	}

	pins := apitest.Decode[[]openapi.VenuePin](f.player.Get(formatPath("/venue-pins", "")))

	require.Len(t, pins, 21)
	assert.Equal(t, []string{"Arena 20"}, listNames(f.searchVenues("venueId="+pins[20].ID.String())))
}

func TestQueryCountDoesNotGrowWithTheResults(t *testing.T) {
	f := startFixture(t)
	var queryCount atomic.Int32
	require.NoError(t, f.App.DB.Callback().Query().After("gorm:query").Register("count", func(db *gorm.DB) {
		// GORM renders a subquery as a dry run.
		if !db.DryRun {
			queryCount.Add(1)
		}
	}))
	countQueries := func() (counts []int32) {
		for _, query := range []search.Query{{}, {Date: new(apitest.MarchDate(2)), StartTime: new(apitest.ParseTime("20:00"))}} {
			query.Center, query.RadiusKm, query.HourCount = center, 10, 1
			queryCount.Store(0)
			_, err := f.App.Services.Search.SearchVenues(t.Context(), query, "")
			require.NoError(t, err)
			counts = append(counts, queryCount.Load())
		}
		return counts
	}
	f.addVenue("First", 1, apitest.NewCourtInput())
	expectedCounts := countQueries()
	require.NotContains(t, expectedCounts, int32(0))

	for range 25 {
		f.addVenue("Another", 2, apitest.NewCourtInput(), apitest.NewCourtInput())
	}

	assert.Equal(t, expectedCounts, countQueries())
}

func TestInvalidParameterIsNamedInA400(t *testing.T) {
	f := startFixture(t)
	expectedFieldsByQuery := map[string]string{
		"lat=91&lng=0": "lat", "lat=0&lng=-181": "lng", "lng=0": "lat", "lat=NaN&lng=0": "lat", "lat=0&lng=Inf": "lng",
		"radiusKm=51": "radiusKm", "radiusKm=0": "radiusKm", "radiusKm=NaN": "radiusKm",
		"date=2027-02-28": "date", "date=2027-03-31": "date", "date=2027-02-30": "date", "date=tomorrow": "date",
		"startTime=20:00": "date", "date=2027-03-02&startTime=24:00": "startTime",
		"hourCount=0": "hourCount", "hourCount=9": "hourCount", "sport=golf": "sport", "sort=name": "sort",
		"minPriceCents=-1": "minPriceCents", "minPriceCents=200&maxPriceCents=100": "maxPriceCents", "cursor=20": "cursor",
	}
	for parameters, expectedField := range expectedFieldsByQuery {
		path := formatPath("/venues", parameters)
		if strings.Contains(parameters, "lng=") {
			path = "/venues?" + parameters
		}
		response := f.player.Get(path)
		assert.Equal(t, http.StatusBadRequest, response.Status, parameters)
		assert.Contains(t, string(response.Body), fmt.Sprintf(`"field":%q`, expectedField), parameters)
	}
}

func TestSearchAtAPoleIsEmpty(t *testing.T) {
	f := startFixture(t)

	page := apitest.Decode[openapi.VenueSearchPage](f.player.Get("/venues?lat=90&lng=180&date=2027-03-30"))

	assert.Empty(t, page.Items)
}

func TestPlacesRouteResolvesAnAddressToItsCity(t *testing.T) {
	f := startFixture(t)

	places := apitest.Decode[openapi.PlaceList](f.player.Get("/places?query=Rua+Harmonia,+820,+S%C3%A3o+Paulo"))

	assert.Equal(t, "São Paulo", places.Items[0].Name)
	assert.True(t, places.IsApproximate)
}
