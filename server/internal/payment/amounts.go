package payment

import "time"

const (
	maxInstallmentCount          = 6
	minTotalForInstallmentsCents = 10000
	minInstallmentCents          = 2000
	freeCancellationNotice       = 24 * time.Hour
)

// CalculateDepositCents returns half of totalCents, rounded up.
func CalculateDepositCents(totalCents int) int {
	return (totalCents + 1) / 2
}

// CalculateMaxInstallments returns the most instalments of a card payment. The R$ 100 threshold
// tests the purchase's total, and the R$ 20 minimum tests the amount charged now.
func CalculateMaxInstallments(totalCents, dueNowCents int) int {
	if totalCents < minTotalForInstallmentsCents {
		return 1
	}
	return max(1, min(maxInstallmentCount, dueNowCents/minInstallmentCents))
}

// SplitIntoInstallments divides amountCents without interest. The first instalment takes the remainder.
func SplitIntoInstallments(amountCents, installmentCount int) []int {
	amountsCents := make([]int, installmentCount)
	for index := range amountsCents {
		amountsCents[index] = amountCents / installmentCount
	}
	amountsCents[0] += amountCents % installmentCount
	return amountsCents
}

// GetRefundDeadline returns the last instant at which a player's cancellation is refunded.
func GetRefundDeadline(start time.Time) time.Time {
	return start.Add(-freeCancellationNotice)
}

// CalculateCancellationRefundCents is the whole refund policy for a player's cancellation at now.
func CalculateCancellationRefundCents(paidCents int, start, now time.Time) int {
	if now.After(GetRefundDeadline(start)) {
		return 0
	}
	return paidCents
}
