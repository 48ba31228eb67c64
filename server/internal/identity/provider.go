package identity

import (
	"context"
	"crypto/ecdsa"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"sync/atomic"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/oauth2"

	"temquadra/server/internal/clock"
	"temquadra/server/internal/config"
)

// The provider IDs that have rules of their own.
const (
	appleID  = "apple"
	googleID = "google"
)

const appleSecretLifetime = 5 * time.Minute

var httpClient = &http.Client{Timeout: 10 * time.Second}

// Provider is the client of one OpenID Connect provider.
type Provider struct {
	ID    string
	Label string

	settings    config.SignInProvider
	callbackURL string
	clock       clock.Clock
	appleKey    *ecdsa.PrivateKey
	discovery   atomic.Pointer[oidc.Provider]
}

// NewProviders validates the settings without connecting, so a provider's outage cannot stop the server.
func NewProviders(allSettings []config.SignInProvider, publicURL string, serverClock clock.Clock) ([]*Provider, error) {
	providers := make([]*Provider, len(allSettings))
	for index, settings := range allSettings {
		provider := &Provider{
			ID: settings.ID, Label: settings.Label, settings: settings, clock: serverClock,
			// A callback per provider keeps one provider's code from being sent to another.
			callbackURL: publicURL + "/auth/providers/" + url.PathEscape(settings.ID) + "/callback",
		}
		if provider.ID == appleID {
			key, err := jwt.ParseECPrivateKeyFromPEM([]byte(settings.PrivateKey))
			if err != nil || settings.TeamID == "" || settings.KeyID == "" {
				return nil, fmt.Errorf("OIDC_%d is Apple, which needs TEAM_ID, KEY_ID and an EC PRIVATE_KEY in PEM format", index)
			}
			provider.appleKey = key
		} else if settings.ClientSecret == "" {
			return nil, fmt.Errorf("OIDC_%d_CLIENT_SECRET must not be empty", index)
		}
		providers[index] = provider
	}
	return providers, nil
}

// discover fetches the provider's metadata on first use, and again after a failure.
func (p *Provider) discover(ctx context.Context) (*oidc.Provider, error) {
	if discovery := p.discovery.Load(); discovery != nil {
		return discovery, nil
	}
	discovery, err := oidc.NewProvider(oidc.ClientContext(ctx, httpClient), p.settings.Issuer)
	if err != nil {
		return nil, fmt.Errorf("discover provider %s: %w", p.ID, err)
	}
	p.discovery.Store(discovery)
	return discovery, nil
}

func (p *Provider) newOAuthConfig(discovery *oidc.Provider) *oauth2.Config {
	oauthConfig := &oauth2.Config{
		ClientID: p.settings.ClientID, Endpoint: discovery.Endpoint(), RedirectURL: p.callbackURL,
		Scopes: []string{oidc.ScopeOpenID, oidc.ScopeEmail, oidc.ScopeProfile},
	}
	oauthConfig.Endpoint.AuthStyle = oauth2.AuthStyleInHeader
	if p.ID == appleID {
		oauthConfig.Scopes = []string{oidc.ScopeOpenID, oidc.ScopeEmail, "name"}
		oauthConfig.Endpoint.AuthStyle = oauth2.AuthStyleInParams
	}
	return oauthConfig
}

// createClientSecret returns the configured secret or, for Apple, a short-lived signed one.
func (p *Provider) createClientSecret() (string, error) {
	if p.ID != appleID {
		return p.settings.ClientSecret, nil
	}
	now := p.clock.Now()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": p.settings.TeamID, "sub": p.settings.ClientID, "aud": p.settings.Issuer,
		"iat": now.Unix(), "exp": now.Add(appleSecretLifetime).Unix(),
	})
	token.Header["kid"] = p.settings.KeyID
	return token.SignedString(p.appleKey)
}

func (p *Provider) buildAuthorizationURL(ctx context.Context, state, nonce, verifier string) (string, error) {
	discovery, err := p.discover(ctx)
	if err != nil {
		return "", err
	}
	options := []oauth2.AuthCodeOption{oidc.Nonce(nonce), oauth2.S256ChallengeOption(verifier)}
	switch p.ID {
	case appleID:
		options = append(options, oauth2.SetAuthURLParam("response_mode", "form_post"))
	case googleID:
		options = append(options, oauth2.SetAuthURLParam("prompt", "select_account"))
	}
	// Apple documents %20 as the separator of scopes. A literal plus sign is already %2B.
	return strings.ReplaceAll(p.newOAuthConfig(discovery).AuthCodeURL(state, options...), "+", "%20"), nil
}

// exchangeCode returns the claims of a verified ID token and, for Apple, the refresh token to revoke
// when the account is deleted.
func (p *Provider) exchangeCode(ctx context.Context, code, nonce, verifier string) (tokenClaims claims, refreshToken string, err error) {
	discovery, err := p.discover(ctx)
	if err != nil {
		return claims{}, "", err
	}
	oauthConfig := p.newOAuthConfig(discovery)
	if oauthConfig.ClientSecret, err = p.createClientSecret(); err != nil {
		return claims{}, "", err
	}
	token, err := oauthConfig.Exchange(oidc.ClientContext(ctx, httpClient), code, oauth2.VerifierOption(verifier))
	if refusal, isRefusal := errors.AsType[*oauth2.RetrieveError](err); isRefusal {
		// The library's message quotes the response, which may quote the code.
		return claims{}, "", fmt.Errorf("token endpoint answered %d %q", refusal.Response.StatusCode, refusal.ErrorCode)
	}
	if err != nil {
		return claims{}, "", err
	}

	rawIDToken, _ := token.Extra("id_token").(string)
	idToken, err := discovery.Verifier(&oidc.Config{ClientID: p.settings.ClientID, Now: p.clock.Now}).Verify(ctx, rawIDToken)
	if err != nil {
		return claims{}, "", err
	}
	// The verifier leaves the nonce to its caller.
	if idToken.Nonce != nonce {
		return claims{}, "", errors.New("the ID token's nonce does not match the attempt's")
	}
	if idToken.Subject == "" {
		return claims{}, "", errors.New("the ID token has no subject")
	}
	if p.ID == appleID {
		refreshToken = token.RefreshToken
	}
	err = idToken.Claims(&tokenClaims)
	return tokenClaims, refreshToken, err
}

// revokeToken calls the provider's RFC 7009 endpoint, which also accepts a token that is already revoked.
func (p *Provider) revokeToken(ctx context.Context, refreshToken string) error {
	discovery, err := p.discover(ctx)
	if err != nil {
		return err
	}
	var metadata struct {
		RevocationEndpoint string `json:"revocation_endpoint"`
	}
	if err := discovery.Claims(&metadata); err != nil {
		return err
	}
	clientSecret, err := p.createClientSecret()
	if err != nil {
		return err
	}
	form := url.Values{
		"client_id": {p.settings.ClientID}, "client_secret": {clientSecret},
		"token": {refreshToken}, "token_type_hint": {"refresh_token"},
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, metadata.RevocationEndpoint, strings.NewReader(form.Encode()))
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	response, err := httpClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("revocation endpoint of provider %s answered %d", p.ID, response.StatusCode)
	}
	return nil
}
