package class_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/notification"
)

// The standard class meets on 3, 10, 17, 24 and 31 March.
var firstDate = apitest.MarchDate(3)

type fixture struct {
	*apitest.Environment
	owner apitest.Client
	court openapi.Court
	class openapi.ClassGroup
}

func startWithClass(t *testing.T, edits ...func(*openapi.ClassInput)) fixture {
	t.Helper()
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	return fixture{Environment: env, owner: owner, court: court, class: owner.CreateClass(court, edits...)}
}

func withCapacity(capacity int) func(*openapi.ClassInput) {
	return func(input *openapi.ClassInput) { input.Capacity = capacity }
}

func (f fixture) requestUpdate(edit func(*openapi.ClassInput)) apitest.Response {
	input := apitest.NewClassInput(f.class.CourtID, f.class.TeacherID)
	edit(&input)
	return f.owner.Put("/classes/"+f.class.ID.String(), input)
}

func (f fixture) requestEnd(expectedRefundCents int) apitest.Response {
	return f.owner.Post("/classes/"+f.class.ID.String()+"/end", openapi.CancellationInput{ExpectedRefundCents: expectedRefundCents})
}

func (f fixture) createTrial(player apitest.Client, marchDay int) openapi.Enrollment {
	return apitest.Decode[openapi.Enrollment](player.RequestTrial(f.class, apitest.MarchDate(marchDay)))
}

func (f fixture) getEnrolledCount() int {
	return f.owner.GetClass(f.class).ClassGroup.EnrolledCount
}

func (f fixture) getRoster() openapi.ClassRoster {
	return apitest.Decode[openapi.ClassRoster](f.owner.Get("/classes/" + f.class.ID.String() + "/roster"))
}

func (f fixture) advanceTo(instant time.Time) {
	f.AdvanceAndRunJobs(instant.Sub(f.Clock.Now()))
}

func (f fixture) getLastNotificationBody(client apitest.Client) string {
	var latest notification.Notification
	require.NoError(f.T, f.App.DB.Last(&latest, "user_id = ?", client.User.ID).Error)
	return latest.English.Body
}

func (f fixture) createSecondCourt() openapi.Court {
	return apitest.Decode[openapi.Court](f.owner.Post("/venues/"+f.class.VenueID.String()+"/courts", apitest.NewCourtInput()))
}
