package document

import (
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
)

// File is an open document. The caller closes Content.
type File struct {
	Name      string
	Mime      string
	SizeBytes int
	Content   io.ReadCloser
}

const sharedWithInstitutionSQL = `EXISTS (
	SELECT FROM memberships
	WHERE user_id = documents.user_id AND institution_id = ? AND status IN ('pending', 'accepted'))`

// Open returns a document to its owner, or to a manager of an institution where the owner's
// membership is active. A manager's read is recorded before any byte is returned.
func (s *Service) Open(ctx context.Context, actor model.Actor, documentID uuid.UUID) (File, error) {
	var file File
	now := s.Clock.Now()
	err := notification.RunTransaction(ctx, s.DB, s.Notifier, now, func(tx *gorm.DB, batch *notification.Batch) error {
		stored, err := lockReadableDocument(tx, actor, documentID)
		if err != nil {
			return err
		}
		if actor.Role == api.RoleManager {
			if err := recordAccess(tx, batch, stored, *actor.InstitutionID, now); err != nil {
				return err
			}
		}
		content, err := s.Files.Open(ctx, stored.StorageKey)
		if err != nil {
			return wrapStoreFailure(err)
		}
		file = File{Name: GetFileName(stored), Mime: stored.Mime, SizeBytes: stored.SizeBytes, Content: content}
		return nil
	})
	if err != nil && file.Content != nil {
		return File{}, errors.Join(err, file.Content.Close())
	}
	return file, err
}

// lockReadableDocument delays the document's deletion until its file is open.
func lockReadableDocument(tx *gorm.DB, actor model.Actor, documentID uuid.UUID) (model.Document, error) {
	query := tx.Clauses(clause.Locking{Strength: "KEY SHARE"}).Where("id = ? AND status = 'uploaded'", documentID)
	if actor.Role == api.RoleProfessional {
		query = query.Where("user_id = ?", actor.UserID)
	} else if institutionID, err := actor.RequireInstitution(); err == nil {
		query = query.Where(sharedWithInstitutionSQL, institutionID)
	} else {
		return model.Document{}, apperror.NotFound()
	}
	var stored model.Document
	if err := query.Take(&stored).Error; err != nil {
		return stored, fmt.Errorf("get document %s: %w", documentID, database.TranslateNotFound(err))
	}
	return stored, nil
}

func recordAccess(tx *gorm.DB, batch *notification.Batch, stored model.Document, institutionID uuid.UUID, now time.Time) error {
	access := model.DocumentAccess{
		ID:            model.NewID(),
		OwnerID:       stored.UserID,
		InstitutionID: institutionID,
		DocumentID:    &stored.ID,
		DocumentType:  stored.Type,
		CreatedAt:     now,
	}
	if err := tx.Create(&access).Error; err != nil {
		return fmt.Errorf("record access to document %s: %w", stored.ID, err)
	}
	batch.AddChange(api.ResourceDocument, stored.ID, notification.ToUsers(stored.UserID))
	return nil
}
