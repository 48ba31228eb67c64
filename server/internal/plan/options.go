package plan

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/booking"
	"temquadra/server/internal/checkout"
	"temquadra/server/internal/schedule"
	"temquadra/server/internal/timerange"
	"temquadra/server/internal/venue"
)

// Selection is the weekly time that a player chose.
type Selection struct {
	CourtID   uuid.UUID
	StartDate timerange.Date
	StartTime timerange.TimeOfDay
	HourCount int
}

// Quote is the current price of a weekly time on a court.
type Quote struct {
	WeeklyTime
	Court      venue.Court
	TotalCents int
}

// ListGames returns the games of the first cycle.
func (q Quote) ListGames() []Game {
	return q.listCycleGames(0, q.TotalCents, GameReserved, q.Court.Venue.Location())
}

// Option is a quote with its availability.
type Option struct {
	Quote
	Availability
}

// Availability is what other reservations mean for a plan.
type Availability struct {
	// TakenDate, if set, is the first date whose conflict refuses the plan.
	TakenDate *timerange.Date
	// SkippedDates are taken dates after the cycle that is being bought.
	SkippedDates []timerange.Date
}

// listQuotes prices every run of hourCount open slots on startDate.
func listQuotes(court venue.Court, startDate timerange.Date, hourCount int) []Quote {
	var quotes []Quote
	for _, run := range schedule.ListFreeRuns(startDate, schedule.ListOpenSlots(court, startDate), hourCount) {
		startMinute := int(run.Period().Start.Sub(startDate.At(0, court.Venue.Location())).Minutes())
		quotes = append(quotes, Quote{
			WeeklyTime: WeeklyTime{StartDate: startDate, StartMinute: startMinute, HourCount: hourCount},
			Court:      court,
			TotalCents: run.TotalCents() * weeksPerCycle,
		})
	}
	return quotes
}

// FindQuote prices a selection on court, and reports whether it lies on the open slots.
func FindQuote(court venue.Court, selection Selection) (quote Quote, isOpen bool) {
	for _, quote := range listQuotes(court, selection.StartDate, selection.HourCount) {
		if quote.StartTime() == selection.StartTime {
			return quote, true
		}
	}
	return Quote{}, false
}

func checkPlansSoldTo(seller *venue.Venue, playerID uuid.UUID) error {
	if err := checkout.CheckVenueSellsTo(seller, playerID); err != nil {
		return err
	}
	if !seller.AllowsMonthly {
		return apperror.New(apperror.Conflict, "plans_not_allowed", "venue %s does not sell monthly plans", seller.ID)
	}
	return nil
}

// priceSelection returns the quote of a selection that playerID may buy now, if it is free.
func (s *Service) priceSelection(court venue.Court, playerID uuid.UUID, selection Selection) (Quote, error) {
	if err := checkPlansSoldTo(court.Venue, playerID); err != nil {
		return Quote{}, err
	}
	quote, isOpen := FindQuote(court, selection)
	if !isOpen {
		return Quote{}, apperror.NewInvalidField("startTime", "invalid_slot_range",
			"startTime and hourCount must name consecutive slots within the court's opening hours")
	}
	now := s.Clock.Now()
	if !quote.ListGames()[0].Start.After(now) {
		return Quote{}, apperror.NewInvalidField("startDate", "slot_started", "the first game, on startDate %s, has started", selection.StartDate)
	}
	return quote, schedule.CheckDateBookable(court.Venue, "startDate", selection.StartDate, now)
}

// GetQuote prices the first cycle of a selection, without checking that it is free.
func (s *Service) GetQuote(ctx context.Context, playerID uuid.UUID, selection Selection) (Quote, error) {
	court, err := venue.FindVisibleCourt(s.DB.WithContext(ctx), playerID, selection.CourtID)
	if err != nil {
		return Quote{}, err
	}
	return s.priceSelection(court, playerID, selection)
}

// ListOptions returns each start time of a weekday, beginning on its next occurrence or after the
// player's own bookings at that time. Their own holds take nothing, because a new plan replaces them.
func (s *Service) ListOptions(ctx context.Context, playerID, courtID uuid.UUID, weekday time.Weekday, hourCount int) ([]Option, error) {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	court, err := venue.FindVisibleCourt(db, playerID, courtID)
	if err != nil {
		return nil, err
	}
	if err := checkPlansSoldTo(court.Venue, playerID); err != nil {
		return nil, err
	}
	ownHoldIDs, err := s.listOwnHoldIDs(ctx, playerID)
	if err != nil {
		return nil, err
	}
	occupancy, err := s.loadCourtOccupancy(db, court, ownHoldIDs...)
	if err != nil {
		return nil, err
	}

	var ownBookings []booking.Booking
	err = db.Find(&ownBookings, "player_id = ? AND court_id = ? AND status = 'confirmed' AND ends_at > ? AND monthly_plan_id IS NULL",
		playerID, court.ID, now).Error
	if err != nil {
		return nil, err
	}

	var options []Option
	for _, quote := range listQuotes(court, court.Venue.GetDateAt(now).NextWeekday(weekday), hourCount) {
		if !quote.ListGames()[0].Start.After(now) {
			quote.StartDate = quote.StartDate.AddDays(timerange.DaysPerWeek)
		}
		quote = quote.postponePastBookings(ownBookings, schedule.GetLastBookableDate(court.Venue, now))
		options = append(options, Option{Quote: quote, Availability: occupancy.getAvailability(quote.newReservation(uuid.Nil, 0))})
	}
	return options, nil
}

// postponePastBookings moves the start a week at a time, up to lastDate, while one of bookings
// overlaps the first cycle.
func (q Quote) postponePastBookings(bookings []booking.Booking, lastDate timerange.Date) Quote {
	overlapsFirstCycle := func(candidate booking.Booking) bool {
		return slices.ContainsFunc(q.ListGames(), func(game Game) bool {
			return game.Overlaps(timerange.Range{Start: candidate.StartsAt, End: candidate.EndsAt})
		})
	}
	for slices.ContainsFunc(bookings, overlapsFirstCycle) && lastDate.DaysSince(q.StartDate) >= timerange.DaysPerWeek {
		q.StartDate = q.StartDate.AddDays(timerange.DaysPerWeek)
	}
	return q
}

func (s *Service) listOwnHoldIDs(ctx context.Context, playerID uuid.UUID) ([]uuid.UUID, error) {
	bookingHolds, err := s.Bookings.ListHolds(ctx, playerID)
	if err != nil {
		return nil, err
	}
	planHolds, err := s.ListHolds(ctx, playerID)
	var holdIDs []uuid.UUID
	for _, hold := range bookingHolds {
		holdIDs = append(holdIDs, hold.ID)
	}
	for _, hold := range planHolds {
		holdIDs = append(holdIDs, hold.ID)
	}
	return holdIDs, err
}

// courtOccupancy is everything that takes one court from now on.
type courtOccupancy struct {
	occupancies     []schedule.Occupancy
	weeklySourceIDs []uuid.UUID
	location        *time.Location
}

func (s *Service) loadCourtOccupancy(db *gorm.DB, court venue.Court, ignoredSourceIDs ...uuid.UUID) (courtOccupancy, error) {
	occupancies, err := s.Schedule.ListFutureOccupancies(db, court)
	if err != nil {
		return courtOccupancy{}, err
	}
	loaded := courtOccupancy{
		location: court.Venue.Location(),
		occupancies: slices.DeleteFunc(occupancies, func(occupancy schedule.Occupancy) bool {
			return slices.Contains(ignoredSourceIDs, occupancy.SourceID)
		}),
	}
	err = db.Model(&schedule.WeeklyReservation{}).Where("court_id = ?", court.ID).Pluck("source_id", &loaded.weeklySourceIDs).Error
	return loaded, err
}

func (c courtOccupancy) isWeekly(conflict schedule.WeeklyConflict) bool {
	return slices.Contains(c.weeklySourceIDs, conflict.Occupancy.SourceID)
}

// getAvailability refuses reservation over a conflict in its first cycle or with another weekly
// reservation, and skips any other date in conflict.
func (c courtOccupancy) getAvailability(reservation schedule.WeeklyReservation) Availability {
	var availability Availability
	for _, conflict := range reservation.ListConflicts(c.occupancies, c.location) {
		if conflict.Date.DaysSince(reservation.FirstDate) < daysPerCycle || c.isWeekly(conflict) {
			return Availability{TakenDate: &conflict.Date}
		}
		availability.SkippedDates = append(availability.SkippedDates, conflict.Date)
	}
	availability.SkippedDates = slices.Compact(availability.SkippedDates)
	return availability
}
