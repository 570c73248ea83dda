package notification

import (
	"context"
	"log/slog"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
)

// maxUserIDsPerChange keeps one encoded event below maxPayloadBytes.
const maxUserIDsPerChange = 100

// Batch writes a transaction's notifications and collects the events to announce after its commit.
type Batch struct {
	tx     *gorm.DB
	now    time.Time
	events []Event
}

// RunTransaction runs operation in a transaction and announces its batch after the commit.
// A failed announcement is logged and not returned: the inbox rows are already stored.
func RunTransaction(ctx context.Context, db *gorm.DB, notifier Notifier, now time.Time, operation func(tx *gorm.DB, batch *Batch) error) error {
	batch := &Batch{now: now}
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		batch.tx = tx
		return operation(tx, batch)
	})
	if err != nil || len(batch.events) == 0 {
		return err
	}
	// A client that disconnects after the commit must not cancel the announcement.
	if err := notifier.Announce(context.WithoutCancel(ctx), batch.events); err != nil {
		slog.ErrorContext(ctx, "announce events", "event_count", len(batch.events), "error", err)
	}
	return nil
}

// AddChange makes the audience's open screens refetch resource, without an inbox row.
// id is uuid.Nil if several rows changed.
func (b *Batch) AddChange(resource api.Resource, id uuid.UUID, audience Audience) {
	if audience.InstitutionID != uuid.Nil {
		b.events = append(b.events, Event{Change: &Change{Resource: resource, ID: id, Audience: audience}})
		return
	}
	for userIDs := range slices.Chunk(audience.UserIDs, maxUserIDsPerChange) {
		b.events = append(b.events, Event{Change: &Change{Resource: resource, ID: id, Audience: ToUsers(userIDs...)}})
	}
}

// RevokeSession closes the sockets of one session on every replica.
func (b *Batch) RevokeSession(userID, sessionID uuid.UUID) {
	b.events = append(b.events, Event{Revocation: &Revocation{UserID: userID, SessionID: &sessionID}})
}

// RevokeUserSessions closes a user's sockets on every replica, except those of keptSessionID if it is not nil.
func (b *Batch) RevokeUserSessions(userID uuid.UUID, keptSessionID *uuid.UUID) {
	b.events = append(b.events, Event{Revocation: &Revocation{UserID: userID, KeptSessionID: keptSessionID}})
}
