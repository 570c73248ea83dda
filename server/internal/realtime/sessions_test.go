package realtime_test

import (
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"wardline/server/internal/realtime"
)

func TestPeriodicCheckClosesOnlyExpiredSessions(t *testing.T) {
	f := newFixture(t)
	expired, valid := f.OpenSocket(f.nurse.Token), f.OpenSocket(f.manager.Token)
	f.Exec("UPDATE sessions SET expires_at = ? WHERE user_id = ?", f.Clock.Now(), f.nurse.ID)
	ticks := make(chan time.Time)
	go realtime.CheckSessionsOnTick(f.App.Services.Realtime, t.Context(), ticks)

	ticks <- f.Clock.Now()

	assert.Equal(t, closeUnauthenticated, expired.ReadCloseCode())
	f.requireNoMessage(f.manager, valid)
}

func TestSeventeenthSocketOfAccountClosesItsOldest(t *testing.T) {
	f := newFixture(t)
	oldest, second := f.OpenSocket(f.nurse.Token), f.OpenSocket(f.nurse.Token)

	for range 15 {
		f.OpenSocket(f.nurse.Token)
	}

	assert.Equal(t, websocket.CloseTryAgainLater, oldest.ReadCloseCode())
	f.requireNoMessage(f.nurse, second)
}
