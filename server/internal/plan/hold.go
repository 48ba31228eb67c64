package plan

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"temquadra/server/internal/booking"
	"temquadra/server/internal/checkout"
	"temquadra/server/internal/database"
	"temquadra/server/internal/payment"
	"temquadra/server/internal/schedule"
	"temquadra/server/internal/subscription"
	"temquadra/server/internal/timerange"
	"temquadra/server/internal/venue"
)

// HoldRequest asks to buy a plan.
type HoldRequest struct {
	checkout.Request
	Selection
	ExpectedTotalCents int
}

// CreateHold holds every date of a plan or none, starts the payment of its first cycle and returns it.
func (s *Service) CreateHold(ctx context.Context, request HoldRequest) (Plan, error) {
	heldPayment, err := s.Checkout.Run(ctx, checkout.Purchase{
		Request: request.Request,
		Details: request,
		Subject: s.Subscriptions,
		Hold:    func(tx *database.Tx) (payment.Payment, error) { return s.HoldWeeklyTime(tx, request) },
	})
	if err != nil {
		return Plan{}, err
	}
	return s.GetPlan(ctx, request.PlayerID, heldPayment.SubjectID)
}

// HoldWeeklyTime resumes the player's identical hold, or replaces their overlapping ones with a new
// hold. It returns the pending payment.
func (s *Service) HoldWeeklyTime(tx *database.Tx, request HoldRequest) (payment.Payment, error) {
	court, err := venue.LockVisibleCourt(tx, request.PlayerID, request.CourtID)
	if err != nil {
		return payment.Payment{}, err
	}
	ownHolds, err := s.listHolds(tx.DB, request.PlayerID)
	if err != nil {
		return payment.Payment{}, err
	}
	if index := slices.IndexFunc(ownHolds, request.isSameHold); index >= 0 {
		return ownHolds[index].Subscription.Payment, nil
	}

	quote, err := s.priceSelection(court, request.PlayerID, request.Selection)
	if err != nil {
		return payment.Payment{}, err
	}
	if err := checkout.CheckExpectedTotal(quote.TotalCents, request.ExpectedTotalCents); err != nil {
		return payment.Payment{}, err
	}
	if err := s.replaceOwnHolds(tx, request.PlayerID, quote); err != nil {
		return payment.Payment{}, err
	}
	return s.insertHold(tx, request.Request, quote)
}

func (r HoldRequest) isSameHold(hold Plan) bool {
	return hold.getSelection() == r.Selection && hold.Subscription.PriceCents == r.ExpectedTotalCents &&
		r.IsSamePayment(hold.Subscription.Payment)
}

func (p Plan) getSelection() Selection {
	return Selection{CourtID: p.Subscription.CourtID, StartDate: p.StartDate, StartTime: p.StartTime(), HourCount: p.HourCount}
}

// replaceOwnHolds ends the player's holds, of bookings or plans, that overlap a date of quote. The
// fifth date is on sale too, and every plan that starts within the date strip has begun by the sixth.
func (s *Service) replaceOwnHolds(tx *database.Tx, playerID uuid.UUID, quote Quote) error {
	var periods []timerange.Range
	for _, game := range append(quote.ListGames(), quote.listCycleGames(1, 0, GameReserved, quote.Court.Venue.Location())[:2]...) {
		periods = append(periods, game.Range)
	}
	bookingHolds, err := s.Bookings.ListOverlappingHolds(tx, playerID, quote.Court, periods...)
	if err != nil {
		return err
	}
	for _, hold := range bookingHolds {
		if err := s.Bookings.CancelHold(tx, hold, booking.CauseReplaced); err != nil {
			return err
		}
	}
	return s.ReplaceOverlappingHolds(tx, playerID, quote.Court, periods...)
}

// ReplaceOverlappingHolds ends the player's unpaid plans that overlap any of periods on a locked court.
func (s *Service) ReplaceOverlappingHolds(tx *database.Tx, playerID uuid.UUID, court venue.Court, periods ...timerange.Range) error {
	holds, err := s.listHolds(tx.Where("court_id = ?", court.ID), playerID)
	if err != nil {
		return err
	}
	for _, hold := range holds {
		overlapsHold := func(period timerange.Range) bool {
			return len(hold.newReservation(hold.ID, 0).ListDates(period, hold.Location())) > 0
		}
		if !slices.ContainsFunc(periods, overlapsHold) {
			continue
		}
		if err := s.Subscriptions.End(tx, hold.Subscription, subscription.CauseReplaced); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) insertHold(tx *database.Tx, request checkout.Request, quote Quote) (payment.Payment, error) {
	court, location := quote.Court, quote.Court.Venue.Location()
	occupancy, err := s.loadCourtOccupancy(tx.DB, court)
	if err != nil {
		return payment.Payment{}, err
	}
	availability := occupancy.getAvailability(quote.newReservation(uuid.Nil, 0))
	if takenDate := availability.TakenDate; takenDate != nil {
		return payment.Payment{}, schedule.NewSlotTakenError(quote.getPeriod(*takenDate, location)).With("date", *takenDate)
	}

	hold, err := s.Subscriptions.CreateHold(tx, request, subscription.Offer{
		Kind: subscription.KindPlan, Court: court, PriceCents: quote.TotalCents,
		FirstCycle: quote.newCycle(0, quote.TotalCents, location),
	})
	if err != nil {
		return payment.Payment{}, err
	}
	reservation := quote.newReservation(hold.ID, 0)
	reservation.SkippedDates, reservation.ExpiresAt = availability.SkippedDates, &hold.HoldExpiresAt
	if err := s.Schedule.ReserveWeekly(tx, court, reservation); err != nil {
		return payment.Payment{}, err
	}
	return hold.Payment, tx.Omit(clause.Associations).Create(&Plan{ID: hold.ID, WeeklyTime: quote.WeeklyTime}).Error
}
