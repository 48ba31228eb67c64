package geocode_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"temquadra/server/internal/geocode"
)

func FuzzSurroundingSpacesDoNotChangeSuggestions(f *testing.F) {
	for _, query := range []string{"sao paulo", "SÃO PAULO - SP", "Rua Harmonia, 820, São Paulo", ",,-/", "\xff", ""} {
		f.Add(query)
	}
	f.Fuzz(func(t *testing.T, query string) {
		assert.Equal(t, geocode.SuggestPlaces(query), geocode.SuggestPlaces("  "+query+" "))
	})
}
