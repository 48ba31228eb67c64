package httpapi_test

import (
	"bytes"
	"fmt"
	"image"
	"image/jpeg"
	"mime/multipart"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/httpapi"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/payout"
	"temquadra/server/internal/venue"
)

// ownerRequest is a valid request of an owner for one operation of openapi.yaml.
type ownerRequest struct {
	operationID string
	// id fills the path's {id}. An operation without one concerns the caller's own data.
	id    uuid.UUID
	query string
	body  any
	// payoutStatus is what the partner must have reported for the owner's request to succeed.
	payoutStatus string
}

// ownerFixture is an owner with one of everything, and the player who bought from them.
type ownerFixture struct {
	*apitest.Environment
	owner, player apitest.Client
	photoID       uuid.UUID
	// privateTexts appear only in responses about the owner's data.
	privateTexts []string
	// requests are ordered so that the owner can send them all.
	requests []ownerRequest
}

// multipartBody is a request body with its own content type.
type multipartBody struct {
	contentType string
	content     []byte
}

func newPhotoBody(t *testing.T) multipartBody {
	var content bytes.Buffer
	form := multipart.NewWriter(&content)
	part, err := form.CreateFormFile("photo", "photo.jpg")
	require.NoError(t, err)
	require.NoError(t, jpeg.Encode(part, image.NewGray(image.Rect(0, 0, 64, 32)), nil))
	require.NoError(t, form.Close())
	return multipartBody{form.FormDataContentType(), content.Bytes()}
}

func startOwnerFixture(t *testing.T) ownerFixture {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	player, venueID := env.CreatePlayer(), court.VenueID
	draft := env.CreateVenue(owner, func(edited *venue.Venue) { edited.Status = venue.StatusDraft })
	photoBody := newPhotoBody(t)
	photoID := apitest.Decode[openapi.Listing](
		sendBody(owner, http.MethodPost, fmt.Sprintf("/owner/venues/%s/photos", venueID), photoBody)).Photos[0].ID
	emptyCourt := apitest.Decode[openapi.Court](owner.Post(fmt.Sprintf("/venues/%s/courts", venueID), apitest.NewCourtInput()))
	booking := player.Book(court, apitest.March(12, "10:00"), 1, apitest.WithDeposit)
	plan := player.BuyPlan(court)
	class := owner.CreateClass(court, func(input *openapi.ClassInput) { input.Weekday = int(time.Thursday) })
	classInput := apitest.NewClassInput(court.ID, class.TeacherID)
	classInput.Weekday = int(time.Thursday)
	teacher := owner.CreateTeacher(venueID)
	teacherInput := openapi.TeacherInput{Name: "Caio Prado", Sports: []openapi.Sport{openapi.SportSociety}}
	block := apitest.Decode[openapi.Block](owner.RequestBlock(court, apitest.March(13, "08:00"), apitest.March(13, "09:00")))
	customer := apitest.Decode[openapi.CustomerBooking](owner.RequestCustomerBooking(court, apitest.March(14, "08:00")))
	payoutAccount := apitest.Decode[openapi.PayoutAccount](owner.Get("/owner/payout-account"))
	// A week later the payments have become a payout, and the plan has three dates left.
	env.Clock.Set(apitest.March(8, "13:00"))
	firstPayout := apitest.Decode[openapi.PayoutPage](owner.Get("/owner/payouts")).Items[0]

	return ownerFixture{
		Environment: env, owner: owner, player: player, photoID: photoID,
		privateTexts: []string{venueID.String(), payoutAccount.ID.String(), firstPayout.ID, "/kyc/"},
		requests: []ownerRequest{
			{operationID: "listOwnerVenues"},
			{operationID: "getListing", id: venueID},
			{operationID: "updateVenue", id: venueID, body: openapi.VenueInput{
				Name: "Arena Nova", Address: "Rua Harmonia, 820", City: "São Paulo", State: "SP",
				Lat: -23.5545, Lng: -46.6903, ConfirmsPin: true, Amenities: []openapi.Amenity{},
			}},
			{operationID: "orderPhotos", id: venueID, body: apitest.Object{"photoIds": []uuid.UUID{photoID}}},
			{operationID: "addPhoto", id: venueID, body: photoBody},
			{operationID: "removePhoto", id: venueID},
			{operationID: "pauseVenue", id: venueID},
			{operationID: "publishVenue", id: venueID},
			{operationID: "deleteVenue", id: draft.ID},
			{operationID: "createCourt", id: venueID, body: apitest.NewCourtInput()},
			{operationID: "updateCourt", id: emptyCourt.ID, body: apitest.NewCourtInput()},
			{operationID: "deleteCourt", id: emptyCourt.ID},

			{operationID: "getSchedule", id: venueID, query: "?date=2027-03-12"},
			{operationID: "findBookingByCode", id: venueID, query: "?code=" + booking.Code},
			{operationID: "markBalancePaid", id: booking.ID},
			{operationID: "cancelBookingByOwner", id: booking.ID, body: openapi.OwnerCancellationInput{Reason: "Chuva"}},
			{operationID: "createBlock", id: court.ID, body: openapi.BlockInput{
				Start: apitest.March(15, "08:00"), End: apitest.March(15, "09:00"), Reason: "Pintura",
			}},
			{operationID: "deleteBlock", id: block.ID},
			{operationID: "createCustomerBooking", id: court.ID, body: openapi.CustomerBookingInput{
				Start: apitest.March(16, "08:00"), End: apitest.March(16, "09:00"), Name: "Seu Jorge",
			}},
			{operationID: "cancelCustomerBooking", id: customer.ID, body: openapi.CustomerCancellationInput{Start: apitest.March(14, "08:00")}},

			{operationID: "getOwnerPlan", id: plan.ID},
			{operationID: "endMonthlyPlan", id: plan.ID, body: openapi.PlanEndInput{Reason: "Reforma", ExpectedRefundCents: 45000}},

			{operationID: "listTeachers", id: venueID},
			{operationID: "createTeacher", id: venueID, body: teacherInput},
			{operationID: "updateTeacher", id: teacher.ID, body: teacherInput},
			{operationID: "deleteTeacher", id: teacher.ID},
			{operationID: "getClassRoster", id: class.ID},
			{operationID: "updateClass", id: class.ID, body: classInput},
			{operationID: "endClass", id: class.ID, body: openapi.CancellationInput{}},
			{operationID: "createClass", id: venueID, body: classInput},

			{operationID: "getDashboard", id: venueID},
			{operationID: "listPendingBalances", id: venueID},
			{operationID: "listTransactions", id: venueID},
			{operationID: "getPayoutAccount"},
			{operationID: "listPayouts"},
			{operationID: "createIdentityCheckLink", payoutStatus: "identity_check"},
			{operationID: "createPayoutAccount", payoutStatus: "rejected", body: apitest.NewPayoutAccountInput()},
		},
	}
}

func sendBody(client apitest.Client, method, path string, body any) apitest.Response {
	if form, isMultipart := body.(multipartBody); isMultipart {
		return client.WithHeader("Content-Type", form.contentType).Send(method, path, form.content)
	}
	return client.Send(method, path, body)
}

// loadOwnerOnlyRoutes returns the method and path of each x-owner-only operation, by operation ID.
func loadOwnerOnlyRoutes(t *testing.T) map[string]httpapi.RouteKey {
	routes, err := httpapi.LoadContractRoutes()
	require.NoError(t, err)
	routesByOperation := map[string]httpapi.RouteKey{}
	for key, route := range routes {
		if route.Operation.Extensions["x-owner-only"] == true {
			routesByOperation[route.Operation.OperationID] = key
		}
	}
	return routesByOperation
}

func (f ownerFixture) sendRequest(client apitest.Client, request ownerRequest) apitest.Response {
	route := loadOwnerOnlyRoutes(f.T)[request.operationID]
	path := strings.NewReplacer(":id", request.id.String(), ":photoId", f.photoID.String()).Replace(route.Path)
	return sendBody(client, route.Method, path+request.query, request.body)
}

// dumpTables returns the rows of every table as JSON, by table name.
func (f ownerFixture) dumpTables() map[string]string {
	tableNames, err := f.App.DB.Migrator().GetTables()
	require.NoError(f.T, err)
	rowsByTable := map[string]string{}
	for _, tableName := range tableNames {
		var rows string
		require.NoError(f.T, f.App.DB.Table(tableName+" AS stored").
			Select("coalesce(json_agg(stored ORDER BY stored::text), '[]')::text").Scan(&rows).Error)
		rowsByTable[tableName] = rows
	}
	return rowsByTable
}

func (f ownerFixture) reportPayoutStatus(status string) {
	payoutAccount, err := payout.FindAccount(f.App.DB, f.owner.User.ID)
	require.NoError(f.T, err)
	require.NoError(f.T, f.Partner.FireRecipientEvent(f.T.Context(), payoutAccount.RecipientRef, status))
}

func TestOwnerOnlyOperationsServeTheOwnerAndNobodyElse(t *testing.T) {
	f := startOwnerFixture(t)
	otherOwner, _ := f.CreateCourt()
	uncoveredRoutes := loadOwnerOnlyRoutes(t)

	for _, request := range f.requests {
		require.Contains(t, uncoveredRoutes, request.operationID, "the operation is repeated or lacks x-owner-only")
		delete(uncoveredRoutes, request.operationID)
		if request.payoutStatus != "" {
			f.reportPayoutStatus(request.payoutStatus)
		}
		expectedTables := f.dumpTables()

		assert.Equal(t, http.StatusUnauthorized, f.sendRequest(f.NewClient(""), request).Status, request.operationID)
		for role, client := range map[string]apitest.Client{"the player": f.player, "another owner": otherOwner} {
			response := f.sendRequest(client, request)
			if request.id != uuid.Nil {
				assert.Contains(t, []int{http.StatusForbidden, http.StatusNotFound}, response.Status, "%s by %s", request.operationID, role)
				continue
			}
			for _, text := range f.privateTexts {
				assert.NotContains(t, string(response.Body), text, "%s by %s", request.operationID, role)
			}
		}
		assert.Equal(t, expectedTables, f.dumpTables(), request.operationID)

		// The owner's success shows that only the caller made the other requests fail.
		response := f.sendRequest(f.owner, request)
		assert.Less(t, response.Status, http.StatusMultipleChoices, "%s by the owner: %s", request.operationID, response.Body)
	}

	assert.Empty(t, uncoveredRoutes, "add each x-owner-only operation to the requests of startOwnerFixture")
}
