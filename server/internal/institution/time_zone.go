package institution

import (
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
	"wardline/server/internal/model"
)

const hasOtherTimesSQL = `(timezone(@oldZone, starts_at) <> timezone(@newZone, starts_at)
	OR timezone(@oldZone, ends_at) <> timezone(@newZone, ends_at))`

const affectedShiftsSQL = `
	SELECT EXISTS (
		SELECT FROM offers
		WHERE institution_id = @id AND status NOT IN ('draft', 'cancelled') AND ends_at > @now AND ` + hasOtherTimesSQL + `
	) AS has_offer, EXISTS (
		SELECT FROM timesheets WHERE institution_id = @id AND status = 'approved' AND ` + hasOtherTimesSQL + `
	) AS has_timesheet`

// checkDatabaseKnowsTimeZone refuses a zone that only Go's time zone database has, since queries on
// offers convert to the institution's zone too.
func checkDatabaseKnowsTimeZone(tx *gorm.DB, name string) error {
	const invalidParameterValue = "22023"
	err := tx.Exec("SELECT timezone(?, timestamptz 'epoch')", name).Error
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok && postgresError.Code == invalidParameterValue {
		return apperror.InvalidField("timeZone", api.FieldErrorCodeInvalidTimeZone)
	}
	return err
}

// checkTimeZoneChange refuses a zone that would change the times shown for a published offer that has
// not ended, or the times, night minutes and month of an approved timesheet.
func checkTimeZoneChange(tx *gorm.DB, locked model.Institution, name string, now time.Time) error {
	if name == locked.TimeZone {
		return nil
	}
	if err := checkDatabaseKnowsTimeZone(tx, name); err != nil {
		return err
	}
	var affected struct{ HasOffer, HasTimesheet bool }
	err := tx.Raw(affectedShiftsSQL, map[string]any{"id": locked.ID, "now": now, "oldZone": locked.TimeZone, "newZone": name}).
		Scan(&affected).Error
	switch {
	case err != nil:
		return fmt.Errorf("check shifts of institution %s: %w", locked.ID, err)
	case affected.HasTimesheet:
		return apperror.Conflict(api.ErrorCodeHasApprovedTimesheets)
	case affected.HasOffer:
		return apperror.Conflict(api.ErrorCodeHasUpcomingOffers)
	}
	return nil
}
