package account

import (
	"context"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/database"
	"temquadra/server/internal/ratelimit"
)

const sessionLifetime = 365 * 24 * time.Hour

// Session is a signed-in device. Its token is valid only while this row exists.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
	CreatedAt time.Time
}

// CreateSession starts a session for a user whose identity is proven, and returns its token.
func (s *Service) CreateSession(db *gorm.DB, userID uuid.UUID) (token string, err error) {
	session := Session{ID: database.NewID(), UserID: userID, ExpiresAt: s.Clock.Now().Add(sessionLifetime)}
	if err := db.Create(&session).Error; err != nil {
		return "", err
	}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        session.ID.String(),
		Subject:   userID.String(),
		ExpiresAt: jwt.NewNumericDate(session.ExpiresAt),
	}).SignedString(s.SessionSecret)
}

// Authenticate returns the session of a token that is genuine, unexpired and not revoked.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.SessionSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.Clock.Now))
	if err != nil {
		return Session{}, apperror.New(apperror.Unauthenticated, "unauthenticated",
			"the bearer token is missing, invalid or expired")
	}

	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return Session{}, err
	}
	userID, err := s.sessions.findUserID(ctx, s.DB, sessionID)
	if err == nil && userID == uuid.Nil {
		return Session{}, apperror.New(apperror.Unauthenticated, "unauthenticated", "the bearer token is revoked")
	}
	return Session{ID: sessionID, UserID: userID}, err
}

// RevokeSession makes a session's token invalid.
func (s *Service) RevokeSession(ctx context.Context, sessionID uuid.UUID) error {
	return s.DB.WithContext(ctx).Delete(&Session{ID: sessionID}).Error
}

// DeleteExpiredCredentials removes expired sessions, and e-mail codes that no rate limit counts any more.
func (s *Service) DeleteExpiredCredentials(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	if err := db.Delete(&Session{}, "expires_at <= ?", now).Error; err != nil {
		return err
	}
	return db.Delete(&emailCode{}, "created_at <= ?", now.Add(-ratelimit.Window)).Error
}
