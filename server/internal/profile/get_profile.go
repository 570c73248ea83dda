package profile

import (
	"context"
	"fmt"

	"wardline/server/internal/api"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
)

// Get returns the caller's profile, or a 404 until it is saved.
func (s *Service) Get(ctx context.Context, actor model.Actor) (api.Profile, error) {
	var stored model.Profile
	if err := s.DB.WithContext(ctx).Where("user_id = ?", actor.UserID).Take(&stored).Error; err != nil {
		return api.Profile{}, fmt.Errorf("get profile %s: %w", actor.UserID, database.TranslateNotFound(err))
	}
	return ToAPI(stored), nil
}
