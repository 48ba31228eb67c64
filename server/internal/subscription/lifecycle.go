package subscription

import (
	"context"
	"time"

	"github.com/google/uuid"

	"temquadra/server/internal/checkout"
	"temquadra/server/internal/database"
	"temquadra/server/internal/payment"
	"temquadra/server/internal/venue"
)

const minPriceNotice = 7 * 24 * time.Hour

// Offer is a subscription that a player is about to buy on a locked court.
type Offer struct {
	Kind       payment.SubjectKind
	Court      venue.Court
	PriceCents int
	FirstCycle Cycle
}

// CreateHold stores a held subscription with the pending payment of its first cycle, and returns it
// with its details. The caller keeps what is bought off sale until HoldExpiresAt.
func (s *Service) CreateHold(tx *database.Tx, request checkout.Request, offer Offer) (Subscription, error) {
	hold := Subscription{
		ID: database.NewID(), Kind: offer.Kind, PlayerID: request.PlayerID, VenueID: offer.Court.VenueID,
		CourtID: offer.Court.ID, Court: offer.Court, Status: StatusHeld, PriceCents: offer.PriceCents,
		PaidUntil: offer.FirstCycle.StartsAt, RenewsAt: offer.FirstCycle.RenewsAt, CreatedAt: s.Clock.Now(),
	}
	return s.createCyclePayment(tx, hold, offer.FirstCycle, request, nil)
}

// ReleaseHold gives up an unpaid hold of playerID. A subscription that is not held stays as it is.
func (s *Service) ReleaseHold(ctx context.Context, playerID, subscriptionID uuid.UUID) error {
	return database.Transact(ctx, s.DB, func(tx *database.Tx) error {
		subscription, err := lockOwn(tx, playerID, subscriptionID)
		if err != nil || subscription.GetStatusAt(s.Clock.Now()) != StatusHeld {
			return err
		}
		return s.End(tx, subscription, CauseReleased)
	})
}

// Cancel stops the renewals of a subscription of playerID, which lasts until its paid cycle is over.
// It releases a hold. Repeating it changes nothing.
func (s *Service) Cancel(ctx context.Context, playerID, subscriptionID uuid.UUID) error {
	return database.Transact(ctx, s.DB, func(tx *database.Tx) error {
		subscription, err := lockOwn(tx, playerID, subscriptionID)
		if err != nil {
			return err
		}
		if subscription.Status == StatusHeld {
			return s.End(tx, subscription, CauseReleased)
		}
		if subscription.Status != StatusActive {
			return nil
		}
		status := StatusEnded
		if subscription.PaidUntil.After(s.Clock.Now()) {
			status = StatusCancelling
		}
		if err := s.stopRenewals(tx, subscription, status, CausePlayer); err != nil {
			return err
		}
		return s.NotifyOwner(tx, subscription, newCancelledMessage(subscription))
	})
}

// Resume undoes Cancel for a subscription of playerID, and announces a price that changed meanwhile.
// A subscription that is not cancelling stays as it is.
func (s *Service) Resume(ctx context.Context, playerID, subscriptionID uuid.UUID) error {
	return database.Transact(ctx, s.DB, func(tx *database.Tx) error {
		subscription, err := lockOwn(tx, playerID, subscriptionID)
		if err != nil || subscription.GetStatusAt(s.Clock.Now()) != StatusCancelling {
			return err
		}
		priceCents, err := s.Products[subscription.Kind].Resume(tx, subscription)
		if err != nil {
			return err
		}
		subscription.Status, subscription.EndCause = StatusActive, nil
		if err := s.save(tx, subscription); err != nil {
			return err
		}
		if err := s.ChangePrice(tx, subscription, priceCents); err != nil {
			return err
		}
		return s.NotifyOwner(tx, subscription, resumedMessage)
	})
}

// End ends a locked subscription at once. The caller refunds and notifies.
func (s *Service) End(tx *database.Tx, subscription Subscription, cause EndCause) error {
	return s.stopRenewals(tx, subscription, StatusEnded, cause)
}

func (s *Service) stopRenewals(tx *database.Tx, subscription Subscription, status Status, cause EndCause) error {
	subscription.Status, subscription.EndCause, subscription.GraceEndsAt = status, &cause, nil
	if err := s.save(tx, subscription); err != nil {
		return err
	}
	if err := payment.Abandon(tx, subscription.PaymentID); err != nil {
		return err
	}
	return s.Products[subscription.Kind].Release(tx, subscription)
}

// ChangePrice announces the new price of a whole cycle to the player of a locked subscription. It
// applies from the first renewal that opens at least 7 days from now. It does nothing if that price
// was announced already, or if the subscription will not renew.
func (s *Service) ChangePrice(tx *database.Tx, subscription Subscription, priceCents int) error {
	now := s.Clock.Now()
	status := subscription.GetStatusAt(now)
	announcedCents := subscription.PriceCents
	if subscription.LaterPriceCents != nil {
		announcedCents = *subscription.LaterPriceCents
	}
	if priceCents == announcedCents || status != StatusHeld && status != StatusActive {
		return nil
	}

	effectiveAt := subscription.RenewsAt
	switch {
	case status == StatusHeld:
		subscription.LaterPriceCents = &priceCents
	case subscription.RenewsAt.Sub(now) >= minPriceNotice || priceCents == subscription.PriceCents:
		subscription.PriceCents, subscription.LaterPriceCents = priceCents, nil
	default:
		nextCycle, err := s.getNextCycle(tx.DB, subscription)
		if err != nil {
			return err
		}
		subscription.LaterPriceCents, effectiveAt = &priceCents, nextCycle.RenewsAt
	}
	if err := s.save(tx, subscription); err != nil {
		return err
	}
	return s.NotifyPlayer(tx, subscription, newPriceMessage(subscription, priceCents, effectiveAt))
}
