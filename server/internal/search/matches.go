package search

import (
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"temquadra/server/internal/database"
	"temquadra/server/internal/geocode"
	"temquadra/server/internal/venue"
)

// selectVenuesInRadius selects the live venues in the radius, with their distance.
func selectVenuesInRadius(db *gorm.DB, query Query) *gorm.DB {
	venues := db.Table("venues").
		Select("id, name, address, lat, lng, time_zone, status, photo_ids, round(? * 1000)::integer AS distance_meters",
			geocode.BuildDistanceKmSQL(query.Center)).
		Where("status = 'live' AND ?", geocode.BuildWithinRadiusSQL(query.Center, query.RadiusKm))
	if query.VenueID != uuid.Nil {
		venues = venues.Where("id = ?", query.VenueID)
	}
	return venues
}

// joinCheapestCourt keeps the venues that have a court of the sport, and adds its price and sport.
func joinCheapestCourt(db, venues *gorm.DB, sport string) *gorm.DB {
	cheapestCourt := db.Model(&venue.Court{}).Scopes(filterBySport(sport)).
		Select("min_price_cents AS price_cents, coalesce(nullif(?, ''), sports ->> 0) AS sport", sport).
		Where("venue_id = nearby.id").Order("min_price_cents, id").Limit(1)
	return db.Table("(?) AS nearby, LATERAL (?) AS cheapest_court", venues, cheapestCourt)
}

func filterBySport(sport string) func(*gorm.DB) *gorm.DB {
	return func(courts *gorm.DB) *gorm.DB {
		if sport == "" {
			return courts
		}
		return courts.Where("jsonb_exists(sports, ?)", sport)
	}
}

// listMatchesByLowestPrice serves a query without a date, which SQL alone can filter, sort and page.
func listMatchesByLowestPrice(db *gorm.DB, query Query, afterKey sortKey, limit int) (matches []Match, err error) {
	venues := selectVenuesInRadius(db, query)
	keyColumns := "0::integer, distance_meters, id"
	if query.Sort == SortByPrice {
		keyColumns = "price_cents, distance_meters, id"
	}
	selectPage := func(rows *gorm.DB) *gorm.DB {
		return db.Table("(SELECT *, count(*) OVER () AS total_count FROM (?) AS uncounted) AS counted", rows).
			Where("("+keyColumns+") > (?, ?, ?)", afterKey.PriceCents, afterKey.DistanceMeters, afterKey.VenueID).
			Order(keyColumns).Limit(limit)
	}

	// Every live venue has a court, so when no filter or order reads courts, only the page needs them.
	if query.Sport == "" && query.MinPriceCents == 0 && query.MaxPriceCents == nil && query.Sort != SortByPrice {
		err = joinCheapestCourt(db, selectPage(venues), "").Order(keyColumns).Find(&matches).Error
		return matches, err
	}
	pricedVenues := joinCheapestCourt(db, venues, query.Sport).Where("price_cents >= ?", query.MinPriceCents)
	if query.MaxPriceCents != nil {
		pricedVenues = pricedVenues.Where("price_cents <= ?", *query.MaxPriceCents)
	}
	err = selectPage(pricedVenues).Find(&matches).Error
	return matches, err
}

// listCourts returns the courts of matches, oldest first and each with its Venue. An empty sport keeps them all.
// They have the opening hours of weekdays only, because decoding the hours is most of a search's work.
func listCourts(db *gorm.DB, matches []Match, sport string, weekdays []time.Weekday) (courts []venue.Court, err error) {
	venuesByID := make(map[uuid.UUID]*venue.Venue, len(matches))
	for index := range matches {
		venuesByID[matches[index].ID] = &matches[index].Venue
	}
	var otherWeekdayKeys []string
	for weekday := time.Sunday; weekday <= time.Saturday; weekday++ {
		if !slices.Contains(weekdays, weekday) {
			otherWeekdayKeys = append(otherWeekdayKeys, strconv.Itoa(int(weekday)))
		}
	}
	err = db.Select("id, venue_id, sports, opening_hours - string_to_array(?, ',') AS opening_hours, base_price_cents, price_rules",
		strings.Join(otherWeekdayKeys, ",")).
		Scopes(filterBySport(sport)).Order("id").Find(&courts, "venue_id = ANY(?)", listVenueIDs(matches)).Error
	for index := range courts {
		courts[index].Venue = venuesByID[courts[index].VenueID]
	}
	return courts, err
}

// listCourtSports returns the courts of matches, oldest first, with only their VenueID and Sports.
func listCourtSports(db *gorm.DB, matches []Match) (courts []venue.Court, err error) {
	err = db.Select("venue_id, sports").Order("id").Find(&courts, "venue_id = ANY(?)", listVenueIDs(matches)).Error
	return courts, err
}

func listVenueIDs(matches []Match) database.UUIDArray {
	venueIDs := make(database.UUIDArray, len(matches))
	for index := range matches {
		venueIDs[index] = matches[index].ID
	}
	return venueIDs
}
