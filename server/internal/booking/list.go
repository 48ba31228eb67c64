package booking

import (
	"context"
	"time"

	"github.com/google/uuid"

	"temquadra/server/internal/database"
)

// Scope selects one of a player's lists.
type Scope string

// The scopes.
const (
	ScopeUpcoming Scope = "upcoming"
	ScopePast     Scope = "past"
)

const (
	// No reservation is longer, which bounds the index scan for bookings that have not ended.
	maxReservationDuration = 24 * time.Hour

	cursorPosition = "(SELECT starts_at, id FROM bookings WHERE id = ?)"
	// A hold that was abandoned is history only if money moved.
	pastCondition = `((bookings.status IN ('confirmed', 'completed') AND bookings.ends_at <= ?) OR
		(bookings.status IN ('cancelled', 'expired') AND
			(bookings.paid_cents > 0 OR EXISTS (SELECT FROM refunds WHERE refunds.subject_id = bookings.id))))`
)

// ListBookings returns one page of a player's bookings with their details: the upcoming ones soonest
// first, or the past ones latest first.
func (s *Service) ListBookings(ctx context.Context, playerID uuid.UUID, scope Scope, cursor string) (database.Page[Booking], error) {
	now := s.Clock.Now()
	query := s.DB.WithContext(ctx).Scopes(PreloadDetails).Where("bookings.player_id = ?", playerID)
	getID := func(booking Booking) uuid.UUID { return booking.ID }

	if scope == ScopePast {
		query = query.Where(pastCondition, now).Order("bookings.starts_at DESC, bookings.id DESC")
		return database.FindPage(query, cursor, "(bookings.starts_at, bookings.id) < "+cursorPosition, getID)
	}
	query = query.
		Where("bookings.status = ? AND bookings.starts_at > ? AND bookings.ends_at > ?", StatusConfirmed, now.Add(-maxReservationDuration), now).
		Order("bookings.starts_at, bookings.id")
	return database.FindPage(query, cursor, "(bookings.starts_at, bookings.id) > "+cursorPosition, getID)
}
