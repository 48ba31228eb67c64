package seed_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/dev/seed"
	"temquadra/server/internal/class"
)

func TestClassesAreOlderThanTheirEnrollments(t *testing.T) {
	env := apitest.Start(t)
	require.NoError(t, seed.FillClasses(t.Context(), env.App, env.Services))

	var enrollments []class.Enrollment
	require.NoError(t, env.App.DB.Preload("Class.Reservation").Find(&enrollments).Error)

	require.NotEmpty(t, enrollments)
	for _, enrollment := range enrollments {
		assert.True(t, enrollment.Class.CreatedAt.Before(enrollment.CreatedAt))
		assert.True(t, enrollment.Class.Reservation.FirstDate.At(0, enrollment.StartsAt.Location()).Before(enrollment.StartsAt))
	}
}
