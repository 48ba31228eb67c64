// Package search finds live venues near a point, with their next free hours.
package search

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"temquadra/server/internal/clock"
	"temquadra/server/internal/schedule"
	"temquadra/server/internal/venue"
)

const (
	pageSize    = 20
	maxPinCount = 300
)

// Match is a venue that satisfies a query. Its Venue has only the columns that search selects.
type Match struct {
	venue.Venue
	DistanceMeters int
	// PriceCents is the lowest hourly price: of any open hour or, with Query.Date, of the free hours asked for.
	PriceCents int
	// Sport is Query.Sport, or else a sport of the court that has PriceCents.
	Sport string
	// TotalCount is the number of matches on all pages.
	TotalCount int
	// Sports are those of all the venue's courts, starting with Sport. Pins have none.
	Sports     []string `gorm:"-"`
	NextOffers []Offer  `gorm:"-"`
}

// Page is a part of the results. NextCursor is empty on the last page.
type Page struct {
	Matches    []Match
	TotalCount int
	NextCursor string
}

// Service runs searches.
type Service struct {
	DB       *gorm.DB
	Clock    clock.Clock
	Schedule *schedule.Service
}

// SearchVenues returns the page of query's results that follows cursor.
func (s *Service) SearchVenues(ctx context.Context, query Query, cursor string) (Page, error) {
	afterKey, err := parseCursor(cursor)
	if err != nil {
		return Page{}, err
	}
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	matches, err := s.listMatches(db, query, afterKey, pageSize+1, now)
	if err != nil || len(matches) == 0 {
		return Page{}, err
	}

	page := Page{TotalCount: matches[0].TotalCount}
	if len(matches) > pageSize {
		matches = matches[:pageSize]
		page.NextCursor = query.getSortKey(&matches[pageSize-1]).formatCursor()
	}
	page.Matches = matches
	if query.Date == nil {
		return page, s.addSportsAndUpcomingOffers(db, query, matches, now)
	}
	courts, err := listCourtSports(db, matches)
	addSports(matches, courts)
	return page, err
}

// ListPins returns the nearest matches of query, for the map.
func (s *Service) ListPins(ctx context.Context, query Query) ([]Match, error) {
	query.Sort = SortByDistance
	return s.listMatches(s.DB.WithContext(ctx), query, firstSortKey, maxPinCount, s.Clock.Now())
}

func (s *Service) listMatches(db *gorm.DB, query Query, afterKey sortKey, limit int, now time.Time) ([]Match, error) {
	if err := query.validate(now); err != nil {
		return nil, err
	}
	if query.Date == nil {
		return listMatchesByLowestPrice(db, query, afterKey, limit)
	}
	return s.listMatchesOnDate(db, query, afterKey, limit, now)
}

func (s *Service) addSportsAndUpcomingOffers(db *gorm.DB, query Query, matches []Match, now time.Time) error {
	courts, err := listCourts(db, matches, "", query.listUpcomingWeekdays(now))
	if err != nil {
		return err
	}
	addSports(matches, courts)

	courts = slices.DeleteFunc(courts, func(court venue.Court) bool {
		return query.Sport != "" && !slices.Contains(court.Sports, query.Sport)
	})
	offersByVenue, err := s.listUpcomingOffersByVenue(db, query, courts, now)
	for index := range matches {
		matches[index].NextOffers = offersByVenue[matches[index].ID]
	}
	return err
}

func addSports(matches []Match, courts []venue.Court) {
	sportsByVenue := map[uuid.UUID][]string{}
	for _, match := range matches {
		sportsByVenue[match.ID] = []string{match.Sport}
	}
	for _, court := range courts {
		for _, sport := range court.Sports {
			if !slices.Contains(sportsByVenue[court.VenueID], sport) {
				sportsByVenue[court.VenueID] = append(sportsByVenue[court.VenueID], sport)
			}
		}
	}
	for index := range matches {
		matches[index].Sports = sportsByVenue[matches[index].ID]
	}
}
