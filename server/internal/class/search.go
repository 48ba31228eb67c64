package class

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"temquadra/server/internal/database"
	"temquadra/server/internal/geocode"
)

// Query describes a search. An empty Sport matches every sport.
type Query struct {
	Center   geocode.Point
	RadiusKm float64
	Sport    string
	Cursor   string
}

// SearchClasses returns a page of the running classes of the live venues that match query, nearest first.
func (s *Service) SearchClasses(ctx context.Context, query Query) (database.Page[*Class], error) {
	db, distanceKm := s.DB.WithContext(ctx), geocode.BuildDistanceKmSQL(query.Center)
	// The literal status and the repeated join condition let the query use both partial indexes.
	matches := db.Scopes(joinDetails, filterRunning).
		Where(`"Court__Venue".status = 'live' AND "Court__Venue".id = classes.venue_id`).
		Where(geocode.BuildWithinRadiusSQL(query.Center, query.RadiusKm)).
		Order(clause.OrderBy{Expression: gorm.Expr("?, classes.id", distanceKm)})
	if query.Sport != "" {
		matches = matches.Where("classes.sport = ?", query.Sport)
	}
	const afterCursor = `(?, classes.id) > (SELECT ?, classes.id FROM classes
		JOIN venues ON venues.id = classes.venue_id WHERE classes.id = ?)`
	page, err := database.FindPage(matches, query.Cursor, afterCursor, func(row *Class) uuid.UUID { return row.ID }, distanceKm, distanceKm)
	if err != nil {
		return page, err
	}
	return page, s.fillEnrolledCounts(db, page.Rows)
}
