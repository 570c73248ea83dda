package notification_test

import (
	"context"
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/api"
	"wardline/server/internal/app"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
)

type failingNotifier struct{}

func (failingNotifier) Announce(context.Context, []notification.Event) error {
	return errors.New("injected announcement failure")
}

func TestFailedAnnouncementDoesNotFailTheAction(t *testing.T) {
	f := newFixture(t, func(dependencies *app.Dependencies) { dependencies.Notifier = failingNotifier{} })

	f.publishTuesdayOffer()

	assert.Len(t, listInbox(f.nurse), 1)
}

func TestRolledBackBatchIsNotAnnounced(t *testing.T) {
	f := newFixture(t)
	socket := f.OpenSocket(f.nurse.Token)

	require.Error(t, f.runBatch(func(batch *notification.Batch) error {
		batch.AddChange(api.ResourceDocument, uuid.Nil, notification.ToUsers(f.nurse.ID))
		return errors.New("injected operation failure")
	}))

	require.NoError(t, f.runBatch(func(batch *notification.Batch) error {
		batch.AddChange(api.ResourceAccount, uuid.Nil, notification.ToUsers(f.nurse.ID))
		return nil
	}))
	assert.Equal(t, api.ResourceAccount, *socket.ReadNext().Resource)
}

func TestBatchLargerThanOnePayloadIsAnnouncedInOrder(t *testing.T) {
	f := newFixture(t)
	socket := f.OpenSocket(f.nurse.Token)
	userIDs := append(make([]uuid.UUID, 500), f.nurse.ID)
	changedIDs := []uuid.UUID{model.NewID(), model.NewID(), model.NewID()}

	require.NoError(t, f.runBatch(func(batch *notification.Batch) error {
		for _, id := range changedIDs {
			batch.AddChange(api.ResourceOffer, id, notification.ToUsers(userIDs...))
		}
		return nil
	}))

	assert.Equal(t, changedIDs, []uuid.UUID{*socket.ReadNext().ID, *socket.ReadNext().ID, *socket.ReadNext().ID})
}
