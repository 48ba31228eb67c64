package geocode_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/internal/geocode"
)

func formatPlace(place geocode.Place) string {
	return strings.TrimPrefix(place.District+"/"+place.City+"/"+place.State, "/")
}

func assertFirstSuggestions(t *testing.T, expectedByQuery map[string]string, expectedIsApproximate bool) {
	t.Helper()
	for query, expected := range expectedByQuery {
		t.Run(query, func(t *testing.T) {
			suggestions := geocode.SuggestPlaces(query)
			require.NotEmpty(t, suggestions.Places)
			assert.Equal(t, expected, formatPlace(suggestions.Places[0]))
			assert.Equal(t, expectedIsApproximate, suggestions.IsApproximate)
		})
	}
}

func TestNamesMatchWhateverTheirCaseAccentsAndPunctuation(t *testing.T) {
	assertFirstSuggestions(t, map[string]string{
		"sao paulo":             "São Paulo/SP",
		"  SÃO PAULO - SP ":     "São Paulo/SP",
		"Campinas/SP":           "Campinas/SP",
		"santa barbara d’oeste": "Santa Bárbara d'Oeste/SP",
		"ji parana":             "Ji-Paraná/RO",
		"butanta, sao paulo":    "Butantã/São Paulo/SP",
	}, false)
}

func TestLargerPlacesComeFirst(t *testing.T) {
	assertFirstSuggestions(t, map[string]string{
		"sao":       "São Paulo/SP",
		"rio":       "Rio de Janeiro/RJ",
		"belem":     "Belém/PA",
		"pinheiros": "Pinheiros/São Paulo/SP",
	}, false)
}

func TestStateSelectsAmongNamesakes(t *testing.T) {
	assertFirstSuggestions(t, map[string]string{
		"Cascavel":        "Cascavel/PR",
		"Cascavel CE":     "Cascavel/CE",
		"Cascavel, Ceará": "Cascavel/CE",
	}, false)
}

func TestCitiesThatGeoNamesLacksOrMisfilesAreFound(t *testing.T) {
	assertFirstSuggestions(t, map[string]string{
		"Mesquita RJ":             "Mesquita/RJ",
		"Primavera do Leste":      "Primavera do Leste/MT",
		"Venda Nova do Imigrante": "Venda Nova do Imigrante/ES",
		"Fernando de Noronha":     "Fernando de Noronha/PE",
	}, false)
}

func TestAddressResolvesToItsDistrictOrCity(t *testing.T) {
	assertFirstSuggestions(t, map[string]string{
		"Rua Harmonia, 820, São Paulo":                                        "São Paulo/SP",
		"rua harmonia 820 sao paulo":                                          "São Paulo/SP",
		"Rua Harmonia, 820, São Pau":                                          "São Paulo/SP",
		"R. Harmonia, 820 - Vila Madalena, São Paulo - SP, 05435-001, Brasil": "Vila Madalena/São Paulo/SP",
		"Rua Campinas, São Paulo":                                             "São Paulo/SP",
		"Av. São Paulo, nº 10, apto 3, Centro, Campinas, São Paulo":           "Campinas/SP",
		"Rua 25 de Março, 100, Sé, São Paulo, CEP 01021-000":                  "Sé/São Paulo/SP",
		"Avenida Atlântica 1702 Copacabana Rio de Janeiro RJ":                 "Copacabana/Rio de Janeiro/RJ",
	}, true)
}

func TestTextThatNamesNoPlaceHasNoSuggestions(t *testing.T) {
	for _, query := range []string{"", " , ", "%", "xyzzy", "05435-001", "Rua Harmonia, 820", "Xyzzy - SE"} {
		assert.Empty(t, geocode.SuggestPlaces(query).Places, query)
	}
}

func TestSuggestionsAreLimitedToEight(t *testing.T) {
	assert.Len(t, geocode.SuggestPlaces("s").Places, 8)
}

func TestNearestPlaceIsTheDistrictAroundThePoint(t *testing.T) {
	place, isFound := geocode.FindNearestPlace(geocode.Point{Lat: -22.97, Lng: -43.186})
	require.True(t, isFound)
	assert.Equal(t, "Copacabana/Rio de Janeiro/RJ", formatPlace(place))
}

func TestPointAbroadHasNoNearestPlace(t *testing.T) {
	_, isFound := geocode.FindNearestPlace(geocode.Point{Lat: 38.72, Lng: -9.14})
	assert.False(t, isFound)
}

func TestDistanceFollowsTheGreatCircle(t *testing.T) {
	saoPaulo, rioDeJaneiro := geocode.Point{Lat: -23.5505, Lng: -46.6333}, geocode.Point{Lat: -22.9068, Lng: -43.1729}
	assert.InDelta(t, 360.7, geocode.CalculateDistanceKm(saoPaulo, rioDeJaneiro), 0.5)
}
