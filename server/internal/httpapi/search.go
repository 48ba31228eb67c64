package httpapi

import (
	"context"

	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/search"
	"temquadra/server/internal/venue"
)

func (s *Server) SearchVenues(ctx context.Context, request openapi.SearchVenuesRequestObject) (openapi.SearchVenuesResponseObject, error) {
	page, err := s.Search.SearchVenues(ctx, search.Query{
		Lat:      request.Params.Lat,
		Lng:      request.Params.Lng,
		RadiusKm: getValue(request.Params.RadiusKm),
		Sport:    string(getValue(request.Params.Sport)),
		Cursor:   getValue(request.Params.Cursor),
	})
	if err != nil {
		return nil, err
	}
	return openapi.SearchVenues200JSONResponse{
		Items:      convertAll(page.Results, s.toSearchResult),
		TotalCount: page.TotalCount,
		NextCursor: omitZero(page.NextCursor),
	}, nil
}

func (s *Server) toSearchResult(result search.Result) openapi.VenueSearchResult {
	return openapi.VenueSearchResult{
		ID:            result.Venue.ID,
		Name:          result.Venue.Name,
		Address:       result.Venue.Address,
		Lat:           result.Venue.Lat,
		Lng:           result.Venue.Lng,
		TimeZone:      result.Venue.TimeZone,
		DistanceKm:    result.DistanceKm,
		Sports:        convertStrings[openapi.Sport](result.Sports),
		MinPriceCents: result.MinPriceCents,
		ThumbnailURL:  s.getCoverURL(&result.Venue, venue.PhotoThumbnail),
	}
}
