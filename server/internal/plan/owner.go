package plan

import (
	"context"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"temquadra/server/internal/account"
	"temquadra/server/internal/apperror"
	"temquadra/server/internal/booking"
	"temquadra/server/internal/brazil"
	"temquadra/server/internal/database"
	"temquadra/server/internal/notification"
	"temquadra/server/internal/subscription"
	"temquadra/server/internal/timerange"
	"temquadra/server/internal/venue"
)

// OwnerPlan is a plan as its venue's owner sees it.
type OwnerPlan struct {
	Plan
	Player account.User
}

// GetOwnerPlan returns a plan, paid at least once, at a venue of ownerID.
func (s *Service) GetOwnerPlan(ctx context.Context, ownerID, planID uuid.UUID) (OwnerPlan, error) {
	db := s.DB.WithContext(ctx)
	plan, err := s.findAtOwnVenue(db, ownerID, planID)
	if err != nil {
		return OwnerPlan{}, err
	}
	player, err := account.FindUser(db, plan.Subscription.PlayerID)
	return OwnerPlan{Plan: plan, Player: player}, err
}

func (s *Service) findAtOwnVenue(db *gorm.DB, ownerID, planID uuid.UUID) (Plan, error) {
	plan, err := s.find(db.Where("paid_cycle_count > 0"), planID)
	if err != nil {
		return Plan{}, err
	}
	return plan, plan.Subscription.Court.Venue.CheckOwnedBy(ownerID)
}

func (p Plan) listFutureBookings(now time.Time) []booking.Booking {
	return slices.DeleteFunc(slices.Clone(p.Bookings), func(paid booking.Booking) bool {
		return paid.Status != booking.StatusConfirmed || !paid.StartsAt.After(now)
	})
}

// GetEndRefundCents returns what the player would get back if the owner ended the plan at now.
func (p Plan) GetEndRefundCents(now time.Time) int {
	refundCents := 0
	for _, futureBooking := range p.listFutureBookings(now) {
		refundCents += futureBooking.PaidCents
	}
	return refundCents
}

// EndRequest asks to end a player's plan.
type EndRequest struct {
	// Reason is shown on the plan and its cancelled dates. It could name a person, so the notification leaves it out.
	Reason              string
	ExpectedRefundCents int
}

// EndByOwner ends a plan at a venue of ownerID, and cancels and refunds its future dates. Repeating
// it changes nothing.
func (s *Service) EndByOwner(ctx context.Context, ownerID, planID uuid.UUID, request EndRequest) (OwnerPlan, error) {
	request.Reason = strings.TrimSpace(request.Reason)
	if request.Reason == "" {
		return OwnerPlan{}, apperror.NewInvalidField("reason", "invalid_request", "reason must not be blank")
	}
	err := database.Transact(ctx, s.DB, func(tx *database.Tx) error {
		if _, err := subscription.Lock(tx, planID); err != nil {
			return err
		}
		plan, err := s.findAtOwnVenue(tx.DB, ownerID, planID)
		if err != nil || plan.Subscription.GetStatusAt(s.Clock.Now()) == subscription.StatusEnded {
			return err
		}
		return s.endWithRefunds(tx, plan, request)
	})
	if err != nil {
		return OwnerPlan{}, err
	}
	return s.GetOwnerPlan(ctx, ownerID, planID)
}

func (s *Service) endWithRefunds(tx *database.Tx, plan Plan, request EndRequest) error {
	now := s.Clock.Now()
	refundCents := plan.GetEndRefundCents(now)
	if err := booking.CheckExpectedRefund(refundCents, request.ExpectedRefundCents); err != nil {
		return err
	}
	for _, futureBooking := range plan.listFutureBookings(now) {
		futureBooking.Court, futureBooking.CancellationReason = plan.Subscription.Court, &request.Reason
		if err := s.Bookings.CancelConfirmed(tx, futureBooking, booking.CauseOwner, futureBooking.PaidCents); err != nil {
			return err
		}
	}
	if err := tx.Model(&Plan{ID: plan.ID}).Update("end_reason", request.Reason).Error; err != nil {
		return err
	}
	if err := s.Subscriptions.End(tx, plan.Subscription, subscription.CauseOwner); err != nil {
		return err
	}
	return s.Subscriptions.NotifyPlayer(tx, plan.Subscription, subscription.NewMessage(
		notification.Text{Title: "encerrado pela arena", Body: "Reembolso dos próximos jogos: %s."},
		notification.Text{Title: "ended by the venue", Body: "Refund of the upcoming games: %s."},
		brazil.FormatAmount(refundCents)))
}

// SkipDate frees an unpaid date of a plan, under its court's lock, and tells the player. The date is never charged.
func (s *Service) SkipDate(tx *database.Tx, planID uuid.UUID, date timerange.Date) error {
	planSubscription, err := subscription.Find(tx.DB, planID)
	if err != nil {
		return err
	}
	if err := s.Schedule.SkipWeeklyDate(tx, planSubscription.Court, planID, date); err != nil {
		return err
	}
	s.Subscriptions.PublishChange(tx, planSubscription)
	return s.Subscriptions.NotifyPlayer(tx, planSubscription, subscription.NewMessage(
		notification.Text{Title: "uma data sem jogo", Body: "A quadra estará indisponível em %s. Essa data não será cobrada."},
		notification.Text{Title: "one date is skipped", Body: "The court is unavailable on %s. That date will not be charged."},
		date.At(0, time.UTC).Format("02/01")))
}

// AnnouncePrices tells each plan of a locked court, whose details have changed, its new price. A plan
// whose hours no longer line up with the court's slots keeps its price.
func (s *Service) AnnouncePrices(tx *database.Tx, court venue.Court) error {
	plans, err := s.listOnCourt(tx.DB, court)
	if err != nil {
		return err
	}
	for _, plan := range plans {
		if quote, isOpen := FindQuote(court, plan.getSelection()); isOpen {
			if err := s.Subscriptions.ChangePrice(tx, plan.Subscription, quote.TotalCents); err != nil {
				return err
			}
		}
	}
	return nil
}
