package database

import (
	"context"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"temquadra/server/internal/apperror"
)

// TranslateNotFound turns a missing row into the not_found error for resource.
func TranslateNotFound(err error, resource string) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return apperror.NewNotFound(resource)
	}
	return err
}

// IsExclusionViolation reports whether an exclusion constraint refused a row.
func IsExclusionViolation(err error) bool {
	return hasStatePrefix(err, "23P01")
}

// IsInvalidText reports whether PostgreSQL refused text that it cannot store, such as a NUL character.
func IsInvalidText(err error) bool {
	return hasStatePrefix(err, "22021", "22P05")
}

// IsUnavailable reports whether the database was unreachable, shutting down or too slow.
func IsUnavailable(err error) bool {
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isConnectError || isNetworkError ||
		errors.Is(err, driver.ErrBadConn) || errors.Is(err, pgconn.ErrConnClosed) ||
		errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, context.DeadlineExceeded) ||
		// Connection exception, insufficient resources, lock timeout, operator intervention.
		hasStatePrefix(err, "08", "53", "55P03", "57")
}

func hasStatePrefix(err error, prefixes ...string) bool {
	postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err)
	if !isPostgresError {
		return false
	}
	for _, prefix := range prefixes {
		if strings.HasPrefix(postgresError.Code, prefix) {
			return true
		}
	}
	return false
}
