package identity_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/apitest"
	"temquadra/server/dev/fakeoidc"
	"temquadra/server/internal/clock"
	"temquadra/server/internal/config"
	"temquadra/server/internal/httpapi/openapi"
	"temquadra/server/internal/identity"
)

var (
	gmailLogin  = fakeoidc.Login{Email: "beatriz@gmail.com", Name: "Beatriz Quintana"}
	failedQuery = url.Values{"error": {"sign_in_failed"}}
)

func obtainCode(env *apitest.Environment) openapi.SocialSessionInput {
	callback, verifier := env.Authorize(env.Google, gmailLogin)
	return openapi.SocialSessionInput{Code: env.SendCallback(callback).Get("code"), Verifier: verifier}
}

func submitCode(env *apitest.Environment, input openapi.SocialSessionInput) apitest.Response {
	return env.NewClient("").Post("/auth/social-sessions", input)
}

func TestProviderCreatesAnAccountWithItsName(t *testing.T) {
	env := apitest.Start(t)
	for email, provider := range map[string]*fakeoidc.Server{"bia@icloud.com": env.Apple, "bia@gmail.com": env.Google} {
		session := env.SignInWithProvider(provider, fakeoidc.Login{Email: email, Name: "Bia Quintana"}).Session

		user := apitest.Decode[openapi.User](env.NewClient(session.Token).Get("/me"))
		assert.Equal(t, email, user.Email)
		assert.Equal(t, "Bia Quintana", user.Name)
		assert.False(t, user.IsProfileComplete)
	}
}

func TestProvenEmailReachesTheExistingAccountAndKeepsItsName(t *testing.T) {
	env := apitest.Start(t)
	player := env.CreatePlayer()

	user := env.SignInWithProvider(env.Apple, fakeoidc.Login{Email: strings.ToUpper(player.User.Email), Name: "Outro Nome"}).Session.User

	assert.Equal(t, player.User.ID, user.ID)
	assert.Equal(t, player.User.Name, user.Name)
}

func TestUnverifiedEmailIsLinkedOnlyAfterItsEmailCode(t *testing.T) {
	env := apitest.Start(t)
	player := env.CreatePlayer()
	login := fakeoidc.Login{Email: player.User.Email, IsEmailUnverified: true}

	result := env.SignInWithProvider(env.Apple, login)
	require.Nil(t, result.Session)
	env.SignInWithEmail(result.UnprovenEmail.Email, &result.UnprovenEmail.LinkToken)

	assert.Equal(t, player.User.ID, env.SignInWithProvider(env.Apple, login).Session.User.ID)
}

func TestLinkTokenLinksNothingToAnotherAddress(t *testing.T) {
	env := apitest.Start(t)
	login := fakeoidc.Login{Email: "bia@example.com", IsEmailUnverified: true}

	env.SignInWithEmail("other@example.com", &env.SignInWithProvider(env.Google, login).UnprovenEmail.LinkToken)

	assert.Nil(t, env.SignInWithProvider(env.Google, login).Session)
}

func TestInvalidIDTokenIsRefused(t *testing.T) {
	env := apitest.Start(t)
	for expectedCause, login := range map[string]fakeoidc.Login{
		"nonce does not match":       {Email: gmailLogin.Email, HasWrongNonce: true},
		"failed to verify signature": {Email: gmailLogin.Email, IsTokenTampered: true},
	} {
		callback, _ := env.Authorize(env.Google, login)

		assert.Equal(t, failedQuery, env.SendCallback(callback))
		assert.Contains(t, env.GetLog(), expectedCause)
	}
}

func TestDecliningReturnsToTheAppAsCancelled(t *testing.T) {
	env := apitest.Start(t)
	for _, provider := range []*fakeoidc.Server{env.Apple, env.Google} {
		callback, _ := env.Authorize(provider, fakeoidc.Login{IsCancelled: true})

		assert.Equal(t, url.Values{"error": {"sign_in_cancelled"}}, env.SendCallback(callback))
	}
}

func TestStateIsValidOnceAtItsProviderForTenMinutes(t *testing.T) {
	env := apitest.Start(t)
	replayed, _ := env.Authorize(env.Google, gmailLogin)
	misdirected, _ := env.Authorize(env.Google, gmailLogin)
	misdirected.URL = strings.Replace(misdirected.URL, "google", "apple", 1)
	expired, _ := env.Authorize(env.Google, gmailLogin)

	require.NotEmpty(t, env.SendCallback(replayed).Get("code"))
	assert.Equal(t, failedQuery, env.SendCallback(replayed))
	assert.Equal(t, failedQuery, env.SendCallback(misdirected))
	env.Clock.Advance(10 * time.Minute)
	assert.Equal(t, failedQuery, env.SendCallback(expired))
	assert.Equal(t, 3, strings.Count(env.GetLog(), "state is unknown, used or expired"))
}

func TestCodeGivesOneSessionToConcurrentRequests(t *testing.T) {
	env := apitest.Start(t)
	input := obtainCode(env)

	responses := apitest.SendConcurrently(4, func(int) apitest.Response { return submitCode(env, input) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 3}, apitest.CountStatuses(responses))
}

func TestCodeNeedsTheVerifierOfItsOwnAttempt(t *testing.T) {
	env := apitest.Start(t)
	input, otherInput := obtainCode(env), obtainCode(env)

	submitCode(env, openapi.SocialSessionInput{Code: input.Code, Verifier: otherInput.Verifier}).
		RequireProblem(http.StatusBadRequest, "sign_in_failed")
	submitCode(env, input).RequireSuccess()
}

func TestCodeExpiresAfterAMinute(t *testing.T) {
	env := apitest.Start(t)
	input := obtainCode(env)

	env.Clock.Advance(time.Minute)

	submitCode(env, input).RequireProblem(http.StatusBadRequest, "sign_in_failed")
}

func TestProviderOutageAffectsOnlyThatProviderWhileItLasts(t *testing.T) {
	env := apitest.Start(t)
	env.Google.SetDown(true)
	instance := env.StartInstance()

	instance.RequestAuthorization(env.Google).RequireProblem(http.StatusServiceUnavailable, "sign_in_unavailable")
	instance.RequestAuthorization(env.Apple).RequireSuccess()
	env.Google.SetDown(false)
	instance.RequestAuthorization(env.Google).RequireSuccess()
}

func TestProviderWithoutCredentialsIsRefusedAtStartup(t *testing.T) {
	for providerID, expectedSetting := range map[string]string{"apple": "PRIVATE_KEY", "google": "OIDC_0_CLIENT_SECRET"} {
		_, err := identity.NewProviders([]config.SignInProvider{{ID: providerID}}, "https://api.example.com", clock.System{})

		assert.ErrorContains(t, err, expectedSetting)
	}
}
