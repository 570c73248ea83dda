package realtime

import (
	"bufio"
	"net"
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/synctest"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/model"
)

// These tests run on synctest's virtual time, over an unbuffered in-memory connection.

type pipeResponseWriter struct {
	http.ResponseWriter
	connection net.Conn
}

func (w pipeResponseWriter) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	return w.connection, bufio.NewReadWriter(bufio.NewReader(w.connection), bufio.NewWriter(w.connection)), nil
}

// servePipe returns both ends of a socket, and a channel that is closed once the server has closed it.
func servePipe(t *testing.T) (served *socket, client *websocket.Conn, closed <-chan struct{}) {
	serverEnd, clientEnd := net.Pipe()
	clients := make(chan *websocket.Conn)
	go func() {
		dialer := websocket.Dialer{NetDial: func(string, string) (net.Conn, error) { return clientEnd, nil }}
		connection, response, err := dialer.Dial("ws://127.0.0.1/ws", nil)
		if assert.NoError(t, err) {
			assert.NoError(t, response.Body.Close())
		}
		clients <- connection
	}()
	request, err := http.ReadRequest(bufio.NewReader(serverEnd))
	require.NoError(t, err)
	connection, err := upgrader.Upgrade(pipeResponseWriter{httptest.NewRecorder(), serverEnd}, request, nil)
	require.NoError(t, err)

	served, done := newSocket(connection, model.Actor{}), make(chan struct{})
	go served.discardMessages()
	go func() {
		defer close(done)
		served.writeMessages(nil)
	}()
	t.Cleanup(func() {
		_ = clientEnd.Close()
		<-done
	})
	return served, <-clients, done
}

func readUntilClosed(client *websocket.Conn) {
	for {
		if _, _, err := client.ReadMessage(); err != nil {
			return
		}
	}
}

func TestIdleSocketThatAnswersPingsStaysOpen(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		served, client, _ := servePipe(t)
		go readUntilClosed(client)

		time.Sleep(time.Hour)

		assert.False(t, served.isClosing())
	})
}

func TestSocketWithoutPongIsClosed(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		_, client, closed := servePipe(t)
		client.SetPingHandler(func(string) error { return nil })
		go readUntilClosed(client)
		openedAt := time.Now()

		<-closed

		assert.Equal(t, 75*time.Second, time.Since(openedAt))
	})
}

func TestSocketThatStopsReadingIsClosed(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		served, _, closed := servePipe(t)
		stalledAt := time.Now()

		served.enqueue(readyMessage)
		<-closed

		assert.Equal(t, 10*time.Second, time.Since(stalledAt))
	})
}
