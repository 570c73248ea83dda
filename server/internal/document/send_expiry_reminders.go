package document

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/database"
	"wardline/server/internal/notification"
)

const reminderBatchSize = 200

const claimRemindersSQL = `
WITH due AS (
	SELECT documents.id, validity
	FROM documents
	JOIN users ON users.id = documents.user_id,
	LATERAL get_document_validity(expires_on, time_zone, ?) AS validity
	WHERE ? AND notified_validity <> 'expired' AND notified_validity <> validity
	LIMIT ?
	FOR NO KEY UPDATE OF documents SKIP LOCKED
)
UPDATE documents SET notified_validity = due.validity FROM due WHERE documents.id = due.id
RETURNING documents.*, due.validity`

// SendExpiryReminders notifies each owner once when a document becomes expiring, and once when it expires.
func (s *Service) SendExpiryReminders(ctx context.Context) error {
	for {
		reminderCount, err := s.sendReminderBatch(ctx)
		if err != nil || reminderCount < reminderBatchSize {
			return err
		}
	}
}

func (s *Service) sendReminderBatch(ctx context.Context) (int, error) {
	now := s.Clock.Now()
	var rows []documentRow
	err := notification.RunTransaction(ctx, s.DB, s.Notifier, now, func(tx *gorm.DB, batch *notification.Batch) error {
		if err := database.UseCustomPlans(tx); err != nil {
			return err
		}
		if err := tx.Raw(claimRemindersSQL, now, BuildExpiryCondition(now), reminderBatchSize).Scan(&rows).Error; err != nil {
			return fmt.Errorf("claim expiry reminders: %w", err)
		}
		for _, row := range rows {
			notificationType := api.NotificationTypeDocumentExpiring
			if row.Validity == api.DocumentValidityExpired {
				notificationType = api.NotificationTypeDocumentExpired
			}
			if err := batch.NotifyUsers(notification.NewDocumentContent(notificationType, row.Document), row.UserID); err != nil {
				return err
			}
			batch.AddChange(api.ResourceDocument, row.ID, notification.ToUsers(row.UserID))
		}
		return nil
	})
	return len(rows), err
}
