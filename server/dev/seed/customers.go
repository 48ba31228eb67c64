package seed

import (
	"time"

	"temquadra/server/internal/timerange"
	"temquadra/server/internal/venueadmin"
)

// customerFixture is a booking at the test owner's venue, on the first such weekday after today.
type customerFixture struct {
	name, phone     string
	courtIndex      int
	weekday         time.Weekday
	hour, hourCount int
	isWeekly        bool
}

var customerFixtures = []customerFixture{
	{"Pelada do Seu Jorge", "11987650101", 1, time.Monday, 21, 2, true},
	{"Time da Padaria", "11987650102", 1, time.Thursday, 22, 1, true},
	{"Aniversário da Bia", "11987650103", 1, time.Sunday, 16, 3, false},
	{"Marcos Tavares", "", 2, time.Tuesday, 12, 1, false},
}

func (s *seeder) createCustomerBookings() error {
	ownerVenue := s.venues[0]
	tomorrow := ownerVenue.GetDateAt(s.now).AddDays(1)
	for _, fixture := range customerFixtures {
		start := tomorrow.NextWeekday(fixture.weekday).At(fixture.hour*timerange.MinutesPerHour, ownerVenue.Location())
		_, err := s.services.VenueAdmin.InsertCustomerBooking(s.tx, ownerVenue.Courts[fixture.courtIndex], venueadmin.CustomerRequest{
			Period: timerange.Range{Start: start, End: start.Add(time.Duration(fixture.hourCount) * time.Hour)},
			Name:   fixture.name, Phone: fixture.phone, IsWeekly: fixture.isWeekly,
		})
		if err != nil {
			return err
		}
	}
	return nil
}
