package class

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/database"
)

func joinSubscription(db *gorm.DB) *gorm.DB {
	return db.Joins("LEFT JOIN subscriptions ON subscriptions.id = enrollments.subscription_id")
}

// newSeatedCondition is true for the enrolments that take a seat now. It needs joinSubscription.
func (s *Service) newSeatedCondition() clause.Expr {
	now := s.Clock.Now()
	return gorm.Expr(`CASE coalesce(subscriptions.status, 'trial')
		WHEN 'trial' THEN enrollments.trial_end_cause IS NULL AND enrollments.starts_at > ?
		WHEN 'held' THEN subscriptions.hold_expires_at > ?
		WHEN 'cancelling' THEN subscriptions.paid_until > ?
		ELSE subscriptions.status = 'active' END`, now, now, now)
}

// filterSeated is a query scope on enrolments that keeps paid seats, live holds and trials to come.
func (s *Service) filterSeated(db *gorm.DB) *gorm.DB {
	return joinSubscription(db).Where(s.newSeatedCondition())
}

// fillEnrolledCounts counts players, so one who is paying for the class of their trial counts once.
func (s *Service) fillEnrolledCounts(db *gorm.DB, classes []*Class) error {
	classIDs := make(database.UUIDArray, len(classes))
	for index, class := range classes {
		classIDs[index] = class.ID
	}
	var rows []struct {
		ClassID     uuid.UUID
		PlayerCount int
	}
	err := db.Model(&Enrollment{}).Scopes(s.filterSeated).Where("class_id = ANY(?)", classIDs).
		Select("class_id, count(DISTINCT enrollments.player_id) AS player_count").Group("class_id").Scan(&rows).Error

	countsByClass := make(map[uuid.UUID]int, len(rows))
	for _, row := range rows {
		countsByClass[row.ClassID] = row.PlayerCount
	}
	for _, class := range classes {
		class.EnrolledCount = countsByClass[class.ID]
	}
	return err
}

// listSeated returns the enrolments of filteredQuery that take a seat in class, oldest first, with their billing.
func (s *Service) listSeated(filteredQuery *gorm.DB, class Class) ([]Enrollment, error) {
	var enrollments []Enrollment
	err := filteredQuery.Scopes(s.filterSeated, s.preloadBilling).Order("enrollments.id").Find(&enrollments, "class_id = ?", class.ID).Error
	for index := range enrollments {
		enrollments[index].Class = class
	}
	return enrollments, err
}

// playerSeat is what one player has in a class now. Either part may be nil.
type playerSeat struct {
	paid  *Enrollment
	trial *Enrollment
}

func (s *Service) findPlayerSeat(db *gorm.DB, class Class, playerID uuid.UUID) (playerSeat, error) {
	enrollments, err := s.listSeated(db.Where("enrollments.player_id = ?", playerID), class)
	findByKind := func(kind Kind) *Enrollment {
		index := slices.IndexFunc(enrollments, func(enrollment Enrollment) bool { return enrollment.Kind == kind })
		if index < 0 {
			return nil
		}
		return &enrollments[index]
	}
	return playerSeat{paid: findByKind(KindPaid), trial: findByKind(KindTrial)}, err
}

// checkSeatAvailable refuses a player who has no seat in a locked class that is full.
func (c Class) checkSeatAvailable(seat playerSeat) error {
	if seat == (playerSeat{}) && c.EnrolledCount >= c.Capacity {
		return apperror.New(apperror.Conflict, "class_full", "all %d seats of class %s are taken", c.Capacity, c.ID)
	}
	return nil
}

func newAlreadyEnrolledError(class Class) error {
	return apperror.New(apperror.Conflict, "already_enrolled", "the caller has a paid enrolment in class %s", class.ID)
}
