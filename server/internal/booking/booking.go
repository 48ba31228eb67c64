// Package booking sells consecutive slots of a court: hold, confirmation and cancellation.
package booking

import (
	"context"
	"crypto/rand"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"temquadra/server/internal/checkout"
	"temquadra/server/internal/clock"
	"temquadra/server/internal/database"
	"temquadra/server/internal/notification"
	"temquadra/server/internal/payment"
	"temquadra/server/internal/realtime"
	"temquadra/server/internal/schedule"
	"temquadra/server/internal/timerange"
	"temquadra/server/internal/venue"
)

const (
	codeLength = 6
	// 32 characters, without those that are misread at a front desk: 0, 1, I and O.
	codeAlphabet = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
)

// Status is the state of a booking.
type Status string

// The booking statuses.
const (
	StatusHeld      Status = "held"
	StatusConfirmed Status = "confirmed"
	StatusCancelled Status = "cancelled"
	StatusCompleted Status = "completed"
	StatusExpired   Status = "expired"
)

// PayMode says how much is paid in the app.
type PayMode string

// The pay modes.
const (
	PayFull    PayMode = "full"
	PayDeposit PayMode = "deposit"
)

// CancellationCause says why a booking is cancelled.
type CancellationCause string

// The cancellation causes. The first three end a hold, and the others a confirmed booking.
const (
	CauseReleased      CancellationCause = "released"
	CauseReplaced      CancellationCause = "replaced"
	CausePaymentFailed CancellationCause = "payment_failed"
	CausePlayer        CancellationCause = "player"
	CauseOwner         CancellationCause = "owner"
)

// Booking is a player's purchase of a range of one court. It changes only under its court's lock,
// except for the move to completed.
type Booking struct {
	ID        uuid.UUID
	Code      string
	CourtID   uuid.UUID
	VenueID   uuid.UUID
	PlayerID  uuid.UUID
	PaymentID uuid.UUID
	// MonthlyPlanID is set on a date of a plan, whose payment also covers its other dates.
	MonthlyPlanID *uuid.UUID
	// Date is the day on which the court opened, also for slots after midnight.
	Date              timerange.Date
	StartsAt          time.Time
	EndsAt            time.Time
	TotalCents        int
	PaidCents         int
	BalanceCents      int
	PayMode           PayMode
	Status            Status
	CancellationCause *CancellationCause
	HoldExpiresAt     time.Time
	CreatedAt         time.Time

	// PaidOnSiteCents was collected at the court. It is never part of PaidCents or of a refund.
	PaidOnSiteCents int
	PaidOnSiteAt    *time.Time
	// CancellationReason is what the owner told the player.
	CancellationReason *string

	// These are filled by PreloadDetails.
	Court   venue.Court
	Payment payment.Payment
	Refunds []payment.Refund `gorm:"foreignKey:SubjectID"`
}

// Period returns the booked range.
func (b Booking) Period() timerange.Range {
	return timerange.Range{Start: b.StartsAt, End: b.EndsAt}
}

// GetStatusAt returns the status at now, whether or not the jobs that store it have run.
func (b Booking) GetStatusAt(now time.Time) Status {
	switch {
	case b.Status == StatusHeld && !now.Before(b.HoldExpiresAt):
		return StatusExpired
	case b.Status == StatusConfirmed && !now.Before(b.EndsAt):
		return StatusCompleted
	default:
		return b.Status
	}
}

// GetRefundCentsAt returns what the player's cancellation at now would refund or, for a booking that
// has ended unplayed, what was refunded.
func (b Booking) GetRefundCentsAt(now time.Time) int {
	if b.Status == StatusConfirmed || b.Status == StatusCompleted {
		return payment.CalculateCancellationRefundCents(b.PaidCents, b.StartsAt, now)
	}
	refundedCents := 0
	for _, refund := range b.Refunds {
		refundedCents += refund.AmountCents
	}
	return refundedCents
}

// Service manages bookings. It is the payment.Subject of their payments.
type Service struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Schedule      *schedule.Service
	Checkout      *checkout.Service
	Payments      *payment.Service
	Notifications *notification.Service
	Live          *realtime.Publisher
	// ReplacePlanHolds ends the player's unpaid plans that overlap any of periods on a locked court.
	ReplacePlanHolds func(tx *database.Tx, playerID uuid.UUID, court venue.Court, periods ...timerange.Range) error
}

// PreloadDetails is a query scope that fills a booking's Court, Court.Venue, Payment and Refunds.
func PreloadDetails(db *gorm.DB) *gorm.DB {
	// Unscoped includes a court that was deleted after the booking.
	return db.Unscoped().InnerJoins("Court").InnerJoins("Court.Venue").InnerJoins("Payment").
		Preload("Refunds", func(refunds *gorm.DB) *gorm.DB { return refunds.Order("id") })
}

// Find returns a booking by ID.
func Find(db *gorm.DB, bookingID uuid.UUID) (Booking, error) {
	var booking Booking
	err := db.Take(&booking, "bookings.id = ?", bookingID).Error
	return booking, database.TranslateNotFound(err, "booking")
}

// Lock locks the court of a booking, and returns the booking's current row with its Court.
func Lock(tx *database.Tx, bookingID uuid.UUID) (Booking, error) {
	unlocked, err := Find(tx.Select("court_id"), bookingID)
	if err != nil {
		return Booking{}, err
	}
	court, err := venue.LockCourt(tx, unlocked.CourtID)
	if err != nil {
		return Booking{}, err
	}
	booking, err := Find(tx.DB, bookingID)
	booking.Court = court
	return booking, err
}

// GetBooking returns a booking, with its details, to its player or its venue's owner.
func (s *Service) GetBooking(ctx context.Context, viewerID, bookingID uuid.UUID) (Booking, error) {
	return Find(s.DB.WithContext(ctx).Scopes(PreloadDetails).
		Where(`? IN (bookings.player_id, "Court__Venue".owner_id)`, viewerID), bookingID)
}

// Insert stores a new booking under a code that is unique in its venue.
func Insert(tx *database.Tx, booking *Booking) error {
	codeConflict := clause.OnConflict{Columns: []clause.Column{{Name: "venue_id"}, {Name: "code"}}, DoNothing: true}
	for {
		booking.Code = GenerateCode()
		insert := tx.Omit(clause.Associations).Clauses(codeConflict).Create(booking)
		if insert.Error != nil || insert.RowsAffected > 0 {
			return insert.Error
		}
	}
}

// GenerateCode returns a random booking code.
func GenerateCode() string {
	code := make([]byte, codeLength)
	_, _ = rand.Read(code) // It never fails.
	for index, randomByte := range code {
		code[index] = codeAlphabet[int(randomByte)%len(codeAlphabet)]
	}
	return string(code)
}

// Save stores a booking that Lock returned, and tells the player's and the owner's devices.
func (s *Service) Save(tx *database.Tx, booking Booking) error {
	s.Live.PublishToUser(tx, booking.PlayerID, "bookings")
	s.Live.PublishToUser(tx, booking.Court.Venue.OwnerID, "bookings")
	return tx.Omit(clause.Associations).Save(&booking).Error
}

// CompleteEndedBookings stores the completed status of confirmed bookings that have ended.
func (s *Service) CompleteEndedBookings(ctx context.Context) error {
	// The literal status lets a prepared statement use the partial index.
	return s.DB.WithContext(ctx).Model(&Booking{}).Where("status = 'confirmed' AND ends_at <= ?", s.Clock.Now()).
		Update("status", StatusCompleted).Error
}
