// Package fakeoidc is an OpenID Connect provider that behaves as Apple or as Google. Anyone can sign
// in as any address on its login page.
package fakeoidc

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"net/http"
	"net/http/httptest"
	"sync"
	"sync/atomic"
	"time"

	"github.com/go-jose/go-jose/v4"

	"temquadra/server/internal/config"
)

// The IDs of the providers that the fake can be.
const (
	AppleID  = "apple"
	GoogleID = "google"
)

const (
	clientID     = "br.com.temquadra.signin"
	clientSecret = "development-only-client-secret"
	appleTeamID  = "FAKETEAMID"
	appleKeyID   = "FAKEKEYID"
)

var labels = map[string]string{AppleID: "Apple", GoogleID: "Google"}

// Server is a running fake. Its state is in memory only.
type Server struct {
	providerID string
	now        func() time.Time
	httpServer *httptest.Server
	signingKey *ecdsa.PrivateKey
	// clientKey is the key with which Apple's client signs its secrets.
	clientKey    *ecdsa.PrivateKey
	clientKeyPEM string
	isDown       atomic.Bool

	mutex         sync.Mutex
	grantsByCode  map[string]grant
	knownEmails   map[string]bool
	issuedTokens  map[string]string
	revokedEmails []string
}

// Start starts the provider providerID on a free loopback port.
func Start(providerID string, now func() time.Time) (server *Server, err error) {
	server = &Server{
		providerID: providerID, now: now,
		grantsByCode: map[string]grant{}, knownEmails: map[string]bool{}, issuedTokens: map[string]string{},
	}
	if server.signingKey, err = ecdsa.GenerateKey(elliptic.P256(), rand.Reader); err != nil {
		return nil, err
	}
	if server.clientKey, err = ecdsa.GenerateKey(elliptic.P256(), rand.Reader); err != nil {
		return nil, err
	}
	encodedKey, err := x509.MarshalPKCS8PrivateKey(server.clientKey)
	if err != nil {
		return nil, err
	}
	server.clientKeyPEM = string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: encodedKey}))
	server.httpServer = httptest.NewServer(server.buildRouter())
	return server, nil
}

func (s *Server) buildRouter() http.Handler {
	router := http.NewServeMux()
	router.HandleFunc("GET /.well-known/openid-configuration", s.serveMetadata)
	router.HandleFunc("GET /keys", s.serveKeys)
	router.HandleFunc("GET /authorize", s.serveLoginPage)
	router.HandleFunc("POST /authorize", s.submitLoginPage)
	router.HandleFunc("POST /token", s.issueTokens)
	router.HandleFunc("POST /revoke", s.revokeToken)
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if s.isDown.Load() {
			writer.WriteHeader(http.StatusServiceUnavailable)
			return
		}
		router.ServeHTTP(writer, request)
	})
}

// Config returns the settings that point at the fake.
func (s *Server) Config() config.SignInProvider {
	settings := config.SignInProvider{ID: s.providerID, Label: labels[s.providerID], Issuer: s.httpServer.URL, ClientID: clientID}
	if s.providerID == AppleID {
		settings.TeamID, settings.KeyID, settings.PrivateKey = appleTeamID, appleKeyID, s.clientKeyPEM
	} else {
		settings.ClientSecret = clientSecret
	}
	return settings
}

// SetDown has every request answered with 503.
func (s *Server) SetDown(isDown bool) {
	s.isDown.Store(isDown)
}

// Close stops the fake.
func (s *Server) Close() {
	s.httpServer.Close()
}

func (s *Server) serveMetadata(writer http.ResponseWriter, _ *http.Request) {
	issuer := s.httpServer.URL
	writeJSON(writer, http.StatusOK, map[string]any{
		"issuer":                                issuer,
		"authorization_endpoint":                issuer + "/authorize",
		"token_endpoint":                        issuer + "/token",
		"revocation_endpoint":                   issuer + "/revoke",
		"jwks_uri":                              issuer + "/keys",
		"id_token_signing_alg_values_supported": []jose.SignatureAlgorithm{jose.ES256},
	})
}

func (s *Server) serveKeys(writer http.ResponseWriter, _ *http.Request) {
	writeJSON(writer, http.StatusOK, jose.JSONWebKeySet{Keys: []jose.JSONWebKey{{Key: s.signingKey.Public(), Use: "sig"}}})
}

func writeJSON(writer http.ResponseWriter, status int, body any) {
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(status)
	_ = json.NewEncoder(writer).Encode(body) // It fails only when the client has gone.
}
