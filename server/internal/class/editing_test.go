package class_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/venue"
)

func TestConflictRefusesAClassAndListsEachCommitmentOnce(t *testing.T) {
	f := startWithClass(t)
	booking := f.CreatePlayer().Book(f.court, apitest.March(17, "20:00"), 1)

	problem := f.owner.RequestClass(f.court, func(input *openapi.ClassInput) { input.Time = apitest.ParseTime("19:30") }).
		RequireProblem(http.StatusConflict, "class_conflict")

	conflicts := *problem.Conflicts
	require.Len(t, conflicts, 2)
	assert.Equal(t, []uuid.UUID{f.class.ID, booking.ID}, []uuid.UUID{conflicts[0].SourceID, conflicts[1].SourceID})
}

func TestClassDetailsAreValidated(t *testing.T) {
	f := startWithClass(t)
	f.CreatePlayer().Enroll(f.class)
	f.createTrial(f.CreatePlayer(), 3)
	padelTeacher := apitest.Decode[openapi.Teacher](f.owner.Post("/venues/"+f.class.VenueID.String()+"/teachers",
		openapi.TeacherInput{Name: "Caio Rocha", Sports: []openapi.Sport{openapi.SportPadel}}))
	otherOwner, otherCourt := f.CreateCourt()
	otherTeacher := otherOwner.CreateTeacher(otherCourt.VenueID)

	cases := []struct {
		edit           func(*openapi.ClassInput)
		expectedStatus int
		expectedCode   string
	}{
		{withCapacity(1), http.StatusConflict, "capacity_below_enrolled"},
		{func(input *openapi.ClassInput) { input.Sport = openapi.SportPadel }, http.StatusBadRequest, "sport_not_on_court"},
		{func(input *openapi.ClassInput) { input.TeacherID = padelTeacher.ID }, http.StatusBadRequest, "sport_not_taught"},
		{func(input *openapi.ClassInput) { input.Time = apitest.ParseTime("00:30") }, http.StatusBadRequest, "class_outside_hours"},
		{func(input *openapi.ClassInput) { input.CourtID = otherCourt.ID }, http.StatusNotFound, "not_found"},
		{func(input *openapi.ClassInput) { input.TeacherID = otherTeacher.ID }, http.StatusNotFound, "not_found"},
	}
	for _, testCase := range cases {
		f.requestUpdate(testCase.edit).RequireProblem(testCase.expectedStatus, testCase.expectedCode)
	}
}

func TestMovedClassTakesItsNewSlotAndTellsItsPlayers(t *testing.T) {
	f := startWithClass(t)
	player, trialPlayer := f.CreatePlayer(), f.CreatePlayer()
	enrollment, trial := player.Enroll(f.class), f.createTrial(trialPlayer, 17)
	newCourt := f.createSecondCourt()

	f.requestUpdate(func(input *openapi.ClassInput) { input.CourtID, input.Weekday = newCourt.ID, int(time.Tuesday) }).RequireSuccess()

	assert.Equal(t, openapi.SlotStateFree, player.GetSlotState(f.court, apitest.March(24, "19:00")))
	assert.Equal(t, openapi.SlotStateBlocked, player.GetSlotState(newCourt, apitest.March(23, "19:00")))
	assert.Equal(t, apitest.MarchDate(2), player.GetEnrollment(enrollment.ID).NextSessions[0].Date)
	assert.Equal(t, apitest.MarchDate(16), trialPlayer.GetEnrollment(trial.ID).Date)
	assert.Contains(t, f.getLastNotificationBody(player), "Tuesdays 19:00. Your next class is on 02/03 19:00.")
}

func TestEndingAClassRefundsItsUnusedDatesProRata(t *testing.T) {
	f := startWithClass(t)
	player := f.CreatePlayer()
	enrollment := player.Enroll(f.class)
	f.advanceTo(apitest.March(17, "18:00"))
	const threeOfFiveDatesCents = 14400
	require.Equal(t, threeOfFiveDatesCents, f.getRoster().EndRefundCents)

	f.requestEnd(24000).RequireProblem(http.StatusConflict, "refund_changed")
	f.requestEnd(threeOfFiveDatesCents).RequireSuccess()
	f.requestEnd(threeOfFiveDatesCents).RequireSuccess()
	f.RunJobs()

	assert.Equal(t, threeOfFiveDatesCents, f.GetLedger(enrollment.Subscription.Payment.ID).RefundedCents)
	assert.Contains(t, f.getLastNotificationBody(player), "144,00")
}

func TestEndedClassFreesItsCourtAndTakesNobody(t *testing.T) {
	f := startWithClass(t)
	player := f.CreatePlayer()
	hold := player.HoldSeat(f.class)
	f.createTrial(f.CreatePlayer(), 10)

	f.requestEnd(0).RequireSuccess()
	f.FirePaymentEvent(hold.Subscription.Payment.ID, "paid")

	assert.Zero(t, f.getEnrolledCount())
	assert.Equal(t, 24000, player.GetEnrollment(hold.ID).RefundedCents)
	assert.Equal(t, openapi.SlotStateFree, player.GetSlotState(f.court, apitest.March(3, "19:00")))
	player.RequestTrial(f.class, firstDate).RequireProblem(http.StatusConflict, "class_ended")
}

func TestBlockOverAClassDateSkipsItAndRestoresItsTrial(t *testing.T) {
	f := startWithClass(t)
	player := f.CreatePlayer()
	f.createTrial(player, 3)

	f.owner.Post("/courts/"+f.court.ID.String()+"/blocks", apitest.Object{
		"start": apitest.March(3, "18:00"), "end": apitest.March(3, "21:00"), "reason": "Chuva", "confirmedSourceIds": []uuid.UUID{f.class.ID},
	}).RequireSuccess()

	assert.Contains(t, f.getLastNotificationBody(player), "There is no class on 03/03 19:00.")
	assert.Equal(t, apitest.MarchDate(10), player.GetClass(f.class).NextSessions[0].Date)
	player.RequestTrial(f.class, apitest.MarchDate(31)).RequireSuccess()
}

func TestClassKeepsItsPhotoUntilTheVenueRemovesIt(t *testing.T) {
	f := startWithClass(t)
	coverID, photoID := uuid.New(), uuid.New()
	setPhotos := func(photoIDs ...uuid.UUID) {
		require.NoError(t, f.App.DB.Model(&venue.Venue{ID: f.class.VenueID}).Updates(venue.Venue{PhotoIDs: photoIDs}).Error)
	}
	setPhotos(coverID, photoID)
	f.requestUpdate(func(input *openapi.ClassInput) { input.PhotoIndex = new(1) }).RequireSuccess()

	setPhotos(coverID, uuid.New(), photoID)
	assert.Contains(t, *f.owner.GetClass(f.class).ClassGroup.Venue.PhotoURL, photoID.String())

	setPhotos(coverID)
	assert.Contains(t, *f.owner.GetClass(f.class).ClassGroup.Venue.PhotoURL, coverID.String())
}

func TestRetriedCreationReturnsTheSameClass(t *testing.T) {
	f := startWithClass(t)
	owner, court := f.owner.WithHeader("Idempotency-Key", uuid.NewString()), f.createSecondCourt()

	assert.Equal(t, owner.CreateClass(court).ID, owner.CreateClass(court).ID)
}

func TestOnlyTheOwnerManagesClassesAndTeachers(t *testing.T) {
	f := startWithClass(t)
	otherOwner := f.CreateOwner()
	venuePath, classPath := "/venues/"+f.class.VenueID.String(), "/classes/"+f.class.ID.String()
	teacherPath := "/teachers/" + f.class.TeacherID.String()
	classInput := apitest.NewClassInput(f.class.CourtID, f.class.TeacherID)
	teacherInput := openapi.TeacherInput{Name: "Marina", Sports: []openapi.Sport{openapi.SportSociety}}

	for _, response := range []apitest.Response{
		otherOwner.Post(venuePath+"/classes", classInput),
		otherOwner.Put(classPath, classInput),
		otherOwner.Get(classPath + "/roster"),
		otherOwner.Post(classPath+"/end", openapi.CancellationInput{}),
		otherOwner.Get(venuePath + "/teachers"),
		otherOwner.Post(venuePath+"/teachers", teacherInput),
		otherOwner.Put(teacherPath, teacherInput),
		otherOwner.Delete(teacherPath),
	} {
		response.RequireProblem(http.StatusForbidden, "forbidden")
	}
}

func TestCourtKeepsTheSportOfARunningClass(t *testing.T) {
	f := startWithClass(t)
	courtPath, input := "/courts/"+f.court.ID.String(), apitest.NewCourtInput()
	input.Sports = []openapi.Sport{openapi.SportPadel}

	f.owner.Put(courtPath, input).RequireProblem(http.StatusConflict, "court_has_classes")

	f.requestEnd(0).RequireSuccess()
	f.owner.Put(courtPath, input).RequireSuccess()
}
