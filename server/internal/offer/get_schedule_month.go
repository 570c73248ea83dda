package offer

import (
	"context"
	"time"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/model"
	"wardline/server/internal/walltime"
)

// maximumUTCOffset bounds the distance between a wall-clock time and the same reading in UTC.
const maximumUTCOffset = 14 * time.Hour

// GetScheduleMonth returns the confirmed and pending shifts that start in a month, each in its
// institution's zone, and the month's unavailable days.
func (s *Service) GetScheduleMonth(ctx context.Context, actor model.Actor, month api.LocalMonth) (api.ScheduleMonth, error) {
	firstDate, err := walltime.ParseMonth(month)
	if err != nil {
		return api.ScheduleMonth{}, apperror.InvalidField("month", api.FieldErrorCodeInvalid)
	}
	nextMonth := firstDate.AddDate(0, 1, 0)
	db := s.DB.WithContext(ctx)
	rows, err := queryRows[scheduleRow](db,
		scheduleStatement+` AND a.status IN ('applied', 'selected') AND a.starts_at BETWEEN ? AND ? ORDER BY a.starts_at, a.id`,
		actor.UserID, firstDate.Add(-maximumUTCOffset), nextMonth.Add(maximumUTCOffset))
	if err != nil {
		return api.ScheduleMonth{}, err
	}

	result := api.ScheduleMonth{Month: month, Items: []api.Application{}, UnavailableDates: []api.LocalDate{}}
	for _, application := range mapRows(rows, (*scheduleRow).toAPI) {
		if application.Offer.Start.Month() != firstDate.Month() {
			continue
		}
		result.Items = append(result.Items, application)
		if application.Status == api.ApplicationStatusSelected {
			result.ConfirmedMinutes += application.Offer.DurationMinutes
		}
	}
	err = db.Raw(`SELECT to_char(day, 'YYYY-MM-DD') FROM unavailable_days WHERE user_id = ? AND day >= ? AND day < ? ORDER BY day`,
		actor.UserID, firstDate, nextMonth).Scan(&result.UnavailableDates).Error
	return result, err
}
