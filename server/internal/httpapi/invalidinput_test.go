package httpapi_test

import (
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/routers"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/httpapi"
	"temquadra/server/internal/httpapi/openapi"
)

// sampleRequest holds the parameters, by name, and the JSON body of one request.
type sampleRequest struct {
	parameters map[string]any
	body       any
}

func TestInvalidInputToAnyRouteNeverGivesAServerError(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	player := env.CreatePlayer()
	booking, plan := player.Book(court, apitest.March(4, "08:00"), 1), player.BuyPlan(court)
	teacher := apitest.Decode[openapi.Teacher](owner.Post("/venues/"+court.VenueID.String()+"/teachers",
		openapi.TeacherInput{Name: "Marina Alves", Sports: court.Sports}))
	classGroup := apitest.Decode[openapi.ClassGroup](owner.Post("/venues/"+court.VenueID.String()+"/classes", openapi.ClassInput{
		Sport: court.Sports[0], TeacherID: teacher.ID, CourtID: court.ID, Weekday: 1, Time: apitest.ParseTime("07:00"),
		DurationMin: 60, Level: openapi.ClassLevelBeginner, Capacity: 8, MonthlyPriceCents: 10000, TrialOffered: true,
	}))
	idsByCollection := map[string]any{
		"venues": court.VenueID, "courts": court.ID, "bookings": booking.ID, "monthly-plans": plan.ID, "subscriptions": plan.ID,
		"classes": classGroup.ID, "teachers": classGroup.TeacherID,
	}
	values := samples{valuesByName: map[string]any{
		"courtId": court.ID, "classId": classGroup.ID, "teacherId": classGroup.TeacherID, "email": "ana@example.com",
		"lat": -23.55, "lng": -46.69, "state": "SP", "date": "2027-03-05", "startDate": "2027-03-05", "birthDate": "1990-01-01",
		"start": apitest.March(5, "09:00").Format(time.RFC3339), "end": apitest.March(5, "10:00").Format(time.RFC3339),
		"openingHours": apitest.NewCourtInput().OpeningHours, "expectedTotalCents": 10000, "time": "10:00", "startTime": "10:00",
	}}
	routes, err := httpapi.LoadContractRoutes()
	require.NoError(t, err)

	// Deletions go last, so that the other routes still find their resources.
	routeKeys := slices.SortedFunc(maps.Keys(routes), func(a, b httpapi.RouteKey) int {
		return strings.Compare(b.Method+b.Path, a.Method+a.Path)
	})
	for _, key := range routeKeys {
		route, client := routes[key], player
		if route.Operation.Extensions["x-owner-only"] == true {
			client = owner
		}
		if collectionPath, _, hasID := strings.Cut(route.Path, "/{id}"); hasID {
			delete(values.valuesByName, "id")
			if id, exists := idsByCollection[collectionPath[strings.LastIndex(collectionPath, "/")+1:]]; exists {
				values.valuesByName["id"] = id
			}
		}

		for _, request := range listRequestVariants(values, route) {
			path := formatPath(route, request.parameters)
			response := client.Send(route.Method, path, request.body)

			assert.Lessf(t, response.Status, http.StatusInternalServerError, "%s %.200s %.400s", route.Method, path, fmt.Sprint(request.body))
		}
	}
	// A session that ended early would have turned every later request into a 401.
	player.Get("/me").RequireSuccess()
}

// listRequestVariants returns requests that each differ from a valid one in one value.
func listRequestVariants(values samples, route *routers.Route) []sampleRequest {
	valid := sampleRequest{parameters: map[string]any{}}
	for _, parameter := range route.Operation.Parameters {
		if parameter.Value.Required {
			valid.parameters[parameter.Value.Name] = values.buildValid(parameter.Value.Name, parameter.Value.Schema.Value)
		}
	}

	var requests []sampleRequest
	if requestBody := route.Operation.RequestBody; requestBody != nil {
		requests = append(requests, sampleRequest{valid.parameters, []byte("\xff{")})
		if media := requestBody.Value.Content["application/json"]; media != nil {
			valid.body = values.buildValid("", media.Schema.Value)
			for _, body := range values.listVariants(valid.body, media.Schema.Value) {
				requests = append(requests, sampleRequest{valid.parameters, body})
			}
		}
	}
	for _, parameter := range route.Operation.Parameters {
		if parameter.Value.In == "header" {
			continue
		}
		for _, value := range append(listInvalid(parameter.Value.Schema.Value), "\xff") {
			parameters := maps.Clone(valid.parameters)
			parameters[parameter.Value.Name] = value
			requests = append(requests, sampleRequest{parameters, valid.body})
		}
	}
	return requests
}

func formatPath(route *routers.Route, parameters map[string]any) string {
	path, query := route.Path, url.Values{}
	for name, value := range parameters {
		if placeholder := "{" + name + "}"; strings.Contains(path, placeholder) {
			path = strings.Replace(path, placeholder, url.PathEscape(fmt.Sprint(value)), 1)
		} else {
			query.Set(name, fmt.Sprint(value))
		}
	}
	return path + "?" + query.Encode()
}
