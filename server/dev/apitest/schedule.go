package apitest

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/timerange"
)

// GetScheduleDay returns the owner's view of a court on date.
func (c Client) GetScheduleDay(court openapi.Court, date timerange.Date) openapi.ScheduleDay {
	c.env.T.Helper()
	path := fmt.Sprintf("/venues/%s/schedule?date=%s&courtId=%s", court.VenueID, date, court.ID)
	return Decode[openapi.Schedule](c.Get(path)).Courts[0].Days[0]
}

// RequestConfirmedBlock asks to block a range and to cancel the conflicts of confirmedSourceIDs.
func (c Client) RequestConfirmedBlock(court openapi.Court, start, end time.Time, confirmedSourceIDs ...uuid.UUID) Response {
	c.env.T.Helper()
	return c.Post("/courts/"+court.ID.String()+"/blocks",
		openapi.BlockInput{Start: start, End: end, Reason: "Troca da rede", ConfirmedSourceIds: &confirmedSourceIDs})
}

// RequestBalancePayment asks to mark a booking's balance as paid at the court.
func (c Client) RequestBalancePayment(bookingID uuid.UUID) Response {
	c.env.T.Helper()
	return c.Post("/bookings/"+bookingID.String()+"/balance-payment", nil)
}

// RequestOwnerCancellation asks to cancel a booking as its venue's owner, with the reason "Chuva forte".
func (c Client) RequestOwnerCancellation(bookingID uuid.UUID, shouldBlock bool) Response {
	c.env.T.Helper()
	return c.Post("/bookings/"+bookingID.String()+"/owner-cancellation",
		openapi.OwnerCancellationInput{Reason: "Chuva forte", ShouldBlock: &shouldBlock})
}

// RequestCustomerBooking asks to enter one hour for the customer "Seu Jorge", as changed by edits.
func (c Client) RequestCustomerBooking(court openapi.Court, start time.Time, edits ...func(*openapi.CustomerBookingInput)) Response {
	c.env.T.Helper()
	input := openapi.CustomerBookingInput{Start: start, End: start.Add(time.Hour), Name: "Seu Jorge"}
	for _, edit := range edits {
		edit(&input)
	}
	return c.Post("/courts/"+court.ID.String()+"/customer-bookings", input)
}

// WithWeeklyRepeat is an edit for RequestCustomerBooking.
func WithWeeklyRepeat(input *openapi.CustomerBookingInput) {
	input.IsWeekly = new(true)
}
