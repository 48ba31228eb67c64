package notification

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Preferences says which categories reach a user by e-mail and push.
type Preferences struct {
	UserID            uuid.UUID `gorm:"primaryKey"`
	IsPlayerEnabled   bool
	IsOwnerEnabled    bool
	IsReminderEnabled bool
}

// TableName implements gorm's schema.Tabler.
func (Preferences) TableName() string { return "notification_preferences" }

func (p Preferences) isEnabled(category Category) bool {
	switch category {
	case CategoryOwner:
		return p.IsOwnerEnabled
	case CategoryReminder:
		return p.IsReminderEnabled
	default:
		return p.IsPlayerEnabled
	}
}

// findPreferences enables every category for a user who has stored no preferences.
func findPreferences(db *gorm.DB, userID uuid.UUID) (Preferences, error) {
	preferences := Preferences{UserID: userID, IsPlayerEnabled: true, IsOwnerEnabled: true, IsReminderEnabled: true}
	err := db.Find(&preferences).Error
	return preferences, err
}

// GetPreferences returns a user's preferences.
func (s *Service) GetPreferences(ctx context.Context, userID uuid.UUID) (Preferences, error) {
	return findPreferences(s.DB.WithContext(ctx), userID)
}

// SavePreferences replaces a user's preferences.
func (s *Service) SavePreferences(ctx context.Context, preferences Preferences) error {
	return s.DB.WithContext(ctx).Save(&preferences).Error
}
