package document

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/paging"
)

type recencyKey struct {
	CreatedAt time.Time
	ID        uuid.UUID
}

// List returns the caller's documents in every status, latest first.
func (s *Service) List(ctx context.Context, actor model.Actor, params api.ListDocumentsParams) (api.DocumentList, error) {
	page, err := paging.Parse[recencyKey](params.Cursor, params.Limit)
	if err != nil {
		return api.DocumentList{}, err
	}
	query := selectDocumentRows(s.DB.WithContext(ctx), actor.UserID, s.Clock.Now()).Limit(page.QueryLimit())
	if page.After != nil {
		query = query.Where("(documents.created_at, documents.id) < (?, ?)", page.After.CreatedAt, page.After.ID)
	}
	documents, err := findDocuments(query)
	if err != nil {
		return api.DocumentList{}, err
	}
	items, nextCursor := paging.Trim(page, documents, func(item api.Document) recencyKey {
		return recencyKey{item.CreatedAt, item.ID}
	})
	return api.DocumentList{Items: items, NextCursor: nextCursor}, nil
}

// ListByOwner returns a professional's uploaded documents, latest first. The caller authorizes the read.
func ListByOwner(db *gorm.DB, ownerID uuid.UUID, now time.Time) ([]api.Document, error) {
	return findDocuments(selectDocumentRows(db, ownerID, now).Where("documents.status = 'uploaded'"))
}

func findDocuments(query *gorm.DB) ([]api.Document, error) {
	var rows []documentRow
	if err := query.Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("list documents: %w", err)
	}
	documents := make([]api.Document, len(rows))
	for index, row := range rows {
		documents[index] = row.toAPI()
	}
	return documents, nil
}
