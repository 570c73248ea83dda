// Package app assembles the server. The production entry, the dev entry and the tests differ only
// in the Dependencies that they hand in.
package app

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"wardline/server/internal/clock"
	"wardline/server/internal/filestore"
	"wardline/server/internal/httpapi"
	"wardline/server/internal/jobs"
	"wardline/server/internal/mail"
	"wardline/server/internal/notification"
	"wardline/server/internal/ratelimit"
)

// Dependencies holds everything that depends on the environment.
type Dependencies struct {
	DB *gorm.DB
	// DatabaseURL is the address of DB, for the connection that listens for notifications.
	DatabaseURL string
	Clock       clock.Clock
	Logger      *slog.Logger
	Mailer      mail.Mailer
	Files       filestore.FileStore
	Notifier    notification.Notifier

	// Secret signs session tokens and protects reset codes and queued mail.
	Secret     []byte
	BcryptCost int
	// PublicURL is the address at which clients reach the API, without a trailing slash.
	PublicURL      string
	TrustedProxies []string

	MinimumRest       time.Duration
	MaximumWeeklyWork time.Duration
}

// App is one replica of the server.
type App struct {
	Handler  http.Handler
	Services *httpapi.Handlers
	Outbox   *mail.Outbox
	Metrics  *prometheus.Registry

	limiter   *ratelimit.Limiter
	scheduler *jobs.Scheduler
	// Each worker runs until its context ends.
	workers []func(context.Context) error
}

// New wires the services. Nothing runs in the background until Serve or RunWorkers is called.
func New(dependencies Dependencies) (*App, error) {
	outbox, err := mail.NewOutbox(dependencies.DB, dependencies.Clock, dependencies.Mailer, dependencies.Secret, dependencies.Logger)
	if err != nil {
		return nil, err
	}
	app := &App{
		Outbox:  outbox,
		Metrics: prometheus.NewRegistry(),
		limiter: &ratelimit.Limiter{DB: dependencies.DB, Clock: dependencies.Clock},
		workers: []func(context.Context) error{outbox.Run},
	}
	if err := app.wireServices(dependencies); err != nil {
		return nil, err
	}
	app.scheduler = &jobs.Scheduler{DB: dependencies.DB, Logger: dependencies.Logger, Jobs: app.listJobs()}
	app.Handler, err = httpapi.NewRouter(app.Services, httpapi.Options{
		Logger:         dependencies.Logger,
		Metrics:        app.Metrics,
		Limiter:        app.limiter,
		TrustedProxies: dependencies.TrustedProxies,
	})
	return app, err
}

// RunWorkers delivers mail and live updates until ctx ends.
func (a *App) RunWorkers(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	for _, worker := range a.workers {
		group.Go(func() error { return worker(ctx) })
	}
	if err := group.Wait(); !errors.Is(err, context.Canceled) {
		return err
	}
	return nil
}

// RunJobsOnce runs every job, then delivers the mail that is due.
func (a *App) RunJobsOnce(ctx context.Context) error {
	return errors.Join(a.scheduler.RunAllOnce(ctx), a.Outbox.Drain(ctx))
}
