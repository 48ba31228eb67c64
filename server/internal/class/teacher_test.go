package class_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/httpapi/openapi"
)

func (f fixture) withSameTeacherAt(weekday time.Weekday, startTime string) func(*openapi.ClassInput) {
	return func(input *openapi.ClassInput) {
		input.TeacherID, input.Weekday, input.Time = f.class.TeacherID, int(weekday), apitest.ParseTime(startTime)
	}
}

func TestTeacherKeepsWhatARunningClassNeeds(t *testing.T) {
	f := startWithClass(t)
	teacherPath := "/teachers/" + f.class.TeacherID.String()

	f.owner.Put(teacherPath, openapi.TeacherInput{Name: "Marina", Sports: []openapi.Sport{openapi.SportPadel}}).
		RequireProblem(http.StatusConflict, "teacher_has_classes")
	f.owner.Delete(teacherPath).RequireProblem(http.StatusConflict, "teacher_has_classes")

	f.requestEnd(0).RequireSuccess()
	f.owner.Delete(teacherPath).RequireSuccess()
	assert.Equal(t, "Marina Alves", f.owner.GetClass(f.class).ClassGroup.Teacher.Name)
}

func TestRetriedCreationReturnsTheSameTeacher(t *testing.T) {
	f := startWithClass(t)
	owner := f.owner.WithHeader("Idempotency-Key", uuid.NewString())

	assert.Equal(t, owner.CreateTeacher(f.class.VenueID), owner.CreateTeacher(f.class.VenueID))
}

func TestTeacherTakesAdjacentClassesButNoOverlappingOne(t *testing.T) {
	f := startWithClass(t)
	court := f.createSecondCourt()

	for _, startTime := range []string{"18:30", "19:00", "19:30"} {
		f.owner.RequestClass(court, f.withSameTeacherAt(time.Wednesday, startTime)).RequireProblem(http.StatusConflict, "teacher_unavailable")
	}
	for _, startTime := range []string{"18:00", "20:00"} {
		f.owner.RequestClass(court, f.withSameTeacherAt(time.Wednesday, startTime)).RequireSuccess()
	}
}

func TestTeacherOverlapIsFoundAcrossSaturdayMidnight(t *testing.T) {
	f := startWithClass(t)
	f.owner.CreateClass(f.court, f.withSameTeacherAt(time.Saturday, "23:30"))

	f.owner.RequestClass(f.createSecondCourt(), f.withSameTeacherAt(time.Sunday, "00:00")).
		RequireProblem(http.StatusConflict, "teacher_unavailable")
}

func TestEditedClassCannotOverlapAnotherOfItsTeacher(t *testing.T) {
	f := startWithClass(t)
	court := f.createSecondCourt()
	simultaneousClass := f.owner.CreateClass(court)
	f.owner.CreateClass(court, f.withSameTeacherAt(time.Thursday, "19:00"))

	f.requestUpdate(func(input *openapi.ClassInput) { input.TeacherID = simultaneousClass.TeacherID }).
		RequireProblem(http.StatusConflict, "teacher_unavailable")
	f.requestUpdate(f.withSameTeacherAt(time.Thursday, "19:00")).RequireProblem(http.StatusConflict, "teacher_unavailable")
}
