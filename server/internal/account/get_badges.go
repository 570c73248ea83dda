package account

import (
	"context"
	"fmt"

	"wardline/server/internal/api"
	"wardline/server/internal/model"
)

const badgesSQL = `
SELECT
    (SELECT count(*) FROM notifications WHERE user_id = @userID AND read_at IS NULL) AS unread_notification_count,
    (SELECT count(*) FROM memberships WHERE institution_id = @institutionID AND status = 'pending') AS pending_membership_count,
    (SELECT count(*) FROM timesheets WHERE institution_id = @institutionID AND status = 'pending') AS pending_timesheet_count`

// GetBadges counts the caller's unread notifications, pending memberships and pending timesheets.
func (s *Service) GetBadges(ctx context.Context, actor model.Actor) (api.Badges, error) {
	// Without access to an institution the id is uuid.Nil, which matches no row.
	institutionID, _ := actor.RequireInstitution()
	var badges api.Badges
	err := s.DB.WithContext(ctx).Raw(badgesSQL, map[string]any{"userID": actor.UserID, "institutionID": institutionID}).Scan(&badges).Error
	if err != nil {
		return api.Badges{}, fmt.Errorf("count badges of user %s: %w", actor.UserID, err)
	}
	return badges, nil
}
