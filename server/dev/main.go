// Command dev runs the server for development: plain HTTP, sample data, and stand-ins that the
// /dev routes control.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"golang.org/x/crypto/bcrypt"

	"wardline/server/dev/seed"
	"wardline/server/internal/app"
	"wardline/server/internal/notification"
)

const devSecret = "the development server's secret, which protects nothing"

type settings struct {
	DatabaseURL       string        `env:"DATABASE_URL" envDefault:"postgres:///wardline_dev"`
	Host              string        `env:"HOST" envDefault:"127.0.0.1"`
	Port              string        `env:"PORT" envDefault:"8080"`
	PublicURL         string        `env:"PUBLIC_URL"`
	MinimumRest       time.Duration `env:"MINIMUM_REST" envDefault:"11h"`
	MaximumWeeklyWork time.Duration `env:"MAXIMUM_WEEKLY_WORK" envDefault:"48h"`

	seedsDatabase bool
	isTemporary   bool
	logLevel      slog.Level
	startTime     time.Time
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	settings, err := loadSettings()
	if err == nil {
		err = run(ctx, settings)
	}
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func loadSettings() (settings, error) {
	loaded, err := env.ParseAs[settings]()
	flag.BoolVar(&loaded.seedsDatabase, "seed", true, "fill an empty database with sample data")
	flag.BoolVar(&loaded.isTemporary, "temporary", false, "for end-to-end tests: require a new database, drop it on exit, and hash passwords at minimal cost")
	flag.TextVar(&loaded.logLevel, "log-level", slog.LevelWarn, "minimum log level; info shows every request")
	flag.TextVar(&loaded.startTime, "now", time.Time{}, "RFC 3339 time at which the clock starts, and to which the sample data is relative")
	flag.Parse()
	return loaded, err
}

func run(ctx context.Context, settings settings) (err error) {
	slog.SetDefault(slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: settings.logLevel})))
	listener, err := net.Listen("tcp", net.JoinHostPort(settings.Host, settings.Port))
	if err != nil {
		return fmt.Errorf("listen on HOST and PORT: %w", err)
	}
	standIns := &standIns{clock: &settableClock{}, mailer: &printingMailer{output: os.Stdout}}
	if !settings.startTime.IsZero() {
		standIns.clock.set(settings.startTime)
	}
	store, err := openStorage(ctx, settings, standIns.clock)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, store.close()) }()
	standIns.files = &failingFileStore{FileStore: store.files}
	standIns.notifier = &recordingNotifier{db: store.db, next: &notification.PostgresNotifier{DB: store.db}}
	if settings.seedsDatabase {
		if err := seed.Run(ctx, store.db, store.files, standIns.clock.Now()); err != nil {
			return fmt.Errorf("seed the database: %w", err)
		}
	}

	dependencies := app.Dependencies{
		DB:                store.db,
		DatabaseURL:       settings.DatabaseURL,
		Clock:             standIns.clock,
		Logger:            slog.Default(),
		Mailer:            standIns.mailer,
		Files:             standIns.files,
		Notifier:          standIns.notifier,
		Secret:            []byte(devSecret),
		BcryptCost:        bcrypt.DefaultCost,
		PublicURL:         cmp.Or(settings.PublicURL, "http://"+listener.Addr().String()),
		MinimumRest:       settings.MinimumRest,
		MaximumWeeklyWork: settings.MaximumWeeklyWork,
	}
	if settings.isTemporary {
		dependencies.BcryptCost = bcrypt.MinCost
	}
	application, err := app.New(dependencies)
	if err != nil {
		return err
	}
	fmt.Printf("API listening on http://%s\n", listener.Addr())
	return application.Serve(ctx, app.Endpoint{Listener: listener, Handler: newRouter(application, standIns)})
}
