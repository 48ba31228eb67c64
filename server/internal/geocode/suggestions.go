package geocode

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

const (
	maxSuggestionCount = 8
	apostrophes        = "'’`´"
)

var (
	// streetPattern matches a street's type and its name, which is often also a city's: up to a
	// separator or a number, or else one word.
	streetPattern = regexp.MustCompile(
		`(?i)^\s*(rua|r|avenida|av|alameda|al|travessa|tv|estrada|rodovia|rod|praça|praca|largo)[.\s]+(.+?(,|\s[-–]\s|\s\d+\b)|\S+)`)
	numberPattern  = regexp.MustCompile(`(?i)\b(cep|n[º°o.]*)\s*:?\s*\d+|\d+`)
	countryPattern = regexp.MustCompile(` bra[sz]il$`)
)

// Suggestions are the places that match a query, best first.
type Suggestions struct {
	Places []Place
	// IsApproximate is true when part of the query, such as its street, was not used.
	IsApproximate bool
}

// SuggestPlaces matches a partial name, a name with its state, or a full address. It ignores case,
// accents and punctuation. Whole names come first, then larger places.
func SuggestPlaces(query string) Suggestions {
	if text := normalizeText(query); text != "" {
		if places := listMatchingPlaces(text, matchesWholeName, matchesNameStart, matchesLaterWord); len(places) > 0 {
			return Suggestions{Places: places}
		}
	}
	places := resolveAddress(query)
	return Suggestions{Places: places, IsApproximate: len(places) > 0}
}

// resolveAddress drops the street and the numbers, then leading words until the rest names a place.
func resolveAddress(address string) []Place {
	text := normalizeText(numberPattern.ReplaceAllString(streetPattern.ReplaceAllString(address, ""), " "))
	if text == "" {
		return nil
	}
	if places := listMatchingPlaces(text, matchesWholeName, matchesNameStart); len(places) > 0 {
		return places
	}
	for text = countryPattern.ReplaceAllString(text, ""); text != ""; _, text, _ = strings.Cut(text, " ") {
		// "SE" alone is a state, not the district of Sé.
		if _, isStateCode := stateNamesByCode[strings.ToUpper(text)]; isStateCode {
			break
		}
		if places := listMatchingPlaces(text, matchesWholeName); len(places) > 0 {
			return places
		}
	}
	return nil
}

// listMatchingPlaces lists the matches of each matcher in turn, without repeats.
func listMatchingPlaces(text string, matchers ...func(*indexedPlace, string) bool) []Place {
	var places []Place
	for _, matches := range matchers {
		for index := range indexedPlaces {
			candidate := &indexedPlaces[index]
			if matches(candidate, text) && !slices.Contains(places, candidate.Place) {
				places = append(places, candidate.Place)
			}
			if len(places) == maxSuggestionCount {
				return places
			}
		}
	}
	return places
}

// matchesWholeName accepts the name, optionally followed by the start of a qualifier.
func matchesWholeName(place *indexedPlace, text string) bool {
	remainder, hasName := strings.CutPrefix(text, place.name)
	if !hasName || remainder == "" {
		return hasName
	}
	remainder, hasSeparator := strings.CutPrefix(remainder, " ")
	return hasSeparator && slices.ContainsFunc(place.qualifiers, func(qualifier string) bool {
		return strings.HasPrefix(qualifier, remainder)
	})
}

func matchesNameStart(place *indexedPlace, text string) bool {
	return strings.HasPrefix(place.name, text)
}

func matchesLaterWord(place *indexedPlace, text string) bool {
	return strings.Contains(place.name, " "+text)
}

// normalizeText returns lower-case words without accents or apostrophes, separated by single spaces.
func normalizeText(text string) string {
	folded := strings.Map(func(character rune) rune {
		switch {
		case unicode.Is(unicode.Mn, character) || strings.ContainsRune(apostrophes, character):
			return -1
		case unicode.IsLetter(character) || unicode.IsDigit(character):
			return unicode.ToLower(character)
		default:
			return ' '
		}
	}, norm.NFD.String(text))
	return strings.Join(strings.Fields(folded), " ")
}
