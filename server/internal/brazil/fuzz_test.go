package brazil_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"temquadra/server/internal/brazil"
)

func FuzzParsedIdentifiersParseToThemselves(f *testing.F) {
	for _, text := range []string{"529.982.247-25", "12.abc.345/01DE-35", "+55 (55) 99123-4567", "05435-001", "١٢٣", ""} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		for _, parse := range []func(string) (string, bool){brazil.ParseCPF, brazil.ParseCNPJ, brazil.ParseMobilePhone, brazil.ParsePostalCode} {
			if identifier, isValid := parse(text); isValid {
				reparsed, _ := parse(identifier)
				assert.Equal(t, identifier, reparsed)
			}
		}
	})
}
