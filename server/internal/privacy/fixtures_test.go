package privacy_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/dev/fakeoidc"
	"temquadra/server/internal/httpapi/openapi"
)

const (
	userEmail = "beatriz.quintana@gmail.com"
	userName  = "Beatriz Quintana"
	userPhone = "21998761234"
	userCPF   = "52998224725"
	pushToken = "push-token-of-the-device"
)

var personalValues = []string{userEmail, "Quintana", userPhone, userCPF, pushToken}

// createUserWithHistory returns a user who has used every feature that takes personal data, and
// whose booking, paid by card, is completed.
func createUserWithHistory(env *apitest.Environment, court openapi.Court) (apitest.Client, openapi.Booking) {
	login := fakeoidc.Login{Email: userEmail, Name: userName}
	client := env.NewClient(env.SignInWithProvider(env.Apple, login).Session.Token)
	client.Put("/me/profile", openapi.ProfileInput{Name: userName, Phone: userPhone, Cpf: userCPF}).RequireSuccess()
	client.Put("/me/push-token", openapi.PushTokenInput{Token: pushToken}).RequireSuccess()
	client.Put("/me/notification-preferences", openapi.NotificationPreferences{Player: true}).RequireSuccess()
	booking := client.Book(court, apitest.March(2, "19:00"), 1, apitest.WithCard)
	env.Clock.Set(apitest.March(2, "21:00"))
	env.RunJobs()

	env.SignInWithEmail(userEmail, nil)
	env.SignInWithProvider(env.Google, login)
	unfinishedCallback, _ := env.Authorize(env.Google, login)
	env.SendCallback(unfinishedCallback)
	client.Post("/support-requests", openapi.SupportRequestInput{Message: "Sou " + userName}).RequireSuccess()
	return client, booking
}

// findTablesContaining searches the text of every row of every table, ignoring case.
func findTablesContaining(t *testing.T, env *apitest.Environment, text string) (matchingTables []string) {
	t.Helper()
	tables, err := env.App.DB.Migrator().GetTables()
	require.NoError(t, err)
	for _, table := range tables {
		var rowCount int64
		require.NoError(t, env.App.DB.Table(table).Where(table+"::text ILIKE ?", "%"+text+"%").Count(&rowCount).Error)
		if rowCount > 0 {
			matchingTables = append(matchingTables, table)
		}
	}
	return matchingTables
}
