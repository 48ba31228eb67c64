package httpapi

import (
	"context"

	"temquadra/server/internal/booking"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/payment"
	"temquadra/server/internal/schedule"
	"temquadra/server/internal/timerange"
)

func (s *Server) ListSlots(ctx context.Context, request openapi.ListSlotsRequestObject) (openapi.ListSlotsResponseObject, error) {
	slots, err := s.Schedule.ListSlots(ctx, getUserID(ctx), request.ID, request.Params.Date)
	if err != nil {
		return nil, err
	}
	return openapi.ListSlots200JSONResponse(convertAll(slots, func(slot schedule.Slot) openapi.Slot {
		return openapi.Slot{
			CourtID: request.ID, Start: slot.Start, End: slot.End, PriceCents: slot.PriceCents, State: openapi.SlotState(slot.State),
		}
	})), nil
}

func (s *Server) GetNextFreeDate(ctx context.Context, request openapi.GetNextFreeDateRequestObject) (openapi.GetNextFreeDateResponseObject, error) {
	date, err := s.Schedule.FindNextFreeDate(ctx, getUserID(ctx), request.ID, request.Params.Date)
	if err != nil {
		return nil, err
	}
	return openapi.GetNextFreeDate200JSONResponse{Date: date}, nil
}

func (s *Server) GetQuote(ctx context.Context, request openapi.GetQuoteRequestObject) (openapi.GetQuoteResponseObject, error) {
	quote, err := s.Bookings.GetQuote(ctx, getUserID(ctx), request.ID, timerange.Range{Start: request.Params.Start, End: request.Params.End})
	if err != nil {
		return nil, err
	}
	period, totalCents := quote.Run.Period(), quote.Run.TotalCents()
	response := openapi.GetQuote200JSONResponse{
		Venue:           s.toVenueSummary(quote.Court.Venue),
		Court:           toCourtSummary(quote.Court),
		Date:            quote.Run.Date,
		Start:           period.Start,
		End:             period.End,
		SlotPricesCents: convertAll(quote.Run.Slots, func(slot schedule.Slot) int { return slot.PriceCents }),
		TotalCents:      totalCents,
		PaymentOptions: convertAll(booking.ListPayModes(quote.Court.Venue), func(payMode booking.PayMode) openapi.PaymentOption {
			return toPaymentOption(payMode, totalCents)
		}),
	}
	if deadline := payment.GetRefundDeadline(period.Start); !s.Clock.Now().After(deadline) {
		response.FreeCancellationUntil = &deadline
	}
	return response, nil
}
