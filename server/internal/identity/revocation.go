package identity

import (
	"context"
	"crypto/aes"
	"crypto/cipher"
	"crypto/hkdf"
	"crypto/sha256"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"temquadra/server/internal/account"
	"temquadra/server/internal/database"
)

const tokenKeyByteCount = 32

// tokenRevocation is the refresh token of a deleted account, until its provider has revoked it.
type tokenRevocation struct {
	ID                    uuid.UUID
	ProviderID            string
	EncryptedRefreshToken []byte
	NextAttemptAt         time.Time
	CreatedAt             time.Time
}

// NewTokenCipher returns the cipher of stored refresh tokens, with a key derived from sessionSecret.
func NewTokenCipher(sessionSecret string) (cipher.AEAD, error) {
	key, err := hkdf.Key(sha256.New, []byte(sessionSecret), nil, "refresh-token", tokenKeyByteCount)
	if err != nil {
		return nil, err
	}
	block, err := aes.NewCipher(key)
	if err != nil {
		return nil, err
	}
	return cipher.NewGCMWithRandomNonce(block)
}

// DeleteIdentities removes a user's identities and attempts, and queues their tokens for RevokeTokens.
func DeleteIdentities(tx *database.Tx, user account.User) error {
	err := tx.Delete(&signInAttempt{}, "email = ? OR (issuer, subject) IN (SELECT issuer, subject FROM identities WHERE user_id = ?)",
		user.Email, user.ID).Error
	if err != nil {
		return err
	}
	var identities []identity
	if err := tx.Clauses(clause.Returning{}).Where("user_id = ?", user.ID).Delete(&identities).Error; err != nil {
		return err
	}
	for _, deleted := range identities {
		if len(deleted.EncryptedRefreshToken) == 0 {
			continue
		}
		err := tx.Create(&tokenRevocation{
			ID: database.NewID(), ProviderID: deleted.ProviderID, EncryptedRefreshToken: deleted.EncryptedRefreshToken,
			NextAttemptAt: tx.NowFunc(),
		}).Error
		if err != nil {
			return err
		}
	}
	return nil
}

// RevokeTokens revokes the queued tokens. A failed call is retried with backoff.
func (s *Service) RevokeTokens(ctx context.Context) error {
	return database.ProcessDueRows(ctx, s.DB, "next_attempt_at", func(revocation tokenRevocation) error {
		provider, providerErr := s.findProvider(revocation.ProviderID)
		refreshToken, decryptErr := s.TokenCipher.Open(nil, nil, revocation.EncryptedRefreshToken, nil)
		if err := errors.Join(providerErr, decryptErr); err != nil {
			s.Logger.ErrorContext(ctx, "cannot revoke a token: its provider was removed or SESSION_SECRET changed",
				"providerId", revocation.ProviderID, "error", err)
		} else if err := provider.revokeToken(ctx, string(refreshToken)); err != nil {
			return err
		}
		return s.DB.WithContext(ctx).Delete(&revocation).Error
	})
}
