package privacy_test

import (
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/httpapi/openapi"
)

func TestExportHoldsTheUsersOwnDataOnly(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	user, booking := createUserWithHistory(env, court)
	otherBooking := env.CreatePlayer().Book(court, apitest.March(4, "19:00"), 1)

	response := user.Get("/me/export")

	sections := apitest.Decode[openapi.DataExport](response).Sections
	for _, value := range personalValues {
		assert.Contains(t, string(response.Body), value)
	}
	assert.Contains(t, string(sections["bookings"]), booking.Code)
	assert.Contains(t, string(sections["payments"]), booking.PaymentID.String())
	assert.Contains(t, string(sections["identities"]), "apple")
	assert.NotContains(t, string(response.Body), otherBooking.Code)
	assert.NotContains(t, string(response.Body), "refresh")
}

// A table that refers to users and is neither exported nor listed here needs a decision in this package.
func TestEveryTableThatRefersToAUserIsExported(t *testing.T) {
	env := apitest.Start(t)
	var tables []string
	require.NoError(t, env.App.DB.Raw("SELECT conrelid::regclass::text FROM pg_constraint WHERE confrelid = 'users'::regclass").Scan(&tables).Error)
	require.NotEmpty(t, tables)

	sections := apitest.Decode[openapi.DataExport](env.CreatePlayer().Get("/me/export")).Sections

	assert.Subset(t, append(slices.Collect(maps.Keys(sections)), "idempotency_keys"), tables)
}

func TestOwnersExportHoldsBookingsWithoutThePlayersDetails(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	_, booking := createUserWithHistory(env, court)

	response := owner.Get("/me/export")

	assert.Contains(t, string(apitest.Decode[openapi.DataExport](response).Sections["venue_bookings"]), booking.Code)
	for _, value := range personalValues {
		assert.NotContains(t, string(response.Body), value)
	}
}
