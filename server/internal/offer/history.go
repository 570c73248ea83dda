package offer

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
	"wardline/server/internal/paging"
)

func (tx transaction) buildHistoryInsert(offerID uuid.UUID, action api.OfferAction, managerID, professionalID *uuid.UUID) clause.Expr {
	return gorm.Expr(`INSERT INTO offer_history_entries (id, offer_id, action, manager_id, professional_id, created_at)
		VALUES (?, ?, ?, ?, ?, ?)`, model.NewID(), offerID, string(action), managerID, professionalID, tx.now)
}

// historyKey orders entries by id, which is time-ordered and is generated under the offer's lock.
type historyKey struct {
	ID uuid.UUID
}

// ListHistory returns who acted on an offer, latest first. Accounts being deleted have no name.
func (s *Service) ListHistory(ctx context.Context, actor model.Actor, offerID uuid.UUID, params api.ListOfferHistoryParams) (api.OfferHistoryList, error) {
	institutionID, err := actor.RequireInstitution()
	if err != nil {
		return api.OfferHistoryList{}, err
	}
	page, err := paging.Parse[historyKey](params.Cursor, params.Limit)
	if err != nil {
		return api.OfferHistoryList{}, err
	}
	db := s.DB.WithContext(ctx)
	offer, err := readInstitutionOffer(db, institutionID, offerID)
	if err != nil {
		return api.OfferHistoryList{}, err
	}

	query := db.Table("offer_history_entries h").
		Select(`h.id, h.action, h.created_at,
			(SELECT coalesce(u.display_name, u.email) FROM users u
				WHERE u.id = h.manager_id AND u.deletion_requested_at IS NULL) AS manager_name,
			(SELECT p.first_name || ' ' || p.last_name FROM profiles p JOIN users u ON u.id = p.user_id
				WHERE u.id = h.professional_id AND u.deletion_requested_at IS NULL) AS professional_name`).
		Where("h.offer_id = ?", offerID).Order("h.id DESC").Limit(page.QueryLimit())
	if page.After != nil {
		query = query.Where("h.id < ?", page.After.ID)
	}
	var entries []api.OfferHistoryEntry
	if err := query.Scan(&entries).Error; err != nil {
		return api.OfferHistoryList{}, fmt.Errorf("list history of offer %s: %w", offerID, err)
	}
	for index := range entries {
		entries[index].CreatedAt = entries[index].CreatedAt.In(offer.getLocation())
	}
	items, nextCursor := paging.Trim(page, entries, func(entry api.OfferHistoryEntry) historyKey { return historyKey{entry.ID} })
	return api.OfferHistoryList{Items: items, NextCursor: nextCursor}, nil
}
