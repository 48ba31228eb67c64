package brazil_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"temquadra/server/internal/brazil"
)

func TestParseCNPJAcceptsLettersAndAnyPunctuation(t *testing.T) {
	for text, expectedCNPJ := range map[string]string{
		"11.222.333/0001-81": "11222333000181", " 12.abc.345/01de-35 ": "12ABC34501DE35", "12ABC34501DE35": "12ABC34501DE35",
	} {
		cnpj, isValid := brazil.ParseCNPJ(text)

		assert.True(t, isValid, text)
		assert.Equal(t, expectedCNPJ, cnpj)
	}
}

func TestParseCNPJRefusesWrongCheckDigitsAndZeros(t *testing.T) {
	for _, text := range []string{"12.ABC.345/01DE-36", "00.000.000/0000-00", "1122233300018", "529.982.247-25", ""} {
		_, isValid := brazil.ParseCNPJ(text)

		assert.False(t, isValid, text)
	}
}
