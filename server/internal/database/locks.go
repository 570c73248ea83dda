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
// then offers, timesheets and notifications, each by ascending primary key.

// ForNoKeyUpdate locks the selected rows. FOR UPDATE would also block, and deadlock with,
// foreign-key checks.
var ForNoKeyUpdate = clause.Locking{Strength: "NO KEY UPDATE"}

// LockUser locks and returns a user, whether or not the account is being deleted. A missing row is a 404.
func LockUser(tx *gorm.DB, userID uuid.UUID) (model.User, error) {
	return lockRow[model.User](tx, userID, ForNoKeyUpdate)
}

// LockActor locks and returns the caller's row. An account deleted since authentication is a 401.
func LockActor(tx *gorm.DB, actor model.Actor) (model.User, error) {
	user, err := LockUser(tx, actor.UserID)
	if apperror.HasCode(err, api.ErrorCodeNotFound) || user.DeletionRequestedAt != nil {
		return model.User{}, apperror.Unauthenticated()
	}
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
