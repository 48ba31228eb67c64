package seed

import (
	"context"
	"embed"
	"encoding/json"
	"image/jpeg"
	"sync"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"temquadra/server/internal/brazil"
	"temquadra/server/internal/database"
	"temquadra/server/internal/venue"
)

var (
	//go:embed venues.json
	venuesJSON []byte
	//go:embed pictures
	pictures embed.FS
)

// venueFixture is an entry of venues.json. Its courts share OpeningHours.
type venueFixture struct {
	Name          string
	Address       string
	District      string
	Lat           float64
	Lng           float64
	Pictures      []string
	Amenities     []string
	AllowsDeposit bool
	AllowsMonthly bool
	OpeningHours  venue.OpeningHours
	Courts        []venue.CourtDetails
}

func loadVenueFixtures() (fixtures []venueFixture, err error) {
	err = json.Unmarshal(venuesJSON, &fixtures)
	return fixtures, err
}

// storePhotos uploads the pictures of each venue, and returns their IDs in the order of venues.json.
func storePhotos(ctx context.Context, venues *venue.Service) ([][]uuid.UUID, error) {
	fixtures, err := loadVenueFixtures()
	if err != nil {
		return nil, err
	}
	renderersByPicture := map[string]func() (venue.PhotoRenditions, error){}
	photoIDsByVenue := make([][]uuid.UUID, len(fixtures))
	var group errgroup.Group
	for venueIndex, fixture := range fixtures {
		photoIDsByVenue[venueIndex] = make([]uuid.UUID, len(fixture.Pictures))
		for pictureIndex, picture := range fixture.Pictures {
			if renderersByPicture[picture] == nil {
				renderersByPicture[picture] = sync.OnceValues(func() (venue.PhotoRenditions, error) { return renderPicture(picture) })
			}
			render := renderersByPicture[picture]
			group.Go(func() error {
				renditions, err := render()
				if err != nil {
					return err
				}
				photoIDsByVenue[venueIndex][pictureIndex], err = venues.StorePhoto(ctx, renditions)
				return err
			})
		}
	}
	return photoIDsByVenue, group.Wait()
}

func renderPicture(name string) (venue.PhotoRenditions, error) {
	file, err := pictures.Open("pictures/" + name + ".jpg")
	if err != nil {
		return nil, err
	}
	source, err := jpeg.Decode(file)
	if err != nil {
		return nil, err
	}
	return venue.RenderPhoto(source)
}

func (s *seeder) createVenues(photoIDsByVenue [][]uuid.UUID) error {
	fixtures, err := loadVenueFixtures()
	if err != nil {
		return err
	}
	for index, fixture := range fixtures {
		owner, err := s.createOwner(index, fixture.Name)
		if err != nil {
			return err
		}
		if err := s.createVenue(fixture, owner.ID, photoIDsByVenue[index]); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) createVenue(fixture venueFixture, ownerID uuid.UUID, photoIDs []uuid.UUID) error {
	newVenue := &venue.Venue{
		ID: database.NewID(), OwnerID: ownerID, Name: fixture.Name,
		Address: fixture.Address, District: fixture.District, City: "São Paulo", State: "SP",
		Lat: fixture.Lat, Lng: fixture.Lng, TimeZone: brazil.DefaultTimeZone, IsPinConfirmed: true,
		PhotoIDs: photoIDs, Amenities: fixture.Amenities,
		AllowsDeposit: fixture.AllowsDeposit, AllowsMonthly: fixture.AllowsMonthly, Status: venue.StatusLive,
	}
	for _, details := range fixture.Courts {
		court := venue.Court{ID: database.NewID()}
		details.OpeningHours = fixture.OpeningHours
		if err := court.SetDetails(details); err != nil {
			return err
		}
		newVenue.Courts = append(newVenue.Courts, court)
	}
	if err := s.tx.Create(newVenue).Error; err != nil {
		return err
	}
	for index := range newVenue.Courts {
		newVenue.Courts[index].Venue = newVenue
	}
	s.venues = append(s.venues, newVenue)
	return nil
}
