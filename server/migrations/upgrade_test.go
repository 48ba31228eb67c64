package migrations_test

import (
	_ "embed"
	"testing"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/database"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/migrations"
)

//go:embed testdata/rows_152.sql
var firstReleaseRows string

// createDatabaseAt returns a database that is migrated up to version and holds the rows of rowsSQL.
func createDatabaseAt(t *testing.T, version uint, rowsSQL string) (databaseURL string) {
	t.Helper()
	databaseURL = apitest.CreateDatabase(t)
	connectionConfig, err := database.ParseURL(databaseURL)
	require.NoError(t, err)
	pool := stdlib.OpenDB(*connectionConfig)
	driver, err := migratepgx.WithInstance(pool, &migratepgx.Config{})
	require.NoError(t, err)
	defer func() { require.NoError(t, driver.Close()) }()
	source, err := iofs.New(migrations.Files, ".")
	require.NoError(t, err)
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx", driver)
	require.NoError(t, err)

	require.NoError(t, migrator.Migrate(version))
	_, err = pool.ExecContext(t.Context(), rowsSQL)
	require.NoError(t, err)
	return databaseURL
}

func TestDatabaseOfTheFirstReleaseOpensWhole(t *testing.T) {
	env := apitest.StartOnDatabase(t, createDatabaseAt(t, 152, firstReleaseRows))
	player := env.SignInAs("player@example.com")

	bookings := apitest.Decode[openapi.BookingPage](player.Get("/bookings?scope=upcoming")).Items
	plans := apitest.Decode[openapi.MonthlyPlanPage](player.Get("/monthly-plans")).Items
	enrollments := apitest.Decode[openapi.EnrollmentPage](player.Get("/enrollments")).Items

	require.Len(t, bookings, 5)
	assert.Equal(t, "ML9Y2F", bookings[0].Code)
	assert.Equal(t, 15000, bookings[0].BalanceCents)
	require.Len(t, plans, 1)
	assert.Equal(t, openapi.SubscriptionStatusActive, plans[0].Status)
	require.Len(t, enrollments, 1)
	assert.Equal(t, 24000, enrollments[0].CancellationRefundCents)
}
