package venueadmin_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/httpapi/openapi"
)

func TestBlockOverBookingsIsRefusedUntilAllAreConfirmed(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	player := env.CreatePlayer()
	seenBooking := player.Book(court, apitest.March(2, "18:00"), 1)
	player.Book(court, apitest.March(2, "20:00"), 1)

	problem := owner.RequestConfirmedBlock(court, apitest.March(2, "18:00"), apitest.March(2, "22:00"), seenBooking.ID).
		RequireProblem(http.StatusConflict, "block_conflict")

	assert.Len(t, *problem.Conflicts, 2)
	assert.True(t, *problem.IsConfirmable)
	assert.Equal(t, openapi.BookingStatusConfirmed, player.GetBooking(seenBooking.ID).Status)
}

func TestConfirmedBlockCancelsAndRefundsOnlyTheBookingsInItsRange(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	player := env.CreatePlayer()
	covered := player.Book(court, apitest.March(1, "18:00"), 2, apitest.WithDeposit)
	adjacent := player.Book(court, apitest.March(1, "20:00"), 1)

	owner.RequestConfirmedBlock(court, apitest.March(1, "17:00"), apitest.March(1, "20:00"), covered.ID, adjacent.ID).RequireSuccess()
	env.RunJobs()

	cancelled := player.GetBooking(covered.ID)
	assert.Equal(t, openapi.BookingStatusCancelled, cancelled.Status)
	assert.Nil(t, cancelled.CancellationReason, "a block's reason is private")
	assert.Equal(t, 15000, env.GetLedger(covered.PaymentID).RefundedCents)
	assert.Equal(t, openapi.SlotStateBlocked, player.GetSlotState(court, covered.Start))
	assert.Equal(t, openapi.BookingStatusConfirmed, player.GetBooking(adjacent.ID).Status)
}

func TestBlockOverALiveHoldIsRefusedWithItsExpiryAndCancelsNothing(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	player := env.CreatePlayer()
	confirmed := player.Book(court, apitest.March(2, "18:00"), 1)
	hold := player.Hold(court, apitest.March(2, "19:00"), 1)

	problem := owner.RequestConfirmedBlock(court, confirmed.Start, hold.End, confirmed.ID, hold.ID).
		RequireProblem(http.StatusConflict, "block_conflict")

	assert.False(t, *problem.IsConfirmable)
	assert.WithinDuration(t, hold.HoldExpiresAt, *(*problem.Conflicts)[0].ExpiresAt, 0)
	assert.Equal(t, openapi.BookingStatusConfirmed, player.GetBooking(confirmed.ID).Status)
}

func TestBlockStartsAfterABookingThatHasEnded(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	played := env.CreatePlayer().Book(court, apitest.March(1, "11:00"), 1)
	env.AdvanceAndRunJobs(5 * time.Hour)

	block := apitest.Decode[openapi.Block](owner.RequestBlock(court, apitest.March(1, "06:00"), apitest.March(1, "23:00")))

	assert.WithinDuration(t, played.End, block.Start, 0)
}

func TestConfirmedBlockRemovesOnlyTheCoveredDatesOfCustomers(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	weekly := apitest.Decode[openapi.CustomerBooking](owner.RequestCustomerBooking(court, apitest.March(2, "19:00"), apitest.WithWeeklyRepeat))
	single := apitest.Decode[openapi.CustomerBooking](owner.RequestCustomerBooking(court, apitest.March(10, "19:00")))

	owner.RequestConfirmedBlock(court, apitest.March(8, "06:00"), apitest.March(17, "06:00"), weekly.ID, single.ID).RequireSuccess()

	assert.Equal(t, openapi.SlotStateBooked, owner.GetSlotState(court, apitest.March(2, "19:00")))
	assert.Equal(t, openapi.SlotStateBlocked, owner.GetSlotState(court, apitest.March(16, "19:00")))
	assert.Equal(t, openapi.SlotStateBooked, owner.GetSlotState(court, apitest.March(23, "19:00")))
}
