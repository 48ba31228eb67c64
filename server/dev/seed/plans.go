package seed

import (
	"time"

	"github.com/google/uuid"

	"temquadra/server/internal/checkout"
	"temquadra/server/internal/payment"
	"temquadra/server/internal/plan"
	"temquadra/server/internal/timerange"
)

type seededPlan struct {
	venueIndex, courtIndex int
	weekday                time.Weekday
	hour, hourCount        int
}

var (
	testPlayerPlan = seededPlan{venueIndex: 1, courtIndex: 1, weekday: time.Wednesday, hour: 19, hourCount: 1}
	testOwnerPlans = []seededPlan{
		{courtIndex: 0, weekday: time.Monday, hour: 21, hourCount: 2},
		{courtIndex: 1, weekday: time.Tuesday, hour: 21, hourCount: 1},
		{courtIndex: 1, weekday: time.Thursday, hour: 20, hourCount: 2},
		{courtIndex: 0, weekday: time.Wednesday, hour: 22, hourCount: 1},
		{courtIndex: 0, weekday: time.Friday, hour: 22, hourCount: 2},
		{courtIndex: 0, weekday: time.Sunday, hour: 16, hourCount: 2},
	}
)

func (s *seeder) createPlans() error {
	for index, seeded := range testOwnerPlans {
		if err := s.createPlan(s.players[index].ID, seeded); err != nil {
			return err
		}
	}
	if err := s.createPlan(s.testPlayer.ID, testPlayerPlan); err != nil {
		return err
	}
	// Like the seeded bookings, these plans were confirmed before the inbox existed.
	return s.tx.Exec("DELETE FROM notifications WHERE link LIKE '%plans/%'").Error
}

func (s *seeder) createPlan(playerID uuid.UUID, seeded seededPlan) error {
	court := s.venues[seeded.venueIndex].Courts[seeded.courtIndex]
	request := plan.HoldRequest{
		Request: checkout.Request{PlayerID: playerID, Method: payment.MethodPix, Installments: 1},
		Selection: plan.Selection{
			CourtID:   court.ID,
			StartDate: court.Venue.GetDateAt(s.now).AddDays(1).NextWeekday(seeded.weekday),
			StartTime: timerange.TimeOfDay(seeded.hour * timerange.MinutesPerHour),
			HourCount: seeded.hourCount,
		},
	}
	quote, _ := plan.FindQuote(court, request.Selection) // HoldWeeklyTime refuses a selection without one.
	request.ExpectedTotalCents = quote.TotalCents
	pendingPayment, err := s.services.Plans.HoldWeeklyTime(s.tx, request)
	if err != nil {
		return err
	}
	return s.paySubscription(pendingPayment)
}

// paySubscription settles the pending payment of a held plan or enrolment.
func (s *seeder) paySubscription(paid payment.Payment) error {
	paid.Status, paid.PaidAt, paid.NextPollAt = payment.StatusPaid, &s.now, nil
	paid.ProviderRef, paid.ChargeRef = s.partner.AddPaidOrder(paid.ID, paid.Method, paid.AmountCents, paid.RecipientRef)
	if err := s.tx.Save(&paid).Error; err != nil {
		return err
	}
	_, err := s.services.Subscriptions.ApplyPaid(s.tx, paid)
	return err
}
