package httpapi

import (
	"context"

	"github.com/google/uuid"

	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/venue"
)

func (s *Server) GetVenue(ctx context.Context, request openapi.GetVenueRequestObject) (openapi.GetVenueResponseObject, error) {
	foundVenue, err := s.Venues.GetVenue(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetVenue200JSONResponse(s.toVenue(ctx, foundVenue)), nil
}

func (s *Server) ListOwnerVenues(ctx context.Context, _ openapi.ListOwnerVenuesRequestObject) (openapi.ListOwnerVenuesResponseObject, error) {
	venues, err := s.Venues.ListOwnerVenues(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	items := convertAll(venues, func(ownVenue venue.Venue) openapi.Venue { return s.toVenue(ctx, ownVenue) })
	return openapi.ListOwnerVenues200JSONResponse{Items: items}, nil
}

func (s *Server) toVenue(ctx context.Context, source venue.Venue) openapi.Venue {
	return openapi.Venue{
		ID:            source.ID,
		Name:          source.Name,
		Address:       source.Address,
		District:      source.District,
		City:          source.City,
		State:         source.State,
		Lat:           source.Lat,
		Lng:           source.Lng,
		TimeZone:      source.TimeZone,
		Photos:        convertAll(source.PhotoIDs, func(id uuid.UUID) string { return s.getPhotoURL(id, venue.PhotoFull) }),
		ThumbnailURL:  s.getCoverURL(&source, venue.PhotoThumbnail),
		Amenities:     convertStrings[openapi.Amenity](source.Amenities),
		AllowsDeposit: source.AllowsDeposit,
		AllowsMonthly: source.AllowsMonthly,
		Status:        openapi.VenueStatus(source.Status),
		IsOwnVenue:    source.OwnerID == getUserID(ctx),
		Courts:        convertAll(source.Courts, toCourt),
	}
}

func (s *Server) toVenueSummary(source *venue.Venue) openapi.VenueSummary {
	return openapi.VenueSummary{
		ID:           source.ID,
		Name:         source.Name,
		Address:      source.Address,
		City:         source.City,
		Lat:          source.Lat,
		Lng:          source.Lng,
		TimeZone:     source.TimeZone,
		PhotoURL:     s.getCoverURL(source, venue.PhotoFull),
		ThumbnailURL: s.getCoverURL(source, venue.PhotoThumbnail),
	}
}
