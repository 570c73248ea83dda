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

// checkTimeZoneChange refuses a zone in which a published offer that has not ended would show other times.
func checkTimeZoneChange(tx *gorm.DB, locked model.Institution, name string, now time.Time) error {
	if name == locked.TimeZone {
		return nil
	}
	if err := checkDatabaseKnowsTimeZone(tx, name); err != nil {
		return err
	}
	var hasAffectedOffer bool
	err := tx.Raw(`SELECT EXISTS (
		SELECT FROM offers
		WHERE institution_id = ? AND status NOT IN ('draft', 'cancelled') AND ends_at > ?
			AND timezone(?, starts_at) <> timezone(?, starts_at))`, locked.ID, now, locked.TimeZone, name).Scan(&hasAffectedOffer).Error
	if err != nil {
		return fmt.Errorf("check offers of institution %s: %w", locked.ID, err)
	}
	if hasAffectedOffer {
		return apperror.Conflict(api.ErrorCodeHasUpcomingOffers)
	}
	return nil
}
