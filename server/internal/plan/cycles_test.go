package plan_test

import (
	"fmt"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/dev/fakepartner"
	"temquadra/server/internal/booking"
	"temquadra/server/internal/httpapi/openapi"
)

// Days are counted from 1 March. Cycle n starts on day 3 + 28n, and its renewal opens four days earlier.
func TestSixCyclesChargeAndBookAsExpected(t *testing.T) {
	cases := map[string]struct {
		instanceCount int
		// downtime is how long after each renewal's time the jobs first run.
		downtime time.Duration
	}{
		"one instance":           {instanceCount: 1},
		"two instances":          {instanceCount: 2},
		"three days of downtime": {instanceCount: 2, downtime: 72 * time.Hour},
	}
	for name, setup := range cases {
		t.Run(name, func(t *testing.T) {
			f := startFixture(t)
			instances := []*apitest.Environment{f.Environment}
			for len(instances) < setup.instanceCount {
				instances = append(instances, f.StartInstance())
			}
			runJobsAt := func(now time.Time) {
				f.setClock(now)
				var group sync.WaitGroup
				for _, instance := range instances {
					group.Go(func() { assert.NoError(t, instance.App.RunDueJobs(t.Context())) })
				}
				group.Wait()
				f.Partner.WaitForWebhooks()
			}
			renewCycle := func(cycleIndex int) { runJobsAt(apitest.March(28*cycleIndex-1, "19:00").Add(setup.downtime)) }

			plan := f.player.BuyPlan(f.court, apitest.WithPlanCard)
			f.setClock(apitest.March(23, "10:00"))
			f.setPeakPrice(18000)
			renewCycle(1)
			renewCycle(2)
			f.blockGame(94)
			renewCycle(3)

			f.Partner.SetFaults(fakepartner.Faults{DeclineSavedCards: true})
			renewCycle(4)
			runJobsAt(f.Clock.Now().Add(12 * time.Hour))
			f.FirePaymentEvent(f.startRenewal(plan, openapi.PaymentMethodCard, 72000).ID, "paid")

			renewCycle(5)
			runJobsAt(f.Clock.Now().Add(72*time.Hour - time.Second))
			require.Equal(t, openapi.SlotStateBooked, f.getSlotState(150))
			runJobsAt(f.Clock.Now().Add(time.Second))

			assert.Equal(t, new(openapi.SubscriptionEndCauseUnpaid), f.player.GetPlan(plan.ID).Subscription.EndCause)
			assert.Equal(t, openapi.SlotStateFree, f.getSlotState(150))
			assert.Equal(t, []int{60000, 60000, 72000, 54000, 0, 72000, 0}, f.listChargedCents())
			assert.Equal(t,
				append(describeBookings(15000, 3, 10, 17, 24, 31, 38, 45, 52),
					describeBookings(18000, 59, 66, 73, 80, 87, 101, 108, 115, 122, 129, 136)...),
				f.listBookings())
			assert.Equal(t, []string{
				"Monthly plan: payment confirmed",
				"Monthly plan: new price",
				"Monthly plan: payment confirmed",
				"Monthly plan: payment confirmed",
				"Monthly plan: one date is skipped",
				"Monthly plan: payment confirmed",
				"Monthly plan: we could not charge your card",
				"Monthly plan: payment confirmed",
				"Monthly plan: we could not charge your card",
				"Monthly plan: ended for lack of payment",
			}, f.listPlayerTitles())
		})
	}
}

func TestDatesThatPassDuringDowntimeAreNotCharged(t *testing.T) {
	f := startFixture(t)
	f.player.BuyPlan(f.court, apitest.WithPlanCard)

	f.runJobsAt(apitest.March(60, "10:00"))

	assert.Equal(t, []int{60000, 45000}, f.listChargedCents())
	assert.Equal(t, describeBookings(15000, 3, 10, 17, 24, 66, 73, 80), f.listBookings())
}

func describeBookings(paidCents int, days ...int) []string {
	descriptions := make([]string, len(days))
	for index, day := range days {
		descriptions[index] = fmt.Sprint(apitest.MarchDate(day), paidCents)
	}
	return descriptions
}

// listBookings describes the bookings that are not cancelled, in the format of describeBookings.
func (f *fixture) listBookings() []string {
	var bookings []booking.Booking
	require.NoError(f.T, f.App.DB.Order("date").Find(&bookings, "status <> ?", booking.StatusCancelled).Error)
	descriptions := make([]string, len(bookings))
	for index, stored := range bookings {
		descriptions[index] = fmt.Sprint(stored.Date, stored.PaidCents)
	}
	return descriptions
}
