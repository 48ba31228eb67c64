package brazil_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"temquadra/server/internal/brazil"
)

func TestParsePixKeyNormalisesEachKind(t *testing.T) {
	for kind, testCase := range map[brazil.PixKeyKind]struct{ text, expectedKey string }{
		brazil.PixKeyCPF:    {"529.982.247-25", "52998224725"},
		brazil.PixKeyCNPJ:   {"12.abc.345/01de-35", "12ABC34501DE35"},
		brazil.PixKeyPhone:  {"(11) 98765-4321", "+5511987654321"},
		brazil.PixKeyEmail:  {" Dono@Example.com ", "dono@example.com"},
		brazil.PixKeyRandom: {"123E4567E12B12D1A456426655440000", "123e4567-e12b-12d1-a456-426655440000"},
	} {
		key, isValid := brazil.ParsePixKey(kind, testCase.text)

		assert.True(t, isValid, kind)
		assert.Equal(t, testCase.expectedKey, key)
	}
}

func TestParsePixKeyRefusesAKeyOfAnotherKind(t *testing.T) {
	for _, kind := range []brazil.PixKeyKind{brazil.PixKeyCPF, brazil.PixKeyCNPJ, brazil.PixKeyEmail, brazil.PixKeyRandom} {
		_, isValid := brazil.ParsePixKey(kind, "(11) 98765-4321")

		assert.False(t, isValid, kind)
	}
}
