package notification

import (
	"fmt"

	"github.com/google/uuid"

	"wardline/server/internal/api"
)

// DeleteInboxes deletes every notification of userIDs. It locks them in the order of MarkRead.
func (b *Batch) DeleteInboxes(userIDs ...uuid.UUID) error {
	err := b.tx.Exec(`
		DELETE FROM notifications WHERE (user_id, event_id) IN (
			SELECT user_id, event_id FROM notifications WHERE user_id IN ? ORDER BY user_id, event_id FOR UPDATE
		)`, userIDs).Error
	if err != nil {
		return fmt.Errorf("delete inboxes of %d users: %w", len(userIDs), err)
	}
	b.AddChange(api.ResourceNotification, uuid.Nil, ToUsers(userIDs...))
	return nil
}
