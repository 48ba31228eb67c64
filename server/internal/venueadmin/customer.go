package venueadmin

import (
	"context"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/brazil"
	"temquadra/server/internal/database"
	"temquadra/server/internal/schedule"
	"temquadra/server/internal/timerange"
	"temquadra/server/internal/venue"
)

const (
	minCustomerDuration = 15 * time.Minute
	maxCustomerDuration = 24 * time.Hour
)

// CustomerBooking is a booking that the owner took outside the app. It carries no payment, and its
// times are reservations under its ID.
type CustomerBooking struct {
	ID        uuid.UUID
	CourtID   uuid.UUID
	Name      string
	Phone     string
	IsWeekly  bool
	CreatedAt time.Time
}

// CustomerRequest asks to enter a customer's booking. Name and Phone are as typed.
type CustomerRequest struct {
	Period   timerange.Range
	Name     string
	Phone    string
	IsWeekly bool
	// ConfirmedSourceIDs are the conflicts whose dates the owner agreed to leave out of a weekly booking.
	ConfirmedSourceIDs []uuid.UUID
}

// CreateCustomerBooking enters a customer's booking on a court of ownerID.
func (s *Service) CreateCustomerBooking(ctx context.Context, ownerID, courtID uuid.UUID, request CustomerRequest) (customer CustomerBooking, err error) {
	err = database.Transact(ctx, s.DB, func(tx *database.Tx) error {
		court, err := venue.LockOwnedCourt(tx, ownerID, courtID)
		if err != nil {
			return err
		}
		customer, err = s.InsertCustomerBooking(tx, court, request)
		return err
	})
	return customer, err
}

// InsertCustomerBooking validates and stores a customer's booking on a locked court.
func (s *Service) InsertCustomerBooking(tx *database.Tx, court venue.Court, request CustomerRequest) (CustomerBooking, error) {
	customer, err := newCustomerBooking(court, request)
	if err != nil {
		return CustomerBooking{}, err
	}
	period := request.Period.In(court.Venue.Location())
	if err := s.checkCustomerPeriod(tx, court, period); err != nil {
		return CustomerBooking{}, err
	}
	if customer.IsWeekly {
		err = s.reserveWeeklyCustomer(tx, court, newWeeklyReservation(court, customer.ID, period), request.ConfirmedSourceIDs)
	} else {
		err = s.Schedule.Reserve(tx, court, schedule.Occupancy{Kind: schedule.KindCustomer, SourceID: customer.ID, Start: period.Start, End: period.End})
	}
	if err != nil {
		return CustomerBooking{}, err
	}
	return customer, tx.Create(&customer).Error
}

func newCustomerBooking(court venue.Court, request CustomerRequest) (CustomerBooking, error) {
	name := strings.Join(strings.Fields(request.Name), " ")
	if name == "" {
		return CustomerBooking{}, apperror.NewInvalidField("name", "invalid_name", "name must not be blank")
	}
	phone, isValidPhone := brazil.ParseMobilePhone(request.Phone)
	if !isValidPhone && strings.TrimSpace(request.Phone) != "" {
		return CustomerBooking{}, apperror.NewInvalidField("phone", "invalid_phone", "phone must be empty or a Brazilian mobile number with its area code")
	}
	return CustomerBooking{ID: database.NewID(), CourtID: court.ID, Name: name, Phone: phone, IsWeekly: request.IsWeekly}, nil
}

// checkCustomerPeriod refuses a first date, in venue time, on which the court is closed or taken.
func (s *Service) checkCustomerPeriod(tx *database.Tx, court venue.Court, period timerange.Range) error {
	isWholeMinutes := period.Start.Equal(period.Start.Truncate(time.Minute)) && period.Duration()%time.Minute == 0
	if !isWholeMinutes || !s.isValidRange(period, minCustomerDuration, maxCustomerDuration) {
		return apperror.NewInvalidField("end", "invalid_customer_range",
			"start and end must be whole minutes, 15 minutes to 24 hours apart, and end within the next two years")
	}
	if !court.OpeningHours.IsOpenThroughout(period) {
		return apperror.NewInvalidField("start", "outside_opening_hours", "start and end must lie within the court's opening hours")
	}
	occupancies, err := s.Schedule.ListConflicts(tx, court, period)
	if err != nil || len(occupancies) == 0 {
		return err
	}
	return s.newCustomerConflictError(tx, occupancies, false)
}

func (s *Service) newCustomerConflictError(tx *database.Tx, occupancies []schedule.Occupancy, isConfirmable bool) error {
	conflicts, err := s.listEntries(tx.DB, schedule.KeepFirstPerSource(occupancies))
	if err != nil {
		return err
	}
	return newConflictError("customer_conflict", conflicts, isConfirmable)
}

func newWeeklyReservation(court venue.Court, customerID uuid.UUID, firstPeriod timerange.Range) schedule.WeeklyReservation {
	date := timerange.DateOf(firstPeriod.Start)
	if firstPeriod.Start.Before(getDayPeriod(court, date).Start) {
		date = date.AddDays(-1)
	}
	return schedule.WeeklyReservation{
		SourceID:        customerID,
		Kind:            schedule.KindCustomer,
		FirstDate:       date,
		StartMinute:     int(firstPeriod.Start.Sub(date.At(0, court.Venue.Location())).Minutes()),
		DurationMinutes: int(firstPeriod.Duration().Minutes()),
	}
}

// reserveWeeklyCustomer skips the later dates that are taken, once the owner has confirmed them. A
// conflict with another weekly reservation never ends, so it cannot be confirmed.
func (s *Service) reserveWeeklyCustomer(tx *database.Tx, court venue.Court, reservation schedule.WeeklyReservation, confirmedSourceIDs []uuid.UUID) error {
	conflicts, err := s.Schedule.ListWeeklyConflicts(tx.DB, court, reservation)
	if err != nil {
		return err
	}
	var occupancies []schedule.Occupancy
	var sourceIDs []uuid.UUID
	isConfirmed := true
	for _, conflict := range conflicts {
		occupancies = append(occupancies, conflict.Occupancy)
		sourceIDs = append(sourceIDs, conflict.Occupancy.SourceID)
		isConfirmed = isConfirmed && slices.Contains(confirmedSourceIDs, conflict.Occupancy.SourceID)
		reservation.SkippedDates = append(reservation.SkippedDates, conflict.Date)
	}

	var openEndedCount int64
	err = tx.Model(&schedule.WeeklyReservation{}).Where("source_id IN ? AND last_date IS NULL", sourceIDs).Count(&openEndedCount).Error
	if err != nil {
		return err
	}
	if openEndedCount > 0 || !isConfirmed {
		return s.newCustomerConflictError(tx, occupancies, openEndedCount == 0)
	}
	return s.Schedule.ReserveWeekly(tx, court, reservation)
}

// CancelCustomerBooking frees the date of a customer's booking that begins at start and, with
// includesLaterDates, every later one.
func (s *Service) CancelCustomerBooking(ctx context.Context, ownerID, customerID uuid.UUID, start time.Time, includesLaterDates bool) error {
	return database.Transact(ctx, s.DB, func(tx *database.Tx) error {
		var customer CustomerBooking
		if err := tx.Take(&customer, "id = ?", customerID).Error; err != nil {
			return database.TranslateNotFound(err, "customer booking")
		}
		court, err := venue.LockOwnedCourt(tx, ownerID, customer.CourtID)
		if err != nil {
			return err
		}
		if !customer.IsWeekly {
			return s.deleteSingleCustomerBooking(tx, court, customerID)
		}
		date, err := findWeeklyDate(tx, court, customerID, start)
		if err != nil {
			return err
		}
		if includesLaterDates {
			return s.Schedule.EndWeekly(tx, court, customerID, date.AddDays(-1))
		}
		return s.Schedule.SkipWeeklyDate(tx, court, customerID, date)
	})
}

func (s *Service) deleteSingleCustomerBooking(tx *database.Tx, court venue.Court, customerID uuid.UUID) error {
	if err := s.Schedule.Release(tx, court, customerID); err != nil {
		return err
	}
	return tx.Delete(&CustomerBooking{ID: customerID}).Error
}
