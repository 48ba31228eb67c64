package httpapi

import (
	"context"

	"temquadra/server/internal/booking"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/venueadmin"
)

func (s *Server) FindBookingByCode(ctx context.Context, request openapi.FindBookingByCodeRequestObject) (openapi.FindBookingByCodeResponseObject, error) {
	foundBooking, err := s.VenueAdmin.FindBookingByCode(ctx, getUserID(ctx), request.ID, request.Params.Code)
	if err != nil {
		return nil, err
	}
	response, err := s.toViewerBooking(ctx, foundBooking)
	return openapi.FindBookingByCode200JSONResponse(response), err
}

func (s *Server) MarkBalancePaid(ctx context.Context, request openapi.MarkBalancePaidRequestObject) (openapi.MarkBalancePaidResponseObject, error) {
	paidBooking, err := s.VenueAdmin.MarkBalancePaid(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	response, err := s.toViewerBooking(ctx, paidBooking)
	return openapi.MarkBalancePaid200JSONResponse(response), err
}

func (s *Server) CancelBookingByOwner(ctx context.Context, request openapi.CancelBookingByOwnerRequestObject) (openapi.CancelBookingByOwnerResponseObject, error) {
	cancelledBooking, err := s.VenueAdmin.CancelBooking(ctx, getUserID(ctx), request.ID, venueadmin.CancellationRequest{
		Reason: request.Body.Reason, ShouldBlock: getValue(request.Body.ShouldBlock),
	})
	if err != nil {
		return nil, err
	}
	response, err := s.toViewerBooking(ctx, cancelledBooking)
	return openapi.CancelBookingByOwner200JSONResponse(response), err
}

// toViewerBooking is toBooking for the player or the venue's owner. The owner gets no payment
// instructions, and the contact only of a player who paid.
func (s *Server) toViewerBooking(ctx context.Context, source booking.Booking) (openapi.Booking, error) {
	response := s.toBooking(source)
	if source.PlayerID == getUserID(ctx) {
		return response, nil
	}
	response.Payment.PixCode, response.Payment.CardPageURL = nil, nil
	if source.PaidCents == 0 {
		return response, nil
	}
	player, err := s.Accounts.GetUser(ctx, source.PlayerID)
	response.Player = &openapi.PlayerContact{Name: player.Name, Phone: player.Phone}
	return response, err
}
