// Package class has teachers, weekly classes, and the trials and paid enrolments that take their seats.
package class

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/checkout"
	"temquadra/server/internal/clock"
	"temquadra/server/internal/database"
	"temquadra/server/internal/notification"
	"temquadra/server/internal/payment"
	"temquadra/server/internal/realtime"
	"temquadra/server/internal/schedule"
	"temquadra/server/internal/subscription"
	"temquadra/server/internal/timerange"
	"temquadra/server/internal/venue"
)

// liveResource is the tag of openapi.yaml that covers classes and enrolments.
const liveResource = "classes"

const minutesPerWeek = timerange.DaysPerWeek * timerange.MinutesPerDay

// Details is the part of a class that its owner edits.
type Details struct {
	CourtID   uuid.UUID
	TeacherID uuid.UUID
	Sport     string
	Level     string
	// Weekday and StartTime are on the venue's calendar and clock, also after midnight.
	Weekday           time.Weekday
	StartTime         timerange.TimeOfDay
	DurationMinutes   int
	Capacity          int
	MonthlyPriceCents int
	IsTrialOffered    bool
	// PhotoIndex selects one of the venue's photos. It is stored as Class.PhotoID, which survives a reordering.
	PhotoIndex int `gorm:"-"`
}

func (d Details) hasSameSchedule(other Details) bool {
	return d.CourtID == other.CourtID && d.Weekday == other.Weekday &&
		d.StartTime == other.StartTime && d.DurationMinutes == other.DurationMinutes
}

// startsDuring reports whether a session of d starts during one of other, also across the week's end.
func (d Details) startsDuring(other Details) bool {
	offsetMinutes := int(d.Weekday-other.Weekday)*timerange.MinutesPerDay + int(d.StartTime-other.StartTime)
	return (offsetMinutes+minutesPerWeek)%minutesPerWeek < other.DurationMinutes
}

// Class is a group that meets on one court every week. It and its enrolments change only under that
// court's lock.
type Class struct {
	ID      uuid.UUID
	VenueID uuid.UUID
	Details
	PhotoID *uuid.UUID
	// These are the recent sessions of earlier schedules: those that were held, and those that were skipped.
	EarlierSessionStarts []time.Time `gorm:"serializer:json"`
	EarlierSkippedStarts []time.Time `gorm:"serializer:json"`
	EndedAt              *time.Time
	CreatedAt            time.Time

	// These are filled by joinDetails.
	Court       venue.Court
	Teacher     Teacher
	Reservation schedule.WeeklyReservation `gorm:"foreignKey:SourceID"`
	// EnrolledCount is filled by fillEnrolledCounts.
	EnrolledCount int `gorm:"-"`
}

// FindPhotoIndex returns the index of the class's photo among the venue's, or 0 if it is not among them.
func (c Class) FindPhotoIndex() int {
	if c.PhotoID == nil {
		return 0
	}
	return max(0, slices.Index(c.Court.Venue.PhotoIDs, *c.PhotoID))
}

// selectPhoto applies PhotoIndex to a class with its Court.
func (c *Class) selectPhoto() {
	c.PhotoID = nil
	if photoIDs := c.Court.Venue.PhotoIDs; c.PhotoIndex < len(photoIDs) {
		c.PhotoID = &photoIDs[c.PhotoIndex]
	}
}

func (c Class) checkRunning() error {
	if c.EndedAt != nil {
		return apperror.New(apperror.Conflict, "class_ended", "class %s has ended", c.ID)
	}
	return nil
}

// IsOnSale reports whether the class takes new enrolments, seats permitting.
func (c Class) IsOnSale() bool {
	return c.EndedAt == nil && c.Court.Venue.Status == venue.StatusLive
}

// checkSellsTo refuses a new enrolment in an ended class, at a paused venue or by the venue's owner.
func (c Class) checkSellsTo(playerID uuid.UUID) error {
	if err := c.Court.Venue.CheckVisibleTo(playerID); err != nil {
		return err
	}
	if err := c.checkRunning(); err != nil {
		return err
	}
	return checkout.CheckVenueSellsTo(c.Court.Venue, playerID)
}

// Service manages teachers, classes and enrolments. It is the subscription.Product of paid enrolments.
type Service struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Schedule      *schedule.Service
	Checkout      *checkout.Service
	Payments      *payment.Service
	Notifications *notification.Service
	Subscriptions *subscription.Service
	Live          *realtime.Publisher
}

// joinDetails is a query scope that fills a class's Court, Court.Venue, Teacher and Reservation.
func joinDetails(db *gorm.DB) *gorm.DB {
	// Unscoped includes a court or teacher that was deleted after the class ended.
	return db.Unscoped().InnerJoins("Court").InnerJoins("Court.Venue").InnerJoins("Teacher").InnerJoins("Reservation")
}

func filterRunning(db *gorm.DB) *gorm.DB {
	return db.Where("classes.ended_at IS NULL")
}

// listRunningSports returns the sports of the running classes that match filteredQuery.
func listRunningSports(filteredQuery *gorm.DB) (sports []string, err error) {
	err = filteredQuery.Model(&Class{}).Scopes(filterRunning).Distinct().Pluck("sport", &sports).Error
	return sports, err
}

func find(db *gorm.DB, classID uuid.UUID) (Class, error) {
	var class Class
	err := db.Take(&class, "classes.id = ?", classID).Error
	return class, database.TranslateNotFound(err, "class")
}

func (s *Service) findWithDetails(db *gorm.DB, classID uuid.UUID) (Class, error) {
	class, err := find(db.Scopes(joinDetails), classID)
	if err != nil {
		return Class{}, err
	}
	err = s.fillEnrolledCounts(db, []*Class{&class})
	return class, err
}

// lock locks the court of a class, and returns the class's current row with its details.
func (s *Service) lock(tx *database.Tx, classID uuid.UUID) (Class, error) {
	if err := subscription.LockCurrentCourt(tx, "classes", "class", classID); err != nil {
		return Class{}, err
	}
	return s.findWithDetails(tx.DB, classID)
}

// lockOwned is lock for a class of ownerID. It first locks the venue, which lets the caller lock a second court.
func (s *Service) lockOwned(tx *database.Tx, ownerID, classID uuid.UUID) (Class, error) {
	unlocked, err := find(tx.Select("venue_id"), classID)
	if err != nil {
		return Class{}, err
	}
	if _, err := venue.LockOwnedVenue(tx, ownerID, unlocked.VenueID); err != nil {
		return Class{}, err
	}
	return s.lock(tx, classID)
}

// publishChange tells the viewers of a class's venue, and its owner, after tx commits.
func (s *Service) publishChange(tx *database.Tx, class Class) {
	s.Live.PublishToVenue(tx, class.VenueID, liveResource, uuid.Nil)
	s.Live.PublishToUser(tx, class.Court.Venue.OwnerID, liveResource)
}

// ListVenueClasses returns the running classes of a venue that viewerID may see, Monday first.
func (s *Service) ListVenueClasses(ctx context.Context, viewerID, venueID uuid.UUID) ([]*Class, error) {
	db := s.DB.WithContext(ctx)
	classVenue, err := venue.Find(db, venueID)
	if err != nil {
		return nil, err
	}
	if err := classVenue.CheckVisibleTo(viewerID); err != nil {
		return nil, err
	}
	return s.listWithDetails(db.Scopes(filterRunning).Where("classes.venue_id = ?", venueID))
}

// FindByIDs returns classes by ID, with their details and enrolled counts.
func (s *Service) FindByIDs(db *gorm.DB, classIDs []uuid.UUID) (map[uuid.UUID]*Class, error) {
	if len(classIDs) == 0 {
		return nil, nil
	}
	classes, err := s.listWithDetails(db.Where("classes.id = ANY(?)", database.UUIDArray(classIDs)))
	classesByID := make(map[uuid.UUID]*Class, len(classes))
	for _, class := range classes {
		classesByID[class.ID] = class
	}
	return classesByID, err
}

// listWithDetails returns the classes of filteredQuery with their details and enrolled counts, Monday first.
func (s *Service) listWithDetails(filteredQuery *gorm.DB) ([]*Class, error) {
	var classes []*Class
	err := filteredQuery.Scopes(joinDetails).Order("(classes.weekday + 6) % 7, classes.start_time, classes.id").Find(&classes).Error
	if err != nil {
		return nil, err
	}
	return classes, s.fillEnrolledCounts(filteredQuery.Session(&gorm.Session{NewDB: true}), classes)
}
