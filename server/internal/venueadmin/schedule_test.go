package venueadmin_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/schedule"
)

func TestScheduleLabelsEachKindOfEntry(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	player := env.CreatePlayer()
	owner.RequestBlock(court, apitest.March(2, "08:00"), apitest.March(2, "10:00")).RequireSuccess()
	owner.RequestCustomerBooking(court, apitest.March(2, "12:00"), apitest.WithWeeklyRepeat).RequireSuccess()
	player.Book(court, apitest.March(2, "18:00"), 2, apitest.WithDeposit)
	hold := player.Hold(court, apitest.March(2, "21:00"), 1)

	entries := owner.GetScheduleDay(court, apitest.MarchDate(2)).Entries

	require.Len(t, entries, 4)
	assert.Equal(t, "Troca da rede", entries[0].Reason)
	assert.Equal(t, "Seu Jorge", entries[1].Name)
	assert.True(t, entries[1].IsWeekly)
	assert.Equal(t, player.User.Name, entries[2].Name)
	assert.Equal(t, 15000, entries[2].BalanceCents)
	assert.Equal(t, schedule.KindHold, entries[3].Kind)
	assert.WithinDuration(t, hold.HoldExpiresAt, *entries[3].ExpiresAt, 0)
	assert.Empty(t, entries[3].Name)
}

func TestScheduleListsAPastEntryAfterMidnightOnTheDayThatOpened(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	env.CreatePlayer().Book(court, apitest.March(3, "00:00"), 1)
	env.AdvanceAndRunJobs(7 * 24 * time.Hour)

	tuesday := owner.GetScheduleDay(court, apitest.MarchDate(2))

	assert.Len(t, tuesday.OpenSlots, 19)
	assert.Len(t, tuesday.Entries, 1)
	assert.Empty(t, owner.GetScheduleDay(court, apitest.MarchDate(3)).Entries)
}

func TestScheduleShowsALongBlockOnceOnEachOfItsDays(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	owner.RequestBlock(court, apitest.March(2, "12:00"), apitest.March(4, "18:00")).RequireSuccess()

	path := fmt.Sprintf("/venues/%s/schedule?date=2027-03-01&dayCount=7", court.VenueID)
	days := apitest.Decode[openapi.Schedule](owner.Get(path)).Courts[0].Days

	var entryCounts []int
	for _, day := range days {
		entryCounts = append(entryCounts, len(day.Entries))
	}
	require.Equal(t, []int{0, 1, 1, 1, 0, 0, 0}, entryCounts)
	assert.Equal(t, 54*time.Hour, days[2].Entries[0].Period().Duration())
}

func TestScheduleOfAVenueWithoutCourtsIsEmpty(t *testing.T) {
	env := apitest.Start(t)
	owner := env.CreateOwner()

	response := owner.Get(fmt.Sprintf("/venues/%s/schedule?date=2027-03-01", env.CreateVenue(owner).ID))

	assert.Empty(t, apitest.Decode[openapi.Schedule](response).Courts)
}
