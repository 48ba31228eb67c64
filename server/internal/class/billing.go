package class

import (
	"time"

	"temquadra/server/internal/payment"
	"temquadra/server/internal/subscription"
	"temquadra/server/internal/timerange"
)

// A renewal opens in the morning, so that its reminder or charge does not arrive at midnight.
const renewalTimeOfDay = 9 * time.Hour

const maxCycleDuration = 31 * 24 * time.Hour

// NewCycle returns month cycleIndex of an enrolment that began at start, which is in venue time. Each
// later month begins at midnight on start's day of the month, or on the last day of a shorter month.
func NewCycle(start time.Time, cycleIndex, amountCents int) subscription.Cycle {
	cycle := subscription.Cycle{AmountCents: amountCents, StartsAt: start, EndsAt: addMonths(start, cycleIndex+1)}
	if cycleIndex > 0 {
		cycle.StartsAt = addMonths(start, cycleIndex)
	}
	cycle.RenewsAt = cycle.EndsAt.Add(renewalTimeOfDay)
	return cycle
}

func addMonths(start time.Time, monthCount int) time.Time {
	year, month, day := start.Date()
	month += time.Month(monthCount)
	lastDay := time.Date(year, month+1, 0, 0, 0, 0, 0, time.UTC).Day()
	return time.Date(year, month, min(day, lastDay), 0, 0, 0, 0, start.Location())
}

// paidMonth is the month that an enrolment has paid for and that is not over.
type paidMonth struct {
	// refundableCents is the payment less its earlier refunds.
	refundableCents  int
	sessionStarts    []time.Time
	skippedDateCount int
}

func (e Enrollment) findPaidMonth(now time.Time) (month paidMonth, isFound bool) {
	if len(e.PaidCycles) == 0 || e.GetStatusAt(now) == StatusCancelled {
		return paidMonth{}, false
	}
	cycle := e.PaidCycles[0]
	period := timerange.Range{Start: cycle.StartsAt, End: cycle.EndsAt}
	month = paidMonth{
		refundableCents:  cycle.Payment.AmountCents,
		sessionStarts:    e.Class.listSessionStarts(period),
		skippedDateCount: e.Class.countSkippedDates(period),
	}
	for _, refund := range e.Refunds {
		if refund.PaymentID == cycle.PaymentID && !refund.IsSurplus {
			month.refundableCents -= refund.AmountCents
		}
	}
	return month, true
}

// GetCancellationRefundCents returns what the player's cancellation at now would refund: the paid
// month, until 24 hours before its first class.
func (e Enrollment) GetCancellationRefundCents(now time.Time) int {
	month, isFound := e.findPaidMonth(now)
	if !isFound || len(month.sessionStarts) == 0 {
		return month.refundableCents
	}
	return payment.CalculateCancellationRefundCents(month.refundableCents, month.sessionStarts[0], now)
}

// getProRataRefundCents returns the share of the paid month's dates that were skipped or have not
// started, rounded up.
func (e Enrollment) getProRataRefundCents(now time.Time) int {
	month, isFound := e.findPaidMonth(now)
	if !isFound || len(month.sessionStarts) == 0 {
		return month.refundableCents
	}
	dateCount, unusedCount := len(month.sessionStarts)+month.skippedDateCount, month.skippedDateCount
	for _, start := range month.sessionStarts {
		if start.After(now) {
			unusedCount++
		}
	}
	return (month.refundableCents*unusedCount + dateCount - 1) / dateCount
}

// SumRefunds returns the total of the enrolment's refunds, and whether the partner has yet to accept one.
func (e Enrollment) SumRefunds() (totalCents int, isPending bool) {
	for _, refund := range e.Refunds {
		totalCents += refund.AmountCents
		isPending = isPending || refund.Status == payment.RefundPending
	}
	return totalCents, isPending
}

func sumProRataRefundCents(enrollments []Enrollment, now time.Time) int {
	totalCents := 0
	for _, enrollment := range enrollments {
		totalCents += enrollment.getProRataRefundCents(now)
	}
	return totalCents
}
