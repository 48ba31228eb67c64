package class

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"temquadra/server/internal/account"
	"temquadra/server/internal/database"
	"temquadra/server/internal/payment"
	"temquadra/server/internal/subscription"
	"temquadra/server/internal/timerange"
)

// Kind says how a player takes a seat.
type Kind string

// The enrolment kinds.
const (
	KindTrial Kind = "trial"
	KindPaid  Kind = "paid"
)

// Status is the state of an enrolment, derived from its subscription or from its trial's start.
type Status string

// The enrolment statuses. The first three take a seat.
const (
	StatusHeld       Status = "held"
	StatusActive     Status = "active"
	StatusCancelling Status = "cancelling"
	StatusCancelled  Status = "cancelled"
	StatusUsed       Status = "used"
)

// TrialEndCause says why a trial was cancelled. Every cause lets the player book another.
type TrialEndCause string

// The trial end causes.
const (
	TrialCancelledByPlayer TrialEndCause = "player"
	TrialCancelledByOwner  TrialEndCause = "owner"
	TrialConverted         TrialEndCause = "converted"
)

// Enrollment is a player's trial or paid seat in a class. A paid one has the ID of its subscription.
type Enrollment struct {
	ID             uuid.UUID
	ClassID        uuid.UUID
	PlayerID       uuid.UUID
	Kind           Kind
	SubscriptionID *uuid.UUID
	// StartsAt is the start of a trial's session, or of a paid enrolment's first month.
	StartsAt      time.Time
	TrialEndCause *TrialEndCause
	CreatedAt     time.Time

	// These are filled by preloadBilling.
	Subscription *subscription.Subscription
	// PaidCycles has only the month that is not over.
	PaidCycles []subscription.CyclePayment `gorm:"foreignKey:SubscriptionID;references:ID"`
	Refunds    []payment.Refund            `gorm:"foreignKey:SubjectID"`

	Class  Class
	Player account.User
}

// GetDate returns the venue's date at StartsAt.
func (e Enrollment) GetDate() timerange.Date {
	return e.Class.Court.Venue.GetDateAt(e.StartsAt)
}

// GetStatusAt returns the status at now.
func (e Enrollment) GetStatusAt(now time.Time) Status {
	switch {
	case e.Kind == KindPaid && e.Subscription.GetStatusAt(now) != subscription.StatusEnded:
		return Status(e.Subscription.Status)
	case e.Kind == KindPaid || e.TrialEndCause != nil:
		return StatusCancelled
	case e.StartsAt.After(now):
		return StatusActive
	default:
		return StatusUsed
	}
}

// ListNextSessions returns the coming meetings in which the enrolment has a seat.
func (e Enrollment) ListNextSessions(now time.Time) []Session {
	status := e.GetStatusAt(now)
	switch {
	case status == StatusCancelled || status == StatusUsed:
		return nil
	case e.Kind == KindTrial:
		return []Session{e.Class.GetSession(e.GetDate())}
	default:
		return slices.DeleteFunc(e.Class.ListNextSessions(now), func(session Session) bool { return !e.hasSeatIn(session) })
	}
}

// hasSeatIn reports whether an enrolment that takes a seat now also takes one in session.
func (e Enrollment) hasSeatIn(session Session) bool {
	if e.Kind == KindTrial {
		return e.GetDate() == session.Date
	}
	return e.Subscription.Status != subscription.StatusCancelling || session.Start.Before(e.Subscription.PaidUntil)
}

// preloadBilling is a query scope that fills an enrolment's Subscription, PaidCycles and Refunds.
func (s *Service) preloadBilling(db *gorm.DB) *gorm.DB {
	return db.Preload("Subscription", subscription.PreloadDetails).Preload("Refunds").
		Preload("PaidCycles", func(cycles *gorm.DB) *gorm.DB {
			return cycles.InnerJoins("Payment").Where("is_delivered AND ends_at > ?", s.Clock.Now())
		})
}

func findEnrollment(db *gorm.DB, enrollmentID uuid.UUID) (Enrollment, error) {
	var enrollment Enrollment
	err := db.Take(&enrollment, "enrollments.id = ?", enrollmentID).Error
	return enrollment, database.TranslateNotFound(err, "enrollment")
}

// findEnrollmentWithClass returns an enrolment with its Class, but without its billing.
func (s *Service) findEnrollmentWithClass(db *gorm.DB, enrollmentID uuid.UUID) (Enrollment, error) {
	enrollment, err := findEnrollment(db, enrollmentID)
	if err != nil {
		return Enrollment{}, err
	}
	enrollment.Class, err = s.findWithDetails(db.Session(&gorm.Session{NewDB: true}), enrollment.ClassID)
	return enrollment, err
}

// GetEnrollment returns an enrolment of playerID with its class and billing.
func (s *Service) GetEnrollment(ctx context.Context, playerID, enrollmentID uuid.UUID) (Enrollment, error) {
	return s.findEnrollmentWithClass(s.DB.WithContext(ctx).Scopes(s.preloadBilling).Where("player_id = ?", playerID), enrollmentID)
}

// lockOwnEnrollment locks the class of an enrolment of playerID, and returns the enrolment's current row.
func (s *Service) lockOwnEnrollment(tx *database.Tx, playerID, enrollmentID uuid.UUID) (Enrollment, error) {
	unlocked, err := findEnrollment(tx.Where("player_id = ?", playerID), enrollmentID)
	if err != nil {
		return Enrollment{}, err
	}
	class, err := s.lock(tx, unlocked.ClassID)
	if err != nil {
		return Enrollment{}, err
	}
	enrollment, err := findEnrollment(tx.Scopes(s.preloadBilling), enrollmentID)
	enrollment.Class = class
	return enrollment, err
}

// save creates or updates an enrolment of a locked class, and tells the devices that show it.
func (s *Service) save(tx *database.Tx, enrollment Enrollment) error {
	s.publishChange(tx, enrollment.Class)
	s.Live.PublishToUser(tx, enrollment.PlayerID, liveResource)
	return tx.Omit(clause.Associations).Save(&enrollment).Error
}
