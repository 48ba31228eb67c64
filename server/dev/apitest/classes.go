package apitest

import (
	"time"

	"github.com/google/uuid"

	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/timerange"
)

// CreateTeacher adds a teacher of society to a venue of the client.
func (c Client) CreateTeacher(venueID uuid.UUID) openapi.Teacher {
	c.env.T.Helper()
	input := openapi.TeacherInput{Name: "Marina Alves", Sports: []openapi.Sport{openapi.SportSociety}, Bio: "Ex-atleta."}
	return Decode[openapi.Teacher](c.Post("/venues/"+venueID.String()+"/teachers", input))
}

// NewClassInput returns the standard class: Wednesdays 19:00–20:00, 8 seats at 24000, with a trial.
func NewClassInput(courtID, teacherID uuid.UUID) openapi.ClassInput {
	return openapi.ClassInput{
		CourtID: courtID, TeacherID: teacherID, Sport: openapi.SportSociety, Level: openapi.ClassLevelBeginner,
		Weekday: int(time.Wednesday), Time: ParseTime("19:00"), DurationMin: 60,
		Capacity: 8, MonthlyPriceCents: 24000, TrialOffered: true,
	}
}

// RequestClass asks for the standard class, with a new teacher, as changed by edits.
func (c Client) RequestClass(court openapi.Court, edits ...func(*openapi.ClassInput)) Response {
	c.env.T.Helper()
	input := NewClassInput(court.ID, c.CreateTeacher(court.VenueID).ID)
	for _, edit := range edits {
		edit(&input)
	}
	return c.Post("/venues/"+court.VenueID.String()+"/classes", input)
}

// CreateClass is RequestClass for a request that succeeds.
func (c Client) CreateClass(court openapi.Court, edits ...func(*openapi.ClassInput)) openapi.ClassGroup {
	c.env.T.Helper()
	return Decode[openapi.ClassGroup](c.RequestClass(court, edits...))
}

// GetClass returns a class as the client sees it.
func (c Client) GetClass(class openapi.ClassGroup) openapi.ClassDetail {
	c.env.T.Helper()
	return Decode[openapi.ClassDetail](c.Get("/classes/" + class.ID.String()))
}

// RequestTrial asks for a trial on date.
func (c Client) RequestTrial(class openapi.ClassGroup, date timerange.Date) Response {
	c.env.T.Helper()
	return c.Post("/classes/"+class.ID.String()+"/trials", openapi.TrialInput{Date: date})
}

// RequestSeat asks to hold a seat and pay it by method.
func (c Client) RequestSeat(class openapi.ClassGroup, method openapi.PaymentMethod) Response {
	c.env.T.Helper()
	return c.Post("/enrollments", openapi.EnrollmentInput{ClassID: class.ID, Method: method, ExpectedTotalCents: class.MonthlyPriceCents})
}

// HoldSeat holds a seat to be paid by PIX.
func (c Client) HoldSeat(class openapi.ClassGroup) openapi.Enrollment {
	c.env.T.Helper()
	return Decode[openapi.Enrollment](c.RequestSeat(class, openapi.PaymentMethodPix))
}

// Enroll holds and pays a seat, and returns the active enrolment.
func (c Client) Enroll(class openapi.ClassGroup) openapi.Enrollment {
	c.env.T.Helper()
	hold := c.HoldSeat(class)
	c.env.FirePaymentEvent(hold.Subscription.Payment.ID, "paid")
	return c.GetEnrollment(hold.ID)
}

// GetEnrollment returns one of the client's enrolments.
func (c Client) GetEnrollment(enrollmentID uuid.UUID) openapi.Enrollment {
	c.env.T.Helper()
	return Decode[openapi.Enrollment](c.Get("/enrollments/" + enrollmentID.String()))
}

// RequestEnrollmentCancellation asks to cancel one of the client's enrolments.
func (c Client) RequestEnrollmentCancellation(enrollmentID uuid.UUID, expectedRefundCents int) Response {
	c.env.T.Helper()
	return c.Post("/enrollments/"+enrollmentID.String()+"/cancel", openapi.CancellationInput{ExpectedRefundCents: expectedRefundCents})
}
