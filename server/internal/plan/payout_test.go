package plan_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/payout"
)

func (f *fixture) rejectPayoutAccount() {
	payoutAccount, err := payout.FindAccount(f.App.DB, f.owner.User.ID)
	require.NoError(f.T, err)
	require.NoError(f.T, f.Partner.FireRecipientEvent(f.T.Context(), payoutAccount.RecipientRef, "rejected"))
}

func TestRenewalWaitsUntilARejectedPayoutAccountIsReplaced(t *testing.T) {
	f := startFixture(t)
	plan := f.player.BuyPlan(f.court, apitest.WithPlanCard)
	f.rejectPayoutAccount()
	f.runJobsAt(firstRenewalTime)
	f.runJobsAt(firstGraceEnd)
	require.Equal(t, openapi.SubscriptionStatusActive, f.player.GetPlan(plan.ID).Status)

	f.owner.Post("/owner/payout-account", apitest.NewPayoutAccountInput()).RequireSuccess()
	f.runJobsAt(firstGraceEnd.Add(2 * time.Hour))

	assert.Equal(t, []int{60000, 60000}, f.listChargedCents())
}

func TestPlanOutlastsAGracePeriodInWhichThePayoutAccountIsRejected(t *testing.T) {
	f := startFixture(t)
	plan := f.player.BuyPlan(f.court)
	f.runJobsAt(firstRenewalTime)
	f.rejectPayoutAccount()

	f.runJobsAt(firstGraceEnd)

	assert.Equal(t, openapi.SubscriptionStatusActive, f.player.GetPlan(plan.ID).Status)
	assert.Equal(t, openapi.SlotStateBooked, f.getSlotState(31))
}
