package database

import (
	"database/sql/driver"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
)

// UUIDArray is one uuid[] parameter, for `= ANY(?)`. GORM expands a plain slice into one parameter
// per element, which makes a new prepared statement for every length and fails beyond 65,535.
type UUIDArray []uuid.UUID

// Value implements driver.Valuer, which is what keeps GORM from expanding the slice.
func (a UUIDArray) Value() (driver.Value, error) {
	return "{" + strings.Join(uuid.UUIDs(a).Strings(), ",") + "}", nil
}

// Dimensions implements pgtype.ArrayGetter, through which pgx sends the array in binary.
func (a UUIDArray) Dimensions() []pgtype.ArrayDimension {
	return []pgtype.ArrayDimension{{Length: int32(len(a)), LowerBound: 1}}
}

// Index implements pgtype.ArrayGetter.
func (a UUIDArray) Index(index int) any {
	return pgtype.UUID{Bytes: a[index], Valid: true}
}

// IndexType implements pgtype.ArrayGetter.
func (a UUIDArray) IndexType() any {
	return pgtype.UUID{}
}
