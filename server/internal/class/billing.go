package class

import (
	"time"

	"github.com/google/uuid"

	"temquadra/server/internal/database"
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

// paidMonth is a month that an enrolment has paid for. Each of its dates, skipped or not, is worth an
// equal share of the payment.
type paidMonth struct {
	paymentID        uuid.UUID
	paidCents        int
	refundedCents    int
	sessionStarts    []time.Time
	skippedDateCount int
}

func (c Class) newPaidMonth(period timerange.Range, monthPayment payment.Payment) paidMonth {
	return paidMonth{
		paymentID:        monthPayment.ID,
		paidCents:        monthPayment.AmountCents,
		sessionStarts:    c.listSessionStarts(period),
		skippedDateCount: len(c.listSkippedStarts(period)),
	}
}

// findPaidMonth returns the paid month that is not over, or a zero month, which refunds nothing.
func (e Enrollment) findPaidMonth(now time.Time) paidMonth {
	if len(e.PaidCycles) == 0 || e.GetStatusAt(now) == StatusCancelled {
		return paidMonth{}
	}
	cycle := e.PaidCycles[0]
	month := e.Class.newPaidMonth(timerange.Range{Start: cycle.StartsAt, End: cycle.EndsAt}, cycle.Payment)
	for _, refund := range e.Refunds {
		if refund.PaymentID == cycle.PaymentID && !refund.IsSurplus {
			month.refundedCents += refund.AmountCents
		}
	}
	return month
}

// calculateRefundCents returns the share of the skipped dates and of unusedSessionCount sessions,
// rounded up, less the month's earlier refunds.
func (m paidMonth) calculateRefundCents(unusedSessionCount int) int {
	owedCents := m.paidCents
	if dateCount := len(m.sessionStarts) + m.skippedDateCount; dateCount > 0 {
		owedCents = (m.paidCents*(m.skippedDateCount+unusedSessionCount) + dateCount - 1) / dateCount
	}
	return max(0, owedCents-m.refundedCents)
}

// refundSkippedDates refunds what month still owes for its skipped dates, and returns that amount.
func (s *Service) refundSkippedDates(tx *database.Tx, enrollmentID uuid.UUID, month paidMonth) (refundCents int, err error) {
	refundCents = month.calculateRefundCents(0)
	return refundCents, s.Payments.RequestRefund(tx, month.paymentID, enrollmentID, refundCents)
}

// GetCancellationRefundCents returns what the player's cancellation at now would refund: the rest of
// the paid month, until 24 hours before its first class.
func (e Enrollment) GetCancellationRefundCents(now time.Time) int {
	month := e.findPaidMonth(now)
	refundableCents := month.paidCents - month.refundedCents
	if len(month.sessionStarts) == 0 {
		return refundableCents
	}
	return payment.CalculateCancellationRefundCents(refundableCents, month.sessionStarts[0], now)
}

// getProRataRefundCents returns what ending the class at now would refund for the paid month.
func (e Enrollment) getProRataRefundCents(now time.Time) int {
	month := e.findPaidMonth(now)
	unusedSessionCount := 0
	for _, start := range month.sessionStarts {
		if start.After(now) {
			unusedSessionCount++
		}
	}
	return month.calculateRefundCents(unusedSessionCount)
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
