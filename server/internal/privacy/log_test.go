package privacy_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/dev/fakeoidc"
	"temquadra/server/internal/httpapi/openapi"
)

func TestLogHoldsNoPersonalDataOrSecret(t *testing.T) {
	env := apitest.Start(t)
	_, court := env.CreateCourt()
	user, _ := createUserWithHistory(env, court)
	for _, login := range []fakeoidc.Login{{HasWrongNonce: true}, {IsTokenTampered: true}} {
		login.Email, login.Name = userEmail, userName
		callback, _ := env.Authorize(env.Apple, login)
		env.SendCallback(callback)
	}
	refusedCallback, verifier := env.Authorize(env.Google, fakeoidc.Login{Email: userEmail})
	refusedCallback.Parameters.Set("code", "code-that-the-provider-quotes")
	env.SendCallback(refusedCallback)
	user.Put("/me/profile", openapi.ProfileInput{Name: userName, Phone: userPhone, Cpf: userCPF + "0"}).
		RequireProblem(http.StatusBadRequest, "invalid_cpf")
	user.Get("/me/export").RequireSuccess()
	env.Mail.SetDown(true)
	user.Post("/auth/email-codes", openapi.EmailCodeInput{Email: userEmail}).RequireProblem(http.StatusServiceUnavailable, "email_unavailable")
	user.Delete("/me").RequireSuccess()

	log := env.GetLog()
	require.Contains(t, log, "invalid_grant")
	// Every JWT starts with eyJ, and the fake provider's refresh tokens with refresh-.
	secrets := []string{"eyJ", "refresh-", verifier, refusedCallback.Parameters.Get("state"), refusedCallback.Parameters.Get("code")}
	for _, value := range append(secrets, personalValues...) {
		assert.NotContains(t, log, value)
	}
}

func TestSearchLocationIsNeitherStoredNorLogged(t *testing.T) {
	env := apitest.Start(t)

	env.CreatePlayer().Get("/venues?lat=-23.561432&lng=-46.688771").RequireSuccess()

	assert.NotContains(t, env.GetLog(), "23.561432")
	assert.Empty(t, findTablesContaining(t, env, "23.561432"))
}

func TestRefreshTokenIsStoredEncrypted(t *testing.T) {
	env := apitest.Start(t)
	env.SignInWithProvider(env.Apple, fakeoidc.Login{Email: userEmail})

	var storedTokens [][]byte
	require.NoError(t, env.App.DB.Table("identities").Pluck("encrypted_refresh_token", &storedTokens).Error)

	require.NotEmpty(t, storedTokens[0])
	assert.NotContains(t, string(storedTokens[0]), "refresh-")
}
