package notification

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/database"
)

// Unread summarises a user's unread notifications. Newest is nil when Count is 0.
type Unread struct {
	Count  int
	Newest *Notification
}

// ListNotifications returns one page of a user's notifications, newest first.
func (s *Service) ListNotifications(ctx context.Context, userID uuid.UUID, cursor string) (database.Page[Notification], error) {
	query := s.DB.WithContext(ctx).Where("user_id = ?", userID).Order("id DESC")
	return database.FindPage(query, cursor, "id < ?", func(notification Notification) uuid.UUID { return notification.ID })
}

// GetUnread counts a user's unread notifications and finds the newest of them.
func (s *Service) GetUnread(ctx context.Context, userID uuid.UUID) (Unread, error) {
	db := s.DB.WithContext(ctx)
	var newest Notification
	if lookup := filterUnread(db, userID).Order("id DESC").Limit(1).Find(&newest); lookup.Error != nil || lookup.RowsAffected == 0 {
		return Unread{}, lookup.Error
	}
	var unreadCount int64
	err := filterUnread(db, userID).Count(&unreadCount).Error
	return Unread{Count: int(unreadCount), Newest: &newest}, err
}

// MarkRead marks one of a user's notifications as read. Repeating it changes nothing.
func (s *Service) MarkRead(ctx context.Context, userID, notificationID uuid.UUID) error {
	return database.Transact(ctx, s.DB, func(tx *database.Tx) error {
		update := tx.Model(&Notification{}).Where("id = ? AND user_id = ?", notificationID, userID).
			Update("read_at", gorm.Expr("coalesce(read_at, ?)", s.Clock.Now()))
		if update.Error == nil && update.RowsAffected == 0 {
			return apperror.NewNotFound("notification")
		}
		s.Live.PublishToUser(tx, userID, "notifications")
		return update.Error
	})
}

// MarkAllRead marks all of a user's notifications as read.
func (s *Service) MarkAllRead(ctx context.Context, userID uuid.UUID) error {
	return database.Transact(ctx, s.DB, func(tx *database.Tx) error {
		s.Live.PublishToUser(tx, userID, "notifications")
		return filterUnread(tx.DB, userID).Update("read_at", s.Clock.Now()).Error
	})
}

func filterUnread(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Model(&Notification{}).Where("user_id = ? AND read_at IS NULL", userID)
}
