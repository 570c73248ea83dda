package institution

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
	"wardline/server/internal/paging"
)

type managerKey struct{ UserID uuid.UUID }

// ListManagers returns the managers of the caller's institution.
func (s *Service) ListManagers(ctx context.Context, actor model.Actor, institutionID uuid.UUID, params api.ListManagersParams) (api.ManagerList, error) {
	if err := checkManagedInstitution(actor, institutionID); err != nil {
		return api.ManagerList{}, err
	}
	page, err := paging.Parse[managerKey](params.Cursor, params.Limit)
	if err != nil {
		return api.ManagerList{}, err
	}
	query := s.DB.WithContext(ctx).Table("users").Select("id AS user_id, display_name, email").
		Where("institution_id = ?", institutionID).Order("id").Limit(page.QueryLimit())
	if page.After != nil {
		query = query.Where("id > ?", page.After.UserID)
	}
	var managers []api.Manager
	if err := query.Scan(&managers).Error; err != nil {
		return api.ManagerList{}, fmt.Errorf("list managers of institution %s: %w", institutionID, err)
	}
	items, nextCursor := paging.Trim(page, managers, func(item api.Manager) managerKey { return managerKey{item.UserID} })
	return api.ManagerList{Items: items, NextCursor: nextCursor}, nil
}

// RemoveManager removes a manager, who may be the caller, unless they are the last.
func (s *Service) RemoveManager(ctx context.Context, actor model.Actor, institutionID, managerID uuid.UUID) error {
	return notification.RunTransaction(ctx, s.DB, s.Notifier, s.Clock.Now(), func(tx *gorm.DB, batch *notification.Batch) error {
		if _, err := lockManagedInstitution(tx, actor, institutionID); err != nil {
			return err
		}
		managerIDs, err := listManagerIDs(tx, institutionID)
		switch {
		case err != nil:
			return err
		case !slices.Contains(managerIDs, managerID):
			return apperror.NotFound()
		case len(managerIDs) == 1:
			return apperror.Conflict(api.ErrorCodeLastManager)
		}
		return revokeManager(tx, batch, institutionID, managerID)
	})
}

func listManagerIDs(db *gorm.DB, institutionID uuid.UUID) ([]uuid.UUID, error) {
	managerIDs := []uuid.UUID{}
	if err := db.Model(&model.User{}).Where("institution_id = ?", institutionID).Order("id").Pluck("id", &managerIDs).Error; err != nil {
		return nil, fmt.Errorf("list managers of institution %s: %w", institutionID, err)
	}
	return managerIDs, nil
}

func attachManager(tx *gorm.DB, batch *notification.Batch, institutionID, managerID uuid.UUID) error {
	if err := tx.Exec("UPDATE users SET institution_id = ? WHERE id = ?", institutionID, managerID).Error; err != nil {
		return fmt.Errorf("attach manager %s: %w", managerID, err)
	}
	announceManagerChange(batch, institutionID, managerID)
	return nil
}

// revokeManager also deletes the manager's invitations, with which they could return, and their
// inbox, which names the institution's professionals.
func revokeManager(tx *gorm.DB, batch *notification.Batch, institutionID, managerID uuid.UUID) error {
	for _, statement := range []string{
		"UPDATE users SET institution_id = NULL WHERE id = ?",
		"DELETE FROM invitations WHERE created_by = ?",
	} {
		if err := tx.Exec(statement, managerID).Error; err != nil {
			return fmt.Errorf("revoke manager %s: %w", managerID, err)
		}
	}
	announceManagerChange(batch, institutionID, managerID)
	return batch.DeleteInboxes(managerID)
}
