// Package geocode resolves names and addresses to Brazilian cities and districts, and measures
// distances. The header of places.csv names its sources and their licences.
package geocode

import (
	"cmp"
	_ "embed"
	"encoding/csv"
	"errors"
	"slices"
	"strconv"
	"strings"
)

const (
	maxNearestDistanceKm = 50
	// The list has no population for districts, so each ranks as this fraction of its city.
	districtsPerCity = 50
)

//go:embed places.csv
var placesCSV string

var stateNamesByCode = map[string]string{
	"AC": "Acre", "AL": "Alagoas", "AM": "Amazonas", "AP": "Amapá", "BA": "Bahia", "CE": "Ceará",
	"DF": "Distrito Federal", "ES": "Espírito Santo", "GO": "Goiás", "MA": "Maranhão", "MG": "Minas Gerais",
	"MS": "Mato Grosso do Sul", "MT": "Mato Grosso", "PA": "Pará", "PB": "Paraíba", "PE": "Pernambuco",
	"PI": "Piauí", "PR": "Paraná", "RJ": "Rio de Janeiro", "RN": "Rio Grande do Norte", "RO": "Rondônia",
	"RR": "Roraima", "RS": "Rio Grande do Sul", "SC": "Santa Catarina", "SE": "Sergipe", "SP": "São Paulo",
	"TO": "Tocantins",
}

// Place is a city, or one of its districts.
type Place struct {
	Point
	// District is empty for a whole city.
	District string
	City     string
	// State is the two-letter code.
	State string
}

// Name returns the district, or else the city.
func (p Place) Name() string {
	return cmp.Or(p.District, p.City)
}

// indexedPlace is a place with the normalized texts that a query is compared with.
type indexedPlace struct {
	Place
	population int
	name       string
	// qualifiers are the ways to continue name: with the state, or with the city and the state.
	qualifiers []string
}

// indexedPlaces is ordered by population, largest first.
var indexedPlaces = mustLoadPlaces()

func mustLoadPlaces() []indexedPlace {
	reader := csv.NewReader(strings.NewReader(placesCSV))
	reader.Comment = '#'
	records, err := reader.ReadAll()
	if err != nil {
		panic(err)
	}
	places := make([]indexedPlace, len(records))
	for index, record := range records {
		if places[index], err = parsePlace(record); err != nil {
			panic(err)
		}
	}
	slices.SortStableFunc(places, func(a, b indexedPlace) int { return cmp.Compare(b.population, a.population) })
	return places
}

func parsePlace(record []string) (indexedPlace, error) {
	lat, latErr := strconv.ParseFloat(record[3], 64)
	lng, lngErr := strconv.ParseFloat(record[4], 64)
	population, populationErr := strconv.Atoi(record[5])
	place := Place{Point: Point{Lat: lat, Lng: lng}, State: record[0], City: record[1], District: record[2]}

	stateCode, stateName := normalizeText(place.State), normalizeText(stateNamesByCode[place.State])
	qualifiers := []string{stateCode, stateName}
	if place.District != "" {
		city := normalizeText(place.City)
		qualifiers = append(qualifiers, city+" "+stateCode, city+" "+stateName)
		population /= districtsPerCity
	}
	return indexedPlace{Place: place, population: population, name: normalizeText(place.Name()), qualifiers: qualifiers},
		errors.Join(latErr, lngErr, populationErr)
}

// FindNearestPlace returns the place whose centre is nearest to point, within 50 km.
func FindNearestPlace(point Point) (nearest Place, isFound bool) {
	box := GetBoundingBox(point, maxNearestDistanceKm)
	nearestDistanceKm := float64(maxNearestDistanceKm)
	for _, candidate := range indexedPlaces {
		if !box.Contains(candidate.Point) {
			continue
		}
		if distanceKm := CalculateDistanceKm(point, candidate.Point); distanceKm < nearestDistanceKm {
			nearest, nearestDistanceKm, isFound = candidate.Place, distanceKm, true
		}
	}
	return nearest, isFound
}
