// Package offer implements offers, applications and the professional's schedule.
//
// An operation locks in this order: the institution, the professional's user row, then every
// affected offer in one statement. An offer's lock also protects its applications.
package offer

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wardline/server/internal/clock"
	"wardline/server/internal/database"
	"wardline/server/internal/notification"
	"wardline/server/internal/rest"
)

const (
	minimumDuration = time.Hour
	maximumDuration = 24 * time.Hour
	// cancellationNotice is how long before the start a professional may still cancel a confirmed shift.
	cancellationNotice = 24 * time.Hour
	// unfilledAlertLead is how long before the start managers are alerted of unfilled seats.
	unfilledAlertLead = 24 * time.Hour
)

// Service holds the dependencies of the offer operations.
type Service struct {
	DB         *gorm.DB
	Clock      clock.Clock
	Notifier   notification.Notifier
	RestLimits rest.Limits
}

// transaction is one write operation: its database transaction, notifications and clock reading.
type transaction struct {
	db    *gorm.DB
	batch *notification.Batch
	now   time.Time
}

// execWrites runs writes that concern offer as one statement.
func (tx transaction) execWrites(offer *offerRow, writes ...clause.Expr) error {
	if err := database.ExecTogether(tx.db, writes...); err != nil {
		return fmt.Errorf("write changes of offer %s: %w", offer.ID, err)
	}
	return nil
}

func runTransaction[Result any](ctx context.Context, s *Service, operation func(transaction) (Result, error)) (Result, error) {
	var result Result
	now := s.Clock.Now()
	err := notification.RunTransaction(ctx, s.DB, s.Notifier, now, func(db *gorm.DB, batch *notification.Batch) (err error) {
		result, err = operation(transaction{db: db, batch: batch, now: now})
		return err
	})
	return result, err
}
