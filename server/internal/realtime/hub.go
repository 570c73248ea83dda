// Package realtime delivers the announced events to this replica's WebSockets.
package realtime

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"

	"wardline/server/internal/clock"
	"wardline/server/internal/model"
)

// Dependencies are what a Hub needs from the rest of the server.
type Dependencies struct {
	DB *gorm.DB
	// ListenerConfig opens the connection that LISTEN holds outside the pool.
	ListenerConfig *pgx.ConnConfig
	Clock          clock.Clock
	Logger         *slog.Logger
	Authenticate   func(ctx context.Context, token string) (model.Actor, error)
}

// Hub owns the sockets of one replica. Run must be running for it to accept one.
type Hub struct {
	Dependencies
	sockets registry

	// listening is closed after the first LISTEN, and stopped when Run returns.
	listening     chan struct{}
	markListening func()
	stopped       chan struct{}
}

// NewHub returns a hub without sockets.
func NewHub(dependencies Dependencies) *Hub {
	listening := make(chan struct{})
	return &Hub{
		Dependencies:  dependencies,
		listening:     listening,
		markListening: sync.OnceFunc(func() { close(listening) }),
		stopped:       make(chan struct{}),
	}
}

// Run delivers events until ctx ends, then closes every socket.
func (h *Hub) Run(ctx context.Context) error {
	defer close(h.stopped)
	var workers sync.WaitGroup
	workers.Go(func() { h.listen(ctx) })
	workers.Go(func() { h.checkSessionsOnTick(ctx, time.Tick(sessionCheckInterval)) })
	workers.Wait()
	return nil
}

// CountSockets returns the number of authenticated sockets.
func (h *Hub) CountSockets() int {
	return len(h.sockets.listAll())
}
