package fakeoidc

import (
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"net/http"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/oauth2"
)

const idTokenLifetime = 10 * time.Minute

// authenticateClient answers 401 unless the request has Apple's signed secret or Google's fixed one.
func (s *Server) authenticateClient(writer http.ResponseWriter, request *http.Request) (isAuthenticated bool) {
	if s.providerID == AppleID {
		secret, err := jwt.Parse(request.PostFormValue("client_secret"),
			func(*jwt.Token) (any, error) { return s.clientKey.Public(), nil },
			jwt.WithValidMethods([]string{"ES256"}), jwt.WithIssuer(appleTeamID), jwt.WithSubject(clientID),
			jwt.WithAudience(s.httpServer.URL), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.now))
		isAuthenticated = err == nil && secret.Header["kid"] == appleKeyID && request.PostFormValue("client_id") == clientID
	} else {
		username, password, _ := request.BasicAuth()
		isAuthenticated = username == clientID && password == clientSecret
	}
	if !isAuthenticated {
		writeJSON(writer, http.StatusUnauthorized, map[string]string{"error": "invalid_client"})
	}
	return isAuthenticated
}

func (s *Server) issueTokens(writer http.ResponseWriter, request *http.Request) {
	if !s.authenticateClient(writer, request) {
		return
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	code := request.PostFormValue("code")
	granted, isFound := s.grantsByCode[code]
	delete(s.grantsByCode, code)
	if !isFound || request.PostFormValue("redirect_uri") != granted.request.Get("redirect_uri") ||
		oauth2.S256ChallengeFromVerifier(request.PostFormValue("code_verifier")) != granted.request.Get("code_challenge") {
		writeJSON(writer, http.StatusBadRequest, map[string]string{"error": "invalid_grant", "error_description": "Unknown code " + code})
		return
	}
	idToken, err := s.createIDToken(granted)
	if err != nil {
		http.Error(writer, err.Error(), http.StatusInternalServerError)
		return
	}
	refreshToken := "refresh-" + rand.Text()
	s.issuedTokens[refreshToken] = granted.Email
	writeJSON(writer, http.StatusOK, map[string]string{
		"token_type": "Bearer", "access_token": rand.Text(), "refresh_token": refreshToken, "id_token": idToken,
	})
}

func (s *Server) createIDToken(granted grant) (string, error) {
	subject := sha256.Sum256([]byte(strings.ToLower(granted.Email)))
	claims := jwt.MapClaims{
		"iss": s.httpServer.URL, "aud": clientID, "sub": hex.EncodeToString(subject[:12]),
		"iat": s.now().Unix(), "exp": s.now().Add(idTokenLifetime).Unix(),
		"nonce": granted.request.Get("nonce"), "email": granted.Email,
	}
	if s.providerID == AppleID {
		claims["email_verified"] = strconv.FormatBool(!granted.IsEmailUnverified)
	} else {
		claims["email_verified"], claims["name"] = !granted.IsEmailUnverified, granted.Name
		// The test logins' domain counts as a Google Workspace domain.
		if strings.HasSuffix(granted.Email, "@temquadra.test") {
			claims["hd"] = "temquadra.test"
		}
	}
	if granted.HasWrongNonce {
		claims["nonce"] = rand.Text()
	}

	token := jwt.NewWithClaims(jwt.SigningMethodES256, claims)
	signedToken, err := token.SignedString(s.signingKey)
	if err != nil || !granted.IsTokenTampered {
		return signedToken, err
	}
	claims["sub"] = "another-subject"
	tamperedContent, err := token.SigningString()
	return tamperedContent + signedToken[strings.LastIndex(signedToken, "."):], err
}

func (s *Server) revokeToken(writer http.ResponseWriter, request *http.Request) {
	if !s.authenticateClient(writer, request) {
		return
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if email, isIssued := s.issuedTokens[request.PostFormValue("token")]; isIssued {
		s.revokedEmails = append(s.revokedEmails, email)
		delete(s.knownEmails, email)
	}
}

// ListRevokedEmails returns the address of each refresh token that the client has revoked.
func (s *Server) ListRevokedEmails() []string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.revokedEmails)
}
