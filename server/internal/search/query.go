package search

import (
	"bytes"
	"cmp"
	"encoding/base64"
	"encoding/binary"
	"time"

	"github.com/google/uuid"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/brazil"
	"temquadra/server/internal/geocode"
	"temquadra/server/internal/schedule"
	"temquadra/server/internal/timerange"
)

// westernmostState is the last to reach a new date.
const westernmostState = "AC"

// Sort is the order of the results. Distance, then ID, break ties.
type Sort string

// The orders.
const (
	SortByDistance Sort = "distance"
	SortByPrice    Sort = "price"
)

// Query describes a search. An optional field that is zero does not filter.
type Query struct {
	Center   geocode.Point
	RadiusKm float64
	VenueID  uuid.UUID
	Sport    string
	// MinPriceCents and MaxPriceCents bound an hourly price.
	MinPriceCents int
	MaxPriceCents *int
	// Date keeps the venues with HourCount consecutive free hours that day, from StartTime if it is set.
	Date      *timerange.Date
	StartTime *timerange.TimeOfDay
	HourCount int
	Sort      Sort
}

func (q Query) validate(now time.Time) error {
	if q.MaxPriceCents != nil && *q.MaxPriceCents < q.MinPriceCents {
		return apperror.NewInvalidField("maxPriceCents", "invalid_request",
			"maxPriceCents %d is less than minPriceCents %d", *q.MaxPriceCents, q.MinPriceCents)
	}
	if q.Date == nil {
		if q.StartTime != nil {
			return apperror.NewInvalidField("date", "invalid_request", "date is required with startTime")
		}
		return nil
	}

	// The range holds every date that is on sale in some Brazilian time zone.
	firstDate, lastDate := getEarliestDateAt(now), getLatestDateAt(now).AddDays(schedule.BookableDayCount-1)
	if q.Date.Before(firstDate) || q.Date.After(lastDate) {
		return apperror.NewInvalidField("date", "date_out_of_range", "date %s is not from %s to %s", q.Date, firstDate, lastDate)
	}
	return nil
}

func getEarliestDateAt(instant time.Time) timerange.Date {
	return timerange.DateOf(instant.In(brazil.GetLocation(brazil.GetTimeZone(westernmostState))))
}

func getLatestDateAt(instant time.Time) timerange.Date {
	return timerange.DateOf(instant.In(brazil.GetLocation(brazil.DefaultTimeZone)))
}

// getUpcomingWindow returns the range in which a search without a date looks for free hours.
func (q Query) getUpcomingWindow(now time.Time) timerange.Range {
	return timerange.Range{Start: now, End: now.Add(offerHorizon + time.Duration(q.HourCount)*time.Hour)}
}

// listUpcomingWeekdays returns the weekdays of getUpcomingWindow, in any Brazilian time zone.
func (q Query) listUpcomingWeekdays(now time.Time) []time.Weekday {
	var weekdays []time.Weekday
	lastDate := getLatestDateAt(q.getUpcomingWindow(now).End)
	for date := getEarliestDateAt(now); !date.After(lastDate); date = date.AddDays(1) {
		weekdays = append(weekdays, date.Weekday())
	}
	return weekdays
}

func (q Query) acceptsPrice(priceCents int) bool {
	return priceCents >= q.MinPriceCents && (q.MaxPriceCents == nil || priceCents <= *q.MaxPriceCents)
}

// sortKey is a match's position in the order. A cursor holds one, so that a venue that appears or
// disappears between two pages does not shift the others.
type sortKey struct {
	// PriceCents is 0 unless the order is by price.
	PriceCents     int32
	DistanceMeters int32
	VenueID        uuid.UUID
}

// firstSortKey precedes every match.
var firstSortKey = sortKey{PriceCents: -1}

func (q Query) getSortKey(match *Match) sortKey {
	key := sortKey{DistanceMeters: int32(match.DistanceMeters), VenueID: match.ID}
	if q.Sort == SortByPrice {
		key.PriceCents = int32(match.PriceCents)
	}
	return key
}

func (k sortKey) compare(other sortKey) int {
	return cmp.Or(
		cmp.Compare(k.PriceCents, other.PriceCents),
		cmp.Compare(k.DistanceMeters, other.DistanceMeters),
		bytes.Compare(k.VenueID[:], other.VenueID[:]),
	)
}

func (k sortKey) formatCursor() string {
	content, _ := binary.Append(nil, binary.BigEndian, k) // It fails only for a type without a fixed size.
	return base64.RawURLEncoding.EncodeToString(content)
}

func parseCursor(cursor string) (key sortKey, err error) {
	if cursor == "" {
		return firstSortKey, nil
	}
	content, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil || len(content) != binary.Size(key) {
		return key, apperror.NewInvalidField("cursor", "invalid_request", "cursor is not a nextCursor of this route")
	}
	_, err = binary.Decode(content, binary.BigEndian, &key)
	return key, err
}
