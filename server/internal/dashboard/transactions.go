package dashboard

import (
	"context"
	"time"

	"github.com/google/uuid"

	"temquadra/server/internal/database"
	"temquadra/server/internal/payment"
	"temquadra/server/internal/schedule"
	"temquadra/server/internal/venue"
)

// Transaction is a payment that a venue received, or a refund of one. Its times are in venue time.
type Transaction struct {
	ID uuid.UUID
	// Kind is "payment" or "refund".
	Kind        string
	OccurredAt  time.Time
	AmountCents int
	// IsPending marks a refund that the partner has not yet accepted.
	IsPending   bool
	Method      payment.Method
	SubjectKind payment.SubjectKind
	PlayerName  string
	// These are set for a booking, and for the refund of one date of a plan.
	BookingID       *uuid.UUID
	CourtName       *string
	BookingStartsAt *time.Time
}

// ListTransactions returns one page of the payments and refunds of a venue of ownerID, newest first.
// It leaves out a duplicate charge and its refund, which cancel out.
func (s *Service) ListTransactions(ctx context.Context, ownerID, venueID uuid.UUID, cursor string) (database.Page[Transaction], error) {
	db := s.DB.WithContext(ctx)
	ownedVenue, err := venue.FindOwnedVenue(db, ownerID, venueID)
	if err != nil {
		return database.Page[Transaction]{}, err
	}
	query := db.Table("venue_transactions AS transactions").
		Select(`transactions.id, kind, occurred_at, transactions.amount_cents, is_pending, method, subject_kind,
			users.name AS player_name, bookings.id AS booking_id, courts.name AS court_name, starts_at AS booking_starts_at`).
		Joins(`JOIN payments ON payments.id = transactions.payment_id
			JOIN users ON users.id = payments.player_id
			LEFT JOIN bookings ON bookings.id = transactions.subject_id
			LEFT JOIN courts ON courts.id = bookings.court_id`).
		Where("transactions.venue_id = ? AND occurred_at IS NOT NULL AND NOT is_surplus", venueID).
		Order("occurred_at DESC, transactions.id DESC")
	page, err := database.FindPage(query, cursor,
		"(occurred_at, transactions.id) < (SELECT occurred_at, id FROM venue_transactions WHERE id = ?)",
		func(transaction Transaction) uuid.UUID { return transaction.ID })
	for index := range page.Rows {
		transaction := &page.Rows[index]
		transaction.OccurredAt = transaction.OccurredAt.In(ownedVenue.Location())
		transaction.BookingStartsAt = schedule.ConvertOptionalTime(transaction.BookingStartsAt, ownedVenue.Location())
	}
	return page, err
}
