package notification_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
)

// announceTogether announces each of changedIDs in its own call, queued in order behind one statement.
func (f fixture) announceTogether(ctx context.Context, changedIDs ...uuid.UUID) {
	notifier := &notification.PostgresNotifier{DB: f.DB}
	resumeSending := notifier.PauseSending()
	var group errgroup.Group
	for index, id := range changedIDs {
		change := notification.Change{Resource: api.ResourceOffer, ID: id, Audience: notification.ToUsers(f.nurse.ID)}
		group.Go(func() error { return notifier.Announce(ctx, []notification.Event{{Change: &change}}) })
		require.Eventually(f.T, func() bool { return notifier.CountQueuedEvents() > index }, time.Minute, time.Millisecond)
	}
	resumeSending()
	require.NoError(f.T, group.Wait())
}

func TestQueuedAnnouncementsShareOneStatement(t *testing.T) {
	f := newFixture(t)
	requestCtx := context.WithValue(t.Context(), http.ServerContextKey, &http.Server{})

	statementCount := f.CountStatements(func() { f.announceTogether(requestCtx, model.NewID(), model.NewID(), model.NewID()) })

	assert.Equal(t, 1, statementCount)
}

func TestQueuedAnnouncementsAreDeliveredOnceInOrder(t *testing.T) {
	f := newFixture(t)
	socket := f.OpenSocket(f.nurse.Token)
	changedIDs := []uuid.UUID{model.NewID(), model.NewID(), model.NewID()}

	f.announceTogether(t.Context(), changedIDs[0], changedIDs[1])
	f.announceTogether(t.Context(), changedIDs[2])

	assert.Equal(t, changedIDs, []uuid.UUID{*socket.ReadNext().ID, *socket.ReadNext().ID, *socket.ReadNext().ID})
}

func TestCancelledCallerDoesNotDropTheGroup(t *testing.T) {
	f := newFixture(t)
	socket := f.OpenSocket(f.nurse.Token)
	cancelledCtx, cancel := context.WithCancel(t.Context())
	cancel()
	changedID := model.NewID()

	f.announceTogether(cancelledCtx, changedID)

	assert.Equal(t, changedID, *socket.ReadNext().ID)
}
