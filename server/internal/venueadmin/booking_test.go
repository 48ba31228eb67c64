package venueadmin_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/notification"
)

func TestOwnerReadsThePlayersContactOnlyOncePaid(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	player := env.CreatePlayer()
	hold := player.Hold(court, apitest.March(2, "19:00"), 1)

	unpaid := owner.GetBooking(hold.ID)
	env.FirePaymentEvent(hold.PaymentID, "paid")

	assert.Nil(t, unpaid.Player)
	assert.Nil(t, unpaid.Payment.PixCode)
	assert.Equal(t, &openapi.PlayerContact{Name: player.User.Name, Phone: player.User.Phone}, owner.GetBooking(hold.ID).Player)
	env.CreateOwner().Get("/bookings/"+hold.ID.String()).RequireProblem(http.StatusNotFound, "not_found")
}

func TestBookingIsFoundByItsCodeAsTypedInItsOwnVenueOnly(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	confirmed := env.CreatePlayer().Book(court, apitest.March(2, "19:00"), 1)
	query := "/booking-by-code?code=" + url.QueryEscape(" #"+strings.ToLower(confirmed.Code[:3]+"-"+confirmed.Code[3:]))

	found := apitest.Decode[openapi.Booking](owner.Get("/venues/" + court.VenueID.String() + query))

	assert.Equal(t, confirmed.ID, found.ID)
	owner.Get("/venues/"+env.CreateVenue(owner).ID.String()+query).RequireProblem(http.StatusNotFound, "not_found")
}

func TestBalanceOfACompletedBookingIsRecordedOnceApartFromTheAppPayment(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	player := env.CreatePlayer()
	deposit := player.Book(court, apitest.March(1, "18:00"), 2, apitest.WithDeposit)
	env.AdvanceAndRunJobs(11 * time.Hour)

	owner.RequestBalancePayment(deposit.ID).RequireSuccess()
	env.Clock.Advance(time.Hour)
	owner.RequestBalancePayment(deposit.ID).RequireSuccess()

	settled := player.GetBooking(deposit.ID)
	assert.Equal(t, openapi.BookingStatusCompleted, settled.Status)
	assert.Zero(t, settled.BalanceCents)
	assert.Equal(t, 15000, settled.PaidCents)
	assert.Equal(t, 15000, settled.PaidOnSiteCents)
	assert.WithinDuration(t, apitest.March(1, "21:00"), *settled.PaidOnSiteAt, 0)
}

func TestBalancePaymentIsRefusedWhenNothingIsDue(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	player := env.CreatePlayer()
	paidInFull := player.Book(court, apitest.March(2, "18:00"), 1)
	hold := player.Hold(court, apitest.March(2, "19:00"), 1, apitest.WithDeposit)

	owner.RequestBalancePayment(paidInFull.ID).RequireProblem(http.StatusConflict, "no_balance_due")
	owner.RequestBalancePayment(hold.ID).RequireProblem(http.StatusConflict, "no_balance_due")
}

func TestOwnerCancellationDuringTheGameRefundsTheAppPaymentOnceAndTellsThePlayer(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	player := env.CreatePlayer()
	deposit := player.Book(court, apitest.March(1, "11:00"), 2, apitest.WithDeposit)
	owner.RequestBalancePayment(deposit.ID).RequireSuccess()
	env.Clock.Advance(90 * time.Minute)

	owner.RequestOwnerCancellation(deposit.ID, false).RequireSuccess()
	owner.RequestOwnerCancellation(deposit.ID, false).RequireSuccess()
	env.RunJobs()

	cancelled := player.GetBooking(deposit.ID)
	assert.Equal(t, new("Chuva forte"), cancelled.CancellationReason)
	assert.Equal(t, 10000, cancelled.PaidOnSiteCents)
	assert.Equal(t, 10000, env.GetLedger(deposit.PaymentID).RefundedCents)
	assert.Equal(t, openapi.SlotStateFree, player.GetSlotState(court, apitest.March(1, "12:00")))
	var messages []notification.Notification
	require.NoError(t, env.App.DB.Find(&messages, "user_id = ? AND english_title = ?", player.User.ID, "The venue cancelled your booking").Error)
	require.Len(t, messages, 1)
	assert.Contains(t, messages[0].English.Body, "The venue returns the R$ 100,00 paid at the court.")
}

func TestOwnerCancellationCanBlockTheRange(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	confirmed := env.CreatePlayer().Book(court, apitest.March(2, "19:00"), 1)

	owner.RequestOwnerCancellation(confirmed.ID, true).RequireSuccess()

	assert.Equal(t, openapi.SlotStateBlocked, owner.GetSlotState(court, confirmed.Start))
}

func TestOwnerCancellationIsRefusedOnceTheBookingEnds(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	confirmed := env.CreatePlayer().Book(court, apitest.March(1, "11:00"), 1)
	env.Clock.Advance(2 * time.Hour)

	owner.RequestOwnerCancellation(confirmed.ID, false).RequireProblem(http.StatusConflict, "booking_not_cancellable")
}
