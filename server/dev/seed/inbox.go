package seed

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/notification"
)

const (
	maxInboxEntryAge = 10 * day
	maxUnreadAge     = 4 * time.Hour
)

type inboxEntry struct {
	createdAt time.Time
	write     func(batch *notification.Batch) error
}

func (d *dataset) notifyUser(userID uuid.UUID, createdAt time.Time, content notification.Content) {
	d.addInboxEntry(createdAt, func(batch *notification.Batch) error { return batch.NotifyUsers(content, userID) })
}

func (d *dataset) notifyManagers(institutionID uuid.UUID, createdAt time.Time, content notification.Content) {
	d.addInboxEntry(createdAt, func(batch *notification.Batch) error { return batch.NotifyManagers(institutionID, content) })
}

func (d *dataset) addInboxEntry(createdAt time.Time, write func(batch *notification.Batch) error) {
	if d.now.Sub(createdAt) <= maxInboxEntryAge {
		d.inboxEntries = append(d.inboxEntries, inboxEntry{createdAt, write})
	}
}

// insertInboxEntries writes chronologically, because the inbox is ordered by insertion.
func (d *dataset) insertInboxEntries(ctx context.Context, tx *gorm.DB) error {
	slices.SortStableFunc(d.inboxEntries, func(a, b inboxEntry) int { return a.createdAt.Compare(b.createdAt) })
	for _, entry := range d.inboxEntries {
		err := notification.RunTransaction(ctx, tx, discardingNotifier{}, entry.createdAt,
			func(_ *gorm.DB, batch *notification.Batch) error { return entry.write(batch) })
		if err != nil {
			return err
		}
	}
	return tx.Exec("UPDATE notifications SET mail_due_at = NULL, read_at = CASE WHEN created_at < ? THEN created_at END",
		d.now.Add(-maxUnreadAge)).Error
}

type discardingNotifier struct{}

func (discardingNotifier) Announce(context.Context, []notification.Event) error { return nil }
