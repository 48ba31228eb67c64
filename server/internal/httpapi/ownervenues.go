package httpapi

import (
	"cmp"
	"context"

	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/venue"
)

func (s *Server) CreateVenue(ctx context.Context, request openapi.CreateVenueRequestObject) (openapi.CreateVenueResponseObject, error) {
	listing, err := s.Venues.CreateVenue(ctx, getUserID(ctx), getValue(request.Params.IdempotencyKey), fromVenueInput(request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.CreateVenue201JSONResponse(s.toListing(ctx, listing)), nil
}

func (s *Server) GetListing(ctx context.Context, request openapi.GetListingRequestObject) (openapi.GetListingResponseObject, error) {
	listing, err := s.Venues.GetListing(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetListing200JSONResponse(s.toListing(ctx, listing)), nil
}

func (s *Server) UpdateVenue(ctx context.Context, request openapi.UpdateVenueRequestObject) (openapi.UpdateVenueResponseObject, error) {
	listing, err := s.VenueAdmin.UpdateVenue(ctx, getUserID(ctx), request.ID, fromVenueInput(request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.UpdateVenue200JSONResponse(s.toListing(ctx, listing)), nil
}

func (s *Server) DeleteVenue(ctx context.Context, request openapi.DeleteVenueRequestObject) (openapi.DeleteVenueResponseObject, error) {
	return openapi.DeleteVenue204Response{}, s.VenueAdmin.DeleteVenue(ctx, getUserID(ctx), request.ID)
}

func (s *Server) PublishVenue(ctx context.Context, request openapi.PublishVenueRequestObject) (openapi.PublishVenueResponseObject, error) {
	listing, err := s.Venues.PublishVenue(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.PublishVenue200JSONResponse(s.toListing(ctx, listing)), nil
}

func (s *Server) PauseVenue(ctx context.Context, request openapi.PauseVenueRequestObject) (openapi.PauseVenueResponseObject, error) {
	listing, err := s.Venues.PauseVenue(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.PauseVenue200JSONResponse(s.toListing(ctx, listing)), nil
}

func fromVenueInput(input *openapi.VenueInput) venue.Details {
	return venue.Details{
		Name:          input.Name,
		Address:       input.Address,
		District:      input.District,
		City:          input.City,
		State:         input.State,
		Lat:           input.Lat,
		Lng:           input.Lng,
		ConfirmsPin:   input.ConfirmsPin,
		Amenities:     convertStrings[string](input.Amenities),
		AllowsDeposit: input.AllowsDeposit,
		AllowsMonthly: input.AllowsMonthly,
	}
}

func (s *Server) toListing(ctx context.Context, listing venue.Listing) openapi.Listing {
	return openapi.Listing{
		Venue:               s.toVenue(ctx, listing.Venue),
		Photos:              convertAll(listing.Venue.PhotoIDs, s.toListingPhoto),
		PayoutStatus:        cmp.Or(openapi.PayoutAccountStatus(listing.PayoutStatus), openapi.PayoutAccountStatusNone),
		MissingRequirements: convertStrings[openapi.ListingRequirement](listing.ListMissingRequirements()),
	}
}
