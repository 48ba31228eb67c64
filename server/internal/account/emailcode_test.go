package account_test

import (
	"fmt"
	"net/http"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/internal/httpapi/openapi"
)

const playerEmail = "ana@example.com"

func requestCode(env *apitest.Environment, email string) apitest.Response {
	return env.NewClient("").Post("/auth/email-codes", openapi.EmailCodeInput{Email: email})
}

func receiveCode(env *apitest.Environment) string {
	env.T.Helper()
	requestCode(env, playerEmail).RequireSuccess()
	return regexp.MustCompile(`\d{6}`).FindString(env.Mail.ListMessages(playerEmail)[0].Text)
}

func submitCode(env *apitest.Environment, code string) apitest.Response {
	return env.NewClient("").Post("/auth/sessions", openapi.SessionInput{Email: playerEmail, Code: code})
}

func TestCodeSignsInANewPlayerWithAnIncompleteProfile(t *testing.T) {
	env := apitest.Start(t)

	session := apitest.Decode[openapi.Session](submitCode(env, receiveCode(env)))

	user := apitest.Decode[openapi.User](env.NewClient(session.Token).Get("/me"))
	assert.Equal(t, playerEmail, user.Email)
	assert.False(t, user.IsProfileComplete)
}

func TestTypedAddressAndCodeReachTheSameAccount(t *testing.T) {
	env := apitest.Start(t)
	firstSession := apitest.Decode[openapi.Session](submitCode(env, receiveCode(env)))
	code := receiveCode(env)

	response := env.NewClient("").Post("/auth/sessions", openapi.SessionInput{Email: " Ana@Example.COM ", Code: code[:3] + " " + code[3:]})

	assert.Equal(t, firstSession.User.ID, apitest.Decode[openapi.Session](response).User.ID)
}

func TestMalformedAddressIsRefused(t *testing.T) {
	env := apitest.Start(t)

	for _, email := range []string{"", "ana", "ana@example", "Ana <ana@example.com>", "ana@example.com\r\nBcc: bia@example.com"} {
		requestCode(env, email).RequireProblem(http.StatusBadRequest, "invalid_email")
	}
}

func TestCodeWorksOnce(t *testing.T) {
	env := apitest.Start(t)
	code := receiveCode(env)

	responses := apitest.SendConcurrently(4, func(int) apitest.Response { return submitCode(env, code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 3}, apitest.CountStatuses(responses))
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	env := apitest.Start(t)
	code := receiveCode(env)

	env.Clock.Advance(10 * time.Minute)

	submitCode(env, code).RequireProblem(http.StatusBadRequest, "code_expired")
}

func TestWrongCodeLeavesTheRightOneUsable(t *testing.T) {
	env := apitest.Start(t)
	code := receiveCode(env)

	problem := submitCode(env, "wrong").RequireProblem(http.StatusBadRequest, "code_incorrect")

	assert.Equal(t, new(4), problem.RemainingAttemptCount)
	submitCode(env, code).RequireSuccess()
}

func TestFiveWrongAttemptsEndTheCode(t *testing.T) {
	env := apitest.Start(t)
	code := receiveCode(env)

	apitest.SendConcurrently(5, func(int) apitest.Response { return submitCode(env, "wrong") })

	submitCode(env, code).RequireProblem(http.StatusBadRequest, "code_attempts_exceeded")
}

func TestCodeIsStoredOnlyAsAHash(t *testing.T) {
	env := apitest.Start(t)
	code := receiveCode(env)

	var storedHash []byte
	require.NoError(t, env.App.DB.Raw("SELECT code_hash FROM email_codes").Row().Scan(&storedHash))

	assert.Len(t, storedHash, 32)
	assert.NotContains(t, string(storedHash), code)
}

func TestAddressGetsFiveCodesAnHour(t *testing.T) {
	env := apitest.Start(t)

	responses := apitest.SendConcurrently(8, func(int) apitest.Response { return requestCode(env, playerEmail) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 5, http.StatusTooManyRequests: 3}, apitest.CountStatuses(responses))
}

func TestClientIPGetsFiftyCodesAnHourWhateverItsForwardedHeaderSays(t *testing.T) {
	env := apitest.Start(t)
	for index := range 50 {
		requestCode(env, fmt.Sprintf("player%d@example.com", index)).RequireSuccess()
	}

	env.NewClient("").WithHeader("X-Forwarded-For", "203.0.113.7").Post("/auth/email-codes", openapi.EmailCodeInput{Email: playerEmail}).
		RequireProblem(http.StatusTooManyRequests, "rate_limited")
}

func TestMailOutageLeavesThePreviousCodeUsable(t *testing.T) {
	env := apitest.Start(t)
	code := receiveCode(env)
	env.Mail.SetDown(true)

	requestCode(env, playerEmail).RequireProblem(http.StatusServiceUnavailable, "email_unavailable")

	submitCode(env, code).RequireSuccess()
}
