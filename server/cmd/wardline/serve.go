package main

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net"
	"net/http"
	"net/http/pprof"
	"os"
	"runtime/debug"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"wardline/server/internal/app"
	"wardline/server/internal/clock"
	"wardline/server/internal/config"
	"wardline/server/internal/database"
	"wardline/server/internal/filestore"
	"wardline/server/internal/mail"
	"wardline/server/internal/notification"
)

// defaultGCPercent halves the number of collections. A higher value costs too much memory per WebSocket.
const defaultGCPercent = 200

func serve(ctx context.Context, environment []string, output io.Writer) (err error) {
	settings, err := config.LoadServer(environment)
	if err != nil {
		return err
	}
	slog.SetDefault(slog.New(slog.NewJSONHandler(output, &slog.HandlerOptions{Level: settings.LogLevel})))
	db, err := openDatabase(ctx, settings.Database)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close(db)) }()
	if err := checkMigrated(ctx, db); err != nil {
		return err
	}

	application, err := buildApp(settings, db)
	if err != nil {
		return err
	}
	apiEndpoint, err := openAPIEndpoint(settings, application.Handler)
	if err != nil {
		return err
	}
	metricsEndpoint, err := openMetricsEndpoint(settings.MetricsAddress, application.Metrics, db)
	if err != nil {
		return err
	}
	// Parsing the gazetteer and the contract leaves garbage that an idle process would keep for minutes.
	debug.FreeOSMemory()
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
	slog.Info("listening", "address", apiEndpoint.Listener.Addr().String(), "metrics_address", metricsEndpoint.Listener.Addr().String())
	return application.Serve(ctx, apiEndpoint, metricsEndpoint)
}

func checkMigrated(ctx context.Context, db *gorm.DB) error {
	hasPending, err := database.HasPendingMigrations(ctx, db)
	if err != nil {
		return fmt.Errorf("read schema version: %w", err)
	}
	if hasPending {
		return errors.New("the database has pending migrations: run `wardline migrate`")
	}
	return nil
}

func buildApp(settings config.Server, db *gorm.DB) (*app.App, error) {
	files, err := filestore.NewDisk(settings.DocumentDirectory, settings.DocumentKey)
	if err != nil {
		return nil, fmt.Errorf("open DOCUMENT_DIRECTORY with DOCUMENT_KEY: %w", err)
	}
	mailer, err := mail.NewSMTPMailer(mail.SMTPConfig{
		Host:        settings.SMTP.Host,
		Port:        settings.SMTP.Port,
		ImplicitTLS: settings.SMTP.ImplicitTLS,
		Username:    settings.SMTP.Username,
		Password:    settings.SMTP.Password,
		From:        settings.SMTP.From,
	})
	if err != nil {
		return nil, fmt.Errorf("apply SMTP_* settings: %w", err)
	}
	return app.New(app.Dependencies{
		DB:                db,
		DatabaseURL:       settings.Database.URL,
		Clock:             clock.System{},
		Logger:            slog.Default(),
		Mailer:            mailer,
		Files:             files,
		Notifier:          &notification.PostgresNotifier{DB: db},
		Secret:            []byte(settings.SecretKey),
		BcryptCost:        bcrypt.DefaultCost,
		PublicURL:         settings.PublicURL,
		TrustedProxies:    settings.TrustedProxies,
		MinimumRest:       settings.MinimumRest,
		MaximumWeeklyWork: settings.MaximumWeeklyWork,
	})
}

func openAPIEndpoint(settings config.Server, handler http.Handler) (app.Endpoint, error) {
	endpoint := app.Endpoint{Handler: handler}
	if settings.TLSCertificateFile != "" {
		certificate, err := tls.LoadX509KeyPair(settings.TLSCertificateFile, settings.TLSKeyFile)
		if err != nil {
			return endpoint, fmt.Errorf("load TLS_CERTIFICATE_FILE and TLS_KEY_FILE: %w", err)
		}
		endpoint.TLSConfig = &tls.Config{Certificates: []tls.Certificate{certificate}, MinVersion: tls.VersionTLS12}
	}
	var err error
	if endpoint.Listener, err = net.Listen("tcp", settings.ListenAddress); err != nil {
		return endpoint, fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	return endpoint, nil
}

func openMetricsEndpoint(address string, registry *prometheus.Registry, db *gorm.DB) (app.Endpoint, error) {
	pool, err := db.DB()
	if err != nil {
		return app.Endpoint{}, fmt.Errorf("get connection pool: %w", err)
	}
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(pool, "wardline"),
	)
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return app.Endpoint{}, fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
	}
	router := http.NewServeMux()
	router.Handle("GET /metrics", promhttp.HandlerFor(registry, promhttp.HandlerOpts{}))
	router.HandleFunc("GET /debug/pprof/profile", pprof.Profile)
	router.Handle("GET /debug/pprof/heap", pprof.Handler("heap"))
	return app.Endpoint{Listener: listener, Handler: router}, nil
}
