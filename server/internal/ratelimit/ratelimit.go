// Package ratelimit counts attempts in fixed windows. The counters are in PostgreSQL, so a limit
// holds across replicas.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"gorm.io/gorm"

	"wardline/server/internal/apperror"
	"wardline/server/internal/clock"
)

const refundTimeout = 5 * time.Second

// Rule allows each subject Limit attempts in the Window that starts with its first attempt.
type Rule struct {
	Name   string
	Limit  int
	Window time.Duration
}

// Limiter enforces rules. It uses its own connection, so call it outside any transaction.
type Limiter struct {
	DB    *gorm.DB
	Clock clock.Clock
}

// The key is not the first value, because GORM expands a slice that follows a parenthesis.
const consumeSQL = `
INSERT INTO rate_limits AS counter (attempt_count, expires_at, key_hash) VALUES (1, @expiresAt, @key)
ON CONFLICT (key_hash) DO UPDATE SET
    attempt_count = CASE WHEN counter.expires_at <= @now THEN 1 ELSE counter.attempt_count + 1 END,
    expires_at = CASE WHEN counter.expires_at <= @now OR counter.attempt_count = 0
        THEN excluded.expires_at ELSE counter.expires_at END
WHERE counter.expires_at <= @now OR counter.attempt_count < @limit`

// Consume counts one attempt by subject, or returns a 429 if the limit is reached.
func (l *Limiter) Consume(ctx context.Context, rule Rule, subject string) error {
	db, now, key := l.DB.WithContext(ctx), l.Clock.Now(), hashKey(rule, subject)
	result := db.Exec(consumeSQL, map[string]any{"key": key, "now": now, "expiresAt": now.Add(rule.Window), "limit": rule.Limit})
	if result.Error != nil {
		return fmt.Errorf("consume rate limit %s: %w", rule.Name, result.Error)
	}
	if result.RowsAffected == 1 {
		return nil
	}
	expiresAt := now
	if err := db.Raw("SELECT expires_at FROM rate_limits WHERE key_hash = ?", key).Scan(&expiresAt).Error; err != nil {
		return fmt.Errorf("read rate limit %s: %w", rule.Name, err)
	}
	return apperror.RateLimited(expiresAt.Sub(now))
}

// Refund takes back one attempt. To limit only failures, Consume before the attempt and Refund
// after a success: counting afterwards would let concurrent attempts exceed the limit.
func (l *Limiter) Refund(ctx context.Context, rule Rule, subject string) error {
	const refundSQL = "UPDATE rate_limits SET attempt_count = attempt_count - 1 WHERE key_hash = ? AND attempt_count > 0"
	// A success must not count as a failure because its client has disconnected.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), refundTimeout)
	defer cancel()
	if err := l.DB.WithContext(ctx).Exec(refundSQL, hashKey(rule, subject)).Error; err != nil {
		return fmt.Errorf("refund rate limit %s: %w", rule.Name, err)
	}
	return nil
}

// Reset deletes the attempts of subject, in the caller's transaction.
func Reset(tx *gorm.DB, rule Rule, subject string) error {
	if err := tx.Exec("DELETE FROM rate_limits WHERE key_hash = ?", hashKey(rule, subject)).Error; err != nil {
		return fmt.Errorf("reset rate limit %s: %w", rule.Name, err)
	}
	return nil
}

// DeleteExpired deletes the counters whose window has ended.
func (l *Limiter) DeleteExpired(ctx context.Context) error {
	return l.DB.WithContext(ctx).Exec("DELETE FROM rate_limits WHERE expires_at <= ?", l.Clock.Now()).Error
}

// hashKey keeps e-mail and IP addresses out of the table.
func hashKey(rule Rule, subject string) []byte {
	sum := sha256.Sum256([]byte(rule.Name + "\x00" + subject))
	return sum[:]
}
