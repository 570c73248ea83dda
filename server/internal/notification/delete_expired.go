package notification

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"wardline/server/internal/database"
)

const retentionPeriod = 90 * 24 * time.Hour

// DeleteExpired deletes the notifications older than retentionPeriod. It leaves locked rows to its next run.
func (s *Service) DeleteExpired(ctx context.Context) error {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.UseCustomPlans(tx); err != nil {
			return err
		}
		return tx.Exec(`
			DELETE FROM notifications WHERE (user_id, event_id) IN (
				SELECT user_id, event_id FROM notifications WHERE created_at < ? FOR UPDATE SKIP LOCKED
			)`, s.Clock.Now().Add(-retentionPeriod)).Error
	})
	if err != nil {
		return fmt.Errorf("delete expired notifications: %w", err)
	}
	return nil
}
