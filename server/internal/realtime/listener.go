package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"

	"wardline/server/internal/api"
	"wardline/server/internal/notification"
)

const (
	reconnectDelay  = time.Second
	dispatchTimeout = 10 * time.Second
)

var readyMessage = []byte(`{"type":"ready"}`)

func (h *Hub) listen(ctx context.Context) {
	listener := &pgxlisten.Listener{
		Connect:        func(ctx context.Context) (*pgx.Conn, error) { return pgx.ConnectConfig(ctx, h.ListenerConfig) },
		LogError:       h.logError,
		ReconnectDelay: reconnectDelay,
	}
	listener.Handle(notification.Channel, channelHandler{h})
	h.logError(ctx, listener.Listen(ctx))
}

func (h *Hub) logError(ctx context.Context, err error) {
	if ctx.Err() == nil {
		h.Logger.Error("deliver live updates", "error", err)
	}
}

// channelHandler implements pgxlisten.Handler and pgxlisten.BacklogHandler.
type channelHandler struct {
	hub *Hub
}

// HandleBacklog runs after each LISTEN. PostgreSQL does not replay what was announced while the
// listener was disconnected.
func (c channelHandler) HandleBacklog(ctx context.Context, _ string, _ *pgx.Conn) error {
	defer c.hub.markListening()
	ctx, cancel := context.WithTimeout(ctx, dispatchTimeout)
	defer cancel()
	err := c.hub.closeRevokedSockets(ctx, c.hub.sockets.listAll())
	c.hub.requestRefetch()
	return err
}

// HandleNotification dispatches the events of one payload.
func (c channelHandler) HandleNotification(ctx context.Context, payload *pgconn.Notification, _ *pgx.Conn) error {
	if c.hub.sockets.isEmpty() {
		return nil
	}
	var events []notification.Event
	if err := json.Unmarshal([]byte(payload.Payload), &events); err != nil {
		return fmt.Errorf("decode events: %w", err)
	}
	ctx, cancel := context.WithTimeout(ctx, dispatchTimeout)
	defer cancel()
	var err error
	for _, event := range events {
		err = errors.Join(err, c.hub.dispatchEvent(ctx, event))
	}
	if err != nil {
		c.hub.requestRefetch()
	}
	return err
}

// requestRefetch tells every client that it may have missed messages.
func (h *Hub) requestRefetch() {
	for _, recipient := range h.sockets.listAll() {
		recipient.enqueue(readyMessage)
	}
}

func (h *Hub) dispatchEvent(ctx context.Context, event notification.Event) error {
	switch {
	case event.Revocation != nil:
		for _, candidate := range h.sockets.listByUsers(event.Revocation.UserID) {
			if event.Revocation.Includes(candidate.sessionID) {
				candidate.requestClose(closeUnauthenticated)
			}
		}
		return nil
	case event.Change != nil:
		return h.dispatchChange(ctx, *event.Change)
	default:
		return h.dispatchNotification(ctx, event.NotificationID)
	}
}

func (h *Hub) dispatchChange(ctx context.Context, change notification.Change) error {
	userIDs, err := change.ListRecipientIDs(ctx, h.DB)
	if err != nil {
		return err
	}
	message := api.SocketMessage{Type: api.SocketMessageTypeChange, Resource: &change.Resource}
	if change.ID != uuid.Nil {
		message.ID = &change.ID
	}
	return h.sendMessage(message, userIDs)
}

func (h *Hub) dispatchNotification(ctx context.Context, eventID uuid.UUID) error {
	deliveries, err := notification.ListDeliveries(ctx, h.DB, eventID, h.sockets.hasUser)
	if err != nil {
		return err
	}
	for _, delivery := range deliveries {
		message := api.SocketMessage{Type: api.SocketMessageTypeNotification, Notification: &delivery.Notification}
		if err := h.sendMessage(message, delivery.UserIDs); err != nil {
			return err
		}
	}
	return nil
}

// sendMessage encodes message once, and every queue shares the bytes.
func (h *Hub) sendMessage(message api.SocketMessage, userIDs []uuid.UUID) error {
	encoded, err := json.Marshal(message)
	if err != nil {
		return fmt.Errorf("encode %s message: %w", message.Type, err)
	}
	for _, recipient := range h.sockets.listByUsers(userIDs...) {
		recipient.enqueue(encoded)
	}
	return nil
}
