package booking

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/checkout"
	"temquadra/server/internal/database"
	"temquadra/server/internal/notification"
	"temquadra/server/internal/payment"
	"temquadra/server/internal/schedule"
	"temquadra/server/internal/timerange"
	"temquadra/server/internal/venue"
)

// HoldRequest asks to buy a range of a court.
type HoldRequest struct {
	checkout.Request
	CourtID            uuid.UUID
	Period             timerange.Range
	PayMode            PayMode
	ExpectedTotalCents int
}

// CreateHold holds a range in one transaction, starts its payment and returns the booking.
func (s *Service) CreateHold(ctx context.Context, request HoldRequest) (Booking, error) {
	var hold Booking
	heldPayment, err := s.Checkout.Run(ctx, checkout.Purchase{
		Request: request.Request,
		Details: request,
		Subject: s,
		Hold: func(tx *database.Tx) (_ payment.Payment, err error) {
			hold, err = s.holdRange(tx, request)
			return hold.Payment, err
		},
	})
	if apperror.HasCode(err, "slot_taken") {
		return Booking{}, s.newSlotTakenError(ctx, request)
	}
	if err != nil {
		return Booking{}, err
	}

	// A repeated key holds nothing, and a wallet's charge has already settled the booking.
	if hold.ID == uuid.Nil || request.Method == payment.MethodWallet {
		return s.GetBooking(ctx, request.PlayerID, heldPayment.SubjectID)
	}
	hold.Payment = heldPayment
	return hold, nil
}

// holdRange resumes the player's identical hold, or replaces their overlapping ones with a new hold.
// The result has its Court and Payment.
func (s *Service) holdRange(tx *database.Tx, request HoldRequest) (Booking, error) {
	court, err := venue.LockVisibleCourt(tx, request.PlayerID, request.CourtID)
	if err != nil {
		return Booking{}, err
	}
	conflicts, err := s.Schedule.ListConflicts(tx, court, request.Period)
	if err != nil {
		return Booking{}, err
	}
	if len(conflicts) == 0 {
		return s.insertHold(tx, court, request, conflicts)
	}

	ownHolds, err := s.ListOverlappingHolds(tx, request.PlayerID, court, request.Period)
	if err != nil {
		return Booking{}, err
	}
	for _, ownHold := range ownHolds {
		if ownHold.Payment, err = payment.Find(tx.DB, ownHold.PaymentID); err != nil || request.isSameHold(ownHold) {
			return ownHold, err
		}
		if err := s.CancelHold(tx, ownHold, CauseReplaced); err != nil {
			return Booking{}, err
		}
	}
	if err := s.ReplacePlanHolds(tx, request.PlayerID, court, request.Period); err != nil {
		return Booking{}, err
	}
	if conflicts, err = s.Schedule.ListConflicts(tx, court, request.Period); err != nil {
		return Booking{}, err
	}
	return s.insertHold(tx, court, request, conflicts)
}

func (r HoldRequest) isSameHold(hold Booking) bool {
	return hold.Period().Equal(r.Period) && hold.PayMode == r.PayMode &&
		hold.TotalCents == r.ExpectedTotalCents && r.IsSamePayment(hold.Payment)
}

// insertHold takes the conflicts of the request's range, read under the court's lock.
func (s *Service) insertHold(tx *database.Tx, court venue.Court, request HoldRequest, conflicts []schedule.Occupancy) (Booking, error) {
	run, err := s.priceRequest(court, request)
	if err != nil {
		return Booking{}, err
	}
	if len(conflicts) > 0 {
		return Booking{}, schedule.NewSlotTakenError(run.Period())
	}
	bookingID, period, totalCents := database.NewID(), run.Period(), run.TotalCents()
	dueNowCents := request.PayMode.CalculateDueNowCents(totalCents)

	pendingPayment, err := s.Checkout.CreatePayment(tx, request.Request, checkout.Order{
		Venue:       court.Venue,
		SubjectKind: SubjectKind,
		SubjectID:   bookingID,
		Description: court.Venue.Name + " · " + court.Name + " · " + notification.FormatTime(period.Start),
		TotalCents:  totalCents,
		DueNowCents: dueNowCents,
		IsHold:      true,
	})
	if err != nil {
		return Booking{}, err
	}
	err = s.Schedule.ReserveFreeRange(tx, court, schedule.Occupancy{
		Kind: schedule.KindHold, SourceID: bookingID, Start: period.Start, End: period.End, ExpiresAt: &pendingPayment.ExpiresAt,
	})
	if err != nil {
		return Booking{}, err
	}

	s.Live.PublishToUser(tx, request.PlayerID, "bookings")
	hold := Booking{
		ID:            bookingID,
		CourtID:       court.ID,
		VenueID:       court.VenueID,
		PlayerID:      request.PlayerID,
		PaymentID:     pendingPayment.ID,
		Date:          run.Date,
		StartsAt:      period.Start,
		EndsAt:        period.End,
		TotalCents:    totalCents,
		BalanceCents:  totalCents - dueNowCents,
		PayMode:       request.PayMode,
		Status:        StatusHeld,
		HoldExpiresAt: pendingPayment.ExpiresAt,
		Court:         court,
		Payment:       pendingPayment,
	}
	err = Insert(tx, &hold)
	return hold, err
}

// priceRequest returns the slots of a request that the venue accepts at the total that the player saw.
func (s *Service) priceRequest(court venue.Court, request HoldRequest) (schedule.Run, error) {
	if err := checkout.CheckVenueSellsTo(court.Venue, request.PlayerID); err != nil {
		return schedule.Run{}, err
	}
	if !slices.Contains(ListPayModes(court.Venue), request.PayMode) {
		return schedule.Run{}, apperror.NewInvalidField("payMode", "deposit_not_allowed", "venue %s does not accept deposits", court.VenueID)
	}
	run, err := schedule.PriceRange(court, request.Period, s.Clock.Now())
	if err != nil {
		return schedule.Run{}, err
	}
	return run, checkout.CheckExpectedTotal(run.TotalCents(), request.ExpectedTotalCents)
}

// newSlotTakenError looks for alternatives after the rollback, so that it holds no lock.
func (s *Service) newSlotTakenError(ctx context.Context, request HoldRequest) error {
	quote, err := s.GetQuote(ctx, request.PlayerID, request.CourtID, request.Period)
	if err != nil {
		return err
	}
	alternatives, err := s.Schedule.ListAlternatives(ctx, quote.Court, quote.Run)
	if err != nil {
		return err
	}
	return schedule.NewSlotTakenError(quote.Run.Period()).With("alternatives", alternatives)
}

// ListHolds returns a player's bookings that await payment, with their details, first to expire first.
func (s *Service) ListHolds(ctx context.Context, playerID uuid.UUID) ([]Booking, error) {
	var holds []Booking
	err := s.filterLiveHolds(s.DB.WithContext(ctx), playerID).Scopes(PreloadDetails).Order("hold_expires_at").Find(&holds).Error
	return holds, err
}

// ListOverlappingHolds returns a player's live holds that overlap any of periods on a locked court.
func (s *Service) ListOverlappingHolds(tx *database.Tx, playerID uuid.UUID, court venue.Court, periods ...timerange.Range) ([]Booking, error) {
	var holds []Booking
	err := s.filterLiveHolds(tx.DB, playerID).Find(&holds, "court_id = ?", court.ID).Error
	holds = slices.DeleteFunc(holds, func(hold Booking) bool { return !slices.ContainsFunc(periods, hold.Period().Overlaps) })
	for index := range holds {
		holds[index].Court = court
	}
	return holds, err
}

func (s *Service) filterLiveHolds(db *gorm.DB, playerID uuid.UUID) *gorm.DB {
	// The literal status lets a prepared statement use the partial index.
	return db.Where("bookings.player_id = ? AND bookings.status = 'held' AND hold_expires_at > ?", playerID, s.Clock.Now())
}
