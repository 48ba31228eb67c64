package booking

import (
	"context"

	"github.com/google/uuid"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/database"
	"temquadra/server/internal/payment"
)

// ReleaseHold gives up a player's unpaid hold. A booking that is no longer held stays as it is.
func (s *Service) ReleaseHold(ctx context.Context, playerID, bookingID uuid.UUID) (Booking, error) {
	return s.updateOwnBooking(ctx, playerID, bookingID, func(tx *database.Tx, booking Booking) error {
		if booking.GetStatusAt(s.Clock.Now()) != StatusHeld {
			return nil
		}
		return s.CancelHold(tx, booking, CauseReleased)
	})
}

// CancelByPlayer cancels a player's booking before it starts, at the refund that the player saw.
// Repeating it changes nothing.
func (s *Service) CancelByPlayer(ctx context.Context, playerID, bookingID uuid.UUID, expectedRefundCents int) (Booking, error) {
	return s.updateOwnBooking(ctx, playerID, bookingID, func(tx *database.Tx, booking Booking) error {
		now := s.Clock.Now()
		status := booking.GetStatusAt(now)
		switch {
		case status == StatusCancelled:
			return nil
		case status == StatusHeld:
			return s.CancelHold(tx, booking, CauseReleased)
		case status != StatusConfirmed || !booking.StartsAt.After(now):
			return apperror.New(apperror.Conflict, "booking_not_cancellable", "booking %s has started or is %s", booking.ID, status)
		}

		refundCents := booking.GetRefundCentsAt(now)
		if err := CheckExpectedRefund(refundCents, expectedRefundCents); err != nil {
			return err
		}
		if err := s.CancelConfirmed(tx, booking, CausePlayer, refundCents); err != nil {
			return err
		}
		return s.Notifications.Notify(tx, booking.Court.Venue.OwnerID, newOwnerCancelledMessage(booking, refundCents))
	})
}

// CheckExpectedRefund refuses a cancellation whose refund is not the one that the user saw.
func CheckExpectedRefund(refundCents, expectedRefundCents int) error {
	if refundCents == expectedRefundCents {
		return nil
	}
	return apperror.New(apperror.Conflict, "refund_changed", "the refund is %d cents, not expectedRefundCents %d", refundCents, expectedRefundCents).
		With("refundCents", refundCents)
}

// updateOwnBooking runs update on a locked booking of playerID, and returns the result with its details.
func (s *Service) updateOwnBooking(ctx context.Context, playerID, bookingID uuid.UUID, update func(*database.Tx, Booking) error) (Booking, error) {
	err := database.Transact(ctx, s.DB, func(tx *database.Tx) error {
		booking, err := Lock(tx, bookingID)
		if err != nil {
			return err
		}
		if booking.PlayerID != playerID {
			return apperror.NewNotFound("booking")
		}
		return update(tx, booking)
	})
	if err != nil {
		return Booking{}, err
	}
	return s.GetBooking(ctx, playerID, bookingID)
}

// CancelHold cancels a locked, unpaid booking. Money that still arrives for it is refunded.
func (s *Service) CancelHold(tx *database.Tx, hold Booking, cause CancellationCause) error {
	hold.Status, hold.CancellationCause = StatusCancelled, &cause
	if err := s.end(tx, hold); err != nil {
		return err
	}
	return payment.Abandon(tx, hold.PaymentID)
}

// CancelConfirmed cancels a locked, confirmed booking and refunds refundCents. The caller notifies.
func (s *Service) CancelConfirmed(tx *database.Tx, booking Booking, cause CancellationCause, refundCents int) error {
	booking.Status, booking.CancellationCause = StatusCancelled, &cause
	if err := s.end(tx, booking); err != nil {
		return err
	}
	return s.Payments.RequestRefund(tx, booking.PaymentID, booking.ID, refundCents)
}

// end stores a booking that will not be played: nothing is due, and its slots are free.
func (s *Service) end(tx *database.Tx, booking Booking) error {
	booking.BalanceCents = 0
	if err := s.Schedule.Release(tx, booking.Court, booking.ID); err != nil {
		return err
	}
	return s.Save(tx, booking)
}
