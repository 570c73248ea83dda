package account

import (
	"context"
	"errors"

	"wardline/server/internal/model"
)

// DeleteExpiredCredentials deletes the sessions and reset codes that have expired.
func (s *Service) DeleteExpiredCredentials(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	return errors.Join(
		db.Where("expires_at <= ?", now).Delete(&model.Session{}).Error,
		db.Where("expires_at <= ?", now).Delete(&passwordReset{}).Error,
	)
}
