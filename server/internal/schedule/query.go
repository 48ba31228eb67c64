package schedule

import (
	"database/sql"
	"errors"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/segmentio/encoding/json"
	"gorm.io/gorm"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/database"
	"temquadra/server/internal/timerange"
	"temquadra/server/internal/venue"
)

// The queries of this file serve every slot read, search and hold. They are written and scanned by
// hand, because there a second round trip or GORM's reflection costs as much as the query itself.

// reservationsQuery takes the arguments of listReservationArguments.
const reservationsQuery = `
	SELECT source_id, court_id, kind, expires_at, starts_at, ends_at,
	       NULL::date AS first_date, NULL::date AS last_date, NULL::int AS start_minute, NULL::int AS duration_minutes, NULL::jsonb
	FROM court_reservations
	WHERE court_id = ANY($1) AND (expires_at IS NULL OR expires_at > $2) AND starts_at > $3 AND starts_at < $4 AND ends_at > $5
	UNION ALL
	SELECT source_id, court_id, kind, expires_at, NULL, NULL, first_date, last_date, start_minute, duration_minutes, skipped_dates
	FROM weekly_reservations
	WHERE court_id = ANY($1) AND (expires_at IS NULL OR expires_at > $2) AND (last_date IS NULL OR last_date >= $6)`

// oneCourtReservationsQuery takes a single ID, for which PostgreSQL uses plain index scans instead of bitmaps.
var oneCourtReservationsQuery = strings.ReplaceAll(reservationsQuery, "ANY($1)", "$1")

// courtDayQuery also takes the weekday, as $7.
var courtDayQuery = `
	SELECT reservations.*, court.*
	FROM (` + oneCourtReservationsQuery + `) AS reservations
	RIGHT JOIN (
		SELECT coalesce(opening_hours -> $7::text, '[]'), base_price_cents, price_rules, owner_id, time_zone, status
		FROM courts JOIN venues ON venues.id = venue_id WHERE courts.id = $1 AND deleted_at IS NULL
	) AS court ON true`

// reservations holds the unexpired dated rows that overlap a window, and the weekly rows that may.
type reservations struct {
	dated  []Reservation
	weekly []WeeklyReservation
}

// listReservationArguments takes one court ID or a database.UUIDArray, to match the query.
func listReservationArguments(courtIDs any, window timerange.Range, now time.Time) []any {
	return []any{courtIDs, now, window.Start.Add(-maxReservationDuration), window.End, window.Start, window.Start.AddDate(0, 0, -weeklyLookbackDayCount)}
}

func findReservations(db *gorm.DB, courtIDs database.UUIDArray, window timerange.Range, now time.Time) (reservations, error) {
	if len(courtIDs) == 1 {
		return scanReservations(db, oneCourtReservationsQuery, listReservationArguments(courtIDs[0], window, now))
	}
	return scanReservations(db, reservationsQuery, listReservationArguments(courtIDs, window, now))
}

// findCourtDay returns a court with only the fields that its slots on date are built from, and its reservations.
func findCourtDay(db *gorm.DB, courtID uuid.UUID, date timerange.Date, now time.Time) (venue.Court, reservations, error) {
	// The venue's zone is not known yet. Every Brazilian zone is up to five hours behind UTC.
	window := GetDatesWindow(date, date, time.UTC)
	window.End = window.End.Add(5 * time.Hour)
	arguments := append(listReservationArguments(courtID, window, now), strconv.Itoa(int(date.Weekday())))

	court := venue.Court{ID: courtID, Venue: &venue.Venue{}}
	var intervalsJSON, priceRulesJSON []byte
	found, err := scanReservations(db, courtDayQuery, arguments,
		&intervalsJSON, &court.BasePriceCents, &priceRulesJSON, &court.Venue.OwnerID, &court.Venue.TimeZone, &court.Venue.Status)
	if err != nil {
		return venue.Court{}, reservations{}, err
	}
	if intervalsJSON == nil {
		return venue.Court{}, reservations{}, apperror.NewNotFound("court")
	}

	var intervals []venue.OpeningInterval
	err = errors.Join(json.Unmarshal(intervalsJSON, &intervals), json.Unmarshal(priceRulesJSON, &court.PriceRules))
	court.OpeningHours = venue.OpeningHours{date.Weekday(): intervals}
	return court, found, err
}

// scanReservations reads the columns of reservationsQuery, and any that follow them into otherColumns.
func scanReservations(db *gorm.DB, query string, arguments []any, otherColumns ...any) (found reservations, err error) {
	rows, err := db.Statement.ConnPool.QueryContext(db.Statement.Context, query, arguments...)
	if err != nil {
		return reservations{}, err
	}
	defer func() { err = errors.Join(err, rows.Close()) }()

	var (
		sourceID, courtID            uuid.UUID
		kind                         sql.NullString
		expiresAt, startsAt, endsAt  *time.Time
		firstDate, lastDate          *timerange.Date
		startMinute, durationMinutes *int
		skippedDatesJSON             []byte
	)
	columns := append([]any{
		&sourceID, &courtID, &kind, &expiresAt, &startsAt, &endsAt, &firstDate, &lastDate, &startMinute, &durationMinutes, &skippedDatesJSON,
	}, otherColumns...)

	for rows.Next() {
		if err := rows.Scan(columns...); err != nil {
			return reservations{}, err
		}
		// The row of a court without reservations matches neither case.
		switch {
		case startsAt != nil:
			found.dated = append(found.dated, Reservation{
				SourceID: sourceID, CourtID: courtID, Kind: Kind(kind.String), ExpiresAt: expiresAt, StartsAt: *startsAt, EndsAt: *endsAt,
			})
		case firstDate != nil:
			weekly := WeeklyReservation{
				SourceID: sourceID, CourtID: courtID, Kind: Kind(kind.String), ExpiresAt: expiresAt,
				FirstDate: *firstDate, LastDate: lastDate, StartMinute: *startMinute, DurationMinutes: *durationMinutes,
			}
			if err := json.Unmarshal(skippedDatesJSON, &weekly.SkippedDates); err != nil {
				return reservations{}, err
			}
			found.weekly = append(found.weekly, weekly)
		}
	}
	return found, rows.Err()
}

// groupOccupancies expands the rows into each court's occupancies in window, in start order.
func (r reservations) groupOccupancies(courts []venue.Court, window timerange.Range) map[uuid.UUID][]Occupancy {
	locationsByCourt := make(map[uuid.UUID]*time.Location, len(courts))
	for _, court := range courts {
		locationsByCourt[court.ID] = court.Venue.Location()
	}

	occupanciesByCourt := make(map[uuid.UUID][]Occupancy, len(courts))
	for _, row := range r.dated {
		occupanciesByCourt[row.CourtID] = append(occupanciesByCourt[row.CourtID], row.toOccupancy(locationsByCourt[row.CourtID]))
	}
	for _, row := range r.weekly {
		occupanciesByCourt[row.CourtID] = append(occupanciesByCourt[row.CourtID], row.listOccupancies(window, locationsByCourt[row.CourtID])...)
	}
	for _, occupancies := range occupanciesByCourt {
		slices.SortStableFunc(occupancies, func(a, b Occupancy) int { return a.Start.Compare(b.Start) })
	}
	return occupanciesByCourt
}
