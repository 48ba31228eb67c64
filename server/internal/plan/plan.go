// Package plan sells a weekly time on a court, paid every four weeks. Its paid dates are ordinary
// bookings, so each is cancelled and refunded on its own. A weekly reservation keeps every later date.
package plan

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"temquadra/server/internal/booking"
	"temquadra/server/internal/checkout"
	"temquadra/server/internal/clock"
	"temquadra/server/internal/database"
	"temquadra/server/internal/payment"
	"temquadra/server/internal/schedule"
	"temquadra/server/internal/subscription"
	"temquadra/server/internal/timerange"
	"temquadra/server/internal/venue"
)

// Plan is a player's weekly time. Its status and payments are those of its Subscription.
type Plan struct {
	ID uuid.UUID
	WeeklyTime
	// EndReason is what the owner who ended the plan told the player.
	EndReason *string

	// These are filled by preloadDetails. Bookings has those that have not ended.
	Subscription subscription.Subscription   `gorm:"foreignKey:ID;references:ID"`
	Reservation  *schedule.WeeklyReservation `gorm:"foreignKey:SourceID"`
	Bookings     []booking.Booking           `gorm:"foreignKey:MonthlyPlanID"`
	// Refunds are those of money that bought no date.
	Refunds []payment.Refund `gorm:"foreignKey:SubjectID"`
}

// TableName implements gorm's schema.Tabler.
func (Plan) TableName() string { return "monthly_plans" }

// Location returns the time zone of the plan's venue.
func (p Plan) Location() *time.Location {
	return p.Subscription.Court.Venue.Location()
}

// ListSkippedDatesAfter returns, in order, the unpaid dates after date that the plan does not occupy.
func (p Plan) ListSkippedDatesAfter(date timerange.Date) []timerange.Date {
	dates := slices.DeleteFunc(slices.Clone(p.listSkippedDates()), func(skipped timerange.Date) bool { return !skipped.After(date) })
	slices.SortFunc(dates, timerange.Date.DaysSince)
	return dates
}

func (p Plan) listSkippedDates() []timerange.Date {
	if p.Reservation == nil {
		return nil
	}
	return p.Reservation.SkippedDates
}

// Service manages plans. It is the subscription.Product of subscription.KindPlan.
type Service struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Schedule      *schedule.Service
	Checkout      *checkout.Service
	Bookings      *booking.Service
	Subscriptions *subscription.Service
}

// preloadDetails is a query scope that fills a plan's details, and joins its row of subscriptions.
func (s *Service) preloadDetails(db *gorm.DB) *gorm.DB {
	return db.Joins("JOIN subscriptions USING (id)").
		Preload("Subscription", subscription.PreloadDetails).Preload("Reservation").Preload("Refunds").
		Preload("Bookings", "ends_at > ?", s.Clock.Now())
}

func (s *Service) find(db *gorm.DB, planID uuid.UUID) (Plan, error) {
	var plan Plan
	err := db.Scopes(s.preloadDetails).Take(&plan, "id = ?", planID).Error
	return plan, database.TranslateNotFound(err, "monthly plan")
}

// listOnCourt returns the plans of a court that have not ended, with their details.
func (s *Service) listOnCourt(db *gorm.DB, court venue.Court) ([]Plan, error) {
	var plans []Plan
	// The literal status lets a prepared statement use the partial index.
	err := db.Scopes(s.preloadDetails).Order("id").Find(&plans, "court_id = ? AND status <> 'ended'", court.ID).Error
	return plans, err
}

// GetPlan returns a plan of playerID with its details.
func (s *Service) GetPlan(ctx context.Context, playerID, planID uuid.UUID) (Plan, error) {
	return s.find(s.DB.WithContext(ctx).Where("player_id = ?", playerID), planID)
}

// ListPlans returns one page of the plans that playerID has paid for: those that have not ended
// first, then newest first.
func (s *Service) ListPlans(ctx context.Context, playerID uuid.UUID, cursor string) (database.Page[Plan], error) {
	query := s.DB.WithContext(ctx).Scopes(s.preloadDetails).Where("player_id = ? AND paid_cycle_count > 0", playerID).
		Order("status <> 'ended' DESC, id DESC")
	const afterCursor = "(status <> 'ended', id) < (SELECT status <> 'ended', id FROM subscriptions WHERE id = ?)"
	return database.FindPage(query, cursor, afterCursor, func(plan Plan) uuid.UUID { return plan.ID })
}

// ListHolds returns the plans of playerID that await their first payment, first to expire first.
func (s *Service) ListHolds(ctx context.Context, playerID uuid.UUID) ([]Plan, error) {
	return s.listHolds(s.DB.WithContext(ctx), playerID)
}

func (s *Service) listHolds(db *gorm.DB, playerID uuid.UUID) ([]Plan, error) {
	var holds []Plan
	err := db.Scopes(s.preloadDetails).Order("hold_expires_at").
		Find(&holds, "player_id = ? AND status = 'held' AND hold_expires_at > ?", playerID, s.Clock.Now()).Error
	return holds, err
}

// ReleaseHold gives up an unpaid plan of playerID. A plan that is not held stays as it is.
func (s *Service) ReleaseHold(ctx context.Context, playerID, planID uuid.UUID) (Plan, error) {
	return s.updateOwnPlan(ctx, playerID, planID, s.Subscriptions.ReleaseHold)
}

// Cancel cancels a plan of playerID from its next cycle. Its paid dates stay booked.
func (s *Service) Cancel(ctx context.Context, playerID, planID uuid.UUID) (Plan, error) {
	return s.updateOwnPlan(ctx, playerID, planID, s.Subscriptions.Cancel)
}

// updateOwnPlan reads the plan first, so that update never reaches another kind of subscription.
func (s *Service) updateOwnPlan(ctx context.Context, playerID, planID uuid.UUID, update func(context.Context, uuid.UUID, uuid.UUID) error) (Plan, error) {
	if _, err := s.GetPlan(ctx, playerID, planID); err != nil {
		return Plan{}, err
	}
	if err := update(ctx, playerID, planID); err != nil {
		return Plan{}, err
	}
	return s.GetPlan(ctx, playerID, planID)
}
