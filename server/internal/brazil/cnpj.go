package brazil

import (
	"regexp"
	"strings"
)

const (
	cnpjLength    = 14
	cnpjMaxWeight = 9
)

// Registrations made since July 2026 may have letters before the check digits.
var cnpjPattern = regexp.MustCompile(`^[0-9A-Z]{12}\d{2}$`)

// ParseCNPJ returns the 14 upper-case characters of a CNPJ written with or without punctuation.
func ParseCNPJ(text string) (cnpj string, isValid bool) {
	cnpj = strings.ToUpper(removeSeparators(text))
	// Fourteen zeros pass the checksum but are never issued.
	if !cnpjPattern.MatchString(cnpj) || strings.Count(cnpj, "0") == cnpjLength {
		return "", false
	}
	if cnpj != appendCheckDigit(appendCheckDigit(cnpj[:cnpjLength-2], cnpjMaxWeight), cnpjMaxWeight) {
		return "", false
	}
	return cnpj, true
}
