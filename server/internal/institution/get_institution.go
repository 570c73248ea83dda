package institution

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
)

// Get returns an institution to its managers, even while it is suspended. A professional sees a
// listed institution, and one that they have asked to join.
func (s *Service) Get(ctx context.Context, actor model.Actor, institutionID uuid.UUID) (api.Institution, error) {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	stored, err := findInstitution(db, institutionID)
	if err != nil {
		return api.Institution{}, err
	}
	if actor.Role == api.RoleManager {
		if actor.InstitutionID == nil || *actor.InstitutionID != institutionID {
			return api.Institution{}, apperror.NotFound()
		}
		return buildManagerView(db, stored, now)
	}
	view, err := buildProfessionalView(db, actor.UserID, stored, now)
	if err == nil && !IsListed(stored) && view.MembershipStatus == nil {
		return api.Institution{}, apperror.NotFound()
	}
	return view, err
}

func findInstitution(db *gorm.DB, institutionID uuid.UUID) (model.Institution, error) {
	var stored model.Institution
	if err := db.Where("id = ?", institutionID).Take(&stored).Error; err != nil {
		return stored, fmt.Errorf("get institution %s: %w", institutionID, database.TranslateNotFound(err))
	}
	return stored, nil
}
