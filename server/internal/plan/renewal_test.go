package plan_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/dev/fakepartner"
	"temquadra/server/internal/httpapi/openapi"
)

// openRenewal buys the standard plan by PIX and opens its first renewal.
func (f *fixture) openRenewal() openapi.MonthlyPlan {
	plan := f.player.BuyPlan(f.court)
	f.runJobsAt(firstRenewalTime)
	return f.player.GetPlan(plan.ID)
}

func TestRenewalOpensFourDaysBeforeTheNextCycleWithOneReminder(t *testing.T) {
	f := startFixture(t)
	plan := f.player.BuyPlan(f.court)
	f.runJobsAt(firstRenewalTime.Add(-time.Second))
	f.player.RequestRenewal(plan.ID, openapi.PaymentMethodPix, 60000).RequireProblem(http.StatusConflict, "renewal_not_due")

	f.runJobsAt(firstRenewalTime)
	f.AdvanceAndRunJobs(time.Hour)

	assert.WithinDuration(t, firstGraceEnd, *f.player.GetPlan(plan.ID).Subscription.GraceEndsAt, 0)
	assert.Equal(t, 60000, apitest.Decode[openapi.RenewalQuote](f.player.Get("/subscriptions/"+plan.ID.String()+"/renewal-quote")).TotalCents)
	assert.Equal(t, []string{"Monthly plan: payment confirmed", "Monthly plan: time to renew"}, f.listPlayerTitles())
}

func TestRenewalPaidTwiceIsRefundedOnce(t *testing.T) {
	f := startFixture(t)
	plan := f.openRenewal()
	pixRenewal := f.startRenewal(plan, openapi.PaymentMethodPix, 60000)
	require.Equal(t, pixRenewal.ID, f.startRenewal(plan, openapi.PaymentMethodPix, 60000).ID)
	cardRenewal := f.startRenewal(plan, openapi.PaymentMethodCard, 60000)

	f.FirePaymentEvent(pixRenewal.ID, "paid")
	f.FirePaymentEvent(cardRenewal.ID, "paid")
	f.RunJobs()

	assert.Equal(t, fakepartner.Ledger{ChargedCents: 60000}, f.GetLedger(pixRenewal.ID))
	assert.Equal(t, fakepartner.Ledger{ChargedCents: 60000, RefundedCents: 60000}, f.GetLedger(cardRenewal.ID))
	assert.Equal(t, 2, f.player.GetPlan(plan.ID).Subscription.PaidCycleCount)
}

func TestDateSkippedDuringAPaymentIsRefunded(t *testing.T) {
	f := startFixture(t)
	renewal := f.startRenewal(f.openRenewal(), openapi.PaymentMethodPix, 60000)
	f.blockGame(38)

	f.FirePaymentEvent(renewal.ID, "paid")
	f.RunJobs()

	assert.Equal(t, fakepartner.Ledger{ChargedCents: 60000, RefundedCents: 15000}, f.GetLedger(renewal.ID))
}

func TestCycleWhoseDatesAreAllSkippedIsNotCharged(t *testing.T) {
	f := startFixture(t)
	plan := f.player.BuyPlan(f.court, apitest.WithPlanCard)
	f.owner.RequestBlock(f.court, apitest.March(30, "00:00"), apitest.March(54, "00:00")).RequireSuccess()

	f.runJobsAt(firstRenewalTime)

	assert.Equal(t, []int{60000}, f.listChargedCents())
	assert.WithinDuration(t, apitest.March(55, "19:00"), *f.player.GetPlan(plan.ID).NextChargeAt, 0)
}

// expireRenewalPayment lets the plan end while a PIX code from the last minutes of its grace period is unpaid.
func (f *fixture) expireRenewalPayment() openapi.Renewal {
	plan := f.openRenewal()
	f.setClock(firstGraceEnd.Add(-time.Minute))
	renewal := f.startRenewal(plan, openapi.PaymentMethodPix, 60000)
	f.runJobsAt(firstGraceEnd)
	require.Equal(f.T, openapi.SubscriptionStatusActive, f.player.GetPlan(plan.ID).Status)
	f.runJobsAt(firstGraceEnd.Add(15 * time.Minute))
	require.Equal(f.T, openapi.SlotStateFree, f.getSlotState(31))
	return renewal
}

func TestLateRenewalPaymentRestoresAPlanThatIsStillFree(t *testing.T) {
	f := startFixture(t)
	renewal := f.expireRenewalPayment()

	f.FirePaymentEvent(renewal.ID, "paid")

	assert.Equal(t, openapi.SubscriptionStatusActive, f.player.GetPlan(renewal.SubscriptionID).Status)
	assert.Equal(t, openapi.SlotStateBooked, f.getSlotState(59))
}

func TestLateRenewalPaymentIsRefundedWhenOneDateWasSold(t *testing.T) {
	f := startFixture(t)
	renewal := f.expireRenewalPayment()
	f.CreatePlayer().Book(f.court, apitest.March(45, "19:00"), 1)

	f.FirePaymentEvent(renewal.ID, "paid")
	f.RunJobs()

	assert.Equal(t, fakepartner.Ledger{ChargedCents: 60000, RefundedCents: 60000}, f.GetLedger(renewal.ID))
	assert.Equal(t, openapi.SubscriptionStatusEnded, f.player.GetPlan(renewal.SubscriptionID).Status)
}

func TestRenewalPaidAfterCancellingIsRefunded(t *testing.T) {
	f := startFixture(t)
	plan := f.openRenewal()
	renewal := f.startRenewal(plan, openapi.PaymentMethodPix, 60000)
	f.cancelPlan(plan)

	f.FirePaymentEvent(renewal.ID, "paid")
	f.RunJobs()

	assert.Equal(t, fakepartner.Ledger{ChargedCents: 60000, RefundedCents: 60000}, f.GetLedger(renewal.ID))
}

func TestPriceNeedsSevenDaysOfNotice(t *testing.T) {
	f := startFixture(t)
	plan := f.player.BuyPlan(f.court)

	f.setClock(apitest.March(20, "19:00"))
	f.setPeakPrice(16000)
	f.Clock.Advance(time.Second)
	f.setPeakPrice(18000)

	billing := f.player.GetPlan(plan.ID).Subscription
	assert.Equal(t, 64000, billing.PriceCents)
	assert.Equal(t, new(72000), billing.LaterPriceCents)
}

func TestSavedCardWhoseAnswerIsLostIsChargedOnce(t *testing.T) {
	f := startFixture(t)
	plan := f.player.BuyPlan(f.court, apitest.WithPlanCard)
	f.runJobsAt(apitest.March(26, "19:00"))
	// A webhook would lock the payment at a random moment, and the poll skips a locked payment.
	f.Partner.SetFaults(fakepartner.Faults{LoseResponses: true, DropWebhooks: true})
	f.setClock(firstRenewalTime)
	require.ErrorContains(t, f.App.RunDueJobs(t.Context()), "payment_unavailable")

	f.Partner.SetFaults(fakepartner.Faults{})
	f.AdvanceAndRunJobs(time.Minute)

	assert.Equal(t, []int{60000, 60000}, f.listChargedCents())
	assert.Equal(t, 2, f.player.GetPlan(plan.ID).Subscription.PaidCycleCount)
}

func TestReleasingARenewalPaymentLeavesTheRenewalOpen(t *testing.T) {
	f := startFixture(t)
	plan := f.openRenewal()
	renewal := f.startRenewal(plan, openapi.PaymentMethodPix, 60000)

	released := apitest.Decode[openapi.Renewal](f.player.Post("/renewals/"+renewal.ID.String()+"/release", nil))

	assert.True(t, released.IsReleased)
	assert.NotEqual(t, renewal.ID, f.startRenewal(plan, openapi.PaymentMethodPix, 60000).ID)
}
