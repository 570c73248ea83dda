package document

import (
	"context"
	"errors"
	"fmt"
	"mime/multipart"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
)

const (
	maxDocumentsPerAccount = 50
	// uploadTimeout exceeds the HTTP server's read timeout, so only an upload whose process died reaches it.
	uploadTimeout = 15 * time.Minute
)

var errUploadTimedOut = fmt.Errorf("upload exceeded %s", uploadTimeout)

// uploadAttempt is one request. Attempts for one document have different storage keys, so a retry
// need not wait for a stalled attempt: the first to finish is kept.
type uploadAttempt struct {
	actor      model.Actor
	storageKey uuid.UUID
	form       *uploadForm
	file       *uploadedFile
	// isReserved is whether a row existed for the document before its file was stored.
	isReserved bool
}

// Upload streams a multipart body into the file store and saves its document. If the store fails,
// the document is saved as failed, and a request with the same id retries it.
func (s *Service) Upload(ctx context.Context, actor model.Actor, parts *multipart.Reader) (api.Document, error) {
	form := &uploadForm{parts: parts}
	file, err := form.readLeadingFields()
	if err != nil {
		return api.Document{}, err
	}
	attempt := &uploadAttempt{actor: actor, storageKey: model.NewID(), form: form, file: file}
	if err := s.beginUpload(ctx, attempt); err != nil {
		return api.Document{}, err
	}

	saved, err := s.receiveFile(ctx, attempt)
	if isPermanentRefusal(err) {
		err = errors.Join(err, s.deleteReservation(ctx, attempt))
	}
	if errors.Is(err, errUploadTimedOut) {
		// The file may have been written after the cleanup job deleted its key.
		err = errors.Join(err, registerFile(s.DB.WithContext(context.WithoutCancel(ctx)), attempt.storageKey, s.Clock.Now()))
	}
	if err != nil || saved.StorageKey != attempt.storageKey {
		s.tryDiscardFile(ctx, attempt.storageKey)
	}
	return saved.toAPI(), err
}

// beginUpload lists the storage key and, if the leading fields identify the document, saves it as uploading.
func (s *Service) beginUpload(ctx context.Context, attempt *uploadAttempt) error {
	now := s.Clock.Now()
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if attempt.form.id != nil && attempt.form.documentType != "" {
			_, err := saveDocument(tx, attempt, api.DocumentStatusUploading, now)
			// The limit is decided at the end, because replacesId may follow the file.
			if err != nil && !apperror.HasCode(err, api.ErrorCodeDocumentLimitReached) {
				return err
			}
			attempt.isReserved = err == nil
		}
		return registerFile(tx, attempt.storageKey, now.Add(uploadTimeout))
	})
}

func (s *Service) receiveFile(ctx context.Context, attempt *uploadAttempt) (documentRow, error) {
	storeErr := s.Files.Put(ctx, attempt.storageKey, attempt.file)
	if attempt.file.readErr != nil {
		return documentRow{}, attempt.file.readErr
	}
	if err := attempt.form.readTrailingFields(); err != nil {
		return documentRow{}, err
	}
	if storeErr == nil {
		return s.finishUpload(ctx, attempt, api.DocumentStatusUploaded)
	}
	saved, err := s.finishUpload(ctx, attempt, api.DocumentStatusFailed)
	if err == nil && saved.Status == api.DocumentStatusFailed {
		return saved, wrapStoreFailure(storeErr)
	}
	return saved, err
}

func (s *Service) finishUpload(ctx context.Context, attempt *uploadAttempt, status api.DocumentStatus) (documentRow, error) {
	var saved documentRow
	var replaced []model.Document
	now := s.Clock.Now()
	err := notification.RunTransaction(ctx, s.DB, s.Notifier, now, func(tx *gorm.DB, batch *notification.Batch) error {
		var err error
		saved, err = saveDocument(tx, attempt, status, now)
		if err != nil || saved.StorageKey != attempt.storageKey {
			return err
		}
		if status == api.DocumentStatusUploaded {
			if err := claimFile(tx, attempt.storageKey); err != nil {
				return err
			}
			condition := gorm.Expr("user_id = ? AND id = ? AND id <> ?", saved.UserID, attempt.form.replacesID, saved.ID)
			if replaced, err = deleteDocuments(tx, condition, now); err != nil {
				return err
			}
		}
		return announceChange(tx, batch, saved.UserID, saved.ID)
	})
	if err == nil {
		s.discardFilesOf(ctx, replaced)
	}
	return saved, err
}

// claimFile takes the file from the cleanup job, and fails if the job has deleted it already.
func claimFile(tx *gorm.DB, storageKey uuid.UUID) error {
	wasRegistered, err := unregisterFile(tx, storageKey)
	if err == nil && !wasRegistered {
		return wrapStoreFailure(errUploadTimedOut)
	}
	return err
}

// isPermanentRefusal reports whether repeating the request would fail in the same way.
func isPermanentRefusal(err error) bool {
	return apperror.HasCode(err, api.ErrorCodeDocumentTooLarge) ||
		apperror.HasCode(err, api.ErrorCodeValidationFailed) ||
		apperror.HasCode(err, api.ErrorCodeDocumentLimitReached)
}

func (s *Service) deleteReservation(ctx context.Context, attempt *uploadAttempt) error {
	return s.DB.WithContext(context.WithoutCancel(ctx)).
		Exec("DELETE FROM documents WHERE storage_key = ? AND status = 'uploading'", attempt.storageKey).Error
}
