package mail

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const (
	pollInterval    = 10 * time.Second
	deliveryTimeout = time.Minute
	firstRetryDelay = 10 * time.Second
	// Five doublings cap the delay at 5 minutes 20 seconds.
	maxRetryDoublings = 5
)

// Run delivers messages until ctx ends.
func (o *Outbox) Run(ctx context.Context) error {
	ticker := time.NewTicker(pollInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return nil
		case <-ticker.C:
		case <-o.wakeSignal:
		}
		if err := o.Drain(ctx); err != nil && ctx.Err() == nil {
			o.logger.Error("drain mail outbox", "error", err)
		}
	}
}

// Drain attempts every due message once. A failed message is logged and scheduled again. It stops at
// ErrUnreachable, because retrying a whole backlog would load PostgreSQL throughout an outage.
func (o *Outbox) Drain(ctx context.Context) error {
	o.drainMutex.Lock()
	defer o.drainMutex.Unlock()
	for ctx.Err() == nil {
		isUnreachable, err := o.deliverNext(ctx)
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("deliver next message: %w", err)
		}
		if isUnreachable {
			return nil
		}
	}
	return ctx.Err()
}

// deliverNext holds the row's lock while it sends, so no other replica sends the same message.
func (o *Outbox) deliverNext(ctx context.Context) (isUnreachable bool, err error) {
	// A shutdown between the send and the commit would deliver the message twice.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), deliveryTimeout)
	defer cancel()
	err = o.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		now := o.clock.Now()
		var row outboxRow
		// The earliest expiry goes first, so a reset code does not wait behind a fan-out.
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked}).
			Where("next_attempt_at <= ?", now).Order("expires_at, id").Take(&row).Error
		if err != nil {
			return err
		}
		if !now.Before(row.ExpiresAt) {
			o.logger.Error("mail expired undelivered", "mail_id", row.ID, "attempt_count", row.AttemptCount)
			return tx.Delete(&row).Error
		}
		if err := o.sendRow(ctx, row); err != nil {
			o.logger.Warn("send mail", "mail_id", row.ID, "attempt_count", row.AttemptCount+1, "error", err)
			isUnreachable = errors.Is(err, ErrUnreachable)
			retryDelay := firstRetryDelay << min(row.AttemptCount, maxRetryDoublings)
			return tx.Model(&row).Updates(map[string]any{
				"attempt_count":   row.AttemptCount + 1,
				"next_attempt_at": o.clock.Now().Add(retryDelay),
			}).Error
		}
		return tx.Delete(&row).Error
	})
	return isUnreachable, err
}

func (o *Outbox) sendRow(ctx context.Context, row outboxRow) error {
	message, err := o.decryptMessage(row.Message)
	if err != nil {
		return err
	}
	return o.mailer.Send(ctx, message)
}
