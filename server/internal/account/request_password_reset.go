package account

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"math/big"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/mail"
	"wardline/server/internal/ratelimit"
)

const resetCodeLifetime = 15 * time.Minute

var resetRequestLimit = ratelimit.Rule{Name: "reset request", Limit: 3, Window: time.Hour}

// passwordReset is an account's one valid reset code.
type passwordReset struct {
	UserID       uuid.UUID `gorm:"primaryKey"`
	CodeHash     []byte
	AttemptCount int
	ExpiresAt    time.Time
}

// RequestPasswordReset mails a reset code that replaces the previous one. Its result, the rate
// limit included, is the same for an unknown address.
func (s *Service) RequestPasswordReset(ctx context.Context, request api.ForgotPasswordRequest) error {
	fieldErrors := apperror.FieldErrors{}
	email := parseEmail(request.Email, fieldErrors)
	if err := fieldErrors.Err(); err != nil {
		return err
	}
	if err := s.Limiter.Consume(ctx, resetRequestLimit, email); err != nil {
		return err
	}
	code, err := generateResetCode()
	if err != nil {
		return err
	}
	now := s.Clock.Now()
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, found, err := lockUserByEmail(tx, email)
		if err != nil || !found {
			return err
		}
		reset := passwordReset{UserID: user.ID, CodeHash: s.HashResetCode(user.ID, code), ExpiresAt: now.Add(resetCodeLifetime)}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&reset).Error; err != nil {
			return fmt.Errorf("store reset code of user %s: %w", user.ID, err)
		}
		return s.Outbox.Enqueue(tx, now, mail.Entry{UserID: user.ID, Message: composeResetMail(user, code), ExpiresAt: reset.ExpiresAt})
	})
	s.Outbox.Wake()
	return err
}

func generateResetCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(100_000_000))
	if err != nil {
		return "", fmt.Errorf("generate reset code: %w", err)
	}
	return fmt.Sprintf("%08d", number), nil
}

// HashResetCode returns the stored form of code. It is keyed, because all eight-digit codes can be tried against a plain hash in seconds.
func (s *Service) HashResetCode(userID uuid.UUID, code string) []byte {
	hash := hmac.New(sha256.New, s.Secret)
	fmt.Fprintf(hash, "reset code %s %s", userID, code)
	return hash.Sum(nil)
}
