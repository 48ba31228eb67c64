package account_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/httpapi/openapi"
)

func TestNotificationsAreEmailedInTheStoredLanguage(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	player := env.CreatePlayer()
	player.Put("/me/language", openapi.LanguageInput{Language: openapi.LanguageEn}).RequireSuccess()

	player.Book(court, apitest.March(2, "19:00"), 1)
	env.RunJobs()

	assert.Equal(t, "Booking confirmed", env.Mail.ListMessages(player.User.Email)[0].Subject)
}

func TestDisabledCategoryIsListedButNeitherEmailedNorUnread(t *testing.T) {
	env := apitest.Start(t)
	owner, court := env.CreateCourt()
	player := env.CreatePlayer()
	preferences := openapi.NotificationPreferences{Player: false, Owner: true, Reminder: true}
	for _, client := range []apitest.Client{player, owner} {
		client.Put("/me/notification-preferences", preferences).RequireSuccess()
	}
	require.Equal(t, preferences, apitest.Decode[openapi.NotificationPreferences](player.Get("/me/notification-preferences")))

	player.Book(court, apitest.March(2, "19:00"), 1)
	env.RunJobs()

	assert.Len(t, apitest.Decode[openapi.NotificationPage](player.Get("/notifications")).Items, 1)
	assert.Zero(t, apitest.Decode[openapi.UnreadNotifications](player.Get("/notifications/unread")).Count)
	assert.Empty(t, env.Mail.ListMessages(player.User.Email))
	assert.Len(t, env.Mail.ListMessages(owner.User.Email), 1)
}
