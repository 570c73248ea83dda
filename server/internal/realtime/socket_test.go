package realtime

import (
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"wardline/server/internal/model"
)

func TestFullQueueClosesTheSocketWithoutBlocking(t *testing.T) {
	stalled := newSocket(nil, model.Actor{})

	for range queueCapacity + 1 {
		stalled.enqueue(readyMessage)
	}

	assert.Equal(t, websocket.CloseTryAgainLater, stalled.closeCode)
}
