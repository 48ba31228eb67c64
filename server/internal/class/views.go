package class

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"temquadra/server/internal/database"
)

// Detail is a class with what its viewer has in it.
type Detail struct {
	Class Class
	// Paid is the viewer's paid seat or live hold, or nil.
	Paid *Enrollment
	// Trial is the viewer's trial that is to come or used, or nil.
	Trial *Enrollment
}

// Roster is a class with its trials and paid enrolments, and their Players. A hold takes a seat but is
// not listed: the owner learns who a player is only after the payment.
type Roster struct {
	Class       Class
	Enrollments []Enrollment
	// EndRefundCents is what ending the class now would refund.
	EndRefundCents int
}

// GetDetail returns a class, running or ended, of a venue that viewerID may see.
func (s *Service) GetDetail(ctx context.Context, viewerID, classID uuid.UUID) (Detail, error) {
	db := s.DB.WithContext(ctx)
	class, err := s.findWithDetails(db, classID)
	if err != nil {
		return Detail{}, err
	}
	if err := class.Court.Venue.CheckVisibleTo(viewerID); err != nil {
		return Detail{}, err
	}
	seat, err := s.findPlayerSeat(db, class, viewerID)
	if err != nil {
		return Detail{}, err
	}
	trial, err := findCountedTrial(db, class, viewerID)
	return Detail{Class: class, Paid: seat.paid, Trial: trial}, err
}

// GetRoster returns the roster of a class of ownerID.
func (s *Service) GetRoster(ctx context.Context, ownerID, classID uuid.UUID) (Roster, error) {
	db := s.DB.WithContext(ctx)
	class, err := s.findWithDetails(db, classID)
	if err != nil {
		return Roster{}, err
	}
	if err := class.Court.Venue.CheckOwnedBy(ownerID); err != nil {
		return Roster{}, err
	}
	enrollments, err := s.listSeated(db.Preload("Player"), class)
	if err != nil {
		return Roster{}, err
	}

	now := s.Clock.Now()
	confirmed := slices.DeleteFunc(enrollments, func(enrollment Enrollment) bool { return enrollment.GetStatusAt(now) == StatusHeld })
	return Roster{Class: class, Enrollments: confirmed, EndRefundCents: sumProRataRefundCents(confirmed, now)}, nil
}

// ListEnrollments returns a page of a player's enrolments with their classes and billing: those with
// a seat, then the others, each newest first. It omits holds that ended unpaid and converted trials.
func (s *Service) ListEnrollments(ctx context.Context, playerID uuid.UUID, cursor string) (database.Page[Enrollment], error) {
	db, isSeated := s.DB.WithContext(ctx), s.newSeatedCondition()
	query := db.Scopes(joinSubscription, s.preloadBilling).Preload("Class", joinDetails).
		Where("enrollments.player_id = ?", playerID).
		Where("? OR paid_cycle_count > 0 OR (enrollments.kind = 'trial' AND trial_end_cause IS DISTINCT FROM ?)", isSeated, TrialConverted).
		Order(clause.OrderBy{Expression: gorm.Expr("? DESC, enrollments.id DESC", isSeated)})
	const afterCursor = `(?, enrollments.id) < (SELECT ?, enrollments.id FROM enrollments
		LEFT JOIN subscriptions ON subscriptions.id = enrollments.subscription_id WHERE enrollments.id = ?)`
	page, err := database.FindPage(query, cursor, afterCursor, func(row Enrollment) uuid.UUID { return row.ID }, isSeated, isSeated)
	if err != nil {
		return page, err
	}
	return page, s.fillClassCounts(db, page.Rows)
}

// ListHolds returns a player's enrolments that await their first payment, with their classes and billing.
func (s *Service) ListHolds(ctx context.Context, playerID uuid.UUID) ([]Enrollment, error) {
	db := s.DB.WithContext(ctx)
	var holds []Enrollment
	err := db.Scopes(s.filterSeated, s.preloadBilling).Preload("Class", joinDetails).Order("enrollments.id").
		Find(&holds, "enrollments.player_id = ? AND subscriptions.status = 'held'", playerID).Error
	if err != nil || len(holds) == 0 {
		return nil, err
	}
	return holds, s.fillClassCounts(db, holds)
}

func (s *Service) fillClassCounts(db *gorm.DB, enrollments []Enrollment) error {
	classes := make([]*Class, len(enrollments))
	for index := range enrollments {
		classes[index] = &enrollments[index].Class
	}
	return s.fillEnrolledCounts(db, classes)
}
