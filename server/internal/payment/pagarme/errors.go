package pagarme

import (
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"regexp"
	"slices"

	"temquadra/server/internal/payment"
)

var fieldPathPattern = regexp.MustCompile(`^[A-Za-z_]+(\[\d\])?(\.[A-Za-z_]+[12]?(\[\d\])?)*$`)

// refusalStatuses are the statuses that prove that the partner did not carry out the request.
var refusalStatuses = []int{
	http.StatusBadRequest,
	http.StatusUnauthorized,
	http.StatusForbidden,
	http.StatusNotFound,
	http.StatusPreconditionFailed,
	http.StatusUnprocessableEntity,
}

// apiError is an error response. It keeps no text from the body, whose messages and echoed request
// can contain personal data.
type apiError struct {
	statusCode int
	fieldPaths []string
}

func parseAPIError(statusCode int, body []byte) *apiError {
	result := &apiError{statusCode: statusCode}
	var decoded struct {
		Errors map[string]json.RawMessage `json:"errors"`
	}
	// A proxy's HTML page and the errors array of kyc_link name no field.
	if json.Unmarshal(body, &decoded) != nil {
		return result
	}
	for path := range decoded.Errors {
		if fieldPathPattern.MatchString(path) {
			result.fieldPaths = append(result.fieldPaths, path)
		}
	}
	slices.Sort(result.fieldPaths)
	return result
}

func (e *apiError) Error() string {
	if len(e.fieldPaths) == 0 {
		return fmt.Sprintf("status %d", e.statusCode)
	}
	return fmt.Sprintf("status %d, invalid fields %v", e.statusCode, e.fieldPaths)
}

func (e *apiError) Is(target error) bool {
	return target == payment.ErrRefused && slices.Contains(refusalStatuses, e.statusCode)
}

// matchAPIError returns the *apiError in err if it has one of statusCodes, and nil otherwise.
func matchAPIError(err error, statusCodes ...int) *apiError {
	if response, ok := errors.AsType[*apiError](err); ok && slices.Contains(statusCodes, response.statusCode) {
		return response
	}
	return nil
}

// newInvalidRequestError refuses a request that is never sent.
func newInvalidRequestError(reason string) error {
	return fmt.Errorf("%s: %w", reason, payment.ErrRefused)
}
