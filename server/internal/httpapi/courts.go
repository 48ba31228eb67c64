package httpapi

import (
	"context"
	"time"

	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/venue"
)

func (s *Server) CreateCourt(ctx context.Context, request openapi.CreateCourtRequestObject) (openapi.CreateCourtResponseObject, error) {
	court, err := s.Venues.CreateCourt(ctx, getUserID(ctx), request.ID, fromCourtInput(request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.CreateCourt201JSONResponse(toCourt(court)), nil
}

func (s *Server) UpdateCourt(ctx context.Context, request openapi.UpdateCourtRequestObject) (openapi.UpdateCourtResponseObject, error) {
	court, err := s.VenueAdmin.UpdateCourt(ctx, getUserID(ctx), request.ID, fromCourtInput(request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.UpdateCourt200JSONResponse(toCourt(court)), nil
}

func (s *Server) ListWeeklyPrices(ctx context.Context, request openapi.ListWeeklyPricesRequestObject) (openapi.ListWeeklyPricesResponseObject, error) {
	court, err := s.Venues.GetCourt(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.ListWeeklyPrices200JSONResponse(toWeeklyPrices(court.CourtDetails)), nil
}

func fromCourtInput(input *openapi.CourtInput) venue.CourtDetails {
	return venue.CourtDetails{
		Name:           input.Name,
		Sports:         convertStrings[string](input.Sports),
		Surface:        input.Surface,
		OpeningHours:   input.OpeningHours,
		BasePriceCents: input.BasePriceCents,
		PriceRules:     input.PriceRules,
	}
}

func toCourt(court venue.Court) openapi.Court {
	return openapi.Court{
		ID:             court.ID,
		VenueID:        court.VenueID,
		Name:           court.Name,
		Sports:         convertStrings[openapi.Sport](court.Sports),
		Surface:        court.Surface,
		OpeningHours:   court.OpeningHours,
		BasePriceCents: court.BasePriceCents,
		PriceRules:     court.PriceRules,
		MinPriceCents:  court.MinPriceCents,
		MaxPriceCents:  court.MaxPriceCents,
	}
}

func toCourtSummary(court venue.Court) openapi.CourtSummary {
	return openapi.CourtSummary{
		ID: court.ID, Name: court.Name, Sports: convertStrings[openapi.Sport](court.Sports), Surface: court.Surface,
	}
}

func toWeeklyPrices(details venue.CourtDetails) []openapi.WeekdayPrices {
	toPriceBand := func(band venue.PriceBand) openapi.PriceBand {
		return openapi.PriceBand{From: band.From, To: band.To, PriceCents: band.PriceCents}
	}
	var weeklyPrices []openapi.WeekdayPrices
	for weekday := time.Sunday; weekday <= time.Saturday; weekday++ {
		weeklyPrices = append(weeklyPrices, openapi.WeekdayPrices{
			Weekday: int(weekday), Bands: convertAll(details.ListPriceBands(weekday), toPriceBand),
		})
	}
	return weeklyPrices
}
