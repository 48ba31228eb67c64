package httpapi

import (
	"context"

	"temquadra/server/internal/booking"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/payment"
	"temquadra/server/internal/schedule"
	"temquadra/server/internal/timerange"
)

func (s *Server) CreateBooking(ctx context.Context, request openapi.CreateBookingRequestObject) (openapi.CreateBookingResponseObject, error) {
	body := request.Body
	hold, err := s.Bookings.CreateHold(ctx, booking.HoldRequest{
		Request: newCheckoutRequest(ctx, request.Params.IdempotencyKey, body.Method, body.Installments, body.Wallet),
		CourtID: body.CourtID,
		// In UTC, a retry that writes the same instants with another offset is the same request.
		Period:             timerange.Range{Start: body.Start.UTC(), End: body.End.UTC()},
		PayMode:            booking.PayMode(body.PayMode),
		ExpectedTotalCents: body.ExpectedTotalCents,
	})
	if err != nil {
		return nil, err
	}
	return openapi.CreateBooking201JSONResponse(s.toBooking(hold)), nil
}

func (s *Server) ListBookings(ctx context.Context, request openapi.ListBookingsRequestObject) (openapi.ListBookingsResponseObject, error) {
	page, err := s.Bookings.ListBookings(ctx, getUserID(ctx), booking.Scope(request.Params.Scope), getValue(request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	return openapi.ListBookings200JSONResponse{Items: convertAll(page.Rows, s.toBooking), NextCursor: omitZero(page.NextCursor)}, nil
}

func (s *Server) ListHolds(ctx context.Context, _ openapi.ListHoldsRequestObject) (openapi.ListHoldsResponseObject, error) {
	holds, err := s.Bookings.ListHolds(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.ListHolds200JSONResponse(convertAll(holds, s.toBooking)), nil
}

func (s *Server) GetBooking(ctx context.Context, request openapi.GetBookingRequestObject) (openapi.GetBookingResponseObject, error) {
	foundBooking, err := s.Bookings.GetBooking(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	response, err := s.toViewerBooking(ctx, foundBooking)
	return openapi.GetBooking200JSONResponse(response), err
}

func (s *Server) ReleaseHold(ctx context.Context, request openapi.ReleaseHoldRequestObject) (openapi.ReleaseHoldResponseObject, error) {
	releasedHold, err := s.Bookings.ReleaseHold(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.ReleaseHold200JSONResponse(s.toBooking(releasedHold)), nil
}

func (s *Server) CancelBooking(ctx context.Context, request openapi.CancelBookingRequestObject) (openapi.CancelBookingResponseObject, error) {
	cancelledBooking, err := s.Bookings.CancelByPlayer(ctx, getUserID(ctx), request.ID, request.Body.ExpectedRefundCents)
	if err != nil {
		return nil, err
	}
	return openapi.CancelBooking200JSONResponse(s.toBooking(cancelledBooking)), nil
}

// toBooking needs a booking with its details.
func (s *Server) toBooking(source booking.Booking) openapi.Booking {
	now, location := s.Clock.Now(), source.Court.Venue.Location()
	return openapi.Booking{
		ID:                source.ID,
		Code:              source.Code,
		CourtID:           source.CourtID,
		VenueID:           source.VenueID,
		PlayerID:          source.PlayerID,
		Date:              source.Date,
		Start:             source.StartsAt.In(location),
		End:               source.EndsAt.In(location),
		TotalCents:        source.TotalCents,
		PaidCents:         source.PaidCents,
		BalanceCents:      source.BalanceCents,
		RefundCents:       source.GetRefundCentsAt(now),
		PayMode:           openapi.PayMode(source.PayMode),
		Method:            openapi.PaymentMethod(source.Payment.Method),
		Installments:      source.Payment.Installments,
		Status:            openapi.BookingStatus(source.GetStatusAt(now)),
		CancellationCause: (*openapi.CancellationCause)(source.CancellationCause),
		HoldExpiresAt:     source.HoldExpiresAt.In(location),
		MonthlyPlanID:     source.MonthlyPlanID,
		PaymentID:         source.PaymentID,
		Payment:           toPayment(source.Payment, now, location),
		Venue:             s.toVenueSummary(source.Court.Venue),
		Court:             toCourtSummary(source.Court),
		CreatedAt:         source.CreatedAt.In(location),

		PaidOnSiteCents:    source.PaidOnSiteCents,
		PaidOnSiteAt:       schedule.ConvertOptionalTime(source.PaidOnSiteAt, location),
		CancellationReason: source.CancellationReason,

		Refunds:               toRefunds(source.Refunds, location),
		FreeCancellationUntil: payment.GetRefundDeadline(source.StartsAt).In(location),
	}
}
