package jobs_test

import (
	"context"
	"errors"
	"log/slog"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/jobs"
	"wardline/server/internal/testsupport"
)

func newScheduler(server *testsupport.Server, list ...jobs.Job) *jobs.Scheduler {
	return &jobs.Scheduler{DB: server.DB, Logger: slog.New(slog.DiscardHandler), Jobs: list}
}

func TestJobIsSkippedWhileAnotherReplicaRunsIt(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	runCount := 0
	replica := newScheduler(server, jobs.Job{Name: "job", Run: func(context.Context) error { runCount++; return nil }})
	lockHolder := newScheduler(server, jobs.Job{Name: "job", Run: replica.RunAllOnce})

	require.NoError(t, lockHolder.RunAllOnce(t.Context()))
	assert.Equal(t, 0, runCount)
	require.NoError(t, replica.RunAllOnce(t.Context()))
	assert.Equal(t, 1, runCount)
}

func TestFailedJobDoesNotStopLaterOnes(t *testing.T) {
	t.Parallel()
	failure, hasRun := errors.New("job failure"), false
	scheduler := newScheduler(testsupport.NewServer(t),
		jobs.Job{Name: "first", Run: func(context.Context) error { return failure }},
		jobs.Job{Name: "second", Run: func(context.Context) error { hasRun = true; return nil }})

	assert.ErrorIs(t, scheduler.RunAllOnce(t.Context()), failure)
	assert.True(t, hasRun)
}

func TestRunStartsJobOnItsSchedule(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
	defer cancel()
	scheduler := newScheduler(testsupport.NewServer(t),
		jobs.Job{Name: "job", Schedule: "@every 1s", Run: func(context.Context) error { cancel(); return nil }})

	require.NoError(t, scheduler.Run(ctx))

	assert.ErrorIs(t, ctx.Err(), context.Canceled)
}
