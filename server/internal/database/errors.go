package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"wardline/server/internal/apperror"
)

// ViolatesConstraint reports whether err is a violation of the constraint or unique index called name.
func ViolatesConstraint(err error, name string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.ConstraintName == name
}

// TranslateNotFound turns the error of a query without a row into a 404, and returns any other as is.
func TranslateNotFound(err error) error {
	if errors.Is(err, gorm.ErrRecordNotFound) || errors.Is(err, sql.ErrNoRows) {
		return apperror.NotFound()
	}
	return err
}

// IsUnavailable reports whether err is a lost, refused or timed-out connection, so a retry may succeed.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		const connectionException, operatorIntervention = "08", "57"
		return strings.HasPrefix(postgresError.Code, connectionException) || strings.HasPrefix(postgresError.Code, operatorIntervention)
	}
	if _, ok := errors.AsType[*net.OpError](err); ok {
		return true
	}
	for _, target := range []error{driver.ErrBadConn, sql.ErrConnDone, pgconn.ErrConnClosed, io.ErrUnexpectedEOF, context.DeadlineExceeded} {
		if errors.Is(err, target) {
			return true
		}
	}
	return false
}
