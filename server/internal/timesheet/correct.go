package timesheet

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/model"
	"wardline/server/internal/walltime"
)

// Correct replaces the times and the break of a pending timesheet, for either side.
func (s *Service) Correct(ctx context.Context, actor model.Actor, id uuid.UUID, request api.CorrectTimesheetRequest) (api.Timesheet, error) {
	return s.updateTimesheet(ctx, actor, id, func(row *detailedRow, now time.Time) (bool, error) {
		if row.Status != api.TimesheetStatusPending {
			return false, apperror.Conflict(api.ErrorCodeTimesheetLocked)
		}
		start, end, err := resolveCorrection(request, *row)
		if err != nil {
			return false, err
		}
		switch {
		case end.After(now):
			return false, apperror.InvalidField("endTime", api.FieldErrorCodeEndInFuture)
		case request.BreakMinutes >= toMinutes(end.Sub(start)):
			return false, apperror.InvalidField("breakMinutes", api.FieldErrorCodeBreakTooLong)
		case start.Equal(row.StartsAt) && end.Equal(row.EndsAt) && request.BreakMinutes == row.BreakMinutes:
			return false, nil
		}
		row.StartsAt, row.EndsAt, row.BreakMinutes, row.CorrectedBy = start, end, request.BreakMinutes, &actor.Role
		return true, nil
	})
}

func resolveCorrection(request api.CorrectTimesheetRequest, row detailedRow) (start, end time.Time, err error) {
	startTime, err := walltime.ParseTimeOfDay(request.StartTime)
	if err != nil {
		return start, end, apperror.InvalidField("startTime", api.FieldErrorCodeInvalid)
	}
	endTime, err := walltime.ParseTimeOfDay(request.EndTime)
	if err != nil {
		return start, end, apperror.InvalidField("endTime", api.FieldErrorCodeInvalid)
	}
	location, err := walltime.LoadLocation(row.TimeZone)
	if err != nil {
		return start, end, err
	}
	start, end, err = walltime.ResolveRange(findNearestDate(row.PlannedStartsAt, startTime, location), startTime, endTime, location)
	switch {
	case errors.Is(err, walltime.ErrNonexistentStart):
		err = apperror.InvalidField("startTime", api.FieldErrorCodeNonexistentTime)
	case errors.Is(err, walltime.ErrNonexistentEnd):
		err = apperror.InvalidField("endTime", api.FieldErrorCodeNonexistentTime)
	}
	return start, end, err
}

// findNearestDate returns the date on which startTime is nearest to plannedStart, so that a shift
// planned at 23:45 may start at 00:10.
func findNearestDate(plannedStart time.Time, startTime walltime.TimeOfDay, location *time.Location) time.Time {
	const halfDayMinutes = 12 * 60
	date := walltime.GetDate(plannedStart, location)
	switch difference := startTime - walltime.GetTimeOfDay(plannedStart, location); {
	case difference > halfDayMinutes:
		return date.AddDate(0, 0, -1)
	case difference < -halfDayMinutes:
		return date.AddDate(0, 0, 1)
	default:
		return date
	}
}
