package timesheet

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
	"wardline/server/internal/notification"
)

// mutation applies one rule to a locked row, and reports whether it changed it.
type mutation func(row *detailedRow, now time.Time) (isChanged bool, err error)

// updateTimesheet locks a timesheet that actor may read, applies mutate and returns the result.
// Without a change it writes nothing, which makes every operation safe to repeat.
func (s *Service) updateTimesheet(ctx context.Context, actor model.Actor, id uuid.UUID, mutate mutation) (api.Timesheet, error) {
	now := s.Clock.Now()
	var row detailedRow
	err := notification.RunTransaction(ctx, s.DB, s.Notifier, now, func(tx *gorm.DB, batch *notification.Batch) (err error) {
		if err := lockManagerAccess(tx, actor); err != nil {
			return err
		}
		if row, err = findVisible(tx, actor, id, lockTimesheets); err != nil {
			return err
		}
		previousStatus := row.Status
		isChanged, err := mutate(&row, now)
		if err != nil {
			return err
		}
		if isChanged {
			if err := saveRow(tx, row.Timesheet, now); err != nil {
				return err
			}
			if err := announceUpdate(batch, row, previousStatus); err != nil {
				return err
			}
		}
		row, err = findVisible(tx, actor, id)
		return err
	})
	if err != nil {
		return api.Timesheet{}, err
	}
	return row.toAPI()
}

// lockManagerAccess delays a manager's removal and their institution's suspension until tx ends.
func lockManagerAccess(tx *gorm.DB, actor model.Actor) error {
	if actor.Role != api.RoleManager {
		return nil
	}
	institutionID, err := actor.RequireInstitution()
	if err != nil {
		return err
	}
	locked, err := database.LockInstitutionForShare(tx, institutionID)
	if err != nil {
		return err
	}
	return database.CheckManager(tx, actor, locked)
}

func saveRow(tx *gorm.DB, timesheet model.Timesheet, now time.Time) error {
	err := tx.Model(&timesheet).Updates(map[string]any{
		"status": timesheet.Status, "decided_by": timesheet.DecidedBy, "decided_at": timesheet.DecidedAt,
		"starts_at": timesheet.StartsAt, "ends_at": timesheet.EndsAt, "break_minutes": timesheet.BreakMinutes,
		"corrected_by": timesheet.CorrectedBy, "version": timesheet.Version + 1, "updated_at": now,
	}).Error
	if err != nil {
		return fmt.Errorf("update timesheet %s: %w", timesheet.ID, err)
	}
	return nil
}

func announceUpdate(batch *notification.Batch, row detailedRow, previousStatus api.TimesheetStatus) error {
	var userIDs []uuid.UUID
	if row.UserID != nil {
		userIDs = append(userIDs, *row.UserID)
	}
	addChanges(batch, row.ID, row.InstitutionID, userIDs)
	if row.Status == previousStatus {
		return nil
	}
	institution := model.Institution{ID: row.InstitutionID, Name: row.InstitutionName, TimeZone: row.TimeZone}
	return batch.NotifyUsers(notification.NewTimesheetContent(row.Timesheet, row.Department, institution), userIDs...)
}
