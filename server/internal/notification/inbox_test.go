package notification_test

import (
	"net/http"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/account"
	"temquadra/server/internal/database"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/notification"
)

// createNotifiedPlayer returns a player with notifications titled "Aviso 1" or "Notice 1", and so on.
func createNotifiedPlayer(env *apitest.Environment, notificationCount int) apitest.Client {
	player := env.CreatePlayer()
	for index := range notificationCount {
		number := strconv.Itoa(index + 1)
		require.NoError(env.T, database.Transact(env.T.Context(), env.App.DB, func(tx *database.Tx) error {
			return env.App.Services.Notifications.Notify(tx, player.User.ID, notification.Message{
				Category: notification.CategoryPlayer, Link: "bookings",
				Portuguese: notification.Text{Title: "Aviso " + number}, English: notification.Text{Title: "Notice " + number},
			})
		}))
	}
	return player
}

func getUnread(player apitest.Client) openapi.UnreadNotifications {
	return apitest.Decode[openapi.UnreadNotifications](player.Get("/notifications/unread"))
}

func TestListPagesOwnNotificationsNewestFirst(t *testing.T) {
	env := apitest.Start(t)
	createNotifiedPlayer(env, 1)
	player := createNotifiedPlayer(env, database.PageSize+1)

	firstPage := apitest.Decode[openapi.NotificationPage](player.Get("/notifications"))
	require.Len(t, firstPage.Items, database.PageSize)
	assert.Equal(t, "Aviso 21", firstPage.Items[0].Title)

	lastPage := apitest.Decode[openapi.NotificationPage](player.Get("/notifications?cursor=" + *firstPage.NextCursor))
	require.Len(t, lastPage.Items, 1)
	assert.Equal(t, "Aviso 1", lastPage.Items[0].Title)
	assert.Nil(t, lastPage.NextCursor)
}

func TestNotificationsFollowTheAccountsLanguage(t *testing.T) {
	env := apitest.Start(t)
	player := createNotifiedPlayer(env, 1)
	require.NoError(t, env.App.DB.Model(&player.User).Update("language", account.English).Error)

	assert.Equal(t, "Notice 1", apitest.Decode[openapi.NotificationPage](player.Get("/notifications")).Items[0].Title)
	assert.Equal(t, "Notice 1", getUnread(player).Newest.Title)
}

func TestMarkingOneReadLowersTheCountOnce(t *testing.T) {
	player := createNotifiedPlayer(apitest.Start(t), 3)
	readPath := "/notifications/" + getUnread(player).Newest.ID.String() + "/read"

	player.Post(readPath, nil).RequireSuccess()
	player.Post(readPath, nil).RequireSuccess()

	unread := getUnread(player)
	assert.Equal(t, 2, unread.Count)
	assert.Equal(t, "Aviso 2", unread.Newest.Title)
}

func TestMarkingReadLeavesOtherUsersUnread(t *testing.T) {
	env := apitest.Start(t)
	player, otherPlayer := createNotifiedPlayer(env, 2), createNotifiedPlayer(env, 1)

	player.Post("/notifications/"+getUnread(otherPlayer).Newest.ID.String()+"/read", nil).RequireProblem(http.StatusNotFound, "not_found")
	player.Post("/notifications/read", nil).RequireSuccess()

	assert.Equal(t, openapi.UnreadNotifications{}, getUnread(player))
	assert.Equal(t, 1, getUnread(otherPlayer).Count)
}

func TestCompletedRefundNotifiesThePlayerOnce(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	player := env.CreatePlayer()
	bookingLink := "bookings/" + player.Book(court, apitest.March(3, "19:00"), 1).ID.String()
	player.Post("/notifications/read", nil).RequireSuccess()
	player.Post("/"+bookingLink+"/cancel", openapi.CancellationInput{ExpectedRefundCents: 15000}).RequireSuccess()
	connection := player.ConnectLive()

	env.RunJobs()
	env.RunJobs()

	connection.WaitForChange("notifications")
	unread := getUnread(player)
	require.Equal(t, 1, unread.Count)
	assert.Equal(t, "Reembolso concluído", unread.Newest.Title)
	assert.Contains(t, unread.Newest.Body, "150,00")
	assert.Equal(t, bookingLink, unread.Newest.Link)
}

func TestPushTokenBelongsToTheLastSessionThatRegisteredIt(t *testing.T) {
	env := apitest.Start(t)
	players := env.CreatePlayers(2)
	registerToken := func(player apitest.Client, token string) {
		player.Put("/me/push-token", openapi.PushTokenInput{Token: token}).RequireSuccess()
	}
	listTokens := func() (tokens []string) {
		require.NoError(t, env.App.DB.Model(&notification.PushToken{}).Pluck("token", &tokens).Error)
		return tokens
	}

	registerToken(players[0], "replaced-token")
	registerToken(players[0], "device-token")
	registerToken(players[1], "device-token")
	players[0].Delete("/auth/sessions/current").RequireSuccess()
	assert.Equal(t, []string{"device-token"}, listTokens())

	players[1].Delete("/auth/sessions/current").RequireSuccess()
	assert.Empty(t, listTokens())
}
