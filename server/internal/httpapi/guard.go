package httpapi

import (
	"context"
	"net/http"
	"net/netip"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"wardline/server/internal/account"
	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/ratelimit"
)

const (
	requestTimeout = 20 * time.Second
	// A 10 MiB document and its multipart framing. The operation enforces the exact limit.
	maxUploadBytes = 11 << 20
)

// A hospital's whole staff may share one address.
var authenticationLimit = ratelimit.Rule{Name: "authentication by address", Limit: 1200, Window: time.Minute}

// requestGuard enforces the contract before a handler runs. It authenticates before it reads a body.
type requestGuard struct {
	operations map[route]*operation
	accounts   *account.Service
	limiter    *ratelimit.Limiter
}

func (g requestGuard) handle(c *gin.Context) {
	operation := g.operations[route{c.Request.Method, c.FullPath()}]
	if !operation.isStreaming {
		c.Writer = singleWriteWriter{c.Writer}
		request := c.Request
		ctx, cancel := context.WithTimeout(request.Context(), requestTimeout)
		c.Request = request.WithContext(ctx)
		defer func() {
			cancel()
			// Outer middleware would take the cancellation for a disconnection.
			c.Request = request
		}()
	}
	if err := g.checkRequest(c, operation); err != nil {
		writeProblem(c, err)
		return
	}
	c.Next()
}

func (g requestGuard) checkRequest(c *gin.Context, operation *operation) error {
	if err := g.checkCaller(c, operation); err != nil {
		return err
	}
	if err := validateParameters(c, operation.parameters); err != nil {
		return err
	}
	switch {
	case operation.bodySchema != nil:
		return validateJSONBody(c, operation.bodySchema)
	case operation.isUpload:
		return limitUpload(c)
	default:
		return nil
	}
}

func (g requestGuard) checkCaller(c *gin.Context, operation *operation) error {
	if operation.isPublic {
		if strings.HasPrefix(c.FullPath(), "/auth/") {
			return g.limiter.Consume(c.Request.Context(), authenticationLimit, getClientNetwork(c))
		}
		return nil
	}
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return apperror.Unauthenticated()
	}
	actor, err := g.accounts.Authenticate(c.Request.Context(), token)
	if err != nil {
		return err
	}
	if operation.role != "" && operation.role != actor.Role {
		return apperror.WrongRole()
	}
	c.Set(actorKey{}, actor)
	return nil
}

// getClientNetwork returns the client's IPv4 address, or its IPv6 /64, which one subscriber controls.
func getClientNetwork(c *gin.Context) string {
	clientIP := c.ClientIP()
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Unmap().Is6() {
		return netip.PrefixFrom(address, 64).Masked().String()
	}
	return clientIP
}

func limitUpload(c *gin.Context) error {
	if c.Request.ContentLength > maxUploadBytes {
		return apperror.New(http.StatusRequestEntityTooLarge, api.ErrorCodeDocumentTooLarge)
	}
	if !strings.EqualFold(c.ContentType(), gin.MIMEMultipartPOSTForm) {
		return apperror.New(http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedMediaType)
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxUploadBytes)
	return nil
}
