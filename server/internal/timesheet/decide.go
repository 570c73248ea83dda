package timesheet

import (
	"context"
	"time"

	"github.com/google/uuid"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/model"
)

// Approve approves a pending timesheet. With expectedVersion, it refuses one that has changed since
// the manager read it.
func (s *Service) Approve(ctx context.Context, actor model.Actor, id uuid.UUID, expectedVersion *int) (api.Timesheet, error) {
	return s.updateTimesheet(ctx, actor, id, func(row *detailedRow, now time.Time) (bool, error) {
		if row.Status == api.TimesheetStatusPending && expectedVersion != nil && *expectedVersion != row.Version {
			return false, apperror.Conflict(api.ErrorCodeTimesheetChanged)
		}
		return applyDecision(row, api.TimesheetStatusApproved, actor, now)
	})
}

// MarkNoShow records that the professional of a pending timesheet did not work.
func (s *Service) MarkNoShow(ctx context.Context, actor model.Actor, id uuid.UUID) (api.Timesheet, error) {
	return s.updateTimesheet(ctx, actor, id, func(row *detailedRow, now time.Time) (bool, error) {
		return applyDecision(row, api.TimesheetStatusNoShow, actor, now)
	})
}

// Reopen returns an approved or no-show timesheet to pending, keeping its times.
func (s *Service) Reopen(ctx context.Context, actor model.Actor, id uuid.UUID) (api.Timesheet, error) {
	return s.updateTimesheet(ctx, actor, id, func(row *detailedRow, _ time.Time) (bool, error) {
		isDecided := row.Status != api.TimesheetStatusPending
		row.Status, row.DecidedBy, row.DecidedAt = api.TimesheetStatusPending, nil, nil
		return isDecided, nil
	})
}

func applyDecision(row *detailedRow, status api.TimesheetStatus, actor model.Actor, now time.Time) (isChanged bool, err error) {
	switch row.Status {
	case status:
		return false, nil
	case api.TimesheetStatusPending:
		row.Status, row.DecidedBy, row.DecidedAt = status, &actor.UserID, &now
		return true, nil
	default:
		return false, apperror.Conflict(api.ErrorCodeTimesheetLocked)
	}
}
