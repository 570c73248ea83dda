package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
)

// MarkRead marks one of the actor's notifications as read, or all if notificationID is nil, and
// cancels their pending mail. An unknown notificationID has no effect.
func (s *Service) MarkRead(ctx context.Context, actor model.Actor, notificationID *uuid.UUID) error {
	now := s.Clock.Now()
	return RunTransaction(ctx, s.DB, s.Notifier, now, func(tx *gorm.DB, batch *Batch) error {
		// Locking in one order keeps two simultaneous requests from deadlocking.
		unreadIDs := tx.Table("notifications").Select("event_id").Where("user_id = ? AND read_at IS NULL", actor.UserID).
			Order("event_id").Clauses(database.ForNoKeyUpdate)
		if notificationID != nil {
			unreadIDs = unreadIDs.Where("event_id = ?", *notificationID)
		}
		result := tx.Exec("UPDATE notifications SET read_at = ?, mail_due_at = NULL WHERE user_id = ? AND event_id IN (?)",
			now, actor.UserID, unreadIDs)
		if result.Error != nil {
			return fmt.Errorf("mark notifications of user %s as read: %w", actor.UserID, result.Error)
		}
		if result.RowsAffected > 0 {
			batch.AddChange(api.ResourceNotification, uuid.Nil, ToUsers(actor.UserID))
		}
		return nil
	})
}
