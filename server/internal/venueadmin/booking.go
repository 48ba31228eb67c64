package venueadmin

import (
	"context"
	"strings"
	"unicode"

	"github.com/google/uuid"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/booking"
	"temquadra/server/internal/database"
	"temquadra/server/internal/venue"
)

// FindBookingByCode returns, with its details, the booking of a venue of ownerID whose code was typed.
func (s *Service) FindBookingByCode(ctx context.Context, ownerID, venueID uuid.UUID, typedCode string) (booking.Booking, error) {
	db := s.DB.WithContext(ctx)
	if _, err := venue.FindOwnedVenue(db, ownerID, venueID); err != nil {
		return booking.Booking{}, err
	}
	var found booking.Booking
	err := db.Scopes(booking.PreloadDetails).Take(&found, "bookings.venue_id = ? AND bookings.code = ?", venueID, normalizeCode(typedCode)).Error
	return found, database.TranslateNotFound(err, "booking")
}

// normalizeCode turns "#k7m 2qd" into "K7M2QD".
func normalizeCode(typedCode string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToUpper(character)
		}
		return -1
	}, typedCode)
}

// MarkBalancePaid records that the balance of a confirmed or completed booking was paid at the court.
// Repeating it changes nothing.
func (s *Service) MarkBalancePaid(ctx context.Context, ownerID, bookingID uuid.UUID) (booking.Booking, error) {
	return s.updateVenueBooking(ctx, ownerID, bookingID, func(tx *database.Tx, locked booking.Booking) error {
		isPlayable := locked.Status == booking.StatusConfirmed || locked.Status == booking.StatusCompleted
		if isPlayable && locked.PaidOnSiteAt != nil {
			return nil
		}
		if !isPlayable || locked.BalanceCents == 0 {
			return apperror.New(apperror.Conflict, "no_balance_due", "booking %s is %s and has no balance to collect", locked.ID, locked.Status)
		}
		locked.PaidOnSiteCents, locked.PaidOnSiteAt, locked.BalanceCents = locked.BalanceCents, new(s.Clock.Now()), 0
		return s.Bookings.Save(tx, locked)
	})
}

// CancellationRequest asks to cancel a player's booking.
type CancellationRequest struct {
	// Reason is shown to the player.
	Reason      string
	ShouldBlock bool
}

// CancelBooking cancels a confirmed booking at a venue of ownerID until it ends, with a full refund.
// Repeating it changes nothing.
func (s *Service) CancelBooking(ctx context.Context, ownerID, bookingID uuid.UUID, request CancellationRequest) (booking.Booking, error) {
	return s.updateVenueBooking(ctx, ownerID, bookingID, func(tx *database.Tx, locked booking.Booking) error {
		reason, err := parseReason(request.Reason)
		if err != nil {
			return err
		}
		if locked.CancellationCause != nil && *locked.CancellationCause == booking.CauseOwner {
			return nil
		}
		if status := locked.GetStatusAt(s.Clock.Now()); status != booking.StatusConfirmed {
			return apperror.New(apperror.Conflict, "booking_not_cancellable", "booking %s is %s", locked.ID, status)
		}
		locked.CancellationReason = &reason
		if err := s.cancelWithFullRefund(tx, locked); err != nil || !request.ShouldBlock {
			return err
		}
		_, err = s.Schedule.CreateBlock(tx, locked.Court, locked.Period(), reason)
		return err
	})
}

// cancelWithFullRefund cancels a locked, confirmed booking, refunds what was paid in the app and tells the player.
func (s *Service) cancelWithFullRefund(tx *database.Tx, locked booking.Booking) error {
	if err := s.Bookings.CancelConfirmed(tx, locked, booking.CauseOwner, locked.PaidCents); err != nil {
		return err
	}
	return s.Notifications.Notify(tx, locked.PlayerID, newBookingCancelledMessage(locked))
}

// updateVenueBooking runs update on a locked booking at a venue of ownerID, and returns the result with its details.
func (s *Service) updateVenueBooking(ctx context.Context, ownerID, bookingID uuid.UUID, update func(*database.Tx, booking.Booking) error) (booking.Booking, error) {
	err := database.Transact(ctx, s.DB, func(tx *database.Tx) error {
		locked, err := booking.Lock(tx, bookingID)
		if err != nil {
			return err
		}
		if err := locked.Court.Venue.CheckOwnedBy(ownerID); err != nil {
			return err
		}
		return update(tx, locked)
	})
	if err != nil {
		return booking.Booking{}, err
	}
	return s.Bookings.GetBooking(ctx, ownerID, bookingID)
}
