package seed

import (
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"temquadra/server/internal/booking"
	"temquadra/server/internal/database"
	"temquadra/server/internal/payment"
	"temquadra/server/internal/payout"
	"temquadra/server/internal/schedule"
	"temquadra/server/internal/timerange"
	"temquadra/server/internal/venue"
)

const (
	testOwnerPastDayCount = 40
	pastDayCount          = 3
	futureDayCount        = 10
	eveningBookingChance  = 0.3
	daytimeBookingChance  = 0.08
	insertBatchSize       = 500
)

// game places a booking on a venue's first court, dayOffset days from today.
type game struct{ venueIndex, dayOffset, hour int }

var testPlayerGames = []game{
	{0, 2, 20}, {2, 5, 9}, {1, 8, 19}, {0, -5, 20}, {1, -2, 19}, {0, -12, 20},
}

// bookingRows collects confirmed bookings for insertion in batches.
type bookingRows struct {
	payments     []payment.Payment
	bookings     []booking.Booking
	reservations []schedule.Reservation
}

func (s *seeder) createBlocks() error {
	court := s.venues[0].Courts[1]
	tomorrow, location := court.Venue.GetDateAt(s.now).AddDays(1), court.Venue.Location()
	period := timerange.Range{Start: tomorrow.At(14*60, location), End: tomorrow.At(16*60, location)}
	_, err := s.services.Schedule.CreateBlock(s.tx, court, period, "Troca da rede")
	return err
}

func (s *seeder) createBookings() error {
	var rows bookingRows
	for venueIndex, seededVenue := range s.venues {
		for _, court := range seededVenue.Courts {
			if err := s.addCourtBookings(&rows, venueIndex, court); err != nil {
				return err
			}
		}
	}
	return errors.Join(
		s.tx.CreateInBatches(rows.payments, insertBatchSize).Error,
		s.tx.Omit(clause.Associations).CreateInBatches(rows.bookings, insertBatchSize).Error,
		s.tx.CreateInBatches(rows.reservations, insertBatchSize).Error)
}

func (s *seeder) addCourtBookings(rows *bookingRows, venueIndex int, court venue.Court) error {
	today := court.Venue.GetDateAt(s.now)
	firstDate, lastDate := today.AddDays(-pastDayCount), today.AddDays(futureDayCount)
	if venueIndex == 0 {
		firstDate = today.AddDays(-testOwnerPastDayCount)
	}
	window := schedule.GetDatesWindow(firstDate, lastDate, court.Venue.Location())
	occupancies, err := s.services.Schedule.ListOccupancies(s.tx.DB, court, window)
	if err != nil {
		return err
	}
	payoutAccount, err := payout.FindAccount(s.tx.DB, court.Venue.OwnerID)
	if err != nil {
		return err
	}

	for date := firstDate; !date.After(lastDate); date = date.AddDays(1) {
		slots := schedule.BuildSlots(court, date, occupancies, time.Time{})
		for len(slots) > 0 {
			run := schedule.Run{Date: date, Slots: slots[:min(len(slots), 1+s.random.IntN(2))]}
			playerID, isBooked := s.selectPlayer(venueIndex, court, &run, date.DaysSince(today))
			if isBooked {
				s.addBooking(rows, court, run, playerID, payoutAccount.RecipientRef)
			}
			slots = slots[len(run.Slots):]
		}
	}
	return nil
}

// selectPlayer decides who books run, if anyone. It shortens run to its first slot unless both can be booked.
func (s *seeder) selectPlayer(venueIndex int, court venue.Court, run *schedule.Run, dayOffset int) (playerID uuid.UUID, isBooked bool) {
	isFirstCourt := court.ID == court.Venue.Courts[0].ID
	isTestPlayerSlot := func(slot schedule.Slot) bool {
		return isFirstCourt && slices.Contains(testPlayerGames, game{venueIndex, dayOffset, slot.Start.Hour()})
	}
	// The walkthrough in dev/README.md books the test owner's first court on Tuesday from 18:00 to 20:00.
	isWalkthroughSlot := func(slot schedule.Slot) bool {
		return venueIndex == 0 && isFirstCourt && slot.Start.Weekday() == time.Tuesday && (slot.Start.Hour() == 18 || slot.Start.Hour() == 19)
	}

	isWhole := len(schedule.ListFreeRuns(run.Date, run.Slots, len(run.Slots))) > 0
	if !isWhole || slices.ContainsFunc(run.Slots, isTestPlayerSlot) || slices.ContainsFunc(run.Slots, isWalkthroughSlot) {
		run.Slots = run.Slots[:1]
		return s.testPlayer.ID, run.Slots[0].State == schedule.SlotFree && isTestPlayerSlot(run.Slots[0])
	}

	chance := daytimeBookingChance
	if hour := run.Slots[0].Start.Hour(); hour >= 18 && hour < 23 {
		chance = eveningBookingChance
	}
	if venueIndex == 0 && dayOffset <= 0 {
		chance *= 2.5
	}
	if s.random.Float64() >= chance {
		run.Slots = run.Slots[:1]
		return uuid.Nil, false
	}
	return s.players[s.random.IntN(len(s.players))].ID, true
}

func (s *seeder) addBooking(rows *bookingRows, court venue.Court, run schedule.Run, playerID uuid.UUID, recipientRef string) {
	period, totalCents := run.Period(), run.TotalCents()
	paidAt := period.Start.Add(-time.Duration(24+s.random.IntN(72)) * time.Hour)
	if paidAt.After(s.now) {
		paidAt = s.now.Add(-time.Duration(120+s.random.IntN(4000)) * time.Minute)
	}
	// Older deposits would leave the dashboard with weeks of unpaid balances.
	payMode := booking.PayFull
	if court.Venue.AllowsDeposit && s.now.Sub(period.End) < 24*time.Hour && s.random.IntN(3) == 0 {
		payMode = booking.PayDeposit
	}

	paid := payment.Payment{
		ID: database.NewID(), PlayerID: playerID, VenueID: court.VenueID,
		SubjectKind: booking.SubjectKind, SubjectID: database.NewID(),
		Description: court.Venue.Name + " · " + court.Name, RecipientRef: recipientRef,
		AmountCents: payMode.CalculateDueNowCents(totalCents), Installments: 1,
		Method: []payment.Method{payment.MethodPix, payment.MethodPix, payment.MethodCard}[s.random.IntN(3)],
		IsHold: true, Status: payment.StatusPaid, ExpiresAt: paidAt, PaidAt: &paidAt, CreatedAt: paidAt,
	}
	paid.ProviderRef, paid.ChargeRef = s.partner.AddPaidOrderAt(paid.ID, paid.Method, paid.AmountCents, recipientRef, paidAt)
	confirmed := booking.Booking{
		ID: paid.SubjectID, Code: booking.GenerateCode(), CourtID: court.ID, VenueID: court.VenueID,
		PlayerID: playerID, PaymentID: paid.ID, Date: run.Date, StartsAt: period.Start, EndsAt: period.End,
		TotalCents: totalCents, PaidCents: paid.AmountCents, BalanceCents: totalCents - paid.AmountCents,
		PayMode: payMode, Status: booking.StatusConfirmed, HoldExpiresAt: paidAt, CreatedAt: paidAt,
	}
	confirmed.Status = confirmed.GetStatusAt(s.now)

	rows.payments = append(rows.payments, paid)
	rows.bookings = append(rows.bookings, confirmed)
	rows.reservations = append(rows.reservations, schedule.Reservation{
		SourceID: confirmed.ID, CourtID: court.ID, Kind: schedule.KindBooking, StartsAt: period.Start, EndsAt: period.End,
	})
}
