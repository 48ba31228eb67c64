package venueadmin

import (
	"context"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/booking"
	"temquadra/server/internal/database"
	"temquadra/server/internal/schedule"
	"temquadra/server/internal/timerange"
	"temquadra/server/internal/venue"
)

const (
	minBlockDuration = time.Minute
	maxBlockDuration = 90 * 24 * time.Hour
)

// BlockRequest asks to take a range off sale.
type BlockRequest struct {
	Period timerange.Range
	Reason string
	// ConfirmedSourceIDs are the conflicts that the owner agreed to cancel.
	ConfirmedSourceIDs []uuid.UUID
}

// CreateBlock takes a range of a court of ownerID off sale, and cancels the confirmed conflicts in
// the same transaction.
func (s *Service) CreateBlock(ctx context.Context, ownerID, courtID uuid.UUID, request BlockRequest) (block schedule.Block, err error) {
	err = database.Transact(ctx, s.DB, func(tx *database.Tx) error {
		court, err := venue.LockOwnedCourt(tx, ownerID, courtID)
		if err != nil {
			return err
		}
		reason, err := parseReason(request.Reason)
		if err != nil {
			return err
		}
		if !s.isValidRange(request.Period, minBlockDuration, maxBlockDuration) {
			return apperror.NewInvalidField("end", "invalid_block_range",
				"end must be 1 minute to 90 days after start, and within the next two years")
		}
		period, conflicts, err := s.listBlockConflicts(tx, court, request.Period)
		if err != nil {
			return err
		}
		if err := checkBlockConflicts(conflicts, request.ConfirmedSourceIDs); err != nil {
			return err
		}
		for _, conflict := range conflicts {
			if err := s.cancelEntry(tx, court, conflict); err != nil {
				return err
			}
		}
		block, err = s.Schedule.CreateBlock(tx, court, period, reason)
		return err
	})
	return block, err
}

func parseReason(text string) (string, error) {
	reason := strings.TrimSpace(text)
	if reason == "" {
		return "", apperror.NewInvalidField("reason", "invalid_request", "reason must not be blank")
	}
	return reason, nil
}

// isValidRange reports whether period has an allowed duration and ends between now and the planning horizon.
func (s *Service) isValidRange(period timerange.Range, minDuration, maxDuration time.Duration) bool {
	timeUntilEnd := period.End.Sub(s.Clock.Now())
	return period.Duration() >= minDuration && period.Duration() <= maxDuration &&
		timeUntilEnd > 0 && timeUntilEnd <= schedule.PlanningHorizon
}

// listBlockConflicts moves the start of period past the entries that have ended, which can no longer
// be cancelled, and returns the result with the entries that it covers.
func (s *Service) listBlockConflicts(tx *database.Tx, court venue.Court, period timerange.Range) (timerange.Range, []Entry, error) {
	occupancies, err := s.Schedule.ListConflicts(tx, court, period)
	if err != nil {
		return period, nil, err
	}
	now := s.Clock.Now()
	var unfinished []schedule.Occupancy
	for _, occupancy := range occupancies {
		if occupancy.End.After(now) {
			unfinished = append(unfinished, occupancy)
		} else {
			period.Start = occupancy.End
		}
	}
	conflicts, err := s.listEntries(tx.DB, unfinished)
	return period, conflicts, err
}

// checkBlockConflicts refuses a block over a hold, another block, or a commitment that is not confirmed.
func checkBlockConflicts(conflicts []Entry, confirmedSourceIDs []uuid.UUID) error {
	isCancellable := func(entry Entry) bool { return entry.ExpiresAt == nil && entry.Kind != schedule.KindBlock }
	if uncancellableEntries := slices.DeleteFunc(slices.Clone(conflicts), isCancellable); len(uncancellableEntries) > 0 {
		return newConflictError("block_conflict", uncancellableEntries, false)
	}
	for _, conflict := range conflicts {
		isUnpaidPlanDate := conflict.Kind == schedule.KindPlan && conflict.EntryPayment == nil
		if !isUnpaidPlanDate && !slices.Contains(confirmedSourceIDs, conflict.getConfirmationID()) {
			return newConflictError("block_conflict", conflicts, true)
		}
	}
	return nil
}

// cancelEntry frees the date of an entry that a block covers.
func (s *Service) cancelEntry(tx *database.Tx, court venue.Court, entry Entry) error {
	switch {
	case entry.EntryPayment != nil:
		coveredBooking, err := booking.Lock(tx, entry.BookingID)
		if err != nil {
			return err
		}
		return s.cancelWithFullRefund(tx, coveredBooking)
	case entry.Kind == schedule.KindCustomer && !entry.IsWeekly:
		return s.deleteSingleCustomerBooking(tx, court, entry.SourceID)
	default:
		date, err := findWeeklyDate(tx, court, entry.SourceID, entry.Start)
		if err != nil {
			return err
		}
		if entry.Kind == schedule.KindPlan {
			return s.Plans.SkipDate(tx, entry.SourceID, date)
		}
		if entry.Kind == schedule.KindClass {
			return s.Classes.SkipDate(tx, entry.SourceID, date)
		}
		return s.Schedule.SkipWeeklyDate(tx, court, entry.SourceID, date)
	}
}

// findWeeklyDate returns the date of the occurrence of a weekly reservation that is under way at instant.
func findWeeklyDate(tx *database.Tx, court venue.Court, sourceID uuid.UUID, instant time.Time) (timerange.Date, error) {
	reservation, err := schedule.FindWeekly(tx.DB, sourceID)
	if err != nil {
		return timerange.Date{}, err
	}
	dates := reservation.ListDates(timerange.Range{Start: instant, End: instant.Add(time.Second)}, court.Venue.Location())
	if len(dates) == 0 {
		return timerange.Date{}, apperror.NewNotFound("weekly date")
	}
	return dates[0], nil
}

// DeleteBlock puts a block on a court of ownerID back on sale.
func (s *Service) DeleteBlock(ctx context.Context, ownerID, blockID uuid.UUID) error {
	return database.Transact(ctx, s.DB, func(tx *database.Tx) error {
		block, err := schedule.FindBlock(tx.DB, blockID)
		if err != nil {
			return err
		}
		court, err := venue.LockOwnedCourt(tx, ownerID, block.CourtID)
		if err != nil {
			return err
		}
		return s.Schedule.DeleteBlock(tx, court, blockID)
	})
}
