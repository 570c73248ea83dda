package availability

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/database"
	"wardline/server/internal/model"
	"wardline/server/internal/walltime"
)

const (
	maxRangeDays = 366
	// maxYearsFromToday bounds an account's rows. It covers every date that an offer can touch.
	maxYearsFromToday = 3
)

// SetUnavailability marks or clears an inclusive range of days. Repeating it has no further effect.
func (s *Service) SetUnavailability(ctx context.Context, actor model.Actor, request api.UnavailabilityRequest) error {
	firstDate, lastDate, err := parseDateRange(request, s.Clock.Now())
	if err != nil {
		return err
	}
	statement := "DELETE FROM unavailable_days WHERE user_id = ? AND day BETWEEN ? AND ?"
	if request.Unavailable {
		statement = `
			INSERT INTO unavailable_days (user_id, day)
			SELECT ?, day FROM generate_series(CAST(? AS timestamp), ?, interval '1 day') AS day
			ON CONFLICT DO NOTHING`
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.LockActor(tx, actor); err != nil {
			return err
		}
		if err := tx.Exec(statement, actor.UserID, firstDate, lastDate).Error; err != nil {
			return fmt.Errorf("set unavailability of user %s: %w", actor.UserID, err)
		}
		return nil
	})
}

func parseDateRange(request api.UnavailabilityRequest, now time.Time) (firstDate, lastDate time.Time, err error) {
	fieldErrors := apperror.FieldErrors{}
	if firstDate, err = walltime.ParseDate(request.From); err != nil {
		fieldErrors.Add("from", api.FieldErrorCodeInvalid)
	}
	if lastDate, err = walltime.ParseDate(request.To); err != nil {
		fieldErrors.Add("to", api.FieldErrorCodeInvalid)
	}
	switch {
	case len(fieldErrors) > 0:
	case lastDate.Before(firstDate):
		fieldErrors.Add("to", api.FieldErrorCodeEndBeforeStart)
	case firstDate.Before(now.AddDate(-maxYearsFromToday, 0, 0)):
		fieldErrors.Add("from", api.FieldErrorCodeOutOfRange)
	case lastDate.After(now.AddDate(maxYearsFromToday, 0, 0)), lastDate.After(firstDate.AddDate(0, 0, maxRangeDays-1)):
		fieldErrors.Add("to", api.FieldErrorCodeOutOfRange)
	}
	return firstDate, lastDate, fieldErrors.Err()
}
