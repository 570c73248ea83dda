package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
)

const loadUserSQL = `
SELECT users.*, institutions.name AS institution_name,
    institutions.id IS NOT NULL AND NOT EXISTS (
        SELECT FROM users others WHERE others.institution_id = institutions.id AND others.id <> users.id
    ) AS is_last_manager,
    EXISTS (SELECT FROM profiles WHERE user_id = users.id) AS has_profile,
    EXISTS (SELECT FROM documents WHERE user_id = users.id AND status = 'uploaded') AS has_document,
    EXISTS (SELECT FROM memberships WHERE user_id = users.id AND status = 'pending') AS has_pending_membership,
    EXISTS (SELECT FROM memberships WHERE user_id = users.id AND status = 'accepted') AS has_accepted_membership
FROM users LEFT JOIN institutions ON institutions.id = users.institution_id
WHERE users.id = ?`

type userRow struct {
	model.User
	api.Onboarding
	InstitutionName *string
	IsLastManager   bool
}

// GetMe returns the caller's account.
func (s *Service) GetMe(ctx context.Context, actor model.Actor) (api.User, error) {
	return loadUser(s.DB.WithContext(ctx), actor.UserID)
}

func loadUser(db *gorm.DB, userID uuid.UUID) (api.User, error) {
	var row userRow
	if err := db.Raw(loadUserSQL, userID).Take(&row).Error; err != nil {
		return api.User{}, fmt.Errorf("load user %s: %w", userID, database.TranslateNotFound(err))
	}
	user := api.User{
		ID:                  row.ID,
		Role:                row.Role,
		Email:               row.Email,
		Locale:              row.Locale,
		TimeZone:            row.TimeZone,
		PushEnabled:         row.PushEnabled,
		DisplayName:         row.DisplayName,
		InstitutionID:       row.InstitutionID,
		InstitutionName:     row.InstitutionName,
		DeletionRequestedAt: row.DeletionRequestedAt,
		CreatedAt:           row.CreatedAt,
	}
	if row.Role == api.RoleManager {
		user.IsLastManager = &row.IsLastManager
	} else {
		user.Onboarding = &row.Onboarding
	}
	return user, nil
}
