package httpapi

import (
	"context"

	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/timerange"
	"temquadra/server/internal/venueadmin"
)

func (s *Server) CreateBlock(ctx context.Context, request openapi.CreateBlockRequestObject) (openapi.CreateBlockResponseObject, error) {
	block, err := s.VenueAdmin.CreateBlock(ctx, getUserID(ctx), request.ID, venueadmin.BlockRequest{
		Period:             timerange.Range{Start: request.Body.Start, End: request.Body.End},
		Reason:             request.Body.Reason,
		ConfirmedSourceIDs: getValue(request.Body.ConfirmedSourceIds),
	})
	if err != nil {
		return nil, err
	}
	return openapi.CreateBlock201JSONResponse{
		ID: block.ID, CourtID: block.CourtID, Start: block.StartsAt, End: block.EndsAt, Reason: block.Reason,
	}, nil
}

func (s *Server) DeleteBlock(ctx context.Context, request openapi.DeleteBlockRequestObject) (openapi.DeleteBlockResponseObject, error) {
	return openapi.DeleteBlock204Response{}, s.VenueAdmin.DeleteBlock(ctx, getUserID(ctx), request.ID)
}
