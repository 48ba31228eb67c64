package httpapi

import (
	"context"

	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/timerange"
	"temquadra/server/internal/venueadmin"
)

func (s *Server) CreateCustomerBooking(ctx context.Context, request openapi.CreateCustomerBookingRequestObject) (openapi.CreateCustomerBookingResponseObject, error) {
	body := request.Body
	customer, err := s.VenueAdmin.CreateCustomerBooking(ctx, getUserID(ctx), request.ID, venueadmin.CustomerRequest{
		Period:             timerange.Range{Start: body.Start, End: body.End},
		Name:               body.Name,
		Phone:              getValue(body.Phone),
		IsWeekly:           getValue(body.IsWeekly),
		ConfirmedSourceIDs: getValue(body.ConfirmedSourceIds),
	})
	if err != nil {
		return nil, err
	}
	return openapi.CreateCustomerBooking201JSONResponse{
		ID: customer.ID, CourtID: customer.CourtID, Name: customer.Name, Phone: customer.Phone, IsWeekly: customer.IsWeekly,
	}, nil
}

func (s *Server) CancelCustomerBooking(ctx context.Context, request openapi.CancelCustomerBookingRequestObject) (openapi.CancelCustomerBookingResponseObject, error) {
	err := s.VenueAdmin.CancelCustomerBooking(ctx, getUserID(ctx), request.ID, request.Body.Start, getValue(request.Body.IncludesLaterDates))
	return openapi.CancelCustomerBooking204Response{}, err
}
