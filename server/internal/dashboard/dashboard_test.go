package dashboard_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/venue"
)

func getDashboard(owner apitest.Client, court openapi.Court) openapi.Dashboard {
	return apitest.Decode[openapi.Dashboard](owner.Get(fmt.Sprintf("/venues/%s/dashboard", court.VenueID)))
}

// getRevenueByDay leaves out the days of the month that have no revenue.
func getRevenueByDay(dashboard openapi.Dashboard) map[int]int {
	centsByDay := map[int]int{}
	for _, day := range dashboard.Days {
		if day.RevenueCents != 0 {
			centsByDay[day.Date.At(0, time.UTC).Day()] = day.RevenueCents
		}
	}
	return centsByDay
}

// listAllPages returns the items of every page of a venue's list.
func listAllPages[Item any](owner apitest.Client, court openapi.Court, listName string) (items []Item) {
	for query := ""; ; {
		page := apitest.Decode[struct {
			Items      []Item
			NextCursor string
		}](owner.Get(fmt.Sprintf("/venues/%s/%s%s", court.VenueID, listName, query)))
		items = append(items, page.Items...)
		if page.NextCursor == "" {
			return items
		}
		query = "?cursor=" + page.NextCursor
	}
}

func cancelBooking(player apitest.Client, booking openapi.Booking, expectedRefundCents int) {
	player.Post(fmt.Sprintf("/bookings/%s/cancel", booking.ID), openapi.CancellationInput{ExpectedRefundCents: expectedRefundCents}).RequireSuccess()
}

func TestRevenueAcrossAMonthBoundaryEqualsHandComputedSumsAndThePartnersLedger(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	player := env.CreatePlayer()
	_, otherCourt := env.CreateCourt()
	env.Clock.Set(apitest.March(22, "10:00"))
	player.Book(otherCourt, apitest.March(23, "10:00"), 1)

	player.Book(court, apitest.March(23, "18:00"), 2)
	collected := player.Book(court, apitest.March(23, "10:00"), 1, apitest.WithDeposit)
	owner.RequestBalancePayment(collected.ID).RequireSuccess()
	cancelBooking(player, player.Book(court, apitest.March(22, "15:00"), 1), 0)
	cancelBooking(player, player.Book(court, apitest.March(26, "10:00"), 1), 10000)
	returned := player.Book(court, apitest.March(27, "10:00"), 1, apitest.WithDeposit)
	owner.RequestBalancePayment(returned.ID).RequireSuccess()
	owner.RequestOwnerCancellation(returned.ID, false).RequireSuccess()
	chargedTwice := player.Book(court, apitest.March(28, "10:00"), 1)
	require.NoError(t, env.Partner.PayAgain(t.Context(), chargedTwice.PaymentID))
	player.ReleaseHold(player.Hold(court, apitest.March(29, "10:00"), 1).ID)
	// The hour after midnight belongs to 31 March, the day that opened.
	player.Book(court, apitest.March(32, "00:00"), 1)
	player.Book(court, apitest.March(33, "18:00"), 2, apitest.WithDeposit)
	// The plan plays on 24 and 31 March and on 7 and 14 April. The owner cancels 7 April.
	player.BuyPlan(court, func(input *openapi.MonthlyPlanInput) { input.StartDate = apitest.MarchDate(24) })
	var planBookingIDs []uuid.UUID
	require.NoError(t, env.App.DB.Table("bookings").Where("date = '2027-04-07'").Pluck("id", &planBookingIDs).Error)
	owner.RequestOwnerCancellation(planBookingIDs[0], false).RequireSuccess()
	// It is already April in UTC when the enrolment is paid.
	class := owner.CreateClass(court, func(input *openapi.ClassInput) { input.Weekday = int(time.Monday) })
	env.Clock.Set(apitest.March(31, "23:30"))
	player.Enroll(class)
	march := getDashboard(owner, court)
	env.Clock.Set(apitest.March(32, "00:00"))
	env.CreatePlayer().Enroll(class)
	env.RunJobs()
	april := getDashboard(owner, court)

	assert.Len(t, march.Days, 31)
	assert.Equal(t, map[int]int{22: 10000, 23: 30000 + 5000, 24: 15000, 28: 10000, 31: 10000 + 15000 + 24000}, getRevenueByDay(march))
	assert.Equal(t, []int{119000, 5000}, []int{march.RevenueCents, march.OnSiteCents})
	assert.Len(t, april.Days, 30)
	assert.Equal(t, map[int]int{1: 24000, 2: 15000, 14: 15000}, getRevenueByDay(april))
	assert.Equal(t, []int{54000, 0}, []int{april.RevenueCents, april.OnSiteCents})
	assert.Equal(t, []int{15000, 1}, []int{april.PendingBalanceCents, april.PendingBalanceCount})

	ledgerCents, listedCents := 0, 0
	for _, transaction := range listAllPages[openapi.Transaction](owner, court, "transactions") {
		if transaction.Kind == openapi.TransactionKindRefund {
			listedCents -= transaction.AmountCents
			continue
		}
		ledger := env.GetLedger(transaction.ID)
		ledgerCents += ledger.ChargedCents - ledger.RefundedCents
		listedCents += transaction.AmountCents
	}
	assert.Equal(t, ledgerCents, march.RevenueCents+april.RevenueCents)
	assert.Equal(t, ledgerCents, listedCents)
}

func TestDateSelectsThePreviousMonthWhileItsLastDayIsStillOpen(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	env.Clock.Set(apitest.March(31, "10:00"))
	env.CreatePlayer().Book(court, apitest.March(32, "00:00"), 1)
	env.Clock.Set(apitest.March(32, "00:30"))

	dashboard := apitest.Decode[openapi.Dashboard](owner.Get(fmt.Sprintf("/venues/%s/dashboard?date=2027-03-31", court.VenueID)))

	assert.Equal(t, apitest.MarchDate(31), dashboard.Date)
	assert.Equal(t, map[int]int{31: 10000}, getRevenueByDay(dashboard))
}

func TestEnrollmentRefundLowersTheDayOfItsPayment(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	class := owner.CreateClass(court)
	env.CreatePlayer().Enroll(class)
	env.Clock.Set(apitest.March(11, "10:00"))

	// Three of the five paid dates are unused.
	owner.Post(fmt.Sprintf("/classes/%s/end", class.ID), openapi.CancellationInput{ExpectedRefundCents: 14400}).RequireSuccess()

	assert.Equal(t, map[int]int{1: 24000 - 14400}, getRevenueByDay(getDashboard(owner, court)))
}

func TestMonthFollowsTheVenuesTimeZone(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt(func(manaus *venue.Venue) { manaus.TimeZone = "America/Manaus" })
	class := owner.CreateClass(court)
	env.Clock.Set(apitest.March(32, "00:30"))
	env.CreatePlayer().Enroll(class)

	dashboard := getDashboard(owner, court)

	assert.Equal(t, apitest.MarchDate(31), dashboard.Date)
	assert.Equal(t, map[int]int{31: 24000}, getRevenueByDay(dashboard))
}

func TestPendingBalancesPageFromTheOldestGameUntilMarkedPaid(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	player := env.CreatePlayer()
	var expectedIDs []uuid.UUID
	for day := 2; day <= 23; day++ {
		expectedIDs = append(expectedIDs, player.Book(court, apitest.March(day, "10:00"), 1, apitest.WithDeposit).ID)
	}
	player.Book(court, apitest.March(24, "10:00"), 1)
	env.AdvanceAndRunJobs(3 * 24 * time.Hour)
	player.Hold(court, apitest.March(25, "10:00"), 1, apitest.WithDeposit)
	owner.RequestBalancePayment(expectedIDs[0]).RequireSuccess()

	var listedIDs []uuid.UUID
	for _, balance := range listAllPages[openapi.PendingBalance](owner, court, "pending-balances") {
		listedIDs = append(listedIDs, balance.BookingID)
	}

	assert.Equal(t, expectedIDs[1:], listedIDs)
	assert.Equal(t, 21*5000, getDashboard(owner, court).PendingBalanceCents)
}

func TestTransactionsPageNewestFirstAcrossPaymentsAndRefunds(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	player := env.CreatePlayer()
	var expectedRows []string
	for day := 10; day <= 20; day++ {
		booking := player.Book(court, apitest.March(day, "10:00"), 1)
		cancelBooking(player, booking, 10000)
		env.Clock.Advance(time.Minute)
		expectedRows = append([]string{fmt.Sprintf("refund %d true", day), fmt.Sprintf("payment %d false", day)}, expectedRows...)
	}
	player.Hold(court, apitest.March(25, "10:00"), 1)

	var rows []string
	for _, transaction := range listAllPages[openapi.Transaction](owner, court, "transactions") {
		rows = append(rows, fmt.Sprintf("%s %d %t", transaction.Kind, transaction.BookingStart.Day(), transaction.IsPending))
	}

	assert.Equal(t, expectedRows, rows)
}
