package schedule_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/brazil"
	"temquadra/server/internal/database"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/schedule"
	"temquadra/server/internal/timerange"
	"temquadra/server/internal/venue"
)

func newCourt(timeZone string) venue.Court {
	input := apitest.NewCourtInput()
	return venue.Court{
		Venue:        &venue.Venue{TimeZone: timeZone, Status: venue.StatusLive},
		CourtDetails: venue.CourtDetails{OpeningHours: input.OpeningHours, BasePriceCents: input.BasePriceCents, PriceRules: input.PriceRules},
	}
}

func buildTuesdayStates(occupancies ...schedule.Occupancy) map[string]schedule.SlotState {
	statesByStart := map[string]schedule.SlotState{}
	for _, slot := range schedule.BuildSlots(newCourt(brazil.DefaultTimeZone), apitest.MarchDate(2), occupancies, time.Time{}) {
		if slot.State != schedule.SlotFree {
			statesByStart[slot.Start.Format("15:04")] = slot.State
		}
	}
	return statesByStart
}

func newOccupancy(kind schedule.Kind, start, end string) schedule.Occupancy {
	return schedule.Occupancy{Kind: kind, Start: apitest.March(2, start), End: apitest.March(2, end)}
}

func TestSlotAfterMidnightIsListedWithTheDayThatOpened(t *testing.T) {
	slots := schedule.ListOpenSlots(newCourt(brazil.DefaultTimeZone), apitest.MarchDate(2))

	require.Len(t, slots, 19)
	assert.Equal(t, "2027-03-03T00:00:00-03:00", slots[18].Start.Format(time.RFC3339))
}

func TestSlotThatHasStartedIsOmitted(t *testing.T) {
	slots := schedule.BuildSlots(newCourt(brazil.DefaultTimeZone), apitest.MarchDate(2), nil, apitest.March(2, "18:00"))

	assert.Equal(t, "19:00", slots[0].Start.Format("15:04"))
}

func TestSlotsDoNotDependOnTheZoneOfTheClock(t *testing.T) {
	court, now := newCourt("America/Manaus"), apitest.March(2, "23:30")
	for _, zoneName := range []string{"UTC", "Europe/Lisbon", "America/Manaus"} {
		location, err := time.LoadLocation(zoneName)
		require.NoError(t, err)

		slots := schedule.BuildSlots(court, court.Venue.GetDateAt(now.In(location)), nil, now.In(location))

		assert.Equal(t, "2027-03-02T23:00:00-04:00", slots[0].Start.Format(time.RFC3339), zoneName)
	}
}

func TestPartlyCoveredSlotsAreTaken(t *testing.T) {
	states := buildTuesdayStates(newOccupancy(schedule.KindBlock, "08:30", "09:01"))

	assert.Equal(t, map[string]schedule.SlotState{"08:00": schedule.SlotBlocked, "09:00": schedule.SlotBlocked}, states)
}

func TestEachKindOfOccupancyHasItsState(t *testing.T) {
	for kind, expectedState := range map[schedule.Kind]schedule.SlotState{
		schedule.KindBooking:  schedule.SlotBooked,
		schedule.KindPlan:     schedule.SlotBooked,
		schedule.KindCustomer: schedule.SlotBooked,
		schedule.KindClass:    schedule.SlotBlocked,
		schedule.KindBlock:    schedule.SlotBlocked,
	} {
		assert.Equal(t, map[string]schedule.SlotState{"19:00": expectedState}, buildTuesdayStates(newOccupancy(kind, "19:00", "20:00")), kind)
	}
}

func TestRunDoesNotSpanAClosedPeriod(t *testing.T) {
	court := newCourt(brazil.DefaultTimeZone)
	court.OpeningHours[time.Tuesday] = []venue.OpeningInterval{
		{Open: apitest.ParseTime("10:00"), Close: apitest.ParseTime("12:00")},
		{Open: apitest.ParseTime("14:00"), Close: apitest.ParseTime("15:00")},
	}

	runs := schedule.ListFreeRuns(apitest.MarchDate(2), schedule.ListOpenSlots(court, apitest.MarchDate(2)), 2)

	require.Len(t, runs, 1)
	assert.Equal(t, "10:00", runs[0].Period().Start.Format("15:04"))
}

func TestSlotsRouteGivesThePriceAndTheVenuesOffset(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt(func(v *venue.Venue) { v.TimeZone = "America/Manaus" })

	response := env.CreatePlayer().Get(fmt.Sprintf("/courts/%s/slots?date=2027-03-02", court.ID))

	assert.Equal(t, apitest.Object{
		"courtId": court.ID.String(), "start": "2027-03-02T18:00:00-04:00", "end": "2027-03-02T19:00:00-04:00",
		"priceCents": 15000.0, "state": "free",
	}, apitest.Decode[[]apitest.Object](response)[12])
}

func TestDateThatIsNotYetOnSaleIsRefused(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()

	env.CreatePlayer().Get(fmt.Sprintf("/courts/%s/slots?date=2027-03-31", court.ID)).RequireProblem(http.StatusBadRequest, "date_out_of_range")
}

func TestCourtOfADraftVenueIsHiddenFromPlayers(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt(func(v *venue.Venue) { v.Status = venue.StatusDraft })

	env.CreatePlayer().Get(fmt.Sprintf("/courts/%s/slots?date=2027-03-02", court.ID)).RequireProblem(http.StatusNotFound, "not_found")
}

func TestNextFreeDateSkipsABlockOfSeveralDays(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	owner.RequestBlock(court, apitest.March(2, "06:00"), apitest.March(5, "01:00")).RequireSuccess()

	result := apitest.Decode[openapi.NextFreeDate](env.CreatePlayer().Get(fmt.Sprintf("/courts/%s/next-free-date?date=2027-03-01", court.ID)))

	assert.Equal(t, new(apitest.MarchDate(5)), result.Date)
}

// reserveWeekly asks for Wednesdays at 19:00 from 3 March, as changed by edit.
func reserveWeekly(env *apitest.Environment, court openapi.Court, edit func(*schedule.WeeklyReservation)) error {
	reservation := schedule.WeeklyReservation{
		SourceID: database.NewID(), Kind: schedule.KindPlan, FirstDate: apitest.MarchDate(3), StartMinute: 19 * 60, DurationMinutes: 60,
	}
	edit(&reservation)
	return database.Transact(env.T.Context(), env.App.DB, func(tx *database.Tx) error {
		lockedCourt, err := venue.LockCourt(tx, court.ID)
		if err != nil {
			return err
		}
		return env.App.Services.Schedule.ReserveWeekly(tx, lockedCourt, reservation)
	})
}

func TestWeeklyReservationTakesEveryDateButItsExceptions(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	player := env.CreatePlayer()

	require.NoError(t, reserveWeekly(env, court, func(r *schedule.WeeklyReservation) {
		r.SkippedDates, r.LastDate = []timerange.Date{apitest.MarchDate(10)}, new(apitest.MarchDate(17))
	}))

	var states []openapi.SlotState
	for _, day := range []int{3, 10, 17, 24} {
		states = append(states, player.GetSlotState(court, apitest.March(day, "19:00")))
	}
	assert.Equal(t, []openapi.SlotState{"booked", "free", "booked", "free"}, states)
}

func TestWeeklyReservationRefusesAHoldOnItsTime(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	require.NoError(t, reserveWeekly(env, court, func(*schedule.WeeklyReservation) {}))

	env.CreatePlayer().Post("/bookings", apitest.NewBookingInput(court, apitest.March(24, "18:00"), 2, 30000)).
		RequireProblem(http.StatusConflict, "slot_taken")
}

func TestWeeklyReservationAfterMidnightConflictsWithOneOfTheNextWeekday(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	require.NoError(t, reserveWeekly(env, court, func(r *schedule.WeeklyReservation) { r.StartMinute = 24 * 60 }))

	err := reserveWeekly(env, court, func(r *schedule.WeeklyReservation) { r.FirstDate, r.StartMinute = apitest.MarchDate(25), 30 })

	assert.ErrorContains(t, err, "slot_taken")
}
