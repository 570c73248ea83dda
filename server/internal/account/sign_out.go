package account

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"wardline/server/internal/model"
	"wardline/server/internal/notification"
)

// SignOut revokes the caller's session, with its device token and its WebSockets.
func (s *Service) SignOut(ctx context.Context, actor model.Actor) error {
	return notification.RunTransaction(ctx, s.DB, s.Notifier, s.Clock.Now(), func(tx *gorm.DB, batch *notification.Batch) error {
		if err := tx.Where("id = ?", actor.SessionID).Delete(&model.Session{}).Error; err != nil {
			return fmt.Errorf("delete session %s: %w", actor.SessionID, err)
		}
		batch.RevokeSession(actor.UserID, actor.SessionID)
		return nil
	})
}
