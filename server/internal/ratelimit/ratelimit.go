// Package ratelimit limits how often rows are added to a table, across all server instances.
package ratelimit

import (
	"time"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/database"
)

// Window is the period that every limit counts. Older rows may be deleted.
const Window = time.Hour

// Limit allows MaxCount rows of Table with the same value in Column per Window, by created_at.
type Limit struct {
	Table    string
	Column   string
	MaxCount int
}

// Check refuses with rate_limited when value has reached the limit. The caller adds its row in tx.
func (l Limit) Check(tx *database.Tx, value string) error {
	// There is no row to lock for a new value, so concurrent requests queue on an advisory lock.
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", l.Table+":"+l.Column+":"+value).Error; err != nil {
		return err
	}
	now := tx.NowFunc()
	var creationTimes []time.Time
	err := tx.Table(l.Table).Where(map[string]any{l.Column: value}).Where("created_at > ?", now.Add(-Window)).
		Order("created_at DESC").Limit(l.MaxCount).Pluck("created_at", &creationTimes).Error
	if err != nil || len(creationTimes) < l.MaxCount {
		return err
	}
	return apperror.NewRateLimited("rate_limited", creationTimes[l.MaxCount-1].Add(Window).Sub(now),
		"at most %d %s are allowed per %s in an hour", l.MaxCount, l.Table, l.Column)
}
