package identity

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"net/url"
	"time"

	"github.com/google/uuid"
	"golang.org/x/oauth2"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"temquadra/server/internal/account"
	"temquadra/server/internal/apperror"
	"temquadra/server/internal/database"
	"temquadra/server/internal/ratelimit"
)

const (
	stateLifetime     = 10 * time.Minute
	codeLifetime      = time.Minute
	linkTokenLifetime = 30 * time.Minute

	appCallbackURL = "temquadra://auth/callback"
)

var attemptsPerClientIP = ratelimit.Limit{Table: "sign_in_attempts", Column: "client_ip", MaxCount: 100}

// stage names the single-use secret that advances an attempt.
type stage string

const (
	stageState     stage = "state"
	stageCode      stage = "code"
	stageLinkToken stage = "link_token"
	// stageConsumed has no valid secret.
	stageConsumed stage = "consumed"
)

// signInAttempt is a sign-in in progress. The fields from Issuer on are filled by the callback.
type signInAttempt struct {
	ID               uuid.UUID
	ProviderID       string
	Stage            stage
	SecretHash       []byte
	AppVerifierHash  []byte
	ProviderVerifier string
	Nonce            string
	Language         account.Language
	ClientIP         string
	ExpiresAt        time.Time
	CreatedAt        time.Time

	Issuer                string
	Subject               string
	Email                 string
	IsEmailProven         bool
	Name                  string
	EncryptedRefreshToken []byte
}

func hashSecret(secret string) []byte {
	hash := sha256.Sum256([]byte(secret))
	return hash[:]
}

// issueSecret moves the attempt to nextStage, and returns the secret that is valid until expiresAt.
func (a *signInAttempt) issueSecret(nextStage stage, expiresAt time.Time) string {
	secret := rand.Text()
	a.Stage, a.SecretHash, a.ExpiresAt = nextStage, hashSecret(secret), expiresAt
	return secret
}

// consumeSecret returns the attempt that matches filteredQuery and secret, at most once.
func (s *Service) consumeSecret(filteredQuery *gorm.DB, expectedStage stage, secret string) (attempt signInAttempt, isFound bool, err error) {
	update := filteredQuery.Model(&attempt).Clauses(clause.Returning{}).
		Where("secret_hash = ? AND stage = ? AND expires_at > ?", hashSecret(secret), expectedStage, s.Clock.Now()).
		Update("stage", stageConsumed)
	return attempt, update.RowsAffected > 0, update.Error
}

// Authorization is the start of a sign-in.
type Authorization struct {
	URL string
	// Verifier never passes through the browser, so another app that intercepts the deep link cannot use its code.
	Verifier string
}

// StartSignIn records an attempt and returns the provider's page for it.
func (s *Service) StartSignIn(ctx context.Context, providerID string, language account.Language, clientIP string) (Authorization, error) {
	provider, err := s.findProvider(providerID)
	if err != nil {
		return Authorization{}, err
	}
	appVerifier := rand.Text()
	attempt := signInAttempt{
		ID: database.NewID(), ProviderID: provider.ID, AppVerifierHash: hashSecret(appVerifier),
		ProviderVerifier: oauth2.GenerateVerifier(), Nonce: rand.Text(), Language: language, ClientIP: clientIP,
	}
	state := attempt.issueSecret(stageState, s.Clock.Now().Add(stateLifetime))
	pageURL, err := provider.buildAuthorizationURL(ctx, state, attempt.Nonce, attempt.ProviderVerifier)
	if err != nil {
		return Authorization{}, apperror.New(apperror.Unavailable, "sign_in_unavailable", "provider %s did not answer", provider.ID).
			WithCause(err)
	}
	err = database.Transact(ctx, s.DB, func(tx *database.Tx) error {
		if err := attemptsPerClientIP.Check(tx, clientIP); err != nil {
			return err
		}
		return tx.Create(&attempt).Error
	})
	return Authorization{URL: pageURL, Verifier: appVerifier}, err
}

// Callback is what a provider sends back through the browser.
type Callback struct {
	ProviderID string
	State      string
	Code       string
	Error      string
	// AppleUser is JSON with the user's name.
	AppleUser string
}

// HandleCallback returns the deep link that closes the browser. It carries a single-use code or an
// error code, because only the app can show a failure in the user's language.
func (s *Service) HandleCallback(ctx context.Context, callback Callback) (deepLink string) {
	if callback.Error == "access_denied" || callback.Error == "user_cancelled_authorize" {
		return appCallbackURL + "?error=sign_in_cancelled"
	}
	code, err := s.verifyCallback(ctx, callback)
	if err != nil {
		s.Logger.WarnContext(ctx, "social sign-in failed", "error", err)
		return appCallbackURL + "?error=sign_in_failed"
	}
	return appCallbackURL + "?" + url.Values{"code": {code}}.Encode()
}

func (s *Service) verifyCallback(ctx context.Context, callback Callback) (code string, err error) {
	provider, err := s.findProvider(callback.ProviderID)
	if err != nil {
		return "", err
	}
	db := s.DB.WithContext(ctx)
	attempt, isFound, err := s.consumeSecret(db.Where("provider_id = ?", provider.ID), stageState, callback.State)
	if err != nil {
		return "", err
	}
	if !isFound {
		return "", errors.New("state is unknown, used or expired")
	}
	if callback.Error != "" {
		return "", fmt.Errorf("provider %s answered %q", provider.ID, callback.Error)
	}
	tokenClaims, refreshToken, err := provider.exchangeCode(ctx, callback.Code, attempt.Nonce, attempt.ProviderVerifier)
	if err != nil {
		return "", fmt.Errorf("exchange the code of provider %s: %w", provider.ID, err)
	}

	attempt.Issuer, attempt.Subject = provider.settings.Issuer, tokenClaims.Subject
	// A missing or unusable address stays empty, and matters only if the identity is new.
	attempt.Email, _ = account.NormalizeEmail(tokenClaims.Email)
	attempt.IsEmailProven = tokenClaims.isEmailProven(provider.ID)
	attempt.Name, _ = account.NormalizeName(cmp.Or(tokenClaims.Name, parseAppleName(callback.AppleUser)))
	if refreshToken != "" {
		attempt.EncryptedRefreshToken = s.TokenCipher.Seal(nil, nil, []byte(refreshToken), nil)
	}
	code = attempt.issueSecret(stageCode, s.Clock.Now().Add(codeLifetime))
	return code, db.Save(&attempt).Error
}

// DeleteOldAttempts removes the unfinished attempts that the rate limit no longer counts.
func (s *Service) DeleteOldAttempts(ctx context.Context) error {
	return s.DB.WithContext(ctx).Delete(&signInAttempt{}, "created_at <= ?", s.Clock.Now().Add(-ratelimit.Window)).Error
}
