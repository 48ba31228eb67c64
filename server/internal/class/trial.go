package class

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/checkout"
	"temquadra/server/internal/database"
	"temquadra/server/internal/timerange"
)

// CreateTrial books a player's one free trial of a class. Repeating it returns the same trial.
func (s *Service) CreateTrial(ctx context.Context, playerID, classID uuid.UUID, date timerange.Date) (Enrollment, error) {
	var trial Enrollment
	err := database.Transact(ctx, s.DB, func(tx *database.Tx) error {
		if _, err := checkout.LockPlayer(tx, playerID); err != nil {
			return err
		}
		class, err := s.lock(tx, classID)
		if err != nil {
			return err
		}
		seat, err := s.findPlayerSeat(tx.DB, class, playerID)
		if err != nil {
			return err
		}
		if seat.trial != nil && seat.trial.GetDate() == date {
			trial = *seat.trial
			return nil
		}
		if err := checkTrialAllowed(tx.DB, class, playerID, seat); err != nil {
			return err
		}
		trial, err = s.insertTrial(tx, class, playerID, date)
		return err
	})
	if err != nil {
		return Enrollment{}, err
	}
	return s.GetEnrollment(ctx, playerID, trial.ID)
}

func checkTrialAllowed(db *gorm.DB, class Class, playerID uuid.UUID, seat playerSeat) error {
	if err := class.checkSellsTo(playerID); err != nil {
		return err
	}
	earlierTrial, err := findCountedTrial(db, class, playerID)
	switch {
	case err != nil:
		return err
	case earlierTrial != nil:
		return apperror.New(apperror.Conflict, "trial_already_used", "the caller's trial of class %s is on %s", class.ID, earlierTrial.GetDate())
	case !class.IsTrialOffered:
		return apperror.New(apperror.Conflict, "trial_not_offered", "class %s offers no trial", class.ID)
	case seat.paid != nil:
		return newAlreadyEnrolledError(class)
	default:
		return class.checkSeatAvailable(seat)
	}
}

// findCountedTrial returns the player's trial that is to come or used, or nil.
func findCountedTrial(db *gorm.DB, class Class, playerID uuid.UUID) (*Enrollment, error) {
	var trial Enrollment
	lookup := db.Find(&trial, "class_id = ? AND player_id = ? AND kind = 'trial' AND trial_end_cause IS NULL", class.ID, playerID)
	if lookup.Error != nil || lookup.RowsAffected == 0 {
		return nil, lookup.Error
	}
	trial.Class = class
	return &trial, nil
}

func (s *Service) insertTrial(tx *database.Tx, class Class, playerID uuid.UUID, date timerange.Date) (Enrollment, error) {
	now := s.Clock.Now()
	if !slices.ContainsFunc(class.ListNextSessions(now), func(session Session) bool { return session.Date == date }) {
		return Enrollment{}, apperror.NewInvalidField("date", "invalid_trial_date",
			"date %s is not one of the next %d dates of the class", date, NextSessionCount)
	}
	session := class.GetSession(date)
	trial := Enrollment{
		ID: database.NewID(), ClassID: class.ID, Class: class, PlayerID: playerID,
		Kind: KindTrial, StartsAt: session.Start, CreatedAt: now,
	}
	if err := s.save(tx, trial); err != nil {
		return Enrollment{}, err
	}
	message := newTrialBookedMessage(session)
	if err := s.notifyPlayer(tx, trial, message); err != nil {
		return Enrollment{}, err
	}
	return trial, s.notifyOwner(tx, trial, message)
}

// endTrial frees the seat of a trial that has not started. The caller notifies.
func (s *Service) endTrial(tx *database.Tx, trial Enrollment, cause TrialEndCause) error {
	trial.TrialEndCause = &cause
	return s.save(tx, trial)
}
