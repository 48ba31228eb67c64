package seed

import (
	_ "embed"
	"encoding/json"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"temquadra/server/internal/class"
	"temquadra/server/internal/database"
	"temquadra/server/internal/payment"
	"temquadra/server/internal/payout"
	"temquadra/server/internal/subscription"
	"temquadra/server/internal/timerange"
)

// A seeded enrolment is in its first month, at least a week from its renewal.
const maxEnrollmentAgeDayCount = 20

// A seeded class has met since before its oldest enrolment.
const classAgeDayCount = 4 * timerange.DaysPerWeek

//go:embed classes.json
var classesJSON []byte

// teacherFixture is an entry of classes.json.
type teacherFixture struct {
	VenueIndex int
	Teacher    class.TeacherProfile
	Classes    []classFixture
}

type classFixture struct {
	class.Details
	CourtIndex    int
	PaidCount     int
	TrialCount    int
	HasTestPlayer bool
}

func (s *seeder) createClasses() error {
	var fixtures []teacherFixture
	if err := json.Unmarshal(classesJSON, &fixtures); err != nil {
		return err
	}
	for _, fixture := range fixtures {
		classVenue := s.venues[fixture.VenueIndex]
		teacher := class.Teacher{ID: database.NewID(), VenueID: classVenue.ID, TeacherProfile: fixture.Teacher}
		if err := s.tx.Create(&teacher).Error; err != nil {
			return err
		}
		for _, classFixture := range fixture.Classes {
			newClass := class.Class{ID: database.NewID(), VenueID: classVenue.ID, Details: classFixture.Details}
			newClass.TeacherID, newClass.CourtID = teacher.ID, classVenue.Courts[classFixture.CourtIndex].ID
			if err := s.insertBackdatedClass(&newClass); err != nil {
				return err
			}
			if err := s.createEnrollments(newClass, classFixture); err != nil {
				return err
			}
		}
	}
	return nil
}

func (s *seeder) insertBackdatedClass(newClass *class.Class) error {
	newClass.CreatedAt = s.now.AddDate(0, 0, -classAgeDayCount)
	if err := s.services.Classes.Insert(s.tx, newClass); err != nil {
		return err
	}
	return s.tx.Model(&newClass.Reservation).Update("first_date", newClass.Reservation.FirstDate.AddDays(-classAgeDayCount)).Error
}

func (s *seeder) createEnrollments(newClass class.Class, fixture classFixture) error {
	var errs []error
	playerIndexes := s.random.Perm(len(s.players))
	for _, playerIndex := range playerIndexes[:fixture.PaidCount] {
		errs = append(errs, s.createPaidEnrollment(newClass, s.players[playerIndex].ID))
	}
	if fixture.HasTestPlayer {
		errs = append(errs, s.createPaidEnrollment(newClass, s.testPlayer.ID))
	}
	for trialIndex, session := range newClass.ListNextSessions(s.now)[1:][:fixture.TrialCount] {
		errs = append(errs, s.tx.Omit(clause.Associations).Create(&class.Enrollment{
			ID: database.NewID(), ClassID: newClass.ID, PlayerID: s.players[playerIndexes[fixture.PaidCount+trialIndex]].ID,
			Kind: class.KindTrial, StartsAt: session.Start,
		}).Error)
	}
	return errors.Join(errs...)
}

func (s *seeder) createPaidEnrollment(newClass class.Class, playerID uuid.UUID) error {
	classVenue := newClass.Court.Venue
	payoutAccount, err := payout.FindAccount(s.tx.DB, classVenue.OwnerID)
	if err != nil {
		return err
	}
	enrollmentID := database.NewID()
	paidAt := s.now.In(classVenue.Location()).AddDate(0, 0, -1-s.random.IntN(maxEnrollmentAgeDayCount))
	cycle := class.NewCycle(paidAt, 0, newClass.MonthlyPriceCents)
	paid := payment.Payment{
		ID: database.NewID(), PlayerID: playerID, VenueID: classVenue.ID,
		SubjectKind: subscription.KindEnrollment, SubjectID: enrollmentID,
		Description: classVenue.Name + " · " + newClass.Court.Name, RecipientRef: payoutAccount.RecipientRef,
		AmountCents: cycle.AmountCents, Installments: 1, Method: payment.MethodPix,
		IsHold: true, Status: payment.StatusPaid, ExpiresAt: paidAt, PaidAt: &paidAt, CreatedAt: paidAt,
	}
	paid.ProviderRef, paid.ChargeRef = s.partner.AddPaidOrderAt(paid.ID, paid.Method, paid.AmountCents, paid.RecipientRef, paidAt)

	rows := []any{
		&paid,
		&subscription.Subscription{
			ID: enrollmentID, Kind: subscription.KindEnrollment, PlayerID: playerID, VenueID: classVenue.ID, CourtID: newClass.CourtID,
			Status: subscription.StatusActive, PriceCents: cycle.AmountCents, PaidCycleCount: 1, PaidUntil: cycle.EndsAt,
			RenewsAt: cycle.RenewsAt, NextActionAt: &cycle.RenewsAt, PaymentID: paid.ID, PaidPaymentID: &paid.ID,
			HoldExpiresAt: paidAt, CreatedAt: paidAt,
		},
		&subscription.CyclePayment{
			PaymentID: paid.ID, SubscriptionID: enrollmentID, StartsAt: cycle.StartsAt, EndsAt: cycle.EndsAt, IsDelivered: true,
		},
		&class.Enrollment{
			ID: enrollmentID, ClassID: newClass.ID, PlayerID: playerID, Kind: class.KindPaid,
			SubscriptionID: &enrollmentID, StartsAt: paidAt, CreatedAt: paidAt,
		},
	}
	return database.ProcessEach(rows, func(row any) error { return s.tx.Omit(clause.Associations).Create(row).Error })
}
