package account

import (
	"context"
	"fmt"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/model"
	"wardline/server/internal/textinput"
)

// UpdateMe changes the settings that request names.
func (s *Service) UpdateMe(ctx context.Context, actor model.Actor, request api.UpdateMeRequest) (api.User, error) {
	columns, err := parseSettings(actor, request)
	if err != nil {
		return api.User{}, err
	}
	db := s.DB.WithContext(ctx)
	if len(columns) > 0 {
		if err := db.Model(&model.User{}).Where("id = ?", actor.UserID).Updates(columns).Error; err != nil {
			return api.User{}, fmt.Errorf("update user %s: %w", actor.UserID, err)
		}
	}
	return loadUser(db, actor.UserID)
}

func parseSettings(actor model.Actor, request api.UpdateMeRequest) (map[string]any, error) {
	columns := map[string]any{}
	fieldErrors := apperror.FieldErrors{}
	if request.Locale != nil {
		columns["locale"] = *request.Locale
	}
	if request.PushEnabled != nil {
		columns["push_enabled"] = *request.PushEnabled
	}
	if request.TimeZone != nil {
		columns["time_zone"] = parseTimeZone(*request.TimeZone, fieldErrors)
	}
	if request.DisplayName != nil {
		if actor.Role != api.RoleManager {
			return nil, apperror.WrongRole()
		}
		displayName := textinput.NormalizeLine(*request.DisplayName)
		if displayName == "" {
			fieldErrors.Add("displayName", api.FieldErrorCodeRequired)
		}
		columns["display_name"] = displayName
	}
	return columns, fieldErrors.Err()
}
