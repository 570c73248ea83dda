package document

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
)

const discardTimeout = 10 * time.Second

// DeleteDiscardedFiles deletes the files of deleted documents and of timed-out uploads, and marks
// those uploads as failed.
func (s *Service) DeleteDiscardedFiles(ctx context.Context) error {
	var storageKeys []uuid.UUID
	err := s.DB.WithContext(ctx).Table("unreferenced_files").
		Where("delete_after <= ?", s.Clock.Now()).Pluck("storage_key", &storageKeys).Error
	if err != nil {
		return fmt.Errorf("list unreferenced files: %w", err)
	}
	var failures []error
	for _, storageKey := range storageKeys {
		failures = append(failures, s.discardFile(ctx, storageKey))
	}
	return errors.Join(failures...)
}

// discardFilesOf deletes the files of deleted documents. An upload in progress discards its own.
func (s *Service) discardFilesOf(ctx context.Context, deleted []model.Document) {
	for _, stored := range deleted {
		if stored.Status == api.DocumentStatusUploaded {
			s.tryDiscardFile(ctx, stored.StorageKey)
		}
	}
}

// tryDiscardFile runs even if the client has disconnected. It only logs a failure, because
// DeleteDiscardedFiles retries.
func (s *Service) tryDiscardFile(ctx context.Context, storageKey uuid.UUID) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), discardTimeout)
	defer cancel()
	if err := s.discardFile(ctx, storageKey); err != nil {
		slog.ErrorContext(ctx, "discard file", "storage_key", storageKey, "error", err)
	}
}

// discardFile deletes a file only while its key is listed as unreferenced, so it is safe after a
// commit whose outcome is unknown.
func (s *Service) discardFile(ctx context.Context, storageKey uuid.UUID) error {
	if err := s.markUploadFailed(ctx, storageKey); err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		wasRegistered, err := unregisterFile(tx, storageKey)
		if err != nil || !wasRegistered {
			return err
		}
		return s.Files.Delete(ctx, storageKey)
	})
}

func (s *Service) markUploadFailed(ctx context.Context, storageKey uuid.UUID) error {
	return notification.RunTransaction(ctx, s.DB, s.Notifier, s.Clock.Now(), func(tx *gorm.DB, batch *notification.Batch) error {
		var failed []model.Document
		err := tx.Raw("UPDATE documents SET status = 'failed' WHERE storage_key = ? AND status = 'uploading' RETURNING *", storageKey).
			Scan(&failed).Error
		if err != nil {
			return fmt.Errorf("mark upload %s as failed: %w", storageKey, err)
		}
		for _, stored := range failed {
			batch.AddChange(api.ResourceDocument, stored.ID, notification.ToUsers(stored.UserID))
		}
		return nil
	})
}

func registerFile(db *gorm.DB, storageKey uuid.UUID, deleteAfter time.Time) error {
	if err := db.Exec("INSERT INTO unreferenced_files (storage_key, delete_after) VALUES (?, ?)", storageKey, deleteAfter).Error; err != nil {
		return fmt.Errorf("register unreferenced file %s: %w", storageKey, err)
	}
	return nil
}

// unregisterFile removes storageKey from unreferenced_files, and reports whether it was there.
func unregisterFile(tx *gorm.DB, storageKey uuid.UUID) (bool, error) {
	result := tx.Exec("DELETE FROM unreferenced_files WHERE storage_key = ?", storageKey)
	if result.Error != nil {
		return false, fmt.Errorf("unregister file %s: %w", storageKey, result.Error)
	}
	return result.RowsAffected == 1, nil
}
