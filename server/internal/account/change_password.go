package account

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
)

// A 401 would make the app sign out.
var errIncorrectPassword = apperror.InvalidField("currentPassword", api.FieldErrorCodeIncorrectPassword)

// ChangePassword sets a new password and revokes the caller's other sessions. A wrong current
// password counts as a failed sign-in.
func (s *Service) ChangePassword(ctx context.Context, actor model.Actor, request api.ChangePasswordRequest) error {
	fieldErrors := apperror.FieldErrors{}
	checkNewPassword(request.Password, fieldErrors)
	if err := fieldErrors.Err(); err != nil {
		return err
	}
	var user model.User
	if err := s.DB.WithContext(ctx).Where("id = ?", actor.UserID).Take(&user).Error; err != nil {
		return fmt.Errorf("load user %s: %w", actor.UserID, err)
	}
	err := s.checkCredentials(ctx, user.Email, user.PasswordHash, request.CurrentPassword)
	if errors.Is(err, errInvalidCredentials) {
		return errIncorrectPassword
	}
	if err != nil {
		return err
	}
	passwordHash, err := s.HashPassword(request.Password)
	if err != nil {
		return err
	}

	return notification.RunTransaction(ctx, s.DB, s.Notifier, s.Clock.Now(), func(tx *gorm.DB, batch *notification.Batch) error {
		current, err := database.LockAndGetActor(tx, actor)
		if err != nil {
			return err
		}
		if current.PasswordHash != user.PasswordHash {
			return errIncorrectPassword
		}
		return replacePassword(tx, batch, user.ID, passwordHash, &actor.SessionID)
	})
}

// replacePassword requires the user's lock.
func replacePassword(tx *gorm.DB, batch *notification.Batch, userID uuid.UUID, passwordHash string, keptSessionID *uuid.UUID) error {
	if err := tx.Model(&model.User{}).Where("id = ?", userID).Update("password_hash", passwordHash).Error; err != nil {
		return fmt.Errorf("update password of user %s: %w", userID, err)
	}
	return revokeCredentials(tx, batch, userID, keptSessionID)
}

// revokeCredentials deletes the user's reset code, and every session but keptSessionID, which may be nil.
func revokeCredentials(tx *gorm.DB, batch *notification.Batch, userID uuid.UUID, keptSessionID *uuid.UUID) error {
	if err := tx.Where("user_id = ?", userID).Delete(&passwordReset{}).Error; err != nil {
		return fmt.Errorf("delete reset code of user %s: %w", userID, err)
	}
	if err := tx.Where("user_id = ? AND id IS DISTINCT FROM ?", userID, keptSessionID).Delete(&model.Session{}).Error; err != nil {
		return fmt.Errorf("delete sessions of user %s: %w", userID, err)
	}
	batch.RevokeUserSessions(userID, keptSessionID)
	return nil
}
