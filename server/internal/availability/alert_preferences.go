package availability

import (
	"context"
	"fmt"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/model"
	"wardline/server/internal/walltime"
)

// GetAlertPreferences returns the actor's quiet hours and mail opt-in.
func (s *Service) GetAlertPreferences(ctx context.Context, actor model.Actor) (api.AlertPreferences, error) {
	var user model.User
	if err := s.DB.WithContext(ctx).Where("id = ?", actor.UserID).Take(&user).Error; err != nil {
		return api.AlertPreferences{}, fmt.Errorf("read alert preferences of user %s: %w", actor.UserID, err)
	}
	preferences := api.AlertPreferences{MailUrgentOffers: user.MailUrgentOffers}
	if user.QuietStartMinute != nil {
		preferences.QuietHours = &api.QuietHours{
			StartTime: walltime.TimeOfDay(*user.QuietStartMinute).String(),
			EndTime:   walltime.TimeOfDay(*user.QuietEndMinute).String(),
		}
	}
	return preferences, nil
}

// SaveAlertPreferences replaces the actor's preferences. Without QuietHours there are none.
func (s *Service) SaveAlertPreferences(ctx context.Context, actor model.Actor, preferences api.AlertPreferences) (api.AlertPreferences, error) {
	changes := model.User{MailUrgentOffers: preferences.MailUrgentOffers}
	if preferences.QuietHours != nil {
		start, end, err := parseQuietHours(*preferences.QuietHours)
		if err != nil {
			return api.AlertPreferences{}, err
		}
		changes.QuietStartMinute, changes.QuietEndMinute = new(int(start)), new(int(end))
	}
	err := s.DB.WithContext(ctx).Where("id = ?", actor.UserID).
		Select("quiet_start_minute", "quiet_end_minute", "mail_urgent_offers").Updates(&changes).Error
	if err != nil {
		return api.AlertPreferences{}, fmt.Errorf("save alert preferences of user %s: %w", actor.UserID, err)
	}
	return preferences, nil
}

// parseQuietHours refuses equal bounds, which could mean either never or always.
func parseQuietHours(quietHours api.QuietHours) (start, end walltime.TimeOfDay, err error) {
	if start, err = walltime.ParseTimeOfDay(quietHours.StartTime); err != nil {
		return 0, 0, apperror.InvalidField("quietHours.startTime", api.FieldErrorCodeInvalid)
	}
	if end, err = walltime.ParseTimeOfDay(quietHours.EndTime); err != nil || end == start {
		return 0, 0, apperror.InvalidField("quietHours.endTime", api.FieldErrorCodeInvalid)
	}
	return start, end, nil
}
