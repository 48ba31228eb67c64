package fakepartner

import (
	"fmt"
	"math"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"
)

const maxTextLength = 256

var (
	cpfPattern      = regexp.MustCompile(`^\d{11}$`)
	cnpjPattern     = regexp.MustCompile(`^[0-9A-Z]{12}\d{2}$`)
	emailPattern    = regexp.MustCompile(`^[^@\s]+@[^@\s]+$`)
	areaCodePattern = regexp.MustCompile(`^\d{2}$`)
	phonePattern    = regexp.MustCompile(`^\d{8,9}$`)
	zipCodePattern  = regexp.MustCompile(`^\d{8}$`)
)

// field is a value in a request body. Its require methods return the value, and record an error
// under its path if it is invalid.
type field struct {
	path   string
	value  any
	errors map[string][]string
}

func newRootField(name string, body object) field {
	return field{path: name, value: body, errors: map[string][]string{}}
}

// getChild follows a dotted path of object keys.
func (f field) getChild(path string) field {
	value := f.value
	for key := range strings.SplitSeq(path, ".") {
		parent, _ := value.(object)
		value = parent[key]
	}
	return field{path: f.path + "." + path, value: value, errors: f.errors}
}

func (f field) isPresent() bool {
	return f.value != nil
}

func (f field) addError(message string) {
	f.errors[f.path] = append(f.errors[f.path], message)
}

// requireSingleElement reads an array of one element: the fake supports one item, payment and split.
func (f field) requireSingleElement() field {
	element := field{path: f.path + "[0]", errors: f.errors}
	if elements, _ := f.value.([]any); len(elements) == 1 {
		element.value = elements[0]
	} else {
		f.addError("The field must have exactly one element.")
	}
	return element
}

func (f field) requireText(maxLength int) string {
	text, _ := f.value.(string)
	if strings.TrimSpace(text) == "" {
		f.addError("The field is required.")
	} else if utf8.RuneCountInString(text) > maxLength {
		f.addError(fmt.Sprintf("The field must be a string with a maximum length of %d.", maxLength))
	}
	return text
}

// requireChildren requires a non-empty string of any length at each path.
func (f field) requireChildren(paths ...string) {
	for _, path := range paths {
		f.getChild(path).requireText(math.MaxInt)
	}
}

func (f field) requireMatch(pattern *regexp.Regexp) string {
	text, _ := f.value.(string)
	if !pattern.MatchString(text) {
		f.addError(fmt.Sprintf("The value %q is invalid.", text))
	}
	return text
}

func (f field) requireOneOf(allowed ...string) string {
	text, _ := f.value.(string)
	if !slices.Contains(allowed, text) {
		f.addError(fmt.Sprintf("The field must be one of %q.", allowed))
	}
	return text
}

func (f field) requirePositiveInteger() int {
	number, _ := f.value.(float64)
	if number < 1 || number > math.MaxInt32 || number != math.Trunc(number) {
		f.addError("The field must be an integer greater than or equal to 1.")
		return 0
	}
	return int(number)
}

func (f field) requireTrue() {
	if f.value != true {
		f.addError("The field must be true.")
	}
}

func (f field) hasErrors() bool {
	return len(f.errors) > 0
}

// newValidationResponse echoes the request, as the partner does.
func newValidationResponse(root field) apiResponse {
	return apiResponse{
		statusCode: http.StatusUnprocessableEntity,
		body:       object{"message": "The request is invalid.", "errors": root.errors, "request": root.value},
	}
}
