package account

import (
	"fmt"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/text/unicode/norm"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
)

const (
	minPasswordCharacters = 10
	// bcrypt ignores every later byte.
	maxPasswordBytes = 72
)

// encodePassword composes accents, which keyboards encode in different ways.
func encodePassword(password string) []byte {
	return norm.NFC.Bytes([]byte(password))
}

func checkNewPassword(password string, fieldErrors apperror.FieldErrors) {
	switch encoded := encodePassword(password); {
	case utf8.RuneCount(encoded) < minPasswordCharacters:
		fieldErrors.Add("password", api.FieldErrorCodePasswordTooShort)
	case len(encoded) > maxPasswordBytes:
		fieldErrors.Add("password", api.FieldErrorCodePasswordTooLong)
	}
}

// HashPassword returns the value of users.password_hash for password.
func (s *Service) HashPassword(password string) (string, error) {
	hash, err := bcrypt.GenerateFromPassword(encodePassword(password), s.BcryptCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

// verifyPassword takes as long for an empty hash as for a real one, so that timing does not reveal
// whether an account exists.
func (s *Service) verifyPassword(hash, password string) bool {
	encoded := encodePassword(password)
	if len(encoded) > maxPasswordBytes {
		return false
	}
	if hash == "" {
		_, _ = s.HashPassword(password)
		return false
	}
	return bcrypt.CompareHashAndPassword([]byte(hash), encoded) == nil
}
