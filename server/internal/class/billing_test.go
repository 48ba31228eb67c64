package class_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/class"
)

func TestCyclesEndOnTheStartDayOrTheLastDayOfAShorterMonth(t *testing.T) {
	expectedEndsByCycleIndex := map[int]string{0: "2027-04-30", 1: "2027-05-31", 10: "2028-02-29", 11: "2028-03-31"}

	for cycleIndex, expectedEnd := range expectedEndsByCycleIndex {
		cycle := class.NewCycle(apitest.March(31, "22:30"), cycleIndex, 24000)
		assert.Equal(t, expectedEnd+" 00:00", cycle.EndsAt.Format("2006-01-02 15:04"))
	}
}

func TestEachCycleStartsWhereThePreviousOneEnds(t *testing.T) {
	start := apitest.March(31, "22:30")

	assert.Equal(t, class.NewCycle(start, 0, 24000).EndsAt, class.NewCycle(start, 1, 24000).StartsAt)
}
