package booking

import (
	"temquadra/server/internal/apperror"
	"temquadra/server/internal/database"
	"temquadra/server/internal/payment"
	"temquadra/server/internal/schedule"
)

// SubjectKind marks the payments of single bookings.
const SubjectKind payment.SubjectKind = "booking"

// LockForPayment implements payment.Subject.
func (s *Service) LockForPayment(tx *database.Tx, bookingPayment payment.Payment) error {
	_, err := Lock(tx, bookingPayment.SubjectID)
	return err
}

// ApplyPaid implements payment.Subject. A hold that expired is still confirmed if its slots can be had.
func (s *Service) ApplyPaid(tx *database.Tx, paidPayment payment.Payment) (isDelivered bool, err error) {
	booking, err := Lock(tx, paidPayment.SubjectID)
	if err != nil {
		return false, err
	}
	isSecured, err := s.secureSlots(tx, booking)
	if err != nil {
		return false, err
	}
	booking.PaidCents = paidPayment.AmountCents

	if !isSecured {
		if booking.Status == StatusHeld {
			booking.Status = StatusExpired
		}
		if err := s.end(tx, booking); err != nil {
			return false, err
		}
		return false, s.Notifications.Notify(tx, booking.PlayerID, newLatePaymentMessage(booking))
	}

	booking.Status = StatusConfirmed
	booking.BalanceCents = booking.TotalCents - booking.PaidCents
	if err := s.Save(tx, booking); err != nil {
		return false, err
	}
	if err := s.Notifications.Notify(tx, booking.PlayerID, newConfirmedMessage(booking)); err != nil {
		return false, err
	}
	return true, s.Notifications.Notify(tx, booking.Court.Venue.OwnerID, newOwnerConfirmedMessage(booking))
}

// secureSlots makes a paid booking's reservation permanent, and reports whether it could.
func (s *Service) secureSlots(tx *database.Tx, booking Booking) (isSecured bool, err error) {
	if booking.Status == StatusCancelled {
		return false, nil
	}
	if isConfirmed, err := s.Schedule.ConfirmHold(tx, booking.Court, booking.ID); err != nil || isConfirmed {
		return isConfirmed, err
	}

	if !s.Schedule.IsStillOnSale(booking.Court, booking.Period()) {
		return false, nil
	}
	err = s.Schedule.Reserve(tx, booking.Court, schedule.Occupancy{
		Kind: schedule.KindBooking, SourceID: booking.ID, Start: booking.StartsAt, End: booking.EndsAt,
	})
	if apperror.HasCode(err, "slot_taken") {
		return false, nil
	}
	return err == nil, err
}

// ApplyUnpaid implements payment.Subject.
func (s *Service) ApplyUnpaid(tx *database.Tx, unpaidPayment payment.Payment) error {
	booking, err := Lock(tx, unpaidPayment.SubjectID)
	if err != nil {
		return err
	}
	booking.Status = StatusExpired
	if unpaidPayment.Status == payment.StatusFailed {
		booking.Status, booking.CancellationCause = StatusCancelled, new(CausePaymentFailed)
	}
	return s.end(tx, booking)
}
