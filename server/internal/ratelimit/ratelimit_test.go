package ratelimit_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/ratelimit"
	"wardline/server/internal/testsupport"
)

func TestRefundSucceedsAfterClientDisconnects(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	limiter, rule := ratelimit.Limiter{DB: server.DB, Clock: server.Clock}, ratelimit.Rule{Name: "rule", Limit: 1, Window: time.Hour}
	requestContext, disconnect := context.WithCancel(t.Context())
	require.NoError(t, limiter.Consume(requestContext, rule, "subject"))
	disconnect()

	require.NoError(t, limiter.Refund(requestContext, rule, "subject"))

	assert.NoError(t, limiter.Consume(t.Context(), rule, "subject"))
}
