package app

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"
)

const (
	readHeaderTimeout = 10 * time.Second
	// transferTimeout lets a 10 MB document through at 35 kB/s.
	transferTimeout = 5 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 25 * time.Second
	maxHeaderBytes  = 32 << 10
)

// Endpoint is a handler and the listener that it serves. TLSConfig is nil for plain HTTP.
type Endpoint struct {
	Listener  net.Listener
	Handler   http.Handler
	TLSConfig *tls.Config
}

// Serve runs the endpoints, workers and jobs until ctx ends. Requests in progress then complete
// before the workers stop.
func (a *App) Serve(ctx context.Context, endpoints ...Endpoint) error {
	workerContext, stopWorkers := context.WithCancel(context.WithoutCancel(ctx))
	defer stopWorkers()
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.RunWorkers(workerContext) })
	group.Go(func() error { return a.scheduler.Run(ctx) })
	group.Go(func() error {
		defer stopWorkers()
		servers, ctx := errgroup.WithContext(ctx)
		for _, endpoint := range endpoints {
			servers.Go(func() error { return serveEndpoint(ctx, endpoint) })
		}
		return servers.Wait()
	})
	return group.Wait()
}

func serveEndpoint(ctx context.Context, endpoint Endpoint) error {
	server := &http.Server{
		Handler:           endpoint.Handler,
		TLSConfig:         endpoint.TLSConfig,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       transferTimeout,
		WriteTimeout:      2 * transferTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		// These are failed handshakes, with the client's IP address.
		ErrorLog: slog.NewLogLogger(slog.Default().Handler(), slog.LevelDebug),
	}
	serveResult := make(chan error, 1)
	go func() {
		if endpoint.TLSConfig != nil {
			serveResult <- server.ServeTLS(endpoint.Listener, "", "")
		} else {
			serveResult <- server.Serve(endpoint.Listener)
		}
	}()
	select {
	case err := <-serveResult:
		return fmt.Errorf("serve %s: %w", endpoint.Listener.Addr(), err)
	case <-ctx.Done():
	}

	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	err := server.Shutdown(shutdownContext)
	if errors.Is(err, context.DeadlineExceeded) {
		slog.Warn("close unfinished requests", "timeout", shutdownTimeout.String())
		return server.Close()
	}
	return err
}
