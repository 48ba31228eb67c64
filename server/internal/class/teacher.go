package class

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/database"
	"temquadra/server/internal/venue"
)

const maxTeachersPerVenue = 50

// TeacherProfile is the part of a teacher that the owner edits.
type TeacherProfile struct {
	Name   string
	Sports []string `gorm:"serializer:json;not null"`
	Bio    string
}

// Teacher is shown on a venue's classes, and changes only under that venue's lock. A deleted teacher
// keeps their row for the ended classes that refer to it.
type Teacher struct {
	ID      uuid.UUID
	VenueID uuid.UUID
	TeacherProfile
	CreatedAt time.Time
	DeletedAt gorm.DeletedAt
}

func (t *Teacher) setProfile(profile TeacherProfile) error {
	profile.Name = strings.Join(strings.Fields(profile.Name), " ")
	profile.Bio = strings.TrimSpace(profile.Bio)
	if profile.Name == "" {
		return apperror.NewInvalidField("name", "invalid_request", "name must not be blank")
	}
	t.TeacherProfile = profile
	return nil
}

func findTeacher(db *gorm.DB, teacherID uuid.UUID) (Teacher, error) {
	var teacher Teacher
	err := db.Take(&teacher, "id = ?", teacherID).Error
	return teacher, database.TranslateNotFound(err, "teacher")
}

// lockOwnedTeacher locks the venue of a teacher of ownerID, and returns the teacher's current row.
func lockOwnedTeacher(tx *database.Tx, ownerID, teacherID uuid.UUID) (Teacher, error) {
	unlocked, err := findTeacher(tx.DB, teacherID)
	if err != nil {
		return Teacher{}, err
	}
	if _, err := venue.LockOwnedVenue(tx, ownerID, unlocked.VenueID); err != nil {
		return Teacher{}, err
	}
	return findTeacher(tx.DB, teacherID)
}

// ListTeachers returns the teachers of a venue of ownerID, by name.
func (s *Service) ListTeachers(ctx context.Context, ownerID, venueID uuid.UUID) ([]Teacher, error) {
	db := s.DB.WithContext(ctx)
	if _, err := venue.FindOwnedVenue(db, ownerID, venueID); err != nil {
		return nil, err
	}
	var teachers []Teacher
	err := db.Order("name, id").Find(&teachers, "venue_id = ?", venueID).Error
	return teachers, err
}

// CreateTeacher adds a teacher to a venue of ownerID. A retry with the same idempotencyKey, which may
// be empty, returns the same teacher.
func (s *Service) CreateTeacher(ctx context.Context, ownerID, venueID uuid.UUID, idempotencyKey string, profile TeacherProfile) (Teacher, error) {
	teacher := Teacher{ID: database.NewID(), VenueID: venueID}
	err := database.Transact(ctx, s.DB, func(tx *database.Tx) error {
		if _, err := venue.LockOwnedVenue(tx, ownerID, venueID); err != nil {
			return err
		}
		if err := teacher.setProfile(profile); err != nil {
			return err
		}
		isRetry, err := venue.ClaimCreationKey(tx, venueID, "teacher", idempotencyKey, &teacher.ID)
		if err != nil {
			return err
		}
		if isRetry {
			teacher, err = findTeacher(tx.DB, teacher.ID)
			return err
		}
		var teacherCount int64
		if err := tx.Model(&Teacher{}).Where("venue_id = ?", venueID).Count(&teacherCount).Error; err != nil {
			return err
		}
		if teacherCount >= maxTeachersPerVenue {
			return apperror.New(apperror.Conflict, "teacher_limit_reached", "a venue has at most %d teachers", maxTeachersPerVenue)
		}
		return tx.Create(&teacher).Error
	})
	return teacher, err
}

// UpdateTeacher replaces a teacher's profile, which must keep the sports of their classes.
func (s *Service) UpdateTeacher(ctx context.Context, ownerID, teacherID uuid.UUID, profile TeacherProfile) (teacher Teacher, err error) {
	err = database.Transact(ctx, s.DB, func(tx *database.Tx) error {
		if teacher, err = lockOwnedTeacher(tx, ownerID, teacherID); err != nil {
			return err
		}
		if err := teacher.setProfile(profile); err != nil {
			return err
		}
		if err := checkTeacherHasNoClass(tx.Where("sport NOT IN ?", profile.Sports), teacher); err != nil {
			return err
		}
		return tx.Save(&teacher).Error
	})
	return teacher, err
}

// DeleteTeacher deletes a teacher who has no class.
func (s *Service) DeleteTeacher(ctx context.Context, ownerID, teacherID uuid.UUID) error {
	return database.Transact(ctx, s.DB, func(tx *database.Tx) error {
		teacher, err := lockOwnedTeacher(tx, ownerID, teacherID)
		if err != nil {
			return err
		}
		if err := checkTeacherHasNoClass(tx.DB, teacher); err != nil {
			return err
		}
		return tx.Delete(&teacher).Error
	})
}

// checkTeacherHasNoClass refuses a change while teacher has a running class that matches filteredQuery.
func checkTeacherHasNoClass(filteredQuery *gorm.DB, teacher Teacher) error {
	sports, err := listRunningSports(filteredQuery.Where("venue_id = ? AND teacher_id = ?", teacher.VenueID, teacher.ID))
	if err != nil || len(sports) == 0 {
		return err
	}
	return apperror.New(apperror.Conflict, "teacher_has_classes", "teacher %s has classes of %s", teacher.ID, strings.Join(sports, ", ")).
		With("field", "sports")
}

// checkTeacherAvailable refuses a class of a locked venue that overlaps another class of its teacher.
func checkTeacherAvailable(tx *database.Tx, class Class) error {
	var otherClasses []Class
	err := tx.Scopes(filterRunning).
		Find(&otherClasses, "venue_id = ? AND teacher_id = ? AND id <> ?", class.VenueID, class.TeacherID, class.ID).Error
	if err != nil {
		return err
	}
	for _, other := range otherClasses {
		if class.startsDuring(other.Details) || other.startsDuring(class.Details) {
			return apperror.New(apperror.Conflict, "teacher_unavailable", "teacher %s has class %s at that time", class.TeacherID, other.ID).
				With("field", "teacherId")
		}
	}
	return nil
}
