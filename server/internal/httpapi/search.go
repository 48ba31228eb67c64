package httpapi

import (
	"context"

	"temquadra/server/internal/geocode"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/search"
	"temquadra/server/internal/venue"
)

const metersPerKm = 1000

func (s *Server) SearchVenues(ctx context.Context, request openapi.SearchVenuesRequestObject) (openapi.SearchVenuesResponseObject, error) {
	params := request.Params
	query := toSearchQuery(openapi.ListVenuePinsParams{
		Lat: params.Lat, Lng: params.Lng, RadiusKm: params.RadiusKm, Sport: params.Sport,
		MinPriceCents: params.MinPriceCents, MaxPriceCents: params.MaxPriceCents,
		Date: params.Date, StartTime: params.StartTime, HourCount: params.HourCount,
	})
	query.VenueID, query.Sort = getValue(params.VenueID), search.Sort(getValue(params.Sort))
	page, err := s.Search.SearchVenues(ctx, query, getValue(params.Cursor))
	if err != nil {
		return nil, err
	}
	return openapi.SearchVenues200JSONResponse{
		Items:      convertAll(page.Matches, s.toSearchResult),
		TotalCount: page.TotalCount,
		NextCursor: omitZero(page.NextCursor),
	}, nil
}

func (s *Server) ListVenuePins(ctx context.Context, request openapi.ListVenuePinsRequestObject) (openapi.ListVenuePinsResponseObject, error) {
	matches, err := s.Search.ListPins(ctx, toSearchQuery(request.Params))
	if err != nil {
		return nil, err
	}
	return openapi.ListVenuePins200JSONResponse(convertAll(matches, func(match search.Match) openapi.VenuePin {
		return openapi.VenuePin{
			ID: match.ID, Name: match.Name, Lat: match.Lat, Lng: match.Lng, Sport: openapi.Sport(match.Sport), MinPriceCents: match.PriceCents,
		}
	})), nil
}

// toSearchQuery converts the filters that both routes share.
func toSearchQuery(params openapi.ListVenuePinsParams) search.Query {
	return search.Query{
		Center:        geocode.Point{Lat: params.Lat, Lng: params.Lng},
		RadiusKm:      getValue(params.RadiusKm),
		Sport:         string(getValue(params.Sport)),
		MinPriceCents: getValue(params.MinPriceCents),
		MaxPriceCents: params.MaxPriceCents,
		Date:          params.Date,
		StartTime:     params.StartTime,
		HourCount:     getValue(params.HourCount),
	}
}

func (s *Server) toSearchResult(result search.Match) openapi.VenueSearchResult {
	return openapi.VenueSearchResult{
		ID:            result.ID,
		Name:          result.Name,
		Address:       result.Address,
		Lat:           result.Lat,
		Lng:           result.Lng,
		TimeZone:      result.TimeZone,
		DistanceKm:    float64(result.DistanceMeters) / metersPerKm,
		Sports:        convertStrings[openapi.Sport](result.Sports),
		MinPriceCents: result.PriceCents,
		ThumbnailURL:  s.getCoverURL(&result.Venue, venue.PhotoThumbnail),
		NextFreeHours: convertAll(result.NextOffers, toFreeHours),
	}
}

func toFreeHours(offer search.Offer) openapi.FreeHours {
	period := offer.Period()
	return openapi.FreeHours{CourtID: offer.Court.ID, Date: offer.Date, Start: period.Start, End: period.End, TotalCents: offer.TotalCents()}
}
