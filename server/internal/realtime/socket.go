package realtime

import (
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"wardline/server/internal/model"
)

// closeUnauthenticated is the close code for an invalid, expired or revoked session.
const closeUnauthenticated = 4401

const (
	queueCapacity = 128
	writeTimeout  = 10 * time.Second
	pingInterval  = 30 * time.Second
	pongTimeout   = 75 * time.Second
)

// socket is an authenticated connection. Only writeMessages writes to it, so a client that stops
// reading blocks nothing else.
type socket struct {
	connection *websocket.Conn
	userID     uuid.UUID
	sessionID  uuid.UUID
	queue      chan []byte

	closeOnce sync.Once
	closing   chan struct{}
	closeCode int
}

func newSocket(connection *websocket.Conn, actor model.Actor) *socket {
	return &socket{
		connection: connection,
		userID:     actor.UserID,
		sessionID:  actor.SessionID,
		queue:      make(chan []byte, queueCapacity),
		closing:    make(chan struct{}),
	}
}

// enqueue never blocks. A full queue closes the socket, and the client refetches when it reconnects.
func (s *socket) enqueue(message []byte) {
	select {
	case s.queue <- message:
	default:
		s.requestClose(websocket.CloseTryAgainLater)
	}
}

// requestClose never blocks. The first code is the one that the client receives.
func (s *socket) requestClose(code int) {
	s.closeOnce.Do(func() {
		s.closeCode = code
		close(s.closing)
	})
}

func (s *socket) isClosing() bool {
	select {
	case <-s.closing:
		return true
	default:
		return false
	}
}

// writeMessages writes the queue and the pings, then closes the connection.
func (s *socket) writeMessages(hubStopped <-chan struct{}) {
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()
	for !s.isClosing() {
		select {
		case message := <-s.queue:
			s.write(websocket.TextMessage, message)
		case <-pingTicker.C:
			s.write(websocket.PingMessage, nil)
		case <-hubStopped:
			s.requestClose(websocket.CloseGoingAway)
		case <-s.closing:
		}
	}
	closeConnection(s.connection, s.closeCode)
}

func (s *socket) write(messageType int, message []byte) {
	// A select chooses at random among ready cases, and a revoked session must receive nothing more.
	if s.isClosing() {
		return
	}
	if s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)) != nil || s.connection.WriteMessage(messageType, message) != nil {
		s.requestClose(websocket.CloseGoingAway)
	}
}

// discardMessages reads until the connection fails, because reading processes pongs and close frames.
func (s *socket) discardMessages() {
	extendDeadline := func(string) error { return s.connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	s.connection.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = s.connection.NextReader()
	}
	s.requestClose(websocket.CloseGoingAway)
}

// closeConnection ignores errors, which only mean that the client is already gone.
func closeConnection(connection *websocket.Conn, code int) {
	_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(writeTimeout))
	_ = connection.Close()
}
