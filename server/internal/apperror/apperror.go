// Package apperror defines the errors that a client can act on.
package apperror

import (
	"errors"
	"fmt"
	"math"
	"time"
)

// Kind classifies an error. The HTTP layer maps each kind to a status.
type Kind int

// The error kinds.
const (
	Invalid Kind = iota
	Unauthenticated
	Forbidden
	NotFound
	Conflict
	TooLarge
	RateLimited
	PaymentRefused
	Unavailable
)

// Error is a refusal with a stable code from the ErrorCode schema of openapi.yaml.
type Error struct {
	Kind   Kind
	Code   string
	Detail string
	// Extensions are further members of the problem document.
	Extensions map[string]any
	// Cause is logged and never sent to the client.
	Cause error
}

// New returns an error whose detail is formatted as by fmt.Sprintf.
func New(kind Kind, code, detailFormat string, arguments ...any) *Error {
	return &Error{
		Kind:       kind,
		Code:       code,
		Detail:     fmt.Sprintf(detailFormat, arguments...),
		Extensions: map[string]any{},
	}
}

// NewInvalidField returns an Invalid error that names the refused parameter or body field.
func NewInvalidField(field, code, detailFormat string, arguments ...any) *Error {
	return New(Invalid, code, detailFormat, arguments...).With("field", field)
}

// NewNotFound returns the error for a resource that is missing or hidden from the caller.
func NewNotFound(resource string) *Error {
	return New(NotFound, "not_found", "%s not found", resource)
}

// NewRateLimited returns a RateLimited error that tells the client when to retry.
func NewRateLimited(code string, retryAfter time.Duration, detailFormat string, arguments ...any) *Error {
	return New(RateLimited, code, detailFormat, arguments...).
		With("retryAfterSeconds", int(math.Ceil(retryAfter.Seconds())))
}

// With adds a member to the problem document.
func (e *Error) With(name string, value any) *Error {
	e.Extensions[name] = value
	return e
}

// WithCause records the underlying error for the log.
func (e *Error) WithCause(cause error) *Error {
	e.Cause = cause
	return e
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Detail
}

// HasCode reports whether err is an Error with the given code.
func HasCode(err error, code string) bool {
	appError, isAppError := errors.AsType[*Error](err)
	return isAppError && appError.Code == code
}
