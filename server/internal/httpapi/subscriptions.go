package httpapi

import (
	"context"
	"time"

	"temquadra/server/internal/booking"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/payment"
	"temquadra/server/internal/subscription"
)

func (s *Server) ResumeSubscription(ctx context.Context, request openapi.ResumeSubscriptionRequestObject) (openapi.ResumeSubscriptionResponseObject, error) {
	return openapi.ResumeSubscription204Response{}, s.Subscriptions.Resume(ctx, getUserID(ctx), request.ID)
}

func (s *Server) GetRenewalQuote(ctx context.Context, request openapi.GetRenewalQuoteRequestObject) (openapi.GetRenewalQuoteResponseObject, error) {
	quote, err := s.Subscriptions.GetRenewalQuote(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	court := quote.Subscription.Court
	return openapi.GetRenewalQuote200JSONResponse{
		SubscriptionID: quote.Subscription.ID,
		Kind:           openapi.SubscriptionKind(quote.Subscription.Kind),
		Venue:          s.toVenueSummary(court.Venue),
		Court:          toCourtSummary(court),
		CycleStart:     quote.Cycle.StartsAt.In(court.Venue.Location()),
		CycleEnd:       quote.Cycle.EndsAt.In(court.Venue.Location()),
		TotalCents:     quote.Cycle.AmountCents,
		PaymentOptions: []openapi.PaymentOption{toPaymentOption(booking.PayFull, quote.Cycle.AmountCents)},
	}, nil
}

func (s *Server) CreateRenewal(ctx context.Context, request openapi.CreateRenewalRequestObject) (openapi.CreateRenewalResponseObject, error) {
	body := request.Body
	renewal, err := s.Subscriptions.PayRenewal(ctx, subscription.RenewalRequest{
		Request:            newCheckoutRequest(ctx, request.Params.IdempotencyKey, body.Method, body.Installments, body.Wallet),
		SubscriptionID:     request.ID,
		ExpectedTotalCents: body.ExpectedTotalCents,
	})
	if err != nil {
		return nil, err
	}
	return openapi.CreateRenewal201JSONResponse(s.toRenewal(renewal)), nil
}

func (s *Server) GetRenewal(ctx context.Context, request openapi.GetRenewalRequestObject) (openapi.GetRenewalResponseObject, error) {
	renewal, err := s.Subscriptions.GetRenewal(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetRenewal200JSONResponse(s.toRenewal(renewal)), nil
}

func (s *Server) ReleaseRenewal(ctx context.Context, request openapi.ReleaseRenewalRequestObject) (openapi.ReleaseRenewalResponseObject, error) {
	renewal, err := s.Subscriptions.ReleaseRenewal(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.ReleaseRenewal200JSONResponse(s.toRenewal(renewal)), nil
}

func (s *Server) toRenewal(source subscription.Renewal) openapi.Renewal {
	court := source.Subscription.Court
	location := court.Venue.Location()
	return openapi.Renewal{
		ID:             source.PaymentID,
		SubscriptionID: source.SubscriptionID,
		Kind:           openapi.SubscriptionKind(source.Subscription.Kind),
		Venue:          s.toVenueSummary(court.Venue),
		Court:          toCourtSummary(court),
		CycleStart:     source.StartsAt.In(location),
		CycleEnd:       source.EndsAt.In(location),
		IsDelivered:    source.IsDelivered,
		IsReleased:     source.Payment.Status == payment.StatusExpired && s.Clock.Now().Before(source.Payment.ExpiresAt),
		Payment:        toPayment(source.Payment, s.Clock.Now(), location),
	}
}

// toSubscription needs a subscription with its details.
func (s *Server) toSubscription(source subscription.Subscription) openapi.Subscription {
	now, location := s.Clock.Now(), source.Court.Venue.Location()
	status := source.GetStatusAt(now)
	response := openapi.Subscription{
		ID:              source.ID,
		Kind:            openapi.SubscriptionKind(source.Kind),
		Status:          openapi.SubscriptionStatus(status),
		EndCause:        (*openapi.SubscriptionEndCause)(source.EndCause),
		PriceCents:      source.PriceCents,
		LaterPriceCents: source.LaterPriceCents,
		PaidCycleCount:  source.PaidCycleCount,
		PaidUntil:       source.PaidUntil.In(location),
		Payment:         toPayment(source.Payment, now, location),
	}
	if source.Status == subscription.StatusHeld && status == subscription.StatusEnded {
		response.EndCause = new(openapi.SubscriptionEndCauseExpired)
	}
	if status == subscription.StatusHeld || status == subscription.StatusActive {
		response.NextChargeAt = new(source.RenewsAt.In(location))
		response.SavedCard = toSavedCard(source.GetSavedCard())
		response.GraceEndsAt = getOpenGraceEnd(source, now)
	}
	return response
}

// getOpenGraceEnd is nil while the saved card is being charged, when the player has nothing to do.
func getOpenGraceEnd(source subscription.Subscription, now time.Time) *time.Time {
	if !source.IsRenewalDueAt(now) || source.IsChargingSavedCard() {
		return nil
	}
	return new(source.GraceEndsAt.In(source.Court.Venue.Location()))
}

func toSavedCard(card *payment.SavedCard) *openapi.SavedCard {
	if card == nil {
		return nil
	}
	return &openapi.SavedCard{Brand: card.Brand, LastFourDigits: card.LastFourDigits}
}
