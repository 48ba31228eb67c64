// Package schedule owns all court occupancy, and derives slots and quotes from it.
package schedule

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"temquadra/server/internal/clock"
	"temquadra/server/internal/database"
	"temquadra/server/internal/timerange"
	"temquadra/server/internal/venue"
)

// Kind says what occupies a court.
type Kind string

// The kinds. Holds, bookings and blocks are dated; plans and classes are weekly; a customer's
// booking, which the owner enters, is either.
const (
	KindHold     Kind = "hold"
	KindBooking  Kind = "booking"
	KindBlock    Kind = "block"
	KindPlan     Kind = "plan"
	KindClass    Kind = "class"
	KindCustomer Kind = "customer"
)

// Occupancy is a range, in venue time, in which a court is taken. It is the Occupancy schema of openapi.yaml.
type Occupancy struct {
	Kind Kind `json:"kind"`
	// SourceID is the booking, block, plan or class that takes the court.
	SourceID uuid.UUID `json:"sourceId"`
	Start    time.Time `json:"start"`
	End      time.Time `json:"end"`
	// ExpiresAt is set while the source awaits payment.
	ExpiresAt *time.Time `json:"expiresAt,omitempty"`
}

// Period returns the occupied range.
func (o Occupancy) Period() timerange.Range {
	return timerange.Range{Start: o.Start, End: o.End}
}

// Service reads and changes occupancy. Its methods that take a transaction need the court's lock.
type Service struct {
	DB     *gorm.DB
	Clock  clock.Clock
	Venues *venue.Service
}

// ListOccupancies returns what takes a court during window, in start order, without expired holds.
func (s *Service) ListOccupancies(db *gorm.DB, court venue.Court, window timerange.Range) ([]Occupancy, error) {
	occupanciesByCourt, err := s.ListOccupanciesByCourt(db, []venue.Court{court}, window)
	return occupanciesByCourt[court.ID], err
}

// ListOccupanciesByCourt is ListOccupancies for any number of courts, each with its Venue, in one query.
func (s *Service) ListOccupanciesByCourt(db *gorm.DB, courts []venue.Court, window timerange.Range) (map[uuid.UUID][]Occupancy, error) {
	courtIDs := make(database.UUIDArray, len(courts))
	for index, court := range courts {
		courtIDs[index] = court.ID
	}
	found, err := findReservations(db, courtIDs, window, s.Clock.Now())
	return found.groupOccupancies(courts, window), err
}

// ListFutureOccupancies returns everything that takes a court from now to the planning horizon.
func (s *Service) ListFutureOccupancies(db *gorm.DB, court venue.Court) ([]Occupancy, error) {
	return s.ListOccupancies(db, court, s.GetPlanningWindow())
}

// GetPlanningWindow returns the range from now to the planning horizon.
func (s *Service) GetPlanningWindow() timerange.Range {
	now := s.Clock.Now()
	return timerange.Range{Start: now, End: now.Add(PlanningHorizon)}
}

// KeepFirstPerSource drops the later occurrences of each weekly reservation or long block.
func KeepFirstPerSource(occupancies []Occupancy) []Occupancy {
	seenSourceIDs := map[uuid.UUID]bool{}
	return slices.DeleteFunc(slices.Clone(occupancies), func(occupancy Occupancy) bool {
		isRepeat := seenSourceIDs[occupancy.SourceID]
		seenSourceIDs[occupancy.SourceID] = true
		return isRepeat
	})
}

// ConvertOptionalTime returns instant in location, or nil.
func ConvertOptionalTime(instant *time.Time, location *time.Location) *time.Time {
	if instant == nil {
		return nil
	}
	return new(instant.In(location))
}
