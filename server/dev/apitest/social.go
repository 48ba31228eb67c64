package apitest

import (
	"net/http"
	"net/url"
	"strings"

	"github.com/stretchr/testify/require"

	"temquadra/server/dev/fakeoidc"
	"temquadra/server/internal/httpapi/openapi"
)

// RequestAuthorization asks to start a sign-in with provider.
func (e *Environment) RequestAuthorization(provider *fakeoidc.Server) Response {
	e.T.Helper()
	return e.NewClient("").Post("/auth/providers/"+provider.Config().ID+"/authorizations", openapi.AuthorizationInput{Language: openapi.LanguagePt})
}

// Authorize starts a sign-in and submits login at provider. It returns the callback, not yet sent.
func (e *Environment) Authorize(provider *fakeoidc.Server, login fakeoidc.Login) (callback fakeoidc.Callback, verifier string) {
	e.T.Helper()
	authorization := Decode[openapi.Authorization](e.RequestAuthorization(provider))
	pageURL, err := url.Parse(authorization.URL)
	require.NoError(e.T, err)
	return provider.Authorize(pageURL.Query(), login), authorization.Verifier
}

// SendCallback sends callback as the browser does, and returns the query of the resulting deep link.
func (e *Environment) SendCallback(callback fakeoidc.Callback) url.Values {
	e.T.Helper()
	browser := e.NewClient("").WithHeader("Content-Type", "application/x-www-form-urlencoded")
	path, parameters := strings.TrimPrefix(callback.URL, e.URL), callback.Parameters.Encode()
	var response Response
	if callback.IsFormPost {
		response = browser.Post(path, []byte(parameters))
	} else {
		response = browser.Get(path + "?" + parameters)
	}
	require.Equalf(e.T, http.StatusSeeOther, response.Status, "body: %s", response.Body)

	target, encodedQuery, _ := strings.Cut(response.Header.Get("Location"), "?")
	require.Equal(e.T, "temquadra://auth/callback", target)
	query, err := url.ParseQuery(encodedQuery)
	require.NoError(e.T, err)
	return query
}

// SignInWithProvider runs a whole social sign-in.
func (e *Environment) SignInWithProvider(provider *fakeoidc.Server, login fakeoidc.Login) openapi.SocialSignInResult {
	e.T.Helper()
	callback, verifier := e.Authorize(provider, login)
	input := openapi.SocialSessionInput{Code: e.SendCallback(callback).Get("code"), Verifier: verifier}
	return Decode[openapi.SocialSignInResult](e.NewClient("").Post("/auth/social-sessions", input))
}

// SignInWithEmail signs in with an e-mailed code. linkToken is optional.
func (e *Environment) SignInWithEmail(email string, linkToken *string) openapi.Session {
	e.T.Helper()
	client := e.NewClient("")
	client.Post("/auth/email-codes", openapi.EmailCodeInput{Email: email}).RequireSuccess()
	code, _, _ := strings.Cut(e.Mail.ListMessages(email)[0].Subject, " ")
	return Decode[openapi.Session](client.Post("/auth/sessions", openapi.SessionInput{Email: email, Code: code, LinkToken: linkToken}))
}
