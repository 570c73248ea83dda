package testsupport

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
)

const socketReadTimeout = 20 * time.Second

// Socket is a client of GET /ws.
type Socket struct {
	*websocket.Conn
	t testing.TB
}

// DialSocket connects and sends token, without waiting for the answer.
func (s *Server) DialSocket(token string) *Socket {
	s.T.Helper()
	connection, response, err := websocket.DefaultDialer.Dial("ws"+strings.TrimPrefix(s.URL, "http")+"/ws", nil)
	require.NoError(s.T, err)
	require.NoError(s.T, response.Body.Close())
	s.T.Cleanup(func() { _ = connection.Close() })
	require.NoError(s.T, connection.WriteJSON(map[string]string{"token": token}))
	return &Socket{Conn: connection, t: s.T}
}

// OpenSocket returns an authenticated socket whose ready message has been read.
func (s *Server) OpenSocket(token string) *Socket {
	s.T.Helper()
	socket := s.DialSocket(token)
	require.Equal(s.T, api.SocketMessageTypeReady, socket.ReadNext().Type)
	return socket
}

// ReadNext returns the next message.
func (s *Socket) ReadNext() api.SocketMessage {
	s.t.Helper()
	var message api.SocketMessage
	require.NoError(s.t, s.SetReadDeadline(time.Now().Add(socketReadTimeout)))
	require.NoError(s.t, s.ReadJSON(&message))
	return message
}

// ReadNotification skips to the next notification.
func (s *Socket) ReadNotification() api.Notification {
	s.t.Helper()
	for {
		if message := s.ReadNext(); message.Notification != nil {
			return *message.Notification
		}
	}
}

// ReadChange skips to the next change of resource.
func (s *Socket) ReadChange(resource api.Resource) api.SocketMessage {
	s.t.Helper()
	for {
		if message := s.ReadNext(); message.Resource != nil && *message.Resource == resource {
			return message
		}
	}
}

// ReadCloseCode skips every message and returns the code with which the server closes the socket.
func (s *Socket) ReadCloseCode() int {
	s.t.Helper()
	err := s.SetReadDeadline(time.Now().Add(socketReadTimeout))
	for err == nil {
		_, _, err = s.ReadMessage()
	}
	var closeError *websocket.CloseError
	require.ErrorAs(s.t, err, &closeError)
	return closeError.Code
}
