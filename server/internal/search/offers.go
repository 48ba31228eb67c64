package search

import (
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"temquadra/server/internal/schedule"
	"temquadra/server/internal/timerange"
	"temquadra/server/internal/venue"
)

const (
	maxOffersPerVenue = 3
	// offerHorizon is how far a search without a date looks for free hours.
	offerHorizon = 24 * time.Hour
)

// Offer is Query.HourCount consecutive free hours of a court.
type Offer struct {
	schedule.Run
	Court *venue.Court
}

func getHourlyPriceCents(run schedule.Run) int {
	return run.TotalCents() / len(run.Slots)
}

func (q Query) matchesStartTime(run schedule.Run) bool {
	hour, minute, _ := run.Period().Start.Clock()
	return q.StartTime == nil || int(*q.StartTime) == hour*timerange.MinutesPerHour+minute
}

// listUpcomingRuns returns the first free runs of court that end within window.
func (q Query) listUpcomingRuns(court *venue.Court, occupancies []schedule.Occupancy, window timerange.Range) []schedule.Run {
	var runs []schedule.Run
	lastDate := court.Venue.GetDateAt(window.End)
	for date := court.Venue.GetDateAt(window.Start); !date.After(lastDate) && len(runs) < maxOffersPerVenue; date = date.AddDays(1) {
		runs = append(runs, schedule.ListFreeRuns(date, schedule.BuildSlots(*court, date, occupancies, window.Start), q.HourCount)...)
	}
	runs = runs[:min(len(runs), maxOffersPerVenue)]
	return slices.DeleteFunc(runs, func(run schedule.Run) bool { return run.Period().End.After(window.End) })
}

// listUpcomingOffersByVenue returns the first offers of each venue of courts, from now on.
func (s *Service) listUpcomingOffersByVenue(db *gorm.DB, query Query, courts []venue.Court, now time.Time) (map[uuid.UUID][]Offer, error) {
	window := query.getUpcomingWindow(now)
	occupanciesByCourt, err := s.Schedule.ListOccupanciesByCourt(db, courts, window)
	if err != nil {
		return nil, err
	}

	offersByVenue := map[uuid.UUID][]Offer{}
	for index := range courts {
		court := &courts[index]
		for _, run := range query.listUpcomingRuns(court, occupanciesByCourt[court.ID], window) {
			offersByVenue[court.VenueID] = append(offersByVenue[court.VenueID], Offer{Run: run, Court: court})
		}
	}
	for venueID, offers := range offersByVenue {
		offersByVenue[venueID] = query.selectFirstOffers(offers)
	}
	return offersByVenue, nil
}

// selectFirstOffers keeps the cheapest offer at each of the first start times, from q.StartTime on.
func (q Query) selectFirstOffers(offers []Offer) []Offer {
	slices.SortStableFunc(offers, func(a, b Offer) int {
		return cmp.Or(a.Slots[0].Start.Compare(b.Slots[0].Start), cmp.Compare(a.TotalCents(), b.TotalCents()))
	})
	offers = slices.CompactFunc(offers, func(a, b Offer) bool { return a.Slots[0].Start.Equal(b.Slots[0].Start) })
	firstIndex := slices.IndexFunc(offers, func(offer Offer) bool { return q.matchesStartTime(offer.Run) })
	if firstIndex < 0 {
		return nil
	}
	return offers[firstIndex:min(firstIndex+maxOffersPerVenue, len(offers))]
}
