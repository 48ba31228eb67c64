package httpapi_test

import (
	"fmt"
	"net"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/dev/devdb"
	"temquadra/server/internal/clock"
	"temquadra/server/internal/database"
)

func TestMalformedJSONIsRefused(t *testing.T) {
	env := apitest.Start(t)

	problem := env.CreatePlayer().Post("/bookings", []byte(`{"courtId":`)).RequireProblem(http.StatusBadRequest, "invalid_request")

	assert.Equal(t, new("body"), problem.Field)
}

func TestInvalidBodyFieldIsNamed(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	input := apitest.NewBookingInput(court, apitest.March(2, "19:00"), 1, 15000)
	input.Method = "cheque"

	problem := env.CreatePlayer().Post("/bookings", input).RequireProblem(http.StatusBadRequest, "invalid_request")

	assert.Equal(t, new("method"), problem.Field)
}

func TestOversizedBodyIsRefused(t *testing.T) {
	env := apitest.Start(t)

	env.NewClient("").Post("/auth/email-codes", apitest.Object{"email": strings.Repeat("a", 70_000)}).
		RequireProblem(http.StatusRequestEntityTooLarge, "request_too_large")
}

func TestUnknownRouteGivesAProblemDocument(t *testing.T) {
	env := apitest.Start(t)

	env.NewClient("").Get("/unknown").RequireProblem(http.StatusNotFound, "not_found")
}

func TestResponseCarriesTheServersClock(t *testing.T) {
	env := apitest.Start(t)

	assert.Equal(t, "2027-03-01T13:00:00.000Z", env.NewClient("").Get("/health").Header.Get("Server-Time"))
}

func TestDatabaseOutageGivesServiceUnavailableAndLosesNothing(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	player := env.CreatePlayer()
	hold := player.Hold(court, apitest.March(2, "19:00"), 1)

	setConnectionsAllowed(t, env, false)
	player.Get("/bookings/"+hold.ID.String()).RequireProblem(http.StatusServiceUnavailable, "service_unavailable")
	player.Get("/health").RequireProblem(http.StatusServiceUnavailable, "service_unavailable")
	setConnectionsAllowed(t, env, true)

	assert.Equal(t, hold, player.GetBooking(hold.ID))
}

// setConnectionsAllowed opens or closes the test's own database, and ends its open connections.
func setConnectionsAllowed(t *testing.T, env *apitest.Environment, isAllowed bool) {
	t.Helper()
	require.NoError(t, devdb.RunOnServer(t.Context(), env.DatabaseURL(), func(connection *pgx.Conn, name string) error {
		statement := fmt.Sprintf("ALTER DATABASE %s ALLOW_CONNECTIONS %t", pgx.Identifier{name}.Sanitize(), isAllowed)
		if _, err := connection.Exec(t.Context(), statement); err != nil || isAllowed {
			return err
		}
		_, err := connection.Exec(t.Context(), "SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user", name)
		return err
	}))
	// The pool probes a connection only after a second of idleness, so the dead ones are dropped here.
	pool, err := env.App.DB.DB()
	require.NoError(t, err)
	if isAllowed {
		pool.SetMaxIdleConns(0)
	}
}

func TestUnreachableDatabaseAtStartNamesItsAddressButNotThePassword(t *testing.T) {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())
	address := url.URL{Scheme: "postgres", User: url.UserPassword("temquadra", "hunter2"), Host: listener.Addr().String()}

	_, err = database.Open(t.Context(), address.String(), 1, clock.System{})

	require.ErrorContains(t, err, "cannot reach PostgreSQL at "+address.Host)
	assert.NotContains(t, err.Error(), "hunter2")
}
