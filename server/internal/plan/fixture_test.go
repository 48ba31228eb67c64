package plan_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/notification"
	"temquadra/server/internal/payment"
)

// The standard plan plays on days 3, 10, 17 and 24 of March, and its second cycle starts on the 31st.
var (
	firstRenewalTime = apitest.March(27, "19:00")
	firstGraceEnd    = apitest.March(30, "19:00")
)

// fixture is the standard court with its owner and one player.
type fixture struct {
	*apitest.Environment
	owner, player apitest.Client
	court         openapi.Court
}

func startFixture(t *testing.T) fixture {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	return fixture{Environment: env, owner: owner, player: env.CreatePlayer(), court: court}
}

// setClock keeps the sessions valid, however far the clock moves.
func (f *fixture) setClock(now time.Time) {
	f.Clock.Set(now)
	for _, client := range []*apitest.Client{&f.owner, &f.player} {
		token, err := f.App.Services.Accounts.CreateSession(f.App.DB, client.User.ID)
		require.NoError(f.T, err)
		user := client.User
		*client = f.NewClient(token)
		client.User = user
	}
}

func (f *fixture) runJobsAt(now time.Time) {
	f.setClock(now)
	f.RunJobs()
}

func (f *fixture) getSlotState(day int) openapi.SlotState {
	return f.player.GetSlotState(f.court, apitest.March(day, "19:00"))
}

func (f *fixture) setPeakPrice(priceCents int) {
	input := apitest.NewCourtInput()
	input.PriceRules[0].PriceCents = priceCents
	f.owner.Put("/courts/"+f.court.ID.String(), input).RequireSuccess()
}

func (f *fixture) blockGame(day int) {
	f.owner.RequestBlock(f.court, apitest.March(day, "19:00"), apitest.March(day, "20:00")).RequireSuccess()
}

func (f *fixture) startRenewal(plan openapi.MonthlyPlan, method openapi.PaymentMethod, totalCents int) openapi.Renewal {
	return apitest.Decode[openapi.Renewal](f.player.RequestRenewal(plan.ID, method, totalCents))
}

func (f *fixture) cancelPlan(plan openapi.MonthlyPlan) openapi.MonthlyPlan {
	return apitest.Decode[openapi.MonthlyPlan](f.player.Post("/monthly-plans/"+plan.ID.String()+"/cancel", nil))
}

func (f *fixture) findOption(weekday time.Weekday, startTime string) openapi.PlanOption {
	path := fmt.Sprintf("/courts/%s/plan-options?weekday=%d&hourCount=1", f.court.ID, weekday)
	for _, option := range apitest.Decode[[]openapi.PlanOption](f.player.Get(path)) {
		if option.StartTime == apitest.ParseTime(startTime) {
			return option
		}
	}
	require.FailNowf(f.T, "option not listed", "startTime %s", startTime)
	return openapi.PlanOption{}
}

// listChargedCents returns what the partner captured for each payment of the player, oldest first.
func (f *fixture) listChargedCents() []int {
	var payments []payment.Payment
	require.NoError(f.T, f.App.DB.Order("id").Find(&payments, "player_id = ?", f.player.User.ID).Error)
	amountsCents := []int{}
	for _, attempt := range payments {
		amountsCents = append(amountsCents, f.GetLedger(attempt.ID).ChargedCents)
	}
	return amountsCents
}

func (f *fixture) listPlayerTitles() []string {
	var titles []string
	require.NoError(f.T, f.App.DB.Model(&notification.Notification{}).Where("user_id = ?", f.player.User.ID).
		Order("id").Pluck("english_title", &titles).Error)
	return titles
}

// describeGames writes each game as "2027-03-03 paid 15000".
func describeGames(games []openapi.PlanGame) []string {
	descriptions := []string{}
	for _, game := range games {
		descriptions = append(descriptions, fmt.Sprintf("%s %s %d", game.Date, game.Status, game.PriceCents))
	}
	return descriptions
}
