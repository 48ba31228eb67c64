package brazil_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"temquadra/server/internal/brazil"
)

func TestParseCPFAcceptsAnyPunctuation(t *testing.T) {
	for text, expectedCPF := range map[string]string{
		"529.982.247-25": "52998224725", " 111 444 777 35 ": "11144477735", "01234567890": "01234567890",
	} {
		cpf, isValid := brazil.ParseCPF(text)

		assert.True(t, isValid, text)
		assert.Equal(t, expectedCPF, cpf)
	}
}

func TestParseCPFRefusesWrongOrRepeatedDigits(t *testing.T) {
	for _, text := range []string{"529.982.247-24", "111.111.111-11", "5299822472", "529982247250", "5299822472a", ""} {
		_, isValid := brazil.ParseCPF(text)

		assert.False(t, isValid, text)
	}
}

func TestParseMobilePhoneRemovesPrefixesAndPunctuation(t *testing.T) {
	for text, expectedPhone := range map[string]string{
		"(11) 98765-4321": "11987654321", "+55 11 98765-4321": "11987654321", "011987654321": "11987654321",
		"\u202a+55 11 98765\u20114321\u202c": "11987654321", "(55) 99123-4567": "55991234567", "5555991234567": "55991234567",
	} {
		phone, isValid := brazil.ParseMobilePhone(text)

		assert.True(t, isValid, text)
		assert.Equal(t, expectedPhone, phone)
	}
}

func TestParseMobilePhoneRefusesLandlinesAndUnassignedAreaCodes(t *testing.T) {
	for _, text := range []string{"(20) 98765-4321", "(11) 8765-4321", "(11) 38765-4321", "+1 415 555 0100"} {
		_, isValid := brazil.ParseMobilePhone(text)

		assert.False(t, isValid, text)
	}
}

func TestTimeZoneFollowsTheState(t *testing.T) {
	assert.Equal(t, []string{"America/Sao_Paulo", "America/Manaus"}, []string{brazil.GetTimeZone("BA"), brazil.GetTimeZone("AM")})
}

func TestFormatAmountGroupsThousands(t *testing.T) {
	assert.Equal(t, "R$ 1.200,05", brazil.FormatAmount(120005))
}
