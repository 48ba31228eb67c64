package schedule_test

import (
	"slices"
	"time"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/httpapi/openapi"
)

// The reference model counts whole hours from 1 March 00:00, and shares no code with the server.
const (
	modelDayCount   = 3
	modelOpenHour   = 17
	modelCloseHour  = 26 // 02:00 of the next day.
	modelHoldPeriod = 15 * time.Minute
)

var modelOrigin = apitest.March(1, "00:00")

func getHourTime(hour int) time.Time {
	return modelOrigin.Add(time.Duration(hour) * time.Hour)
}

type hourRange struct{ start, end int }

func (r hourRange) overlaps(other hourRange) bool {
	return r.start < other.end && other.start < r.end
}

type modelBooking struct {
	hourRange
	booking    openapi.Booking
	player     apitest.Client
	totalCents int
	expiresAt  time.Time
	// status is held, confirmed or cancelled. A held booking past expiresAt has expired.
	status openapi.BookingStatus
	isPaid bool
}

type model struct {
	now            time.Time
	basePriceCents int
	peakPriceCents int
	peakStartHour  int
	bookings       []*modelBooking
	blocks         []hourRange
}

// getPriceCents applies a peak price from peakStartHour until 01:00. Every model day is a weekday.
func (m *model) getPriceCents(hour int) int {
	if hourOfDay := hour % 24; hourOfDay >= m.peakStartHour || hourOfDay < 1 {
		return m.peakPriceCents
	}
	return m.basePriceCents
}

func (m *model) getTotalCents(hours hourRange) (totalCents int) {
	for hour := hours.start; hour < hours.end; hour++ {
		totalCents += m.getPriceCents(hour)
	}
	return totalCents
}

func (m *model) isLiveHold(booking *modelBooking) bool {
	return booking.status == openapi.BookingStatusHeld && m.now.Before(booking.expiresAt)
}

func (m *model) getState(hours hourRange) openapi.SlotState {
	if slices.ContainsFunc(m.blocks, hours.overlaps) {
		return openapi.SlotStateBlocked
	}
	for _, booking := range m.bookings {
		if booking.overlaps(hours) && booking.status == openapi.BookingStatusConfirmed {
			return openapi.SlotStateBooked
		}
		if booking.overlaps(hours) && m.isLiveHold(booking) {
			return openapi.SlotStateHeld
		}
	}
	return openapi.SlotStateFree
}

func (m *model) isFuture(hour int) bool {
	return getHourTime(hour).After(m.now)
}

func (m *model) isHoldable(hours hourRange) bool {
	return m.isFuture(hours.start) && m.getState(hours) == openapi.SlotStateFree
}

func (m *model) pay(booking *modelBooking) {
	isLate := booking.status == openapi.BookingStatusHeld && !m.isLiveHold(booking)
	if !booking.isPaid && (m.isLiveHold(booking) || isLate && m.isHoldable(booking.hourRange)) {
		booking.status = openapi.BookingStatusConfirmed
	}
	booking.isPaid = true
}

type modelSlot struct {
	Start      string
	PriceCents int
	State      openapi.SlotState
}

func (m *model) listSlots(dayIndex int) []modelSlot {
	slots := []modelSlot{}
	for hour := dayIndex*24 + modelOpenHour; hour < dayIndex*24+modelCloseHour; hour++ {
		if m.isFuture(hour) {
			slots = append(slots, modelSlot{getHourTime(hour).Format(time.RFC3339), m.getPriceCents(hour), m.getState(hourRange{hour, hour + 1})})
		}
	}
	return slots
}
