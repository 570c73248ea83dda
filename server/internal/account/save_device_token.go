package account

import (
	"context"
	"fmt"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
)

const saveDeviceTokenSQL = `
INSERT INTO device_tokens (session_id, user_id, push_id, platform) VALUES (?, ?, ?, ?)
ON CONFLICT (session_id) DO UPDATE SET push_id = excluded.push_id, platform = excluded.platform`

// SaveDeviceToken registers the device of the caller's session. The token ends with the session.
func (s *Service) SaveDeviceToken(ctx context.Context, actor model.Actor, token api.DeviceToken) error {
	err := s.DB.WithContext(ctx).Exec(saveDeviceTokenSQL, actor.SessionID, actor.UserID, token.PushID, token.Platform).Error
	if database.ViolatesConstraint(err, "device_tokens_session_id_fkey") {
		return apperror.Unauthenticated()
	}
	if err != nil {
		return fmt.Errorf("save device token of session %s: %w", actor.SessionID, err)
	}
	return nil
}
