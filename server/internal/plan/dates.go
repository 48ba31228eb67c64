package plan

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"temquadra/server/internal/booking"
	"temquadra/server/internal/schedule"
	"temquadra/server/internal/subscription"
	"temquadra/server/internal/timerange"
)

const (
	weeksPerCycle   = 4
	daysPerCycle    = weeksPerCycle * timerange.DaysPerWeek
	renewalLeadTime = 4 * 24 * time.Hour
)

// WeeklyTime is some consecutive slots, every week from StartDate.
type WeeklyTime struct {
	// StartDate is the day on which the court opened, also for slots after midnight.
	StartDate timerange.Date
	// StartMinute is as in venue.OpenHour.
	StartMinute int
	HourCount   int
}

// StartTime returns the time on the clock at which each game starts.
func (w WeeklyTime) StartTime() timerange.TimeOfDay {
	return timerange.TimeOfDayAt(w.StartMinute)
}

// EndTime returns the time on the clock at which each game ends.
func (w WeeklyTime) EndTime() timerange.TimeOfDay {
	return timerange.TimeOfDayAt(w.StartMinute + w.HourCount*timerange.MinutesPerHour)
}

func (w WeeklyTime) getCycleStartDate(cycleIndex int) timerange.Date {
	return w.StartDate.AddDays(cycleIndex * daysPerCycle)
}

// newReservation returns the weekly reservation of every date from the start of a cycle.
func (w WeeklyTime) newReservation(planID uuid.UUID, cycleIndex int) schedule.WeeklyReservation {
	return schedule.WeeklyReservation{
		SourceID: planID, Kind: schedule.KindPlan, FirstDate: w.getCycleStartDate(cycleIndex),
		StartMinute: w.StartMinute, DurationMinutes: w.HourCount * timerange.MinutesPerHour,
	}
}

func (w WeeklyTime) getPeriod(date timerange.Date, location *time.Location) timerange.Range {
	return w.newReservation(uuid.Nil, 0).GetPeriod(date, location)
}

// listCycleGames returns the four games of a cycle that costs cyclePriceCents.
func (w WeeklyTime) listCycleGames(cycleIndex, cyclePriceCents int, status GameStatus, location *time.Location) []Game {
	games := make([]Game, weeksPerCycle)
	for weekIndex := range games {
		date := w.getCycleStartDate(cycleIndex).AddDays(weekIndex * timerange.DaysPerWeek)
		games[weekIndex] = Game{Date: date, Range: w.getPeriod(date, location), PriceCents: cyclePriceCents / weeksPerCycle, Status: status}
	}
	return games
}

func (w WeeklyTime) newCycle(cycleIndex, amountCents int, location *time.Location) subscription.Cycle {
	nextCycleDate := w.getCycleStartDate(cycleIndex + 1)
	return subscription.Cycle{
		AmountCents: amountCents,
		StartsAt:    w.getPeriod(w.getCycleStartDate(cycleIndex), location).Start,
		EndsAt:      w.getPeriod(nextCycleDate.AddDays(-timerange.DaysPerWeek), location).End,
		RenewsAt:    w.getPeriod(nextCycleDate, location).Start.Add(-renewalLeadTime),
	}
}

// GameStatus is the state of one date of a plan.
type GameStatus string

// The game statuses. A reserved game is kept for the player and not yet paid; a skipped one is never charged.
const (
	GameReserved  GameStatus = "reserved"
	GamePaid      GameStatus = "paid"
	GameSkipped   GameStatus = "skipped"
	GameCancelled GameStatus = "cancelled"
)

// Game is one date of a plan, in venue time.
type Game struct {
	Date timerange.Date
	timerange.Range
	PriceCents int
	Status     GameStatus
	// BookingID is set once the game has been paid.
	BookingID *uuid.UUID
}

// ListUpcomingGames returns the plan's next four dates that have not ended. A plan that will not
// renew has only its paid cycles.
func (p Plan) ListUpcomingGames(now time.Time) []Game {
	status := p.Subscription.GetStatusAt(now)
	willRenew := status == subscription.StatusHeld || status == subscription.StatusActive
	var games []Game
	for cycleIndex := max(0, p.Subscription.PaidCycleCount-2); len(games) < weeksPerCycle; cycleIndex++ {
		if cycleIndex >= p.Subscription.PaidCycleCount && !willRenew {
			break
		}
		games = append(games, slices.DeleteFunc(p.listGames(cycleIndex), func(game Game) bool { return !game.End.After(now) })...)
	}
	return games[:min(len(games), weeksPerCycle)]
}

// listGames returns the games of a cycle. Only those that have not ended have their booking.
func (p Plan) listGames(cycleIndex int) []Game {
	priceCents := p.Subscription.PriceCents
	if cycleIndex > p.Subscription.PaidCycleCount && p.Subscription.LaterPriceCents != nil {
		priceCents = *p.Subscription.LaterPriceCents
	}
	games := p.listCycleGames(cycleIndex, priceCents, GameReserved, p.Location())
	for index := range games {
		game := &games[index]
		bookingIndex := slices.IndexFunc(p.Bookings, func(candidate booking.Booking) bool { return candidate.Date == game.Date })
		switch {
		case bookingIndex >= 0:
			gameBooking := p.Bookings[bookingIndex]
			game.Status, game.BookingID, game.PriceCents = GamePaid, &gameBooking.ID, gameBooking.TotalCents
			if gameBooking.Status == booking.StatusCancelled {
				game.Status = GameCancelled
			}
		case cycleIndex < p.Subscription.PaidCycleCount || slices.Contains(p.listSkippedDates(), game.Date):
			game.Status = GameSkipped
		}
	}
	return games
}

// listBillableGames returns the games that a payment of the next cycle at now buys. The first cycle is
// sold whole; a renewal leaves out the dates that are skipped or have started.
func (p Plan) listBillableGames(now time.Time) []Game {
	cycleIndex := p.Subscription.PaidCycleCount
	return slices.DeleteFunc(p.listGames(cycleIndex), func(game Game) bool {
		return cycleIndex > 0 && (game.Status == GameSkipped || !game.Start.After(now))
	})
}

// GetNextChargeCents returns the price at now of the plan's next cycle.
func (p Plan) GetNextChargeCents(now time.Time) int {
	return len(p.listBillableGames(now)) * p.Subscription.PriceCents / weeksPerCycle
}
