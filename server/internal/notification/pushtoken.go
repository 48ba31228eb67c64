package notification

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"temquadra/server/internal/account"
	"temquadra/server/internal/database"
)

// PushToken addresses the device of one session.
type PushToken struct {
	Token     string `gorm:"primaryKey"`
	SessionID uuid.UUID
}

// RegisterPushToken replaces the token of session, and takes token from any other session.
func (s *Service) RegisterPushToken(ctx context.Context, session account.Session, token string) error {
	return database.Transact(ctx, s.DB, func(tx *database.Tx) error {
		// The lock serialises two registrations of one session.
		if _, err := account.FindUser(tx.LockRows(), session.UserID); err != nil {
			return err
		}
		if err := tx.Delete(&PushToken{}, "session_id = ?", session.ID).Error; err != nil {
			return err
		}
		return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&PushToken{Token: token, SessionID: session.ID}).Error
	})
}
