package checkout

import (
	"github.com/google/uuid"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/database"
	"temquadra/server/internal/payment"
	"temquadra/server/internal/payout"
	"temquadra/server/internal/venue"
)

// Order is what a player is about to pay a venue for.
type Order struct {
	Venue       *venue.Venue
	SubjectKind payment.SubjectKind
	SubjectID   uuid.UUID
	// Description appears on the partner's page and receipt.
	Description string
	TotalCents  int
	DueNowCents int
	// IsHold is as in payment.Payment.
	IsHold bool
	// SavedCard, with the card method, is charged without a hosted page.
	SavedCard *payment.SavedCard
}

// CheckVenueSellsTo refuses a new purchase at a venue that is not live, or by its own owner.
func CheckVenueSellsTo(seller *venue.Venue, playerID uuid.UUID) error {
	if seller.OwnerID == playerID {
		return apperror.New(apperror.Forbidden, "own_court", "an owner cannot buy at their own venue")
	}
	if seller.Status != venue.StatusLive {
		return apperror.New(apperror.Conflict, "venue_unavailable", "venue %s is %s", seller.ID, seller.Status)
	}
	return nil
}

// CheckExpectedTotal refuses a purchase whose total is not the one that the player saw.
func CheckExpectedTotal(totalCents, expectedTotalCents int) error {
	if totalCents == expectedTotalCents {
		return nil
	}
	return apperror.New(apperror.Conflict, "price_changed", "the total is %d cents, not expectedTotalCents %d", totalCents, expectedTotalCents).
		With("totalCents", totalCents)
}

// CreatePayment stores the pending payment of order, if its instalments and the hold limits allow it.
func (s *Service) CreatePayment(tx *database.Tx, request Request, order Order) (payment.Payment, error) {
	maxInstallments := 1
	if request.Method == payment.MethodCard {
		maxInstallments = payment.CalculateMaxInstallments(order.TotalCents, order.DueNowCents)
	}
	if request.Installments > maxInstallments {
		return payment.Payment{}, apperror.NewInvalidField("installments", "invalid_installments",
			"installments is %d, but this amount and method allow at most %d", request.Installments, maxInstallments)
	}
	if order.IsHold {
		if err := s.checkHoldLimits(tx, request.PlayerID); err != nil {
			return payment.Payment{}, err
		}
	}
	payoutAccount, err := payout.FindAccount(tx.DB, order.Venue.OwnerID)
	if err != nil {
		return payment.Payment{}, err
	}

	newPayment := payment.Payment{
		PlayerID:     request.PlayerID,
		VenueID:      order.Venue.ID,
		SubjectKind:  order.SubjectKind,
		SubjectID:    order.SubjectID,
		Description:  order.Description,
		RecipientRef: payoutAccount.RecipientRef,
		AmountCents:  order.DueNowCents,
		Method:       request.Method,
		Installments: request.Installments,
		IsHold:       order.IsHold,
		SavedCard:    order.SavedCard,
	}
	err = s.Payments.Create(tx, &newPayment)
	return newPayment, err
}
