// Package seed fills an empty development database with venues, players and bookings around today.
package seed

import (
	"context"
	"math/rand/v2"
	"time"

	"temquadra/server/dev/fakepartner"
	"temquadra/server/dev/fakes"
	"temquadra/server/internal/account"
	"temquadra/server/internal/app"
	"temquadra/server/internal/database"
	"temquadra/server/internal/httpapi"
	"temquadra/server/internal/venue"
)

// seeder holds what the steps have created so far.
type seeder struct {
	tx       *database.Tx
	services httpapi.Services
	partner  *fakepartner.Server
	now      time.Time
	random   *rand.Rand

	testPlayer account.User
	players    []account.User
	// venues have their Courts, and each court its Venue. The first belongs to the test owner.
	venues []*venue.Venue
}

// FillIfEmpty seeds a database that has no users, all in one transaction.
func FillIfEmpty(ctx context.Context, server *app.App, fakeServices *fakes.Services) error {
	var userCount int64
	if err := server.DB.WithContext(ctx).Model(&account.User{}).Count(&userCount).Error; err != nil || userCount > 0 {
		return err
	}
	photoIDsByVenue, err := storePhotos(ctx, server.Services.Venues)
	if err != nil {
		return err
	}

	return database.Transact(ctx, server.DB, func(tx *database.Tx) error {
		s := &seeder{
			tx: tx, services: server.Services, partner: fakeServices.Partner,
			now: fakeServices.Clock.Now(), random: rand.New(rand.NewPCG(1, 1)),
		}
		steps := []func() error{
			s.createPlayers,
			func() error { return s.createVenues(photoIDsByVenue) },
			s.createBlocks,
			s.createCustomerBookings,
			s.createPlans,
			s.createClasses,
			s.createBookings,
		}
		for _, step := range steps {
			if err := step(); err != nil {
				return err
			}
		}
		return nil
	})
}
