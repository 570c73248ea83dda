// Package apperror defines the refusals that an operation returns to its caller.
// Any other error is a failure, and its text never reaches a client.
package apperror

import (
	"errors"
	"fmt"
	"net/http"
	"time"

	"wardline/server/internal/api"
)

// Error is a refusal with a code of the HTTP contract.
type Error struct {
	Status      int
	Code        api.ErrorCode
	FieldErrors FieldErrors
	RetryAfter  time.Duration
}

func (e *Error) Error() string {
	if len(e.FieldErrors) > 0 {
		return fmt.Sprintf("%s: %v", e.Code, e.FieldErrors)
	}
	return string(e.Code)
}

// New returns a refusal with the given HTTP status.
func New(status int, code api.ErrorCode) error {
	return &Error{Status: status, Code: code}
}

// Malformed returns the 400 for a request that cannot be parsed.
func Malformed() error {
	return New(http.StatusBadRequest, api.ErrorCodeMalformedRequest)
}

// Unauthenticated returns the 401 for a missing, invalid or revoked session.
func Unauthenticated() error {
	return New(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

// WrongRole returns the 403 for an action of the other role.
func WrongRole() error {
	return New(http.StatusForbidden, api.ErrorCodeWrongRole)
}

// NotFound returns the 404 for a resource that is missing or not visible to the caller.
func NotFound() error {
	return New(http.StatusNotFound, api.ErrorCodeNotFound)
}

// Conflict returns the 409 for an action that a rule refuses.
func Conflict(code api.ErrorCode) error {
	return New(http.StatusConflict, code)
}

// InvalidField returns the 422 for one invalid field.
func InvalidField(name string, code api.FieldErrorCode) error {
	return FieldErrors{name: code}.Err()
}

// RateLimited returns the 429 for a limit that resets after retryAfter.
func RateLimited(retryAfter time.Duration) error {
	return &Error{Status: http.StatusTooManyRequests, Code: api.ErrorCodeRateLimited, RetryAfter: retryAfter}
}

// HasCode reports whether err is a refusal with the given code.
func HasCode(err error, code api.ErrorCode) bool {
	refusal, ok := errors.AsType[*Error](err)
	return ok && refusal.Code == code
}

// FieldErrors maps a field's JSON name to its error. Nested names are joined with dots.
type FieldErrors map[string]api.FieldErrorCode

// Add records code unless the field already has an error.
func (f FieldErrors) Add(name string, code api.FieldErrorCode) {
	if _, exists := f[name]; !exists {
		f[name] = code
	}
}

// Err returns the 422 that lists the errors, or nil if there is none.
func (f FieldErrors) Err() error {
	if len(f) == 0 {
		return nil
	}
	return &Error{Status: http.StatusUnprocessableEntity, Code: api.ErrorCodeValidationFailed, FieldErrors: f}
}
