package institution

import (
	"errors"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"wardline/server/internal/api"
	"wardline/server/internal/apperror"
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
