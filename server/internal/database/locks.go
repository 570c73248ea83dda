package database

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/model"
)

// Transactions lock rows in one order, which rules out deadlocks: the institution, then the user,
// then offers, memberships, timesheets and notifications, each by ascending primary key.

// ForNoKeyUpdate locks the selected rows. FOR UPDATE would also block, and deadlock with,
// foreign-key checks.
var ForNoKeyUpdate = clause.Locking{Strength: "NO KEY UPDATE"}

// LockUser locks and returns a user, whether or not the account is being deleted. A missing row is a 404.
func LockUser(tx *gorm.DB, userID uuid.UUID) (model.User, error) {
	return lockRow[model.User](tx, userID, ForNoKeyUpdate)
}

// LockActor locks the caller's row. An account deleted since authentication is a 401.
func LockActor(tx *gorm.DB, actor model.Actor) error {
	result := tx.Exec("SELECT FROM users WHERE id = ? AND deletion_requested_at IS NULL FOR NO KEY UPDATE", actor.UserID)
	if result.Error != nil {
		return fmt.Errorf("lock user %s: %w", actor.UserID, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.Unauthenticated()
	}
	return nil
}

// LockAndGetActor is LockActor that also returns the row.
func LockAndGetActor(tx *gorm.DB, actor model.Actor) (user model.User, err error) {
	if err := LockActor(tx, actor); err != nil {
		return user, err
	}
	err = tx.Where("id = ?", actor.UserID).Take(&user).Error
	return user, err
}

// LockInstitution locks and returns an institution in order to change it or its managers.
// A missing row is a 404.
func LockInstitution(tx *gorm.DB, institutionID uuid.UUID) (model.Institution, error) {
	return lockRow[model.Institution](tx, institutionID, ForNoKeyUpdate)
}

// LockInstitutionForShare returns an institution and delays its closing or suspension until tx ends.
// A missing row is a 404.
func LockInstitutionForShare(tx *gorm.DB, institutionID uuid.UUID) (model.Institution, error) {
	return lockRow[model.Institution](tx, institutionID, clause.Locking{Strength: clause.LockingStrengthShare})
}

// CheckManager refuses a manager who was removed, or whose institution was suspended, since
// authentication. The caller holds a lock on the institution.
func CheckManager(tx *gorm.DB, actor model.Actor, locked model.Institution) error {
	var manager model.User
	if err := tx.Select("institution_id").Where("id = ?", actor.UserID).Take(&manager).Error; err != nil {
		return fmt.Errorf("get manager %s: %w", actor.UserID, err)
	}
	if manager.InstitutionID == nil || *manager.InstitutionID != locked.ID {
		return apperror.Conflict(api.ErrorCodeInstitutionRequired)
	}
	if locked.SuspendedAt != nil {
		return apperror.Conflict(api.ErrorCodeInstitutionSuspended)
	}
	return nil
}

func lockRow[Row any](tx *gorm.DB, id uuid.UUID, locking clause.Locking) (Row, error) {
	var row Row
	if err := tx.Clauses(locking).Where("id = ?", id).Take(&row).Error; err != nil {
		return row, fmt.Errorf("lock %T %s: %w", row, id, TranslateNotFound(err))
	}
	return row, nil
}
