package document

import (
	"cmp"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
)

// saveDocument writes the attempt's document with the given status and returns the stored row.
// A document that is already uploaded is returned unchanged.
func saveDocument(tx *gorm.DB, attempt *uploadAttempt, status api.DocumentStatus, now time.Time) (documentRow, error) {
	if err := database.LockActor(tx, attempt.actor); err != nil {
		return documentRow{}, err
	}
	draft := attempt.buildDocument(status, now)
	existing, isFound, err := findDocument(tx, draft, now)
	switch {
	case err != nil || existing.Status == api.DocumentStatusUploaded:
		return existing, err
	case !isFound && attempt.isReserved:
		// The owner deleted the document during the upload.
		return documentRow{}, apperror.NotFound()
	}
	if err := checkDocumentLimit(tx, draft, attempt.form.replacesID); err != nil {
		return documentRow{}, err
	}

	if isFound {
		err = tx.Select("type", "storage_key", "mime", "size_bytes", "expires_on", "status").Updates(&draft).Error
	} else {
		err = tx.Create(&draft).Error
	}
	if database.ViolatesConstraint(err, "documents_pkey") {
		return documentRow{}, apperror.Conflict(api.ErrorCodeIDConflict)
	}
	if err != nil {
		return documentRow{}, fmt.Errorf("save document %s: %w", draft.ID, err)
	}
	saved, _, err := findDocument(tx, draft, now)
	return saved, err
}

func (a *uploadAttempt) buildDocument(status api.DocumentStatus, now time.Time) model.Document {
	return model.Document{
		ID:         *cmp.Or(a.form.id, new(model.NewID())),
		UserID:     a.actor.UserID,
		Type:       a.form.documentType,
		StorageKey: a.storageKey,
		Mime:       a.file.mime,
		SizeBytes:  a.file.sizeBytes,
		ExpiresOn:  a.form.expiresOn,
		Status:     status,
		CreatedAt:  now,
	}
}

func findDocument(tx *gorm.DB, draft model.Document, now time.Time) (row documentRow, isFound bool, err error) {
	result := selectDocumentRows(tx, draft.UserID, now).Where("documents.id = ?", draft.ID).Scan(&row)
	if result.Error != nil {
		return row, false, fmt.Errorf("get document %s: %w", draft.ID, result.Error)
	}
	return row, result.RowsAffected == 1, nil
}

// checkDocumentLimit does not count the replaced document, so a full account can still renew one.
func checkDocumentLimit(tx *gorm.DB, draft model.Document, replacesID uuid.UUID) error {
	var otherCount int64
	err := tx.Model(&model.Document{}).Where("user_id = ? AND id NOT IN (?, ?)", draft.UserID, draft.ID, replacesID).Count(&otherCount).Error
	if err != nil {
		return fmt.Errorf("count documents of user %s: %w", draft.UserID, err)
	}
	if otherCount >= maxDocumentsPerAccount {
		return apperror.Conflict(api.ErrorCodeDocumentLimitReached)
	}
	return nil
}
