package class

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/database"
	"temquadra/server/internal/schedule"
	"temquadra/server/internal/subscription"
	"temquadra/server/internal/venue"
)

const (
	maxClassesPerVenue = 200
	maxListedConflicts = 20
)

// CreateClass adds a class to a venue of ownerID, and takes its court every week. A retry with the
// same idempotencyKey, which may be empty, returns the same class.
func (s *Service) CreateClass(ctx context.Context, ownerID, venueID uuid.UUID, idempotencyKey string, details Details) (Class, error) {
	class := Class{ID: database.NewID(), VenueID: venueID, Details: details}
	err := database.Transact(ctx, s.DB, func(tx *database.Tx) error {
		if _, err := venue.LockOwnedVenue(tx, ownerID, venueID); err != nil {
			return err
		}
		if isRetry, err := venue.ClaimCreationKey(tx, venueID, "class", idempotencyKey, &class.ID); err != nil || isRetry {
			return err
		}
		var classCount int64
		if err := tx.Model(&Class{}).Scopes(filterRunning).Where("venue_id = ?", venueID).Count(&classCount).Error; err != nil {
			return err
		}
		if classCount >= maxClassesPerVenue {
			return apperror.New(apperror.Conflict, "class_limit_reached", "a venue has at most %d classes", maxClassesPerVenue)
		}
		return s.Insert(tx, &class)
	})
	if err != nil {
		return Class{}, err
	}
	return s.findWithDetails(s.DB.WithContext(ctx), class.ID)
}

// Insert validates and stores a new class of a locked venue, and fills its Court and Reservation.
func (s *Service) Insert(tx *database.Tx, class *Class) error {
	if err := lockCourtAndTeacher(tx, class); err != nil {
		return err
	}
	class.Reservation = class.newReservation(s.Clock.Now())
	if err := s.reserveCourt(tx, *class); err != nil {
		return err
	}
	if err := checkTeacherAvailable(tx, *class); err != nil {
		return err
	}
	class.selectPhoto()
	s.publishChange(tx, *class)
	return tx.Omit(clause.Associations).Create(class).Error
}

// UpdateClass replaces the details of a running class of ownerID.
func (s *Service) UpdateClass(ctx context.Context, ownerID, classID uuid.UUID, details Details) (Class, error) {
	err := database.Transact(ctx, s.DB, func(tx *database.Tx) error {
		previous, err := s.lockOwned(tx, ownerID, classID)
		if err != nil {
			return err
		}
		if err := previous.checkRunning(); err != nil {
			return err
		}
		if details.Capacity < previous.EnrolledCount {
			return apperror.New(apperror.Conflict, "capacity_below_enrolled", "capacity %d is below the %d enrolled players",
				details.Capacity, previous.EnrolledCount).With("field", "capacity")
		}

		class := previous
		class.Details = details
		if err := lockCourtAndTeacher(tx, &class); err != nil {
			return err
		}
		isRescheduled := !details.hasSameSchedule(previous.Details)
		if isRescheduled {
			if err := s.reschedule(tx, previous, &class); err != nil {
				return err
			}
		}
		if isRescheduled || class.TeacherID != previous.TeacherID {
			if err := checkTeacherAvailable(tx, class); err != nil {
				return err
			}
		}
		class.selectPhoto()
		s.publishChange(tx, class)
		if err := tx.Omit(clause.Associations).Save(&class).Error; err != nil {
			return err
		}
		return s.updateEnrollments(tx, class, isRescheduled)
	})
	if err != nil {
		return Class{}, err
	}
	return s.findWithDetails(s.DB.WithContext(ctx), classID)
}

// lockCourtAndTeacher fills the Court and Teacher of a class whose venue is locked, if both belong to
// that venue and have the class's sport.
func lockCourtAndTeacher(tx *database.Tx, class *Class) (err error) {
	class.Court, err = venue.FindCourt(tx.LockRows().Where("courts.venue_id = ?", class.VenueID), class.CourtID)
	if err != nil {
		return err
	}
	if !slices.Contains(class.Court.Sports, class.Sport) {
		return apperror.NewInvalidField("courtId", "sport_not_on_court", "court %s is not for sport %s", class.CourtID, class.Sport)
	}
	class.Teacher, err = findTeacher(tx.Where("venue_id = ?", class.VenueID), class.TeacherID)
	if err != nil {
		return err
	}
	if !slices.Contains(class.Teacher.Sports, class.Sport) {
		return apperror.NewInvalidField("teacherId", "sport_not_taught", "teacher %s does not teach sport %s", class.TeacherID, class.Sport)
	}
	return nil
}

// CheckCourtKeepsSports refuses the edited sports of a locked court if they omit that of a running class.
func CheckCourtKeepsSports(tx *database.Tx, court venue.Court) error {
	sports, err := listRunningSports(tx.Where("venue_id = ? AND court_id = ? AND sport NOT IN ?", court.VenueID, court.ID, court.Sports))
	if err != nil || len(sports) == 0 {
		return err
	}
	return apperror.New(apperror.Conflict, "court_has_classes", "court %s has classes of %v", court.ID, sports).With("field", "sports")
}

// reserveCourt stores the Reservation of a class whose court is locked.
func (s *Service) reserveCourt(tx *database.Tx, class Class) error {
	firstPeriod := class.GetSession(class.Reservation.FirstDate).Range
	if !class.Court.OpeningHours.IsOpenThroughout(firstPeriod) {
		return apperror.NewInvalidField("time", "class_outside_hours", "court %s is not open for %d minutes from %s on weekday %d",
			class.CourtID, class.DurationMinutes, class.StartTime, class.Weekday)
	}

	conflicts, err := s.Schedule.ListWeeklyConflicts(tx.DB, class.Court, class.Reservation)
	if err != nil {
		return err
	}
	if len(conflicts) > 0 {
		return newConflictError(conflicts)
	}
	return s.Schedule.ReserveWeekly(tx, class.Court, class.Reservation)
}

func newConflictError(conflicts []schedule.WeeklyConflict) error {
	occupancies := make([]schedule.Occupancy, len(conflicts))
	for index, conflict := range conflicts {
		occupancies[index] = conflict.Occupancy
	}
	occupancies = schedule.KeepFirstPerSource(occupancies)
	return apperror.New(apperror.Conflict, "class_conflict", "the class overlaps %d commitments of the court", len(occupancies)).
		With("conflicts", occupancies[:min(len(occupancies), maxListedConflicts)])
}

// reschedule moves the reservation of a class, and the lock of its subscriptions, to a new time or court.
func (s *Service) reschedule(tx *database.Tx, previous Class, class *Class) error {
	class.moveSessions(previous, s.Clock.Now())
	if err := s.reserveCourt(tx, *class); err != nil {
		return err
	}
	s.Schedule.Venues.PublishSlotsChange(tx, previous.Court)
	subscriptionIDs := tx.Model(&Enrollment{}).Select("subscription_id").Where("class_id = ?", class.ID)
	return tx.Model(&subscription.Subscription{}).Where("id IN (?)", subscriptionIDs).Update("court_id", class.CourtID).Error
}

// updateEnrollments announces the price and any new schedule of an edited class, and moves its trials.
func (s *Service) updateEnrollments(tx *database.Tx, class Class, isRescheduled bool) error {
	enrollments, err := s.listSeated(tx.DB, class)
	if err != nil {
		return err
	}
	for _, enrollment := range enrollments {
		if enrollment.Kind == KindPaid {
			if err := s.Subscriptions.ChangePrice(tx, *enrollment.Subscription, class.MonthlyPriceCents); err != nil {
				return err
			}
		}
		if isRescheduled {
			if err := s.announceSchedule(tx, enrollment); err != nil {
				return err
			}
		}
	}
	return nil
}

func (s *Service) announceSchedule(tx *database.Tx, enrollment Enrollment) error {
	now := s.Clock.Now()
	nextSession := enrollment.Class.ListNextSessions(now)[0]
	if enrollment.Kind == KindTrial {
		nextSession = enrollment.Class.findMovedSession(enrollment.GetDate(), now)
		enrollment.StartsAt = nextSession.Start
	}
	if err := s.save(tx, enrollment); err != nil {
		return err
	}
	// A skipped date may have moved into the paid month.
	refundCents, err := s.refundSkippedDates(tx, enrollment.ID, enrollment.findPaidMonth(now))
	if err != nil {
		return err
	}
	return s.notifyPlayer(tx, enrollment, appendRefund(refundCents, newRescheduledMessage(nextSession)))
}
