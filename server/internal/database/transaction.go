package database

import (
	"context"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Tx is an open transaction. No network call other than SQL may run inside one.
type Tx struct {
	*gorm.DB
	afterCommitCallbacks []func()
}

// AfterCommit has callback run once the transaction has committed, and never after a rollback.
func (tx *Tx) AfterCommit(callback func()) {
	tx.afterCommitCallbacks = append(tx.afterCommitCallbacks, callback)
}

// LockRows makes the next query lock the rows of its main table until the transaction ends.
// Transactions lock in this order: user, venue, court, payment.
func (tx *Tx) LockRows() *gorm.DB {
	return tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE", Table: clause.Table{Name: clause.CurrentTable}})
}

// Transact runs work in a transaction, which commits if work returns nil.
func Transact(ctx context.Context, db *gorm.DB, work func(tx *Tx) error) error {
	var tx Tx
	err := db.WithContext(ctx).Transaction(func(gormTx *gorm.DB) error {
		tx.DB = gormTx
		return work(&tx)
	})
	if err != nil {
		return err
	}
	for _, callback := range tx.afterCommitCallbacks {
		callback()
	}
	return nil
}

// CommitAsynchronously is a scope for an update outside a transaction whose result can be derived
// again. It does not wait for the disk, so a crash of PostgreSQL within the next second may undo it.
func CommitAsynchronously(db *gorm.DB) *gorm.DB {
	return db.Where("set_config('synchronous_commit', 'off', true) IS NOT NULL")
}
