package database_test

import (
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/clock"
	"temquadra/server/internal/database"
)

func TestInstancesThatStartTogetherAllMigrate(t *testing.T) {
	t.Parallel()
	databaseURL := apitest.CreateDatabase(t)

	var group errgroup.Group
	for range 4 {
		group.Go(func() error { return database.Migrate(databaseURL) })
	}

	require.NoError(t, group.Wait())
}

func TestAsynchronousCommitEndsWithItsStatement(t *testing.T) {
	t.Parallel()
	db, err := database.Open(t.Context(), apitest.CreateDatabase(t), 1, clock.System{})
	require.NoError(t, err)
	defer func() { require.NoError(t, database.Close(db)) }()
	require.NoError(t, db.Exec("SET synchronous_commit = on").Error)
	require.NoError(t, db.Exec("CREATE TABLE counters AS SELECT 0 AS value").Error)

	update := db.Table("counters").Scopes(database.CommitAsynchronously).Update("value", 1)

	require.NoError(t, update.Error)
	require.EqualValues(t, 1, update.RowsAffected)
	var setting string
	require.NoError(t, db.Raw("SHOW synchronous_commit").Scan(&setting).Error)
	require.Equal(t, "on", setting)
}
