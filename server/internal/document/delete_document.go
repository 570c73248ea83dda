package document

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wardline/server/internal/apperror"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
)

// Delete deletes one of the caller's documents, in any status, and its file.
func (s *Service) Delete(ctx context.Context, actor model.Actor, documentID uuid.UUID) error {
	var deleted []model.Document
	now := s.Clock.Now()
	err := notification.RunTransaction(ctx, s.DB, s.Notifier, now, func(tx *gorm.DB, batch *notification.Batch) error {
		err := database.LockActor(tx, actor)
		if err != nil {
			return err
		}
		deleted, err = deleteDocuments(tx, gorm.Expr("user_id = ? AND id = ?", actor.UserID, documentID), now)
		if err != nil {
			return err
		}
		if len(deleted) == 0 {
			return apperror.NotFound()
		}
		return announceChange(tx, batch, actor.UserID, documentID)
	})
	if err != nil {
		return err
	}
	s.discardFilesOf(ctx, deleted)
	return nil
}

// DeleteAllByOwner deletes a professional's documents. DeleteDiscardedFiles then deletes their files.
func DeleteAllByOwner(tx *gorm.DB, ownerID uuid.UUID, now time.Time) error {
	_, err := deleteDocuments(tx, gorm.Expr("user_id = ?", ownerID), now)
	return err
}

// deleteDocuments deletes the matching rows and lists their files as unreferenced. The file of an
// unfinished upload is listed already.
func deleteDocuments(tx *gorm.DB, condition clause.Expr, now time.Time) ([]model.Document, error) {
	var deleted []model.Document
	err := tx.Raw(`
		WITH deleted AS (DELETE FROM documents WHERE ? RETURNING *),
		listed AS (
			INSERT INTO unreferenced_files (storage_key, delete_after)
			SELECT storage_key, ? FROM deleted WHERE status = 'uploaded')
		SELECT * FROM deleted`, condition, now).Scan(&deleted).Error
	if err != nil {
		return nil, fmt.Errorf("delete documents: %w", err)
	}
	return deleted, nil
}
