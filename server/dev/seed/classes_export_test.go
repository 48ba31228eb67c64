package seed

import (
	"context"
	"errors"
	"math/rand/v2"
	"slices"

	"github.com/google/uuid"

	"temquadra/server/dev/fakes"
	"temquadra/server/internal/app"
	"temquadra/server/internal/database"
)

// FillClasses runs only the steps that classes need, because rendering the photos takes seconds.
func FillClasses(ctx context.Context, server *app.App, fakeServices *fakes.Services) error {
	venueFixtures, err := loadVenueFixtures()
	if err != nil {
		return err
	}
	photoIDsByVenue := slices.Repeat([][]uuid.UUID{{}}, len(venueFixtures))
	return database.Transact(ctx, server.DB, func(tx *database.Tx) error {
		s := &seeder{
			tx: tx, services: server.Services, partner: fakeServices.Partner,
			now: fakeServices.Clock.Now(), random: rand.New(rand.NewPCG(1, 1)),
		}
		return errors.Join(s.createPlayers(), s.createVenues(photoIDsByVenue), s.createClasses())
	})
}
