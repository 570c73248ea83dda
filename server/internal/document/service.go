// Package document stores professionals' documents and decides who reads them.
//
// The database and the file store cannot commit together. So the unreferenced_files table lists
// every key that may exist in the store without an uploaded document: a key is listed before its
// file is written, and again when its document is deleted. Whatever a crash leaves is in that table.
package document

import (
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/clock"
	"wardline/server/internal/filestore"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
	"wardline/server/internal/profile"
)

// Service holds the dependencies of the document operations.
type Service struct {
	DB       *gorm.DB
	Clock    clock.Clock
	Files    filestore.FileStore
	Notifier notification.Notifier
}

var extensionsByMime = map[string]string{
	"application/pdf": ".pdf",
	"image/jpeg":      ".jpg",
	"image/png":       ".png",
}

// GetFileName returns the name under which a document is downloaded.
func GetFileName(stored model.Document) string {
	return string(stored.Type) + extensionsByMime[stored.Mime]
}

// documentRow is a document with its validity in its owner's time zone.
type documentRow struct {
	model.Document
	Validity api.DocumentValidity
}

func selectDocumentRows(db *gorm.DB, ownerID uuid.UUID, now time.Time) *gorm.DB {
	return db.Table("documents").
		Select("documents.*, get_document_validity(documents.expires_on, users.time_zone, ?) AS validity", now).
		Joins("JOIN users ON users.id = documents.user_id").
		Where("documents.user_id = ?", ownerID).
		Order("documents.created_at DESC, documents.id DESC")
}

func (r documentRow) toAPI() api.Document {
	result := api.Document{
		ID:        r.ID,
		UserID:    r.UserID,
		Type:      r.Type,
		Mime:      r.Mime,
		SizeBytes: r.SizeBytes,
		Validity:  r.Validity,
		Status:    r.Status,
		CreatedAt: r.CreatedAt,
	}
	if r.ExpiresOn != nil {
		result.ExpiresOn = new(r.ExpiresOn.Format(time.DateOnly))
	}
	return result
}

// wrapStoreFailure returns a 503 that keeps its cause for the request's log entry.
func wrapStoreFailure(cause error) error {
	return fmt.Errorf("%w: %w", apperror.New(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable), cause)
}

func announceChange(tx *gorm.DB, batch *notification.Batch, ownerID, documentID uuid.UUID) error {
	batch.AddChange(api.ResourceDocument, documentID, notification.ToUsers(ownerID))
	return profile.AnnounceChange(tx, batch, ownerID)
}
