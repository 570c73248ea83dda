package httpapi

import (
	"context"
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/database"
)

// statusClientClosedRequest is nginx's convention. It keeps a disconnection out of the 5xx metrics.
const statusClientClosedRequest = 499

// writeProblem responds with err as RFC 9457 problem details. The cause of a failure is only logged.
func writeProblem(c *gin.Context, err error) {
	refusal, isRefusal := errors.AsType[*apperror.Error](err)
	switch {
	case isRefusal:
	case isClientGone(c):
		c.AbortWithStatus(statusClientClosedRequest)
		return
	case database.IsUnavailable(err) || c.Request.Context().Err() != nil:
		refusal = &apperror.Error{Status: http.StatusServiceUnavailable, Code: api.ErrorCodeServiceUnavailable}
	default:
		refusal = &apperror.Error{Status: http.StatusInternalServerError, Code: api.ErrorCodeInternalError}
	}
	if refusal.Status >= http.StatusInternalServerError {
		_ = c.Error(err)
	}
	c.Set(errorCodeKey{}, refusal.Code)

	problem := api.Problem{Type: "about:blank", Title: http.StatusText(refusal.Status), Status: refusal.Status, Code: refusal.Code}
	if len(refusal.FieldErrors) > 0 {
		problem.FieldErrors = new(map[string]api.FieldErrorCode(refusal.FieldErrors))
	}
	switch refusal.Status {
	case http.StatusUnauthorized:
		c.Header("WWW-Authenticate", "Bearer")
	case http.StatusTooManyRequests:
		c.Header("Retry-After", strconv.Itoa(max(1, int(math.Ceil(refusal.RetryAfter.Seconds())))))
	}
	c.Header("Content-Type", "application/problem+json")
	c.AbortWithStatusJSON(refusal.Status, problem)
}

// abortResponse handles a failure while a response is written. Once bytes have been sent, only
// closing the connection stops the client from taking a truncated file for a complete one.
func abortResponse(c *gin.Context, err error) {
	if !c.Writer.Written() {
		c.Writer.Header().Del("Content-Disposition")
		c.Writer.Header().Del("Content-Length")
		writeProblem(c, err)
		return
	}
	if !isClientGone(c) {
		_ = c.Error(err)
	}
	panic(http.ErrAbortHandler)
}

func isClientGone(c *gin.Context) bool {
	return errors.Is(c.Request.Context().Err(), context.Canceled)
}
