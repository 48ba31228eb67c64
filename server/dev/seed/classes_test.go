package seed

import (
	"errors"
	"math/rand/v2"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/class"
	"temquadra/server/internal/database"
)

// seedClasses runs only the steps that classes need, because rendering the photos takes seconds.
func seedClasses(t *testing.T, env *apitest.Environment) {
	venueFixtures, err := loadVenueFixtures()
	require.NoError(t, err)
	require.NoError(t, database.Transact(t.Context(), env.App.DB, func(tx *database.Tx) error {
		s := &seeder{tx: tx, services: env.App.Services, partner: env.Partner, now: env.Clock.Now(), random: rand.New(rand.NewPCG(1, 1))}
		return errors.Join(s.createPlayers(), s.createVenues(make([][]uuid.UUID, len(venueFixtures))), s.createClasses())
	}))
}

func TestClassesAreOlderThanTheirEnrollments(t *testing.T) {
	env := apitest.Start(t)
	seedClasses(t, env)

	var enrollments []class.Enrollment
	require.NoError(t, env.App.DB.Preload("Class.Reservation").Find(&enrollments).Error)

	require.NotEmpty(t, enrollments)
	for _, enrollment := range enrollments {
		assert.True(t, enrollment.Class.CreatedAt.Before(enrollment.CreatedAt))
		assert.True(t, enrollment.Class.Reservation.FirstDate.At(0, enrollment.StartsAt.Location()).Before(enrollment.StartsAt))
	}
}
