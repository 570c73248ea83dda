package institution

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
	"wardline/server/internal/ratelimit"
	"wardline/server/internal/textinput"
)

const (
	// codeAlphabet omits O, 0, I and 1. Its length divides 256, so a random byte selects uniformly.
	codeAlphabet         = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
	joinCodeLength       = 6
	invitationCodeLength = 10
	// reservedJoinCode is the documented example of a code that matches nothing.
	reservedJoinCode    = "ZZZZZZ"
	maxJoinCodeAttempts = 10
)

var (
	unknownJoinCodeRule   = ratelimit.Rule{Name: "unknown-join-code", Limit: 30, Window: time.Hour}
	unknownInvitationRule = ratelimit.Rule{Name: "unknown-invitation-code", Limit: 30, Window: time.Hour}
)

func generateCode(random io.Reader, length int) (string, error) {
	code := make([]byte, length)
	if _, err := io.ReadFull(random, code); err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	for index, randomByte := range code {
		code[index] = codeAlphabet[int(randomByte)%len(codeAlphabet)]
	}
	return string(code), nil
}

// writeWithUniqueJoinCode calls write, in a savepoint, with new codes until one is free.
func writeWithUniqueJoinCode(tx *gorm.DB, random io.Reader, write func(tx *gorm.DB, joinCode string) error) error {
	for range maxJoinCodeAttempts {
		joinCode, err := generateCode(random, joinCodeLength)
		if err != nil {
			return err
		}
		if joinCode == reservedJoinCode {
			continue
		}
		err = tx.Transaction(func(tx *gorm.DB) error { return write(tx, joinCode) })
		if !database.ViolatesConstraint(err, "institutions_join_code_key") {
			return err
		}
	}
	return fmt.Errorf("no free join code in %d attempts", maxJoinCodeAttempts)
}

func hashInvitationCode(code string) []byte {
	hash := sha256.Sum256([]byte(textinput.NormalizeCode(code)))
	return hash[:]
}

// findByCode returns the listed institution that matches condition. Only a miss counts towards rule.
func (s *Service) findByCode(ctx context.Context, actor model.Actor, rule ratelimit.Rule, condition clause.Expr, missCode api.ErrorCode) (model.Institution, error) {
	var stored model.Institution
	if err := s.Limiter.Consume(ctx, rule, actor.UserID.String()); err != nil {
		return stored, err
	}
	err := s.DB.WithContext(ctx).Where(listedSQL).Where(condition).Take(&stored).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return stored, apperror.New(http.StatusNotFound, missCode)
	}
	if err != nil {
		return stored, fmt.Errorf("find institution by code: %w", err)
	}
	return stored, s.Limiter.Refund(ctx, rule, actor.UserID.String())
}
