package account

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/database"
	"wardline/server/internal/document"
	"wardline/server/internal/model"
)

// The data must be gone within 30 days. The margin covers the hourly schedule and a few failed runs.
const purgeDelay = 30*24*time.Hour - 6*time.Hour

// PurgeDeletedAccounts deletes the accounts whose purge is due. The document job then deletes their files.
func (s *Service) PurgeDeletedAccounts(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	var userIDs []uuid.UUID
	if err := db.Model(&model.User{}).Where("deletion_requested_at <= ?", now.Add(-purgeDelay)).Pluck("id", &userIDs).Error; err != nil {
		return fmt.Errorf("list accounts to purge: %w", err)
	}
	var failures []error
	for _, userID := range userIDs {
		if err := db.Transaction(func(tx *gorm.DB) error { return purgeAccount(tx, userID, now) }); err != nil {
			failures = append(failures, fmt.Errorf("purge user %s: %w", userID, err))
		}
	}
	return errors.Join(failures...)
}

// purgeAccount relies on the foreign keys: they delete the user's other rows, and remove the user
// from approved timesheets and from the history of offers.
func purgeAccount(tx *gorm.DB, userID uuid.UUID, now time.Time) error {
	user, err := database.LockUser(tx, userID)
	if err != nil {
		return err
	}
	if err := lockSharedRows(tx, userID); err != nil {
		return err
	}
	if err := document.DeleteAllByOwner(tx, userID, now); err != nil {
		return err
	}
	if err := tx.Where("user_id = ? AND status <> ?", userID, api.TimesheetStatusApproved).Delete(&model.Timesheet{}).Error; err != nil {
		return err
	}
	return tx.Delete(&user).Error
}

// lockSharedRows locks the rows that other accounts also write, in the order of their operations.
// The foreign keys would lock them in any order, and could deadlock with a request.
func lockSharedRows(tx *gorm.DB, userID uuid.UUID) error {
	for _, statement := range []string{
		"SELECT FROM offers WHERE id IN (SELECT offer_id FROM applications WHERE user_id = @user) ORDER BY id FOR NO KEY UPDATE",
		"SELECT FROM timesheets WHERE user_id = @user OR decided_by = @user ORDER BY id FOR NO KEY UPDATE",
		"SELECT FROM notifications WHERE subject_user_id = @user ORDER BY user_id, event_id FOR NO KEY UPDATE",
	} {
		if err := tx.Exec(statement, sql.Named("user", userID)).Error; err != nil {
			return fmt.Errorf("lock shared rows: %w", err)
		}
	}
	return nil
}
