package brazil

import (
	"regexp"
	"strings"

	"github.com/google/uuid"
)

const maxPixEmailLength = 77

var pixEmailPattern = regexp.MustCompile(`^[^@\s]+@[a-z0-9-]+(\.[a-z0-9-]+)+$`)

// PixKeyKind says how to read a PIX key, because 11 digits can be a CPF or a phone.
type PixKeyKind string

// The kinds of PIX key.
const (
	PixKeyCPF    PixKeyKind = "cpf"
	PixKeyCNPJ   PixKeyKind = "cnpj"
	PixKeyPhone  PixKeyKind = "phone"
	PixKeyEmail  PixKeyKind = "email"
	PixKeyRandom PixKeyKind = "random"
)

// ParsePixKey returns a key of kind in the form that the central bank's directory uses.
func ParsePixKey(kind PixKeyKind, text string) (key string, isValid bool) {
	text = strings.ToLower(strings.TrimSpace(text))
	switch kind {
	case PixKeyCPF:
		return ParseCPF(text)
	case PixKeyCNPJ:
		return ParseCNPJ(text)
	case PixKeyPhone:
		if phone, isPhone := ParseMobilePhone(text); isPhone {
			return "+55" + phone, true
		}
	case PixKeyEmail:
		if len(text) <= maxPixEmailLength && pixEmailPattern.MatchString(text) {
			return text, true
		}
	case PixKeyRandom:
		if randomKey, err := uuid.Parse(text); err == nil {
			return randomKey.String(), true
		}
	}
	return "", false
}
