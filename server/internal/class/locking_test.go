package class_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/class"
	"temquadra/server/internal/database"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/venue"
)

func waitForBlockedTransactions(t *testing.T, db *gorm.DB, expectedCount int) {
	const query = "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
	require.Eventually(t, func() bool {
		var blockedCount int
		return db.Raw(query).Scan(&blockedCount).Error == nil && blockedCount == expectedCount
	}, 5*time.Second, 5*time.Millisecond)
}

// runBetweenOppositeMoves has operation wait for the class's court while the class moves away from
// it. A second transaction then locks both courts in the order of a move back.
func (f fixture) runBetweenOppositeMoves(operation func() error) {
	ctx, newCourt := f.T.Context(), f.createSecondCourt()
	// A second instance has its own connection pool.
	db := f.StartInstance().App.DB
	moveAway := func() {
		response := f.requestUpdate(func(input *openapi.ClassInput) { input.CourtID = newCourt.ID })
		assert.Less(f.T, response.Status, 300, "%s", response.Body)
	}
	lockCourtsInReverse := func(tx *database.Tx) error {
		if _, err := venue.LockCourt(tx, newCourt.ID); err != nil {
			return err
		}
		_, err := venue.LockCourt(tx, f.court.ID)
		return err
	}
	var group sync.WaitGroup
	defer group.Wait()

	// The lock on the class's row suspends moveAway once it has locked both courts.
	require.NoError(f.T, database.Transact(ctx, db, func(tx *database.Tx) error {
		require.NoError(f.T, tx.LockRows().Take(&class.Class{ID: f.class.ID}).Error)
		group.Go(moveAway)
		waitForBlockedTransactions(f.T, db, 1)
		group.Go(func() { assert.NoError(f.T, operation()) })
		waitForBlockedTransactions(f.T, db, 2)
		group.Go(func() { assert.NoError(f.T, database.Transact(ctx, db, lockCourtsInReverse)) })
		waitForBlockedTransactions(f.T, db, 3)
		return nil
	}))
}

func TestPaymentDoesNotDeadlockWithMovesBetweenCourts(t *testing.T) {
	f := startWithClass(t)
	player := f.CreatePlayer()
	hold := player.HoldSeat(f.class)

	f.runBetweenOppositeMoves(func() error { return f.Partner.FireEvent(t.Context(), hold.Subscription.Payment.ID, "paid") })

	assert.Equal(t, openapi.EnrollmentStatusActive, player.GetEnrollment(hold.ID).Status)
}

func TestTrialDoesNotDeadlockWithMovesBetweenCourts(t *testing.T) {
	f := startWithClass(t)
	player := f.CreatePlayer()

	f.runBetweenOppositeMoves(func() error {
		_, err := f.App.Services.Classes.CreateTrial(t.Context(), player.User.ID, f.class.ID, apitest.MarchDate(3))
		return err
	})

	assert.Equal(t, 1, f.getEnrolledCount())
}
