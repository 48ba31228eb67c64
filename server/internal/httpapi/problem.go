package httpapi

import (
	"errors"
	"fmt"
	"maps"
	"net/http"

	"github.com/labstack/echo/v5"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/database"
)

var statusByKind = map[apperror.Kind]int{
	apperror.Invalid:         http.StatusBadRequest,
	apperror.Unauthenticated: http.StatusUnauthorized,
	apperror.PaymentRefused:  http.StatusPaymentRequired,
	apperror.Forbidden:       http.StatusForbidden,
	apperror.NotFound:        http.StatusNotFound,
	apperror.Conflict:        http.StatusConflict,
	apperror.TooLarge:        http.StatusRequestEntityTooLarge,
	apperror.RateLimited:     http.StatusTooManyRequests,
	apperror.Unavailable:     http.StatusServiceUnavailable,
}

// classifyError is the one place where an error gets its HTTP status and its code.
func classifyError(err error) (status int, refusal *apperror.Error) {
	if appError, isAppError := errors.AsType[*apperror.Error](err); isAppError {
		return statusByKind[appError.Kind], appError
	}

	switch echoStatus := echo.StatusCode(err); {
	case echoStatus == http.StatusNotFound || echoStatus == http.StatusMethodNotAllowed:
		return echoStatus, apperror.NewNotFound("route")
	case echoStatus >= http.StatusBadRequest && echoStatus < http.StatusInternalServerError:
		return echoStatus, apperror.New(apperror.Invalid, "invalid_request", "%s", getEchoMessage(err))
	case errors.Is(err, http.ErrNotMultipart), errors.Is(err, http.ErrMissingBoundary):
		return classifyError(apperror.New(apperror.Invalid, "invalid_request", "Content-Type must be multipart/form-data with a boundary"))
	case database.IsInvalidText(err):
		return classifyError(apperror.New(apperror.Invalid, "invalid_request", "text must be UTF-8 without NUL characters"))
	case database.IsUnavailable(err):
		return classifyError(apperror.New(apperror.Unavailable, "service_unavailable", "the database did not answer").WithCause(err))
	default:
		return http.StatusInternalServerError,
			&apperror.Error{Code: "internal_error", Detail: "the server failed; see its log under X-Request-Id", Cause: err}
	}
}

func getEchoMessage(err error) string {
	httpError, isHTTPError := errors.AsType[*echo.HTTPError](err)
	if !isHTTPError {
		return err.Error()
	}
	if cause := httpError.Unwrap(); cause != nil {
		return cause.Error()
	}
	return httpError.Message
}

// writeProblem answers a failed request with an RFC 9457 problem document.
func writeProblem(c *echo.Context, err error) {
	if response, _ := echo.UnwrapResponse(c.Response()); response != nil && response.Committed {
		return
	}
	status, refusal := classifyError(err)
	problem := map[string]any{"title": http.StatusText(status), "status": status, "code": refusal.Code, "detail": refusal.Detail}
	maps.Copy(problem, refusal.Extensions)

	header := c.Response().Header()
	header.Set(echo.HeaderContentType, "application/problem+json")
	if retryAfterSeconds, isRateLimited := problem["retryAfterSeconds"]; isRateLimited {
		header.Set(echo.HeaderRetryAfter, fmt.Sprint(retryAfterSeconds))
	}
	_ = c.JSON(status, problem) // It fails only when the client has gone.
}
