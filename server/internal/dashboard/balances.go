package dashboard

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"temquadra/server/internal/database"
	"temquadra/server/internal/venue"
)

// BalanceTotal sums what is due at the court, for past and upcoming bookings.
type BalanceTotal struct {
	BalanceCents int
	BookingCount int
}

// PendingBalance is what one booking still owes at the court. Its times are in venue time.
type PendingBalance struct {
	BookingID    uuid.UUID
	PlayerName   string
	CourtName    string
	StartsAt     time.Time
	EndsAt       time.Time
	BalanceCents int
}

// queryPendingBalances has literal conditions, which let a prepared statement use the partial index.
func queryPendingBalances(db *gorm.DB, venueID uuid.UUID) *gorm.DB {
	return db.Table("bookings").
		Where("bookings.venue_id = ? AND balance_cents > 0 AND bookings.status IN ('confirmed', 'completed')", venueID)
}

func sumPendingBalances(db *gorm.DB, venueID uuid.UUID) (total BalanceTotal, err error) {
	err = queryPendingBalances(db, venueID).
		Select("coalesce(sum(balance_cents), 0) AS balance_cents, count(*) AS booking_count").Scan(&total).Error
	return total, err
}

// ListPendingBalances returns one page of the balances due at a venue of ownerID, oldest game first.
func (s *Service) ListPendingBalances(ctx context.Context, ownerID, venueID uuid.UUID, cursor string) (database.Page[PendingBalance], error) {
	db := s.DB.WithContext(ctx)
	ownedVenue, err := venue.FindOwnedVenue(db, ownerID, venueID)
	if err != nil {
		return database.Page[PendingBalance]{}, err
	}
	query := queryPendingBalances(db, venueID).
		Select("bookings.id AS booking_id, users.name AS player_name, courts.name AS court_name, starts_at, ends_at, balance_cents").
		Joins("JOIN users ON users.id = player_id JOIN courts ON courts.id = court_id").
		Order("starts_at, bookings.id")
	page, err := database.FindPage(query, cursor,
		"(starts_at, bookings.id) > (SELECT starts_at, id FROM bookings WHERE id = ?)",
		func(balance PendingBalance) uuid.UUID { return balance.BookingID })
	for index := range page.Rows {
		balance := &page.Rows[index]
		balance.StartsAt, balance.EndsAt = balance.StartsAt.In(ownedVenue.Location()), balance.EndsAt.In(ownedVenue.Location())
	}
	return page, err
}
