// Package brazil has Brazilian identifiers, time zones and currency formatting.
package brazil

import (
	"regexp"
	"strings"
	"unicode"
)

const cpfLength = 11

var (
	cpfPattern = regexp.MustCompile(`^\d{11}$`)
	// An optional country or trunk prefix, an assigned area code, then nine digits starting with 9.
	mobilePhonePattern = regexp.MustCompile(
		`^(?:\+?55|0055)?0?((?:1[1-9]|2[12478]|3[1-578]|4[1-9]|5[1345]|6[1-9]|7[134579]|8[1-9]|9[1-9])9\d{8})$`)
)

// removeSeparators drops the punctuation, spaces and invisible marks of typed or pasted text.
func removeSeparators(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Punct, unicode.White_Space, unicode.Cf) {
			return -1
		}
		return character
	}, text)
}

// ParseCPF returns the 11 digits of a CPF written with or without punctuation.
func ParseCPF(text string) (cpf string, isValid bool) {
	cpf = removeSeparators(text)
	// Eleven equal digits pass the checksum but are never issued.
	if !cpfPattern.MatchString(cpf) || strings.Count(cpf, cpf[:1]) == cpfLength {
		return "", false
	}
	if cpf != CompleteCPF(cpf[:cpfLength-2]) {
		return "", false
	}
	return cpf, true
}

// CompleteCPF appends the two check digits to the first nine digits of a CPF.
func CompleteCPF(baseDigits string) string {
	return appendCheckDigit(appendCheckDigit(baseDigits, cpfLength), cpfLength)
}

// appendCheckDigit appends the modulo 11 digit. Weights run from 2 at the right up to maxWeight,
// then repeat.
func appendCheckDigit(characters string, maxWeight int) string {
	sum := 0
	for index := range len(characters) {
		weight := 2 + index%(maxWeight-1)
		sum += weight * int(characters[len(characters)-1-index]-'0')
	}
	checkDigit := 0
	if remainder := sum % 11; remainder >= 2 {
		checkDigit = 11 - remainder
	}
	return characters + string(rune('0'+checkDigit))
}

// ParseMobilePhone returns the area code and number, 11 digits, of a mobile phone written with or
// without punctuation and +55.
func ParseMobilePhone(text string) (phone string, isValid bool) {
	match := mobilePhonePattern.FindStringSubmatch(removeSeparators(text))
	if match == nil {
		return "", false
	}
	return match[1], true
}
