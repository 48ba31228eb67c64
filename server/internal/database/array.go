package database

import (
	"database/sql/driver"
	"strings"

	"github.com/google/uuid"
)

// UUIDArray is one uuid[] parameter, for `= ANY(?)`. GORM expands a plain slice into one parameter
// per element, which makes a new prepared statement for every length and fails beyond 65,535.
type UUIDArray []uuid.UUID

// Value implements driver.Valuer.
func (a UUIDArray) Value() (driver.Value, error) {
	return "{" + strings.Join(uuid.UUIDs(a).Strings(), ",") + "}", nil
}
