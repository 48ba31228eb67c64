package payment_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"temquadra/server/internal/payment"
)

func TestDepositRoundsUp(t *testing.T) {
	assert.Equal(t, 6498, payment.CalculateDepositCents(12995))
}

func TestInstallmentLimitTestsTheTotalAndTheAmountDueNow(t *testing.T) {
	for _, testCase := range []struct{ totalCents, dueNowCents, expectedCount int }{
		{15000, 7500, 3},
		{10000, 10000, 5},
		{9999, 9999, 1},
		{30000, 30000, 6},
	} {
		assert.Equal(t, testCase.expectedCount, payment.CalculateMaxInstallments(testCase.totalCents, testCase.dueNowCents), testCase)
	}
}

func TestFirstInstallmentTakesTheRemainder(t *testing.T) {
	assert.Equal(t, []int{3334, 3333, 3333}, payment.SplitIntoInstallments(10000, 3))
}

func TestCancellationIsRefundedUntilExactlyTwentyFourHoursBefore(t *testing.T) {
	start := time.Date(2027, time.March, 2, 22, 0, 0, 0, time.UTC)
	deadline := start.Add(-24 * time.Hour)

	assert.Equal(t, 15000, payment.CalculateCancellationRefundCents(15000, start, deadline))
	assert.Equal(t, 0, payment.CalculateCancellationRefundCents(15000, start, deadline.Add(time.Microsecond)))
}
