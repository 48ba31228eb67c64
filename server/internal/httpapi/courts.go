package httpapi

import (
	"context"
	"time"

	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/timerange"
	"temquadra/server/internal/venue"
)

func (s *Server) CreateCourt(ctx context.Context, request openapi.CreateCourtRequestObject) (openapi.CreateCourtResponseObject, error) {
	court, err := s.Venues.CreateCourt(ctx, getUserID(ctx), request.ID, getValue(request.Params.IdempotencyKey), fromCourtInput(request.Body))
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

func (s *Server) DeleteCourt(ctx context.Context, request openapi.DeleteCourtRequestObject) (openapi.DeleteCourtResponseObject, error) {
	if err := s.VenueAdmin.DeleteCourt(ctx, getUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	return openapi.DeleteCourt204Response{}, nil
}

func (s *Server) PreviewPrices(_ context.Context, request openapi.PreviewPricesRequestObject) (openapi.PreviewPricesResponseObject, error) {
	input := request.Body
	if err := input.OpeningHours.Validate(); err != nil {
		return nil, err
	}
	details := venue.CourtDetails{OpeningHours: input.OpeningHours, BasePriceCents: input.BasePriceCents, PriceRules: input.PriceRules}
	var preview openapi.PreviewPrices200JSONResponse
	for weekday := time.Sunday; weekday <= time.Saturday; weekday++ {
		preview = append(preview, toWeekdayPreview(details, weekday))
	}
	return preview, nil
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
	var weeklyPrices []openapi.WeekdayPrices
	for weekday := time.Sunday; weekday <= time.Saturday; weekday++ {
		weeklyPrices = append(weeklyPrices, openapi.WeekdayPrices{
			Weekday: int(weekday), Bands: convertAll(details.ListPriceBands(weekday), toPriceBand),
		})
	}
	return weeklyPrices
}

func toWeekdayPreview(details venue.CourtDetails, weekday time.Weekday) openapi.WeekdayPreview {
	toPreviewHour := func(hour venue.OpenHour) openapi.PreviewHour {
		previewHour := openapi.PreviewHour{StartMinute: hour.StartMinute, PriceCents: hour.PriceCents}
		if ruleIndex := details.FindRuleIndex(weekday, timerange.TimeOfDayAt(hour.StartMinute)); ruleIndex >= 0 {
			previewHour.RuleIndex = &ruleIndex
		}
		return previewHour
	}
	return openapi.WeekdayPreview{
		Weekday: int(weekday),
		Hours:   convertAll(details.ListOpenHours(weekday), toPreviewHour),
		Bands:   convertAll(details.ListPriceBands(weekday), toPriceBand),
	}
}

func toPriceBand(band venue.PriceBand) openapi.PriceBand {
	return openapi.PriceBand{From: band.From, To: band.To, PriceCents: band.PriceCents}
}
