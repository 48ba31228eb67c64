package booking

import (
	"context"

	"github.com/google/uuid"

	"temquadra/server/internal/payment"
	"temquadra/server/internal/schedule"
	"temquadra/server/internal/timerange"
	"temquadra/server/internal/venue"
)

// Quote is the current price of a range.
type Quote struct {
	Court venue.Court
	Run   schedule.Run
}

// ListPayModes returns the pay modes that a venue accepts.
func ListPayModes(seller *venue.Venue) []PayMode {
	if seller.AllowsDeposit {
		return []PayMode{PayFull, PayDeposit}
	}
	return []PayMode{PayFull}
}

// CalculateDueNowCents returns the part of totalCents that is paid in the app.
func (m PayMode) CalculateDueNowCents(totalCents int) int {
	if m == PayDeposit {
		return payment.CalculateDepositCents(totalCents)
	}
	return totalCents
}

// GetQuote prices a range of a court, without checking that it is free.
func (s *Service) GetQuote(ctx context.Context, playerID, courtID uuid.UUID, period timerange.Range) (Quote, error) {
	court, err := venue.FindVisibleCourt(s.DB.WithContext(ctx), playerID, courtID)
	if err != nil {
		return Quote{}, err
	}
	run, err := schedule.PriceRange(court, period, s.Clock.Now())
	return Quote{Court: court, Run: run}, err
}
