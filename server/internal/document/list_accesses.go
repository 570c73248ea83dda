package document

import (
	"context"
	"fmt"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/paging"
)

// ListAccesses returns managers' reads of the caller's documents, latest first.
func (s *Service) ListAccesses(ctx context.Context, actor model.Actor, params api.ListDocumentAccessesParams) (api.DocumentAccessList, error) {
	page, err := paging.Parse[recencyKey](params.Cursor, params.Limit)
	if err != nil {
		return api.DocumentAccessList{}, err
	}
	query := s.DB.WithContext(ctx).Table("document_accesses AS accesses").
		Select("accesses.*, institutions.name AS institution_name").
		Joins("JOIN institutions ON institutions.id = accesses.institution_id").
		Where("accesses.owner_id = ?", actor.UserID).
		Order("accesses.created_at DESC, accesses.id DESC").
		Limit(page.QueryLimit())
	if page.After != nil {
		query = query.Where("(accesses.created_at, accesses.id) < (?, ?)", page.After.CreatedAt, page.After.ID)
	}
	var accesses []api.DocumentAccess
	if err := query.Scan(&accesses).Error; err != nil {
		return api.DocumentAccessList{}, fmt.Errorf("list document accesses of user %s: %w", actor.UserID, err)
	}
	items, nextCursor := paging.Trim(page, accesses, func(item api.DocumentAccess) recencyKey {
		return recencyKey{item.CreatedAt, item.ID}
	})
	return api.DocumentAccessList{Items: items, NextCursor: nextCursor}, nil
}
