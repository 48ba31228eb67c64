package class

import (
	"context"

	"github.com/google/uuid"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/booking"
	"temquadra/server/internal/database"
	"temquadra/server/internal/subscription"
	"temquadra/server/internal/timerange"
)

// ReleaseHold gives up a player's unpaid seat. An enrolment that is no longer held stays as it is.
func (s *Service) ReleaseHold(ctx context.Context, playerID, enrollmentID uuid.UUID) (Enrollment, error) {
	// Reading the enrolment first keeps the release from reaching another kind of subscription.
	if _, err := findEnrollment(s.DB.WithContext(ctx), enrollmentID); err != nil {
		return Enrollment{}, err
	}
	if err := s.Subscriptions.ReleaseHold(ctx, playerID, enrollmentID); err != nil {
		return Enrollment{}, err
	}
	return s.GetEnrollment(ctx, playerID, enrollmentID)
}

// CancelByPlayer cancels a player's enrolment at the refund that the player saw. A trial or a refunded
// month frees its seat at once; any other paid month keeps it to its end. Repeating it changes nothing.
func (s *Service) CancelByPlayer(ctx context.Context, playerID, enrollmentID uuid.UUID, expectedRefundCents int) (Enrollment, error) {
	var isFromNextMonth bool
	err := database.Transact(ctx, s.DB, func(tx *database.Tx) error {
		enrollment, err := s.lockOwnEnrollment(tx, playerID, enrollmentID)
		if err != nil {
			return err
		}
		now := s.Clock.Now()
		switch enrollment.GetStatusAt(now) {
		case StatusCancelled:
			return nil
		case StatusUsed:
			return apperror.New(apperror.Conflict, "enrollment_not_cancellable", "trial %s has started", enrollmentID)
		}
		refundCents := enrollment.GetCancellationRefundCents(now)
		if err := booking.CheckExpectedRefund(refundCents, expectedRefundCents); err != nil {
			return err
		}
		if isFromNextMonth = enrollment.Kind == KindPaid && refundCents == 0; isFromNextMonth {
			return nil
		}
		if err := s.endEnrollment(tx, enrollment, subscription.CausePlayer, refundCents); err != nil {
			return err
		}
		return s.notifyOwner(tx, enrollment, newCancelledMessage(refundCents))
	})
	if err == nil && isFromNextMonth {
		err = s.Subscriptions.Cancel(ctx, playerID, enrollmentID)
	}
	if err != nil {
		return Enrollment{}, err
	}
	return s.GetEnrollment(ctx, playerID, enrollmentID)
}

// endEnrollment frees a seat of a locked class at once, and refunds refundCents of its paid month.
// cause is CausePlayer or CauseOwner. The caller notifies.
func (s *Service) endEnrollment(tx *database.Tx, enrollment Enrollment, cause subscription.EndCause, refundCents int) error {
	if enrollment.Kind == KindTrial {
		return s.endTrial(tx, enrollment, TrialEndCause(cause))
	}
	if err := s.Subscriptions.End(tx, *enrollment.Subscription, cause); err != nil || refundCents == 0 {
		return err
	}
	return s.Payments.RequestRefund(tx, enrollment.PaidCycles[0].PaymentID, enrollment.ID, refundCents)
}

// EndClass ends a class of ownerID at the total refund that the owner saw. It frees the court and
// refunds the unused dates pro rata. Repeating it changes nothing.
func (s *Service) EndClass(ctx context.Context, ownerID, classID uuid.UUID, expectedRefundCents int) (Class, error) {
	err := database.Transact(ctx, s.DB, func(tx *database.Tx) error {
		class, err := s.lockOwned(tx, ownerID, classID)
		if err != nil || class.EndedAt != nil {
			return err
		}
		enrollments, err := s.listSeated(tx.DB, class)
		if err != nil {
			return err
		}
		now := s.Clock.Now()
		if err := booking.CheckExpectedRefund(sumProRataRefundCents(enrollments, now), expectedRefundCents); err != nil {
			return err
		}
		for _, enrollment := range enrollments {
			refundCents := enrollment.getProRataRefundCents(now)
			if err := s.endEnrollment(tx, enrollment, subscription.CauseOwner, refundCents); err != nil {
				return err
			}
			if err := s.notifyPlayer(tx, enrollment, newClassEndedMessage(refundCents)); err != nil {
				return err
			}
		}

		s.publishChange(tx, class)
		if err := tx.Model(&Class{ID: classID}).Update("ended_at", now).Error; err != nil {
			return err
		}
		return s.Schedule.EndWeekly(tx, class.Court, classID, class.newReservation(now).FirstDate.AddDays(-1))
	})
	if err != nil {
		return Class{}, err
	}
	return s.findWithDetails(s.DB.WithContext(ctx), classID)
}

// SkipDate frees one date of a class whose court is locked. It cancels that date's trials, refunds
// its share of each paid month, and tells the players who would have come.
func (s *Service) SkipDate(tx *database.Tx, classID uuid.UUID, date timerange.Date) error {
	class, err := s.findWithDetails(tx.DB, classID)
	if err != nil {
		return err
	}
	if err := s.Schedule.SkipWeeklyDate(tx, class.Court, classID, date); err != nil {
		return err
	}
	class.Reservation.SkippedDates = append(class.Reservation.SkippedDates, date)
	s.publishChange(tx, class)

	enrollments, err := s.listSeated(tx.DB, class)
	if err != nil {
		return err
	}
	for _, enrollment := range enrollments {
		if err := s.cancelSession(tx, enrollment, class.GetSession(date)); err != nil {
			return err
		}
	}
	return nil
}

// cancelSession compensates and notifies an enrolment that had a seat in a skipped session.
func (s *Service) cancelSession(tx *database.Tx, enrollment Enrollment, session Session) error {
	if !enrollment.hasSeatIn(session) {
		return nil
	}
	message := newDateSkippedMessage(session)
	switch {
	case enrollment.Kind == KindTrial:
		if err := s.endTrial(tx, enrollment, TrialCancelledByOwner); err != nil {
			return err
		}
	case session.Start.Before(enrollment.Subscription.PaidUntil):
		refundCents, err := s.refundSkippedDates(tx, enrollment.ID, enrollment.findPaidMonth(s.Clock.Now()))
		if err != nil {
			return err
		}
		message = appendRefund(refundCents, message)
	default:
		message = appendLaterRefund(message)
	}
	s.Live.PublishToUser(tx, enrollment.PlayerID, liveResource)
	return s.notifyPlayer(tx, enrollment, message)
}
