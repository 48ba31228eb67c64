package account

import (
	"context"
	"errors"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"temquadra/server/internal/database"
)

// sessionQueryTimeout replaces the requests' own contexts, because one query serves several of them.
const sessionQueryTimeout = 10 * time.Second

// sessionBatcher checks the sessions of concurrent requests in one query. It caches nothing: each
// session is read by a query that starts after its request arrived, so a revocation applies at once.
type sessionBatcher struct {
	// queryMutex is held while a query runs, and meanwhile openBatch collects the next one's IDs.
	queryMutex sync.Mutex
	batchMutex sync.Mutex
	openBatch  *sessionBatch
}

// sessionBatch is one query. Read its result after done is closed.
type sessionBatch struct {
	sessionIDs       database.UUIDArray
	done             chan struct{}
	userIDsBySession map[uuid.UUID]uuid.UUID
	err              error
}

// findUserID returns the user of a session, or uuid.Nil if the session does not exist.
func (b *sessionBatcher) findUserID(ctx context.Context, db *gorm.DB, sessionID uuid.UUID) (uuid.UUID, error) {
	batch, isFirst := b.joinBatch(sessionID)
	if isFirst {
		b.runBatch(context.WithoutCancel(ctx), db, batch)
	}
	select {
	case <-batch.done:
		return batch.userIDsBySession[sessionID], batch.err
	case <-ctx.Done():
		return uuid.Nil, ctx.Err()
	}
}

func (b *sessionBatcher) joinBatch(sessionID uuid.UUID) (batch *sessionBatch, isFirst bool) {
	b.batchMutex.Lock()
	defer b.batchMutex.Unlock()
	if isFirst = b.openBatch == nil; isFirst {
		b.openBatch = &sessionBatch{done: make(chan struct{})}
	}
	b.openBatch.sessionIDs = append(b.openBatch.sessionIDs, sessionID)
	return b.openBatch, isFirst
}

func (b *sessionBatcher) runBatch(ctx context.Context, db *gorm.DB, batch *sessionBatch) {
	ctx, cancel := context.WithTimeout(ctx, sessionQueryTimeout)
	defer cancel()
	b.queryMutex.Lock()
	defer b.queryMutex.Unlock()
	defer close(batch.done)

	b.batchMutex.Lock()
	b.openBatch = nil
	b.batchMutex.Unlock()
	batch.userIDsBySession, batch.err = findSessionUserIDs(ctx, db, batch.sessionIDs)
}

// findSessionUserIDs serves every request, so it skips GORM's query builder.
func findSessionUserIDs(ctx context.Context, db *gorm.DB, sessionIDs database.UUIDArray) (userIDsBySession map[uuid.UUID]uuid.UUID, err error) {
	rows, err := db.ConnPool.QueryContext(ctx, "SELECT id, user_id FROM (SELECT unnest($1::uuid[]) AS id) AS batch JOIN sessions USING (id)", sessionIDs)
	if err != nil {
		return nil, err
	}
	defer func() { err = errors.Join(err, rows.Close()) }()

	userIDsBySession = make(map[uuid.UUID]uuid.UUID, len(sessionIDs))
	for rows.Next() {
		var sessionID, userID uuid.UUID
		if err := rows.Scan(&sessionID, &userID); err != nil {
			return nil, err
		}
		userIDsBySession[sessionID] = userID
	}
	return userIDsBySession, rows.Err()
}
