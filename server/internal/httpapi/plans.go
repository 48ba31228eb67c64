package httpapi

import (
	"context"
	"time"

	"temquadra/server/internal/booking"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/plan"
	"temquadra/server/internal/timerange"
)

func (s *Server) ListPlanOptions(ctx context.Context, request openapi.ListPlanOptionsRequestObject) (openapi.ListPlanOptionsResponseObject, error) {
	options, err := s.Plans.ListOptions(ctx, getUserID(ctx), request.ID, time.Weekday(request.Params.Weekday), request.Params.HourCount)
	if err != nil {
		return nil, err
	}
	return openapi.ListPlanOptions200JSONResponse(convertAll(options, func(option plan.Option) openapi.PlanOption {
		return openapi.PlanOption{
			StartDate:    option.StartDate,
			StartTime:    option.StartTime(),
			Games:        convertAll(option.ListGames(), toPlanGame),
			TotalCents:   option.TotalCents,
			TakenDate:    option.TakenDate,
			SkippedDates: append([]timerange.Date{}, option.SkippedDates...),
		}
	})), nil
}

func (s *Server) GetPlanQuote(ctx context.Context, request openapi.GetPlanQuoteRequestObject) (openapi.GetPlanQuoteResponseObject, error) {
	params := request.Params
	quote, err := s.Plans.GetQuote(ctx, getUserID(ctx), plan.Selection{
		CourtID: request.ID, StartDate: params.StartDate, StartTime: params.StartTime, HourCount: params.HourCount,
	})
	if err != nil {
		return nil, err
	}
	return openapi.GetPlanQuote200JSONResponse{
		Venue:          s.toVenueSummary(quote.Court.Venue),
		Court:          toCourtSummary(quote.Court),
		Weekday:        int(quote.StartDate.Weekday()),
		StartDate:      quote.StartDate,
		StartTime:      quote.StartTime(),
		EndTime:        quote.EndTime(),
		HourCount:      quote.HourCount,
		Games:          convertAll(quote.ListGames(), toPlanGame),
		TotalCents:     quote.TotalCents,
		PaymentOptions: []openapi.PaymentOption{toPaymentOption(booking.PayFull, quote.TotalCents)},
	}, nil
}

func (s *Server) CreateMonthlyPlan(ctx context.Context, request openapi.CreateMonthlyPlanRequestObject) (openapi.CreateMonthlyPlanResponseObject, error) {
	body := request.Body
	hold, err := s.Plans.CreateHold(ctx, plan.HoldRequest{
		Request:            newCheckoutRequest(ctx, request.Params.IdempotencyKey, body.Method, body.Installments, body.Wallet),
		Selection:          plan.Selection{CourtID: body.CourtID, StartDate: body.StartDate, StartTime: body.StartTime, HourCount: body.HourCount},
		ExpectedTotalCents: body.ExpectedTotalCents,
	})
	if err != nil {
		return nil, err
	}
	return openapi.CreateMonthlyPlan201JSONResponse(s.toMonthlyPlan(hold)), nil
}

func (s *Server) ListMonthlyPlans(ctx context.Context, request openapi.ListMonthlyPlansRequestObject) (openapi.ListMonthlyPlansResponseObject, error) {
	page, err := s.Plans.ListPlans(ctx, getUserID(ctx), getValue(request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	return openapi.ListMonthlyPlans200JSONResponse{Items: convertAll(page.Rows, s.toMonthlyPlan), NextCursor: omitZero(page.NextCursor)}, nil
}

func (s *Server) ListPlanHolds(ctx context.Context, _ openapi.ListPlanHoldsRequestObject) (openapi.ListPlanHoldsResponseObject, error) {
	holds, err := s.Plans.ListHolds(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.ListPlanHolds200JSONResponse(convertAll(holds, s.toMonthlyPlan)), nil
}

func (s *Server) GetMonthlyPlan(ctx context.Context, request openapi.GetMonthlyPlanRequestObject) (openapi.GetMonthlyPlanResponseObject, error) {
	foundPlan, err := s.Plans.GetPlan(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetMonthlyPlan200JSONResponse(s.toMonthlyPlan(foundPlan)), nil
}

func (s *Server) ReleaseMonthlyPlan(ctx context.Context, request openapi.ReleaseMonthlyPlanRequestObject) (openapi.ReleaseMonthlyPlanResponseObject, error) {
	releasedPlan, err := s.Plans.ReleaseHold(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.ReleaseMonthlyPlan200JSONResponse(s.toMonthlyPlan(releasedPlan)), nil
}

func (s *Server) CancelMonthlyPlan(ctx context.Context, request openapi.CancelMonthlyPlanRequestObject) (openapi.CancelMonthlyPlanResponseObject, error) {
	cancelledPlan, err := s.Plans.Cancel(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.CancelMonthlyPlan200JSONResponse(s.toMonthlyPlan(cancelledPlan)), nil
}

func (s *Server) GetOwnerPlan(ctx context.Context, request openapi.GetOwnerPlanRequestObject) (openapi.GetOwnerPlanResponseObject, error) {
	foundPlan, err := s.Plans.GetOwnerPlan(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetOwnerPlan200JSONResponse(s.toOwnerPlan(foundPlan)), nil
}

func (s *Server) EndMonthlyPlan(ctx context.Context, request openapi.EndMonthlyPlanRequestObject) (openapi.EndMonthlyPlanResponseObject, error) {
	endedPlan, err := s.Plans.EndByOwner(ctx, getUserID(ctx), request.ID, plan.EndRequest{
		Reason: request.Body.Reason, ExpectedRefundCents: request.Body.ExpectedRefundCents,
	})
	if err != nil {
		return nil, err
	}
	return openapi.EndMonthlyPlan200JSONResponse(s.toOwnerPlan(endedPlan)), nil
}

func toPlanGame(game plan.Game) openapi.PlanGame {
	return openapi.PlanGame{
		Date: game.Date, Start: game.Start, End: game.End, PriceCents: game.PriceCents,
		Status: openapi.PlanGameStatus(game.Status), BookingID: game.BookingID,
	}
}

func (s *Server) toMonthlyPlan(source plan.Plan) openapi.MonthlyPlan {
	now, court, billing := s.Clock.Now(), source.Subscription.Court, s.toSubscription(source.Subscription)
	games := source.ListUpcomingGames(now)
	response := openapi.MonthlyPlan{
		ID:                 source.ID,
		CourtID:            court.ID,
		PlayerID:           source.Subscription.PlayerID,
		Weekday:            int(source.StartDate.Weekday()),
		StartDate:          source.StartDate,
		StartTime:          source.StartTime(),
		EndTime:            source.EndTime(),
		HourCount:          source.HourCount,
		PriceCentsPerMonth: billing.PriceCents,
		Status:             billing.Status,
		EndReason:          source.EndReason,
		NextChargeAt:       billing.NextChargeAt,
		PaymentID:          billing.Payment.ID,
		Subscription:       billing,
		Games:              convertAll(games, toPlanGame),
		LaterSkippedDates:  []timerange.Date{},
		Venue:              s.toVenueSummary(court.Venue),
		Court:              toCourtSummary(court),
	}
	for _, refund := range source.Refunds {
		response.RefundCents += refund.AmountCents
	}
	if billing.NextChargeAt != nil {
		response.NextChargeCents = new(source.GetNextChargeCents(now))
		response.LaterSkippedDates = append(response.LaterSkippedDates, source.ListSkippedDatesAfter(games[len(games)-1].Date)...)
	}
	return response
}

// toOwnerPlan leaves out the player's means of payment.
func (s *Server) toOwnerPlan(source plan.OwnerPlan) openapi.OwnerPlan {
	response := s.toMonthlyPlan(source.Plan)
	billing := &response.Subscription
	billing.SavedCard, billing.Payment.PixCode, billing.Payment.CardPageURL = nil, nil, nil
	return openapi.OwnerPlan{
		Plan: response, PlayerName: source.Player.Name, PlayerPhone: source.Player.Phone,
		EndRefundCents: source.GetEndRefundCents(s.Clock.Now()),
	}
}
