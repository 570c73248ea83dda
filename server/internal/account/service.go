// Package account manages accounts and their sessions, from sign-up to the purge.
package account

import (
	"gorm.io/gorm"

	"wardline/server/internal/clock"
	"wardline/server/internal/filestore"
	"wardline/server/internal/mail"
	"wardline/server/internal/notification"
	"wardline/server/internal/ratelimit"
)

// Service holds the dependencies of the account operations.
type Service struct {
	DB       *gorm.DB
	Clock    clock.Clock
	Limiter  *ratelimit.Limiter
	Outbox   *mail.Outbox
	Files    filestore.FileStore
	Notifier notification.Notifier
	// Secret signs session tokens and keys the hashes of reset codes.
	Secret     []byte
	BcryptCost int
}
