package account

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
	"wardline/server/internal/ratelimit"
	"wardline/server/internal/textinput"
)

var failedSignInLimit = ratelimit.Rule{Name: "failed sign-in", Limit: 10, Window: 15 * time.Minute}

var errInvalidCredentials = apperror.New(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)

// SignIn creates a session. An unknown address and a wrong password get the same refusal.
func (s *Service) SignIn(ctx context.Context, request api.SignInRequest) (api.Session, error) {
	email, _ := textinput.NormalizeEmail(request.Email)
	user, _, err := findUserByEmail(s.DB.WithContext(ctx), email)
	if err != nil {
		return api.Session{}, err
	}
	if err := s.checkCredentials(ctx, email, user.PasswordHash, request.Password); err != nil {
		return api.Session{}, err
	}

	var session api.Session
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// A reset or deletion during the comparison must not leave a session behind.
		current, err := database.LockUser(tx, user.ID)
		if err != nil {
			return err
		}
		if current.PasswordHash != user.PasswordHash || current.DeletionRequestedAt != nil {
			return errInvalidCredentials
		}
		session, err = s.startSession(tx, user.ID, s.Clock.Now())
		return err
	})
	return session, err
}

// checkCredentials compares password with hash, and counts a mismatch against the limit of email.
func (s *Service) checkCredentials(ctx context.Context, email, hash, password string) error {
	if err := s.Limiter.Consume(ctx, failedSignInLimit, email); err != nil {
		return err
	}
	if !s.verifyPassword(hash, password) {
		return errInvalidCredentials
	}
	return s.Limiter.Refund(ctx, failedSignInLimit, email)
}

func (s *Service) startSession(tx *gorm.DB, userID uuid.UUID, now time.Time) (api.Session, error) {
	token, err := s.CreateSession(tx, userID, now)
	if err != nil {
		return api.Session{}, err
	}
	user, err := loadUser(tx, userID)
	return api.Session{Token: token, User: user}, err
}

// findUserByEmail takes a normalized address. It compares exactly as well as through the index:
// PostgreSQL folds some letters that Go does not, and each spelling has its own rate limit.
func findUserByEmail(db *gorm.DB, email string) (user model.User, found bool, err error) {
	result := db.Where("lower(email) = lower(?) AND email = ? AND deletion_requested_at IS NULL", email, email).Find(&user)
	if result.Error != nil {
		return user, false, fmt.Errorf("find user by e-mail address: %w", result.Error)
	}
	return user, result.RowsAffected > 0, nil
}

func lockUserByEmail(tx *gorm.DB, email string) (user model.User, found bool, err error) {
	return findUserByEmail(tx.Clauses(database.ForNoKeyUpdate), email)
}
