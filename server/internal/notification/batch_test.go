package notification_test

import (
	"context"
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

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

func TestSimultaneousAnnouncementsAreEachDeliveredOnce(t *testing.T) {
	f := newFixture(t)
	socket := f.OpenSocket(f.nurse.Token)
	notifier := &notification.PostgresNotifier{DB: f.DB}
	expectedIDs := make([]uuid.UUID, 20)
	var group errgroup.Group

	for index := range expectedIDs {
		expectedIDs[index] = model.NewID()
		change := notification.Change{Resource: api.ResourceOffer, ID: expectedIDs[index], Audience: notification.ToUsers(f.nurse.ID)}
		group.Go(func() error { return notifier.Announce(t.Context(), []notification.Event{{Change: &change}}) })
	}

	require.NoError(t, group.Wait())
	var receivedIDs []uuid.UUID
	for range expectedIDs {
		receivedIDs = append(receivedIDs, *socket.ReadNext().ID)
	}
	assert.ElementsMatch(t, expectedIDs, receivedIDs)
}

func TestAnnouncementSucceedsAfterAFailedOne(t *testing.T) {
	f := newFixture(t)
	notifier := &notification.PostgresNotifier{DB: f.DB}
	events := []notification.Event{{NotificationID: model.NewID()}}
	cancelledCtx, cancel := context.WithCancel(t.Context())
	cancel()
	require.Error(t, notifier.Announce(cancelledCtx, events))

	assert.NoError(t, notifier.Announce(t.Context(), events))
}
