package apitest

import (
	"fmt"
	"net/url"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/fakepartner"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/timerange"
)

// NewBookingInput returns a request to pay hourCount hours in full by PIX.
func NewBookingInput(court openapi.Court, start time.Time, hourCount, expectedTotalCents int) openapi.BookingInput {
	return openapi.BookingInput{
		CourtID: court.ID, Start: start, End: start.Add(time.Duration(hourCount) * time.Hour),
		PayMode: openapi.PayModeFull, Method: openapi.PaymentMethodPix, ExpectedTotalCents: expectedTotalCents,
	}
}

// ListSlots returns the slots of a court on date.
func (c Client) ListSlots(court openapi.Court, date timerange.Date) []openapi.Slot {
	c.env.T.Helper()
	return Decode[[]openapi.Slot](c.Get(fmt.Sprintf("/courts/%s/slots?date=%s", court.ID, date)))
}

// GetSlotState returns the state of the slot that starts at start, which must be before midnight.
func (c Client) GetSlotState(court openapi.Court, start time.Time) openapi.SlotState {
	c.env.T.Helper()
	for _, slot := range c.ListSlots(court, timerange.DateOf(start)) {
		if slot.Start.Equal(start) {
			return slot.State
		}
	}
	require.FailNowf(c.env.T, "slot not listed", "start %s", start)
	return ""
}

// RequestQuote asks for the price of hourCount hours.
func (c Client) RequestQuote(court openapi.Court, start time.Time, hourCount int) Response {
	c.env.T.Helper()
	end := start.Add(time.Duration(hourCount) * time.Hour)
	query := url.Values{"start": {start.Format(time.RFC3339)}, "end": {end.Format(time.RFC3339)}}
	return c.Get(fmt.Sprintf("/courts/%s/quote?%s", court.ID, query.Encode()))
}

// Hold holds hourCount hours at their current price, with the request changed by edits.
func (c Client) Hold(court openapi.Court, start time.Time, hourCount int, edits ...func(*openapi.BookingInput)) openapi.Booking {
	c.env.T.Helper()
	input := NewBookingInput(court, start, hourCount, Decode[openapi.Quote](c.RequestQuote(court, start, hourCount)).TotalCents)
	for _, edit := range edits {
		edit(&input)
	}
	return Decode[openapi.Booking](c.Post("/bookings", input))
}

// Book holds and pays hourCount hours, and returns the confirmed booking.
func (c Client) Book(court openapi.Court, start time.Time, hourCount int, edits ...func(*openapi.BookingInput)) openapi.Booking {
	c.env.T.Helper()
	hold := c.Hold(court, start, hourCount, edits...)
	c.env.FirePaymentEvent(hold.PaymentID, "paid")
	return c.GetBooking(hold.ID)
}

// WithDeposit is an edit for Hold and Book.
func WithDeposit(input *openapi.BookingInput) {
	input.PayMode = openapi.PayModeDeposit
}

// WithCard is an edit for Hold and Book.
func WithCard(input *openapi.BookingInput) {
	input.Method = openapi.PaymentMethodCard
}

// GetBooking returns one of the client's bookings.
func (c Client) GetBooking(bookingID uuid.UUID) openapi.Booking {
	c.env.T.Helper()
	return Decode[openapi.Booking](c.Get("/bookings/" + bookingID.String()))
}

// ReleaseHold gives up one of the client's holds.
func (c Client) ReleaseHold(bookingID uuid.UUID) openapi.Booking {
	c.env.T.Helper()
	return Decode[openapi.Booking](c.Post("/bookings/"+bookingID.String()+"/release", nil))
}

// RequestBlock asks to block a range of a court.
func (c Client) RequestBlock(court openapi.Court, start, end time.Time) Response {
	c.env.T.Helper()
	return c.Post("/courts/"+court.ID.String()+"/blocks", openapi.BlockInput{Start: start, End: end, Reason: "Troca da rede"})
}

// FirePaymentEvent has the fake partner report paid, failed or expired, and waits for the webhook's answer.
func (e *Environment) FirePaymentEvent(paymentID uuid.UUID, status string) {
	e.T.Helper()
	require.NoError(e.T, e.Partner.FireEvent(e.T.Context(), paymentID, status))
}

// GetLedger returns what the fake partner has charged and refunded for a payment.
func (e *Environment) GetLedger(paymentID uuid.UUID) fakepartner.Ledger {
	e.T.Helper()
	ledger, err := e.Partner.GetLedger(paymentID)
	require.NoError(e.T, err)
	return ledger
}
