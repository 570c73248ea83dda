package realtime

import (
	"context"
	"encoding/json"
	"net/http"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/model"
)

const (
	authenticationTimeout = 10 * time.Second
	maxClientMessageBytes = 4096
)

var upgrader = websocket.Upgrader{
	HandshakeTimeout: writeTimeout,
	ReadBufferSize:   512,
	WriteBufferSize:  1024,
	WriteBufferPool:  &sync.Pool{},
	// The token is in the first message and not in a cookie, so another origin gains nothing.
	CheckOrigin: func(*http.Request) bool { return true },
	// Accept returns the refusal, so that it is written as a problem response.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

// Accept upgrades the request and authenticates the socket. It returns once the socket is served
// by its own goroutines, which frees the request's stack and buffers. An error means that the
// request is not a WebSocket handshake.
func (h *Hub) Accept(writer http.ResponseWriter, request *http.Request) error {
	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return apperror.Malformed()
	}
	ctx, cancel := context.WithTimeout(request.Context(), authenticationTimeout)
	defer cancel()

	actor, err := h.authenticateConnection(ctx, connection)
	switch {
	case apperror.HasCode(err, api.ErrorCodeUnauthenticated):
		closeConnection(connection, closeUnauthenticated)
	case err != nil:
		// 4401 signs the user out, so a timeout or a database failure must not use it.
		closeConnection(connection, websocket.CloseTryAgainLater)
	default:
		h.serveSocket(ctx, newSocket(connection, actor))
	}
	return nil
}

func (h *Hub) authenticateConnection(ctx context.Context, connection *websocket.Conn) (model.Actor, error) {
	connection.SetReadLimit(maxClientMessageBytes)
	if err := connection.SetReadDeadline(time.Now().Add(authenticationTimeout)); err != nil {
		return model.Actor{}, err
	}
	_, encoded, err := connection.ReadMessage()
	if err != nil {
		return model.Actor{}, err
	}
	var credentials struct {
		Token string `json:"token"`
	}
	if json.Unmarshal(encoded, &credentials) != nil {
		return model.Actor{}, apperror.Unauthenticated()
	}
	select {
	case <-h.listening:
		return h.Authenticate(ctx, credentials.Token)
	case <-ctx.Done():
		return model.Actor{}, ctx.Err()
	}
}

func (h *Hub) serveSocket(ctx context.Context, accepted *socket) {
	accepted.enqueue(readyMessage)
	h.sockets.add(accepted)
	// A revocation announced between authentication and registration did not find this socket.
	if err := h.closeRevokedSockets(ctx, []*socket{accepted}); err != nil {
		accepted.requestClose(websocket.CloseTryAgainLater)
	}
	go accepted.discardMessages()
	go func() {
		defer h.sockets.remove(accepted)
		accepted.writeMessages(h.stopped)
	}()
}
