// Package identity signs users in through OpenID Connect providers, with a server-side code flow.
package identity

import (
	"context"
	"crypto/cipher"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"temquadra/server/internal/account"
	"temquadra/server/internal/apperror"
	"temquadra/server/internal/clock"
	"temquadra/server/internal/database"
)

// identity links an account at a provider to a user. The provider's e-mail address may change, so
// it is no part of the key.
type identity struct {
	Issuer                string `gorm:"primaryKey"`
	Subject               string `gorm:"primaryKey"`
	ProviderID            string
	UserID                uuid.UUID
	EncryptedRefreshToken []byte
	CreatedAt             time.Time
}

// Service runs social sign-in.
type Service struct {
	DB        *gorm.DB
	Clock     clock.Clock
	Logger    *slog.Logger
	Accounts  *account.Service
	Providers []*Provider
	// TokenCipher comes from NewTokenCipher.
	TokenCipher cipher.AEAD
}

func (s *Service) findProvider(providerID string) (*Provider, error) {
	for _, provider := range s.Providers {
		if provider.ID == providerID {
			return provider, nil
		}
	}
	return nil, apperror.NewNotFound("provider")
}

// SignInResult is a session or, when the provider does not prove the address of a new identity,
// the token with which LinkIdentity completes an e-mail sign-in to that address.
type SignInResult struct {
	SessionToken string
	User         account.User

	UnprovenEmail string
	LinkToken     string
}

// SignIn exchanges the deep link's code and the app's verifier for a result.
func (s *Service) SignIn(ctx context.Context, code, appVerifier string) (result SignInResult, err error) {
	err = database.Transact(ctx, s.DB, func(tx *database.Tx) error {
		attempt, isFound, err := s.consumeSecret(tx.Where("app_verifier_hash = ?", hashSecret(appVerifier)), stageCode, code)
		if err != nil {
			return err
		}
		if !isFound {
			return apperror.New(apperror.Invalid, "sign_in_failed", "code is unknown, used or expired, or verifier does not match it")
		}
		var knownIdentity identity
		lookup := tx.Find(&knownIdentity, "issuer = ? AND subject = ?", attempt.Issuer, attempt.Subject)

		switch {
		case lookup.Error != nil:
			return lookup.Error
		case lookup.RowsAffected > 0:
			result.User, err = account.FindUser(tx.DB, knownIdentity.UserID)
		case attempt.Email == "":
			return apperror.New(apperror.Invalid, "sign_in_failed", "provider %s gave no usable e-mail address", attempt.ProviderID)
		case attempt.IsEmailProven:
			result.User, err = account.FindOrCreateUser(tx.DB, attempt.Email, attempt.Language)
		default:
			result.UnprovenEmail = attempt.Email
			result.LinkToken = attempt.issueSecret(stageLinkToken, s.Clock.Now().Add(linkTokenLifetime))
			return tx.Save(&attempt).Error
		}
		if err != nil {
			return err
		}
		if err := completeAttempt(tx, attempt, &result.User); err != nil {
			return err
		}
		result.SessionToken, err = s.Accounts.CreateSession(tx.DB, result.User.ID)
		return err
	})
	return result, err
}

// LinkIdentity links the identity of linkToken to user, who has just proven their address by e-mail
// code. A token that has expired or is for another address links nothing, and the sign-in stands.
func (s *Service) LinkIdentity(ctx context.Context, user account.User, linkToken string) (account.User, error) {
	err := database.Transact(ctx, s.DB, func(tx *database.Tx) error {
		attempt, isFound, err := s.consumeSecret(tx.Where("email = ?", user.Email), stageLinkToken, linkToken)
		if err != nil || !isFound {
			return err
		}
		return completeAttempt(tx, attempt, &user)
	})
	return user, err
}

// completeAttempt stores the attempt's identity, and gives a user without a name the provider's.
func completeAttempt(tx *database.Tx, attempt signInAttempt, user *account.User) error {
	keepNewestToken := clause.OnConflict{
		Columns: []clause.Column{{Name: "issuer"}, {Name: "subject"}},
		DoUpdates: clause.Assignments(map[string]any{
			"encrypted_refresh_token": gorm.Expr("coalesce(excluded.encrypted_refresh_token, identities.encrypted_refresh_token)"),
		}),
	}
	err := tx.Clauses(keepNewestToken).Create(&identity{
		Issuer: attempt.Issuer, Subject: attempt.Subject, ProviderID: attempt.ProviderID, UserID: user.ID,
		EncryptedRefreshToken: attempt.EncryptedRefreshToken,
	}).Error
	if err != nil {
		return err
	}
	if user.Name == "" {
		if err := tx.Model(user).Update("name", attempt.Name).Error; err != nil {
			return err
		}
	}
	return tx.Delete(&attempt).Error
}
