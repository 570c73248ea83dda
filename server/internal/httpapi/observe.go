package httpapi

import (
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"
)

type errorCodeKey struct{}

// observeRequests gives each request an id, a log line and a latency sample. It records the route
// template, never the URL, which may hold a code, a token, a name or coordinates.
func observeRequests(logger *slog.Logger, metrics prometheus.Registerer) gin.HandlerFunc {
	durations := prometheus.NewHistogramVec(prometheus.HistogramOpts{
		Name:    "wardline_http_request_duration_seconds",
		Help:    "Duration of HTTP requests, by route template.",
		Buckets: []float64{0.001, 0.0025, 0.005, 0.01, 0.025, 0.05, 0.1, 0.3, 1, 5},
	}, []string{"method", "route", "status"})
	metrics.MustRegister(durations)

	return func(c *gin.Context) {
		startedAt, requestID := time.Now(), uuid.NewString()
		c.Header("X-Request-Id", requestID)
		// Deferred, so that an aborted response is recorded too.
		defer func() {
			duration, status := time.Since(startedAt), c.Writer.Status()
			method, route := c.Request.Method, c.FullPath()
			if route == "" {
				// A client could otherwise create any number of label values.
				method, route = "OTHER", "unmatched"
			}
			durations.WithLabelValues(method, route, strconv.Itoa(status)).Observe(duration.Seconds())

			level, attributes := slog.LevelInfo, []slog.Attr{
				slog.String("request_id", requestID),
				slog.String("method", method),
				slog.String("route", route),
				slog.Int("status", status),
				slog.Int64("duration_microseconds", duration.Microseconds()),
			}
			if code, hasCode := c.Get(errorCodeKey{}); hasCode {
				attributes = append(attributes, slog.Any("code", code))
			}
			if failure := c.Errors.Last(); failure != nil {
				level, attributes = slog.LevelError, append(attributes, slog.String("error", failure.Error()))
			}
			logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
		}()
		c.Next()
	}
}

// recoverPanics replaces Gin's recovery, which logs the request's URL and headers and swallows
// http.ErrAbortHandler.
func recoverPanics(c *gin.Context) {
	defer func() {
		recovered := recover()
		if recovered == nil {
			return
		}
		if err, isError := recovered.(error); isError && errors.Is(err, http.ErrAbortHandler) {
			panic(recovered)
		}
		abortResponse(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
	}()
	c.Next()
}
