package class

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"temquadra/server/internal/checkout"
	"temquadra/server/internal/database"
	"temquadra/server/internal/payment"
	"temquadra/server/internal/subscription"
	"temquadra/server/internal/timerange"
)

// Quote is the first month of an enrolment that begins now.
type Quote struct {
	Class        Class
	Cycle        subscription.Cycle
	FirstSession Session
}

// HoldRequest asks to buy a seat in a class.
type HoldRequest struct {
	checkout.Request
	ClassID            uuid.UUID
	ExpectedTotalCents int
}

// GetQuote prices a class that playerID may join. It does not check that a seat is free.
func (s *Service) GetQuote(ctx context.Context, playerID, classID uuid.UUID) (Quote, error) {
	class, err := s.findWithDetails(s.DB.WithContext(ctx), classID)
	if err != nil {
		return Quote{}, err
	}
	return s.newQuote(class, playerID)
}

func (s *Service) newQuote(class Class, playerID uuid.UUID) (Quote, error) {
	if err := class.checkSellsTo(playerID); err != nil {
		return Quote{}, err
	}
	now := s.Clock.Now().In(class.Court.Venue.Location())
	return Quote{Class: class, Cycle: NewCycle(now, 0, class.MonthlyPriceCents), FirstSession: class.ListNextSessions(now)[0]}, nil
}

// CreateHold holds a seat in one transaction, starts its payment and returns the enrolment.
func (s *Service) CreateHold(ctx context.Context, request HoldRequest) (Enrollment, error) {
	heldPayment, err := s.Checkout.Run(ctx, checkout.Purchase{
		Request: request.Request,
		Details: request,
		Subject: s.Subscriptions,
		Hold:    func(tx *database.Tx) (payment.Payment, error) { return s.holdSeat(tx, request) },
	})
	if err != nil {
		return Enrollment{}, err
	}
	return s.GetEnrollment(ctx, request.PlayerID, heldPayment.SubjectID)
}

// holdSeat resumes the player's identical hold, or replaces their other one with a new hold.
func (s *Service) holdSeat(tx *database.Tx, request HoldRequest) (payment.Payment, error) {
	class, err := s.lock(tx, request.ClassID)
	if err != nil {
		return payment.Payment{}, err
	}
	seat, err := s.findPlayerSeat(tx.DB, class, request.PlayerID)
	if err != nil {
		return payment.Payment{}, err
	}
	if seat.paid != nil {
		existing := *seat.paid.Subscription
		if existing.Status != subscription.StatusHeld {
			return payment.Payment{}, newAlreadyEnrolledError(class)
		}
		if request.IsSamePayment(existing.Payment) && existing.Payment.AmountCents == request.ExpectedTotalCents {
			return existing.Payment, nil
		}
		if err := s.Subscriptions.End(tx, existing, subscription.CauseReplaced); err != nil {
			return payment.Payment{}, err
		}
	}
	return s.insertHold(tx, class, seat, request)
}

func (s *Service) insertHold(tx *database.Tx, class Class, seat playerSeat, request HoldRequest) (payment.Payment, error) {
	quote, err := s.newQuote(class, request.PlayerID)
	if err != nil {
		return payment.Payment{}, err
	}
	if err := class.checkSeatAvailable(seat); err != nil {
		return payment.Payment{}, err
	}
	if err := checkout.CheckExpectedTotal(quote.Cycle.AmountCents, request.ExpectedTotalCents); err != nil {
		return payment.Payment{}, err
	}
	hold, err := s.Subscriptions.CreateHold(tx, request.Request, subscription.Offer{
		Kind: subscription.KindEnrollment, Court: class.Court, PriceCents: class.MonthlyPriceCents, FirstCycle: quote.Cycle,
	})
	if err != nil {
		return payment.Payment{}, err
	}
	return hold.Payment, s.save(tx, Enrollment{
		ID: hold.ID, ClassID: class.ID, Class: class, PlayerID: request.PlayerID,
		Kind: KindPaid, SubscriptionID: &hold.ID, StartsAt: quote.Cycle.StartsAt, CreatedAt: hold.CreatedAt,
	})
}

// GetNextCycle implements subscription.Product.
func (s *Service) GetNextCycle(db *gorm.DB, billing subscription.Subscription) (subscription.Cycle, error) {
	enrollment, err := findEnrollment(db, billing.ID)
	return enrollment.getNextCycle(billing), err
}

func (e Enrollment) getNextCycle(billing subscription.Subscription) subscription.Cycle {
	return NewCycle(e.StartsAt.In(billing.Court.Venue.Location()), billing.PaidCycleCount, billing.PriceCents)
}

// Deliver implements subscription.Product. The paid seat replaces the player's trial to come, and the
// month's dates that are already skipped are refunded.
func (s *Service) Deliver(tx *database.Tx, billing subscription.Subscription, paidPayment payment.Payment) (isDelivered bool, err error) {
	enrollment, err := s.findEnrollmentWithClass(tx.DB, billing.ID)
	if err != nil {
		return false, err
	}
	class := enrollment.Class
	seat, err := s.findPlayerSeat(tx.DB, class, billing.PlayerID)
	if err != nil {
		return false, err
	}
	isLate := billing.GetStatusAt(s.Clock.Now()) == subscription.StatusEnded
	if isLate && (!class.IsOnSale() || seat.paid != nil || class.checkSeatAvailable(seat) != nil) {
		return false, nil
	}

	if err := s.refundDatesSkippedBeforePayment(tx, enrollment, enrollment.getNextCycle(billing), paidPayment); err != nil {
		return false, err
	}
	s.publishChange(tx, class)
	if seat.trial != nil {
		return true, s.endTrial(tx, *seat.trial, TrialConverted)
	}
	return true, nil
}

func (s *Service) refundDatesSkippedBeforePayment(tx *database.Tx, enrollment Enrollment, cycle subscription.Cycle, paidPayment payment.Payment) error {
	month := enrollment.Class.newPaidMonth(timerange.Range{Start: cycle.StartsAt, End: cycle.EndsAt}, paidPayment)
	refundCents, err := s.refundSkippedDates(tx, enrollment.ID, month)
	if err != nil || refundCents == 0 {
		return err
	}
	return s.notifyPlayer(tx, enrollment, newSkippedDatesRefundMessage(refundCents))
}

// Release implements subscription.Product. Seats derive from the subscription, so it only announces the change.
func (s *Service) Release(tx *database.Tx, billing subscription.Subscription) error {
	s.Live.PublishToVenue(tx, billing.VenueID, liveResource, uuid.Nil)
	return nil
}

// Resume implements subscription.Product. A cancelling enrolment still has its seat.
func (s *Service) Resume(tx *database.Tx, billing subscription.Subscription) (priceCents int, err error) {
	enrollment, err := s.findEnrollmentWithClass(tx.DB, billing.ID)
	if err != nil {
		return 0, err
	}
	s.publishChange(tx, enrollment.Class)
	return enrollment.Class.MonthlyPriceCents, enrollment.Class.checkSellsTo(billing.PlayerID)
}

// Describe implements subscription.Product.
func (s *Service) Describe(db *gorm.DB, billing subscription.Subscription) (subscription.Description, error) {
	enrollment, err := s.findEnrollmentWithClass(db, billing.ID)
	if err != nil {
		return subscription.Description{}, err
	}
	return enrollment.describe(), nil
}
