// Package httpapi serves the HTTP contract: routing, middleware and handlers.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/oapi-codegen/runtime"
	"github.com/prometheus/client_golang/prometheus"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/httpapi/apigen"
	"wardline/server/internal/ratelimit"
)

// Options configures the middleware.
type Options struct {
	Logger  *slog.Logger
	Metrics prometheus.Registerer
	Limiter *ratelimit.Limiter
	// TrustedProxies lists the addresses and networks whose X-Forwarded-For header is trusted.
	TrustedProxies []string
}

func init() {
	gin.SetMode(gin.ReleaseMode)
	// Bodies are validated against the contract, and the generated types have no binding tags.
	gin.DisableBindValidation()
	runtime.SetJSONCodec(jsonCodec{})
}

// NewRouter returns the handler of every operation of the contract.
func NewRouter(handlers *Handlers, options Options) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	engine := gin.New()
	engine.HandleMethodNotAllowed = true
	engine.RedirectTrailingSlash = false
	engine.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := engine.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("apply TRUSTED_PROXIES: %w", err)
	}
	engine.Use(observeRequests(options.Logger, options.Metrics), recoverPanics, setSecurityHeaders)
	engine.NoRoute(func(c *gin.Context) { writeProblem(c, apperror.NotFound()) })
	engine.NoMethod(func(c *gin.Context) {
		writeProblem(c, apperror.New(http.StatusMethodNotAllowed, api.ErrorCodeMethodNotAllowed))
	})

	guard := requestGuard{operations: operations, accounts: handlers.Accounts, limiter: options.Limiter}
	// The generated code's errors quote the request, so their text is dropped.
	refuseMalformed := func(c *gin.Context, _ error) { writeProblem(c, apperror.Malformed()) }
	server := apigen.NewStrictHandlerWithOptions(handlers, nil, apigen.StrictGinServerOptions{
		RequestErrorHandlerFunc:  refuseMalformed,
		HandlerErrorFunc:         writeProblem,
		ResponseErrorHandlerFunc: abortResponse,
	})
	apigen.RegisterHandlersWithOptions(engine.Group("", guard.handle), server, apigen.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { refuseMalformed(c, err) },
	})
	return engine, nil
}

func setSecurityHeaders(c *gin.Context) {
	header := c.Writer.Header()
	header.Set("Cache-Control", "no-store")
	header.Set("Content-Security-Policy", "default-src 'none'; frame-ancestors 'none'")
	header.Set("Strict-Transport-Security", "max-age=63072000; includeSubDomains")
	header.Set("X-Content-Type-Options", "nosniff")
}
