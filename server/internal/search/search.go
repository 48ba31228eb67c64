// Package search finds live venues near a point.
package search

import (
	"cmp"
	"context"
	"slices"
	"strconv"

	"gorm.io/gorm"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/geocode"
	"temquadra/server/internal/venue"
)

const pageSize = 20

// Query describes a search. An empty Sport matches every sport.
type Query struct {
	Lat      float64
	Lng      float64
	RadiusKm float64
	Sport    string
	Cursor   string
}

// Result is a venue that matches a query.
type Result struct {
	Venue         venue.Venue
	DistanceKm    float64
	Sports        []string
	MinPriceCents int
}

// Page is a part of the results. NextCursor is empty on the last page.
type Page struct {
	Results    []Result
	TotalCount int
	NextCursor string
}

// Service runs searches.
type Service struct {
	DB *gorm.DB
}

// SearchVenues returns one page of the venues that match query, nearest first.
func (s *Service) SearchVenues(ctx context.Context, query Query) (Page, error) {
	offset, err := strconv.Atoi(cmp.Or(query.Cursor, "0"))
	if err != nil || offset < 0 {
		return Page{}, apperror.NewInvalidField("cursor", "invalid_request", "cursor is not a nextCursor of this route")
	}

	box := geocode.GetBoundingBox(geocode.Point{Lat: query.Lat, Lng: query.Lng}, query.RadiusKm)
	var venues []venue.Venue
	err = s.DB.WithContext(ctx).Scopes(venue.PreloadCourts).Order("id").
		Find(&venues, "status = 'live' AND lat BETWEEN ? AND ? AND lng BETWEEN ? AND ?",
			box.MinLat, box.MaxLat, box.MinLng, box.MaxLng).Error
	if err != nil {
		return Page{}, err
	}

	var results []Result
	for _, candidate := range venues {
		if result, isMatch := matchVenue(candidate, query); isMatch {
			results = append(results, result)
		}
	}
	slices.SortStableFunc(results, func(a, b Result) int { return cmp.Compare(a.DistanceKm, b.DistanceKm) })

	page := Page{TotalCount: len(results), Results: results[min(offset, len(results)):]}
	if len(page.Results) > pageSize {
		page.Results, page.NextCursor = page.Results[:pageSize], strconv.Itoa(offset+pageSize)
	}
	return page, nil
}

func matchVenue(candidate venue.Venue, query Query) (result Result, isMatch bool) {
	result = Result{Venue: candidate, DistanceKm: geocode.CalculateDistanceKm(geocode.Point{Lat: query.Lat, Lng: query.Lng}, geocode.Point{Lat: candidate.Lat, Lng: candidate.Lng})}
	var pricesCents []int
	for _, court := range candidate.Courts {
		for _, sport := range court.Sports {
			if !slices.Contains(result.Sports, sport) {
				result.Sports = append(result.Sports, sport)
			}
		}
		if query.Sport == "" || slices.Contains(court.Sports, query.Sport) {
			pricesCents = append(pricesCents, court.MinPriceCents)
		}
	}
	if len(pricesCents) == 0 || result.DistanceKm > query.RadiusKm {
		return Result{}, false
	}
	result.MinPriceCents = slices.Min(pricesCents)
	return result, true
}
