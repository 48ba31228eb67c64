package plan

import (
	"fmt"
	"slices"

	"gorm.io/gorm"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/booking"
	"temquadra/server/internal/database"
	"temquadra/server/internal/notification"
	"temquadra/server/internal/payment"
	"temquadra/server/internal/schedule"
	"temquadra/server/internal/subscription"
	"temquadra/server/internal/timerange"
)

// GetNextCycle implements subscription.Product.
func (s *Service) GetNextCycle(db *gorm.DB, planSubscription subscription.Subscription) (subscription.Cycle, error) {
	plan, err := s.find(db, planSubscription.ID)
	if err != nil {
		return subscription.Cycle{}, err
	}
	return plan.newCycle(planSubscription.PaidCycleCount, plan.GetNextChargeCents(s.Clock.Now()), plan.Location()), nil
}

// Deliver implements subscription.Product. It turns the cycle's dates into bookings, and moves the
// weekly reservation past them.
func (s *Service) Deliver(tx *database.Tx, planSubscription subscription.Subscription, paidPayment payment.Payment) (isDelivered bool, err error) {
	plan, err := s.find(tx.DB, planSubscription.ID)
	if err != nil {
		return false, err
	}
	court, now := planSubscription.Court, s.Clock.Now()
	games := plan.listBillableGames(now)
	isLate := planSubscription.GetStatusAt(now) == subscription.StatusEnded
	if len(games) == 0 || isLate && !s.Schedule.IsStillOnSale(court, games[0].Range) {
		return false, nil
	}

	occupancy, err := s.loadCourtOccupancy(tx.DB, court, plan.ID)
	if err != nil {
		return false, err
	}
	reservation := plan.newReservation(plan.ID, planSubscription.PaidCycleCount)
	reservation.SkippedDates = plan.listSkippedDates()
	availability := occupancy.getAvailability(reservation)
	if availability.TakenDate != nil {
		return false, nil
	}

	reservation.FirstDate = plan.getCycleStartDate(planSubscription.PaidCycleCount + 1)
	reservation.SkippedDates = slices.DeleteFunc(slices.Concat(reservation.SkippedDates, availability.SkippedDates),
		func(date timerange.Date) bool { return date.Before(reservation.FirstDate) })
	if err := s.Schedule.ReserveWeekly(tx, court, reservation); err != nil {
		return false, err
	}
	for _, game := range games {
		if err := s.bookGame(tx, plan, game, paidPayment); err != nil {
			return false, err
		}
	}
	return true, nil
}

func (s *Service) bookGame(tx *database.Tx, plan Plan, game Game, paidPayment payment.Payment) error {
	court, bookingID := plan.Subscription.Court, database.NewID()
	err := s.Schedule.Reserve(tx, court, schedule.Occupancy{Kind: schedule.KindBooking, SourceID: bookingID, Start: game.Start, End: game.End})
	if err != nil {
		return err
	}
	return booking.Insert(tx, &booking.Booking{
		ID:            bookingID,
		CourtID:       court.ID,
		VenueID:       court.VenueID,
		PlayerID:      plan.Subscription.PlayerID,
		PaymentID:     paidPayment.ID,
		MonthlyPlanID: &plan.ID,
		Date:          game.Date,
		StartsAt:      game.Start,
		EndsAt:        game.End,
		TotalCents:    game.PriceCents,
		PaidCents:     game.PriceCents,
		PayMode:       booking.PayFull,
		Status:        booking.StatusConfirmed,
		HoldExpiresAt: paidPayment.ExpiresAt,
	})
}

// Release implements subscription.Product. The reservation keeps its row, and with it the skipped
// dates, in case late money restores the plan.
func (s *Service) Release(tx *database.Tx, planSubscription subscription.Subscription) error {
	var plan Plan
	if err := tx.Take(&plan, "id = ?", planSubscription.ID).Error; err != nil {
		return err
	}
	lastPaidDate := plan.getCycleStartDate(planSubscription.PaidCycleCount).AddDays(-timerange.DaysPerWeek)
	return s.Schedule.EndWeekly(tx, planSubscription.Court, plan.ID, lastPaidDate)
}

// Resume implements subscription.Product. A date that was sold meanwhile is skipped.
func (s *Service) Resume(tx *database.Tx, planSubscription subscription.Subscription) (priceCents int, err error) {
	court := planSubscription.Court
	if err := checkPlansSoldTo(court.Venue, planSubscription.PlayerID); err != nil {
		return 0, err
	}
	plan, err := s.find(tx.DB, planSubscription.ID)
	if err != nil {
		return 0, err
	}
	quote, isOpen := FindQuote(court, plan.getSelection())
	if !isOpen {
		return 0, apperror.New(apperror.Conflict, "outside_opening_hours", "court %s is no longer open at the time of plan %s", court.ID, plan.ID)
	}
	occupancy, err := s.loadCourtOccupancy(tx.DB, court, plan.ID)
	if err != nil {
		return 0, err
	}

	reservation := plan.newReservation(plan.ID, planSubscription.PaidCycleCount)
	reservation.SkippedDates = plan.listSkippedDates()
	for _, conflict := range reservation.ListConflicts(occupancy.occupancies, occupancy.location) {
		// A conflict with a weekly reservation stays, so that ReserveWeekly refuses it.
		if !occupancy.isWeekly(conflict) && !slices.Contains(reservation.SkippedDates, conflict.Date) {
			reservation.SkippedDates = append(reservation.SkippedDates, conflict.Date)
		}
	}
	return quote.TotalCents, s.Schedule.ReserveWeekly(tx, court, reservation)
}

// Describe implements subscription.Product.
func (s *Service) Describe(db *gorm.DB, planSubscription subscription.Subscription) (subscription.Description, error) {
	var plan Plan
	err := db.Take(&plan, "id = ?", planSubscription.ID).Error
	court := planSubscription.Court
	portugueseTime, englishTime := notification.FormatWeeklyTime(plan.StartDate.Weekday(), plan.StartTime())
	return subscription.Description{
		Portuguese: notification.Text{
			Title: "Plano mensal",
			Body:  fmt.Sprintf("%s, %s, %s", court.Venue.Name, court.Name, portugueseTime),
		},
		English: notification.Text{
			Title: "Monthly plan",
			Body:  fmt.Sprintf("%s, %s, %s", court.Venue.Name, court.Name, englishTime),
		},
		PlayerLink: "plans/" + plan.ID.String(),
		OwnerLink:  "owner/plans/" + plan.ID.String(),
	}, err
}
