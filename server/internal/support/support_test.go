package support_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/dev/fakes"
	"temquadra/server/internal/httpapi/openapi"
)

func sendRequest(player apitest.Client) apitest.Response {
	return player.Post("/support-requests", openapi.SupportRequestInput{
		Message: "Meu PIX não confirmou.", AppVersion: "1.4.0", System: "Android 16", Model: "Moto G",
	})
}

func TestRequestReachesTheContactWithTheDeviceDetails(t *testing.T) {
	env := apitest.Start(t)
	player := env.CreatePlayer()

	sendRequest(player).RequireSuccess()

	messages := env.Mail.ListMessages(fakes.ContactEmail)
	require.Len(t, messages, 1)
	assert.Contains(t, messages[0].ReplyTo, player.User.Email)
	for _, expectedText := range []string{"Meu PIX não confirmou.", "1.4.0", "Android 16", "Moto G"} {
		assert.Contains(t, messages[0].Text, expectedText)
	}
}

func TestOnlySentRequestsCountTowardsTheLimitOfFive(t *testing.T) {
	env := apitest.Start(t)
	player := env.CreatePlayer()
	env.Mail.SetDown(true)
	sendRequest(player).RequireProblem(http.StatusServiceUnavailable, "email_unavailable")
	env.Mail.SetDown(false)

	responses := apitest.SendConcurrently(6, func(int) apitest.Response { return sendRequest(player) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 5, http.StatusTooManyRequests: 1}, apitest.CountStatuses(responses))
}
