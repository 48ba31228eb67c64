package database

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const (
	minRetryDelay = 30 * time.Second
	maxRetryDelay = 2 * time.Hour
)

// ProcessDueRows calls process for each row of Row's table whose dueColumn has passed, and stops at
// the first error. Claiming a row moves dueColumn ahead by the row's age, so the row is retried with
// backoff until process clears that column, and no other instance takes it meanwhile.
func ProcessDueRows[Row any](ctx context.Context, db *gorm.DB, dueColumn string, process func(row Row) error) error {
	db = db.WithContext(ctx)
	now := db.NowFunc()
	nextDueTime := gorm.Expr(
		"?::timestamptz + least(greatest(?::timestamptz - created_at, make_interval(secs => ?)), make_interval(secs => ?))",
		now, now, minRetryDelay.Seconds(), maxRetryDelay.Seconds())

	for {
		dueRowID := db.Model(new(Row)).Select("id").
			Where(clause.Lte{Column: dueColumn, Value: now}).Order(dueColumn).Order("id").Limit(1).
			Clauses(clause.Locking{Strength: "NO KEY UPDATE", Options: clause.LockingOptionsSkipLocked})

		var row Row
		claim := db.Model(&row).Clauses(clause.Returning{}).Where("id = (?)", dueRowID).Update(dueColumn, nextDueTime)
		if claim.Error != nil || claim.RowsAffected == 0 {
			return claim.Error
		}
		if err := process(row); err != nil {
			return err
		}
	}
}

// ProcessEach calls process for every item, so that one failure does not starve the others, and
// returns the errors joined.
func ProcessEach[Item any](items []Item, process func(item Item) error) error {
	var errs []error
	for _, item := range items {
		errs = append(errs, process(item))
	}
	return errors.Join(errs...)
}
