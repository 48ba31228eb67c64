// Package dashboard reports a venue's money to its owner. It only reads.
package dashboard

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"temquadra/server/internal/clock"
	"temquadra/server/internal/timerange"
	"temquadra/server/internal/venue"
)

// Service computes the dashboard's figures and lists.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
}

// Summary is a venue's figures for the month of Date.
type Summary struct {
	Date            timerange.Date
	Revenue         MonthRevenue
	PendingBalances BalanceTotal
}

// GetSummary returns the figures of a venue of ownerID on date or, if date is nil, today in venue time.
func (s *Service) GetSummary(ctx context.Context, ownerID, venueID uuid.UUID, date *timerange.Date) (summary Summary, err error) {
	db := s.DB.WithContext(ctx)
	ownedVenue, err := venue.FindOwnedVenue(db, ownerID, venueID)
	if err != nil {
		return summary, err
	}
	summary.Date = ownedVenue.GetDateAt(s.Clock.Now())
	if date != nil {
		summary.Date = *date
	}
	if summary.Revenue, err = sumMonthRevenue(db, ownedVenue, summary.Date); err != nil {
		return summary, err
	}
	summary.PendingBalances, err = sumPendingBalances(db, venueID)
	return summary, err
}
