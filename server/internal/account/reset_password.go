package account

import (
	"context"
	"crypto/hmac"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/notification"
	"wardline/server/internal/ratelimit"
	"wardline/server/internal/textinput"
)

const maxResetAttempts = 5

// ResetPassword sets a password with a reset code, revokes every session and clears the sign-in limit.
func (s *Service) ResetPassword(ctx context.Context, request api.ResetPasswordRequest) error {
	fieldErrors := apperror.FieldErrors{}
	email := parseEmail(request.Email, fieldErrors)
	checkNewPassword(request.Password, fieldErrors)
	if err := fieldErrors.Err(); err != nil {
		return err
	}
	passwordHash, err := s.HashPassword(request.Password)
	if err != nil {
		return err
	}

	// A wrong code is not an error of the transaction, which must commit the counted attempt.
	var isCodeValid bool
	now := s.Clock.Now()
	err = notification.RunTransaction(ctx, s.DB, s.Notifier, now, func(tx *gorm.DB, batch *notification.Batch) error {
		user, found, err := lockUserByEmail(tx, email)
		if err != nil || !found {
			return err
		}
		isCodeValid, err = s.attemptResetCode(tx, user.ID, textinput.NormalizeCode(request.Code), now)
		if err != nil || !isCodeValid {
			return err
		}
		if err := replacePassword(tx, batch, user.ID, passwordHash, nil); err != nil {
			return err
		}
		return ratelimit.Reset(tx, failedSignInLimit, email)
	})
	if err == nil && !isCodeValid {
		return apperror.New(http.StatusUnprocessableEntity, api.ErrorCodeInvalidResetCode)
	}
	return err
}

// attemptResetCode counts one attempt and reports whether code is the user's valid code.
func (s *Service) attemptResetCode(tx *gorm.DB, userID uuid.UUID, code string, now time.Time) (bool, error) {
	const attemptSQL = `
		UPDATE password_resets SET attempt_count = attempt_count + 1
		WHERE user_id = ? AND expires_at > ? AND attempt_count < ? RETURNING *`
	var reset passwordReset
	if err := tx.Raw(attemptSQL, userID, now, maxResetAttempts).Scan(&reset).Error; err != nil {
		return false, fmt.Errorf("count reset attempt of user %s: %w", userID, err)
	}
	return hmac.Equal(reset.CodeHash, s.HashResetCode(userID, code)), nil
}
