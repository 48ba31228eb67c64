package reminder_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/httpapi/openapi"
)

func listReminders(player apitest.Client) (reminders []openapi.Notification) {
	for _, notification := range apitest.Decode[openapi.NotificationPage](player.Get("/notifications")).Items {
		if notification.Title == "Seu jogo está chegando" {
			reminders = append(reminders, notification)
		}
	}
	return reminders
}

func TestTwoInstancesSendOneReminderTwoHoursBeforeTheGame(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	player := env.CreatePlayer()
	booking := player.Book(court, apitest.March(2, "19:00"), 1, apitest.WithDeposit)
	env.Clock.Set(apitest.March(2, "16:59"))
	env.RunJobs()
	require.Empty(t, listReminders(player))

	env.Clock.Set(apitest.March(2, "17:00"))
	var group sync.WaitGroup
	for _, instance := range []*apitest.Environment{env, env.StartInstance()} {
		group.Go(func() { assert.NoError(t, instance.App.Services.Reminders.SendReminders(t.Context())) })
	}
	group.Wait()
	env.RunJobs()

	reminders := listReminders(player)
	require.Len(t, reminders, 1)
	assert.Equal(t, "bookings/"+booking.ID.String(), reminders[0].Link)
	assert.Contains(t, reminders[0].Body, "75,00")
}

func TestCancelledMutedAndLastMinuteBookingsGetNoReminder(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	cancelledPlayer, mutedPlayer, lastMinutePlayer := env.CreatePlayer(), env.CreatePlayer(), env.CreatePlayer()
	cancelled := cancelledPlayer.Book(court, apitest.March(1, "19:00"), 1)
	cancelledPlayer.Post("/bookings/"+cancelled.ID.String()+"/cancel", openapi.CancellationInput{}).RequireSuccess()
	mutedPlayer.Put("/me/notification-preferences", openapi.NotificationPreferences{Player: true}).RequireSuccess()
	mutedPlayer.Book(court, apitest.March(1, "19:00"), 1)
	env.Clock.Set(apitest.March(1, "18:30"))
	lastMinutePlayer.Book(court, apitest.March(1, "20:00"), 1)

	env.RunJobs()

	assert.Empty(t, listReminders(cancelledPlayer))
	assert.Empty(t, listReminders(mutedPlayer))
	assert.Empty(t, listReminders(lastMinutePlayer))
}
