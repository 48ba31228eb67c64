package httpapi

import (
	"context"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/geocode"
	"temquadra/server/internal/httpapi/openapi"
)

func (s *Server) ListPlaces(_ context.Context, request openapi.ListPlacesRequestObject) (openapi.ListPlacesResponseObject, error) {
	suggestions := geocode.SuggestPlaces(request.Params.Query)
	return openapi.ListPlaces200JSONResponse{Items: convertAll(suggestions.Places, toPlace), IsApproximate: suggestions.IsApproximate}, nil
}

func (s *Server) GetNearestPlace(_ context.Context, request openapi.GetNearestPlaceRequestObject) (openapi.GetNearestPlaceResponseObject, error) {
	place, isFound := geocode.FindNearestPlace(geocode.Point{Lat: request.Params.Lat, Lng: request.Params.Lng})
	if !isFound {
		return nil, apperror.NewNotFound("place")
	}
	return openapi.GetNearestPlace200JSONResponse(toPlace(place)), nil
}

func toPlace(place geocode.Place) openapi.Place {
	return openapi.Place{Name: place.Name(), District: place.District, City: place.City, State: place.State, Lat: place.Lat, Lng: place.Lng}
}
