package venueadmin_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/schedule"
)

func cancelCustomerBooking(owner apitest.Client, customerID uuid.UUID, start time.Time, includesLaterDates bool) {
	owner.Post("/customer-bookings/"+customerID.String()+"/cancel",
		openapi.CustomerCancellationInput{Start: start, IncludesLaterDates: &includesLaterDates}).RequireSuccess()
}

func TestCustomerBookingTakesItsSlotUntilRemoved(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	player, start := env.CreatePlayer(), apitest.March(2, "19:00")

	customer := apitest.Decode[openapi.CustomerBooking](owner.RequestCustomerBooking(court, start, func(input *openapi.CustomerBookingInput) {
		input.Name, input.Phone = "  Seu   Jorge ", new("+55 (11) 98765-4321")
	}))

	assert.Equal(t, "Seu Jorge", customer.Name)
	assert.Equal(t, "11987654321", customer.Phone)
	assert.Equal(t, openapi.SlotStateBooked, player.GetSlotState(court, start))
	cancelCustomerBooking(owner, customer.ID, start, false)
	assert.Equal(t, openapi.SlotStateFree, player.GetSlotState(court, start))
}

func TestWeeklyCustomerAfterMidnightLosesOnlyTheRemovedDates(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	customer := apitest.Decode[openapi.CustomerBooking](owner.RequestCustomerBooking(court, apitest.March(3, "00:00"), apitest.WithWeeklyRepeat))

	cancelCustomerBooking(owner, customer.ID, apitest.March(10, "00:00"), false)
	cancelCustomerBooking(owner, customer.ID, apitest.March(24, "00:00"), true)

	for day, expectedEntryCount := range map[int]int{2: 1, 9: 0, 16: 1, 23: 0, 30: 0} {
		assert.Len(t, owner.GetScheduleDay(court, apitest.MarchDate(day)).Entries, expectedEntryCount, "March %d", day)
	}
}

func TestWeeklyCustomerSkipsATakenDateOnceConfirmed(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	confirmed := env.CreatePlayer().Book(court, apitest.March(16, "19:00"), 1)
	start := apitest.March(2, "19:00")

	problem := owner.RequestCustomerBooking(court, start, apitest.WithWeeklyRepeat).RequireProblem(http.StatusConflict, "customer_conflict")
	owner.RequestCustomerBooking(court, start, apitest.WithWeeklyRepeat, func(input *openapi.CustomerBookingInput) {
		input.ConfirmedSourceIds = &[]uuid.UUID{confirmed.ID}
	}).RequireSuccess()

	assert.True(t, *problem.IsConfirmable)
	entries := owner.GetScheduleDay(court, apitest.MarchDate(16)).Entries
	require.Len(t, entries, 1)
	assert.Equal(t, schedule.KindBooking, entries[0].Kind)
	assert.Equal(t, openapi.SlotStateBooked, owner.GetSlotState(court, apitest.March(23, "19:00")))
}

func TestWeeklyCustomerIsRefusedOverAnotherWeeklyReservation(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	later := apitest.Decode[openapi.CustomerBooking](owner.RequestCustomerBooking(court, apitest.March(16, "19:00"), apitest.WithWeeklyRepeat))

	problem := owner.RequestCustomerBooking(court, apitest.March(2, "19:00"), apitest.WithWeeklyRepeat, func(input *openapi.CustomerBookingInput) {
		input.ConfirmedSourceIds = &[]uuid.UUID{later.ID}
	}).RequireProblem(http.StatusConflict, "customer_conflict")

	assert.False(t, *problem.IsConfirmable)
}

func TestCustomerBookingRefusesInvalidInput(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	editsByExpectedCode := map[string]func(*openapi.CustomerBookingInput){
		"invalid_name":           func(input *openapi.CustomerBookingInput) { input.Name = "  " },
		"invalid_phone":          func(input *openapi.CustomerBookingInput) { input.Phone = new("1234") },
		"invalid_customer_range": func(input *openapi.CustomerBookingInput) { input.End = input.Start },
		"outside_opening_hours":  func(input *openapi.CustomerBookingInput) { input.End = apitest.March(3, "02:00") },
	}

	for expectedCode, edit := range editsByExpectedCode {
		owner.RequestCustomerBooking(court, apitest.March(2, "23:00"), edit).RequireProblem(http.StatusBadRequest, expectedCode)
	}
}

func TestCustomerBookingRacingAHoldHasOneWinner(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	player, start := env.CreatePlayer(), apitest.March(2, "19:00")

	responses := apitest.SendConcurrently(2, func(index int) apitest.Response {
		if index == 0 {
			return owner.RequestCustomerBooking(court, start, apitest.WithWeeklyRepeat)
		}
		return player.Post("/bookings", apitest.NewBookingInput(court, start, 1, 15000))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 1}, apitest.CountStatuses(responses))
}
