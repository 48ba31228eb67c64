package brazil

import "regexp"

var postalCodePattern = regexp.MustCompile(`^\d{8}$`)

// ParsePostalCode returns the 8 digits of a CEP written with or without punctuation.
func ParsePostalCode(text string) (postalCode string, isValid bool) {
	postalCode = removeSeparators(text)
	if !postalCodePattern.MatchString(postalCode) {
		return "", false
	}
	return postalCode, true
}
