package schedule_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/venue"
)

const (
	sequenceCount = 6
	stepCount     = 70
)

// simulation applies each random step to both the server and the model.
type simulation struct {
	model
	t      *testing.T
	env    *apitest.Environment
	random *rand.Rand
	owner  apitest.Client
	court  openapi.Court
}

func TestRandomSequencesAgreeWithTheReferenceModel(t *testing.T) {
	for seed := range uint64(sequenceCount) {
		t.Run(fmt.Sprintf("seed %d", seed), func(t *testing.T) {
			env := apitest.Start(t)
			s := &simulation{t: t, env: env, random: rand.New(rand.NewPCG(seed, 0))}
			s.now = env.Clock.Now()
			s.owner, s.court = env.CreateCourt()
			s.editPrices()

			steps := []func(){
				s.holdRange, s.holdRange, s.holdRange, s.holdRange, s.payBooking, s.payBooking, s.releaseHold,
				s.cancelBooking, s.blockRange, s.editPrices, s.moveClock, s.moveClock, env.RunJobs,
			}
			for range stepCount {
				steps[s.random.IntN(len(steps))]()
				s.checkSlots()
			}
			s.checkBookings()
		})
	}
}

func (s *simulation) pickRange() hourRange {
	hourCount := 1 + s.random.IntN(3)
	start := s.random.IntN(modelDayCount)*24 + modelOpenHour + s.random.IntN(modelCloseHour-modelOpenHour-hourCount+1)
	return hourRange{start, start + hourCount}
}

// pickBooking returns one of the newest bookings, or nil before the first.
func (s *simulation) pickBooking() *modelBooking {
	if len(s.bookings) == 0 {
		return nil
	}
	return s.bookings[len(s.bookings)-1-s.random.IntN(min(4, len(s.bookings)))]
}

// holdRange uses a new player each time, which keeps the hold limits out of the model.
func (s *simulation) holdRange() {
	hours, player := s.pickRange(), s.env.CreatePlayer()
	totalCents := s.getTotalCents(hours)

	response := player.Post("/bookings", apitest.NewBookingInput(s.court, getHourTime(hours.start), hours.end-hours.start, totalCents))

	switch {
	case !s.isFuture(hours.start):
		response.RequireProblem(http.StatusBadRequest, "slot_started")
	case !s.isHoldable(hours):
		response.RequireProblem(http.StatusConflict, "slot_taken")
	default:
		s.bookings = append(s.bookings, &modelBooking{
			hourRange: hours, booking: apitest.Decode[openapi.Booking](response), player: player,
			totalCents: totalCents, expiresAt: s.now.Add(modelHoldPeriod), status: openapi.BookingStatusHeld,
		})
	}
}

func (s *simulation) payBooking() {
	if booking := s.pickBooking(); booking != nil {
		s.env.FirePaymentEvent(booking.booking.PaymentID, "paid")
		s.pay(booking)
	}
}

func (s *simulation) releaseHold() {
	if booking := s.pickBooking(); booking != nil {
		booking.player.ReleaseHold(booking.booking.ID)
		if s.isLiveHold(booking) {
			booking.status = openapi.BookingStatusCancelled
		}
	}
}

func (s *simulation) cancelBooking() {
	booking := s.pickBooking()
	if booking == nil || booking.status != openapi.BookingStatusConfirmed || !s.isFuture(booking.start) {
		return
	}
	input := openapi.CancellationInput{}
	if getHourTime(booking.start).Sub(s.now) >= 24*time.Hour {
		input.ExpectedRefundCents = booking.totalCents
	}
	booking.player.Post("/bookings/"+booking.booking.ID.String()+"/cancel", input).RequireSuccess()
	booking.status = openapi.BookingStatusCancelled
}

func (s *simulation) blockRange() {
	hours := s.pickRange()
	if !s.isFuture(hours.start) {
		return
	}
	response := s.owner.RequestBlock(s.court, getHourTime(hours.start), getHourTime(hours.end))
	if !s.isHoldable(hours) {
		require.Equal(s.t, http.StatusConflict, response.Status)
		return
	}
	response.RequireSuccess()
	s.blocks = append(s.blocks, hours)
}

func (s *simulation) editPrices() {
	s.basePriceCents, s.peakPriceCents = 5000+s.random.IntN(5000), 10000+s.random.IntN(10000)
	s.peakStartHour = 18 + s.random.IntN(5)
	input := apitest.NewCourtInput()
	input.OpeningHours, input.BasePriceCents = apitest.NewDailyHours("17:00", "02:00"), s.basePriceCents
	input.PriceRules = []venue.PriceRule{apitest.NewWeekdayRule(fmt.Sprintf("%d:00", s.peakStartHour), "01:00", s.peakPriceCents)}
	s.owner.Put("/courts/"+s.court.ID.String(), input).RequireSuccess()
}

func (s *simulation) moveClock() {
	durations := []time.Duration{time.Minute, 5 * time.Minute, 10 * time.Minute, modelHoldPeriod, 7 * time.Hour}
	s.now = s.now.Add(durations[s.random.IntN(len(durations))])
	s.env.Clock.Set(s.now)
}

func (s *simulation) checkSlots() {
	for dayIndex := range modelDayCount {
		slots := []modelSlot{}
		for _, slot := range s.owner.ListSlots(s.court, apitest.MarchDate(1+dayIndex)) {
			slots = append(slots, modelSlot{slot.Start.Format(time.RFC3339), slot.PriceCents, slot.State})
		}
		require.Equal(s.t, s.listSlots(dayIndex), slots)
	}
}

// checkBookings requires that each booking kept its price, and that no two sold ones overlap.
func (s *simulation) checkBookings() {
	var soldRanges []hourRange
	for _, expected := range s.bookings {
		booking := expected.player.GetBooking(expected.booking.ID)
		require.Equal(s.t, expected.totalCents, booking.TotalCents)

		isSold := booking.Status == openapi.BookingStatusConfirmed || booking.Status == openapi.BookingStatusCompleted
		require.Equal(s.t, expected.status == openapi.BookingStatusConfirmed, isSold)
		if isSold {
			for _, soldRange := range soldRanges {
				require.False(s.t, soldRange.overlaps(expected.hourRange))
			}
			soldRanges = append(soldRanges, expected.hourRange)
		}
	}
}
