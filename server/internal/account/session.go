package account

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/apperror"
	"wardline/server/internal/model"
)

// A session is long-lived because a signed-out phone receives no offer; it is revocable at any time.
const sessionLifetime = 365 * 24 * time.Hour

const authenticateSQL = `
SELECT users.id, users.role, users.locale, users.time_zone, users.institution_id,
    users.institution_id IS NOT NULL
        AND (SELECT suspended_at IS NOT NULL FROM institutions WHERE id = users.institution_id)
FROM sessions JOIN users ON users.id = sessions.user_id
WHERE sessions.id = ? AND users.deletion_requested_at IS NULL`

// Authenticate returns the caller that token identifies, or a 401. It runs one statement.
func (s *Service) Authenticate(ctx context.Context, token string) (model.Actor, error) {
	sessionID, err := s.parseToken(token)
	if err != nil {
		return model.Actor{}, apperror.Unauthenticated()
	}
	actor := model.Actor{SessionID: sessionID}
	err = s.DB.WithContext(ctx).Raw(authenticateSQL, sessionID).Row().
		Scan(&actor.UserID, &actor.Role, &actor.Locale, &actor.TimeZone, &actor.InstitutionID, &actor.InstitutionSuspended)
	if errors.Is(err, sql.ErrNoRows) {
		return model.Actor{}, apperror.Unauthenticated()
	}
	if err != nil {
		return model.Actor{}, fmt.Errorf("load session %s: %w", sessionID, err)
	}
	return actor, nil
}

// CreateSession inserts a session for userID and returns its token.
func (s *Service) CreateSession(tx *gorm.DB, userID uuid.UUID, now time.Time) (string, error) {
	session := model.Session{ID: uuid.New(), UserID: userID, ExpiresAt: now.Add(sessionLifetime), CreatedAt: now}
	if err := tx.Create(&session).Error; err != nil {
		return "", fmt.Errorf("create session of user %s: %w", userID, err)
	}
	return SignToken(s.Secret, session)
}

// SignToken returns the JWT that names session.
func SignToken(secret []byte, session model.Session) (string, error) {
	claims := jwt.RegisteredClaims{ID: session.ID.String(), ExpiresAt: jwt.NewNumericDate(session.ExpiresAt)}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(secret)
}

func (s *Service) parseToken(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.Clock.Now))
	if err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}
