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

// listMatchesOnDate serves a query with a date, and fills each match's NextOffers. Only package schedule
// can tell whether an hour is free and what it costs, so SQL narrows the venues by distance and sport alone.
func (s *Service) listMatchesOnDate(db *gorm.DB, query Query, afterKey sortKey, limit int, now time.Time) ([]Match, error) {
	var candidates []Match
	if err := joinCheapestCourt(db, selectVenuesInRadius(db, query), query.Sport).Find(&candidates).Error; err != nil {
		return nil, err
	}
	courts, err := listCourts(db, candidates, query.Sport, []time.Weekday{query.Date.Weekday()})
	if err != nil {
		return nil, err
	}
	offersByVenue, err := s.listFreeOffersByVenue(db, query, courts, now)
	if err != nil {
		return nil, err
	}

	var matches []*Match
	for index := range candidates {
		match := &candidates[index]
		if offer, hasOffer := query.findCheapestOffer(offersByVenue[match.ID]); hasOffer {
			match.PriceCents, match.Sport = getHourlyPriceCents(offer.Run), cmp.Or(query.Sport, offer.Court.Sports[0])
			matches = append(matches, match)
		}
	}
	slices.SortFunc(matches, func(a, b *Match) int { return query.getSortKey(a).compare(query.getSortKey(b)) })

	var page []Match
	for _, match := range matches {
		if len(page) < limit && query.getSortKey(match).compare(afterKey) > 0 {
			match.TotalCount, match.NextOffers = len(matches), query.selectFirstOffers(offersByVenue[match.ID])
			page = append(page, *match)
		}
	}
	return page, nil
}

// listFreeOffersByVenue returns the offers of courts on query.Date, from the first that starts when query asks.
func (s *Service) listFreeOffersByVenue(db *gorm.DB, query Query, courts []venue.Court, now time.Time) (map[uuid.UUID][]Offer, error) {
	openRunsByIndex := make([][]schedule.Run, len(courts))
	for index := range courts {
		openRunsByIndex[index] = query.listOpenRuns(&courts[index], now)
	}
	window := query.getRunsWindow(openRunsByIndex)
	if window.Start.IsZero() {
		return nil, nil
	}
	occupanciesByCourt, err := s.Schedule.ListOccupanciesByCourt(db, courts, window)
	if err != nil {
		return nil, err
	}

	offersByVenue := map[uuid.UUID][]Offer{}
	for index, runs := range openRunsByIndex {
		court := &courts[index]
		offers, occupancies := offersByVenue[court.VenueID], occupanciesByCourt[court.ID]
		for _, run := range runs {
			if !run.Period().Start.Before(window.Start) && run.IsFree(occupancies) {
				offers = append(offers, Offer{Run: run, Court: court})
			}
		}
		offersByVenue[court.VenueID] = offers
	}
	return offersByVenue, nil
}

// listOpenRuns returns the runs that court would sell on q.Date, in the price range, if it were empty.
func (q Query) listOpenRuns(court *venue.Court, now time.Time) []schedule.Run {
	if q.Date.After(schedule.GetLastBookableDate(court.Venue, now)) {
		return nil
	}
	runs := schedule.ListFreeRuns(*q.Date, schedule.BuildSlots(*court, *q.Date, nil, now), q.HourCount)
	return slices.DeleteFunc(runs, func(run schedule.Run) bool { return !q.acceptsPrice(getHourlyPriceCents(run)) })
}

// getRunsWindow returns the range from the first run that starts when q asks to the end of the last
// run. Its Start is zero if no run starts then.
func (q Query) getRunsWindow(runsByIndex [][]schedule.Run) (window timerange.Range) {
	for _, runs := range runsByIndex {
		for _, run := range runs {
			period := run.Period()
			if (window.Start.IsZero() || period.Start.Before(window.Start)) && q.matchesStartTime(run) {
				window.Start = period.Start
			}
			if period.End.After(window.End) {
				window.End = period.End
			}
		}
	}
	return window
}

// findCheapestOffer returns the cheapest of the offers that start when q asks.
func (q Query) findCheapestOffer(offers []Offer) (cheapest Offer, isFound bool) {
	for _, offer := range offers {
		if q.matchesStartTime(offer.Run) && (!isFound || offer.TotalCents() < cheapest.TotalCents()) {
			cheapest, isFound = offer, true
		}
	}
	return cheapest, isFound
}
