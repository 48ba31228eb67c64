// Package subscription bills what a player pays for cycle after cycle: monthly plans and class
// enrolments. It owns their status, payments, renewal, grace period and notifications. What differs
// by kind is a [Product].
//
//	held ──paid──▶ active ──Cancel──▶ cancelling ──paid cycle over──▶ ended
//	  └─ unpaid ─▶ ended ◀─ grace period over, or End
//
// [Service.Resume] makes a cancelling subscription active again.
//
// A kind plugs in as follows.
//
//  1. Its row has the ID of its subscription. Its service is registered in Service.Products, and
//     this package's Service is registered as the payment.Subject of its Kind.
//  2. To sell, it calls checkout.Service.Run with this Service as the Subject. In Hold it locks the
//     court, checks availability, calls [Service.CreateHold], stores its own row and returns the
//     subscription's Payment. [Service.End] with CauseReplaced gives up the player's earlier hold.
//  3. Every payment, first or renewal, then arrives at Product.Deliver, and everything that stops
//     the renewals arrives at Product.Release.
//  4. Its routes call [Service.ReleaseHold] and [Service.Cancel] for the player. For the owner, it
//     calls [Service.ChangePrice], or [Service.End] with CauseOwner, after which it refunds and
//     notifies.
//
// A subscription changes only under the lock of its court, so CourtID must follow a product that moves
// to another court. Changes are published to the player and the owner as the resource "bookings".
package subscription

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/checkout"
	"temquadra/server/internal/clock"
	"temquadra/server/internal/database"
	"temquadra/server/internal/notification"
	"temquadra/server/internal/payment"
	"temquadra/server/internal/realtime"
	"temquadra/server/internal/venue"
)

// The kinds of subscription, which are also the subject kinds of all their payments.
const (
	KindPlan       payment.SubjectKind = "plan"
	KindEnrollment payment.SubjectKind = "enrollment"
)

// Status is the state of a subscription.
type Status string

// The statuses. A subscription stays active during the grace period.
const (
	StatusHeld       Status = "held"
	StatusActive     Status = "active"
	StatusCancelling Status = "cancelling"
	StatusEnded      Status = "ended"
)

// EndCause says why a subscription is cancelling or has ended.
type EndCause string

// The end causes. The first four end a hold. Late money can undo only CauseExpired and CauseUnpaid.
const (
	CauseExpired       EndCause = "expired"
	CausePaymentFailed EndCause = "payment_failed"
	CauseReleased      EndCause = "released"
	CauseReplaced      EndCause = "replaced"
	CauseUnpaid        EndCause = "unpaid"
	CausePlayer        EndCause = "player"
	CauseOwner         EndCause = "owner"
)

// Subscription is the billing state of one plan or enrolment.
type Subscription struct {
	ID       uuid.UUID
	Kind     payment.SubjectKind
	PlayerID uuid.UUID
	VenueID  uuid.UUID
	CourtID  uuid.UUID
	Status   Status
	EndCause *EndCause
	// PriceCents is the price of the next cycle, if it is whole.
	PriceCents int
	// LaterPriceCents was announced too late for the next cycle, and applies from the one after.
	LaterPriceCents *int
	// PaidCycleCount is also the index of the next cycle.
	PaidCycleCount int
	PaidUntil      time.Time
	RenewsAt       time.Time
	// GraceEndsAt is set while a renewal is open.
	GraceEndsAt *time.Time
	// PaymentID is the latest payment, and PaidPaymentID the latest that bought a cycle.
	PaymentID     uuid.UUID
	PaidPaymentID *uuid.UUID
	HoldExpiresAt time.Time
	NextActionAt  *time.Time
	CreatedAt     time.Time

	// These are filled by PreloadDetails and Lock.
	Court       venue.Court
	Payment     payment.Payment
	PaidPayment *payment.Payment
}

// GetStatusAt returns the status at now, whether or not the jobs that store it have run.
func (s Subscription) GetStatusAt(now time.Time) Status {
	if s.Status == StatusHeld && !now.Before(s.HoldExpiresAt) || s.Status == StatusCancelling && !now.Before(s.PaidUntil) {
		return StatusEnded
	}
	return s.Status
}

// IsRenewalDueAt reports whether the player can pay a renewal at now.
func (s Subscription) IsRenewalDueAt(now time.Time) bool {
	return s.GraceEndsAt != nil && now.Before(*s.GraceEndsAt)
}

// IsChargingSavedCard reports whether the outcome of the automatic charge is still unknown.
func (s Subscription) IsChargingSavedCard() bool {
	return s.Payment.Status == payment.StatusPending && s.Payment.SavedCard != nil
}

// GetSavedCard returns the card that paid the last cycle and is charged for the next, or nil.
func (s Subscription) GetSavedCard() *payment.SavedCard {
	if s.PaidPayment == nil {
		return nil
	}
	return s.PaidPayment.SavedCard
}

func (s Subscription) getNextActionTime() *time.Time {
	switch {
	case s.Status == StatusCancelling:
		return &s.PaidUntil
	case s.Status != StatusActive:
		return nil
	case s.GraceEndsAt != nil:
		return s.GraceEndsAt
	default:
		return &s.RenewsAt
	}
}

// Cycle is what one payment buys.
type Cycle struct {
	// AmountCents derives from Subscription.PriceCents. A cycle of zero is granted without a payment.
	AmountCents int
	StartsAt    time.Time
	EndsAt      time.Time
	// RenewsAt is when the renewal of the following cycle opens.
	RenewsAt time.Time
}

// Product is one kind of subscription. Its methods get a subscription with its details.
type Product interface {
	// GetNextCycle returns the cycle whose index is subscription.PaidCycleCount.
	GetNextCycle(db *gorm.DB, subscription Subscription) (Cycle, error)
	// Deliver hands over the next cycle, which paidPayment bought; subscription is as it was before.
	// If its GetStatusAt is StatusEnded, the money is late and the slot or seat must be taken again.
	// If that is impossible, Deliver changes nothing and reports false, and the payment is refunded.
	Deliver(tx *database.Tx, subscription Subscription, paidPayment payment.Payment) (isDelivered bool, err error)
	// Release gives up what is not paid for. It follows each move to StatusCancelling or StatusEnded.
	Release(tx *database.Tx, subscription Subscription) error
	// Resume takes back what Release gave up from a cancelling subscription, or refuses. It returns
	// the current price of a whole cycle.
	Resume(tx *database.Tx, subscription Subscription) (priceCents int, err error)
	// Describe names the subscription in notifications.
	Describe(db *gorm.DB, subscription Subscription) (Description, error)
}

// Service runs subscriptions. It is the payment.Subject of their payments.
type Service struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Checkout      *checkout.Service
	Payments      *payment.Service
	Notifications *notification.Service
	Live          *realtime.Publisher
	Products      map[payment.SubjectKind]Product
}

// PreloadDetails is a query scope that fills a subscription's Court, Court.Venue, Payment and
// PaidPayment. A product's row can use it as db.Preload("Subscription", PreloadDetails).
func PreloadDetails(db *gorm.DB) *gorm.DB {
	// Unscoped includes a court that was deleted after the subscription ended.
	return db.Unscoped().InnerJoins("Court").InnerJoins("Court.Venue").InnerJoins("Payment").Preload("PaidPayment")
}

// Find returns a subscription with its details.
func Find(db *gorm.DB, subscriptionID uuid.UUID) (Subscription, error) {
	var subscription Subscription
	err := db.Scopes(PreloadDetails).Take(&subscription, "subscriptions.id = ?", subscriptionID).Error
	return subscription, database.TranslateNotFound(err, "subscription")
}

// Lock locks the court of a subscription, and returns the subscription's current row with its details.
func Lock(tx *database.Tx, subscriptionID uuid.UUID) (Subscription, error) {
	if err := LockCurrentCourt(tx, "subscriptions", "subscription", subscriptionID); err != nil {
		return Subscription{}, err
	}
	return Find(tx.DB, subscriptionID)
}

// lockOwn is Lock for a subscription of playerID.
func lockOwn(tx *database.Tx, playerID, subscriptionID uuid.UUID) (Subscription, error) {
	subscription, err := Lock(tx, subscriptionID)
	if err == nil && subscription.PlayerID != playerID {
		return Subscription{}, apperror.NewNotFound("subscription")
	}
	return subscription, err
}

func (s *Service) save(tx *database.Tx, subscription Subscription) error {
	subscription.NextActionAt = subscription.getNextActionTime()
	s.PublishChange(tx, subscription)
	return tx.Omit(clause.Associations).Save(&subscription).Error
}

// PublishChange tells the devices of the player and the owner, after tx commits, to refetch.
func (s *Service) PublishChange(tx *database.Tx, subscription Subscription) {
	s.Live.PublishToUser(tx, subscription.PlayerID, "bookings")
	s.Live.PublishToUser(tx, subscription.Court.Venue.OwnerID, "bookings")
}
