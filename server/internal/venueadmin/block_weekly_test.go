package venueadmin_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/schedule"
)

func TestBlockOverAPaidPlanDateRefundsOnlyThatConfirmedDate(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	player := env.CreatePlayer()
	plan := player.BuyPlan(court)
	entries := owner.GetScheduleDay(court, apitest.MarchDate(10)).Entries
	require.Len(t, entries, 1)
	require.Equal(t, schedule.KindPlan, entries[0].Kind)
	start, end := apitest.March(10, "06:00"), apitest.March(10, "23:00")

	owner.RequestConfirmedBlock(court, start, end, plan.ID).RequireProblem(http.StatusConflict, "block_conflict")
	owner.RequestConfirmedBlock(court, start, end, entries[0].BookingID).RequireSuccess()
	env.RunJobs()

	assert.Equal(t, 15000, env.GetLedger(plan.PaymentID).RefundedCents)
	assert.Equal(t, openapi.SlotStateBooked, player.GetSlotState(court, apitest.March(17, "19:00")))
}
